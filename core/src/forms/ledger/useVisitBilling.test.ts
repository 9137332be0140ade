import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer, syncAll} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {beforeEach, describe, expect, it} from 'vitest';

import {setAppointment} from '../../data/actions/customers/customers';
import {deleteRecord} from '../../data/actions/deletion/deletion';
import {closeVisit, reopenVisit} from '../../data/actions/visits/closeVisit';
import {instantAt} from '../../domain/values/days';
import {dayList, dayTotals} from '../../domain/visits/dayList';
import {useJobForm} from './useJobForm';

let team, van, customerId, visit;

beforeEach(async () => {
  team = await startTeam();
  van = await team.addPhone();
  customerId = await enterCustomer(van, {
    nextAppointmentAt: instantAt(van.shown.today, '10:00'),
    appointmentPurpose: 'Boiler service',
  });
  [visit] = van.shown.ledgers.get(customerId).visits;
});

async function billOn(phone, amount) {
  const forVisit = {visit, listedOn: visit.day};
  const job = await renderHook(phone, () => useJobForm({customerId, forVisit}));
  await act(async () => {
    job.current.form.setValue('amount', amount);
    job.current.form.setValue('paidNow', 'full');
  });
  await act(() => job.current.submit());
  return job.current.jobId;
}

const totals = () => dayTotals(dayList(van.shown, visit.day));

it('closes the visit with the job and its payment', async () => {
  await billOn(van, '90');

  expect(totals()).toMatchObject({done: 1, billed: 9000, collected: 9000});
});

it('records one job and one payment when two offline phones bill the visit', async () => {
  const office = await team.addPhone();
  await syncAll(van, office);
  for (const phone of [van, office]) phone.device.setOnline(false);
  await billOn(van, '90');
  await billOn(office, '90');

  await act(() => syncAll(van, office));

  expect(van.shown.ledgers.get(customerId)).toMatchObject({
    jobs: [{description: 'Boiler service'}],
    payments: [{amount: 9000}],
  });
});

it('bills the visit anew after it was undone and its job deleted', async () => {
  const jobId = await billOn(van, '90');
  await act(() => reopenVisit(van.account.db, visit));
  await act(() => deleteRecord(van.account.db, 'jobs', jobId));

  await billOn(van, '120');

  expect(totals()).toMatchObject({done: 1, billed: 12_000});
});

it('corrects the job of a visit that is undone and done again', async () => {
  await billOn(van, '90');
  await act(() => reopenVisit(van.account.db, visit));

  await billOn(van, '120');

  expect(van.shown.ledgers.get(customerId).jobs).toMatchObject([
    {amount: 12_000},
  ]);
});

describe('a visit that is booked after an undone one', () => {
  beforeEach(async () => {
    const {db} = van.account;
    await billOn(van, '90');
    await act(() => reopenVisit(db, visit));
    await act(() =>
      setAppointment(db, customerId, instantAt(visit.day, '16:00'), 'Tap'),
    );
    [visit] = van.shown.ledgers.get(customerId).visits;
  });

  it('gets a job of its own', async () => {
    await billOn(van, '30');

    const {jobs} = van.shown.ledgers.get(customerId);
    expect(jobs.map(({amount}) => amount).sort()).toEqual([3000, 9000]);
  });

  it('does not count as done when it is skipped', async () => {
    await act(() => closeVisit(van.account.db, visit, visit.day));

    expect(totals()).toMatchObject({visits: 1, done: 0, billed: 0});
  });
});
