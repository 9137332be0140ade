import type {Limits} from '@ustapad/backend/services';
import type {FastifyInstance, InjectOptions} from 'fastify';

import {createMemoryStore} from '../../server/memory/memoryStore';
import type {Owner} from '../../server/memory/state';
import {buildStandInApp} from '../../server/standInApp';
import {HeldPulls} from './HeldPulls';

/** So small that a whole book takes several pages. */
const PAGE = {records: 20, bytes: Infinity};

export interface Reply {
  status: number;
  body: Buffer;
}

/** The real app on the in-memory store. It has no socket, whose timing would break replay. */
export class Server {
  /** While true, new records and photos are refused. */
  isOutOfRoom = false;
  readonly heldPulls = new HeldPulls();
  private readonly store = createMemoryStore();
  private readonly roomy: FastifyInstance;
  private readonly full: FastifyInstance;

  constructor(page: Limits['page'] = PAGE) {
    this.roomy = this.buildApp({page});
    this.full = this.buildApp({page, accountRecords: 0, accountPhotoBytes: 0});
  }

  async ready(): Promise<void> {
    await Promise.all([this.roomy.ready(), this.full.ready()]);
  }

  async answer(url: string, init: RequestInit): Promise<Reply> {
    const app = this.isOutOfRoom ? this.full : this.roomy;
    const reply = await app.inject(await toInjection(url, init));
    return {status: reply.statusCode, body: reply.rawPayload};
  }

  dump(): Owner[] {
    return this.store.dump();
  }

  restore(dump: Owner[]): void {
    this.store.restore(dump);
    this.heldPulls.wakeAll();
  }

  /** A copy of all that the server holds of one account. */
  holdingsOf(email: string): Owner {
    const owner = this.dump().find(({account}) => account.email === email);
    if (!owner) throw new Error(`The server has no account for ${email}`);
    return owner;
  }

  private buildApp(limits: Partial<Limits>): FastifyInstance {
    return buildStandInApp({
      store: {...this.store, wakeups: this.heldPulls},
      limits,
    }).app;
  }
}

async function toInjection(
  url: string,
  init: RequestInit,
): Promise<InjectOptions> {
  const method = init.method as InjectOptions['method'];
  const headers = init.headers as Record<string, string>;
  if (init.body instanceof Uint8Array)
    return {url, method, headers, body: Buffer.from(init.body)};
  if (!(init.body instanceof FormData))
    return {url, method, headers, body: init.body as string | undefined};

  const form = new Response(init.body);
  return {
    url,
    method,
    headers: {
      ...headers,
      'content-type': form.headers.get('content-type') ?? '',
    },
    body: Buffer.from(await form.arrayBuffer()),
  };
}
