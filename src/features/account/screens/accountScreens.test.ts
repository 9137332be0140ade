import {AuthApi} from '@ustapad/core/data/api/AuthApi';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

async function launchAsGoogleUser(email, row) {
  const app = await launchApp({signedOut: true});
  app.services.googleSignIn.result = await app.server.signGoogleToken({email});
  await app.press('Continue with Google');
  await app.press('Settings');
  await app.press(row);
  return app;
}

/** Signing in with Google makes a new account if there is none. */
async function googleAccountId(app, email) {
  const idToken = await app.server.signGoogleToken({email});
  const {account} = await new AuthApi(app.device.platform).google({idToken});
  return account.id;
}

async function expectOldLoginToWork(app) {
  expect((await app.otherPhone()).account.email).toBe(app.login.email);
}

describe('changing the password', () => {
  it('stops the old password from working', async () => {
    const app = await launchSettings('Change password');
    await app.fill('Current password', app.login.password);
    await app.fill('New password', 'another long password');

    await app.press('Save');

    await app.see('Password changed');
    await expect(app.otherPhone()).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });

  it('refuses a wrong current password', async () => {
    const app = await launchSettings('Change password');
    await app.fill('Current password', 'a guess');
    await app.fill('New password', 'another long password');

    await app.press('Save');

    await app.see(/password is wrong/);
    await expectOldLoginToWork(app);
  });

  it('tells a Google user how to add one', async () => {
    const app = await launchAsGoogleUser('ada@example.com', 'Change password');

    await app.see(/You sign in with Google/);
  });
});

describe('signed-in devices', () => {
  it('sends a device that is signed out back to Sign-in', async () => {
    const lost = await launchApp();
    const app = await launchSettings('Signed-in devices', {login: lost.login});

    await app.press('Sign out: Stand-in phone');

    await app.see('Device signed out');
    await lost.see(/This device was signed out/);
  });

  it('lets this device be renamed offline', async () => {
    const app = await launchApp();
    await app.server.setConditions({offline: true});
    await app.press('Settings');
    await app.press('Signed-in devices');

    await app.press('Rename: Stand-in phone');
    await app.fill('Device name', 'Van');
    await app.press('Save');

    await app.see('Van');
  });

  it('can be asked for again once the server is back', async () => {
    const app = await launchApp();
    await app.server.setConditions({offline: true});
    await app.press('Settings');
    await app.press('Signed-in devices');
    await app.see(/The server cannot be reached/);
    await app.server.setConditions({});

    await app.press('Try again');

    await app.seeNo(/The server cannot be reached/);
  });
});

describe('deleting the account', () => {
  it('removes it from the server and the phone, given its password', async () => {
    const app = await launchSettings('Delete account');
    await app.fill('Password', app.login.password);

    await app.press('Delete for good');

    await app.see('Your account has been deleted');
    expect([...app.device.disk.entries.keys()]).toEqual([]);
    await expect(app.otherPhone()).rejects.toMatchObject({
      code: 'wrong_credentials',
    });
  });

  it('refuses a wrong password', async () => {
    const app = await launchSettings('Delete account');
    await app.fill('Password', 'a guess');

    await app.press('Delete for good');

    await app.see(/password is wrong/);
    await expectOldLoginToWork(app);
  });

  it("takes Google's word for a Google user", async () => {
    const app = await launchAsGoogleUser('ben@example.com', 'Delete account');
    const id = await googleAccountId(app, 'ben@example.com');

    await app.press('Confirm with Google and delete');

    await app.see('Your account has been deleted');
    expect([...app.device.disk.entries.keys()]).toEqual([]);
    expect(await googleAccountId(app, 'ben@example.com')).not.toBe(id);
  });

  it('refuses another Google account', async () => {
    const app = await launchAsGoogleUser('cy@example.com', 'Delete account');
    const id = await googleAccountId(app, 'cy@example.com');
    app.services.googleSignIn.result = await app.server.signGoogleToken({
      email: 'someone.else@example.com',
    });

    await app.press('Confirm with Google and delete');

    await app.see(/Google could not confirm who you are/);
    expect(await googleAccountId(app, 'cy@example.com')).toBe(id);
  });
});
