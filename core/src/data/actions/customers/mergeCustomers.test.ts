import {previewOf} from '@ustapad/dev/builders/spreadsheets';
import {
  balanceOn,
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  namesOn,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {createImport} from '../../../features/spreadsheet/actions/spreadsheetImport';
import {createPlan} from '../installments/plans';
import {closeVisit, finishVisit} from '../visits/closeVisit';
import {saveRegularJob} from '../visits/regularJobs';
import {setAppointment} from './customers';
import {mergeCustomers} from './mergeCustomers';

async function twins() {
  const {addPhone} = await startTeam();
  const van = await addPhone();
  const {db} = van.account;
  const ali = await enterCustomer(
    van,
    {name: 'Ali', phone: '0212 555 01 02', address: null},
    50_000,
  );
  const twin = await enterCustomer(
    van,
    {name: 'Ali Usta', phone: '0501 234 56 78', address: 'Moda'},
    50_000,
  );
  const ledgerOf = id => van.shown.ledgers.get(id);
  const merge = (options?) => mergeCustomers(db, ali, twin, options);
  return {addPhone, van, db, ali, twin, ledgerOf, merge};
}

it('joins the entries of both, on every phone', async () => {
  const {addPhone, van, ali, twin, merge} = await twins();
  await enterPayment(van, {customerId: twin, amount: 5000});
  const office = await addPhone();
  await syncAll(van, office);

  await merge();
  await syncAll(van, office);

  expect(office.shown).toMatchObject({customers: [{id: ali}], conflicts: []});
  expect(balanceOn(office, ali)).toBe(95_000);
});

it('fills in missing details, and notes those that differ', async () => {
  const {van, merge} = await twins();

  await merge();

  expect(van.shown.customers).toMatchObject([
    {address: 'Moda', notes: 'Ali Usta\n0501 234 56 78'},
  ]);
});

it('drops a repeated opening balance, and gives its payment to the one that stays', async () => {
  const {van, ali, twin, ledgerOf, merge} = await twins();
  const [original] = ledgerOf(ali).jobs;
  await enterPayment(van, {
    customerId: twin,
    amount: 5000,
    jobId: ledgerOf(twin).jobs[0].id,
  });

  await merge({dropsOpening: true});

  expect(ledgerOf(ali)).toMatchObject({
    balance: 45_000,
    payments: [{jobId: original.id}],
  });
});

it('keeps a plan that names no jobs to those of its own customer', async () => {
  const {db, ali, twin, ledgerOf, merge} = await twins();
  const id = crypto.randomUUID();
  await createPlan(db, id, twin, {
    total: 50_000,
    count: 2,
    frequency: 'monthly',
    firstDue: '2099-01-01',
  });
  await db.save(edit =>
    edit.put('installmentPlans', {
      ...edit.get('installmentPlans', id),
      jobIds: [],
    }),
  );
  const [opening] = ledgerOf(twin).jobs;

  await merge();

  expect(ledgerOf(ali)).toMatchObject({
    plans: [{jobIds: [opening.id]}],
    installments: {length: 2},
  });
});

it('moves a regular job with the visits that were done', async () => {
  const {van, db, ali, twin, ledgerOf, merge} = await twins();
  const {today} = van.shown;
  await saveRegularJob(db, crypto.randomUUID(), {
    customerId: twin,
    description: 'Windows',
    price: 1500,
    every: 4,
    unit: 'weeks',
    status: 'active',
    time: null,
    note: null,
    nextDay: today,
  });
  await finishVisit(db, ledgerOf(twin).visits[0], today);

  await merge();

  expect(ledgerOf(ali)).toMatchObject({
    visits: [{visitNo: 2}],
    closedVisits: [{visitNo: 1}],
  });
});

it('numbers the one-off visits of both apart, until it is undone', async () => {
  const {van, db, ali, twin, ledgerOf, merge} = await twins();
  for (const id of [ali, twin]) {
    await setAppointment(db, id, '2099-01-01T10:00:00.000Z');
    await closeVisit(db, ledgerOf(id).visits[0], van.shown.today);
  }
  const numbersOf = id => ledgerOf(id).closedVisits.map(({visitNo}) => visitNo);
  const before = [ali, twin].map(numbersOf);

  const undo = await merge();
  expect(new Set(numbersOf(ali)).size).toBe(2);

  await undo();
  expect([ali, twin].map(numbersOf)).toEqual(before);
});

it('is undone on every phone, keeping an edit made since', async () => {
  const {addPhone, van, ali, twin, merge} = await twins();
  const office = await addPhone();
  const undo = await merge({dropsOpening: true});
  await syncAll(van, office);
  await rename(van, ali, 'Ali Kaya');

  await undo();
  await syncAll(van, office);

  expect([ali, twin].map(id => office.shown.ledgers.get(id))).toMatchObject([
    {balance: 50_000, customer: {name: 'Ali Kaya', address: null}},
    {balance: 50_000},
  ]);
});

it('reports a job that an offline phone entered for the twin', async () => {
  const {addPhone, van, twin, merge} = await twins();
  const office = await addPhone();
  await syncAll(van, office);
  goOffline(office);
  await enterJob(office, {customerId: twin});

  await merge();
  await syncAll(van, office);

  expect(van.shown.conflicts).toMatchObject([
    {kind: 'entryForDeletedCustomer'},
  ]);
});

it('does not let the next import bring the twin back', async () => {
  const van = await (await startTeam()).addPhone();
  async function importList() {
    const {customers} = await previewOf('Ad;Bakiye\nAli;500\nUsta;500', {
      ...van.shown,
      currency: '₺',
      country: 'TR',
    });
    await createImport(van.account)(customers);
  }
  await importList();
  const [ali, twin] = van.shown.customers;
  await mergeCustomers(van.account.db, ali.id, twin.id, {dropsOpening: true});

  await importList();

  expect(namesOn(van)).toEqual(['Ali']);
});
