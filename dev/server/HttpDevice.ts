import {randomUUID} from 'node:crypto';

import type {SessionReply} from '@ustapad/core/contract/auth';
import type {PullReply, PushReply} from '@ustapad/core/contract/sync';
import {
  COLLECTIONS,
  type Collection,
  type RecordOf,
} from '@ustapad/core/domain/records/records';

export const TEST_PASSWORD = 'correct horse battery';

export interface Answer<Body = Record<string, unknown>> {
  status: number;
  headers: Headers;
  /** Parsed if it is JSON, and otherwise a Buffer. */
  body: Body;
}

export function newEmail(): string {
  return `${randomUUID()}@ustapad.test`;
}

/** `route` reads like `POST /sync`. Bytes and forms go as they are. */
export async function callApi<Body = Record<string, unknown>>(
  url: string,
  route: string,
  body?: unknown,
  headers: Record<string, string> = {},
): Promise<Answer<Body>> {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const isJson = body !== undefined && !isForm;
  const bytes = body instanceof Uint8Array ? Buffer.from(body) : undefined;
  const response = await fetch(url + path, {
    method,
    headers: {...(isJson && {'content-type': 'application/json'}), ...headers},
    body: isForm ? body : (bytes ?? JSON.stringify(body)),
  });
  const reply = Buffer.from(await response.arrayBuffer());
  const hasJson = response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: hasJson ? JSON.parse(reply.toString()) : reply,
  };
}

/** A signed-in device that speaks plain HTTP, with none of the app's logic. */
export class HttpDevice {
  constructor(
    readonly url: string,
    readonly session: SessionReply,
  ) {}

  static async signIn(
    url: string,
    route: string,
    body: object,
  ): Promise<HttpDevice> {
    const answer = await callApi<SessionReply>(url, route, body);
    return new HttpDevice(url, successOf(answer));
  }

  static register(
    url: string,
    email: string = newEmail(),
  ): Promise<HttpDevice> {
    const body = {email, password: TEST_PASSWORD};
    return HttpDevice.signIn(url, 'POST /auth/register', body);
  }

  get email(): string {
    return this.session.account.email;
  }

  /** A second device on the same account. */
  another(deviceName = ''): Promise<HttpDevice> {
    const body = {email: this.email, password: TEST_PASSWORD, deviceName};
    return HttpDevice.signIn(this.url, 'POST /auth/login', body);
  }

  /** The same session, through another server process. */
  via(url: string): HttpDevice {
    return new HttpDevice(url, this.session);
  }

  call<Body = Record<string, unknown>>(
    route: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<Answer<Body>> {
    const authorization = `Bearer ${this.session.accessToken}`;
    return callApi(this.url, route, body, {authorization, ...headers});
  }

  async push(
    collection: Collection,
    ...records: unknown[]
  ): Promise<PushReply> {
    const changes = records.map(record => ({collection, record}));
    return successOf(await this.call<PushReply>('POST /sync', {changes}));
  }

  async pull(since = 0, wait = 0): Promise<PullReply> {
    const route = `GET /sync?since=${since}&wait=${wait}&collections=${COLLECTIONS.join()}`;
    return successOf(await this.call<PullReply>(route));
  }

  async records(since = 0): Promise<RecordOf<Collection>[]> {
    const {changes, cursor, more} = await this.pull(since);
    const rest = more ? await this.records(cursor) : [];
    return changes.map(change => change.record).concat(rest);
  }

  async receiptNoFor(paymentId: string): Promise<unknown> {
    return successOf(await this.call('POST /receipts', {paymentId})).receiptNo;
  }

  upload(file: Uint8Array, key?: string): Promise<Answer> {
    const form = new FormData();
    form.set('file', new Blob([Buffer.from(file)]), 'photo.jpg');
    if (key) form.set('key', key);
    return this.call('POST /media', form);
  }
}

function successOf<Body>({status, body}: Answer<Body>): Body {
  if (status !== 200) throw new Error(`${status} ${JSON.stringify(body)}`);
  return body;
}
