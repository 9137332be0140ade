import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer, enterJob} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {act} from 'react';
import {expect, it} from 'vitest';

import {usePlanForm} from './usePlanForm';

/** The customer owes 150 for a tap and 3,000 for a boiler. */
async function customerWithJobs() {
  const phone = await (await startTeam()).addPhone();
  phone.device.setOnline(false);
  const customerId = await enterCustomer(phone);
  const tap = await enterJob(phone, {
    customerId,
    description: 'Tap',
    amount: 15_000,
  });
  const boiler = await enterJob(phone, {
    customerId,
    description: 'Boiler',
    amount: 300_000,
  });

  async function openForm(jobId?: string) {
    const plan = await renderHook(phone, () =>
      usePlanForm({customerId, jobId}),
    );
    return {
      plan,
      ticked: () =>
        plan.current.jobs.rows
          .filter(row => row.isTicked)
          .map(row => row.title),
      total: () => plan.current.form.getValues('total'),
      type: total =>
        act(async () => plan.current.form.setValue('total', total)),
      toggle: id => act(async () => plan.current.jobs.toggle(id)),
      save: () => act(() => plan.current.submit()),
    };
  }
  return {phone, tap, boiler, openForm};
}

it('ticks every unpaid job, and adds them up', async () => {
  const form = await (await customerWithJobs()).openForm();

  expect([form.ticked(), form.total()]).toEqual([
    ['Boiler', 'Tap'],
    '3,150.00',
  ]);
});

it('lets the total follow the ticks', async () => {
  const {tap, openForm} = await customerWithJobs();
  const form = await openForm();

  await form.toggle(tap);

  expect(form.total()).toBe('3,000.00');
});

it('is for one job alone when the total is exactly what is left on it', async () => {
  const {phone, boiler, openForm} = await customerWithJobs();
  const form = await openForm();

  await form.type('3000');
  await form.save();

  expect([...phone.shown.records.installmentPlans.values()]).toMatchObject([
    {jobIds: [boiler]},
  ]);
});

it("keeps the ticks when typing only passes through a job's amount", async () => {
  const form = await (await customerWithJobs()).openForm();

  await form.type('150');
  await form.type('1500');

  expect(form.ticked()).toEqual(['Boiler', 'Tap']);
});

it('leaves a job that is on a plan unticked', async () => {
  const {boiler, openForm} = await customerWithJobs();
  await (await openForm(boiler)).save();

  const form = await openForm();

  expect(form.ticked()).toEqual(['Tap']);
});

it('says that ticking a job that is on a plan reschedules it', async () => {
  const {boiler, openForm} = await customerWithJobs();
  await (await openForm(boiler)).save();
  const form = await openForm();

  await form.toggle(boiler);

  expect(form.plan.current.warnings).toEqual([
    expect.stringContaining('Already on a plan: Boiler.'),
  ]);
});

it('refuses a plan with no job ticked while some are unpaid', async () => {
  const {boiler, openForm} = await customerWithJobs();
  const form = await openForm(boiler);
  await form.toggle(boiler);
  await form.type('900');

  await form.save();

  expect(form.plan.current.jobs.error).toBe(
    'Tick the jobs that this plan is for.',
  );
});
