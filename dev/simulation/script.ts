import {MINUTE, SECOND} from '@ustapad/backend/clock';

import {act, begin, chooseHabits} from './actions/act';
import {tapsRetry} from './actions/sessions';
import {chooseFaults, clockIsSet} from './faults';
import {judge} from './oracle/judge';
import {LONGEST_FAULT_MS} from './world/Network';
import type {Phone} from './world/Phone';
import type {World} from './world/World';

const STEPS = 32;
const LONGEST_PAUSES = [10, 200, 2 * SECOND, 8 * SECOND];
const TIME_TO_RECOVER = 5 * MINUTE;
/** Longer than a phone waits on a pull that was dropped, while saying "synced". */
const QUIET_SPELL = LONGEST_FAULT_MS + 10 * SECOND;

/** One run, from empty server to verdict. */
export async function script(world: World): Promise<void> {
  await register(world);
  await workThroughFaults(world);
  await heal(world);
  new Set(await judge(world)).forEach(problem =>
    world.timeline.report(problem),
  );
}

/** The other phones sign in while things are already going wrong. */
async function register(world: World): Promise<void> {
  for (const phone of world.phones) {
    clockIsSet(world, phone);
    if (phone.business.accountId) continue;
    await phone.app.client.register(phone.business.login);
    phone.business.accountId = world.holdingsOf(phone.business).account.ownerId;
  }
}

async function workThroughFaults(world: World): Promise<void> {
  const {timeline, phones} = world;
  const {random} = timeline;
  const [habits, faults] = [chooseHabits(world), chooseFaults(world)];
  const team = phones.filter(phone => phone.business === world.businesses[0]);
  world.network.mishapPercent = random.pick([0, 3, 8, 15]);

  for (let step = 0; step < STEPS; step++) {
    const phone = random.pick(timeline.chance(60) ? team : phones);
    if (timeline.chance(25)) random.pick(faults)(world, phone);
    else act(world, phone, habits);
    await timeline.sleep(random.between(0, random.pick(LONGEST_PAUSES)));
  }
}

/** Users only sign in again and retry what was refused. The rest is up to the apps. */
async function heal(world: World): Promise<void> {
  const {timeline, phones} = world;
  timeline.tell('all', 'heals');
  world.network.mishapPercent = 0;
  phones.forEach(phone => (phone.app.writesLeft = Infinity));

  const deadline = Date.now() + TIME_TO_RECOVER;
  let quietSince = Date.now();
  while (Date.now() < quietSince + QUIET_SPELL) {
    const restless = phones.find(phone => !isAtRest(phone));
    if (restless && Date.now() > deadline)
      return timeline.report(`${restless.name} never gets to "synced"`);
    if (restless) quietSince = Date.now();
    phones
      .filter(needsItsUser)
      .forEach(phone => begin(world, phone, tapsRetry));
    await timeline.sleep(SECOND);
  }
}

function needsItsUser({account, business}: Phone): boolean {
  if (account?.id !== business.accountId) return true;
  const {recordQueue, photoQueue} = account.db;
  return [recordQueue, photoQueue].some(
    queue => queue.state.getState().refused.size > 0,
  );
}

function isAtRest(phone: Phone): boolean {
  return (
    !phone.isBusy &&
    !needsItsUser(phone) &&
    phone.account?.sync.state.getState().status === 'synced' &&
    !phone.account.db.photoQueue.hasWaiting
  );
}
