import {createHmac} from 'node:crypto';

type Purpose = 'access key' | 'next refresh token' | 'reset code' | 'attempt';

/** `SESSION_SECRET`, which signs and hashes apart for each purpose. */
export class Secret {
  constructor(private readonly value: string) {}

  digest(purpose: Purpose, text = ''): string {
    return createHmac('sha256', this.value)
      .update(`${purpose}:${text}`)
      .digest('base64url');
  }
}
