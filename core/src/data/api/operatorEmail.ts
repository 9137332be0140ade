import type {OperatorReply} from '../../contract/operator';
import type {Platform} from '../platform';
import {send} from './http';

const OPERATOR_EMAIL_KEY = 'operatorEmail';

/** What the server said last, for when it cannot be reached. */
export async function rememberedOperatorEmail({
  storage,
}: Platform): Promise<string | null> {
  const [email = null] = await storage.getMany([OPERATOR_EMAIL_KEY]);
  return email;
}

export function forgetOperatorEmail({storage}: Platform): Promise<void> {
  return storage.removeMany([OPERATOR_EMAIL_KEY]);
}

/** Asks the server, and remembers its answer. */
export async function fetchOperatorEmail(
  platform: Platform,
  signal: AbortSignal,
): Promise<string | null> {
  const {storage} = platform;
  const {email} = await send<OperatorReply>(platform, {
    method: 'GET',
    path: '/operator',
    signal,
  });
  const remembering = email
    ? storage.setMany(new Map([[OPERATOR_EMAIL_KEY, email]]))
    : forgetOperatorEmail(platform);
  // Failing storage may be just what the user wants to write about.
  await remembering.catch(() => undefined);
  return email;
}
