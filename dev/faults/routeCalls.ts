import {TEST_PASSWORD} from '../server/HttpDevice';
import {buildStandInApp, type StandInApp} from '../server/standInApp';
import {aJpeg} from '../server/testPhotos';
import type {FullAccount} from './fullAccount';

/** What a request holds besides its route and token. */
export interface Call {
  /** For the part of the route that begins with a colon. */
  param?: string;
  query?: Record<string, string>;
  json?: unknown;
  form?: Record<string, string | Uint8Array>;
}

const LATER = '2999-01-01T00:00:00.000Z';

/** Every route that the router knows, written like `GET /media/:key`. */
export async function listRoutes(): Promise<string[]> {
  const {app} = buildStandInApp();
  const routes: string[] = [];
  app.addHook('onRoute', ({method, url}) => {
    // Fastify adds HEAD to each GET, with the same hooks and handler.
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });
  await app.ready();
  await app.close();
  return routes;
}

/** For each route, a well-formed call with the account's ids and none of its secrets. */
export async function callsNaming(
  account: FullAccount,
  {signGoogleToken}: StandInApp,
): Promise<Record<string, Call>> {
  const {customerId, deviceId, paymentId, photoKey} = account;
  const {email, id: ownerId} = account.device.session.account;
  const password = TEST_PASSWORD;
  const refreshToken = `${ownerId}.${deviceId}.guess`;
  const changes = account.changes.map(({collection, record}) => ({
    collection,
    record: {...record, ownerId, updatedAt: LATER, deletedAt: LATER},
  }));
  return {
    'GET /health': {},
    'GET /operator': {},
    'GET /privacy': {query: {lang: 'tr'}},
    'GET /delete-account': {query: {lang: 'tr'}},
    'GET /auth/options': {},
    'POST /auth/register': {json: {email, password, deviceName: 'Van'}},
    'POST /auth/login': {json: {email, password, deviceName: 'Van'}},
    'POST /auth/google': {
      json: {idToken: await signGoogleToken({email}), password},
    },
    'POST /auth/refresh': {json: {refreshToken}},
    'POST /auth/logout': {json: {refreshToken}},
    'POST /auth/reset': {json: {email, language: 'tr'}},
    'POST /auth/reset/confirm': {json: {email, code: '0', password}},
    'GET /account': {query: {ownerId}},
    'DELETE /account': {json: {ownerId, email, password}},
    'POST /account/password': {
      json: {ownerId, currentPassword: password, newPassword: password},
    },
    'POST /account/email/code': {json: {ownerId, language: 'tr'}},
    'POST /account/email': {json: {ownerId, email, password, language: 'tr'}},
    'POST /account/email/confirm': {json: {ownerId, email, code: '0'}},
    'GET /account/devices': {query: {ownerId}},
    'POST /account/device-name': {json: {ownerId, id: deviceId, name: 'Van'}},
    'DELETE /account/devices/:id': {param: deviceId},
    'GET /sync': {query: {ownerId, since: '1', wait: '0'}},
    'POST /sync': {json: {changes}},
    'POST /receipts': {json: {ownerId, paymentId}},
    'POST /media': {form: {ownerId, key: photoKey, file: await aJpeg(9, 9)}},
    'GET /media/:key': {param: photoKey, query: {ownerId}},
    'GET /statement-links/:customerId': {param: customerId, query: {ownerId}},
    'POST /statement-links/:customerId': {
      param: customerId,
      json: {ownerId, utcOffsetMinutes: 180},
    },
    'DELETE /statement-links/:customerId': {param: customerId},
    'GET /s/:token': {param: customerId},
  };
}

function formOf(parts: NonNullable<Call['form']>): FormData {
  const form = new FormData();
  for (const [name, part] of Object.entries(parts)) {
    form.set(
      name,
      typeof part === 'string' ? part : new Blob([Buffer.from(part)]),
    );
  }
  return form;
}

/** The route and body to hand to `HttpDevice.call` or `callApi`. */
export function requestFor(
  route: string,
  {param = '', query, json, form}: Call,
): [string, unknown] {
  // Going through bytes replaces half an emoji, which no address can hold.
  const segment = encodeURIComponent(Buffer.from(param).toString());
  const path = route.replace(/:\w+/, segment);
  return [`${path}?${new URLSearchParams(query)}`, form ? formOf(form) : json];
}
