import type {Login} from '@ustapad/core/data/api/AuthApi';
import type {Language} from '@ustapad/core/domain/records/records';

import {changesOf, type RecordLists} from '../../builders/book';
import {
  createStandInDevice,
  type StandInOptions,
} from '../../client/standInDevice';
import {TestPhone} from '../../client/TestPhone';
import {codeIn} from '../../server/codeIn';
import {
  createStandInServices,
  type StandInServices,
} from '../standIns/standInServices';
import {openApp, type RunningApp} from './openApp';
import {testServer} from './server';

export interface LaunchOptions {
  /** Records that the account starts with, on the phone and on the server. */
  book?: RecordLists;
  /** An English phone is in the United States, and a Turkish one in Turkey. */
  language?: Language;
  /** Another app's `login`, for a second phone on its account. */
  login?: Login;
  /** Opens on Sign-in, on a phone that has never seen the account. */
  signedOut?: boolean;
  /** Leaves the new account's email as it is just after registering. */
  unconfirmed?: boolean;
  now?: () => number;
  /** Sets the stand-ins up before the app starts. */
  prepare?: (services: StandInServices) => void;
}

async function confirmEmail({account}: TestPhone): Promise<void> {
  const mail = await (await testServer()).lastMailTo(account.email);
  await account.api.confirmEmail(account.email, codeIn(mail));
}

async function openAccount(
  options: StandInOptions,
  {login, unconfirmed, book = {}}: LaunchOptions,
): Promise<TestPhone> {
  const phone = await (login
    ? TestPhone.signIn(options, login)
    : TestPhone.register(options));
  if (!login && !unconfirmed) await confirmEmail(phone);
  await phone.account.db.save(edit => {
    for (const {collection, record} of changesOf(book)) {
      if (edit.find(collection, record.id)) edit.put(collection, record);
      else edit.putStamped(collection, {...record, updatedAt: edit.now});
    }
  });
  await phone.sync();
  await phone.client.stop();
  return phone;
}

/** Runs the real app on a stand-in phone, signed in to a new account on a real HTTP server. */
export async function launchApp(
  launch: LaunchOptions = {},
): Promise<RunningApp> {
  const {language = 'en', now} = launch;
  const server = await testServer();
  const options = {
    apiUrl: server.url,
    now,
    locale: {language, country: language === 'tr' ? 'TR' : 'US'},
  };

  const phone = await openAccount(options, launch);
  const device = launch.signedOut ? createStandInDevice(options) : phone.device;
  const services = createStandInServices({platform: device.platform});
  launch.prepare?.(services);
  return openApp({server, login: phone.login, device, services});
}
