export const SPACING = { gutter: 16, cardGap: 10, cardPadding: 14 };
export const RADIUS = { control: 12, largeButton: 15, card: 18, heroCard: 24 };
export const MIN_TOUCH_SIZE = 44;

/** Below this window height, large controls use their compact size. */
export const SHORT_SCREEN_HEIGHT = 720;

/** From this text scale up, parts that share a row are stacked. */
export const LARGE_FONT_SCALE = 1.2;

export const MAX_FONT_SCALE = 2;

/** Limits text scaling where a control has a fixed size. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

export const TYPOGRAPHY = {
  figure: { fontSize: 34, lineHeight: 40, fontWeight: "800", letterSpacing: -0.6 },
  pageTitle: { fontSize: 28, lineHeight: 34, fontWeight: "800", letterSpacing: -0.5 },
  name: { fontSize: 22, lineHeight: 27, fontWeight: "800", letterSpacing: -0.3 },
  cardTitle: { fontSize: 17, lineHeight: 22, fontWeight: "700", letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: "700" },
  smallButton: { fontSize: 14, lineHeight: 18, fontWeight: "700" },
  row: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  input: { fontSize: 16, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  secondary: { fontSize: 13, lineHeight: 17, fontWeight: "400", letterSpacing: 0 },
  control: { fontSize: 13, lineHeight: 17, fontWeight: "600" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "700", letterSpacing: 0.5, textTransform: "uppercase" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "700" },
  caption: { fontSize: 11, lineHeight: 14, fontWeight: "500" },
};
