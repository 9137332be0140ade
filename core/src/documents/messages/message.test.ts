import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
  aPlan,
  aTemplate,
  installmentsFor,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {describe, expect, it} from 'vitest';

import {READY_TEMPLATE_IDS} from '../../domain/messages/templates';
import {instantAt} from '../../domain/values/days';
import en from '../../i18n/locales/en/readyTemplates.json';
import tr from '../../i18n/locales/tr/readyTemplates.json';
import {composeMessage} from './message';

const IBAN = 'TR33 0006 1005 1978 6457 8413 26';
const business = {businessName: 'Güneş Tesisat', iban: IBAN};

const boiler = aJob({description: 'Boiler', amount: 30_000});
const plan = aPlan({jobIds: [boiler.id], firstDue: '2027-03-15'});
const tap = aJob({description: 'Tap', amount: 5000, dueDate: '2027-03-01'});
const debtor = aLedger({
  jobs: [boiler, tap],
  plans: [plan],
  installments: installmentsFor(plan),
});

function compose(template, ledger, settings = {}) {
  return composeMessage(template, ledger, {
    settings: someSettings(settings),
    today: TODAY,
  });
}

const own = body => aTemplate({body});
const ready = (key, wording = en) => ({
  id: READY_TEMPLATE_IDS[key],
  ...wording[key],
});

it('is filled in the account’s language and currency', () => {
  const ledger = aLedger({jobs: [aJob({amount: 125_050})]});

  const message = compose(own('{name}: {balance}'), ledger, {language: 'tr'});

  expect(message).toMatchObject({text: 'Ayşe Yılmaz: ₺1.250,50', warnings: []});
});

describe.each([
  ['en', en],
  ['tr', tr],
])('a ready-made reminder in %s', (language, wording) => {
  it.each([
    ['gentle', '₺350', 'Tap'],
    ['overdue', '₺50', 'Tap'],
    ['installment', '₺100', 'Boiler'],
  ])('says who, how much, for what and how to pay: %s', (key, amount, work) => {
    const {text} = compose(ready(key, wording), debtor, {
      ...business,
      language,
    });

    for (const detail of ['Güneş Tesisat', amount, work, IBAN])
      expect(text).toContain(detail);
  });

  it.each(['gentle', 'overdue', 'installment'])(
    'needs no business details: %s',
    key => {
      expect(compose(ready(key, wording), debtor, {language}).warnings).toEqual(
        [],
      );
    },
  );
});

describe('the amount due', () => {
  const ASKING = own('{amountDue} for {owedFor}');

  it('is what is late', () => {
    expect(compose(ASKING, debtor).text).toBe('₺50.00 for Tap');
  });

  it('is what falls due next when nothing is late', () => {
    const ledger = aLedger({...debtor, jobs: [boiler]});

    expect(compose(ASKING, ledger).text).toBe(
      '₺100.00 for Installment 1 of 3 (Boiler)',
    );
  });

  it('is the whole debt when nothing has a due date', () => {
    const jobs = ['A', 'B', 'C', 'D', 'E'].map(description =>
      aJob({description, amount: 1000}),
    );

    expect(compose(ASKING, aLedger({jobs})).text).toBe(
      '₺50.00 for A, B, C and 2 more',
    );
  });

  it('is the installment, with its own date, in the installment reminder', () => {
    expect(compose(ready('installment'), debtor).text).toContain(
      '₺100.00 to pay, due 15 Mar 2027',
    );
  });
});

it('explains a whole balance by its jobs, and names a plan once', () => {
  expect(compose(own('{balance} for {owedFor}'), debtor).text).toBe(
    '₺350.00 for Tap, Boiler',
  );
});

it('names tomorrow’s visit in "Coming tomorrow" when there is one today too', () => {
  const visits = [
    {day: TODAY, time: '09:00'},
    {day: '2027-03-11', time: '14:30'},
  ];

  const {text} = compose(ready('comingTomorrow'), {...aLedger(), visits});

  expect(text).toContain('Thursday, 11 March 2027');
});

it('gives an email a subject that names the business', () => {
  expect(compose(ready('gentle'), debtor, business).subject).toBe(
    'Payment reminder – Güneş Tesisat',
  );
});

it('tells the owner when a reminder could not say how to pay', () => {
  const {advice} = compose(ready('gentle'), debtor, {businessName: 'Güneş'});

  expect(advice).toContain('Add how customers can pay you');
});

it('names the day and time of the appointment', () => {
  const customer = aCustomer({
    nextAppointmentAt: instantAt('2027-03-11', '14:30'),
  });

  const {text} = compose(ready('comingTomorrow', tr), aLedger({customer}), {
    language: 'tr',
  });

  expect(text).toContain('11 Mart 2027 Perşembe, 14:30');
});

describe('with one debt late and another due today', () => {
  const sink = aJob({description: 'Sink', amount: 2000, dueDate: TODAY});
  const ledger = aLedger({jobs: [tap, sink]});

  it('counts both in the amount due', () => {
    expect(compose(own('{amountDue}: {owedFor}'), ledger).text).toBe(
      '₺70.00: Tap, Sink',
    );
  });

  it('explains the overdue amount by the late one alone', () => {
    expect(compose(own('{overdueAmount}: {owedFor}'), ledger).text).toBe(
      '₺50.00: Tap',
    );
  });
});

it('warns before it tells a customer that an old job is done', () => {
  const ledger = aLedger({jobs: [{...tap, date: '2027-02-10'}]});

  expect(compose(ready('jobDone'), ledger).warnings).toEqual([
    expect.stringContaining('last job was on'),
  ]);
});

it('does not say how to pay for a job that is paid', () => {
  const paid = aLedger({
    jobs: [{...tap, date: TODAY}],
    payments: [aPayment({amount: 5000})],
  });

  expect(compose(ready('jobDone'), paid, business)).toMatchObject({
    text: expect.not.stringContaining(IBAN),
    warnings: [],
  });
});

it.each([
  [
    'a missing due date',
    own('Pay by {dueDate}'),
    {jobs: [boiler]},
    'no open due date',
  ],
  [
    'a credit called a debt',
    own('You owe {balance}'),
    {payments: [aPayment({amount: 5000})]},
    '₺50.00 in credit',
  ],
  ['a reminder for 0.00', ready('gentle'), {}, 'owes nothing'],
  ['thanks for no payment', ready('thanks'), {}, 'has not made a payment'],
  [
    'an installment that does not exist',
    ready('installment'),
    {jobs: [tap]},
    'no installment',
  ],
  [
    'an unknown placeholder',
    own('Hello {surname}'),
    {},
    '{surname} cannot be filled in',
  ],
  [
    'a lost brace',
    own('Hi {name, you owe us'),
    {},
    '{name cannot be filled in',
  ],
])('warns of %s', (_, template, records, warning) => {
  expect(compose(template, aLedger(records)).warnings).toEqual([
    expect.stringContaining(warning),
  ]);
});
