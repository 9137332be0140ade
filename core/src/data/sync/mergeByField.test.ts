import {aJob} from '@ustapad/dev/builders/records';
import {previewOf} from '@ustapad/dev/builders/spreadsheets';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  namesOn,
  rename,
} from '@ustapad/dev/client/testEntries';
import {officeAndVan} from '@ustapad/dev/client/officeAndVan';
import {beforeEach, describe, expect, it} from 'vitest';

import {READY_TEMPLATE_IDS} from '../../domain/messages/templates';
import {createImport} from '../../features/spreadsheet/actions/spreadsheetImport';
import {translatorFor} from '../../i18n/i18n';
import {
  addCustomers,
  saveCustomer,
  setAppointment,
} from '../actions/customers/customers';
import {deleteRecord, restoreRecord} from '../actions/deletion/deletion';
import {saveJob, savePayment} from '../actions/ledger/entries';
import {saveTemplate} from '../actions/messages/templates';
import {updateSettings} from '../actions/settings/settings';

let office, van, meet, later, customerId, jobId, paymentId;
beforeEach(async () => {
  ({office, van, meet, later} = await officeAndVan());
  customerId = await enterCustomer(office, {name: 'Ayşe'});
  jobId = await enterJob(office, {customerId, amount: 500, photoKeys: ['old']});
  paymentId = await enterPayment(office, {customerId, amount: 200});
  await meet();
});

const jobOn = (phone, id = jobId) => phone.shown.records.jobs.get(id);
const paymentOn = phone => phone.shown.records.payments.get(paymentId);
const editJob = (phone, fields, id = jobId) =>
  saveJob(phone.account.db, id, {...jobOn(phone, id), ...fields});
const editPayment = (phone, fields) =>
  savePayment(phone.account.db, paymentId, {...paymentOn(phone), ...fields});
const deletePayment = phone =>
  deleteRecord(phone.account.db, 'payments', paymentId);
const deleteCustomer = phone =>
  deleteRecord(phone.account.db, 'customers', customerId);
const undo = phone => restoreRecord(phone.account.db, 'customers', customerId);

/** Syncs, and gives what both phones then show. */
async function onBoth(read) {
  await meet();
  expect(read(van)).toEqual(read(office));
  return read(office);
}

describe('an edit in the office, and then one in the offline van', () => {
  it('keeps a corrected amount and a new photo', async () => {
    await editJob(office, {amount: 650});
    later();
    await editJob(van, {photoKeys: ['old', 'new']});

    expect(await onBoth(jobOn)).toMatchObject({
      amount: 650,
      photoKeys: ['old', 'new'],
    });
  });

  it('keeps a new number, a note and a booked visit', async () => {
    const details = {name: 'Ayşe', phone: '0532 111 22 33', notes: 'Has a dog'};
    const nextAppointmentAt = '2027-04-01T09:00:00.000Z';
    await saveCustomer(office.account.db, customerId, details);
    later();
    await setAppointment(van.account.db, customerId, nextAppointmentAt);

    expect(await onBoth(phone => phone.shown.customers)).toMatchObject([
      {...details, nextAppointmentAt},
    ]);
  });

  it('keeps a new IBAN and a new language', async () => {
    await updateSettings(office.account.db, {iban: 'TR00 1234'});
    later();
    await updateSettings(van.account.db, {language: 'tr'});

    expect(await onBoth(phone => phone.shown.settings)).toMatchObject({
      iban: 'TR00 1234',
      language: 'tr',
    });
  });

  it('keeps a photo from each', async () => {
    await editJob(office, {photoKeys: ['old', 'office']});
    later();
    await editJob(van, {photoKeys: ['old', 'van']});

    expect((await onBoth(jobOn)).photoKeys).toEqual(['old', 'office', 'van']);
  });

  it('keeps the removal of one tag and the addition of another', async () => {
    const [vip, slow] = [crypto.randomUUID(), crypto.randomUUID()];
    const tag = (phone, tagIds) =>
      saveCustomer(phone.account.db, customerId, {name: 'Ayşe', tagIds});
    await tag(office, [vip]);
    await meet();

    await tag(office, []);
    later();
    await tag(van, [vip, slow]);

    expect(await onBoth(phone => phone.shown.customers[0].tagIds)).toEqual([
      slow,
    ]);
  });

  it('links a payment to a job or an installment, never to both', async () => {
    const installmentId = crypto.randomUUID();
    await editPayment(office, {jobId});
    later();
    await editPayment(van, {installmentId});

    expect(await onBoth(paymentOn)).toMatchObject({jobId: null, installmentId});
  });

  it('keeps the new text and the new name of a ready-made template', async () => {
    const {gentle} = translatorFor('en')('readyTemplates', {
      returnObjects: true,
    });
    const save = (phone, fields) =>
      saveTemplate(phone.account.db, READY_TEMPLATE_IDS.gentle, {
        ...gentle,
        ...fields,
      });
    await save(office, {body: 'Pay up'});
    later();
    await save(van, {name: 'Mine'});

    expect(await onBoth(phone => phone.shown.storedTemplates)).toMatchObject([
      {name: 'Mine', body: 'Pay up'},
    ]);
  });
});

