import {deleteRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {instantAt} from '@ustapad/core/domain/values/days';
import {
  aCustomer,
  aJob,
  anActivity,
  aPayment,
  aPlan,
  installmentsFor,
  TODAY,
} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {sharedPdfText} from '@ustapad/dev/phone/harness/sharedPdfText';

const now = () => Date.parse(instantAt(TODAY, '12:00'));
const ali = aCustomer({name: 'Ali Kaya', phone: '0501 234 56 78'});
const customerId = ali.id;

async function openAli(records = {}) {
  const app = await launchApp({book: {customers: [ali], ...records}, now});
  await app.press(/Ali Kaya/);
  return app;
}

it('starts a call from the phone number', async () => {
  const app = await openAli();

  await app.press('Call 0501 234 56 78');

  expect(app.services.links.opened).toEqual(['tel:05012345678']);
});

it('keeps the notes folded until Details is tapped', async () => {
  const app = await openAli({
    customers: [{...ali, notes: 'Key under the mat'}],
  });
  await app.see('0501 234 56 78');
  expect(app.queryByText('Key under the mat')).toBeNull();

  await app.press('Details');

  expect(await app.findByText('Key under the mat')).toBeVisible();
});

it('asks for the business name after a statement without one', async () => {
  const app = await openAli();
  await app.press('Statement PDF');
  await app.see('Your business name is missing from the PDF');

  await app.press('Add');

  await app.findByLabelText('Business name');
});

it('does not call a written-off debt paid', async () => {
  const app = await openAli({
    jobs: [aJob({customerId, amount: 50_000})],
    payments: [aPayment({customerId, amount: 5000, kind: 'write_off'})],
  });

  await app.findByLabelText('Written off: $50.00');
});

it('books a visit without leaving the customer', async () => {
  const app = await openAli();
  await app.press('Book a visit');

  await app.press('Save');

  await app.see('Appointment: Tomorrow, 9:00 AM');
});

it('calls a negative balance a credit', async () => {
  const app = await openAli({
    payments: [aPayment({customerId, amount: 20_000})],
  });

  expect(await app.findByLabelText('Credit: $200.00')).toBeVisible();
});

it('says how much is overdue, and since when', async () => {
  const app = await openAli({
    jobs: [
      aJob({customerId, amount: 8000, dueDate: '2027-03-09'}),
      aJob({customerId, dueDate: '2027-04-01'}),
    ],
  });

  expect(
    await app.findByText('$80.00 overdue since Mar 9, 2027'),
  ).toBeVisible();
});

it('says when the customer was last reminded', async () => {
  const at = instantAt('2027-03-08', '10:00');
  const app = await openAli({
    activities: [anActivity({type: 'reminder_opened', customerId, at})],
  });

  expect(await app.findByText('Last reminded Mar 8, 2027')).toBeVisible();
});

it('leads back to the list when another phone deletes the customer', async () => {
  const app = await openAli();
  const other = await app.otherPhone();

  await deleteRecord(other.account.db, 'customers', customerId);
  await app.press('Back to customers');

  expect(await app.findByText('No customers yet')).toBeVisible();
});

it('draws only the newest jobs of a long history', async () => {
  const jobs = Array.from({length: 2000}, (_, n) =>
    aJob({customerId, description: `Visit ${n + 1}`}),
  );
  const app = await openAli({jobs});

  const drawn = await app.see(/^Visit \d/);

  expect(drawn[0]).toHaveTextContent('Visit 2000');
  expect(drawn.length).toBeLessThan(50);
});

describe('the All tab', () => {
  const job = aJob({customerId, date: '2027-02-01', amount: 50_000});
  const payment = aPayment({customerId, date: '2027-02-10', amount: 20_000});

  async function runningBalances(records = {}) {
    const app = await openAli(records);
    const lines = await app.see(/^Balance \$|in credit$/);
    return lines.map(line => line.props.children);
  }

  it('runs the balance through every kind of entry, newest first', async () => {
    const balances = await runningBalances({
      jobs: [
        job,
        aJob({customerId, kind: 'refund', date: '2027-02-15', amount: 3000}),
      ],
      payments: [
        payment,
        aPayment({
          customerId,
          kind: 'write_off',
          date: '2027-03-01',
          amount: 5000,
        }),
      ],
    });

    expect(balances).toEqual([
      'Balance $280.00',
      'Balance $330.00',
      'Balance $300.00',
      'Balance $500.00',
    ]);
  });

  it('starts from an opening balance that was typed in last, as the statement does', async () => {
    const opening = aJob({
      customerId,
      kind: 'opening',
      date: TODAY,
      amount: 4000,
    });

    expect(await runningBalances({jobs: [job, opening]})).toEqual([
      'Balance $540.00',
      'Balance $40.00',
    ]);
  });

  it('calls a deposit a credit until the day of its job', async () => {
    const balances = await runningBalances({
      jobs: [{...job, date: '2027-03-17'}],
      payments: [payment],
    });

    expect(balances).toEqual(['Balance $300.00', '$200.00 in credit']);
  });

  it('marks an entry whose day has not come', async () => {
    const app = await openAli({
      jobs: [{...job, date: '2027-03-11'}],
      payments: [{...payment, date: TODAY}],
    });

    expect(
      await app.findByRole('button', {name: 'Future date'}),
    ).toHaveTextContent(/^Boiler repair/);
  });

  it('opens a payment for correction', async () => {
    const app = await openAli({jobs: [job], payments: [payment]});

    await app.press(/^Cash/);

    expect(await app.findByLabelText('Amount')).toHaveDisplayValue('200.00');
  });

  it('stays open when a payment is added', async () => {
    const app = await openAli({jobs: [job]});

    await app.press('Add payment');
    await app.press('Save');

    expect(await app.findByText('Balance $0.00')).toBeVisible();
  });
});

describe('documents', () => {
  const history = {
    jobs: [aJob({customerId, date: '2027-01-01', description: 'New boiler'})],
    payments: [aPayment({customerId, date: '2027-03-01'})],
  };

  it('bring the earlier balance forward on a statement for a period', async () => {
    const app = await openAli(history);

    await app.press('More');
    await app.press('Statement for a period');
    await app.press('Last month');
    await app.press('Share statement');

    const statement = await sharedPdfText(app);
    expect(statement).toContain('Closing balance $500.00');
    expect(statement).not.toContain('New boiler');
  });

  it('say so when they cannot be made', async () => {
    const app = await openAli(history);
    app.services.pdf.failure = new Error('The printer timed out');

    await app.press('Statement PDF');

    expect(
      await app.findByText('The PDF could not be made. Try again.'),
    ).toBeOnTheScreen();
  });

  it('include a receipt for an earlier payment', async () => {
    const app = await openAli(history);

    await app.press('Payments');
    await app.press('Receipt: $200.00');

    expect(await sharedPdfText(app)).toContain('Amount received $200.00');
  });

  it('explain why a receipt made offline has no number', async () => {
    const app = await openAli(history);
    app.device.setOnline(false);

    await app.press('Payments');
    await app.press('Receipt: $200.00');

    expect(
      await app.findByText(/this receipt carries a reference/),
    ).toBeOnTheScreen();
  });
});

describe('a plan', () => {
  const job = aJob({customerId, amount: 30_000});
  const plan = aPlan({customerId, total: 30_000, firstDue: '2027-04-01'});
  const onPlan = {
    jobs: [job],
    installmentPlans: [plan],
    installments: installmentsFor(plan),
  };

  it('counts unlinked money as paid', async () => {
    const app = await openAli({
      ...onPlan,
      payments: [aPayment({customerId, amount: 10_000})],
    });

    await app.press('Installments');

    expect(
      await app.findByText('$100.00 of $300.00 paid · $200.00 left'),
    ).toBeVisible();
  });

  it('can be cancelled, and brought back', async () => {
    const app = await openAli(onPlan);
    await app.press('Installments');

    await app.press('Cancel plan');
    await app.see('Cancelled');
    await app.press('Bring back');

    expect(
      await app.findByText('$0.00 of $300.00 paid · $300.00 left'),
    ).toBeVisible();
  });
});
