import {
  changePasswordRequestSchema,
  ownerProofSchema,
  renameDeviceRequestSchema,
  type DevicesReply,
} from '@ustapad/core/contract/auth';
import {idField} from '@ustapad/core/domain/records/fields';
import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';

import {ApiError} from '../ApiError';
import {requireSignedIn} from '../auth/guards';
import {parseInput} from '../http/parseInput';
import type {Services} from '../services';

const deviceParamsSchema = v.object({id: idField});

export async function accountRoutes(
  app: FastifyInstance,
  {account, sessions}: Services,
): Promise<void> {
  app.addHook('onRequest', requireSignedIn(sessions));

  app.get('/account', ({caller}) => account.describe(caller));

  app.delete('/account', async ({caller, body}, reply) => {
    await account.remove(caller, parseInput(ownerProofSchema, body));
    return reply.code(204).send();
  });

  app.post('/account/password', async ({caller, body}, reply) => {
    const {currentPassword, newPassword} = parseInput(
      changePasswordRequestSchema,
      body,
    );
    await account.changePassword(caller, currentPassword, newPassword);
    return reply.code(204).send();
  });

  app.get('/account/devices', async ({caller}): Promise<DevicesReply> => {
    return {devices: await account.listDevices(caller)};
  });

  app.post('/account/device-name', async ({caller, body}, reply) => {
    const {name} = parseInput(renameDeviceRequestSchema, body);
    await sessions.renameDevice(caller, name);
    return reply.code(204).send();
  });

  app.delete('/account/devices/:id', async ({caller, params}, reply) => {
    const {id} = parseInput(deviceParamsSchema, params);
    const ended = await sessions.removeDevice({
      ownerId: caller.ownerId,
      sessionId: id,
    });
    if (!ended) throw new ApiError('not_found', 'There is no such device.');
    return reply.code(204).send();
  });
}
