export const COLORS = {
  page: '#F2F2F4',
  card: '#FFFFFF',
  border: '#E4E4E7',
  borderStrong: '#C8C8CE',
  track: '#E7E7EA',
  text: '#18181B',
  textSecondary: '#62626B',
  placeholder: '#74747D',
  onDark: '#FFFFFF',
  accent: '#0B6477',
  accentTint: '#E3F1F3',
  success: '#166534',
  successTint: '#DCFCE7',
  successOnDark: '#86EFAC',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE9E9',
  swatchEdge: 'rgba(24, 24, 27, 0.14)',
  scrim: 'rgba(12, 12, 14, 0.42)',
  overlay: 'rgba(24, 24, 27, 0.72)',
  glassOverlay: 'rgba(255, 255, 255, 0.92)',
  onDarkFill: 'rgba(255, 255, 255, 0.16)',
  onDarkEdge: 'rgba(255, 255, 255, 0.28)',
} as const;

export const HEADER_GRADIENT = ['#073B4C', '#0B6477', '#12939F'] as const;

export const CARD_SHADOW = '0 1px 2px rgba(24, 24, 27, 0.06), 0 8px 22px rgba(24, 24, 27, 0.06)';
export const FLOATING_SHADOW = '0 1px 3px rgba(24, 24, 27, 0.1), 0 8px 24px rgba(24, 24, 27, 0.14)';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { swatch: 12, control: 14, card: 20, sheet: 26, pill: 999 } as const;

export const MIN_TARGET_PT = 44;
export const BUTTON_HEIGHT_PT = 52;
export const TAB_BAR_HEIGHT_PT = 62;

export const FONTS = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
} as const;

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 35, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.display, fontSize: 21, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 14 },
} as const;

/** How far the system's text size may scale text. `compact` is for pinned bars, buttons and badges. */
export const MAX_FONT_SCALES = { body: 2, heading: 1.4, compact: 1.3 } as const;

/** Color pairs for badges, notices and icons. Each has a contrast of at least 4.5:1. */
export const TONES = {
  accent: { foreground: COLORS.accent, background: COLORS.accentTint },
  neutral: { foreground: COLORS.textSecondary, background: COLORS.track },
  success: { foreground: COLORS.success, background: COLORS.successTint },
  warning: { foreground: COLORS.warning, background: COLORS.warningTint },
  danger: { foreground: COLORS.danger, background: COLORS.dangerTint },
} as const;

export type Tone = keyof typeof TONES;
