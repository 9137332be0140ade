import {deleteRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {
  aCustomer,
  aJob,
  aPayment,
  aPlan,
  installmentsFor,
} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {sharedPdfText} from '@ustapad/dev/phone/harness/sharedPdfText';

const ali = aCustomer({name: 'Ali Kaya'});
const customerId = ali.id;
const boiler = aJob({customerId, description: 'New boiler', amount: 50_000});
const tap = aJob({customerId, description: 'Kitchen tap', amount: 8000});

async function openAli(records = {}) {
  const app = await launchApp({
    book: {customers: [ali], jobs: [boiler], ...records},
  });
  await app.press(/Ali Kaya/);
  return app;
}

describe('a new payment', () => {
  it('is for the whole balance in cash, three taps from the list', async () => {
    const app = await openAli();

    await app.press('Add payment');
    await app.press('Save');

    await app.findByLabelText('Balance: $0.00');
    expect(app.getByRole('button', {name: /^Cash/})).toHaveTextContent(
      /\$500\.00/,
    );
  });

  it.each([
    ['200', 'Balance after this: $300.00'],
    ['600', 'Credit after this: $100.00'],
  ])('says what %s will leave', async (amount, outcome) => {
    const app = await openAli();
    await app.press('Add payment');

    await app.fill('Amount', amount);

    expect(await app.findByText(outcome)).toBeVisible();
  });

  it('takes the whole balance from Pay in full', async () => {
    const app = await openAli();
    await app.press('Add payment');
    await app.fill('Amount', '1');

    await app.press('Pay in full');

    expect(await app.findByDisplayValue('500.00')).toBeVisible();
  });

  it('offers a receipt once saved', async () => {
    const app = await openAli();
    await app.press('Add payment');
    await app.press('Bank transfer');
    await app.press('Save');

    await app.press('Create receipt');

    expect(await sharedPdfText(app)).toMatch(/\$500\.00.*Bank transfer/);
  });

  it('settles the job that was marked paid, and not the oldest', async () => {
    const app = await openAli({jobs: [boiler, tap]});

    await app.press('Jobs');
    await app.press('Mark paid: Kitchen tap');
    await app.press('Save');

    await app.findByLabelText('Balance: $500.00');
    expect(app.getByRole('button', {name: /^Kitchen tap/})).toHaveTextContent(
      /Paid/,
    );
  });

  it('suggests what is left on the job that is chosen', async () => {
    const app = await openAli({jobs: [boiler, tap]});
    await app.press('Add payment');

    await app.press('For');
    await app.press(/^Kitchen tap/);

    expect(await app.findByDisplayValue('80.00')).toBeVisible();
  });

  it('starts on the first unpaid installment of a plan', async () => {
    const plan = aPlan({customerId, total: 50_000, count: 5});
    const app = await openAli({
      installmentPlans: [plan],
      installments: installmentsFor(plan),
    });

    await app.press('Add payment');

    expect(await app.findByText('Installment 1 of 5')).toBeVisible();
    expect(app.getByLabelText('Amount')).toHaveDisplayValue('100.00');
  });

  it('can be a write-off', async () => {
    const app = await openAli();

    await app.press('More');
    await app.press('Write off');
    await app.fill('Amount', '50');
    await app.press('Save');

    expect(
      await app.findByRole('button', {name: /^Write-off/}),
    ).toHaveTextContent(/\$50\.00/);
  });

  it('is not lost when another phone deletes the customer meanwhile', async () => {
    const app = await openAli();
    const other = await app.otherPhone();
    await app.press('Add payment');
    await app.fill('Amount', '200');

    await deleteRecord(other.account.db, 'customers', customerId);
    await app.press('Bring the customer back');
    await app.press('Save');

    expect(await app.findByLabelText('Balance: $300.00')).toBeVisible();
  });
});

describe('a saved payment', () => {
  async function openPayment() {
    const app = await openAli({
      payments: [aPayment({customerId, amount: 20_000})],
    });
    await app.press('Payments');
    await app.press(/^Cash/);
    return app;
  }

  it('can be corrected', async () => {
    const app = await openPayment();

    await app.fill('Amount', '150');
    await app.press('Save');

    expect(await app.findByLabelText('Balance: $350.00')).toBeVisible();
  });

  it('can be deleted, and brought back by Undo', async () => {
    const app = await openPayment();

    await app.press('Delete');
    await app.findByLabelText('Balance: $500.00');
    await app.press('Undo');

    expect(await app.findByLabelText('Balance: $300.00')).toBeVisible();
  });
});
