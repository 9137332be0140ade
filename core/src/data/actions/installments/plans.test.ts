import {
  enterCustomer,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {
  currentPlan,
  planProgress,
} from '../../../domain/installments/installments';
import {cancelPlan, createPlan, linkPayments, reinstatePlans} from './plans';

const THREE_OF_100 = {
  total: 30_000,
  count: 3,
  frequency: 'monthly',
  firstDue: '2099-01-01',
};

async function phoneWithPlan() {
  const {addPhone} = await startTeam();
  const phone = await addPhone();
  const {db} = phone.account;
  const customerId = await enterCustomer(phone, {}, 30_000);
  const planId = crypto.randomUUID();
  await createPlan(db, planId, customerId, THREE_OF_100);
  const progressOn = ({shown}) =>
    planProgress(
      shown.ledgers.get(customerId),
      shown.records.installmentPlans.get(planId),
      shown.today,
    );
  return {
    addPhone,
    phone,
    db,
    customerId,
    progressOn,
    installmentId: progressOn(phone).rows[0].id,
  };
}

it('adds up two offline phones paying 100 and 50 against the first of 3 × 100', async () => {
  const {
    addPhone,
    phone: van,
    customerId,
    installmentId,
    progressOn,
  } = await phoneWithPlan();
  await van.sync();
  const office = await addPhone();
  goOffline(van, office);

  await enterPayment(van, {customerId, installmentId, amount: 10_000});
  await enterPayment(office, {customerId, installmentId, amount: 5000});
  await syncAll(van, office);

  const expected = [
    {status: 'paid'},
    {status: 'partial', paidAmount: 5000},
    {status: 'pending'},
  ];
  expect([progressOn(van).rows, progressOn(office).rows]).toMatchObject([
    expected,
    expected,
  ]);
});

it('cancels the active plan when a new one is made', async () => {
  const {phone, db, customerId, progressOn} = await phoneWithPlan();

  await createPlan(db, crypto.randomUUID(), customerId, THREE_OF_100);

  expect(progressOn(phone).status).toBe('cancelled');
});

it('leaves a completed plan completed when a new one is made', async () => {
  const {phone, db, customerId, installmentId, progressOn} =
    await phoneWithPlan();
  await enterPayment(phone, {customerId, installmentId, amount: 30_000});

  await createPlan(db, crypto.randomUUID(), customerId, THREE_OF_100);

  expect(progressOn(phone).status).toBe('completed');
});

it('leaves no plan active on cancelling, when two offline phones each made one', async () => {
  const {addPhone, phone: van, db, customerId} = await phoneWithPlan();
  await van.sync();
  const office = await addPhone();
  goOffline(van, office);
  await createPlan(db, crypto.randomUUID(), customerId, THREE_OF_100);
  await createPlan(
    office.account.db,
    crypto.randomUUID(),
    customerId,
    THREE_OF_100,
  );
  await syncAll(van, office);

  await cancelPlan(db, customerId);

  expect(currentPlan(van.shown.ledgers.get(customerId))).toBeNull();
});

it('makes a cancelled plan active again on Undo', async () => {
  const {phone, db, customerId, progressOn} = await phoneWithPlan();

  await reinstatePlans(db, await cancelPlan(db, customerId));

  expect(progressOn(phone).status).toBe('active');
});

it('applies a payment made without a link to the plan', async () => {
  const {phone, db, customerId, installmentId, progressOn} =
    await phoneWithPlan();
  const paymentId = await enterPayment(phone, {customerId, amount: 15_000});

  await linkPayments(db, [paymentId], installmentId);

  expect(progressOn(phone).rows.map(row => row.paidAmount)).toEqual([
    10_000, 5000, 0,
  ]);
});
