import {waitFor} from '@testing-library/react-native';
import {deleteRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {instantAt} from '@ustapad/core/domain/values/days';
import {
  aCustomer,
  aGroup,
  aJob,
  aPayment,
  aTag,
  TODAY,
} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const SEARCH = 'Search name, phone, street or job';
const now = () => Date.parse(instantAt(TODAY, '12:00'));
const shops = aGroup({name: 'Shops'});
const boiler = aTag({name: 'Boiler'});
const ali = aCustomer({name: 'Ali', phone: '0501 234 56 78'});
const banu = aCustomer({name: 'Banu', groupId: shops.id, tagIds: [boiler.id]});
const cem = aCustomer({
  name: 'Cem',
  address: '12 Acacia Avenue',
  notes: 'Blue gate',
  groupId: shops.id,
  nextAppointmentAt: instantAt('2027-03-11', '09:00'),
});
const book = {
  groups: [shops],
  tags: [boiler],
  customers: [cem, ali, banu],
  payments: [aPayment({customerId: cem.id, amount: 5000})],
  jobs: [
    aJob({customerId: ali.id, amount: 10_000, dueDate: '2027-03-01'}),
    aJob({customerId: banu.id, amount: 50_000, date: '2027-03-05'}),
  ],
};

// Rows are recycled, so their order in the tree is not their order on the screen.
const topOf = element => element.props.style?.top ?? topOf(element.parent);

const expectListed = (app, names) =>
  waitFor(() => {
    const listed = app
      .queryAllByText(/^(Ali|Banu|Cem)$/)
      .sort((a, b) => topOf(a) - topOf(b));
    expect(listed.map(name => name.props.children)).toEqual(names);
  });

describe('the list', () => {
  it('shows each customer with their labels, balance and status', async () => {
    const app = await launchApp({book, now});

    expect(await app.findByRole('button', {name: /Banu/})).toHaveTextContent(
      /Shops · Boiler\$500\.00Owed for 5 days/,
    );
    expect(app.getByRole('button', {name: /Cem/})).toHaveTextContent(
      /\$50\.00Credit/,
    );
  });

  it.each([
    ['name', 'BAN', 'Banu'],
    ['phone', '501234', 'Ali'],
    ['notes', 'gate', 'Cem'],
  ])('is searched by %s', async (_, text, found) => {
    const app = await launchApp({book, now});

    await app.fill(SEARCH, text);

    await expectListed(app, [found]);
  });

  it('says why a row matched', async () => {
    const app = await launchApp({book, now});

    await app.fill(SEARCH, 'acacia');

    await app.see('Address: 12 Acacia Avenue');
  });

  it("leads to a customer's address on the map", async () => {
    const app = await launchApp({book, now});
    await app.press(/Cem/);

    await app.press('Details');
    await app.press('Show on the map: 12 Acacia Avenue');

    expect(app.services.links.opened).toEqual([
      expect.stringContaining('?q=12%20Acacia%20Avenue'),
    ]);
  });

  it('is filtered by a tap on the overdue total', async () => {
    const app = await launchApp({book, now});

    await app.press('Overdue: $100.00');

    await expectListed(app, ['Ali']);
  });

  it('leaves out those in credit after a tap on the total owed', async () => {
    const app = await launchApp({book, now});

    await app.press('Total owed to you: $600.00');

    await expectListed(app, ['Ali', 'Banu']);
  });

  it('shows how much is late, and for how long, under the Overdue filter', async () => {
    const jobs = [...book.jobs, aJob({customerId: ali.id, amount: 2500})];
    const app = await launchApp({book: {...book, jobs}, now});

    await app.press('Overdue: $100.00');

    expect(await app.findByRole('button', {name: /Ali/})).toHaveTextContent(
      /Owes \$125\.00 in all\$100\.009 days late/,
    );
  });

  it('combines a group with a tag', async () => {
    const tagged = {...ali, tagIds: [boiler.id]};
    const app = await launchApp({
      book: {...book, customers: [tagged, banu, cem]},
      now,
    });

    await app.press('Group');
    await app.press('Shops');
    await app.press('Tag');
    await app.press('Boiler');

    await expectListed(app, ['Banu']);
  });

  it('drops the filter of a group that another phone deletes', async () => {
    const app = await launchApp({book, now});
    const other = await app.otherPhone();
    await app.press('Group');
    await app.press('Shops');
    await app.seeNo('Ali');

    await deleteRecord(other.account.db, 'groups', shops.id);

    await expectListed(app, ['Ali', 'Banu', 'Cem']);
  });

  it('offers to clear the filters when nobody matches', async () => {
    const app = await launchApp({book, now});
    await app.fill(SEARCH, 'zz');

    await app.press('Clear filters');

    await expectListed(app, ['Ali', 'Banu', 'Cem']);
  });

  it.each([
    [/^Balance/, ['Banu', 'Ali', 'Cem']],
    [/^Next appointment/, ['Cem', 'Ali', 'Banu']],
    [/^Last activity/, ['Banu', 'Ali', 'Cem']],
  ])('is sorted by %s', async (sort, order) => {
    const app = await launchApp({book, now});

    await app.press('Sort by');
    await app.press(sort);

    await expectListed(app, order);
  });

  it('shows all of an aging bucket from Reports, whatever was searched before', async () => {
    const app = await launchApp({book, now});
    await app.fill(SEARCH, 'Banu');

    await app.press('Reports');
    await app.press(/1–30 days late/);

    await app.findByRole('checkbox', {name: '1–30 days late'});
    await expectListed(app, ['Ali']);
  });

  it('redraws only the paying customer and the totals when a payment is saved', async () => {
    const app = await launchApp({book, now});
    await app.see('Ali');
    // An element has a new props object each time that it is drawn.
    const parts = ['Total owed to you', 'Has balance', 'Ali', 'Banu', 'Cem'];
    const drawn = new Set(parts.map(text => app.getByText(text).props));

    await app.press(/Banu/);
    await app.press('Add payment');
    await app.press('Save');
    await app.findByLabelText('Balance: $0.00');
    await app.press('Back');
    await app.findByLabelText('Total owed to you: $100.00');

    const redrawn = parts.filter(text => !drawn.has(app.getByText(text).props));
    expect(redrawn).toEqual(['Total owed to you', 'Banu']);
  });

  it('redraws no row for a keystroke that keeps it listed', async () => {
    const names = ['Flat 1', 'Flat 2', 'Flat 3'];
    const customers = names.map(name => aCustomer({name}));
    const app = await launchApp({book: {customers}});
    await app.fill(SEARCH, 'fl');
    const drawn = new Set(names.map(name => app.getByText(name).props));

    await app.fill(SEARCH, 'fla');

    const redrawn = names.filter(name => !drawn.has(app.getByText(name).props));
    expect(redrawn).toEqual([]);
  });
});

describe('an entry for a deleted customer', () => {
  const conflicted = {
    customers: [{...ali, deletedAt: ali.createdAt}],
    jobs: [aJob({customerId: ali.id})],
  };

  it('can bring the customer back', async () => {
    const app = await launchApp({book: conflicted});

    await app.press('Bring the customer back');

    expect(
      await app.findByLabelText('Total owed to you: $500.00'),
    ).toBeVisible();
  });

  it('can be deleted too', async () => {
    const app = await launchApp({book: conflicted});

    await app.press('Delete the entry');

    await app.seeNo(/another device has added an entry/);
    expect(app.getByText('No customers yet')).toBeVisible();
  });
});

describe('sync', () => {
  it('shows no balances until the first download has finished', async () => {
    const app = await launchApp({book, signedOut: true});
    await app.server.setConditions({refusal: 'unavailable', only: 'GET /sync'});
    await app.fill('Email', app.login.email);
    await app.fill('Password', app.login.password);
    await app.press('Sign in');

    await app.see(/The server is not available just now/);
    expect(app.queryByText(/No customers yet|Total owed/)).toBeNull();

    await app.server.setConditions({});
    await expectListed(app, ['Ali', 'Banu', 'Cem']);
  });

  it('lists what is waiting while offline', async () => {
    const app = await launchApp();
    app.device.setOnline(false);
    await app.press('Add customer');
    await app.fill('Name', 'Deniz');
    await app.press('Save');

    await app.press('Offline');

    await app.see('Waiting to be sent');
    expect(app.getByText('Deniz')).toBeVisible();
    expect(app.getByText(/^Last synced/)).toBeVisible();
  });
});
