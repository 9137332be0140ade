import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer, enterJob} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {createPlan} from '../../data/actions/installments/plans';
import {usePaymentForm} from './usePaymentForm';

/** The customer is on a plan of 3 × 100 from April 2099, and has a new job of 80. */
async function suggestedForJobDue(dueDate: string) {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  const customerId = await enterCustomer(phone, {}, 30_000);
  await createPlan(
    phone.account.db,
    phone.device.platform.newId(),
    customerId,
    {
      total: 30_000,
      count: 3,
      frequency: 'monthly',
      firstDue: '2099-04-01',
    },
  );
  const jobId = await enterJob(phone, {
    customerId,
    amount: 8000,
    date: phone.shown.today,
    dueDate,
  });
  const payment = await renderHook(phone, () => usePaymentForm({customerId}));
  return {jobId, values: payment.current.form.getValues()};
}

it('suggests a job that falls due before the next installment', async () => {
  const {jobId, values} = await suggestedForJobDue('2099-03-10');

  expect(values).toMatchObject({linkId: jobId, amount: '80.00'});
});

it('suggests the next installment before a job that falls due later', async () => {
  const {values} = await suggestedForJobDue('2099-04-10');

  expect(values.amount).toBe('100.00');
});
