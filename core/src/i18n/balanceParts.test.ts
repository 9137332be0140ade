import {aJob, aPayment} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {entryTotals} from '../domain/ledger/entryTotals';
import {balanceParts} from './balanceParts';
import {translatorFor} from './i18n';

function partsOf(jobs, payments) {
  const totals = entryTotals({
    jobs: jobs.map(aJob),
    payments: payments.map(aPayment),
  });
  return balanceParts(totals, translatorFor('en')).map(
    ({label, amount}) => `${label} ${amount}`,
  );
}

it('takes a refund off what was paid, and does not bill it', () => {
  expect(
    partsOf([{amount: 100}, {kind: 'refund', amount: 50}], [{amount: 150}]),
  ).toEqual(['Billed 100', 'Paid 100']);
});

it('names an opening balance and a write-off beside billed and paid', () => {
  const jobs = [{amount: 500}, {kind: 'opening', amount: 2000}];
  const payments = [{amount: 300}, {kind: 'write_off', amount: 50}];

  expect(partsOf(jobs, payments)).toEqual([
    'Billed 500',
    'Paid 300',
    'Opening balance 2000',
    'Written off 50',
  ]);
});

it('shows an opening credit that was handed back as refunded', () => {
  expect(
    partsOf([{kind: 'refund', amount: 80}], [{kind: 'opening', amount: 80}]),
  ).toEqual(['Billed 0', 'Paid 0', 'Opening credit 80', 'Refunded 80']);
});
