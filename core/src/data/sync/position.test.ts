import {
  enterCustomer,
  goOffline,
  rename,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {PositionStore} from './PositionStore';

it('keeps an edit queued when entering an epoch is repeated during a push', async () => {
  const phone = await (await startTeam()).addPhone();
  goOffline(phone);
  const id = await enterCustomer(phone);
  const {db} = phone.account;
  const {waiting} = db.recordQueue.state.getState();
  const position = new PositionStore(
    db,
    phone.device.platform.photoFiles(phone.account.id),
    () => crypto.randomUUID(),
  );
  await position.enterEpoch('restored');
  await position.move({epoch: 'cut off before it was stored'});
  const sent = [...waiting];

  await rename(phone, id, 'Edited during the push');
  await position.enterEpoch('restored');
  await db.recordQueue.settle(sent, () => undefined);

  expect(waiting.has(`book/customers/${id}`)).toBe(true);
});
