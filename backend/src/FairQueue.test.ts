import {expect, it} from 'vitest';

import {FairQueue} from './FairQueue';

function queueFullFor(ownerId) {
  const queue = new FairQueue(2);
  for (let call = 0; call < 100; call++)
    void queue.run(ownerId, () => new Promise(() => undefined));
  return queue;
}

it("runs an account's call while another's hundred wait", async () => {
  expect(await queueFullFor('greedy').run('other', async () => 'saved')).toBe(
    'saved',
  );
});

it('refuses at once an account that has a hundred waiting', async () => {
  await expect(
    queueFullFor('greedy').run('greedy', async () => 'saved'),
  ).rejects.toMatchObject({code: 'too_many_requests'});
});
