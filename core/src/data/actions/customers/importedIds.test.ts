import {previewOf} from '@ustapad/dev/builders/spreadsheets';
import {goOffline, syncAll} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {
  createImport,
  undoLastImport,
} from '../../../features/spreadsheet/actions/spreadsheetImport';

async function importList(phone) {
  const {customers} = await previewOf('Name,Group,Balance\nCem Kaya,Homes,450');
  await createImport(phone.account)(customers);
}

it('adds a list once when two offline phones each import it', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  goOffline(van, office);

  await importList(van);
  await importList(office);
  await syncAll(van, office);

  expect(van.shown).toMatchObject({
    customers: [{name: 'Cem Kaya'}],
    groups: [{name: 'Homes'}],
    totals: {owed: 45_000},
  });
});

it('adds a list again after its import was undone', async () => {
  const phone = await (await startTeam()).addPhone();
  await importList(phone);
  await undoLastImport(phone.account.db);

  await importList(phone);

  expect(phone.shown.totals.owed).toBe(45_000);
});
