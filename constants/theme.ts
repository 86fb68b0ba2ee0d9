/** Design tokens. LOOK.md explains them. */
import type { TextStyle } from "react-native";

/** One tone per status: Open, Located, Recovered, OnHold, Closed. */
export type Tone = "info" | "warning" | "success" | "danger" | "neutral";

const lightColors = {
  background: "#ECEAE4",
  surface: "#F5F4F0",
  inset: "#E2E0DA",
  border: "#D0CEC6",
  text: "#0D0D0D",
  secondaryText: "#5A5852",
  primary: "#111111",
  onPrimary: "#FFFFFF",
  alert: "#B01C1C",
  onAlert: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.65)",

  info: "#1D4ED8",
  infoSurface: "#DCE4F6",
  infoFill: "#2563EB",
  warning: "#8F4A00",
  warningSurface: "#F5E3C8",
  warningFill: "#D97706",
  success: "#14662F",
  successSurface: "#D6EADA",
  successFill: "#16A34A",
  danger: "#B01C1C",
  dangerSurface: "#F5DAD6",
  dangerFill: "#DC2626",
  neutral: "#5A5852",
  neutralSurface: "#E2E0DA",
  neutralFill: "#8C897F",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  background: "#121110",
  surface: "#1D1C1A",
  inset: "#2A2926",
  border: "#3A3834",
  text: "#F5F4F0",
  secondaryText: "#A9A69D",
  primary: "#F5F4F0",
  onPrimary: "#111111",
  alert: "#B01C1C",
  onAlert: "#FFFFFF",
  backdrop: "rgba(0, 0, 0, 0.7)",

  info: "#93B4FF",
  infoSurface: "#1C2842",
  infoFill: "#6E98F7",
  warning: "#F5B95F",
  warningSurface: "#3A2A10",
  warningFill: "#F0A63A",
  success: "#6FD693",
  successSurface: "#15301F",
  successFill: "#4CC477",
  danger: "#FF9A90",
  dangerSurface: "#3F1B19",
  dangerFill: "#F47468",
  neutral: "#A9A69D",
  neutralSurface: "#2A2926",
  neutralFill: "#77746C",
};

export const COLORS = { light: lightColors, dark: darkColors } as const;
export type ColorScheme = keyof typeof COLORS;

const lightMapColors = {
  water: "#C3D3DC",
  foreignLand: "#E2E0DA",
  land: "#ECEAE4",
  urbanArea: "#E2DFD4",
  countyLine: "#B3B0A5",
  stateLine: "#8C897F",
  road: "#C4C1B5",
  freeway: "#B3AE9E",
};

export type MapColors = typeof lightMapColors;

export const MAP_COLORS: Record<ColorScheme, MapColors> = {
  light: lightMapColors,
  dark: {
    water: "#17252F",
    foreignLand: "#1A1917",
    land: "#121110",
    urbanArea: "#1F1E1B",
    countyLine: "#4A4842",
    stateLine: "#77746C",
    road: "#3D3B36",
    freeway: "#524F48",
  },
};

/** The same in both colour schemes, because a signature is printed in PDFs. */
export const SIGNATURE_COLORS = {
  ink: "#0D0D0D",
  background: "#FFFFFF",
} as const;

export const FONTS = {
  regular: "Outfit_400Regular",
  semibold: "Outfit_600SemiBold",
  bold: "Outfit_700Bold",
  extrabold: "Outfit_800ExtraBold",
  /** Has a slashed zero, which Outfit lacks. */
  identifier: "GeistMono_600SemiBold",
} as const;

export const TYPOGRAPHY = {
  display: {
    fontFamily: FONTS.extrabold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  heading: {
    fontFamily: FONTS.extrabold,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.5,
  },
  title: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 22 },
  button: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: "uppercase",
  },
  identifier: {
    fontFamily: FONTS.identifier,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = {
  sheet: 24,
  pill: 20,
  card: 16,
  control: 14,
  cell: 10,
} as const;

export const SPACING = {
  tiny: 4,
  small: 8,
  gap: 12,
  card: 14,
  screen: 16,
  large: 24,
} as const;

export const SIZES = {
  control: 52,
  touchTarget: 48,
  drawerWidth: 310,
  maxContentWidth: 640,
  maxTwoColumnWidth: 1280,
} as const;

export const CARD_SHADOW = "0 2px 6px rgba(0, 0, 0, 0.05)";
export const MAX_FONT_SCALE = 2;
/** Toolbars and footers do not scroll, so at 200% they would leave no room for content. */
export const MAX_BAR_FONT_SCALE = 1.4;
/** Headings grow less than body text, as in both platforms' own type scales. */
export const MAX_SCALED_FONT_SIZE = 40;
