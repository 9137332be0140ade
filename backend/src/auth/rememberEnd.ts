import type {EndReason} from '@ustapad/core/contract/errors';

import type {SessionRepository, StoredSession} from './session.repository';

/** Both tokens are noted, since a device that missed the reply to its last refresh holds the previous one. */
export function rememberEnd(
  repository: SessionRepository,
  sessions: StoredSession[],
  reason: EndReason,
  endedAt: Date,
): Promise<void> {
  return repository.rememberEnded(
    sessions
      .flatMap(session => [session.tokenHash, session.previousTokenHash])
      .filter(tokenHash => tokenHash !== null)
      .map(tokenHash => ({tokenHash, reason, endedAt})),
  );
}
