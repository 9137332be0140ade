/** A month's bars, from left to right. */
export const SERIES = [
  {figure: 'billed', tone: 'brand'},
  {figure: 'collected', tone: 'paid'},
] as const;
