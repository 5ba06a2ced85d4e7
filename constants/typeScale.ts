export const TYPE_SCALE = {
  largeTitle: { fontSize: 34, lineHeight: 41, fontWeight: "700" },
  figure: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  heading: { fontSize: 20, lineHeight: 25, fontWeight: "700" },
  body: { fontSize: 17, lineHeight: 22 },
  /** Body text that runs over many lines. */
  prose: { fontSize: 17, lineHeight: 26 },
  label: { fontSize: 15, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  micro: { fontSize: 11, lineHeight: 15 },
} as const;

/** Android's largest system font scale. iOS goes up to 3.6, where a footer would fill the screen. */
export const MAX_FONT_SCALE = 2;

export type TypeStyle = keyof typeof TYPE_SCALE;
