import {
  saveCustomer,
  type CustomerFields,
} from '@ustapad/core/data/actions/customers/customers';
import {
  saveJob,
  savePayment,
  type JobFields,
  type PaymentFields,
} from '@ustapad/core/data/actions/ledger/entries';
import type {Id, Money} from '@ustapad/core/domain/records/fields';

import {aJob, aPayment} from '../builders/records';
import type {TestPhone} from './TestPhone';

// Each goes through the app's own action, and resolves to the new record's id.

export async function enterCustomer(
  phone: TestPhone,
  fields: Partial<CustomerFields> = {},
  openingBalance: Money = 0,
): Promise<Id> {
  const id = phone.device.platform.newId();
  await saveCustomer(
    phone.account.db,
    id,
    {name: 'Ayşe Yılmaz', ...fields},
    openingBalance,
  );
  return id;
}

export async function enterJob(
  phone: TestPhone,
  fields: Partial<JobFields>,
): Promise<Id> {
  const id = phone.device.platform.newId();
  await saveJob(phone.account.db, id, aJob(fields));
  return id;
}

export async function enterPayment(
  phone: TestPhone,
  fields: Partial<PaymentFields>,
): Promise<Id> {
  const id = phone.device.platform.newId();
  await savePayment(phone.account.db, id, aPayment(fields));
  return id;
}

export function rename(
  phone: TestPhone,
  customerId: Id,
  name: string,
): Promise<void> {
  return saveCustomer(phone.account.db, customerId, {name});
}

export function balanceOn(phone: TestPhone, customerId: Id): Money | undefined {
  return phone.shown.ledgers.get(customerId)?.balance;
}

export function namesOn(phone: TestPhone): string[] {
  return phone.shown.customers.map(customer => customer.name);
}

export function goOffline(...phones: TestPhone[]): void {
  phones.forEach(phone => phone.device.setOnline(false));
}

/** Brings the phones online in this order, until each has what the others did. */
export async function syncAll(...phones: TestPhone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) {
    phone.device.setOnline(true);
    await phone.sync();
  }
}
