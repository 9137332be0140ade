import {MAX_PUSH_CHANGES, type PushReply} from '@ustapad/core/contract/sync';
import {slicesOf} from '@ustapad/core/data/scheduling';
import type {Change} from '@ustapad/core/domain/records/records';

import type {HttpDevice} from './HttpDevice';

/** Puts a whole book into the device's account. */
export async function pushBook(
  device: HttpDevice,
  book: readonly Change[],
): Promise<void> {
  for (const changes of slicesOf(book, MAX_PUSH_CHANGES)) {
    const {status, body} = await device.call<PushReply>('POST /sync', {
      changes,
    });
    if (status !== 200 || body.refused.length > 0) {
      throw new Error(
        `Seeding ${device.email} failed: ${JSON.stringify(body)}`,
      );
    }
  }
}
