import {Notebook} from '@ustapad/dev/builders/Notebook';
import {beforeEach, describe, expect, it} from 'vitest';

let notebook: Notebook;
beforeEach(() => {
  notebook = new Notebook();
});
const progress = () => notebook.jobs.map(job => notebook.jobProgress(job));
const statuses = () => progress().map(({status}) => status);

it('tells what is open on each job', () => {
  for (const dueDate of ['2027-02-01', '2027-03-01', '2027-04-01'])
    notebook.job(100, dueDate);
  notebook.pay(130);

  expect(progress()).toMatchObject([
    {status: 'paid', open: 0},
    {status: 'overdue', open: 70},
    {status: 'open', open: 100},
  ]);
});

it('calls a forgiven job written off', () => {
  notebook.job(500, '2027-03-01');
  notebook.writeOff(500);

  expect(statuses()).toEqual(['writtenOff']);
});

it('tells a discount from a job that was wholly forgiven', () => {
  notebook.job(500, '2027-03-01');
  notebook.pay(450);
  notebook.writeOff(50);

  expect(statuses()).toEqual(['partlyWrittenOff']);
});

describe('jobs of 300 and 200 on one plan', () => {
  let boiler, tap;
  beforeEach(() => {
    boiler = notebook.job(300, '2027-01-01');
    tap = notebook.job(200, '2027-02-01');
    notebook.plan([boiler, tap], 5, 100, '2027-04-01');
  });

  it('are paid off oldest first', () => {
    notebook.pay(350);

    expect(progress()).toMatchObject([
      {status: 'paid', onPlans: 0},
      {status: 'inPlan', onPlans: 150},
    ]);
  });

  it('let a payment name the one that it is for', () => {
    notebook.pay(200, {jobId: tap.id});

    expect(statuses()).toEqual(['inPlan', 'paid']);
  });

  it('are written off with the plan', () => {
    notebook.pay(300);
    notebook.writeOff(200);

    expect(statuses()).toEqual(['paid', 'writtenOff']);
  });

  it('are paid apart once one has moved to a plan of its own', () => {
    const own = notebook.plan([tap], 2, 100, '2027-09-01');
    notebook.payInstallment(own, 1, 200);

    expect(progress()).toMatchObject([
      {status: 'inPlan', onPlans: 300},
      {status: 'paid'},
    ]);
  });
});
