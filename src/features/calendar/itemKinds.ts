import type {
  CalendarItem,
  DayMarks,
} from '@ustapad/core/domain/calendar/calendar';
import type {Translate} from '@ustapad/core/i18n/i18n';

import type {DayDot} from '@components/ui';

export const ITEM_KINDS = ['appointment', 'installment', 'job'] as const;

/** The shapes differ too, for those who cannot tell the colours apart. */
const DOTS = {
  appointment: {tone: 'brand', shape: 'round'},
  installment: {tone: 'installment', shape: 'ring'},
  job: {tone: 'owed', shape: 'square'},
} as const;

export function dotFor(kind: CalendarItem['kind'], t: Translate): DayDot {
  return {...DOTS[kind], label: t(`calendar.kind.${kind}`)};
}

/** Several visits come with their number, which shows how busy the day is. */
export function dotsFor(marks: DayMarks | undefined, t: Translate): DayDot[] {
  const count = marks?.appointment ?? 0;
  return ITEM_KINDS.filter(kind => marks?.[kind]).map(kind =>
    kind === 'appointment' && count > 1
      ? {...DOTS[kind], count, label: t('dayList.visits', {count})}
      : dotFor(kind, t),
  );
}
