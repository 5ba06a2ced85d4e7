export const GAP = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { badge: 6, control: 14, card: 24, capsule: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;
