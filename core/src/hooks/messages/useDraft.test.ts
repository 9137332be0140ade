import {aTemplate} from '@ustapad/dev/builders/records';
import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {useBook} from '../useBook';
import {useDraft} from './useDraft';

const NO_DUE_DATE = expect.stringContaining('no open due date');

const TEMPLATE = aTemplate({body: 'Pay {balance} by {dueDate}'});

let phone;
let customerId;
let draft;
beforeEach(async () => {
  phone = await (await startTeam()).addPhone();
  customerId = await enterCustomer(phone, {name: 'Ayşe'});
  await enterJob(phone, {customerId, amount: 30_000});
  draft = await renderHook(phone, () =>
    useDraft(
      TEMPLATE,
      useBook(book => book.ledgers.get(customerId)),
    ),
  );
});

const type = text => act(async () => draft.current.setText(text));

it('warns of a blank that the template leaves', () => {
  expect(draft.current).toMatchObject({
    text: 'Pay $300.00 by ',
    warnings: [NO_DUE_DATE],
  });
});

it('clears the warning once the user has reworded the message', async () => {
  await type('Pay by Friday');

  expect(draft.current).toMatchObject({text: 'Pay by Friday', warnings: []});
});

it('warns again when the rewording is taken back', async () => {
  await type('Pay by Friday');

  await type('Pay $300.00 by ');

  expect(draft.current.warnings).toEqual([NO_DUE_DATE]);
});

it('warns that a placeholder typed into the message is not filled in', async () => {
  await type('Hi {name, you owe us');

  expect(draft.current.warnings).toEqual([
    expect.stringContaining('“{name” is not filled in'),
  ]);
});

describe('a reworded message whose figure has since changed', () => {
  beforeEach(async () => {
    await type('Pay $300.00 by Friday');
    await act(() => enterPayment(phone, {customerId, amount: 10_000}));
  });

  it('keeps its warning while the user types on', async () => {
    await type('Pay $300.00 by Friday, please');

    expect(draft.current.warnings).toEqual([
      expect.stringContaining('have changed'),
    ]);
  });

  it('can start again from the new figure', async () => {
    await act(async () => draft.current.refresh());

    expect(draft.current.text).toBe('Pay $200.00 by ');
  });
});
