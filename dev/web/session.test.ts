import {readFile} from 'node:fs/promises';

import {expect, it} from 'vitest';

import {leftInBrowser} from './harness/leftInBrowser';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it('shows a wrong password beside the field', async () => {
  const tab = await panel.openTab();
  await tab.page.goto('/');

  await tab.signIn({
    email: 'nobody@ustapad.test',
    password: 'not the password',
  });

  await expect.poll(tab.text).toContain('The email or password is wrong.');
});

it('greets a Turkish browser in Turkish', async () => {
  const tab = await panel.openTab({locale: 'tr-TR'});

  await tab.page.goto('/');

  await expect.poll(tab.text).toContain('Telefonunuzdaki hesabı kullanın.');
});

it('signs in with a new password after a mailed code', async () => {
  const {login} = await panel.newPhone();
  const tab = await panel.openTab();
  await tab.page.goto('/sign-in');
  await tab.fill({Email: login.email});
  await tab.click('Forgot password?');
  await tab.click('Send code');
  await expect.poll(() => panel.server.mails.at(-1).subject).toContain('reset');

  const [code] = /\d{8}/.exec(panel.server.mails.at(-1).text)!;
  await tab.fill({
    'Code from the email': code,
    'New password': 'another long password',
  });
  await tab.click('Set new password');

  await expect.poll(tab.text).toContain('No customers yet');
});

it('keeps the refresh token in a cookie that scripts cannot read', async () => {
  const {tab} = await panel.openDesk();

  expect(await tab.page.context().cookies()).toMatchObject([
    {httpOnly: true, sameSite: 'Strict'},
  ]);
});

it('leaves nothing of the account behind at sign-out', async () => {
  const {tab, phone} = await panel.openDebtor();
  const traces = [
    'Oya Er',
    phone.account.id,
    phone.login.email,
    'ustapad_session',
  ];
  const found = async () =>
    leftInBrowser(tab).then(left =>
      traces.filter(trace => left.includes(trace)),
    );
  expect(await found()).toEqual(traces);

  await tab.signOut();

  await expect.poll(found).toEqual([]);
});

it('deletes the database itself at sign-out, also with a second tab open', async () => {
  const {tab} = await panel.openDebtor();
  const other = await tab.openAnother(tab.page.url());
  await expect.poll(other.text).toContain('Oya Er');
  await other.page.evaluate(() => {
    indexedDB.open('ustapad').onsuccess = ({target: {result}}) => {
      result
        .transaction('photos', 'readwrite')
        .objectStore('photos')
        .put('a stray row', 'stray');
      result.close();
    };
  });
  await expect.poll(() => leftInBrowser(tab)).toContain('a stray row');

  await tab.signOut();

  await expect.poll(() => leftInBrowser(tab)).not.toContain('a stray row');
});

it('drops the cookie of an offline sign-out once the connection returns', async () => {
  const {tab} = await panel.openDesk();
  await tab.goOffline();
  await tab.signOut();

  await tab.goOnline();

  await expect.poll(() => tab.page.context().cookies()).toEqual([]);
});

it('warns that signing out would lose an unsent edit', async () => {
  const {tab} = await panel.openDebtor();
  await tab.goOffline();
  await tab.enter('Add payment');

  await tab.click('Sign out');

  await expect.poll(tab.text).toContain('1 change has not reached the server.');
});

it('says that a new password signs the other devices out', async () => {
  const {tab} = await panel.openDesk('/settings/account');

  await tab.click('Change password');

  await expect.poll(tab.text).toContain('other devices will be signed out');
});

it('goes to Sign-in when the phone signs this browser out', async () => {
  const {tab, phone} = await panel.openDesk();
  const {devices} = await phone.account.api.devices();

  await phone.account.api.signOutDevice(
    devices.find(({name}) => name.startsWith('Chrome'))!.id,
  );
  await tab.page.reload();

  await expect.poll(tab.text).toContain('This device was signed out');
});

async function openWaitingBookOptions() {
  const {tab, phone} = await panel.openDebtor();
  await phone.account.api.changePassword({
    currentPassword: phone.login.password,
    newPassword: 'another long password',
  });
  await tab.click("Can't sign in?");
  return tab;
}

it('downloads a waiting book as a backup', async () => {
  const tab = await openWaitingBookOptions();

  const path = await tab.download('Download backup');

  expect(await readFile(path, 'utf8')).toContain('Oya Er');
});

it('moves a waiting book into a new account', async () => {
  const tab = await openWaitingBookOptions();

  await tab.click('Move to a new account');
  await tab.fill({
    Email: 'moved@example.com',
    'New password': 'a third long password',
  });
  await tab.click('Create account');

  await expect.poll(tab.text).toContain('Oya Er');
});

it('erases a waiting book', async () => {
  const tab = await openWaitingBookOptions();

  await tab.click('Erase from this device');
  await tab.click('Erase');

  await expect.poll(tab.text).not.toContain('Your session has ended');
  await expect.poll(() => leftInBrowser(tab)).not.toContain('Oya Er');
});

it('asks for HTTPS where the browser gives no secure context', async () => {
  const tab = await panel.openTab();
  await tab.page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', {value: false}),
  );

  await tab.page.goto('/');

  await expect.poll(tab.text).toContain('Ustapad needs a secure connection');
});