describe('a deletion', () => {
  it('is not undone by a note, so a payment entered again counts once', async () => {
    await deletePayment(office);
    await enterPayment(office, {customerId, amount: 200});
    later();
    await editPayment(van, {note: 'Left with the porter'});

    expect(await onBoth(phone => balanceOn(phone, customerId))).toBe(300);
  });

  it('and its Undo leave a correction alone', async () => {
    await editJob(office, {amount: 650});
    later();
    await deleteCustomer(van);
    await undo(van);

    expect(await onBoth(phone => balanceOn(phone, customerId))).toBe(450);
  });

  it('outlasts an Undo on a phone that never saw it', async () => {
    await deletePayment(office);
    later();
    await deleteCustomer(van);
    await undo(van);

    expect(await onBoth(phone => balanceOn(phone, customerId))).toBe(500);
  });

  it('of one payment outlasts the return of its customer, who was deleted first', async () => {
    await deleteCustomer(van);
    later();
    await deletePayment(office);
    await meet();

    await undo(van);

    expect(await onBoth(phone => balanceOn(phone, customerId))).toBe(500);
  });

  it('on two phones keeps the earlier time', async () => {
    await deletePayment(van);
    const {deletedAt} = paymentOn(van);
    later();
    await deletePayment(office);

    expect(await onBoth(paymentOn)).toMatchObject({deletedAt});
  });

  it('on two phones is undone at once by a phone that has seen both', async () => {
    await deleteCustomer(office);
    later();
    await deleteCustomer(van);
    await meet();

    await undo(van);

    expect(await onBoth(phone => balanceOn(phone, customerId))).toBe(300);
  });
});

describe('a second import', () => {
  async function importList(phone) {
    const {customers} = await previewOf('Name,Balance\nCem Kaya,450');
    await createImport(phone.account)(customers);
    return [...phone.shown.records.jobs.values()].find(
      job => job.kind === 'opening',
    );
  }

  it('leaves a corrected balance alone', async () => {
    const balance = await importList(office);
    await editJob(office, {amount: 40_000}, balance.id);
    later();
    await importList(van);

    expect(await onBoth(phone => balanceOn(phone, balance.customerId))).toBe(
      40_000,
    );
  });

  it('does not bring back a balance that was deleted and entered again', async () => {
    const balance = await importList(office);
    await deleteRecord(office.account.db, 'jobs', balance.id);
    await enterJob(office, {customerId: balance.customerId, amount: 40_000});
    later();
    await importList(van);

    expect(await onBoth(phone => balanceOn(phone, balance.customerId))).toBe(
      40_000,
    );
  });

  it('leaves a corrected name alone', async () => {
    await rename(office, (await importList(office)).customerId, 'Cem Kara');
    later();
    await importList(van);

    expect(await onBoth(namesOn)).toEqual(['Ayşe', 'Cem Kara']);
  });

  it('of one contact makes one customer, however each phone spells them', async () => {
    await addCustomers(office.account.db, [
      {name: 'Cem', phone: '(212) 555-0142'},
    ]);
    later();
    await addCustomers(van.account.db, [
      {name: 'Cem Usta', phone: '+12125550142'},
    ]);

    expect(await onBoth(namesOn)).toEqual(['Ayşe', 'Cem']);
  });
});

describe('a record that both phones create under one derived id', () => {
  const id = crypto.randomUUID();
  const create = (phone, amount, typed) =>
    phone.account.db.save(edit =>
      edit.createDerived('jobs', aJob({customerId, amount}), id, typed),
    );
  const created = phone => jobOn(phone, id);

  it('outlives an earlier Undo', async () => {
    await create(office, 15);
    await deleteRecord(office.account.db, 'jobs', id);
    later();
    await create(van, 15);

    expect(await onBoth(created)).toMatchObject({deletedAt: null});
  });

  it('keeps a typed amount over one that was filled in later', async () => {
    await create(van, 20, ['amount']);
    later();
    await create(office, 15);

    expect(await onBoth(created)).toMatchObject({amount: 20});
  });

  it('takes new values when it is created again after an Undo', async () => {
    await create(van, 20, ['amount']);
    await deleteRecord(van.account.db, 'jobs', id);
    await meet();

    await create(van, 15);

    expect(await onBoth(created)).toMatchObject({amount: 15, deletedAt: null});
  });
});
