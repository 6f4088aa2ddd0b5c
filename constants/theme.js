// Design tokens. LOOK.md explains their use.

export const COLORS = {
  navy: '#0F1B2D',
  navyRaised: '#1C293B',
  navyTrack: '#475569',
  onNavy: '#FFFFFF',
  onNavyMuted: '#A8B5C7',
  onNavyAccent: '#3B82F6',
  onNavyWarning: '#FCD34D',
  onNavyDanger: '#FCA5A5',
  primary: '#2D3A4B',
  accent: '#2563EB',
  accentFill: '#EFF6FF',
  accentBorder: '#BFDBFE',
  success: '#15803D',
  successFill: '#ECFDF3',
  warning: '#F59E0B',
  warningText: '#B45309',
  warningFill: '#FFFBEB',
  warningBadge: '#FEF3C7',
  warningBorder: '#FDE68A',
  danger: '#DC2626',
  dangerText: '#B91C1C',
  dangerFill: '#FEF2F2',
  dangerBorder: '#FECACA',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#5F6F85',
  background: '#F6F8FB',
  header: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  scrim: 'rgba(15, 27, 45, 0.55)',
  transparent: 'transparent',
};

export const TEXT_TONES = {
  default: COLORS.text,
  secondary: COLORS.textSecondary,
  muted: COLORS.textMuted,
  accent: COLORS.accent,
  success: COLORS.success,
  warning: COLORS.warningText,
  danger: COLORS.dangerText,
  onNavy: COLORS.onNavy,
  onNavyMuted: COLORS.onNavyMuted,
  onNavyAccent: COLORS.accentBorder,
  onNavyWarning: COLORS.onNavyWarning,
  onNavyDanger: COLORS.onNavyDanger,
};

export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { bar: 2, control: 6, dialog: 8, card: 12 };

export const SIZES = {
  border: 1,
  touchTarget: 44,
  button: 48,
  header: 56,
  row: 56,
  bar: 8,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHero: 40,
  iconBox: 36,
  thumbnail: 56,
  thumbnailLarge: 72,
  logo: 96,
  chart: 128,
  dialogWidth: 400,
};

export const OPACITY = { pressed: 0.6, disabled: 0.45 };

export const FONTS = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' };

// Line heights are at least 1.4 times the font size, because Tamil and Devanagari fall back to taller system fonts.
export const TEXT_VARIANTS = {
  hero: { fontFamily: FONTS.medium, fontSize: 30, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 31, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 19 },
  small: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 19 },
  tag: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 17 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
};
