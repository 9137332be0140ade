import type {Login} from '@ustapad/core/data/api/AuthApi';
import type {Book} from '@ustapad/core/domain/ledger/book';

import App from '../../../App';
import type {StandInDevice} from '../../client/standInDevice';
import {TestPhone} from '../../client/TestPhone';
import type {StandInProcess} from '../../server/standInProcess';
import type {StandInServices} from '../standIns/standInServices';
import {removeApp, showApp, type Queries} from './desk';
import {gesturesOn, type Gestures} from './gestures';

interface Surroundings {
  server: StandInProcess;
  login: Login;
  device: StandInDevice;
  services: StandInServices;
}

export interface RunningApp extends Surroundings, Gestures, Queries {
  /** Kills the app and opens it again. Carry on with the app that is returned. */
  restart(): Promise<RunningApp>;
  /** Kills the app, and reads the book that it left in storage. */
  savedBook(): Promise<Book>;
  /** A second device on the account, without screens. */
  otherPhone(): Promise<TestPhone>;
}

const otherPhones: TestPhone[] = [];

afterEach(async () => {
  await Promise.all(otherPhones.splice(0).map(phone => phone.client.stop()));
});

/** Resolves once the first screen shows. */
export async function openApp(surroundings: Surroundings): Promise<RunningApp> {
  const {server, login, device, services} = surroundings;
  const id = device.platform.newId();
  const queries = showApp(id, <App services={services} />);
  await queries.findAllByRole('heading');

  function restart(): Promise<RunningApp> {
    const next = device.restart();
    removeApp(id);
    return openApp({
      server,
      login,
      device: next,
      services: {...services, platform: next.platform},
    });
  }

  async function savedBook(): Promise<Book> {
    const phone = new TestPhone(device.restart(), login);
    removeApp(id);
    otherPhones.push(phone);
    await phone.client.start();
    return phone.shown;
  }

  async function otherPhone(): Promise<TestPhone> {
    const {locale} = device.platform;
    const phone = await TestPhone.signIn({apiUrl: server.url, locale}, login);
    otherPhones.push(phone);
    return phone;
  }

  return {
    ...surroundings,
    ...queries,
    ...gesturesOn(queries),
    restart,
    savedBook,
    otherPhone,
  };
}
