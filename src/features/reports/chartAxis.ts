import type {Money} from '@ustapad/core/domain/records/fields';

export const AXIS_SECTIONS = 4;
const SMALLEST_STEP: Money = 100;
const ROUND_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];

/** The smallest round distance between grid lines that leaves room for the highest bar. */
export function axisStep(highest: Money): Money {
  const needed = Math.max(highest / AXIS_SECTIONS, SMALLEST_STEP);
  const magnitude = 10 ** Math.floor(Math.log10(needed));
  const factor = ROUND_FACTORS.find(round => round * magnitude >= needed);
  return (factor ?? 10) * magnitude;
}
