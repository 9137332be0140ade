import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

async function continueAs(app, email) {
  app.services.googleSignIn.result = await app.server.signGoogleToken({email});
  await app.press('Continue with Google');
}

it('signs a new Google user in', async () => {
  const app = await launchApp({signedOut: true});

  await continueAs(app, 'google@example.com');

  await app.see('Customers');
});

it('joins a password account once its password is given', async () => {
  const app = await launchApp({signedOut: true});
  await continueAs(app, app.login.email);
  await app.see("Confirm it's you");

  await app.fill('Password', app.login.password);
  await app.press('Link and sign in');

  await app.see('Customers');
});

it('says so when Google fails', async () => {
  const app = await launchApp({signedOut: true});
  app.services.googleSignIn.result = new Error('Play services are missing');

  await app.press('Continue with Google');

  await app.see(/Google could not confirm who you are/);
});

it('is hidden in a build without Google client ids', async () => {
  const app = await launchApp({
    signedOut: true,
    prepare: ({googleSignIn}) => (googleSignIn.isAvailable = false),
  });

  expect(app.queryByText('Continue with Google')).toBeNull();
});
