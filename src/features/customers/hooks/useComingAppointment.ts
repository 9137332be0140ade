import {comingAppointment} from '@ustapad/core/domain/calendar/comingAppointment';
import type {Customer} from '@ustapad/core/domain/records/records';
import {dayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import {useTranslation} from 'react-i18next';

/** Such as "Tomorrow, 9:00 AM". Null when there is none, or its day has passed. */
export function useComingAppointment(customer: Customer): string | null {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const at = comingAppointment(customer, today);
  if (!at) return null;

  const day = dayOf(at);
  return `${nearDayName(day, today, t) ?? format.day(day)}, ${format.time(at)}`;
}
