import {aCustomer} from '@ustapad/dev/builders/records';
import {
  enterCustomer,
  goOffline,
  namesOn,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {aBackup} from '@ustapad/dev/documents/testBackups';
import {beforeEach, describe, expect, it} from 'vitest';

import {restoreBackup} from './restore';

let team, phone, lastId, backup;
beforeEach(async () => {
  team = await startTeam();
  phone = await team.addPhone();
  lastId = await enterCustomer(phone, {name: 'In the book'});
  const others = Array.from({length: 299}, () =>
    aCustomer({notes: '₺'.repeat(3000)}),
  );
  backup = aBackup({
    customers: [...others, aCustomer({id: lastId, name: 'In the backup'})],
  });
});

const lastName = on => on.shown.records.customers.get(lastId).name;
const pendingValues = on =>
  [...on.device.disk.entries]
    .filter(([key]) => key.includes('/restore/'))
    .map(([, value]) => value);

/** Nothing is written after the first batch of records. */
async function restoreHalfway() {
  const cutOff = (done, total) => {
    // The first half of the work stores the plan.
    if (done <= total / 2) return;
    phone.device.storage.isFull = true;
    goOffline(phone);
  };
  await expect(
    restoreBackup(phone.account, backup, 'replace', cutOff),
  ).rejects.toMatchObject({code: 'storage_failed'});
}

describe('a restore that is cut off', () => {
  it('finishes at the next start, offline', async () => {
    await restoreHalfway();

    const restarted = await team.restart(phone);

    expect(namesOn(restarted)).toHaveLength(300);
    expect(lastName(restarted)).toBe('In the backup');
  });

  it('still finishes after another try has failed', async () => {
    await restoreHalfway();
    phone.device.setOnline(true);
    await expect(
      restoreBackup(phone.account, backup, 'replace'),
    ).rejects.toMatchObject({code: 'storage_failed'});

    expect(lastName(await team.restart(phone))).toBe('In the backup');
  });

  it('keeps an edit made on this device since', async () => {
    await restoreHalfway();
    phone.device.storage.isFull = false;
    await rename(phone, lastId, 'Edited since');

    const restarted = await team.restart(phone);

    expect(lastName(restarted)).toBe('Edited since');
  });

  it('keeps an edit made on another device since', async () => {
    await restoreHalfway();
    const other = await team.addPhone();
    await rename(other, lastId, 'Edited since');

    const restarted = await team.restart(phone);
    await syncAll(restarted, other);

    expect([restarted, other].map(lastName)).toEqual([
      'Edited since',
      'Edited since',
    ]);
  });

  it('waits in pieces that Android can read back', async () => {
    await restoreHalfway();

    const sizes = pendingValues(phone).map(value => Buffer.byteLength(value));

    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(2_000_000);
    expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  });

  it('leaves nothing behind once it has finished', async () => {
    await restoreHalfway();

    expect(pendingValues(await team.restart(phone))).toEqual([]);
  });

  it('is dropped if the app is killed before all of it is stored', async () => {
    const {storage} = phone.device;
    const {setMany} = storage;
    let restarting;
    storage.setMany = async entries => {
      await setMany(entries);
      if (pendingValues(phone).length > 0) restarting ??= team.restart(phone);
    };

    await expect(
      restoreBackup(phone.account, backup, 'replace'),
    ).rejects.toThrow();

    const restarted = await restarting;
    expect(namesOn(restarted)).toEqual(['In the book']);
    expect(pendingValues(restarted)).toEqual([]);
  });
});
