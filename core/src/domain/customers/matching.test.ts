import {expect, it} from 'vitest';

import {createMatcher, searchTextOf} from './matching';

const searchText = searchTextOf({
  name: 'İsmail IŞIK',
  phone: '0501 234 56 78',
  notes: 'Ali’nin komşusu, kapı 12-4',
});

it.each([
  '',
  'ismail',
  'isik',
  'IŞIK  İSM',
  'komsu',
  "ali'nin",
  '12-4',
  '501234',
  '0501 234',
  '+90 501 234 56 78',
])('finds İsmail IŞIK by "%s"', query => {
  expect(createMatcher(query)(searchText)).toBe(true);
});

it.each(['ismet', 'ismail kaya', '502', '.*'])(
  'does not find him by "%s"',
  query => {
    expect(createMatcher(query)(searchText)).toBe(false);
  },
);
