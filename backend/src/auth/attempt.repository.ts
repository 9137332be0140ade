export interface Attempts {
  count: number;
  expiresAt: Date;
}

export interface AttemptRepository {
  /** Counts one more. A new or expired key starts at 1, until `expiresAt`. */
  add(key: string, now: Date, expiresAt: Date): Promise<Attempts>;
  remove(keys: string[]): Promise<void>;
  removeExpired(now: Date): Promise<void>;
}
