import {
  aJob,
  aLedger,
  aPayment,
  someSettings,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {composeMessage} from './message';

const debtor = aLedger({jobs: [aJob({amount: 125_050})]});

describe('a message', () => {
  it('is filled in the account’s language and currency', () => {
    const message = composeMessage(
      '{name}: {balance}',
      debtor,
      someSettings({language: 'tr'}),
    );

    expect(message).toEqual({text: 'Ayşe Yılmaz: ₺1.250,50', warnings: []});
  });

  it('warns of each hole', () => {
    const {warnings} = composeMessage(
      'Pay to {iban} by {dueDate}',
      debtor,
      someSettings(),
    );

    expect(warnings).toEqual([
      'This customer has no open due date, so the date is left blank.',
      'Your IBAN is left blank. Add it in Settings.',
    ]);
  });

  it('warns when it would call a credit a debt', () => {
    const inCredit = aLedger({payments: [aPayment({amount: 5_000})]});

    const {warnings} = composeMessage(
      'You owe {balance}',
      inCredit,
      someSettings(),
    );

    expect(warnings).toEqual([expect.stringContaining('₺50.00 in credit')]);
  });

  it('warns of a placeholder that it cannot fill', () => {
    const {warnings} = composeMessage(
      'Hello {surname}',
      debtor,
      someSettings(),
    );

    expect(warnings).toEqual([
      expect.stringContaining('{surname} cannot be filled in'),
    ]);
  });
});
