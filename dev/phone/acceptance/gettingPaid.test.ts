import {aCustomer, aJob, aPayment} from '../../builders/records';
import {launchApp} from '../harness/launchApp';

it('9. Collection rate: a period with 1000 billed and 750 collected shows 75%', async () => {
  const customer = aCustomer();
  const entry = {customerId: customer.id, date: '2027-03-05'};
  const app = await launchApp({
    book: {
      customers: [customer],
      jobs: [aJob({...entry, amount: 100_000})],
      payments: [aPayment({...entry, amount: 75_000})],
    },
    now: () => Date.parse('2027-03-10T12:00'),
  });

  await app.press('Reports');

  expect(await app.findByLabelText('Collection rate: 75%')).toBeOnTheScreen();
});

it('10. Bulk message: of three customers, one without a phone, WhatsApp opens twice and the summary says "1 skipped"', async () => {
  const customers = [
    aCustomer({name: 'Ali', phone: '202 555 0101'}),
    aCustomer({name: 'Bea'}),
    aCustomer({name: 'Cem', phone: '202 555 0103'}),
  ];
  const payments = customers.map(({id}) => aPayment({customerId: id}));
  const app = await launchApp({book: {customers, payments}});
  await app.press('More');
  await app.press('Bulk message');
  await app.press('Thank you');
  await app.press(/Ali/);
  await app.press(/Bea/);
  await app.press(/Cem/);

  await app.press('Start with 3 customers');
  await app.press('Open WhatsApp');
  await app.see('Customer 3 of 3');
  await app.press('Open WhatsApp');

  await app.see('1 skipped');
  expect(app.services.links.opened).toEqual([
    expect.stringContaining(
      'whatsapp://send?phone=12025550101&text=Hello%20Ali',
    ),
    expect.stringContaining(
      'whatsapp://send?phone=12025550103&text=Hello%20Cem',
    ),
  ]);
});
