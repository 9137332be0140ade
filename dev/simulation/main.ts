import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';

import * as v from 'valibot';

import {runSeed} from './runSeed';
import type {Verdict} from './worker';

const PROGRESS_EVERY = 1000;

const count = v.pipe(
  v.string(),
  v.regex(/^[1-9]\d*$/, 'Give whole numbers from 1.'),
  v.transform(Number),
);
const optionsSchema = v.object({
  seed: v.optional(count),
  seeds: v.optional(count, '20000'),
  workers: v.optional(count, String(availableParallelism())),
});

async function tellStory(seed: number): Promise<boolean> {
  const {story, problems} = await runSeed(seed);
  console.log(story.join('\n'));
  console.log(`Seed ${seed} ${problems.length > 0 ? 'failed' : 'passed'}.`);
  return problems.length === 0;
}

/** Workers share the iterator, so each takes the next seed that is free. */
async function runInWorker(
  seeds: Iterable<number>,
  onVerdict: (verdict: Verdict) => void,
): Promise<void> {
  const worker = fork(new URL('worker.ts', import.meta.url));
  worker.on(
    'exit',
    code => code !== 0 && worker.emit('error', new Error('A worker crashed.')),
  );
  await once(worker, 'message');
  for (const seed of seeds) {
    worker.send(seed);
    const [verdict] = await once(worker, 'message');
    onVerdict(verdict as Verdict);
  }
  worker.disconnect();
}

async function runMany(seedCount: number, workers: number): Promise<boolean> {
  const seeds = Array.from(
    {length: seedCount},
    (_, index) => index + 1,
  ).values();
  let [done, failed] = [0, 0];
  function print({seed, problems: [problem]}: Verdict): void {
    done += 1;
    if (problem) {
      failed += 1;
      console.log(`Seed ${seed}: ${problem}`);
    }
    if (done % PROGRESS_EVERY === 0 || done === seedCount)
      console.log(`${done - failed} passed, ${failed} failed`);
  }
  await Promise.all(
    Array.from({length: workers}, () => runInWorker(seeds, print)),
  );
  if (failed > 0) console.log('Replay one with: npm run simulate -- --seed N');
  return failed === 0;
}

const {values} = parseArgs({
  options: {
    seed: {type: 'string'},
    seeds: {type: 'string'},
    workers: {type: 'string'},
  },
});
const {seed, seeds, workers} = v.parse(optionsSchema, values);
const hasPassed = await (seed ? tellStory(seed) : runMany(seeds, workers));
process.exitCode = hasPassed ? 0 : 1;
