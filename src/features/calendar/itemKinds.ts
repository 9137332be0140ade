import type {CalendarItem} from '@ustapad/core/domain/calendar/calendar';
import type {Translate} from '@ustapad/core/i18n/i18n';
import {labelColors} from '@ustapad/core/theme/tokens';

import type {DayDot} from '@components/ui';

export const ITEM_KINDS = ['appointment', 'installment', 'job'] as const;

/** The shapes differ too, for those who cannot tell the colours apart. */
const DOTS = {
  appointment: {color: labelColors.blue, shape: 'round'},
  installment: {color: labelColors.teal, shape: 'ring'},
  job: {color: labelColors.amber, shape: 'square'},
} as const;

export function dotFor(kind: CalendarItem['kind'], t: Translate): DayDot {
  return {...DOTS[kind], label: t(`calendar.kind.${kind}`)};
}
