import {ERROR_STATUS, type ApiErrorCode} from '@ustapad/core/contract/errors';
import * as v from 'valibot';

import {ApiError} from '../ApiError';

function codeOf(issue: v.GenericIssue): ApiErrorCode {
  if (issue.message in ERROR_STATUS) return issue.message as ApiErrorCode;
  const isLongList = issue.type === 'max_length' && Array.isArray(issue.input);
  return isLongList ? 'too_large' : 'invalid_request';
}

export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) return result.output;

  const [issue] = result.issues;
  const part = v.getDotPath(issue) ?? 'request';
  throw new ApiError(codeOf(issue), `Invalid ${part}.`);
}
