export const colors = {
  navy: '#0F1B2D',
  navyPanel: '#1E2A38',
  navyGrid: '#1B2A41',
  navyButton: '#2D3A4B',
  navyTrack: '#3B4859',
  onNavyFail: '#F87171',
  onNavy: '#FFFFFF',
  onNavyMuted: '#B6C2D4',
  onNavyAccent: '#93C5FD',
  primary: '#2563EB',
  primaryTint: '#EEF4FF',
  text: '#0F172A',
  textSecondary: '#475569',
  textMuted: '#64748B',
  canvas: '#F6F8FB',
  card: '#FFFFFF',
  border: '#E2E8F0',
  fieldBorder: '#CBD5E1',
  tableHeader: '#F1F5F9',
  alternateRow: '#F8FAFC',
  pass: '#15803D',
  passTint: '#F0FDF4',
  warning: '#B45309',
  warningTint: '#FFFBEB',
  warningBorder: '#FCD34D',
  fail: '#B91C1C',
  failTint: '#FEF2F2',
  failBorder: '#FECACA',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 6, button: 8, card: 12 };

export const TOUCH_TARGET = 44;

export const MAXIMUM_FONT_SCALE = 1.3;

export const fontFamilies = {
  latin: { 400: 'Inter_400Regular', 500: 'Inter_500Medium', 600: 'Inter_600SemiBold' },
  thai: { 400: 'NotoSansThai_400Regular', 500: 'NotoSansThai_500Medium', 600: 'NotoSansThai_600SemiBold' },
};

export const textVariants = {
  headline: { fontSize: 32, weight: 600 },
  display: { fontSize: 24, weight: 600 },
  title: { fontSize: 17, weight: 600 },
  input: { fontSize: 16, weight: 400 },
  label: { fontSize: 15, weight: 500 },
  body: { fontSize: 15, weight: 400 },
  smallLabel: { fontSize: 13, weight: 500 },
  small: { fontSize: 13, weight: 400 },
  caption: { fontSize: 12, weight: 400 },
};

/** The colours and icon of each status. A status is always shown with its icon or a word. */
export const statusStyles = {
  pass: { color: colors.pass, tint: colors.passTint, icon: 'checkmark' },
  warning: { color: colors.warning, tint: colors.warningTint, icon: 'checkmark' },
  fail: { color: colors.fail, tint: colors.failTint, icon: 'close' },
  stale: { color: colors.warning, tint: colors.warningTint, icon: 'refresh' },
  attention: { color: colors.warning, tint: colors.warningTint, icon: 'alert-circle-outline' },
  neutral: { color: colors.textSecondary, tint: colors.tableHeader },
  info: { color: colors.primary, tint: colors.primaryTint },
};
