import {instantAt} from '@ustapad/core/domain/values/days';
import {aCustomer, aJob, aTag, TODAY} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const now = () => Date.parse(instantAt(TODAY, '12:00'));
const ali = aCustomer({name: 'Ali Kaya', phone: '(202) 555-0178'});

async function startAddingDeniz(book = {}) {
  const app = await launchApp({book, now});
  await app.press('Add customer');
  await app.fill('Name', 'Deniz');
  return app;
}

it('asks for a name', async () => {
  const app = await startAddingDeniz();

  await app.fill('Name', ' ');
  await app.press('Save');

  expect(await app.findByText('Fill this in.')).toBeVisible();
});

it.each([
  ['They owe me', /\$120\.00Owes/],
  ['I owe them', /\$120\.00Credit/],
])('carries an opening balance over as "%s"', async (side, shown) => {
  const app = await startAddingDeniz();

  await app.fill('Opening balance', '120');
  await app.press(side);
  await app.press('Save');

  expect(await app.findByRole('button', {name: /Deniz/})).toHaveTextContent(
    shown,
  );
});

it('says who already has the number being typed', async () => {
  const app = await startAddingDeniz({customers: [ali]});

  await app.fill('Phone', '+1 202 555 0178');

  expect(
    await app.findByText('This number is already on file for Ali Kaya.'),
  ).toBeVisible();
});

it('leads to the customer whose name is being typed', async () => {
  const app = await startAddingDeniz({customers: [ali]});

  await app.fill('Name', 'ali kaya');
  await app.press('Open that customer');

  await app.see('Add payment');
});

it('gives an opening balance to a customer who has none', async () => {
  const app = await launchApp({book: {customers: [ali]}, now});
  await app.press(/Ali Kaya/);
  await app.press('Edit customer');

  await app.fill('Opening balance', '120');
  await app.press('Save');
  await app.press('Back');

  expect(await app.findByRole('button', {name: /Ali Kaya/})).toHaveTextContent(
    /\$120\.00Owes/,
  );
});

it('merges a twin, counting an equal opening balance once', async () => {
  const customers = [ali, aCustomer({name: 'Usta'})];
  const jobs = customers.map(({id}) =>
    aJob({customerId: id, kind: 'opening', amount: 5000}),
  );
  const app = await launchApp({book: {customers, jobs}, now});
  await app.press(/Ali Kaya/);
  await app.press('Edit customer');

  await app.press('Merge with another customer');
  await app.press(/Usta/);
  await app.see('Balance after this: $50.00');
  await app.press('Merge');

  await app.see('Customers merged');
  await app.seeNo('$100.00');
});

it('creates a group without leaving the form', async () => {
  const app = await startAddingDeniz();

  await app.press('New group');
  await app.see(/^A customer is in one group/);
  await app.fill('Name', 'Shops');
  await app.press('Add');
  await app.press('Save');

  expect(await app.findByRole('button', {name: /Deniz/})).toHaveTextContent(
    /Shops/,
  );
});

it('picks the existing tag when its name is typed as a new one', async () => {
  const app = await startAddingDeniz({tags: [aTag({name: 'Boiler'})]});

  await app.press('New tag');
  await app.see(/^A customer can have several tags/);
  await app.fill('Name', 'BOILER');
  await app.press('Add');

  expect(await app.findByRole('checkbox', {name: /boiler/i})).toBeChecked();
});

it('finds a tag among hundreds', async () => {
  const tags = Array.from({length: 300}, (_, n) => aTag({name: `Block ${n}`}));
  const app = await startAddingDeniz({tags});

  await app.press('More');
  await app.fill('Search', '299');
  await app.press('Block 299');

  expect(await app.findByRole('checkbox', {name: 'Block 299'})).toBeChecked();
});

it('sets the next appointment', async () => {
  const app = await startAddingDeniz();

  await app.press('Next appointment');
  await app.press('Thursday, March 11, 2027');
  await app.press('Time');
  await app.fill('HH:mm', '14:30');
  await app.press('Done');
  await app.press('Save');
  await app.press('Open');

  expect(await app.findByText('Appointment: Tomorrow, 2:30 PM')).toBeVisible();
});

it('deletes a customer once confirmed, and Undo brings back their debt too', async () => {
  const app = await launchApp({
    book: {customers: [ali], jobs: [aJob({customerId: ali.id})]},
  });
  await app.press(/Ali Kaya/);
  await app.press('Edit customer');

  await app.press('Delete customer');
  await app.press('Delete');
  await app.see('No customers yet');
  await app.press('Undo');

  expect(await app.findByLabelText('Total owed to you: $500.00')).toBeVisible();
});
