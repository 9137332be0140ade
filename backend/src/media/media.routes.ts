import {randomUUID} from 'node:crypto';

import multipart from '@fastify/multipart';
import type {MediaReply} from '@ustapad/core/contract/sync';
import {photoKeyField} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import * as v from 'valibot';

import {ApiError} from '../ApiError';
import {requireSignedIn} from '../auth/guards';
import {parseInput} from '../http/parseInput';
import {limitLargeReplies} from '../http/replyBudget';
import type {Services} from '../services';

const photoParamsSchema = v.object({key: photoKeyField});
const uploadSchema = v.object({
  key: v.optional(photoKeyField, () => randomUUID()),
  file: v.custom<Buffer>(Buffer.isBuffer),
});

async function readForm(request: FastifyRequest): Promise<unknown> {
  const form = new Map<string, unknown>();
  try {
    for await (const part of request.parts()) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      form.set(part.fieldname, value);
    }
  } catch (error) {
    const {RequestFileTooLargeError} = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? new ApiError('photo_too_large', 'The file is too large.')
      : new ApiError('invalid_request', 'Send a multipart form with one file.');
  }
  return Object.fromEntries(form);
}

export async function mediaRoutes(
  app: FastifyInstance,
  {photos, sessions, queue}: Services,
): Promise<void> {
  app.addHook('onRequest', requireSignedIn(sessions));
  limitLargeReplies(app);
  await app.register(multipart, {
    limits: {fileSize: LIMITS.photoBytes, files: 1, fieldSize: 256, parts: 4},
  });

  app.post('/media', {decompress: false}, async request => {
    const {key, file} = parseInput(uploadSchema, await readForm(request));
    await photos.save(request.caller.ownerId, key, file);
    return {key} satisfies MediaReply;
  });

  app.get('/media/:key', async ({caller, params}, reply) => {
    const {key} = parseInput(photoParamsSchema, params);
    const jpeg = await queue.run(caller.ownerId, () =>
      photos.read(caller.ownerId, key),
    );
    return reply.type('image/jpeg').send(jpeg);
  });
}
