import {expect, it} from 'vitest';

import {runSeed} from './runSeed';

const SEEDS = 300;
const SLOW_MACHINE_MS = 600_000;

it('replays a seed exactly, whatever ran before it', async () => {
  const stories = [];
  for (const seed of [1, 2, 3, 4, 5, 5, 4, 3, 2, 1]) {
    stories.push((await runSeed(seed)).story);
  }

  expect(stories).toEqual(stories.toReversed());
});

// To see why a seed fails: npm run simulate -- --seed N
it(
  `loses, doubles and leaks nothing in ${SEEDS} runs`,
  {timeout: SLOW_MACHINE_MS},
  async () => {
    for (let seed = 1; seed <= SEEDS; seed++) {
      const {problems} = await runSeed(seed);

      expect(problems, `seed ${seed}`).toEqual([]);
    }
  },
);
