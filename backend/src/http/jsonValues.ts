import type {FastifyInstance} from 'fastify';

import {ApiError} from '../ApiError';

/** Estimates the number of values without parsing, from the punctuation outside strings. */
export function hasMoreValuesThan(limit: number, json: string): boolean {
  let values = 0;
  let isInString = false;
  for (let index = 0; index < json.length && values <= limit; index++) {
    const mark = json[index];
    if (mark === '\\') index++;
    else if (mark === '"') isInString = !isInString;
    else if (isInString) continue;
    else if (mark === ',' || mark === '[' || mark === '{') values++;
  }
  return values > limit;
}

/**
 * A limit in bytes is not enough: 8 MB of `[{},{},…` blocks the process for a
 * second, and takes over 100 MB once parsed.
 */
export function limitJsonValues(app: FastifyInstance, limit: number): void {
  const parse = app.getDefaultJsonParser('remove', 'remove');
  app.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, json, done) =>
      hasMoreValuesThan(limit, json)
        ? done(new ApiError('too_large', 'The request has too many values.'))
        : parse(request, json, done),
  );
}
