import {aCustomer} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {Platform} from 'react-native';

const ismail = {
  sourceId: '1',
  name: 'İsmail Işık',
  phone: '0501 234 56 78',
  address: 'Moda Caddesi 12',
};
const oya = {
  sourceId: '2',
  name: 'Oya Koç',
  phone: '0502 000 11 22',
  address: null,
};
const onFile = aCustomer({name: 'Ali Demir', phone: '(202) 555-0177'});

async function openImport(contacts, system = 'android') {
  jest.replaceProperty(Platform, 'OS', system);
  const app = await launchApp({book: {customers: [onFile]}});
  Object.assign(app.services.contacts, contacts);
  await app.press('More');
  await app.press('Import from contacts');
  return app;
}

function holdWrites(storage) {
  const write = storage.setMany;
  let release;
  const released = new Promise(resolve => (release = resolve));
  storage.setMany = entries => released.then(() => write(entries));
  return release;
}

afterEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

it('says that chosen contacts are uploaded, before Android asks', async () => {
  const app = await openImport({addressBook: [oya], isYetToAsk: true});

  await app.see(/are uploaded/);

  expect(app.services.contacts.isYetToAsk).toBe(true);
});

it('lists the contacts once the user agrees to the upload', async () => {
  const app = await openImport({addressBook: [oya], isYetToAsk: true});

  await app.press('Agree and continue');

  await app.see('Oya Koç');
});

it('has no Select all on iOS', async () => {
  const app = await openImport({addressBook: [oya]}, 'ios');

  await app.see('Oya Koç');

  expect(app.queryByText('Select all')).toBeNull();
});

it('makes a customer of a contact, with their phone and address', async () => {
  const app = await openImport({addressBook: [ismail, oya]});

  await app.press(/İsmail Işık/);
  await app.press('Add 1 customer');

  await app.see('1 customer added');
  await app.press('Later');
  await app.press(/İsmail Işık/);
  await app.see('0501 234 56 78');
  await app.press('Details');
  await app.see('Moda Caddesi 12');
});

it('takes what each new customer owes, from the notebook', async () => {
  const app = await openImport({addressBook: [ismail, oya]});
  await app.press('Select all');
  await app.press('Add 2 customers');

  await app.fill('Oya Koç', '120');
  await app.press('Save');

  expect(await app.findByRole('button', {name: /Oya Koç/})).toHaveTextContent(
    /\$120\.00Owes/,
  );
});

it('keeps the choice from one search to the next', async () => {
  const app = await openImport({addressBook: [ismail, oya]});
  await app.press(/Oya Koç/);

  await app.fill('Search name or phone', 'isik');
  await app.seeNo('Oya Koç');
  await app.press(/İsmail Işık/);

  await app.see('Add 2 customers');
});

it('marks someone whose number is on file, and leaves them out of Select all', async () => {
  const ali = {...oya, name: 'Ali (boiler)', phone: '+1 202 555 0177'};
  const app = await openImport({addressBook: [ismail, ali]});

  await app.press('Select all');

  await app.see('On file');
  await app.see('Add 1 customer');
});

it('adds someone who is in the contacts twice only once', async () => {
  const app = await openImport({addressBook: [oya, {...oya, sourceId: '3'}]});

  await app.press('Select all');
  await app.press('Add 2 customers');

  await app.see('1 customer added. 1 duplicate was left out.');
});

it('draws only a screenful of 5,000 contacts, and selects them all', async () => {
  const addressBook = Array.from({length: 5000}, (_, index) => ({
    sourceId: String(index),
    name: `Person ${index}`,
    phone: null,
    address: null,
  }));
  const app = await openImport({addressBook});

  await app.press('Select all');

  await app.see('Add 5,000 customers');
  expect(app.getAllByRole('checkbox').length).toBeLessThan(50);
});

it('stays on the screen, with its progress, until the import ends', async () => {
  const app = await openImport({addressBook: [oya]});
  await app.press(/Oya Koç/);
  const finishWrites = holdWrites(app.device.storage);
  await app.press('Add 1 customer');
  await app.findByRole('progressbar', {name: 'Adding customers…'});

  await app.press('Back');

  expect(app.getByRole('heading')).toHaveTextContent('Import from contacts');
  finishWrites();
  await app.see('Opening balances');
});

it('keeps the choice when the phone cannot save', async () => {
  const app = await openImport({addressBook: [oya]});
  await app.press(/Oya Koç/);
  app.device.storage.isFull = true;

  await app.press('Add 1 customer');

  await app.see(/This device could not save/);
  expect(app.getByRole('checkbox', {name: /Oya Koç/})).toBeChecked();
});

it('lists the contacts once the user is back from allowing it in the settings', async () => {
  const app = await openImport({addressBook: [oya], isAllowed: false});
  await app.press('Open settings');
  app.device.setInFront(false);

  app.services.contacts.isAllowed = true;
  app.device.setInFront(true);

  await app.see('Oya Koç');
});

it('says so when the phone has no contacts', async () => {
  const app = await openImport({addressBook: []});

  await app.see('No contacts found');
});
