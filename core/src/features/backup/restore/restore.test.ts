import {aCustomer, aPayment, someSettings} from '@ustapad/dev/builders/records';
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
import {aBackup, backupOf} from '@ustapad/dev/documents/testBackups';
import {beforeEach, describe, expect, it} from 'vitest';

import {
  deleteRecord,
  restoreRecord,
} from '../../../data/actions/deletion/deletion';
import {saveTemplate} from '../../../data/actions/messages/templates';
import {updateSettings} from '../../../data/actions/settings/settings';
import {READY_TEMPLATE_IDS} from '../../../domain/messages/templates';
import {previewRestore, restoreBackup} from './restore';

let team, phone, customerId, backup;
beforeEach(async () => {
  team = await startTeam();
  phone = await team.addPhone({locale: {language: 'en', country: 'TR'}});
  customerId = await enterCustomer(phone, {name: 'Ayşe'});
  await enterJob(phone, {customerId, amount: 50_000});
  await phone.sync();
  backup = await backupOf(phone);
});

const merge = (file = backup, on = phone) =>
  restoreBackup(on.account, file, 'merge');
const replace = (file = backup, on = phone) =>
  restoreBackup(on.account, file, 'replace');
const deleteCustomer = (on = phone) =>
  deleteRecord(on.account.db, 'customers', customerId);

describe('replace', () => {
  it('brings a deleted customer back, on a second device too', async () => {
    const other = await team.addPhone();
    await deleteCustomer();
    await syncAll(phone, other);

    await replace();
    await syncAll(phone, other);

    expect([phone, other].map(each => balanceOn(each, customerId))).toEqual([
      50_000, 50_000,
    ]);
  });

  it('undoes a deletion that this device had not heard of yet', async () => {
    const other = await team.addPhone();
    phone.device.setInFront(false);
    await deleteCustomer(other);
    await other.sync();

    await replace();
    await syncAll(phone, other);

    expect(balanceOn(other, customerId)).toBe(50_000);
  });

  it('deletes a later customer so that they can be brought back whole', async () => {
    const laterId = await enterCustomer(phone, {name: 'Cem'}, 7_000);

    await replace();
    expect(namesOn(phone)).toEqual(['Ayşe']);
    await restoreRecord(phone.account.db, 'customers', laterId);

    expect(balanceOn(phone, laterId)).toBe(7_000);
  });

  it('reports no conflict for a later job that was deleted with its customer', async () => {
    await enterJob(phone, {customerId});
    await deleteCustomer();

    await replace();

    expect(phone.shown.conflicts).toEqual([]);
  });

  it('resets a ready-made template that was edited since', async () => {
    await saveTemplate(phone.account.db, READY_TEMPLATE_IDS.gentle, {
      name: 'Mine',
      body: 'Pay up',
    });

    await replace();

    expect(phone.shown.storedTemplates).toMatchObject([
      {name: 'Gentle reminder', deletedAt: null},
    ]);
  });

  it('deletes the activity lines written since', async () => {
    await enterPayment(phone, {customerId});

    await replace();

    expect(await phone.account.db.feed.newestFirst()).toHaveLength(
      backup.records.activities.length,
    );
  });

  it('keeps the settings when the file has none', async () => {
    await replace(aBackup());

    expect(phone.shown.settings).toMatchObject({
      currency: '₺',
      deletedAt: null,
    });
  });
});

describe('merge', () => {
  it('adds what is missing, and deletes nothing', async () => {
    await merge(aBackup({customers: [aCustomer({name: 'Cem'})]}));

    expect(namesOn(phone)).toEqual(['Ayşe', 'Cem']);
  });

  it('keeps an edit made since the backup', async () => {
    await rename(phone, customerId, 'Ayşe Kaya');

    await merge();

    expect(namesOn(phone)).toEqual(['Ayşe Kaya']);
  });

  it('keeps a deletion made since the backup', async () => {
    await deleteCustomer();

    await merge();

    expect(namesOn(phone)).toEqual([]);
  });

  it('takes a newer backup’s version after an older backup was merged, on every device', async () => {
    const other = await team.addPhone();
    const older = aCustomer({
      name: 'Cem',
      updatedAt: '2020-01-01T00:00:00.000Z',
    });
    const newer = {
      ...older,
      name: 'Cem Kaya',
      updatedAt: '2020-06-01T00:00:00.000Z',
    };
    await merge(aBackup({customers: [older]}));

    await merge(aBackup({customers: [newer]}));
    await syncAll(phone, other);

    expect(namesOn(other)).toEqual(['Ayşe', 'Cem Kaya']);
  });
});

describe.each([
  ['merge', merge],
  ['replace', replace],
])('either mode: %s', (_, restore) => {
  it('moves the book and its settings into a new account', async () => {
    const newTeam = await startTeam();
    const newPhone = await newTeam.addPhone({
      locale: {language: 'en', country: 'US'},
    });

    await restore(backup, newPhone);
    await newPhone.sync();

    const second = await newTeam.addPhone();
    expect(balanceOn(second, customerId)).toBe(50_000);
    expect(second.shown.settings.currency).toBe('₺');
  });

  it('rewrites nothing that is identical', async () => {
    await restore();

    expect((await backupOf(phone)).records).toEqual(backup.records);
  });

  it('changes nothing offline', async () => {
    goOffline(phone);

    await expect(
      restore(aBackup({customers: [aCustomer()]})),
    ).rejects.toMatchObject({code: 'offline'});
    expect(namesOn(phone)).toEqual(['Ayşe']);
  });
});

describe('receipt numbers', () => {
  async function numberFor(paymentId) {
    await phone.sync();
    return (await phone.account.api.takeReceiptNo(paymentId)).receiptNo;
  }
  const nextNumber = async () =>
    numberFor(await enterPayment(phone, {customerId}));
  const storedNumber = paymentId =>
    phone.shown.records.payments.get(paymentId).receiptNo;

  it('do not go back with an older backup', async () => {
    await nextNumber();

    await replace();

    expect(await nextNumber()).toBe(2);
  });

  it('go on from the file’s counter, though the book’s settings are newer', async () => {
    await updateSettings(phone.account.db, {businessName: 'Demir'});

    await merge(aBackup({settings: [someSettings({nextReceiptNo: 41})]}));

    expect(await nextNumber()).toBe(41);
    expect(phone.shown.settings.businessName).toBe('Demir');
  });

  it('stay on a payment that was numbered after the backup', async () => {
    const paymentId = await enterPayment(phone, {customerId});
    const unnumbered = await backupOf(phone);
    await numberFor(paymentId);

    await replace(unnumbered);

    expect(storedNumber(paymentId)).toBe(1);
  });

  it('come along from another account only where they are free', async () => {
    await nextNumber();
    const payments = [1, 2].map(receiptNo => aPayment({customerId, receiptNo}));

    await merge(aBackup({payments}));

    expect(payments.map(({id}) => storedNumber(id))).toEqual([null, 2]);
  });
});

describe('the preview', () => {
  it('counts what each mode would do, and changes nothing', async () => {
    await deleteCustomer();
    await enterCustomer(phone, {name: 'Cem'});

    const {tallies} = await previewRestore(phone.account, backup);

    expect(tallies.merge.customers).toEqual({
      added: 0,
      changed: 0,
      deleted: 0,
      kept: 1,
    });
    expect(tallies.replace.customers).toEqual({
      added: 1,
      changed: 0,
      deleted: 1,
      kept: 0,
    });
    expect(namesOn(phone)).toEqual(['Cem']);
  });
});
