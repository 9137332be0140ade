import {onTestFinished} from 'vitest';

import {
  createMemoryStore,
  type MemoryStore,
} from '../server/memory/memoryStore';
import {
  startStandInServer,
  type StandInServer,
  type StandInServerOptions,
} from '../server/standInServer';
import type {StandInOptions} from './standInDevice';
import {TestPhone} from './TestPhone';

export interface TestTeam {
  server: StandInServer;
  store: MemoryStore;
  /** The first registers the account, and the others sign in to it. */
  addPhone(options?: Partial<StandInOptions>): Promise<TestPhone>;
  restart(phone: TestPhone): Promise<TestPhone>;
}

/** A server and the phones of one account, all stopped when the test ends. */
export async function startTeam(
  options: StandInServerOptions = {},
): Promise<TestTeam> {
  const store = createMemoryStore();
  const server = await startStandInServer({store, ...options});
  const phones: TestPhone[] = [];
  onTestFinished(async () => {
    await Promise.all(phones.map(phone => phone.client.stop()));
    await server.close();
  });

  function keep(phone: TestPhone): TestPhone {
    phones.push(phone);
    return phone;
  }

  return {
    server,
    store,
    async addPhone(phoneOptions) {
      const device = {apiUrl: server.url, ...phoneOptions};
      const login = phones[0]?.login;
      return keep(
        await (login
          ? TestPhone.signIn(device, login)
          : TestPhone.register(device)),
      );
    },
    restart: async phone => keep(await phone.restart()),
  };
}
