import type {FastifyInstance} from 'fastify';

import {ApiError} from '../ApiError';
import {MINUTE} from '../clock';
import {ByteAllowance} from './ByteAllowance';

const MB = 1024 * 1024;
/** An everyday pull is smaller than this, and is never refused. */
const SMALL_REPLY_BYTES = 32 * 1024;
const UNREAD_BYTES = {perAccount: 16 * MB, perProcess: 128 * MB};

/** A page or a photo stays in memory until its reader has it all. This limits what slow readers can hold. */
export function limitLargeReplies(app: FastifyInstance): void {
  const unread = new ByteAllowance(UNREAD_BYTES);

  app.addHook('onSend', async (_request, reply, payload) => {
    const bytes = Buffer.isBuffer(payload) ? payload.length : 0;
    if (bytes <= SMALL_REPLY_BYTES) return;
    if (!unread.holdUntilSent(reply, bytes))
      throw new ApiError('unavailable', 'The server is busy.', 5);
    reply.raw.setTimeout(2 * MINUTE, () => reply.raw.destroy());
  });
}
