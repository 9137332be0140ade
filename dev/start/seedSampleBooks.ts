import type {SessionReply} from '@ustapad/core/contract/auth';
import {ERROR_STATUS} from '@ustapad/core/contract/errors';
import {dayOf} from '@ustapad/core/domain/values/days';

import {TEST_LOGINS, type TestLogin} from '../sample/logins';
import {callApi, HttpDevice} from '../server/HttpDevice';
import {pushBook} from '../server/pushBook';
import type {StandInServer} from '../server/standInServer';

async function seed(
  {url, store}: StandInServer,
  {email, password, book}: TestLogin,
): Promise<void> {
  const registered = await callApi<SessionReply>(url, 'POST /auth/register', {
    email,
    password,
  });
  if (registered.status === ERROR_STATUS.email_taken) return;

  await store.accounts.setConfirmedEmail(registered.body.account.id, email);
  const device = new HttpDevice(url, registered.body);
  await pushBook(device, book(dayOf(Date.now())));
  await device.call('POST /auth/logout', {
    refreshToken: device.session.refreshToken,
  });
}

/** Creates each test login that does not exist yet, with its book. */
export async function seedSampleBooks(server: StandInServer): Promise<void> {
  for (const login of Object.values(TEST_LOGINS)) await seed(server, login);
}
