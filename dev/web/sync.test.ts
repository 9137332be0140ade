import {deleteRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {describe, expect, it} from 'vitest';

import {balanceOn, enterPayment} from '../client/testEntries';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

it("shows a phone's payment without a reload", async () => {
  const {tab, phone, customerId} = await panel.openDebtor();

  await enterPayment(phone, {customerId, amount: 20_000});

  await expect.poll(tab.balance).toBe('$300.00');
});

it('sends its payment to the phone', async () => {
  const {tab, phone, customerId} = await panel.openDebtor();

  await tab.enter('Add payment', {Amount: '200'});

  await expect.poll(() => balanceOn(phone, customerId)).toBe(30_000);
});

describe('a payment entered offline', () => {
  async function payOffline() {
    const desk = await panel.openDebtor();
    await desk.tab.goOffline();
    await desk.tab.enter('Add payment', {Amount: '200'});
    return desk;
  }

  it('is listed as waiting', async () => {
    const {tab} = await payOffline();

    await tab.click('Offline');

    await expect
      .poll(tab.text)
      .toContain('Waiting to be sent Payment Oya Er · $200.00');
  });

  it('is still shown after a reload with no connection', async () => {
    const {tab} = await payOffline();

    await tab.page.reload();

    await expect.poll(tab.balance).toBe('$300.00');
  });

  it('reaches the phone after a reload and reconnecting', async () => {
    const {tab, phone, customerId} = await payOffline();

    await tab.page.reload();
    await tab.goOnline();

    await expect.poll(() => balanceOn(phone, customerId)).toBe(30_000);
  });

  it('is sent by the next tab when its own was closed', async () => {
    const {tab, phone, customerId} = await payOffline();
    await tab.page.close();

    await tab.goOnline();
    await tab.openAnother('/');

    await expect.poll(() => balanceOn(phone, customerId)).toBe(30_000);
  });

  it('can bring back a customer whom the phone deleted meanwhile', async () => {
    const {tab, phone, customerId} = await payOffline();
    await deleteRecord(phone.account.db, 'customers', customerId);
    await tab.goOnline();

    await tab.click('Customers');
    await tab.click('Bring the customer back');

    await expect.poll(() => balanceOn(phone, customerId)).toBe(30_000);
  });
});

describe('two tabs', () => {
  it("show each other's entries with no connection", async () => {
    const {tab} = await panel.openDebtor();
    const other = await tab.openAnother(tab.page.url());
    await tab.goOffline();

    await tab.enter('Add payment', {Amount: '200'});
    await other.enter('Add payment', {Amount: '50'});

    await expect
      .poll(() => Promise.all([tab.balance(), other.balance()]))
      .toEqual(['$250.00', '$250.00']);
  });

  it('stay signed in when both renew the session at once', async () => {
    const {tab, phone, customerId} = await panel.openDebtor();
    const other = await tab.openAnother(tab.page.url());

    for (let round = 0; round < 3; round++)
      await Promise.all([tab.page.reload(), other.page.reload()]);
    await tab.enter('Add payment', {Amount: '200'});
    await other.enter('Add payment', {Amount: '50'});

    await expect.poll(() => balanceOn(phone, customerId)).toBe(25_000);
  });

  it('both leave the account when one signs out', async () => {
    const {tab} = await panel.openDebtor();
    const other = await tab.openAnother('/');
    await other.waitFor('Oya Er');

    await tab.signOut();

    await expect.poll(() => other.page.url()).toContain('/sign-in');
  });
});
