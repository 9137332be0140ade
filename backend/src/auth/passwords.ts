import argon2 from 'argon2';

import {workQueue} from '../workQueue';

export interface PasswordHasher {
  hash(password: string): Promise<string>;
  /** Without a hash it answers false, and takes as long as with one. */
  verify(hash: string | null, password: string): Promise<boolean>;
}

// OWASP's figures for Argon2id: 19 MiB, two passes, one lane.
const COST = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

const enqueue = workQueue({running: 2, waiting: 500});

// Keyboards differ in whether "ş" is one code point or two.
const asBytes = (password: string): Buffer =>
  Buffer.from(password.normalize('NFKC'));

export const argon2Hasher: PasswordHasher = {
  hash: password =>
    enqueue(() =>
      argon2.hash(asBytes(password), {type: argon2.argon2id, ...COST}),
    ),

  async verify(hash, password) {
    if (hash !== null) {
      return enqueue(() => argon2.verify(hash, asBytes(password)));
    }
    await argon2Hasher.hash(password);
    return false;
  },
};
