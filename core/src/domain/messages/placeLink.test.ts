import {expect, it} from 'vitest';

import {placeLink} from './placeLink';

it('puts the address in place of the marker', () => {
  expect(placeLink('See [link]', '[link]', 'https://a.example')).toBe(
    'See https://a.example',
  );
});

it("leaves the link's line out when there is no address", () => {
  expect(placeLink('Hello\n\nSee: [link]\n\nThanks', '[link]', null)).toBe(
    'Hello\n\nThanks',
  );
});

it('keeps a line that also names the amount', () => {
  expect(placeLink('Hello\nYou owe £45. [link]', '[link]', null)).toBe(
    'Hello\nYou owe £45.',
  );
});

it('keeps a message of one line', () => {
  expect(placeLink('Hello Ada [link]', '[link]', null)).toBe('Hello Ada');
});
