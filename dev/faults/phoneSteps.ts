import type {Id} from '@ustapad/core/domain/records/fields';
import {expect} from 'vitest';

import {enterJob} from '../client/testEntries';
import type {TestPhone} from '../client/TestPhone';
import {aJpegUri} from '../client/testPhoto';

/** Resolves to the photo's key. */
export async function enterJobWithPhoto(
  phone: TestPhone,
  customerId: Id,
): Promise<string> {
  const key = await phone.account.photos.attach(await aJpegUri());
  await enterJob(phone, {customerId, photoKeys: [key]});
  return key;
}

/** Unlike the app's own action, this waits however slow the machine is. */
export async function takeReceiptNo(
  {account}: TestPhone,
  paymentId: Id,
): Promise<number> {
  await account.sync.pushNow();
  return (await account.api.takeReceiptNo(paymentId)).receiptNo;
}

/** Only watches: the phone has to retry by itself. */
export async function untilAllIsSent({account}: TestPhone): Promise<void> {
  const {recordQueue, photoQueue} = account.db;
  await expect
    .poll(() => recordQueue.hasWaiting || photoQueue.hasWaiting)
    .toBe(false);
}
