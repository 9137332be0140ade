import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {holdBackWholeBook} from '@ustapad/dev/client/holdBackWholeBook';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const oya = aCustomer({name: 'Oya Koç'});
const job = aJob({customerId: oya.id, description: 'Boiler', amount: 500_00});

async function launchHalfRead() {
  let readTheRest;
  const app = await launchApp({
    book: {customers: [oya], jobs: [job]},
    prepare: ({platform}) => (readTheRest = holdBackWholeBook(platform)),
  });
  return {app, readTheRest};
}

it('takes a payment before the whole book has been read', async () => {
  const {app} = await launchHalfRead();

  await app.press(/Oya Koç/);
  await app.press('Add payment');
  await app.fill('Amount', '200');
  await app.press('Save');

  await app.see('$300.00');
});

it('shows Reports only once the whole book has been read', async () => {
  const {app, readTheRest} = await launchHalfRead();
  await app.press('Reports');
  await app.see(/Loading/);
  await app.seeNo('Collection rate');

  readTheRest();

  await app.see('Collection rate');
});

it('says that a search finds nobody only once every job has been read', async () => {
  const {app, readTheRest} = await launchHalfRead();
  await app.fill('Search name, phone, street or job', 'Radiator');
  await app.see(/Loading/);

  readTheRest();

  await app.see('Clear filters');
});
