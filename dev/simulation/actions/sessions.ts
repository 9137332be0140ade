import {differences, onDisk, onServer, recordsIn} from '../oracle/snapshots';
import type {Phone} from '../world/Phone';
import type {World} from '../world/World';
import type {User} from './User';

export async function signsIn({app, business}: Phone): Promise<void> {
  await app.client.signIn(business.login);
}

/** The stranger signs in beside whatever book is waiting on the phone. */
export async function lendsPhone(phone: Phone, world: World): Promise<void> {
  await phone.app.client.signIn(world.strangerTo(phone).login);
}

export async function takesPhoneBack({app}: Phone): Promise<void> {
  await app.client.signOut();
}

/** Signing out erases the book, so it waits until the server has all of it for good. */
export async function signsOut({world, phone, account}: User): Promise<void> {
  const {disk} = phone.device;
  const holdings = world.holdingsOf(phone.business);
  const photoKeys = [...(disk.photos.get(account.id)?.keys() ?? [])];
  if (differences(onDisk(disk, account.id), onServer(holdings)).length > 0)
    return;
  if (!photoKeys.every(key => holdings.photos.has(key))) return;
  world.dump = null;
  await phone.app.client.signOut();
}

/** Ends the other phones' sessions, and leaves them their books. */
export async function changesPassword({account, phone}: User): Promise<void> {
  const {password} = phone.business.login;
  await account.api.changePassword({
    currentPassword: password,
    newPassword: password,
  });
}

/** A removed phone erases what it has sent, so the server must have that for good. */
export async function removesDevice({
  account: {api},
  random,
  world,
}: User): Promise<void> {
  const {devices} = await api.devices();
  if (world.hasRestoredDump) return;
  world.dump = null;
  await api.signOutDevice(random.pick(devices).id);
}

export async function tapsRetry({account}: User): Promise<void> {
  await account.sync.retry();
}

export async function pullsToRefresh({account}: User): Promise<void> {
  await account.sync.syncNow();
}

export async function asksForStrangersRecords(user: User): Promise<void> {
  const {world, phone, account} = user;
  const holdings = world.holdingsOf(world.strangerTo(phone));
  const [payment] = recordsIn(onServer(holdings), 'payments');
  const [photoKey] = holdings.photos.keys();
  const answers = await Promise.allSettled([
    ...(payment ? [account.api.takeReceiptNo(payment.id)] : []),
    ...(photoKey ? [account.photos.uri(photoKey)] : []),
  ]);
  if (answers.some(({status}) => status === 'fulfilled'))
    user.complain("reached another account's records");
}
