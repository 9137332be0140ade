import type {Period} from '../domain/values/periods';
import type {Formatter} from './format';

export function describePeriod({from, to}: Period, format: Formatter): string {
  return from === to
    ? format.day(from)
    : `${format.day(from)} – ${format.day(to)}`;
}
