import type {DevicesReply} from '@ustapad/core/contract/auth';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';

import {aPayment} from '../builders/records';
import {HttpDevice, newEmail} from '../server/HttpDevice';
import {oneOfEachRecord} from '../server/oneOfEachRecord';
import {aJpeg} from '../server/testPhotos';

/** The account's password, its device's name and a payment's note. */
export const PRIVATE_TEXT = 'only the owner knows this';

export interface FullAccount {
  device: HttpDevice;
  deviceId: Id | undefined;
  changes: Change[];
  customerId: Id;
  paymentId: Id;
  photoKey: string;
}

/** An account with a record of each kind and a photo. */
export async function aFullAccount(url: string): Promise<FullAccount> {
  const device = await HttpDevice.signIn(url, 'POST /auth/register', {
    email: newEmail(),
    password: PRIVATE_TEXT,
    deviceName: PRIVATE_TEXT,
  });
  const changes = oneOfEachRecord();
  const payment = aPayment({note: PRIVATE_TEXT});
  const photoKey = 'boiler';
  await device.call('POST /sync', {changes});
  await device.push('payments', payment);
  await device.upload(await aJpeg(), photoKey);
  const {body} = await device.call<DevicesReply>('GET /account/devices');
  return {
    device,
    deviceId: body.devices[0]?.id,
    changes,
    customerId: payment.customerId,
    paymentId: payment.id,
    photoKey,
  };
}

/** All that the owner can read of the account. */
export function contentsOf({
  device,
  photoKey,
}: FullAccount): Promise<unknown[]> {
  const paths = ['/account', '/account/devices', `/media/${photoKey}`];
  return Promise.all([
    device.records(),
    ...paths.map(async path => (await device.call(`GET ${path}`)).body),
  ]);
}
