import {
  balanceOn,
  enterCustomer,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {saveOpeningBalances} from './customers';

it('counts once an opening balance that two offline phones copy from the notebook', async () => {
  const {addPhone} = await startTeam();
  const [van, office] = [await addPhone(), await addPhone()];
  const customerId = await enterCustomer(van);
  await syncAll(van, office);
  goOffline(van, office);

  for (const {account} of [van, office])
    await saveOpeningBalances(account.db, [{customerId, amount: 500}]);
  await syncAll(van, office);

  expect(balanceOn(van, customerId)).toBe(500);
});

it('gives nobody a second opening balance', async () => {
  const phone = await (await startTeam()).addPhone();
  const customerId = await enterCustomer(phone, {}, 500);

  await saveOpeningBalances(phone.account.db, [{customerId, amount: 500}]);

  expect(balanceOn(phone, customerId)).toBe(500);
});
