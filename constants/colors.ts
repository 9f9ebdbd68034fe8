export const LIGHT_COLORS = {
  background: '#F9FAFB',
  surface: '#FFFFFF',
  raised: '#FFFFFF',
  muted: '#F3F4F6',
  border: '#E5E7EB',
  controlBorder: '#6B7280',
  text: '#111827',
  textSecondary: '#4B5563',
  textHint: '#6B7280',
  primary: '#111827',
  onPrimary: '#FFFFFF',
  accent: '#2563EB',
  accentTint: '#EAF2FF',
  accentFill: '#2563EB',
  dangerFill: '#DC2626',
  onFill: '#FFFFFF',
  success: '#047857',
  successTint: '#DFF7EA',
  warning: '#A84D08',
  warningTint: '#FEF4D7',
  danger: '#B91C1C',
  dangerTint: '#FDE9E9',
  neutral: '#4B5563',
  neutralTint: '#EDEFF3',
  onHero: '#FFFFFF',
  onHeroSecondary: '#E8EEF9',
  heroOverlay: 'rgba(255, 255, 255, 0.14)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#111827',
  surface: '#1E293B',
  raised: '#3A475C',
  muted: '#2A3649',
  border: '#374151',
  controlBorder: '#94A3B8',
  text: '#F9FAFB',
  textSecondary: '#B4BDCB',
  textHint: '#94A3B8',
  primary: '#F9FAFB',
  onPrimary: '#111827',
  accent: '#60A5FA',
  accentTint: '#1A3157',
  success: '#34D399',
  successTint: '#123B35',
  warning: '#FBBF24',
  warningTint: '#3D3319',
  danger: '#FA8585',
  dangerTint: '#44232C',
  neutral: '#CBD5E1',
  neutralTint: '#2A3649',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

/** Each tone names a text colour and, with the suffix `Tint`, the fill that it is legible on. */
export const TONES = ['neutral', 'accent', 'success', 'warning', 'danger'] as const;
export type Tone = (typeof TONES)[number];
