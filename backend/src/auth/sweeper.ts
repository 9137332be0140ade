import type {FastifyInstance} from 'fastify';

import {MINUTE} from '../clock';
import {backgroundWork} from '../http/backgroundWork';
import type {Services} from '../services';

/** Clears out idle sessions while the app runs. */
export async function sweeper(
  app: FastifyInstance,
  {sessions}: Services,
): Promise<void> {
  const inBackground = backgroundWork(app);
  const timer = setInterval(() => {
    inBackground('Sweeping sessions', () => sessions.sweep());
  }, 10 * MINUTE).unref();
  app.addHook('onClose', async () => clearInterval(timer));
}
