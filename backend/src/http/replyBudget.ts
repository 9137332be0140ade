import type {Id} from '@ustapad/core/domain/records/fields';
import type {FastifyInstance} from 'fastify';

import {ApiError} from '../ApiError';
import {MINUTE} from '../clock';

const MB = 1024 * 1024;
/** An everyday pull is smaller than this, and is never refused. */
const SMALL_REPLY_BYTES = 32 * 1024;
const BYTES_PER_ACCOUNT = 16 * MB;
const BYTES_PER_PROCESS = 128 * MB;

/** A page or a photo stays in memory until its reader has it all. This limits what slow readers can hold. */
export function limitLargeReplies(app: FastifyInstance): void {
  const heldBy = new Map<Id, number>();
  let heldInAll = 0;

  function hold(ownerId: Id, bytes: number): void {
    heldInAll += bytes;
    heldBy.set(ownerId, (heldBy.get(ownerId) ?? 0) + bytes);
    if (heldBy.get(ownerId) === 0) heldBy.delete(ownerId);
  }

  app.addHook('onSend', async (request, reply, payload) => {
    const bytes = Buffer.isBuffer(payload) ? payload.length : 0;
    if (bytes <= SMALL_REPLY_BYTES || request.socket.destroyed) return;
    const {ownerId} = request.caller;
    if (
      (heldBy.get(ownerId) ?? 0) + bytes > BYTES_PER_ACCOUNT ||
      heldInAll + bytes > BYTES_PER_PROCESS
    )
      throw new ApiError('unavailable', 'The server is busy.', 5);

    hold(ownerId, bytes);
    reply.raw.once('close', () => hold(ownerId, -bytes));
    reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
  });
}
