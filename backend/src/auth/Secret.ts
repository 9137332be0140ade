import {createHmac} from 'node:crypto';

type Purpose =
  | 'access key'
  | 'next refresh token'
  | 'reset code'
  | 'email code'
  | 'attempt'
  | 'link token'
  | 'link hash';

/**
 * Keyed hashes from `SESSION_SECRET`. Each names its purpose, so that one
 * cannot pass for another.
 */
export class Secret {
  constructor(private readonly value: string) {}

  digest(purpose: Purpose, text = ''): string {
    return createHmac('sha256', this.value)
      .update(`${purpose}:${text}`)
      .digest('base64url');
  }
}
