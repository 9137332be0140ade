import {instantAt} from '@ustapad/core/domain/values/days';

import {
  aCustomer,
  aJob,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from '../../builders/records';
import {launchApp} from '../harness/launchApp';
import {sharedPdfText} from '../harness/sharedPdfText';

const now = () => Date.parse(instantAt(TODAY, '12:00'));
const ali = aCustomer({name: 'Ali Kaya'});
const customerId = ali.id;

it('1. New account: Customers offers Add and Import', async () => {
  const app = await launchApp();

  await app.see('No customers yet');

  expect(app.getByRole('button', {name: 'Add customer'})).toBeVisible();
  expect(app.getByRole('button', {name: 'Import from contacts'})).toBeVisible();
});

it('2. Balance: a job of 500.00 and a payment of 200.00 leave 300.00', async () => {
  const app = await launchApp({book: {customers: [ali]}});
  await app.press(/Ali Kaya/);

  await app.press('Add job');
  await app.fill('Amount', '500.00');
  await app.fill('Description', 'Boiler repair');
  await app.press('Save');
  await app.press('Add payment');
  await app.fill('Amount', '200.00');
  await app.press('Save');

  expect(await app.findByLabelText('Balance: $300.00')).toBeVisible();
});

it('3. Overdue filter: only the customer whose job was due yesterday is listed', async () => {
  const banu = aCustomer({name: 'Banu Er'});
  const jobs = [aJob({customerId}), aJob({customerId: banu.id})];
  const app = await launchApp({now, book: {customers: [ali, banu], jobs}});

  await app.press(/Ali Kaya/);
  await app.press(/^Boiler repair/);
  await app.press('Due date');
  await app.press('Tuesday, March 9, 2027');
  await app.press('Save');
  await app.see('$500.00 overdue since Mar 9, 2027');
  await app.press('Back');
  await app.press('Overdue', 'checkbox');

  await app.seeNo('Banu Er');
  expect(app.getByText('Ali Kaya')).toBeVisible();
});

it('5. Overpayment roll-over: 150 on the first of 3 × 100 pays it and half of the second', async () => {
  const plan = aPlan({
    customerId,
    total: 30_000,
    count: 3,
    firstDue: '2027-04-01',
  });
  const app = await launchApp({
    now,
    book: {
      customers: [ali],
      jobs: [aJob({customerId, amount: 30_000})],
      installmentPlans: [plan],
      installments: installmentsFor(plan),
    },
  });
  await app.press(/Ali Kaya/);
  await app.press('Installments');

  await app.press('Mark paid: Installment 1');
  await app.fill('Amount', '150');
  await app.press('Save');

  expect(
    await app.findByLabelText('Installment 1, $100.00, Paid, Apr 1, 2027'),
  ).toBeVisible();
  expect(
    app.getByLabelText(
      'Installment 2, $100.00, Partial, May 1, 2027, $50.00 paid · $50.00 left',
    ),
  ).toBeVisible();
});

it('6. Statement PDF: one tap shares every line and the closing balance', async () => {
  const app = await launchApp({
    book: {
      customers: [ali],
      jobs: [aJob({customerId, description: 'New boiler', amount: 50_000})],
      payments: [aPayment({customerId, method: 'cash', amount: 20_000})],
    },
  });
  await app.press(/Ali Kaya/);

  await app.press('Statement PDF');

  const statement = await sharedPdfText(app);
  expect(statement).toMatch(/New boiler.*500\.00.*Cash.*200\.00/);
  expect(statement).toContain('Closing balance $300.00');
});

it('8. Offline sync: a customer added offline reaches a second phone within 10 seconds of reconnecting', async () => {
  const first = await launchApp();
  const second = await launchApp({login: first.login});
  first.device.setOnline(false);
  await first.press('Add customer');
  await first.fill('Name', 'Ali Kaya');
  await first.press('Save');
  await first.see('Offline');
  expect(second.queryByText('Ali Kaya')).toBeNull();

  first.device.setOnline(true);

  expect(
    await second.findByText('Ali Kaya', {}, {timeout: 10_000}),
  ).toBeVisible();
});
