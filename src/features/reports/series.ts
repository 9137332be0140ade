import {colors} from '@ustapad/core/theme/tokens';

/** A month's bars, from left to right. */
export const SERIES = [
  {figure: 'billed', color: colors.brand.DEFAULT},
  {figure: 'collected', color: colors.paid.DEFAULT},
] as const;
