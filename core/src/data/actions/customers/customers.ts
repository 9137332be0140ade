import {BLANK_CUSTOMER} from '../../../domain/customers/blankCustomer';
import {customerChanges} from '../../../domain/activity/fieldChanges';
import {nameKey} from '../../../domain/customers/knownPeople';
import type {RecordsById} from '../../../domain/ledger/book';
import {openingsOf} from '../../../domain/ledger/openings';
import {phoneKey} from '../../../domain/phones/phoneKey';
import {mainPhone} from '../../../domain/phones/splitPhones';
import type {Id, Instant, Money} from '../../../domain/records/fields';
import type {
  Customer,
  FieldChange,
  FieldsOf,
} from '../../../domain/records/records';
import {appointmentNoAfter} from '../../../domain/visits/appointmentNoAfter';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase, OnProgress} from '../../db/LocalDatabase';
import {addOpeningBalance} from '../ledger/entries';
import {importedCustomer, importedIds} from './importedIds';

export type CustomerFields = Partial<FieldsOf<'customers'>> & {name: string};

/**
 * Adds the customer, or changes the one with this id. Only one who has no
 * opening balance takes this one, which is negative for a credit.
 */
export function saveCustomer(
  db: LocalDatabase,
  id: Id,
  fields: CustomerFields,
  openingBalance: Money = 0,
): Promise<void> {
  return db.save(edit => {
    if (edit.find('customers', id)) {
      changeCustomer(edit, id, fields);
      addFirstOpening(edit, id, openingBalance);
      return;
    }
    const customer = edit.create(
      'customers',
      {...BLANK_CUSTOMER, ...fields},
      id,
    );
    logCustomer(edit, 'added', customer);
    addOpeningBalance(edit, id, openingBalance);
  });
}

export function saveOpeningBalances(
  db: LocalDatabase,
  balances: readonly {customerId: Id; amount: Money | null}[],
): Promise<void> {
  return db.save(edit => {
    for (const {customerId, amount} of balances)
      addFirstOpening(edit, customerId, amount ?? 0);
  });
}

/** Two phones that copy the same amount from the notebook make one entry. */
function addFirstOpening(edit: Edit, customerId: Id, balance: Money): void {
  if (balance === 0 || openingsOf(edit.recordsOf(customerId)).length > 0)
    return;
  const entryId = importedIds(balance > 0 ? 'jobs' : 'payments');
  addOpeningBalance(
    edit,
    customerId,
    balance,
    entryId(edit, [customerId, balance]),
  );
}

/** From the phone's contacts, giving their ids. Two phones that add the same person make one customer. */
export async function addCustomers(
  db: LocalDatabase,
  customers: readonly CustomerFields[],
  onProgress?: OnProgress,
): Promise<Id[]> {
  const customerId = importedIds('customers');
  const ids: Id[] = [];
  await db.saveEach(
    customers,
    (edit, fields) => {
      const id = customerId(
        edit,
        identityOf(fields, edit.book.settings.country),
      );
      importCustomer(edit, fields, id);
      ids.push(id);
    },
    onProgress,
  );
  return ids;
}

/** Whether `addCustomers` once added this person, however they were edited since. */
export function wasAdded(
  records: RecordsById,
  person: CustomerFields,
  country: string,
): boolean {
  return importedCustomer(records, identityOf(person, country)) !== undefined;
}

/** People share a landline, so only a mobile stands for someone without their name. */
function identityOf(
  {name, phone = null}: CustomerFields,
  country: string,
): unknown[] {
  const number = phoneKey(phone, country);
  if (!number) return [nameKey(name)];
  return mainPhone(phone, country)?.isMobile
    ? [number]
    : [number, nameKey(name)];
}

export function setAppointment(
  db: LocalDatabase,
  id: Id,
  nextAppointmentAt: Instant | null,
  appointmentPurpose: string | null = null,
): Promise<void> {
  return db.save(edit =>
    changeCustomer(edit, id, {nextAppointmentAt, appointmentPurpose}),
  );
}

/** Another phone may have imported this customer too, and its corrections stay. */
export function importCustomer(
  edit: Edit,
  fields: CustomerFields,
  id: Id,
): void {
  const customer = edit.createDerived(
    'customers',
    {...BLANK_CUSTOMER, ...fields},
    id,
  );
  logCustomer(edit, 'added', customer);
}

export function logCustomer(
  edit: Edit,
  event: 'added' | 'edited' | 'deleted' | 'restored',
  {id, name}: Customer,
  changes: FieldChange[] = [],
): void {
  edit.log(`customer_${event}`, {
    customerId: id,
    refId: id,
    summary: name,
    changes,
  });
}

export function changeCustomer(
  edit: Edit,
  id: Id,
  fields: Partial<CustomerFields>,
): void {
  const before = edit.get('customers', id);
  const after = {...before, ...fields};
  const saved = edit.save('customers', id, {
    ...after,
    appointmentNo: appointmentNoAfter(
      before,
      after.nextAppointmentAt,
      edit.now,
    ),
  });
  if (saved)
    logCustomer(
      edit,
      'edited',
      saved,
      customerChanges(before, saved, edit.book.records),
    );
}
