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

import {createImport, undoLastImport} from './spreadsheetImport';

const LIST =
  'Ad;Grup;Etiketler;Bakiye\nOya;Site;VIP, vip;450\nCan;SİTE;Kombi, VIP;-20';

async function importList(phone: TestPhone, list = LIST) {
  const {customers} = await previewOf(list, {
    customers: phone.shown.customers,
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

  it('adds nothing the second time', async () => {
    const {phone} = await afterAnImport();

    await importList(phone);

    expect(namesOn(phone)).toEqual(['Oya', 'Can']);
    expect(phone.shown.totals.owed).toBe(45_000);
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
