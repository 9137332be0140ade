import {syncAll} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {updateSettings} from './settings';

const TURKISH = {locale: {language: 'tr', country: 'TR'}};

it("shows the first phone's currency on a phone from another country", async () => {
  const {addPhone} = await startTeam();
  await addPhone(TURKISH);

  expect((await addPhone()).shown.settings.currency).toBe('₺');
});

it("never replaces saved settings with a new phone's defaults", async () => {
  const {addPhone} = await startTeam();
  const first = await addPhone();
  await updateSettings(first.account.db, {businessName: 'Kaya Tesisat'});
  await first.sync();

  await syncAll(await addPhone(TURKISH), first);

  expect(first.shown.settings).toMatchObject({
    businessName: 'Kaya Tesisat',
    language: 'en',
  });
});

it('refuses to change settings that have not been downloaded yet', async () => {
  const {addPhone, server} = await startTeam();
  const phone = await addPhone();
  await phone.client.signOut();
  server.setConditions({offline: true, only: 'GET /sync'});
  await phone.client.signIn(phone.login);

  await expect(
    updateSettings(phone.account.db, {currency: '€'}),
  ).rejects.toMatchObject({code: 'book_not_ready'});
});

it("keeps the account's language on the sign-in screen after signing out", async () => {
  const {addPhone, restart} = await startTeam();
  const phone = await addPhone();
  await phone.client.setLanguage('tr');

  await phone.client.signOut();

  expect((await restart(phone)).client.language.getState()).toBe('tr');
});
