import {aCustomer} from '@ustapad/dev/builders/records';
import {goOffline, rename} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {storePulled} from './storePulled';

it("keeps a later release's field through an edit", async () => {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const record = {...aCustomer(), doorCode: '1453'};
  goOffline(phone);
  await storePulled(db, [{collection: 'customers', record}]);

  await rename(phone, record.id, 'Renamed');

  expect(await db.storage.read(`book/customers/${record.id}`)).toMatchObject({
    name: 'Renamed',
    doorCode: '1453',
  });
});
