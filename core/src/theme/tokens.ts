/** The look, defined once for the phone, the web panel and the PDFs. */
export const colors = {
  brand: {DEFAULT: '#1D4ED8', pressed: '#1E40AF', tint: '#EFF6FF'},
  page: '#F5F6FF',
  card: '#FFFFFF',
  border: '#E2E8F0',
  ink: '#0F172A',
  muted: '#475569',
  owed: {DEFAULT: '#B45309', tint: '#FFFBEB'},
  paid: {DEFAULT: '#15803D', tint: '#F0FDF4'},
  overdue: {DEFAULT: '#B91C1C', tint: '#FEF2F2'},
  summary: {
    DEFAULT: '#0F172A',
    caption: '#94A3B8',
    tile: 'rgba(255, 255, 255, 0.05)',
    owed: '#FCD34D',
    paid: '#86EFAC',
    overdue: '#FCA5A5',
  },
} as const;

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
