import type {Day} from '@ustapad/core/domain/records/fields';
import type {Change} from '@ustapad/core/domain/records/records';

import {edgeBook} from './edgeBook';
import {sampleBook} from './sampleBook';

export interface TestLogin {
  email: string;
  password: string;
  book: (today: Day) => Change[];
}

const password = 'ustapad-dev';

/** The accounts that `npm run dev` creates. */
export const TEST_LOGINS: Record<
  'english' | 'turkish' | 'empty' | 'edge',
  TestLogin
> = {
  english: {
    email: 'english@ustapad.test',
    password,
    book: today => sampleBook('en', today),
  },
  turkish: {
    email: 'turkish@ustapad.test',
    password,
    book: today => sampleBook('tr', today),
  },
  empty: {email: 'empty@ustapad.test', password, book: () => []},
  edge: {email: 'edge@ustapad.test', password, book: edgeBook},
};
