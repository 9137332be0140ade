import {aCustomer, aRegularJob, TODAY} from '../../builders/records';
import {launchApp} from '../harness/launchApp';

it('bills and rebooks a round of 15 houses, 5 of them paid, in at most 17 taps and with no typing', async () => {
  const customers = Array.from({length: 15}, (_, index) =>
    aCustomer({name: `House ${index + 1}`, stopOrder: index + 1}),
  );
  const regularJobs = customers.map(({id}) =>
    aRegularJob({customerId: id, price: 1500, every: 2}),
  );
  const app = await launchApp({
    book: {customers, regularJobs},
    now: () => Date.parse(`${TODAY}T08:00`),
  });
  await app.see('Today: 15 visits');
  app.device.setOnline(false);
  let taps = 0;
  async function tap(name) {
    taps += 1;
    await app.press(name);
  }

  await tap('Today: 15 visits');
  for (const [index, {name}] of customers.entries()) {
    await tap(`${index % 3 === 0 ? 'Done and paid' : 'Done'}: ${name}`);
    await app.findByLabelText(`Undo: ${name}`);
  }

  expect(taps).toBeLessThanOrEqual(17);
  await app.see('Done: 15 of 15');
  await app.findByLabelText('Billed: $225.00');
  await app.findByLabelText('Collected: $75.00');
  await app.press('Back');
  await app.press('Calendar');
  await app.findByLabelText('Wednesday, March 24, 2027, 15 visits');
});
