import {expect, it} from 'vitest';

import {mapLink} from './mapLink';

it("asks Android's maps app for the address on one line", () => {
  expect(mapLink('12 Acacia Ave (rear)\nLeeds', 'android')).toBe(
    'geo:0,0?q=12%20Acacia%20Ave%20rear%20Leeds',
  );
});

it('keeps the whole address inside the query', () => {
  const address = 'Şair Sk. #4 & No:7/2?z=1';

  const link = new URL(mapLink(address, 'apple'));

  expect([...link.searchParams]).toEqual([['q', address]]);
});
