import type {
  EndedSession,
  SessionRepository,
} from '@ustapad/backend/auth/session.repository';

import type {Owners} from './state';

export function memorySessions(owners: Owners): SessionRepository {
  const endedByHash = new Map<string, EndedSession>();
  return {
    async add(session) {
      owners.get(session.ownerId)?.sessions.set(session.sessionId, session);
    },
    find: async ({ownerId, sessionId}) =>
      owners.get(ownerId)?.sessions.get(sessionId),
    list: async ownerId => [...(owners.get(ownerId)?.sessions.values() ?? [])],
    async rotate({ownerId, sessionId}, rotation) {
      const sessions = owners.get(ownerId)?.sessions;
      const session = sessions?.get(sessionId);
      if (session?.tokenHash === rotation.previousTokenHash) {
        sessions?.set(sessionId, {...session, ...rotation});
      }
    },
    async rename({ownerId, sessionId}, deviceName) {
      const sessions = owners.get(ownerId)?.sessions;
      const session = sessions?.get(sessionId);
      if (session) sessions?.set(sessionId, {...session, deviceName});
    },
    remove: async ({ownerId, sessionId}) =>
      owners.get(ownerId)?.sessions.delete(sessionId) ?? false,
    async removeUnseenSince(time) {
      for (const {sessions} of owners.values()) {
        for (const {sessionId, lastSeenAt} of sessions.values()) {
          if (lastSeenAt < time) sessions.delete(sessionId);
        }
      }
    },
    async rememberEnded(ended) {
      for (const session of ended) endedByHash.set(session.tokenHash, session);
    },
    findEnded: async tokenHash => endedByHash.get(tokenHash),
    async forgetEndedBefore(time) {
      for (const {tokenHash, endedAt} of endedByHash.values()) {
        if (endedAt < time) endedByHash.delete(tokenHash);
      }
    },
  };
}
