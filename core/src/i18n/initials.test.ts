import {expect, it} from 'vitest';

import {initialsFor} from './initials';

it('takes the first and the last word', () => {
  expect(initialsFor('Ayşe Nur Çelik', 'en')).toBe('AÇ');
});

it('takes one letter from a single word', () => {
  expect(initialsFor('bakery', 'en')).toBe('B');
});

it('passes over emoji and punctuation', () => {
  expect(initialsFor('🔧 Ali (kombi) ❤️', 'en')).toBe('AK');
});

it('keeps the dot on a Turkish capital i', () => {
  expect(initialsFor('ismail ışık', 'tr')).toBe('İI');
});
