import {expect, it} from 'vitest';

import {balanceOn, namesOn} from '../client/testEntries';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

const aFile = (name: string, text: string) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

it('changes words and numbers to Turkish at once', async () => {
  const {tab} = await panel.openDebtor();

  for (const button of ['Settings', 'Türkçe', 'Müşteriler'])
    await tab.click(button);

  await expect.poll(tab.text).toContain('Toplam alacak $500,00');
});

it('sends business details to the phone', async () => {
  const {tab, phone} = await panel.openDesk('/settings');

  await tab.enter('Edit', {'Business name': 'Er Tesisat'});

  await expect.poll(() => phone.shown.settings.businessName).toBe('Er Tesisat');
});

it('sets a business up from the card, and takes the card away', async () => {
  const {tab, phone} = await panel.openDesk();
  await tab.click('Set up');
  await tab.field('Country').pressSequentially('Turkey');

  await tab.click('Save');

  await expect
    .poll(() => phone.shown.settings)
    .toMatchObject({country: 'TR', currency: '₺'});
  expect(await tab.text()).not.toContain('Set up your business');
});

it('starts with lira in an English browser in Istanbul', async () => {
  const tab = await panel.openTab({timezoneId: 'Europe/Istanbul'});
  await tab.page.goto('/register');
  await tab.fill({Email: 'usta@example.com', Password: 'a long password'});

  await tab.click('Create account');

  await expect.poll(tab.text).toContain('currency (₺)');
});

it('inserts a placeholder at the cursor, and previews it for a real customer', async () => {
  const {tab} = await panel.openDebtor();
  for (const button of ['Settings', 'Templates', 'New template'])
    await tab.click(button);
  await tab.type('Short{Tab}Dear !{ArrowLeft}');

  await tab.click('Customer name');
  await tab.type(', hello');

  await expect.poll(tab.text).toContain('Dear Oya Er, hello!');
});

it('imports a spreadsheet with its balances', async () => {
  const {tab} = await panel.openDesk('/settings/import');

  await tab
    .field('Choose a file')
    .setInputFiles(aFile('defter.csv', 'Ad;Bakiye\nIşıl Güneş;1.250,50'));
  await tab.click('Import 1 customer');
  await tab.click('See customers');

  await expect
    .poll(tab.rows)
    .toEqual([expect.stringMatching(/Işıl Güneş .* \$1,250\.50/)]);
});

it('undoes an import of pasted cells', async () => {
  const {tab, phone} = await panel.openDesk('/settings/import');
  await tab.fill({'Or paste cells': 'Name\tBalance\nIvy Hale\t40'});
  await tab.click('Read the pasted cells');
  await tab.click('Import 1 customer');
  await expect.poll(() => namesOn(phone)).toEqual(['Ivy Hale']);

  await tab.click('Undo the import');

  await expect.poll(() => namesOn(phone)).toEqual([]);
});

it('replaces the book with a downloaded backup, on the phone too', async () => {
  const {tab, phone, customerId} = await panel.openDebtor();
  const settings = await tab.openAnother('/settings/backup');
  const backup = await settings.download('Download backup');
  await tab.enter('Add payment');
  await expect.poll(() => balanceOn(phone, customerId)).toBe(0);

  await settings.field('Choose a backup file').setInputFiles(backup);
  await settings.click('Replace');
  await settings.fill({'Type REPLACE to confirm': 'REPLACE'});
  await settings.click('Restore');

  await expect.poll(() => balanceOn(phone, customerId)).toBe(50_000);
});

it('says why a file cannot be restored', async () => {
  const {tab} = await panel.openDesk('/settings/backup');

  await tab
    .field('Choose a backup file')
    .setInputFiles(aFile('other.json', '{"hello": 1}'));

  await expect.poll(tab.text).toMatch(/This file is not an? Ustapad backup/);
});

it('signs a phone out from the list of devices', async () => {
  const {tab, phone} = await panel.openDesk('/settings/account');
  const {api} = phone.account;

  await tab.page
    .getByRole('listitem')
    .filter({hasText: 'Stand-in phone'})
    .getByRole('button')
    .click();
  await tab.waitFor('Device signed out');

  await expect(api.details()).rejects.toThrow('session_ended');
});

it('gives the browser a name that other devices see', async () => {
  const {tab, phone} = await panel.openDesk('/settings/account');

  await tab.enter('Rename', {'Device name': 'Office'});

  await expect
    .poll(async () => (await phone.account.api.devices()).devices)
    .toContainEqual(expect.objectContaining({name: 'Office'}));
});

it('changes the password', async () => {
  const {tab, phone} = await panel.openDesk('/settings/account');
  const login = {...phone.login, password: 'another long password'};

  await tab.enter('Change password', {
    'Current password': phone.login.password,
    'New password': login.password,
  });

  await expect(phone.client.authApi.login(login)).resolves.toHaveProperty(
    'accessToken',
  );
});

it('offers no way to write when the operator has given no address', async () => {
  const {tab} = await panel.openDesk('/settings/general');
  const answered = tab.page.waitForResponse('/operator');

  await tab.click('Help');
  await answered;
  await tab.waitFor('Still stuck?');

  expect(await tab.text()).not.toContain('Write to us');
});

it('deletes the account after asking for the password', async () => {
  const {tab, phone} = await panel.openDesk('/settings/account');

  await tab.click('Delete account');
  await tab.type(`${phone.login.password}{Enter}`);
  await tab.page.waitForURL('/sign-in');

  await expect(phone.client.authApi.login(phone.login)).rejects.toThrow(
    'wrong_credentials',
  );
});
