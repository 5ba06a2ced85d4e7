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

export type TypeStyle = keyof typeof TYPE_SCALE;
