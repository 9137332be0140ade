import {
  enterCustomer,
  enterPayment,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {progressOfPlans} from '../../../domain/installments/planProgress';
import {cancelPlan, createPlan, reinstatePlan, setPlanJobs} from './plans';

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
    progressOfPlans(shown.ledgers.get(customerId), shown.today).find(
      ({plan}) => plan.id === planId,
    );
  return {
    addPhone,
    phone,
    db,
    customerId,
    planId,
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

it('asks for a job once when two offline phones each made a plan for it', async () => {
  const {addPhone, phone: van, customerId} = await phoneWithPlan();
  await van.sync();
  const office = await addPhone();
  goOffline(van, office);
  const jobIds = [...van.shown.records.jobs.keys()];

  for (const {account} of [van, office])
    await createPlan(account.db, crypto.randomUUID(), customerId, {
      ...THREE_OF_100,
      jobIds,
    });
  await syncAll(van, office);

  const {ledgers, today} = van.shown;
  expect(progressOfPlans(ledgers.get(customerId), today)).toMatchObject([
    {shownAs: 'active', owed: 30_000},
    {shownAs: 'rescheduled'},
    {shownAs: 'rescheduled'},
  ]);
});

it("brings a change of a plan's jobs to another phone", async () => {
  const {addPhone, phone: van, db, planId, progressOn} = await phoneWithPlan();
  const jobIds = [...van.shown.records.jobs.keys()];

  await setPlanJobs(db, planId, jobIds);
  await van.sync();

  expect(progressOn(await addPhone()).plan.jobIds).toEqual(jobIds);
});

it('brings a cancelled plan back with what was paid on it', async () => {
  const {phone, db, customerId, planId, installmentId, progressOn} =
    await phoneWithPlan();
  await enterPayment(phone, {customerId, installmentId, amount: 10_000});
  await cancelPlan(db, planId);

  await reinstatePlan(db, planId);

  expect(progressOn(phone)).toMatchObject({
    status: 'active',
    paid: 10_000,
    owed: 20_000,
  });
});
