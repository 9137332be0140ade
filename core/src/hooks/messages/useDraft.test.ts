import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {useDraft} from './useDraft';

const NO_DUE_DATE = expect.stringContaining('no open due date');

let draft;
beforeEach(async () => {
  const phone = await (await startTeam()).addPhone();
  await enterCustomer(phone, {name: 'Ayşe'});
  const [ledger] = phone.shown.ledgers.values();
  draft = await renderHook(phone, () => useDraft('Pay by {dueDate}', ledger));
});

const type = text => act(async () => draft.current.setText(text));

it('warns of a blank that the template leaves', () => {
  expect(draft.current).toMatchObject({
    text: 'Pay by ',
    warnings: [NO_DUE_DATE],
  });
});

it('clears the warning once the user has reworded the message', async () => {
  await type('Pay by Friday');

  expect(draft.current).toMatchObject({text: 'Pay by Friday', warnings: []});
});

it('warns again when the rewording is taken back', async () => {
  await type('Pay by Friday');

  await type('Pay by ');

  expect(draft.current.warnings).toEqual([NO_DUE_DATE]);
});
