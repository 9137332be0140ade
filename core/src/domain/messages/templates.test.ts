import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
  aTemplate,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {formatterFor} from '../../i18n/format';
import en from '../../i18n/locales/en/readyTemplates.json';
import tr from '../../i18n/locales/tr/readyTemplates.json';
import {
  fillTemplate,
  listTemplates,
  READY_TEMPLATE_IDS,
  suggestTemplate,
  unknownPlaceholders,
} from './templates';

const debtor = aLedger({
  customer: aCustomer({name: 'Oya'}),
  jobs: [
    aJob({amount: 20_000, dueDate: '2027-04-01'}),
    aJob({amount: 5000, dueDate: '2027-03-01'}),
  ],
});

function fill(body: string, ledger = debtor) {
  const settings = {businessName: 'Güneş Tesisat', iban: null};
  return fillTemplate(body, {
    ledger,
    settings,
    format: formatterFor('en', '₺'),
  });
}

describe('a message', () => {
  it('is filled in for the customer, with their earliest open due', () => {
    expect(
      fill('{name} {balance} {overdueAmount} {dueDate} {businessName}').text,
    ).toBe('Oya ₺250.00 ₺50.00 1 Mar 2027 Güneş Tesisat');
  });

  it('keeps a name that looks like a placeholder as it is', () => {
    const ledger = aLedger({customer: aCustomer({name: '{balance} $&'})});

    expect(fill('Dear {name}', ledger).text).toBe('Dear {balance} $&');
  });

  it('needs review when it has holes', () => {
    expect(fill('{name} {dueDate} {iban}', aLedger())).toMatchObject({
      holes: ['dueDate', 'iban'],
      needsReview: true,
    });
  });

  it('needs review when it would call a credit a debt', () => {
    expect(
      fill('You owe {balance}', aLedger({payments: [aPayment()]})),
    ).toMatchObject({callsCreditADebt: true, needsReview: true});
  });
});

it('names each unknown placeholder once', () => {
  expect(unknownPlaceholders('{name} {Name} {total} {total}')).toEqual([
    '{Name}',
    '{total}',
  ]);
});

describe('the ready-made templates', () => {
  it.each([...Object.values(en), ...Object.values(tr)])(
    'can send $name to an overdue customer as it is',
    ({body}) => {
      expect(fill(body).needsReview).toBe(false);
    },
  );

  it("come before the user's own, and keep their place when edited", () => {
    const stored = [
      aTemplate({name: 'Mine'}),
      aTemplate({id: READY_TEMPLATE_IDS.gentle, name: 'Edited'}),
    ];

    expect(listTemplates(stored, en).map(({name}) => name)).toEqual([
      'Edited',
      en.overdue.name,
      en.installment.name,
      en.thanks.name,
      'Mine',
    ]);
  });

  it('stay away once deleted', () => {
    const deleted = aTemplate({
      id: READY_TEMPLATE_IDS.thanks,
      deletedAt: '2027-03-01T10:00:00.000Z',
    });

    expect(listTemplates([deleted], tr).map(({id}) => id)).not.toContain(
      deleted.id,
    );
  });
});

describe('suggestTemplate', () => {
  it.each([
    ['Overdue payment', {balance: 500, overdue: 100}],
    ['Gentle reminder', {balance: 500, overdue: 0}],
    ['Thank you', {balance: -500, overdue: 0}],
  ])('suggests "%s" for %o', (name, ledger) => {
    expect(suggestTemplate(listTemplates([], en), ledger)?.name).toBe(name);
  });

  it('falls back to the first when the suitable one was deleted', () => {
    const own = aTemplate();

    expect(suggestTemplate([own], debtor)).toBe(own);
  });
});
