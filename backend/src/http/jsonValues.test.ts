import {expect, it} from 'vitest';

import {hasMoreValuesThan} from './jsonValues';

it.each(['[1,2,3]', '[[[1]]]', '{"a":{"b":1,"c":2}}', '["\\\\",2,3]'])(
  'finds three values in %s',
  json => {
    expect(hasMoreValuesThan(2, json)).toBe(true);
    expect(hasMoreValuesThan(3, json)).toBe(false);
  },
);

it('counts a text as one value, whatever it holds', () => {
  expect(hasMoreValuesThan(1, JSON.stringify(['[{,", "},]']))).toBe(false);
});
