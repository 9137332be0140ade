import {colors} from '@ustapad/core/theme/tokens';

/** The colours that text and icons may take. */
export const toneColors = {
  ink: colors.ink,
  muted: colors.muted,
  brand: colors.brand.DEFAULT,
  owed: colors.owed.DEFAULT,
  paid: colors.paid.DEFAULT,
  overdue: colors.overdue.DEFAULT,
  white: colors.card,
  mutedOnDark: colors.summary.caption,
  owedOnDark: colors.summary.owed,
  paidOnDark: colors.summary.paid,
  overdueOnDark: colors.summary.overdue,
} as const;

export type Tone = keyof typeof toneColors;

/** The pale ground that each tone stands on in a pill, a badge or a banner. */
export const tintClasses = {
  muted: 'bg-page',
  brand: 'bg-brand-tint',
  owed: 'bg-owed-tint',
  paid: 'bg-paid-tint',
  overdue: 'bg-overdue-tint',
} as const;

export type TintedTone = keyof typeof tintClasses;
