import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterJob,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {saveJob} from '../../data/actions/ledger/entries';
import {updateSettings} from '../../data/actions/settings/settings';
import {addDays} from '../../domain/values/days';
import {useTermOffer} from './useTermOffer';

/** An account that never had a term, and is owed 500 for an undated job of 2020. */
async function openOffer(place = 'customers') {
  const {addPhone} = await startTeam();
  const phone = await addPhone();
  goOffline(phone);
  await updateSettings(phone.account.db, {
    paymentTermDays: null,
    termAskedAt: null,
  });
  const customerId = await enterCustomer(phone);
  const jobId = await enterJob(phone, {
    customerId,
    amount: 500,
    date: '2020-03-01',
    dueDate: null,
  });
  const offer = await renderHook(phone, () => useTermOffer({place}));
  const job = () => phone.shown.records.jobs.get(jobId);
  return {addPhone, phone, db: phone.account.db, customerId, job, offer};
}

it("gives a new account's opening balance 30 days", async () => {
  const phone = await (await startTeam()).addPhone();

  const customerId = await enterCustomer(phone, {}, 2000);

  expect(phone.shown.ledgers.get(customerId).dues).toMatchObject([
    {dueDate: addDays(phone.shown.today, 30)},
  ]);
});

it('sets the usual term, and dates each debt from its own day', async () => {
  const {phone, job, offer} = await openOffer();

  await act(() => offer.current.accept());

  expect(job().dueDate).toBe('2020-03-31');
  expect(phone.shown.settings.paymentTermDays).toBe(30);
});

it('leaves a paid job paid, and makes the unpaid one overdue', async () => {
  const {phone, customerId, offer} = await openOffer();
  const id = await act(() =>
    enterJob(phone, {
      customerId,
      amount: 200,
      date: '2020-03-02',
      dueDate: null,
    }),
  );
  await act(() =>
    enterPayment(phone, {customerId, amount: 500, date: '2020-03-03'}),
  );

  await act(() => offer.current.accept());

  expect(phone.shown.ledgers.get(customerId)).toMatchObject({
    overdue: 200,
    dues: [{id}],
  });
});

it('takes back the dates and the term on Undo', async () => {
  const {phone, job, offer} = await openOffer();
  const undo = await act(() => offer.current.accept());

  await act(undo);

  expect(job().dueDate).toBeNull();
  expect(phone.shown.settings.paymentTermDays).toBeNull();
});

it('keeps a due date that was changed before Undo', async () => {
  const {db, job, offer} = await openOffer();
  const undo = await act(() => offer.current.accept());
  await act(() => saveJob(db, job().id, {...job(), dueDate: '2020-06-01'}));

  await act(undo);

  expect(job().dueDate).toBe('2020-06-01');
});

it('does not ask on a second phone once the first has said no', async () => {
  const {addPhone, phone, offer} = await openOffer();
  await act(() => offer.current.decline());
  await act(() => syncAll(phone));

  const second = await renderHook(await addPhone(), () =>
    useTermOffer({place: 'customers'}),
  );

  expect(second.current).toBeNull();
});

it('offers again in Settings when a term is set', async () => {
  const {db, offer} = await openOffer('settings');
  await act(() => offer.current.decline());

  await act(() => updateSettings(db, {paymentTermDays: 15}));

  expect(offer.current.question).toBe(
    '1 debt has no due date, so it never shows as overdue. Apply your payment term (15 days)?',
  );
});

it('does not ask an owner who took their term away', async () => {
  const {db, offer} = await openOffer();
  await act(() => updateSettings(db, {paymentTermDays: 15}));

  await act(() => updateSettings(db, {paymentTermDays: null}));

  expect(offer.current).toBeNull();
});
