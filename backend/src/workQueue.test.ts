import {expect, it} from 'vitest';

import {workQueue} from './workQueue';

it('turns work away once its queue is full', async () => {
  const enqueue = workQueue({running: 1, waiting: 1});

  const results = await Promise.allSettled(
    [1, 2, 3].map(value => enqueue(async () => value)),
  );

  expect(results).toMatchObject([
    {value: 1},
    {value: 2},
    {reason: {code: 'unavailable'}},
  ]);
});
