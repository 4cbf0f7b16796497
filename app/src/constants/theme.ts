export const colors = {
  accent: "#CD0100",
  accentTint: "#FFF6F6",
  onAccent: "#FFFFFF",
  card: "#FFFFFF",
  page: "#F8F8F8",
  field: "#F5F5F5",
  skeleton: "#E0E0E0",
  border: "#DDDDDD",
  hairline: "#F0F0F0",
  heading: "#000000",
  text: "#333333",
  secondary: "#666666",
  ribbon: "#FFDF00",
  silver: "#D3D7DC",
  bronze: "#E8B482",
  danger: "#D32F2F",
  // These three are too pale for text: use them for icons and stripes.
  success: "#4CAF50",
  warning: "#FF9800",
  info: "#2196F3",
  successTint: "#DDF1DE",
  notice: "#FFF3CD",
  noticeStripe: "#FFC107",
  noticeText: "#856404",
  scrim: "rgba(0, 0, 0, 0.6)",
} as const;
export type ColorName = keyof typeof colors;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { tag: 4, control: 8, card: 12, dialog: 16, pill: 20 } as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: "700" },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  figure: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  title: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  subtitle: { fontSize: 18, lineHeight: 24, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22 },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: "700" },
} as const;

export const shadow = { boxShadow: "0 2px 4px rgba(0, 0, 0, 0.1)" } as const;

export const centered = { alignItems: "center", justifyContent: "center" } as const;

export const pressedLook = { opacity: 0.6 } as const;

export const TOUCH_TARGET = 44;

/** On a tablet or desktop, content is centred in a column. Grids take the wide one. */
const COLUMN_WIDTH = 640;
export const WIDE_COLUMN_WIDTH = 1100;
export const column = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } as const;
export const wideColumn = { ...column, maxWidth: WIDE_COLUMN_WIDTH } as const;
