import {aCustomer, someSettings} from '@ustapad/dev/builders/records';
import {officeAndVan} from '@ustapad/dev/client/officeAndVan';
import {enterCustomer, namesOn, rename} from '@ustapad/dev/client/testEntries';
import {aBackup, backupOf} from '@ustapad/dev/documents/testBackups';
import {beforeEach, describe, expect, it} from 'vitest';

import {saveCustomer} from '../../../data/actions/customers/customers';
import {updateSettings} from '../../../data/actions/settings/settings';
import {finishRestore} from '../../../data/restore/applyRestore';
import {
  readPending,
  storePending,
} from '../../../data/restore/pendingRestore.repository';
import {restoreBackup} from './restore';

let office, van, meet, later;
beforeEach(async () => {
  ({office, van, meet, later} = await officeAndVan());
});

function restore(backup, mode) {
  office.device.setOnline(true);
  return restoreBackup(office.account, backup, mode);
}

it('merges in every setting that the user of a new account has not set', async () => {
  const settings = {currency: '₺', businessName: 'Demir Tesisat'};
  await updateSettings(office.account.db, {iban: 'New'});

  await restore(
    aBackup({settings: [someSettings({...settings, iban: 'Old'})]}),
    'merge',
  );
  await meet();

  expect(van.shown.settings).toMatchObject({...settings, iban: 'New'});
});

it('merges a backup field by field', async () => {
  const id = await enterCustomer(office, {name: 'Ayşe'});
  await meet();
  await saveCustomer(van.account.db, id, {name: 'Ayşe', notes: 'Has a dog'});
  later();
  await rename(office, id, 'Ayşe Kaya');

  await restore(await backupOf(van), 'merge');

  expect(office.shown.customers).toMatchObject([
    {name: 'Ayşe Kaya', notes: 'Has a dog'},
  ]);
});

it('replaces every field, also one whose earlier edit arrives afterwards', async () => {
  const id = await enterCustomer(office, {name: 'Ayşe'});
  await meet();
  const backup = await backupOf(office);
  await rename(office, id, 'Ayşe Kaya');
  await saveCustomer(van.account.db, id, {name: 'Ayşe', notes: 'Has a dog'});
  later();

  await restore(backup, 'replace');
  await meet();

  expect(van.shown.customers).toMatchObject([{name: 'Ayşe', notes: null}]);
});

describe('a record stamped with the last moment of the year 2999', () => {
  const customer = aCustomer({
    name: 'Cem',
    updatedAt: '2999-12-31T23:59:59.999Z',
  });

  it('can be edited after its restore, and the later edit wins', async () => {
    await restore(aBackup({customers: [customer]}), 'merge');
    await meet();

    await rename(office, customer.id, 'Earlier');
    later();
    await rename(van, customer.id, 'Later');
    await meet();

    expect(namesOn(office)).toEqual(['Later']);
  });

  it('does not block a later restore', async () => {
    await restore(aBackup({customers: [customer]}), 'merge');

    await restore(aBackup({customers: [aCustomer({name: 'Oya'})]}), 'replace');

    expect(namesOn(office)).toEqual(['Oya']);
  });

  it('can be edited when the book already holds that stamp', async () => {
    await office.account.db.save(edit =>
      edit.putStamped('customers', customer),
    );
    await meet();

    await rename(van, customer.id, 'Cem Kaya');
    await meet();

    expect(namesOn(office)).toEqual(['Cem Kaya']);
  });
});

describe('a restore that can never finish', () => {
  beforeEach(() =>
    storePending(office.account.db.storage, '2027-01-01T00:00:00.000Z', add =>
      add([{collection: 'customers', record: aCustomer({name: ''})}]),
    ),
  );

  it('does not block the next', async () => {
    await restore(aBackup({customers: [aCustomer({name: 'Oya'})]}), 'merge');

    expect(namesOn(office)).toEqual(['Oya']);
  });

  it('is not tried again', async () => {
    const {db} = office.account;

    await expect(finishRestore(db)).rejects.toMatchObject({
      code: 'invalid_record',
    });

    expect(await readPending(db.storage)).toBeNull();
  });
});
