import {previewOf} from '@ustapad/dev/builders/spreadsheets';
import {
  balanceOn,
  enterCustomer,
  enterPayment,
  namesOn,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import type {TestPhone} from '@ustapad/dev/client/TestPhone';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {describe, expect, it} from 'vitest';

import {saveCustomer} from '../../../data/actions/customers/customers';
import {createImport, undoLastImport} from './spreadsheetImport';

const LIST =
  'Ad;Grup;Etiketler;Bakiye\nOya;Site;VIP, vip;450\nCan;SİTE;Kombi, VIP;-20';

async function importList(phone: TestPhone, list = LIST) {
  const {customers} = await previewOf(list, {
    customers: phone.shown.customers,
    records: phone.shown.records,
    currency: '₺',
    country: 'TR',
  });
  await createImport(phone.account)(customers);
}

async function afterAnImport() {
  const team = await startTeam();
  const phone = await team.addPhone();
  await importList(phone);
  const oya = phone.shown.customers.find(({name}) => name === 'Oya')!.id;
  return {team, phone, oya};
}

describe('an import', () => {
  it('enters debts and credits as opening balances', async () => {
    const {phone} = await afterAnImport();

    expect([...phone.shown.ledgers.values()]).toMatchObject([
      {balance: 45_000, jobs: [{kind: 'opening'}]},
      {balance: -2000, payments: [{kind: 'opening'}]},
    ]);
  });

  it('keeps the due date that the list gives', async () => {
    const phone = await (await startTeam()).addPhone();

    await importList(phone, 'Ad;Bakiye;Vade\nOya;450;15.01.2026');

    expect([...phone.shown.ledgers.values()]).toMatchObject([
      {overdue: 45_000, jobs: [{dueDate: '2026-01-15'}]},
    ]);
  });

  it('creates each group and tag once', async () => {
    const {phone} = await afterAnImport();

    await importList(phone, 'Ad;Grup;Etiket\nEce;site;kombi');

    expect(phone.shown.groups).toMatchObject([{name: 'Site'}]);
    expect(phone.shown.tags.map(({name}) => name).sort()).toEqual([
      'Kombi',
      'VIP',
    ]);
  });

  it('keeps apart tags that differ by an accent', async () => {
    const phone = await (await startTeam()).addPhone();

    await importList(phone, 'Ad;Etiket\nEce;Cam\nAli;Çam\nOya;ÇAM');

    expect(phone.shown.tags.map(({name}) => name).sort()).toEqual([
      'Cam',
      'Çam',
    ]);
  });

  it('adds nothing the second time', async () => {
    const {phone} = await afterAnImport();

    await importList(phone);

    expect(namesOn(phone)).toEqual(['Oya', 'Can']);
    expect(phone.shown.totals.owed).toBe(45_000);
  });
});

async function phoneWith(...lists: string[]) {
  const phone = await (await startTeam()).addPhone();
  for (const list of lists) await importList(phone, list);
  return phone;
}

describe('importing a round', () => {
  async function ledgerOf(row: string) {
    const phone = await phoneWith(
      `Name;Email;Price;Frequency;Next visit\n${row}`,
    );
    return [...phone.shown.ledgers.values()][0];
  }

  it('saves the email and a regular job, and bills nothing', async () => {
    expect(
      await ledgerOf('Ivy;ivy@example.com;15;4 weekly;2099-03-20'),
    ).toMatchObject({
      balance: 0,
      customer: {email: 'ivy@example.com', notes: null},
      regularJobs: [{price: 1500, every: 4, unit: 'weeks'}],
      visits: [{day: '2099-03-20'}],
    });
  });

  it('books one visit and notes the rest, where no regular job repeats that way', async () => {
    expect(await ledgerOf('Ivy;;15;every 10 days;2099-03-20')).toMatchObject({
      customer: {notes: 'Price: 15\nFrequency: every 10 days'},
      visits: [{day: '2099-03-20', regularJobId: null}],
    });
  });

  it('keeps a second email address in the notes', async () => {
    const {customer} = await ledgerOf(
      'Ivy;a@example.com b@example.com;15;monthly;2099-03-20',
    );

    expect(customer).toMatchObject({
      email: 'a@example.com',
      notes: 'Email: a@example.com b@example.com',
    });
  });
});

describe('importing again', () => {
  const listOf = (...rows: string[]) =>
    ['Ad;Telefon;Bakiye', ...rows].join('\n');
  const ALI = 'Ali Kaya;0212 555 01 02;500';
  const ECE = 'Ece Kaya;0212 555 01 02;300';

  it('adds nobody after the name and the number were corrected in the book', async () => {
    const phone = await phoneWith(listOf(ALI));
    const corrected = {name: 'Kaya Market', phone: '0501 234 56 78'};
    await saveCustomer(
      phone.account.db,
      phone.shown.customers[0].id,
      corrected,
    );

    await importList(phone, listOf(ALI));

    expect(namesOn(phone)).toEqual(['Kaya Market']);
  });

  it.each([
    'Ali Kaya;0212 555 01 03;500',
    'Ali Kaya;0212 555 10 02;500',
    'Ali Kaya;0212 555 01 0;500',
    'Ali Kaya Usta;0212 555 01 02;600',
    'Kaya Market;0212 555 01 02;500',
  ])('adds nobody after the row was corrected to %s', async row => {
    const phone = await phoneWith(listOf(ALI), listOf(row));

    expect(namesOn(phone)).toEqual(['Ali Kaya']);
  });

  it('brings the whole debt once a person’s two rows are made one', async () => {
    const phone = await phoneWith(
      listOf(ALI, ALI),
      listOf('Ali Kaya;0212 555 01 02;1000'),
    );

    expect(phone.shown.totals.owed).toBe(100_000);
  });

  it.each([
    ['in one list', [listOf(ALI, ECE), listOf(ALI, ECE)]],
    ['in a list that has grown', [listOf(ALI), listOf(ECE, ALI)]],
    ['in two lists', [listOf(ALI), listOf(ECE)]],
  ])('brings both people who share a landline %s', async (_where, lists) => {
    const phone = await phoneWith(...lists);

    expect(phone.shown.totals.owed).toBe(80_000);
  });

  it('holds back another name with a customer’s mobile, and says whose it is', async () => {
    const {shown} = await phoneWith(listOf('Ali;0501 234 56 78;500'));

    const {heldBack} = await previewOf(listOf('Ece;0501 234 56 78;300'), {
      ...shown,
      currency: '₺',
      country: 'TR',
    });

    expect(heldBack).toEqual([{row: 2, reason: 'sameMobile', value: 'Ali'}]);
  });
});

describe('undoing an import', () => {
  it('removes only what it added, also after a restart', async () => {
    const {team, phone} = await afterAnImport();
    await enterCustomer(phone, {name: 'Ece'});
    const restarted = await team.restart(phone);

    await undoLastImport(restarted.account.db);

    expect(restarted.shown).toMatchObject({
      customers: [{name: 'Ece'}],
      groups: [],
      tags: [],
    });
  });

  it('keeps a customer who has paid since, on any phone', async () => {
    const {team, phone, oya} = await afterAnImport();
    const other = await team.addPhone();
    await syncAll(phone, other);
    await enterPayment(other, {customerId: oya, amount: 5000});
    await syncAll(other, phone);

    const undone = await undoLastImport(phone.account.db);

    expect(undone).toEqual({removed: 1, kept: 1});
    expect(balanceOn(phone, oya)).toBe(40_000);
  });

  it('keeps an edited customer, with their group and tags', async () => {
    const {phone, oya} = await afterAnImport();
    await rename(phone, oya, 'Oya Er');

    await undoLastImport(phone.account.db);

    expect(phone.shown).toMatchObject({
      customers: [{name: 'Oya Er'}],
      groups: [{name: 'Site'}],
      tags: [{name: 'VIP'}],
    });
  });

  it('takes back both parts of one that a full disk cut short', async () => {
    const phone = await (await startTeam()).addPhone();
    const rows = Array.from({length: 300}, (_, n) => `Oya ${n};Site`);
    const {customers} = await previewOf(`Ad;Grup\n${rows.join('\n')}`);
    const importCustomers = createImport(phone.account);
    const fillTheDisk = () => (phone.device.storage.isFull = true);
    await expect(importCustomers(customers, fillTheDisk)).rejects.toThrow(
      'storage_failed',
    );
    phone.device.storage.isFull = false;
    await importCustomers(customers.slice(phone.shown.customers.length));

    const undone = await undoLastImport(phone.account.db);

    expect(undone).toEqual({removed: 300, kept: 0});
  });
});
