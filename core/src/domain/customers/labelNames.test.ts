import {expect, it} from 'vitest';

import {LabelNames} from './labelNames';

it.each([
  ['çam', 'ÇAM'],
  ['vip', ' VIP '],
  ['ışık', 'IŞIK'],
  ['İşyeri', 'işyeri'],
  ['Çam', 'C\u0327am'],
])('takes "%s" and "%s" for one name', (name, typed) => {
  expect(new LabelNames([{name}]).find(typed)).toEqual({name});
});

it.each([
  ['Cam', 'Çam'],
  ['kır', 'kir'],
  ['KIR', 'KİR'],
])('keeps "%s" and "%s" apart', (name, typed) => {
  expect(new LabelNames([{name}]).find(typed)).toBeUndefined();
});

it('reads a capital I as Turkish when the book has both words', () => {
  const names = new LabelNames([{name: 'kır'}, {name: 'kir'}]);

  expect(names.find('KIR')).toEqual({name: 'kır'});
});
