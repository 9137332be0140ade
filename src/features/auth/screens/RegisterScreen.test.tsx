import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

async function register(app, email, password) {
  await app.press('Create an account');
  await app.fill('Email', email);
  await app.fill('Password', password);
  await app.press('Create account');
}

it('leads to Customers', async () => {
  const app = await launchApp({signedOut: true});

  await register(app, 'new@example.com', 'a long password');

  await app.see('Customers');
});

it('refuses a short password', async () => {
  const app = await launchApp({signedOut: true});

  await register(app, 'short@example.com', 'short');

  await app.see('Use at least 8 characters.');
});

it('says when the email already has an account', async () => {
  const app = await launchApp({signedOut: true});

  await register(app, app.login.email, 'a long password');

  await app.see(/This email already has an account/);
});

it('refuses what cannot be an address', async () => {
  const app = await launchApp({signedOut: true});

  await register(app, 'ali@gmail', 'a long password');

  await app.see(/Enter an email address such as/);
});

it.each([
  ['Yes, correct it', 'ali@gmail.com'],
  ['No, mine is right', 'ali@gmail.con'],
])('asks about a likely slip, and “%s” registers %s', async (answer, email) => {
  const app = await launchApp({signedOut: true});
  await register(app, 'ali@gmail.con', 'a long password');

  await app.press(answer);
  await app.press('Create account');

  await app.see(new RegExp(`Is ${email} your email`));
});
