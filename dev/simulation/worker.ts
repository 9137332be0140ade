import {runSeed} from './runSeed';

export interface Verdict {
  seed: number;
  problems: string[];
}

process.on('message', async (seed: number) => {
  const {problems} = await runSeed(seed);
  process.send?.({seed, problems} satisfies Verdict);
});
process.send?.('ready');
