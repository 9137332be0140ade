import {waitFor} from '@testing-library/react-native';
import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

const ada = aCustomer({name: 'Ada Brook'});
const repair = aJob({customerId: ada.id, amount: 50_000});
const book = {customers: [ada], jobs: [repair]};

describe('preferences', () => {
  it('carries the reminder lead time to the other devices', async () => {
    const app = await launchSettings('Appointment reminder');
    const other = await app.otherPhone();

    await app.press('1 day before');

    await waitFor(() =>
      expect(other.shown.settings.reminderLeadMinutes).toBe(24 * 60),
    );
  });

  it('says so when a setting cannot be saved', async () => {
    const app = await launchSettings('Language');
    app.device.storage.isFull = true;

    await app.press('Türkçe');

    await app.see(/This device could not save/);
    expect(app.queryByText('Ayarlar')).toBeNull();
    expect((await app.savedBook()).settings.language).toBe('en');
  });

  it("leads to the system's settings while notifications are off", async () => {
    const app = await launchSettings('Notifications are off', {
      prepare: ({notifications}) => (notifications.status = 'denied'),
    });

    await waitFor(() => expect(app.services.links.timesSettingsOpened).toBe(1));
  });

  it("opens the web panel at the server's address", async () => {
    const app = await launchSettings('Web panel');

    expect(app.services.links.opened).toEqual([app.server.url]);
  });
});

describe('business details', () => {
  it('shows the saved name, country and payment term', async () => {
    const app = await launchSettings('Business details');
    await app.fill('Business name', 'Brook Plumbing');
    await app.fill('Default payment term, in days', '30');
    await app.press('Country');
    await app.fill('Search', 'germ');
    await app.press('Germany');

    await app.press('Save');

    await app.see('Brook Plumbing');
    await app.see('Germany');
    await app.see('30 days');
  });

  it('shows balances under a new currency symbol', async () => {
    const app = await launchSettings('Business details', {book});

    await app.press('€');
    await app.press('Save');

    await app.press('Customers');
    await app.see('€500.00');
  });

  it('refuses a payment term of more than a year', async () => {
    const app = await launchSettings('Business details');

    await app.fill('Default payment term, in days', '400');
    await app.press('Save');

    await app.see(/365/);
    expect((await app.savedBook()).settings.paymentTermDays).toBe(30);
  });
});

describe('Recently deleted', () => {
  const deletedAt = '2026-02-03T12:00:00.000Z';

  it('brings a job back into the balance', async () => {
    const app = await launchSettings('Recently deleted', {
      book: {...book, jobs: [{...repair, deletedAt}]},
    });

    await app.press('Bring back: Ada Brook');

    await app.see('Nothing has been deleted');
    await app.press('Back');
    await app.press('Customers');
    await app.see('$500.00');
  });

  it('brings a customer back with only the jobs deleted with them', async () => {
    const mistake = aJob({
      customerId: ada.id,
      amount: 7000,
      deletedAt: '2026-01-01T12:00:00.000Z',
    });
    const app = await launchSettings('Recently deleted', {
      book: {
        customers: [{...ada, deletedAt}],
        jobs: [{...repair, deletedAt}, mistake],
      },
    });

    await app.press('Bring back: Ada Brook');

    await app.press('Back');
    await app.press('Customers');
    await app.see('$500.00');
  });
});

describe('signing out', () => {
  it('leaves nothing of the account on the phone', async () => {
    const app = await launchSettings('Sign out', {book});
    await app.see('Sign out?');

    await app.press('Sign out');

    await app.see('Sign in');
    const {entries, tokens} = app.device.disk;
    expect([...entries.keys()]).toEqual([]);
    expect(tokens).toBeNull();
  });

  it('warns of an edit and a photo that have not been sent', async () => {
    const app = await launchApp({book});
    await app.server.setConditions({offline: true});
    await app.press(/Ada Brook/);
    await app.press(/^Boiler repair/);
    await app.press('Take a photo');
    await app.findByLabelText('Remove photo 1');
    await app.press('Save');
    await app.see('Add job');
    await app.press('Back');
    await app.press('Settings');

    await app.press('Sign out');

    await app.see(/1 change has not reached the server/);
    await app.see(/1 photo has not been uploaded/);
  });
});
