import {aCustomer, aJob, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali Demir'});
const oya = aCustomer({name: 'Oya Er'});
const unpaid = [
  aJob({customerId: ali.id, amount: 1500}),
  aJob({customerId: oya.id, amount: 4000}),
];

async function openWhoPaid(jobs = unpaid) {
  const app = await launchApp({
    book: {customers: [ali, oya], jobs},
    now: () => Date.parse(`${TODAY}T12:00`),
  });
  app.device.setOnline(false);
  await app.press('More');
  await app.press('Who has paid?');
  return app;
}

it('takes one tap for each payment, one Save and one Undo', async () => {
  const app = await openWhoPaid();

  await app.press(/Ali Demir/, 'checkbox');
  await app.press(/Oya Er/, 'checkbox');
  await app.press('Save 2 payments · $55.00');
  await app.see('2 payments saved · $55.00');
  await app.seeNo('$55.00');
  await app.press('Undo');

  await app.see('$55.00');
});

it('ticks a row whose amount is changed', async () => {
  const app = await openWhoPaid();

  await app.press('Change the amount: Oya Er');
  await app.fill('Amount', '25');
  await app.press('Tick as paid');

  await app.see('Save 1 payment · $25.00');
});

it('keeps a tick while a search hides its row', async () => {
  const app = await openWhoPaid();
  await app.press(/Ali Demir/, 'checkbox');

  await app.fill('Search', 'oya');
  await app.press(/Oya Er/, 'checkbox');

  await app.see('Save 2 payments · $55.00');
});

it('says so when nobody owes', async () => {
  const app = await openWhoPaid([]);

  await app.see('Nobody owes you anything');
});
