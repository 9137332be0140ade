import {aCustomer, aJob, anActivity} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali'});

function aLine(localTime, fields) {
  return anActivity({
    customerId: ali.id,
    at: new Date(localTime).toISOString(),
    ...fields,
  });
}

const book = {
  customers: [ali],
  jobs: [aJob({customerId: ali.id})],
  activities: [
    aLine('2027-02-15T09:00', {type: 'job_added', amountAfter: 50_000}),
    aLine('2027-03-10T09:30', {
      type: 'payment_edited',
      amountBefore: 15_000,
      amountAfter: 8000,
    }),
  ],
};

async function openActivity() {
  const app = await launchApp({
    book,
    now: () => Date.parse('2027-03-10T12:00'),
  });
  await app.press('Activity');
  await app.see('Job added');
  return app;
}

it('puts each line under its day, newest first', async () => {
  const app = await openActivity();

  // The first is the period's chip.
  const [, ...texts] = await app.see(/Today|February|added|corrected/);

  expect(texts.map(text => text.props.children)).toEqual([
    'Today',
    'Payment corrected',
    'Monday, February 15, 2027',
    'Job added',
  ]);
});

it('gives a correction its amounts before and after', async () => {
  const app = await openActivity();

  await app.findByLabelText(/^Ali, Payment corrected, \$80\.00, Was \$150\.00/);
});

it('filters by type', async () => {
  const app = await openActivity();

  await app.press('Payments');

  await app.seeNo('Job added');
  await app.see('Payment corrected');
});

it('filters by period', async () => {
  const app = await openActivity();

  await app.press('Last month');

  await app.seeNo('Payment corrected');
  await app.see('Job added');
});

it('offers to clear filters that match nothing', async () => {
  const app = await openActivity();
  await app.press('Reminders');

  await app.press('Clear filters');

  await app.see('Job added');
});

it("opens a line's customer", async () => {
  const app = await openActivity();

  await app.press(/Job added/);

  await app.findByLabelText('Balance: $500.00');
});

it('takes in a payment saved elsewhere only on coming back into sight', async () => {
  const app = await openActivity();
  await app.press(/Job added/);
  await app.press('Add payment');

  await app.press('Save');
  await app.see('Payment saved');

  expect(
    app.queryByText('Payment added', {includeHiddenElements: true}),
  ).toBeNull();
  await app.press('Back');
  await app.see('Payment added');
});

it('opens a folded run of reminders', async () => {
  const activities = ['09:00', '09:01'].map(time =>
    aLine(`2027-01-05T${time}`, {type: 'reminder_opened'}),
  );
  const app = await launchApp({book: {customers: [ali], activities}});
  await app.press('Activity');

  await app.press('2 reminders');

  expect(await app.see('Message opened for sending')).toHaveLength(2);
});

it('brings a deleted customer back from their line', async () => {
  const line = aLine('2020-01-05T09:00', {type: 'customer_deleted'});
  const app = await launchApp({
    book: {customers: [{...ali, deletedAt: line.at}], activities: [line]},
  });
  await app.press('Activity');

  await app.press('Bring back');

  await app.see('Customer brought back');
  await app.seeNo('Bring back');
});

it('leads a new account to its customers', async () => {
  const app = await launchApp();
  await app.press('Activity');

  await app.press('Go to customers');

  await app.see('No customers yet');
});
