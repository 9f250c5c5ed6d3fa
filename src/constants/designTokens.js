export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { card: 18, tile: 14, control: 12, choice: 10, badge: 7, full: 999 };

export const MIN_TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 50;
export const MAX_FONT_SCALE = 2;
// As in the platforms' own type scales, text that is already large grows less.
export const MAX_FONT_SCALES_BY_VARIANT = {
  statistic: 1.4,
  tabTitle: 1.4,
  stackTitle: 1.6,
  section: 1.8,
};
// A header does not scroll, so it must leave room for the content.
export const MAX_HEADER_FONT_SCALE = 1.3;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const TEXT_VARIANTS = {
  statistic: { fontSize: 28, lineHeight: 32, fontFamily: FONTS.bold, letterSpacing: -0.5 },
  tabTitle: { fontSize: 26, lineHeight: 32, fontFamily: FONTS.bold, letterSpacing: -0.5 },
  stackTitle: { fontSize: 20, lineHeight: 26, fontFamily: FONTS.bold, letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 23, fontFamily: FONTS.bold, letterSpacing: -0.2 },
  input: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.regular },
  button: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.semibold },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.regular },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontFamily: FONTS.semibold },
  label: { fontSize: 14, lineHeight: 20, fontFamily: FONTS.semibold },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  captionStrong: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.semibold },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.semibold },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontFamily: FONTS.semibold,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

const SHARED_COLORS = {
  brand: '#E85D27',
  buttonFill: '#C44A18',
  dangerFill: '#C62828',
  onFill: '#FFFFFF',
  onPanelMuted: '#C7CCD4',
  onPanelAccent: '#FF8A5B',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

export const LIGHT_TOKENS = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    page: '#F4F6F8',
    card: '#FFFFFF',
    inset: '#F4F6F8',
    divider: '#E8EBF0',
    controlBorder: '#868F9D',
    textPrimary: '#1A1A1A',
    textSecondary: '#495565',
    textMuted: '#5B6472',
    panel: '#1A1A1A',
  },
  tones: {
    accent: { text: '#B8420F', tint: '#FFF0EA' },
    success: { text: '#2A722E', tint: '#E8F5E9' },
    danger: { text: '#C62828', tint: '#FFEBEE' },
    warning: { text: '#9A5200', tint: '#FFF3E0' },
    info: { text: '#1565C0', tint: '#EAF3FD' },
    violet: { text: '#6F2DB0', tint: '#F3ECFB' },
    neutral: { text: '#495565', tint: '#ECEEF1' },
  },
};

export const DARK_TOKENS = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    page: '#121212',
    card: '#1E1E1E',
    inset: '#262626',
    divider: '#2E2E2E',
    controlBorder: '#7A7A7A',
    textPrimary: '#F5F5F5',
    textSecondary: '#B0B0B0',
    textMuted: '#9E9E9E',
    panel: '#2A2A2A',
  },
  tones: {
    accent: { text: '#FF8A5B', tint: '#3A2013' },
    success: { text: '#81C784', tint: '#1B3A20' },
    danger: { text: '#FF8A80', tint: '#4A1515' },
    warning: { text: '#FFB74D', tint: '#4A3315' },
    info: { text: '#64B5F6', tint: '#14293D' },
    violet: { text: '#C9A2F2', tint: '#2F2140' },
    neutral: { text: '#BDBDBD', tint: '#333333' },
  },
};
