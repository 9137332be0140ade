import * as v from 'valibot';

import {setAppointment} from '../../data/actions/customers/customers';
import type {Day} from '../../domain/records/fields';
import {dayOf, instantAt, type Time} from '../../domain/values/days';
import {useAccount, useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export const DEFAULT_APPOINTMENT_TIME = '09:00';
const LAST_HOUR = 23;

export type AppointmentValues = {customerId: string; day: string; time: string};

/** The morning, or the next full hour once today's morning has gone. */
function suggestedTime(day: Day, now: number): Time {
  const isMorningGone =
    day === dayOf(now) &&
    now >= Date.parse(instantAt(day, DEFAULT_APPOINTMENT_TIME));
  if (!isMorningGone) return DEFAULT_APPOINTMENT_TIME;
  return `${Math.min(new Date(now).getHours() + 1, LAST_HOUR)}:00`;
}

/** A customer has one next appointment, so saving replaces the one they have. */
export function useAppointmentForm(
  day: Day,
  customerId = '',
): SavingForm<AppointmentValues> {
  const {db} = useAccount();
  const {platform} = useClient();
  return useSavingForm({
    defaultValues: {customerId, day, time: suggestedTime(day, platform.now())},
    schema: input =>
      v.object({
        customerId: v.pipe(
          v.string(),
          v.nonEmpty(input.t('validation.customer')),
        ),
        day: input.day(),
        time: input.time(),
      }),
    save: values =>
      setAppointment(db, values.customerId, instantAt(values.day, values.time)),
  });
}
