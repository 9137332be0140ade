import {aCustomer} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const book = {customers: [aCustomer({name: 'Maria Lopez'})]};

async function signIn(app, {email, password} = app.login) {
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.press('Sign in');
}

async function signOutFromAnotherPhone(app) {
  const {api} = (await app.otherPhone()).account;
  const {devices} = await api.devices();
  await api.signOutDevice(devices.find(device => !device.isCurrent).id);
}

it("opens the account's book", async () => {
  const app = await launchApp({signedOut: true, book});

  await signIn(app);

  await app.see('Maria Lopez');
});

it('shows wrong credentials inline and keeps the email', async () => {
  const app = await launchApp({signedOut: true});

  await signIn(app, {...app.login, password: 'not the password'});

  await app.see('The email or password is wrong.');
  expect(app.getByLabelText('Email')).toHaveDisplayValue(app.login.email);
});

it('offers to try again when the server cannot be reached', async () => {
  const app = await launchApp({signedOut: true, book});
  app.device.setOnline(false);
  await signIn(app);
  await app.see(/The server cannot be reached/);

  app.device.setOnline(true);
  await app.press('Try again');

  await app.see('Maria Lopez');
});

it('switches to Turkish at once', async () => {
  const app = await launchApp({signedOut: true});

  await app.press('Türkçe');

  await app.see('Giriş yap');
});

it('is skipped when a session exists, also offline', async () => {
  const app = await launchApp({book});
  app.device.setOnline(false);

  const reopened = await app.restart();

  await reopened.see('Maria Lopez');
});

it('says why the book is gone when another phone has signed this one out', async () => {
  const app = await launchApp({book});

  await signOutFromAnotherPhone(app);

  await app.see(/This device was signed out from your list of devices/);
  expect(app.getByLabelText('Email')).toHaveDisplayValue(app.login.email);
});

async function openWaitingBookOptions() {
  const app = await launchApp({book});
  await (
    await app.otherPhone()
  ).account.api.changePassword({
    currentPassword: app.login.password,
    newPassword: 'another long password',
  });
  await app.see(/Your book and unsent changes are waiting/);
  await app.press("Can't sign in?");
  return app;
}

it('moves a waiting book into a new account', async () => {
  const app = await openWaitingBookOptions();

  await app.press('Move to a new account');
  await app.fill('Email', 'moved@example.com');
  await app.fill('New password', 'a third long password');
  await app.press('Create account');

  await app.see('Maria Lopez');
});

it('asks about a mistyped address before it moves a book there', async () => {
  const app = await openWaitingBookOptions();

  await app.press('Move to a new account');
  await app.fill('Email', 'moved@gmail.con');
  await app.fill('New password', 'a third long password');
  await app.press('Create account');

  await app.see(/Did you mean/);
});

it('saves a waiting book as a backup', async () => {
  const app = await openWaitingBookOptions();

  await app.press('Save backup');

  await app.see('Backup saved');
});
