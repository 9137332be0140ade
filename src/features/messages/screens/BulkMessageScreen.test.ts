import {fireEvent} from '@testing-library/react-native';
import {deleteRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali', phone: '202 555 0101'});
const bea = aCustomer({name: 'Bea', phone: '202 555 0102'});
const book = {
  customers: [ali, bea],
  jobs: [
    aJob({customerId: ali.id, date: '2020-01-01', dueDate: '2020-01-01'}),
    aJob({customerId: bea.id}),
  ],
};

async function chooseTemplate(name = 'Gentle reminder') {
  const app = await launchApp({book});
  await app.press('More');
  await app.press('Bulk message');
  await app.press(name);
  return app;
}

async function startWithEveryone(template?) {
  const app = await chooseTemplate(template);
  await app.press(/Select all/);
  await app.press('Start with 2 customers');
  return app;
}

async function openBoth(app) {
  await app.press('Open WhatsApp');
  await app.see('Customer 2 of 2');
  await app.press('Open WhatsApp');
  await app.see('2 opened');
}

it('starts with the overdue customers that the list was showing ticked', async () => {
  const app = await launchApp({book});
  await app.press('Overdue', 'checkbox');
  await app.press('Remind them on WhatsApp');

  await app.press('Overdue payment');

  await app.see('Start with 1 customer');
});

it('selects only those whom the filter shows', async () => {
  const app = await chooseTemplate();
  await app.fill('Search name, phone, street or job', 'bea');
  await app.seeNo('Ali');

  await app.press(/Select all/);

  await app.see('Start with 1 customer');
});

it('warns of a hole when that customer has their turn', async () => {
  const app = await startWithEveryone('Overdue payment');

  await app.press('Open WhatsApp');

  await app.see(/Nothing is overdue/);
  await app.see('Open anyway');
});

it('passes over nobody when Open WhatsApp is tapped twice', async () => {
  const app = await startWithEveryone();
  await app.press('Open WhatsApp');
  await app.see('Customer 2 of 2');

  fireEvent.press(app.getByLabelText('Open WhatsApp'));

  await app.press('Skip');
  await app.see('1 opened');
});

it('gives the reason for each customer who was skipped', async () => {
  const app = await startWithEveryone();
  await app.press('Skip');
  await app.see('Customer 2 of 2');

  await app.press('Stop');
  await app.see('Stop the bulk message?');
  await app.press('Stop');

  await app.see('2 skipped');
  await app.see('Skipped by you');
  await app.see('Stopped before their turn');
});

it('keeps its place when Back is pressed by mistake', async () => {
  const app = await startWithEveryone();

  await app.press('Back');
  await app.press('Keep going');

  await app.see('Customer 1 of 2');
});

it('resumes with the next customer after being killed behind WhatsApp', async () => {
  const app = await startWithEveryone();
  const leftForWhatsApp = new Promise(resolve => {
    app.services.links.open = () => new Promise(() => resolve(null));
  });
  await app.press('Open WhatsApp');
  await leftForWhatsApp;

  const again = await app.restart();

  await again.see('Customer 2 of 2');
});

it('shows the summary after being killed behind the last message', async () => {
  const app = await startWithEveryone();
  await openBoth(app);

  const again = await app.restart();

  await again.see('2 opened');
});

it('forgets the run once the summary is closed', async () => {
  const app = await startWithEveryone();
  await openBoth(app);

  await app.press('Done');

  await app.see('Total owed to you');
  const keys = await app.device.platform.storage.keys('');
  expect(keys).not.toContainEqual(expect.stringContaining('bulkMessage'));
});

it('stays with the same customer and offers SMS when WhatsApp is missing', async () => {
  const app = await startWithEveryone();
  app.services.links.hasWhatsApp = false;

  await app.press('Open WhatsApp');
  await app.press('Send as SMS');

  await app.see('Customer 2 of 2');
  expect(app.services.links.opened).toEqual([
    expect.stringContaining('sms:+12025550101'),
  ]);
});

it('does not leave for WhatsApp when its place cannot be saved', async () => {
  const app = await startWithEveryone();
  app.device.storage.isFull = true;

  await app.press('Open WhatsApp');

  await app.see(/could not save/);
  expect(app.services.links.opened).toEqual([]);
});

it('passes over a customer whom another device deletes meanwhile', async () => {
  const app = await startWithEveryone();
  const other = await app.otherPhone();

  await deleteRecord(other.account.db, 'customers', ali.id);

  await app.see('Customer 2 of 2');
});

it('shows on a second phone who has been reminded', async () => {
  const app = await startWithEveryone();
  await app.press('Open WhatsApp');
  const second = await launchApp({login: app.login});

  await second.press('More');
  await second.press('Bulk message');
  await second.press('Thank you');

  const row = await second.findByRole('checkbox', {name: /Last reminded/});
  expect(row).toHaveTextContent(/Ali/);
});
