import type {Palette} from '@ustapad/core/theme/tokens';

/** The colours that text and icons may take. */
const TONES = {
  ink: colors => colors.ink,
  muted: colors => colors.muted,
  brand: colors => colors.brand.DEFAULT,
  owed: colors => colors.owed.DEFAULT,
  paid: colors => colors.paid.DEFAULT,
  overdue: colors => colors.overdue.DEFAULT,
  installment: colors => colors.installment,
  /** On `bg-brand` and `bg-overdue`, which are pale in the dark theme. */
  inverse: colors => colors.inverse,
  /** On what is dark in both themes: the summary card, a photo, an avatar. */
  white: colors => colors.summary.ink,
  mutedOnDark: colors => colors.summary.caption,
  owedOnDark: colors => colors.summary.owed,
  paidOnDark: colors => colors.summary.paid,
  overdueOnDark: colors => colors.summary.overdue,
} satisfies Record<string, (colors: Palette) => string>;

export type Tone = keyof typeof TONES;

export function toneColor(tone: Tone, colors: Palette): string {
  return TONES[tone](colors);
}

/** The ground that each tone stands on in a pill, a badge or a banner. */
export const tintClasses = {
  muted: 'bg-page',
  brand: 'bg-brand-tint',
  owed: 'bg-owed-tint',
  paid: 'bg-paid-tint',
  overdue: 'bg-overdue-tint',
} as const;

export type TintedTone = keyof typeof tintClasses;
