import type { TextStyle } from 'react-native';

const darkColors = {
  background: '#0F0F14',
  surface: '#1A1A24',
  surfaceRaised: '#232332',
  border: '#2A2A3C',
  controlBorder: '#6E6E8C',
  backdrop: '#000000A6',
  text: '#FFFFFF',
  textSubdued: '#B8B8D0',
  textHint: '#9494B2',
  primary: '#5F55F2',
  onPrimary: '#FFFFFF',
  primaryText: '#A39EFF',
  primaryBackground: '#221F45',
  success: '#5BD08A',
  successBackground: '#15281F',
  warning: '#FFB04A',
  warningBackground: '#2C2212',
  error: '#FF7B72',
  errorBackground: '#2E1A1C',
  HF1: '#5AB0FF',
  HF2: '#3ED0C0',
  HF3: '#FFC857',
  HF4: '#FF7FAE',
  CROSS: '#B49BFF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  background: '#F5F5FA',
  surface: '#FFFFFF',
  surfaceRaised: '#ECECF4',
  border: '#DEDEEA',
  controlBorder: '#85859E',
  backdrop: '#14141F73',
  text: '#14141F',
  textSubdued: '#45455C',
  textHint: '#62627C',
  primary: '#5146E5',
  onPrimary: '#FFFFFF',
  primaryText: '#4A3FD6',
  primaryBackground: '#ECEAFF',
  success: '#14733E',
  successBackground: '#E4F5EA',
  warning: '#8F5200',
  warningBackground: '#FFF1DB',
  error: '#BE2A22',
  errorBackground: '#FDEAE8',
  HF1: '#1565C0',
  HF2: '#00756B',
  HF3: '#8A6100',
  HF4: '#BC2563',
  CROSS: '#6B46D1',
};

export const COLOR_SCHEMES = { dark: darkColors, light: lightColors };
export type ColorScheme = keyof typeof COLOR_SCHEMES;

/** A text colour and the background that it is readable on. */
export const TONES = {
  neutral: { foreground: 'textSubdued', background: 'surfaceRaised' },
  primary: { foreground: 'primaryText', background: 'primaryBackground' },
  success: { foreground: 'success', background: 'successBackground' },
  warning: { foreground: 'warning', background: 'warningBackground' },
  error: { foreground: 'error', background: 'errorBackground' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** Appended to a six-digit colour for the background of an icon tile. */
export const TINT_ALPHA = '1F';

export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
  icons: 'Ionicons-Subset',
};

/** Each weight is its own family, because Android does not apply `fontWeight` to loaded fonts. */
export const TYPOGRAPHY = {
  timer: { fontFamily: FONTS.extraBold, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  heading: { fontFamily: FONTS.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  metric: { fontFamily: FONTS.extraBold, fontSize: 18, lineHeight: 24 },
  stem: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 24 },
  button: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  cloze: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 32 },
  prose: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
  proseStrong: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 16 },
  label: {
    fontFamily: FONTS.extraBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { mark: 7, option: 12, button: 14, card: 16, hero: 20, sheet: 28, full: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 52;
export const MAX_CONTENT_WIDTH = 640;
export const DURATION_MS = { short: 220, long: 700 };
