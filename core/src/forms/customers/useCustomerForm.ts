import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {
  saveCustomer,
  type CustomerFields,
} from '../../data/actions/customers/customers';
import {findByPhone, nameKey} from '../../domain/customers/knownPeople';
import {openingsOf} from '../../domain/ledger/openings';
import type {Id, Money} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import type {Customer} from '../../domain/records/records';
import {dayOf, instantAt, timeOf} from '../../domain/values/days';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import {DEFAULT_APPOINTMENT_TIME} from '../calendar/useAppointmentForm';
import type {Inputs} from '../Inputs';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';

export type CustomerValues = {
  name: string;
  phone: string;
  email: string;
  address: string;
  notes: string;
  groupId: Id | null;
  tagIds: Id[];
  /** Empty for no appointment. */
  appointmentDay: string;
  appointmentTime: string;
  openingAmount: string;
  openingSide: 'owes' | 'credit';
};

export interface CustomerForm extends SavingForm<CustomerValues> {
  customerId: Id;
  /** Another customer with the phone number that is being typed. */
  sameNumber: Customer | null;
  /** Another customer with the name that is being typed. */
  sameName: Customer | null;
  /** False once the customer has one, which is then corrected like any entry. */
  takesOpening: boolean;
}

export function useCustomerForm(existingId?: Id, newName = ''): CustomerForm {
  const {db} = useAccount();
  const customerId = useRecordId(existingId);
  const saved = useBook(state => state.records.customers.get(customerId));
  const defaultValues = valuesOf(saved, newName);
  const savingForm = useSavingForm({
    defaultValues,
    schema: customerSchema,
    save: ({openingBalance, ...fields}) =>
      saveCustomer(db, customerId, fields, openingBalance),
  });
  useStoredValues(savingForm, saved && defaultValues);

  const customers = useBook(state => state.customers);
  const country = useBook(state => state.settings.country);
  const phone = useWatch({control: savingForm.form.control, name: 'phone'});
  const sameNumber = useMemo(
    () =>
      findByPhone(
        customers.filter(customer => customer.id !== customerId),
        phone,
        country,
      ),
    [customerId, customers, phone, country],
  );
  const name = useWatch({control: savingForm.form.control, name: 'name'});
  const sameName = useNamesake(name === saved?.name ? '' : name, customerId);
  const takesOpening = useBook(({ledgers}) => {
    const ledger = existingId && ledgers.get(existingId);
    return !ledger || openingsOf(ledger).length === 0;
  });
  return {...savingForm, customerId, sameNumber, sameName, takesOpening};
}

function useNamesake(name: string, customerId: Id): Customer | null {
  const customers = useBook(state => state.customers);
  const isTyped = name !== '';
  const byName = useMemo(() => {
    const others = isTyped ? customers.filter(({id}) => id !== customerId) : [];
    return new Map(others.map(customer => [nameKey(customer.name), customer]));
  }, [customerId, customers, isTyped]);
  return byName.get(nameKey(name)) ?? null;
}

function valuesOf(
  customer: Customer | undefined,
  newName: string,
): CustomerValues {
  const appointment = customer?.nextAppointmentAt;
  return {
    name: customer?.name ?? newName,
    phone: customer?.phone ?? '',
    email: customer?.email ?? '',
    address: customer?.address ?? '',
    notes: customer?.notes ?? '',
    groupId: customer?.groupId ?? null,
    tagIds: customer?.tagIds ?? [],
    appointmentDay: appointment ? dayOf(appointment) : '',
    appointmentTime: appointment
      ? timeOf(appointment)
      : DEFAULT_APPOINTMENT_TIME,
    openingAmount: '',
    openingSide: 'owes',
  };
}

function customerSchema(
  input: Inputs,
): v.GenericSchema<CustomerValues, CustomerFields & {openingBalance: Money}> {
  const tooManyTags = input.t('validation.tooManyTags', {
    max: LIMITS.tagsPerCustomer,
  });
  return v.pipe(
    v.object({
      name: input.text(LIMITS.customerName),
      phone: input.optional(input.text(LIMITS.phone)),
      email: input.optional(input.email()),
      address: input.optional(input.text(LIMITS.address)),
      notes: input.optional(input.text(LIMITS.notes)),
      groupId: v.nullable(v.string()),
      tagIds: v.pipe(
        v.array(v.string()),
        v.maxLength(LIMITS.tagsPerCustomer, tooManyTags),
      ),
      appointmentDay: input.optional(input.day()),
      appointmentTime: input.optional(input.time()),
      openingAmount: input.optional(input.amountOrZero()),
      openingSide: v.picklist(['owes', 'credit']),
    }),
    v.transform(
      ({
        appointmentDay,
        appointmentTime,
        openingAmount,
        openingSide,
        ...fields
      }) => ({
        ...fields,
        nextAppointmentAt:
          appointmentDay &&
          instantAt(
            appointmentDay,
            appointmentTime ?? DEFAULT_APPOINTMENT_TIME,
          ),
        openingBalance:
          (openingAmount ?? 0) * (openingSide === 'credit' ? -1 : 1),
      }),
    ),
  );
}
