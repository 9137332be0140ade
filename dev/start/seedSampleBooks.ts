import type {SessionReply} from '@ustapad/core/contract/auth';
import {ERROR_STATUS} from '@ustapad/core/contract/errors';
import {dayOf} from '@ustapad/core/domain/values/days';

import {TEST_LOGINS, type TestLogin} from '../sample/logins';
import {callApi, HttpDevice} from '../server/HttpDevice';
import {pushBook} from '../server/pushBook';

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
  await pushBook(device, book(dayOf(Date.now())));
  await device.call('POST /auth/logout', {
    refreshToken: device.session.refreshToken,
  });
}

/** Creates each test login that does not exist yet, with its book. */
export async function seedSampleBooks(url: string): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) await seed(url, login);
}
