import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';
import type {Browser, BrowserContextOptions} from 'playwright-core';
import {afterAll, beforeAll, expect, inject, onTestFinished} from 'vitest';

import {launchChromium} from '../../browser/launchChromium';
import {enterCustomer, enterJob} from '../../client/testEntries';
import {TestPhone} from '../../client/TestPhone';
import {HttpDevice, TEST_PASSWORD} from '../../server/HttpDevice';
import {pushBook} from '../../server/pushBook';
import type {
  StandInServer,
  StandInServerOptions,
} from '../../server/standInServer';
import {servePanel} from './servePanel';
import {Tab} from './Tab';

// Chromium itself logs each request that fails, also one that a test makes fail.
const PROVOKED =
  /^Failed to load resource: (net::ERR_INTERNET_DISCONNECTED|.* status of (401|409|410|502))/;

/** One account, signed in on a phone and in a tab. */
export interface Desk {
  tab: Tab;
  phone: TestPhone;
}

/** Gives a test file a server and a browser. Any console error fails the test that caused it. */
export class PanelSuite {
  server!: StandInServer;
  private browser!: Browser;

  constructor(options?: StandInServerOptions) {
    beforeAll(async () => {
      [this.server, this.browser] = await Promise.all([
        servePanel(inject('panelFolder'), options),
        launchChromium(),
      ]);
    });
    afterAll(() => this.browser.close().then(this.server.close));
  }

  /** In a new browser profile, signed out. */
  async openTab(options: BrowserContextOptions = {}): Promise<Tab> {
    const context = await this.browser.newContext({
      baseURL: this.server.url,
      locale: 'en-US',
      viewport: {width: 1440, height: 900},
      ...options,
    });
    const errors: string[] = [];
    context.on('weberror', event => errors.push(event.error().message));
    context.on(
      'console',
      message => message.type() === 'error' && errors.push(message.text()),
    );
    onTestFinished(async () => {
      await context.close();
      expect(errors.filter(error => !PROVOKED.test(error))).toEqual([]);
    });
    return new Tab(await context.newPage());
  }

  async newPhone(book: readonly Change[] = []): Promise<TestPhone> {
    const device = await HttpDevice.register(this.server.url);
    const {id, email} = device.session.account;
    await this.server.store.accounts.setConfirmedEmail(id, email);
    await pushBook(device, book);
    const phone = await TestPhone.signIn(
      {apiUrl: this.server.url},
      {email, password: TEST_PASSWORD},
    );
    onTestFinished(() => phone.client.stop());
    return phone;
  }

  async signIn(phone: TestPhone, path = '/'): Promise<Tab> {
    const tab = await this.openTab();
    await tab.page.goto(path);
    await tab.signIn(phone.login);
    await tab.waitFor(/^(Synced|Eşitlendi)$/);
    return tab;
  }

  async openDesk(path = '/', book: readonly Change[] = []): Promise<Desk> {
    const phone = await this.newPhone(book);
    return {phone, tab: await this.signIn(phone, path)};
  }

  /** On the page of Oya Er, who owes 500.00 for today's "Boiler service". */
  async openDebtor(): Promise<Desk & {customerId: Id}> {
    const phone = await this.newPhone();
    const customerId = await enterCustomer(phone, {
      name: 'Oya Er',
      phone: '+90 501 234 56 78',
    });
    await enterJob(phone, {
      customerId,
      description: 'Boiler service',
      amount: 50_000,
      date: phone.shown.today,
      dueDate: null,
    });
    await phone.sync();
    return {
      phone,
      customerId,
      tab: await this.signIn(phone, `/customers/${customerId}`),
    };
  }
}
