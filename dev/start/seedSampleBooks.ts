import {MAX_PUSH_CHANGES, type PushReply} from '@ustapad/core/contract/sync';
import type {SessionReply} from '@ustapad/core/contract/auth';
import {ERROR_STATUS} from '@ustapad/core/contract/errors';
import {slicesOf} from '@ustapad/core/data/scheduling';
import {dayOf} from '@ustapad/core/domain/days';

import {TEST_LOGINS, type TestLogin} from '../sample/logins';
import {callApi, HttpDevice} from '../server/httpDevice';

async function seed(
  url: string,
  {email, password, book}: TestLogin,
): Promise<void> {
  const registered = await callApi<SessionReply>(url, 'POST /auth/register', {
    email,
    password,
  });
  if (registered.status === ERROR_STATUS.email_taken) return;

  const device = new HttpDevice(url, registered.body);
  for (const changes of slicesOf(book(dayOf(Date.now())), MAX_PUSH_CHANGES)) {
    const {status, body} = await device.call<PushReply>('POST /sync', {
      changes,
    });
    if (status !== 200 || body.refused.length > 0) {
      throw new Error(`Seeding ${email} failed: ${JSON.stringify(body)}`);
    }
  }
  await device.call('POST /auth/logout', {
    refreshToken: device.session.refreshToken,
  });
}

/** Creates each test login that does not exist yet, with its book. */
export async function seedSampleBooks(url: string): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) await seed(url, login);
}
