import {waitFor} from '@testing-library/react-native';
import {updateSettings} from '@ustapad/core/data/actions/settings/settings';
import {instantAt} from '@ustapad/core/domain/values/days';
import {
  aCustomer,
  aJob,
  aRegularJob,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {enterPayment} from '@ustapad/dev/client/testEntries';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const FRIDAY = '2027-03-12';
const ali = aCustomer({name: 'Ali Demir'});
const dueOnFriday = {
  customers: [ali],
  jobs: [aJob({customerId: ali.id, amount: 50_000, dueDate: FRIDAY})],
};

function launch(book, prepare?) {
  return launchApp({book, prepare, now: () => Date.parse(`${TODAY}T12:00`)});
}

function expectScheduled(app, notifications) {
  return waitFor(() =>
    expect(app.services.notifications.scheduled).toMatchObject(notifications),
  );
}

async function launchWithOneReminder() {
  const app = await launch(dueOnFriday);
  await expectScheduled(app, [{title: 'Due today: $500.00'}]);
  return app;
}

describe('a reminder', () => {
  it('comes the lead time before an appointment', async () => {
    const app = await launch({
      customers: [{...ali, nextAppointmentAt: instantAt(FRIDAY, '14:30')}],
      settings: [someSettings({country: 'US', reminderLeadMinutes: 30})],
    });

    await expectScheduled(app, [
      {
        at: Date.parse(`${FRIDAY}T14:00`),
        title: 'Appointment: Ali Demir',
        body: 'Mar 12, 2027, 2:30 PM',
      },
    ]);
  });

  it('comes at 09:00 on a due date, once for all who owe that day', async () => {
    const customers = ['Ali', 'Cem', 'Ece', 'Oya', 'Veli'].map(name =>
      aCustomer({name}),
    );
    const jobs = customers.map(({id}) =>
      aJob({customerId: id, amount: 10_000, dueDate: FRIDAY}),
    );

    const app = await launch({customers, jobs});

    await expectScheduled(app, [
      {
        at: Date.parse(`${FRIDAY}T09:00`),
        title: 'Due today: $500.00',
        body: 'Ali, Cem, Ece and 2 others',
      },
    ]);
  });

  it('goes when another phone takes the payment', async () => {
    const app = await launchWithOneReminder();

    await enterPayment(await app.otherPhone(), {
      customerId: ali.id,
      amount: 50_000,
    });

    await expectScheduled(app, []);
  });

  it('follows the language', async () => {
    const app = await launchWithOneReminder();

    await updateSettings((await app.otherPhone()).account.db, {
      language: 'tr',
    });

    await expectScheduled(app, [{title: 'Bugün vadesi gelen: $500,00'}]);
  });

  it('is redone without waiting for a timer when the user leaves the app', async () => {
    const app = await launchWithOneReminder();
    await app.press(/Ali Demir/);
    await app.press('Add payment');
    await app.press('Save');
    await app.see('Payment saved');

    app.device.setInFront(false);
    await new Promise(resolve => setImmediate(resolve));

    expect(app.services.notifications.scheduled).toEqual([]);
  });

  it('is scheduled again when the user comes back to the app', async () => {
    const app = await launchWithOneReminder();
    app.device.setInFront(false);
    app.services.notifications.scheduled = [];

    app.device.setInFront(true);

    await expectScheduled(app, [{title: 'Due today: $500.00'}]);
  });

  it('that Android has yet to show outlasts opening the app at 09:05', async () => {
    let time = '08:00';
    const jobs = [TODAY, FRIDAY].map(dueDate =>
      aJob({customerId: ali.id, dueDate}),
    );
    const app = await launchApp({
      book: {customers: [ali], jobs},
      now: () => Date.parse(`${TODAY}T${time}`),
    });
    const both = [{id: `due-${TODAY}`}, {id: `due-${FRIDAY}`}];
    await expectScheduled(app, both);
    // Friday's comes back once they have been scheduled again.
    app.services.notifications.scheduled.pop();

    time = '09:05';
    app.device.setInFront(true);

    await expectScheduled(app, both);
  });

  it('is cancelled at sign-out', async () => {
    const app = await launchWithOneReminder();
    await app.press('Settings');
    await app.press('Sign out');
    await app.see('Cancel');

    await app.press('Sign out');

    await expectScheduled(app, []);
  });

  it('is cancelled when the server ends the session', async () => {
    const app = await launchWithOneReminder();

    await (
      await app.otherPhone()
    ).client.deleteAccount({password: app.login.password});

    await expectScheduled(app, []);
  });
});

describe('permission', () => {
  it('is not asked for while there is nothing to remind of', async () => {
    const leftOver = {id: 'old'};
    const app = await launch({customers: [ali]}, ({notifications}) =>
      notifications.scheduled.push(leftOver),
    );
    await expectScheduled(app, []);

    expect(app.services.notifications.status).toBe('notAsked');
  });

  it('is asked for with the first reminder', async () => {
    const app = await launchWithOneReminder();

    expect(app.services.notifications.status).toBe('granted');
  });
});

describe('exact alarms', () => {
  const withAVisit = {
    customers: [{...ali, nextAppointmentAt: instantAt(FRIDAY, '14:30')}],
  };
  const inexact = ({notifications}) => (notifications.isExact = false);

  it('are offered with the first visit', async () => {
    const app = await launch(withAVisit, inexact);

    await app.press('Allow alarms');

    await waitFor(() => expect(app.services.notifications.isExact).toBe(true));
  });

  it('are not offered again after a restart', async () => {
    const app = await launch(withAVisit, inexact);
    await app.press('Not now');

    const restarted = await app.restart();

    await restarted.see('Ali Demir');
    expect(restarted.queryByText('Allow alarms')).toBeNull();
  });
});

describe('a tap', () => {
  it('opens the customer when it starts the app', async () => {
    const app = await launch(dueOnFriday, ({notifications}) =>
      notifications.tap({customerId: ali.id}),
    );

    await app.findByLabelText('Balance: $500.00');
  });

  it('opens the day when it starts the app', async () => {
    const app = await launch(dueOnFriday, ({notifications}) =>
      notifications.tap({day: FRIDAY}),
    );

    expect(await app.findByLabelText(/March 12, 2027/)).toBeSelected();
  });

  it("opens the day's list for a morning's visits", async () => {
    const regularJobs = [aRegularJob({customerId: ali.id, plannedDay: FRIDAY})];

    const app = await launch(
      {customers: [ali], regularJobs},
      ({notifications}) => notifications.tap({visitsOn: FRIDAY}),
    );

    await app.findByRole('heading', {name: 'The day’s list'});
    expect(await app.findByText('Ali Demir')).toBeVisible();
  });

  it('opens the day from whatever screen is in front', async () => {
    const app = await launch(dueOnFriday);
    await app.press(/Ali Demir/);

    app.services.notifications.tap({day: FRIDAY});

    expect(await app.findByLabelText(/March 12, 2027/)).toBeSelected();
  });
});
