import {expect, it} from 'vitest';

import {callApi, newEmail} from '../server/HttpDevice';
import {localGoogle} from '../server/localGoogle';
import {PanelSuite} from './harness/PanelSuite';
import {seriousFindings} from './harness/seriousFindings';

const panel = new PanelSuite({google: localGoogle});

/** Google's script is answered inside the browser, by a button that hands over a locally signed token. */
async function continueWithGoogle(email: string) {
  const credential = await panel.server.signGoogleToken({email});
  const body = `window.google = {accounts: {id: {
    initialize({callback}) { this.callback = callback; },
    renderButton(parent) {
      const button = Object.assign(document.createElement('button'), {textContent: 'Google'});
      button.onclick = () => this.callback({credential: '${credential}'});
      parent.replaceChildren(button);
    },
  }}};`;
  const tab = await panel.openTab({serviceWorkers: 'block'});
  await tab.page.route('https://accounts.google.com/**', route =>
    route.fulfill({contentType: 'text/javascript', body}),
  );
  await tab.page.goto('/');
  await tab.click('Google');
  return tab;
}

/** Signing in with Google makes a new account if there is none. */
async function googleAccountId(email: string) {
  const idToken = await panel.server.signGoogleToken({email});
  const {body} = await callApi(panel.server.url, 'POST /auth/google', {
    idToken,
    deviceName: 'Test',
  });
  return body.account.id;
}

it('opens a new account with Google', async () => {
  const tab = await continueWithGoogle(newEmail());

  await expect.poll(tab.text).toContain('No customers yet');
});

it('joins Google to a password account after asking for the password', async () => {
  const {login} = await panel.newPhone();
  const tab = await continueWithGoogle(login.email);
  await tab.page.getByRole('dialog').waitFor();
  expect(await seriousFindings(tab, 'dialog')).toEqual([]);

  await tab.type(`${login.password}{Enter}`);

  await expect.poll(tab.text).toContain('No customers yet');
});

it('deletes an account that has no password with Google as the proof', async () => {
  const email = newEmail();
  const id = await googleAccountId(email);
  const tab = await continueWithGoogle(email);
  await tab.click('Settings');
  await tab.click('Account');
  await tab.waitFor(/You sign in with Google/);

  await tab.click('Delete account');
  expect(await seriousFindings(tab, 'dialog')).toEqual([]);
  await tab.click('Google');

  await expect.poll(() => tab.page.url()).toContain('/sign-in');
  expect(await googleAccountId(email)).not.toBe(id);
});
