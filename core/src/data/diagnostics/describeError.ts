import {AppError} from '../AppError';

const MOST_FRAMES = 8;
/** V8 and Hermes write "at name (file)"; Firefox and Safari write "name@file". */
const STACK_FRAME = /^\s+at |@.+:\d+:\d+$/;

/** An error's kind and its place in the code. Its message is left out, since that can quote a record or a token. */
export function describeError(error: unknown): string {
  if (error instanceof AppError && error.cause)
    return `${error.code}, caused by ${describeError(error.cause)}`;
  if (!(error instanceof Error)) return `a thrown ${typeof error}`;
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const kind = error instanceof AppError ? error.code : error.name;
  return [kind, ...frames.slice(0, MOST_FRAMES)].join('\n');
}
