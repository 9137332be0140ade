import {renderHook} from '@ustapad/dev/client/renderHook';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {finishSetUp, putOffSetUp} from '../../data/actions/settings/setUp';
import {updateSettings} from '../../data/actions/settings/settings';
import {useSetUpOffer} from './useSetUpOffer';

it.each([
  ['finished with no name', db => finishSetUp(db, {businessName: null})],
  ['put off', putOffSetUp],
  ['done in Settings', db => updateSettings(db, {businessName: 'Kaya'})],
])('is not offered on another phone once it is %s', async (_how, answer) => {
  const {addPhone} = await startTeam();
  const van = await addPhone();
  await answer(van.account.db);
  await van.sync();

  const offer = await renderHook(await addPhone(), useSetUpOffer);

  expect(offer.current).toBeNull();
});

it('is offered again when putting it off is undone', async () => {
  const phone = await (await startTeam()).addPhone();
  const offer = await renderHook(phone, useSetUpOffer);
  const undo = await act(() => offer.current.putOff());

  await act(undo);

  expect(offer.current.summary).toContain('currency ($)');
});

it('is not offered before the book is downloaded', async () => {
  const {addPhone, server} = await startTeam();
  const phone = await addPhone();
  await phone.client.signOut();
  server.setConditions({offline: true, only: 'GET /sync'});
  await phone.client.signIn(phone.login);

  expect((await renderHook(phone, useSetUpOffer)).current).toBeNull();
});
