import * as v from 'valibot';

import {setAppointment} from '../data/actions/customers';
import {instantAt} from '../domain/days';
import type {Day} from '../domain/fields';
import {useAccount} from '../hooks/useSession';
import {useSavingForm, type SavingForm} from './useSavingForm';

export const DEFAULT_APPOINTMENT_TIME = '09:00';

export type AppointmentValues = {customerId: string; day: string; time: string};

/** A customer has one next appointment, so saving replaces the one they have. */
export function useAppointmentForm(
  day: Day,
  customerId = '',
): SavingForm<AppointmentValues> {
  const {book} = useAccount();
  return useSavingForm({
    defaultValues: {customerId, day, time: DEFAULT_APPOINTMENT_TIME},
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
      setAppointment(
        book,
        values.customerId,
        instantAt(values.day, values.time),
      ),
  });
}
