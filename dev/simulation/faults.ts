import {ACCESS_TOKEN_LIFE} from '@ustapad/backend/auth/AccessTokens';
import {DAY, HOUR, SECOND} from '@ustapad/backend/clock';

import {LONGEST_FAULT_MS} from './world/Network';
import type {Phone} from './world/Phone';
import type {World} from './world/World';

export type Fault = (world: World, phone: Phone) => void;

const CLOCK_ERRORS = [0, 0, 20 * SECOND, HOUR, 365 * DAY];

export function clockIsSet({timeline: {random}}: World, phone: Phone): void {
  const errorMs = random.pick(CLOCK_ERRORS) * random.pick([1, -1]);
  phone.clock.setWrongBy(errorMs);
  phone.tell(`has its clock set ${errorMs / SECOND} s wrong`);
}

function signalIsLost(world: World, phone: Phone): void {
  forAWhile(world, phone.name, 'offline', isOn =>
    phone.device.setOnline(!isOn),
  );
}

function appIsPutAway(world: World, phone: Phone): void {
  forAWhile(world, phone.name, 'in the background', isOn =>
    phone.device.setInFront(!isOn),
  );
}

function storageFills(world: World, phone: Phone): void {
  forAWhile(
    world,
    phone.name,
    'full',
    isOn => (phone.device.storage.isFull = isOn),
  );
}

function serverRunsOutOfRoom(world: World): void {
  forAWhile(
    world,
    'server',
    'refusing new records',
    isOn => (world.server.isOutOfRoom = isOn),
  );
}

function appIsKilled(_world: World, phone: Phone): void {
  phone.app.kill();
}

function appDiesBetweenWrites({timeline}: World, phone: Phone): void {
  phone.app.writesLeft = timeline.random.between(0, 6);
}

/** Skips time until the tokens have expired. Replies under way arrive that much later too. */
function tokensExpire({timeline}: World): void {
  timeline.skip(ACCESS_TOKEN_LIFE);
  timeline.tell('all', 'wake to find their access tokens expired');
}

function operatorDumpsOrRestores(world: World): void {
  const {server, timeline, dump} = world;
  timeline.tell('server', dump ? 'goes back to the dump' : 'is dumped');
  if (dump) server.restore(dump);
  world.hasRestoredDump ||= dump !== null;
  world.dump = dump ? null : server.dump();
}

function forAWhile(
  {timeline}: World,
  who: string,
  state: string,
  set: (isOn: boolean) => void,
): void {
  timeline.tell(who, `is ${state}`);
  set(true);
  setTimeout(
    () => {
      timeline.tell(who, `is no longer ${state}`);
      set(false);
    },
    timeline.random.between(SECOND, LONGEST_FAULT_MS),
  );
}

const EVERY_KIND: Fault[] = [
  clockIsSet,
  signalIsLost,
  appIsPutAway,
  storageFills,
  serverRunsOutOfRoom,
  appIsKilled,
  appDiesBetweenWrites,
  tokensExpire,
  operatorDumpsOrRestores,
];

/**
 * Each run uses only some kinds of fault. With all at once, too few edits would
 * arrive to conflict.
 */
export function chooseFaults({timeline}: World): Fault[] {
  return [signalIsLost, ...EVERY_KIND.filter(() => timeline.chance(40))];
}
