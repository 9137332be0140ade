import {randomInt} from 'node:crypto';

import {MAILED_CODE_DIGITS} from '@ustapad/core/contract/auth';

export function randomCode(): string {
  const code = randomInt(10 ** MAILED_CODE_DIGITS);
  return String(code).padStart(MAILED_CODE_DIGITS, '0');
}
