// The look, defined once for the phone, the web panel and the PDFs.

/** The light palette. Documents keep to it in both themes. */
export const colors = {
  brand: {DEFAULT: '#1D4ED8', pressed: '#1E40AF', tint: '#EFF6FF'},
  /** Text on a fill of `brand`, `overdue` or `ink`. */
  inverse: '#FFFFFF',
  page: '#F5F6FF',
  card: '#FFFFFF',
  /** Sets a part of a card off: a table's head, or a row under the pointer. */
  shade: {DEFAULT: '#F1F5F9', faint: '#F8FAFC'},
  border: '#E2E8F0',
  /** The edge of a field or a button in the panel. */
  edge: '#CBD5E1',
  /** Dims what is behind a dialog or a photo. */
  scrim: '#0F172A',
  ink: '#0F172A',
  muted: '#475569',
  placeholder: '#64748B',
  installment: '#0F766E',
  owed: {DEFAULT: '#B45309', tint: '#FFFBEB'},
  paid: {DEFAULT: '#15803D', tint: '#F0FDF4'},
  overdue: {DEFAULT: '#B91C1C', pressed: '#991B1B', tint: '#FEF2F2'},
  summary: {
    DEFAULT: '#0F172A',
    tile: '#1B2335',
    border: '#334155',
    ink: '#FFFFFF',
    caption: '#94A3B8',
    link: '#BFDBFE',
    owed: '#FCD34D',
    paid: '#86EFAC',
    overdue: '#FCA5A5',
  },
};

export type Palette = typeof colors;

export const darkColors: Palette = {
  brand: {DEFAULT: '#8AB4FF', pressed: '#B3CEFF', tint: '#1C2E52'},
  inverse: '#0B1120',
  page: '#0B1120',
  card: '#161F32',
  shade: {DEFAULT: '#232F46', faint: '#1C263B'},
  border: '#2C3950',
  edge: '#4B5B76',
  scrim: '#000000',
  ink: '#EEF2F8',
  muted: '#A9B6C9',
  placeholder: '#8B9AB1',
  installment: '#5EDBC9',
  owed: {DEFAULT: '#F7BE4B', tint: '#352B17'},
  paid: {DEFAULT: '#6EDC98', tint: '#143427'},
  overdue: {DEFAULT: '#FF9494', pressed: '#FFB8B8', tint: '#3D1F29'},
  summary: {
    ...colors.summary,
    DEFAULT: '#1A2A55',
    tile: '#253766',
    border: '#3A4D80',
    caption: '#B1C0DD',
  },
};

/** For groups and avatars. Each has a contrast of 4.5:1 or more with white. */
export const labelColors = {
  blue: '#1D4ED8',
  teal: '#0F766E',
  green: '#15803D',
  amber: '#B45309',
  pink: '#BE185D',
  violet: '#6D28D9',
  slate: '#475569',
} as const;

export const spacing = {page: 20, card: 16, gap: 12} as const;

export const radius = {control: 12, card: 16, sheet: 24} as const;

export const minHeight = {
  control: 56,
  amount: 64,
  search: 48,
  segment: 44,
  chip: 36,
  touch: 44,
} as const;

export const fontSize = {
  balance: 36,
  title: 24,
  section: 18,
  body: 16,
  secondary: 14,
  caption: 12,
} as const;
