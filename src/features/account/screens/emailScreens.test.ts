import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {codeIn} from '@ustapad/dev/server/codeIn';

async function enterCodeSentTo(app, email) {
  await app.see('Code from the email');
  await app.fill(
    'Code from the email',
    codeIn(await app.server.lastMailTo(email)),
  );
  await app.press('Confirm');
}

async function askToChange(app, email, password = app.login.password) {
  await app.press('Confirm or correct it');
  await app.press('Wrong address? Change it');
  await app.fill('New email', email);
  await app.fill('Password', password);
  await app.press('Send code');
}

it('shows the address on Customers until its code is entered', async () => {
  const app = await launchApp({unconfirmed: true});
  await app.see(new RegExp(`Is ${app.login.email} your email`));

  await app.press('Confirm or correct it');
  await enterCodeSentTo(app, app.login.email);

  await app.see('No customers yet');
  await app.seeNo('Confirm or correct it');
});

it('does not ask about the address while offline', async () => {
  const app = await launchApp({unconfirmed: true});
  await app.see('Confirm or correct it');

  app.device.setOnline(false);

  await app.seeNo('Confirm or correct it');
});

it('corrects the address, and knows it offline after a restart', async () => {
  const app = await launchApp({unconfirmed: true});
  await askToChange(app, 'corrected@example.com');
  await enterCodeSentTo(app, 'corrected@example.com');
  await app.see('Email changed');

  app.device.setOnline(false);
  const restarted = await app.restart();
  await restarted.press('Settings');

  await restarted.see('corrected@example.com');
});

it('blames only the password when a change is refused', async () => {
  const app = await launchApp({unconfirmed: true});

  await askToChange(app, 'other@example.com', 'not the password');

  await app.see('The password is wrong.');
});
