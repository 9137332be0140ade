import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {setAppointment} from '../../data/actions/customers/customers';
import type {Day} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {addDays, dayOf, instantAt, type Time} from '../../domain/values/days';
import {useBook, useLedger} from '../../hooks/useBook';
import {useFormat} from '../../hooks/useFormat';
import {useAccount, useClient} from '../../hooks/useSession';
import {withVisitTime} from '../../i18n/visitText';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export const DEFAULT_APPOINTMENT_TIME = '09:00';
const LAST_HOUR = 23;

export type AppointmentValues = {
  customerId: string;
  day: string;
  time: string;
  purpose: string;
};

export interface AppointmentForm extends SavingForm<AppointmentValues> {
  warning: string | null;
  /** Absent unless a visit is booked. */
  cancelling?: {cancel(): Promise<void>; undo(): Promise<void>};
}

/** The morning, or the next full hour once today's morning has gone. */
function suggestedTime(day: Day, now: number): Time {
  const isMorningGone =
    day === dayOf(now) &&
    now >= Date.parse(instantAt(day, DEFAULT_APPOINTMENT_TIME));
  if (!isMorningGone) return DEFAULT_APPOINTMENT_TIME;
  return `${Math.min(new Date(now).getHours() + 1, LAST_HOUR)}:00`;
}

/** A customer has one one-off visit. The form opens on it, unless `chosenDay` is to replace its day. */
export function useAppointmentForm(
  chosenDay: Day | undefined,
  customerId = '',
): AppointmentForm {
  const {t} = useTranslation();
  const format = useFormat();
  const {db} = useAccount();
  const {platform} = useClient();
  const today = useBook(book => book.today);
  // As the form found it, or saving would warn of replacing the new visit.
  const [ledger] = useState(useLedger(customerId));
  const booked = ledger?.visits.find(visit => visit.regularJobId === null);
  const firstDay = chosenDay ?? booked?.day ?? addDays(today, 1);

  const saving = useSavingForm({
    defaultValues: {
      customerId,
      day: firstDay,
      time: booked?.time ?? suggestedTime(firstDay, platform.now()),
      purpose: booked?.work ?? '',
    },
    schema: input =>
      v.object({
        customerId: v.pipe(
          v.string(),
          v.nonEmpty(input.t('validation.customer')),
        ),
        day: input.day(),
        time: input.time(),
        purpose: input.optional(input.text(LIMITS.jobDescription)),
      }),
    save: values =>
      setAppointment(
        db,
        values.customerId,
        instantAt(values.day, values.time),
        values.purpose,
      ),
  });
  const day = useWatch({control: saving.form.control, name: 'day'});

  function warning(): string | null {
    if (day !== '' && day < today) return t('visits.pastDay');
    if (!booked || booked.day < today || booked.day === day) return null;
    return t('calendar.replacesAppointment', {
      when: withVisitTime(format.day(booked.day), booked, format),
    });
  }

  return {
    ...saving,
    warning: warning(),
    cancelling: ledger &&
      booked && {
        cancel: () => setAppointment(db, customerId, null),
        undo: () =>
          setAppointment(
            db,
            customerId,
            ledger.customer.nextAppointmentAt,
            ledger.customer.appointmentPurpose,
          ),
      },
  };
}
