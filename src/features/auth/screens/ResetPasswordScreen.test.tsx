import {waitFor} from '@testing-library/react-native';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

async function askForCode() {
  const app = await launchApp({signedOut: true});
  await app.fill('Email', app.login.email);
  await app.press('Forgot password?');
  await app.press('Send code');
  return app;
}

function mailedCode(app) {
  return waitFor(async () => {
    const mail = await app.server.lastMailTo(app.login.email);
    expect(mail.subject).toContain('reset');
    return mail.text.match(/\d{8}/)[0];
  });
}

async function setPassword(app, code) {
  await app.fill('Code from the email', code);
  await app.fill('New password', 'a brand new password');
  await app.press('Set new password');
}

it('signs in once the emailed code has set a new password', async () => {
  const app = await askForCode();

  await setPassword(app, await mailedCode(app));

  await app.see('Your password has been changed');
  await app.see('Customers');
});

it('shows a wrong code beside its field', async () => {
  const app = await askForCode();

  await setPassword(app, '00000000');

  await app.see('This code is wrong or has expired.');
  const withOldPassword = await app.otherPhone();
  expect(withOldPassword.account.email).toBe(app.login.email);
});

it('says when a new code could not be sent', async () => {
  const app = await askForCode();
  await app.see('Code from the email');
  app.device.setOnline(false);

  await app.press('Send a new code');

  await app.see(/The server cannot be reached/);
});

it('takes a code after the app has restarted', async () => {
  const first = await askForCode();
  await first.see('Code from the email');
  const code = await mailedCode(first);
  const app = await first.restart();

  await app.fill('Email', app.login.email);
  await app.press('Forgot password?');
  await app.press('I have a code');
  await setPassword(app, code);

  await app.see('Customers');
});
