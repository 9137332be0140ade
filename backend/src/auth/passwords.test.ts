import {expect, it} from 'vitest';

import {argon2Hasher} from './passwords';

it('hashes with Argon2id', async () => {
  expect(await argon2Hasher.hash('a password')).toMatch(/^\$argon2id\$/);
});

it('accepts a password whose letters another keyboard composed differently', async () => {
  const hash = await argon2Hasher.hash('şifreÇiğdem');

  expect(await argon2Hasher.verify(hash, 'şifreÇiğdem'.normalize('NFD'))).toBe(
    true,
  );
});
