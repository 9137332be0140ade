import {expect, it} from 'vitest';

import {suggestEmail} from './suggestEmail';

it.each([
  ['gmail.con', 'gmail.com'],
  ['gmial.com', 'gmail.com'],
  ['hotmial.com', 'hotmail.com'],
  ['kayatesisat.con', 'kayatesisat.com'],
])('takes %s for a slip of %s', (typed, meant) => {
  expect(suggestEmail(`ali@${typed}`)).toBe(`ali@${meant}`);
});

it.each([
  'gmail.com',
  'hotmail.com.tr',
  'yandex.com.tr',
  'kayatesisat.com.tr',
  'smithplumbing.co.uk',
  'ustapad.test',
])('leaves %s alone', domain => {
  expect(suggestEmail(`ali@${domain}`)).toBeNull();
});
