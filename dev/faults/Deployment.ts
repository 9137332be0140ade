import type {Login} from '@ustapad/core/data/api/AuthApi';
import {onTestFinished} from 'vitest';

import {TestPhone} from '../client/TestPhone';
import {databaseForTest, processForTest} from '../server/perTest';
import type {ServerProcess} from '../server/serverProcess';
import type {TestDatabase} from '../server/testDatabase';

function forThisTest(phone: TestPhone): TestPhone {
  onTestFinished(() => phone.client.stop());
  return phone;
}

/** A database, real server processes and one account's phones, for one test. */
export class Deployment {
  private readonly servers: ServerProcess[] = [];
  private readonly repliesToLose = new Set<string>();
  private requests = 0;
  private login?: Login;

  private constructor(public database: TestDatabase) {}

  static async start(): Promise<Deployment> {
    const deployment = new Deployment(await databaseForTest());
    await deployment.startServer();
    return deployment;
  }

  async startServer(): Promise<void> {
    this.servers.push(await processForTest(this.database));
  }

  /** Stops the oldest server, and resolves to its exit code. */
  async stopServer(signal?: NodeJS.Signals): Promise<number | null> {
    const server = this.servers.shift();
    if (!server) throw new Error('No server is running.');
    return server.stop(signal);
  }

  /** The first registers the account, and the others sign in to it. */
  async addPhone(): Promise<TestPhone> {
    const options = {apiUrl: '', fetch: this.forward.bind(this)};
    const phone = await (this.login
      ? TestPhone.signIn(options, this.login)
      : TestPhone.register(options));
    this.login = phone.login;
    return forThisTest(phone);
  }

  async restartPhone(phone: TestPhone): Promise<TestPhone> {
    return forThisTest(await phone.restart());
  }

  /** The server handles the next request to `path`, but the phone never hears. */
  loseNextReplyTo(path: string): void {
    this.repliesToLose.add(path);
  }

  /** Takes the running servers in turn, as a load balancer would. */
  private async forward(path: string, init: RequestInit): Promise<Response> {
    const server = this.servers[this.requests++ % this.servers.length];
    const response = server && (await fetch(server.url + path, init));
    if (!response || this.repliesToLose.delete(path)) {
      throw new TypeError('Network request failed');
    }
    return response;
  }
}
