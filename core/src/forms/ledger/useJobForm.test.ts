import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {updateSettings} from '../../data/actions/settings/settings';
import {isLive} from '../../domain/records/records';
import {addDays} from '../../domain/values/days';
import {useJobForm} from './useJobForm';

async function openJobForm(settings = {}) {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  await updateSettings(phone.account.db, settings);
  const customerId = await enterCustomer(phone);
  const job = await renderHook(phone, () => useJobForm({customerId}));
  const fill = values =>
    act(async () =>
      Object.entries(values).forEach(([name, value]) =>
        job.current.form.setValue(name, value),
      ),
    );
  await fill({amount: '500', description: 'Boiler'});
  return {phone, job, fill};
}

it('saves once on a double tap', async () => {
  const {phone, job} = await openJobForm();

  await act(() => Promise.all([job.current.submit(), job.current.submit()]));

  expect(phone.shown.totals.owed).toBe(50_000);
});

it('refuses a future job that is due before its date', async () => {
  const {job, fill} = await openJobForm();
  await fill({date: '2099-03-10', dueDate: '2020-01-01'});

  await act(() => job.current.submit());

  expect(job.current.form.getFieldState('dueDate').error.message).toBe(
    'A future job cannot be due before its date.',
  );
});

it("counts the default payment term from the job's date", async () => {
  const {job, fill} = await openJobForm({paymentTermDays: 15});

  await fill({date: '2020-03-01'});

  expect(job.current.form.getValues('dueDate')).toBe('2020-03-16');
});

it("keeps a due date that the user picked when the job's date changes", async () => {
  const {job, fill} = await openJobForm({paymentTermDays: 15});

  await fill({dueDate: '2020-06-01', date: '2020-03-01'});

  expect(job.current.form.getValues('dueDate')).toBe('2020-06-01');
});

it('moves a due date chosen as 7 days with the date, each time', async () => {
  const {phone, job, fill} = await openJobForm();
  await fill({dueDate: addDays(phone.shown.today, 7), date: '2020-03-01'});

  await fill({date: '2020-04-01'});

  expect(job.current.form.getValues('dueDate')).toBe('2020-04-08');
});

it('names half an emoji beside its field', async () => {
  const {job, fill} = await openJobForm();
  await fill({notes: 'Done \ud83d'});

  await act(() => job.current.submit());

  expect(job.current.form.getFieldState('notes').error.message).toMatch(
    /broken character/,
  );
});

it('undoes a job together with its payment and its repetition', async () => {
  const {phone, job, fill} = await openJobForm();
  await fill({paidNow: 'full', repeat: '1w'});
  await act(job.current.submit);

  await act(job.current.undo);

  const {jobs, payments, regularJobs} = phone.shown.records;
  const saved = [
    ...jobs.values(),
    ...payments.values(),
    ...regularJobs.values(),
  ];
  expect(saved.map(isLive)).toEqual([false, false, false]);
});
