import {expect, it} from 'vitest';

import {collatorFor} from './search';

it('sorts by the Turkish alphabet', () => {
  const names = ['Cem', 'Çetin', 'Deniz', 'Irmak', 'İpek', 'Oya', 'Özge'];

  expect([...names].reverse().sort(collatorFor('tr').compare)).toEqual(names);
});
