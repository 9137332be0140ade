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
