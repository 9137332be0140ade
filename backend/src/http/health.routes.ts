import {setTimeout as sleep} from 'node:timers/promises';

import type {FastifyInstance} from 'fastify';

import {ApiError} from '../ApiError';
import {SECOND} from '../clock';
import type {Store} from '../store';

const TIME_TO_ANSWER = 3 * SECOND;

async function failWhenLate(): Promise<never> {
  await sleep(TIME_TO_ANSWER, null, {ref: false});
  throw new ApiError('unavailable', 'The database does not answer.');
}

export async function healthRoutes(
  app: FastifyInstance,
  {store}: {store: Store},
): Promise<void> {
  app.get('/health', async () => {
    await Promise.race([store.ping(), failWhenLate()]);
    return {status: 'ok'};
  });
}
