import {waitFor} from '@testing-library/react-native';
import {aCustomer, aJob, aPayment} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali'});
const bea = aCustomer({name: 'Bea'});
const book = {
  customers: [ali, bea],
  jobs: [
    aJob({
      customerId: ali.id,
      date: '2027-01-20',
      dueDate: '2027-03-01',
      amount: 50_000,
    }),
    aJob({customerId: bea.id, date: '2027-03-02', amount: 8000}),
  ],
  payments: [
    aPayment({
      customerId: ali.id,
      date: '2027-02-28',
      amount: 20_000,
      method: 'card',
    }),
  ],
};

async function openReports() {
  const app = await launchApp({
    book,
    now: () => Date.parse('2027-03-10T12:00'),
  });
  await app.press('Reports');
  return app;
}

it('shows a dash for the rate of a period in which nothing was billed', async () => {
  const app = await openReports();

  await app.press('Last month');

  await app.findByLabelText('Collection rate: —');
});

it("splits the period's takings by method", async () => {
  const app = await openReports();

  await app.press('This year');

  await app.findByLabelText('Card, $200.00, 100%');
});

it("shows a month's amounts when its column is tapped", async () => {
  const app = await openReports();

  await app.press('January 2027, Billed $500.00, Collected $0.00');

  await app.see('January 2027');
  await app.see('$500.00');
});

it('leads from an aging bucket to the customers in it', async () => {
  const app = await openReports();

  await app.press('1–30 days late, $300.00, 1 customer');

  await app.seeNo('Bea');
  await app.see('Ali');
});

it('leaves its figures alone while out of sight, and catches up on return', async () => {
  const app = await openReports();
  await app.press(/Ali/);
  await app.press('Add payment');

  await app.press('Save');
  await app.see('Payment saved');

  await app.findByLabelText('Collected: $0.00', {includeHiddenElements: true});
  await app.press('Back');
  await app.findByLabelText('Collected: $300.00');
});

it('shows the change since the period before', async () => {
  const app = await openReports();

  await app.press('This week');

  await app.see('Billed: $80.00 less (100%)');
});

it("shares the period's jobs and payments as a CSV file", async () => {
  const app = await openReports();
  await app.press('Last month');

  await app.press('Export jobs and payments CSV');

  await waitFor(() =>
    expect(app.services.files.shared).toMatchObject([
      {
        name: 'jobs-and-payments-2027-02-01-2027-02-28.csv',
        text: expect.stringContaining('2027-02-28,Ali,Payment,,Card,,,200.00,'),
      },
    ]),
  );
});

it('shares the customers as a CSV file', async () => {
  const app = await openReports();

  await app.press('Export customers CSV');

  await waitFor(() =>
    expect(app.services.files.shared).toMatchObject([
      {
        name: expect.stringMatching(/\.csv$/),
        text: expect.stringMatching(/Ali.*300\.00/),
      },
    ]),
  );
});

it('says so when the CSV file cannot be shared', async () => {
  const app = await openReports();
  app.services.files.failure = new Error('No space left');

  await app.press('Export customers CSV');

  await app.see(/could not be shared/);
});
