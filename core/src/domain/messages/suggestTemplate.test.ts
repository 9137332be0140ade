import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
  aPlan,
  aTemplate,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {expect, it} from 'vitest';

import en from '../../i18n/locales/en/readyTemplates.json';
import {instantAt} from '../values/days';
import {suggestTemplate, templatesFor} from './suggestTemplate';
import {listTemplates} from './templates';

const ready = listTemplates([], en);
const job = aJob({amount: 30_000});
const plan = aPlan({firstDue: '2027-03-15'});
const writtenOff = {
  jobs: [job],
  payments: [aPayment({kind: 'write_off', amount: 30_000})],
};

it.each([
  ['Overdue payment', 'is late', {jobs: [aJob({dueDate: '2027-03-01'})]}],
  ['Gentle reminder', 'owes', {jobs: [job]}],
  [
    'Installment due',
    'has an installment coming',
    {jobs: [job], plans: [plan], installments: installmentsFor(plan)},
  ],
  ['Job done', 'had a job done today', {jobs: [aJob({date: TODAY})]}],
  [
    'Coming tomorrow',
    'has an appointment tomorrow',
    {
      customer: aCustomer({
        nextAppointmentAt: instantAt('2027-03-11', '10:00'),
      }),
    },
  ],
  [
    'Thank you',
    'has paid up',
    {jobs: [job], payments: [aPayment({amount: 30_000})]},
  ],
  [undefined, 'is new', {}],
  [undefined, 'was written off', writtenOff],
])('suggests %s for a customer who %s', (name, _, records) => {
  expect(suggestTemplate(ready, aLedger(records), TODAY)?.name).toBe(name);
});

it('falls back to the user’s own reminder when the suitable one was deleted', () => {
  const greeting = aTemplate();
  const reminder = aTemplate({body: 'You owe {balance}'});

  expect(
    suggestTemplate([greeting, reminder], aLedger({jobs: [job]}), TODAY),
  ).toBe(reminder);
});

it('does not offer "Thank you" for someone who never paid', () => {
  const offered = templatesFor(ready, aLedger(writtenOff));

  expect(offered.map(({name}) => name)).not.toContain('Thank you');
});
