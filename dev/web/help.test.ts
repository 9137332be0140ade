import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite({
  operator: {name: 'Brook Ltd', email: 'help@brook.test', backupDays: 14},
});

it.each(['Privacy policy', 'Deleting your account'])(
  'opens "%s" from Sign-in, past the service worker',
  async name => {
    const tab = await panel.openTab();
    await tab.page.goto('/');
    await tab.page.waitForFunction(() => navigator.serviceWorker.controller);
    const opening = tab.page.context().waitForEvent('page');

    await tab.click(name);

    expect(await (await opening).innerText('h1')).toBe(name);
  },
);

it('lets someone without the app delete their account', async () => {
  const phone = await panel.newPhone();
  const tab = await panel.openTab();
  await tab.page.goto('/delete-account');

  await tab.click('sign in to your account page');
  await tab.signIn(phone.login);
  await tab.click('Delete account');
  await tab.type(`${phone.login.password}{Enter}`);
  await tab.page.waitForURL('/sign-in');

  await expect(phone.client.authApi.login(phone.login)).rejects.toThrow(
    'wrong_credentials',
  );
});

it('unfolds a help topic while offline', async () => {
  const {tab} = await panel.openDesk();
  await tab.goOffline();
  await tab.page.goto('/settings/help');

  await tab.page.getByText('Fixing a mistake').click();

  await expect.poll(tab.text).toContain('Settings › Recently deleted');
});

it("remembers the operator's email for when there is no connection", async () => {
  const {tab} = await panel.openDesk('/settings/help');
  await tab.waitFor('help@brook.test');

  await tab.goOffline();
  await tab.page.reload();

  expect(
    await tab.page
      .getByRole('link', {name: 'Write to us'})
      .getAttribute('href'),
  ).toBe('mailto:help@brook.test');
});
