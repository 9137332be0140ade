import {expect, it} from 'vitest';

import {codeIn} from '../server/codeIn';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();
const password = 'a long password';

async function register(email) {
  const tab = await panel.openTab();
  await tab.page.goto('/');
  await tab.click('Create an account');
  await tab.waitFor('Create your account');
  await tab.fill({Email: email, Password: password});
  await tab.click('Create account');
  return tab;
}

async function enterNewestCode(tab) {
  await tab.waitFor('Code from the email');
  await tab.fill({'Code from the email': codeIn(panel.server.mails.at(-1))});
  await tab.click('Confirm');
}

it('asks about a likely slip before registering', async () => {
  const tab = await register('oya@gmail.con');

  await tab.click('Yes, correct it');
  await tab.click('Create account');

  await expect.poll(tab.text).toContain('Is oya@gmail.com your email?');
});

it('stops asking about the address once a new code confirms it', async () => {
  const tab = await register('right@example.com');
  await tab.click('Confirm or correct it');
  await tab.click('Send a new code');
  await tab.waitFor('A new code is on its way');

  await enterNewestCode(tab);

  await tab.waitFor('Email confirmed');
  expect(await tab.text()).not.toContain('Confirm or correct it');
});

it('corrects a mistyped address', async () => {
  const tab = await register('mistyped@example.com');
  await tab.click('Confirm or correct it');
  await tab.click('Wrong address? Change it');
  await tab.fill({'New email': 'meant@example.com', Password: password});
  await tab.click('Send code');

  await enterNewestCode(tab);

  await tab.waitFor('Email changed');
  expect(await tab.text()).toContain('meant@example.com');
  expect(await tab.text()).not.toContain('mistyped@example.com');
});
