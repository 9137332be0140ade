import {aJob, aLedger, aPayment} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import {overpaid, surplusWriteOff} from './refunds';

/** The credit on a job of 500, after these entries on the days that follow it. */
function creditAfter(...entries) {
  const ledger = aLedger({
    jobs: [aJob({amount: 500, date: '2027-03-01'})],
    payments: entries.map(([kind, amount], place) =>
      aPayment({kind, amount, date: `2027-03-0${place + 2}`}),
    ),
  });
  return {overpaid: overpaid(ledger), writeOff: surplusWriteOff(ledger)};
}

it('counts money paid beyond a discounted job as overpaid', () => {
  expect(creditAfter(['write_off', 100], ['payment', 450])).toEqual({
    overpaid: 50,
    writeOff: 0,
  });
});

it('counts nothing as overpaid when two phones wrote off the same debt', () => {
  expect(
    creditAfter(['payment', 200], ['write_off', 300], ['write_off', 300]),
  ).toEqual({overpaid: 0, writeOff: 300});
});
