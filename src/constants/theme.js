export const COLOR_TOKENS = {
  brand: '#DC2626',
  brandDark: '#B91C1C',
  brandTint: '#FEE2E2',
  brandSurface: '#FEF2F2',
  charcoal: '#374151',

  page: '#F8FAFC',
  card: '#FFFFFF',
  backdrop: '#111827',
  scrim: 'rgba(17, 24, 39, 0.55)',
  divider: '#E5E7EB',
  inputBorder: '#9CA3AF',
  disabledSurface: '#F3F4F6',

  text: '#111827',
  textSecondary: '#4B5563',
  textPlaceholder: '#6B7280',
  textInverse: '#FFFFFF',
  dividerInverse: 'rgba(255, 255, 255, 0.4)',

  // Each status color has a contrast of at least 4.5 with white and with its own surface.
  success: '#047857',
  successSurface: '#ECFDF5',
  warning: '#B45309',
  warningSurface: '#FFFBEB',
  danger: '#B91C1C',
  dangerSurface: '#FEF2F2',
  info: '#2563EB',
  infoSurface: '#EFF6FF',
  neutral: '#4B5563',
};

export const SPACING_TOKENS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS_TOKENS = { thumbnail: 8, control: 10, card: 12, panel: 16, pill: 20 };

export const SIZE_TOKENS = {
  touchTarget: 48,
  input: 52,
  glovedTouchTarget: 56,
  smallIcon: 16,
  mediumIcon: 20,
  icon: 24,
  thumbnail: 60,
};

export const TYPOGRAPHY_TOKENS = {
  display: { fontSize: 28, fontWeight: '700' },
  headline: { fontSize: 24, fontWeight: '700' },
  heading: { fontSize: 20, fontWeight: '700' },
  title: { fontSize: 18, fontWeight: '700' },
  sectionTitle: { fontSize: 18, fontWeight: '600' },
  label: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 14, lineHeight: 20, color: COLOR_TOKENS.textSecondary },
  detailStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, fontWeight: '600' },
};

export const SHADOW_TOKENS = {
  card: '0 1px 4px rgba(17, 24, 39, 0.12)',
  actionBar: '0 -2px 8px rgba(17, 24, 39, 0.1)',
};

export const OPACITY_TOKENS = { pressed: 0.7, disabled: 0.5 };
