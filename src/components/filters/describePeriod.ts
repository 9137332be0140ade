import type {Period} from '@ustapad/core/domain/values/periods';
import type {Formatter} from '@ustapad/core/i18n/format';

export function describePeriod({from, to}: Period, format: Formatter): string {
  return from === to
    ? format.day(from)
    : `${format.day(from)} – ${format.day(to)}`;
}
