import type {
  AttemptRepository,
  Attempts,
} from '@ustapad/backend/auth/attempt.repository';

export function memoryAttempts(): AttemptRepository {
  const byKey = new Map<string, Attempts>();
  return {
    async add(key, now, expiresAt) {
      const earlier = byKey.get(key);
      const attempts =
        earlier && earlier.expiresAt > now
          ? {...earlier, count: earlier.count + 1}
          : {count: 1, expiresAt};
      byKey.set(key, attempts);
      return attempts;
    },
    remove: async keys => keys.forEach(key => byKey.delete(key)),
    async removeExpired(now) {
      for (const [key, {expiresAt}] of byKey) {
        if (expiresAt <= now) byKey.delete(key);
      }
    },
  };
}
