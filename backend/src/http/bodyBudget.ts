import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';

import {MAX_PUSH_BYTES} from '@ustapad/core/contract/sync';
import type {Id} from '@ustapad/core/domain/records/fields';
import {Semaphore} from 'async-mutex';
import type {FastifyInstance, FastifyRequest} from 'fastify';

import {ApiError} from '../ApiError';
import {ByteAllowance} from './ByteAllowance';

/** An everyday edit is smaller than this, and never waits. */
const SMALL_BODY_BYTES = 32 * 1024;
const BYTES_PER_ACCOUNT = 2 * MAX_PUSH_BYTES;
const BYTES_PER_PROCESS = 6 * MAX_PUSH_BYTES;

/** A compressed body up to this size is received before it counts, since that is slow on a weak signal. */
const SMALL_GZIP_BYTES = 128 * 1024;
const EARLY_BYTES = {
  perAccount: 8 * SMALL_GZIP_BYTES,
  perProcess: 256 * SMALL_GZIP_BYTES,
};

/** Calling it again does nothing. */
type Release = () => void;

/** Limits the memory that request bodies take, in all and for each account. */
class BodyBudget {
  private readonly whole = new Semaphore(BYTES_PER_PROCESS);
  private readonly shares = new Map<Id, Semaphore>();

  async take(ownerId: Id, bytes: number): Promise<Release> {
    const share = this.shares.get(ownerId) ?? new Semaphore(BYTES_PER_ACCOUNT);
    this.shares.set(ownerId, share);
    const [, releaseShare] = await share.acquire({weight: bytes});
    const [, releaseWhole] = await this.whole.acquire({weight: bytes});
    return () => {
      releaseWhole();
      releaseShare();
      const free = this.shares.get(ownerId)?.getValue();
      if (free === BYTES_PER_ACCOUNT) this.shares.delete(ownerId);
    };
  }
}

/** A gzipped or chunked body's size is unknown, so it counts as the largest allowed. */
function expectedBytes({headers}: FastifyRequest): number {
  const isUnknown = headers['content-encoding'] || headers['transfer-encoding'];
  const declared = Number(headers['content-length'] ?? 0);
  return isUnknown ? MAX_PUSH_BYTES : Math.min(declared, MAX_PUSH_BYTES);
}

function isSmallGzip({headers}: FastifyRequest): boolean {
  return (
    headers['content-encoding'] === 'gzip' &&
    Number(headers['content-length']) <= SMALL_GZIP_BYTES
  );
}

async function receive(payload: Readable): Promise<Readable> {
  try {
    return Readable.from(await buffer(payload));
  } catch {
    throw new ApiError('invalid_request', 'The request was cut short.');
  }
}

interface Hold {
  release: Release;
  ignoreHangUp(): void;
}

/** Leaves a caller's large body unread until there is room for it. */
export function queueLargeBodies(app: FastifyInstance): void {
  const budget = new BodyBudget();
  const early = new ByteAllowance(EARLY_BYTES);
  const holds = new WeakMap<FastifyRequest, Hold>();

  app.addHook('preParsing', async (request, reply, payload) => {
    const {caller, socket} = request;
    const bytes = expectedBytes(request);
    if (bytes <= SMALL_BODY_BYTES) return payload;
    const length = Number(request.headers['content-length']);
    const isEarly = isSmallGzip(request) && early.holdUntilSent(reply, length);
    const body = isEarly ? await receive(payload) : payload;
    const release = await budget.take(caller.ownerId, bytes);
    if (socket.destroyed) release();
    socket.once('close', release);
    holds.set(request, {
      release,
      ignoreHangUp: () => socket.off('close', release),
    });
    return body;
  });

  // A handler keeps the body until it replies, even if the caller has gone.
  app.addHook('preHandler', (request, _reply, done) => {
    holds.get(request)?.ignoreHangUp();
    done();
  });

  app.addHook('onSend', (request, _reply, _payload, done) => {
    holds.get(request)?.ignoreHangUp();
    holds.get(request)?.release();
    done();
  });
}
