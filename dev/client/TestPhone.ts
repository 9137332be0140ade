import type {Login} from '@ustapad/core/data/api/AuthApi';
import {createClient, type Client} from '@ustapad/core/data/client';
import type {OpenAccount} from '@ustapad/core/data/session/openAccount';
import type {Book} from '@ustapad/core/domain/ledger/book';

import {
  createStandInDevice,
  type StandInDevice,
  type StandInOptions,
} from './standInDevice';

/** The real client on a stand-in device, with no screens. */
export class TestPhone {
  readonly client: Client;

  constructor(
    readonly device: StandInDevice,
    readonly login: Login,
  ) {
    this.client = createClient(device.platform);
  }

  /** On a new account, after its first sync. */
  static async register(options: StandInOptions): Promise<TestPhone> {
    const device = createStandInDevice(options);
    const phone = new TestPhone(device, {
      email: `${device.platform.newId()}@example.com`,
      password: 'a long test password',
    });
    await phone.client.start();
    await phone.client.register(phone.login);
    await phone.sync();
    return phone;
  }

  /** On an existing account, after its first sync. */
  static async signIn(
    options: StandInOptions,
    login: Login,
  ): Promise<TestPhone> {
    const phone = new TestPhone(createStandInDevice(options), login);
    await phone.client.start();
    await phone.client.signIn(login);
    await phone.sync();
    return phone;
  }

  get account(): OpenAccount {
    const session = this.client.session.getState();
    if (session.status !== 'signedIn')
      throw new Error(`The phone is ${session.status}`);
    return session.account;
  }

  /** What the screens would show. */
  get shown(): Book {
    return this.account.db.state.getState();
  }

  sync(): Promise<void> {
    return this.account.sync.syncNow();
  }

  /** Kills the app and opens it again. */
  async restart(): Promise<TestPhone> {
    const next = new TestPhone(this.device.restart(), this.login);
    await this.client.stop();
    await next.client.start();
    return next;
  }
}
