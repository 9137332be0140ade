import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali Kaya'});
const boiler = aJob({customerId: ali.id, amount: 50_000});

async function afterAPayment() {
  const app = await launchApp({book: {customers: [ali], jobs: [boiler]}});
  await app.press(/Ali Kaya/);
  await app.press('Add payment');
  await app.press('Save');
  await app.see('Payment saved');
  return app;
}

it('names the amount and the customer', async () => {
  const app = await afterAPayment();

  expect(app.getByText('$500.00 · Ali Kaya')).toBeOnTheScreen();
});

it('does not follow the user onto a form', async () => {
  const app = await afterAPayment();

  await app.press('Add job');

  await app.findByLabelText('Amount');
  expect(app.queryByText('Payment saved')).toBeNull();
});
