import {expect, it} from 'vitest';

import {createWalk} from './walk';

const rows = (count: number) => Array.from({length: count}, (_, row) => row);

async function ratiosFor(count: number) {
  const ratios: number[] = [];
  const walk = createWalk(2, (done, total) => ratios.push(done / total));
  await walk(rows(count), () => {});
  await walk(rows(count), () => {});
  return ratios;
}

it('numbers the rows through all their slices', async () => {
  const indexes: number[] = [];

  await createWalk(1)(rows(450), (_, index) => indexes.push(index));

  expect(indexes).toEqual(rows(450));
});

it('reports one rising ratio over all its passes', async () => {
  expect(await ratiosFor(400)).toEqual([0.25, 0.75]);
});

it('reports nothing for a short list', async () => {
  expect(await ratiosFor(200)).toEqual([]);
});
