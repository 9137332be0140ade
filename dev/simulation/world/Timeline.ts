import {setImmediate} from 'node:timers/promises';

import FakeTimers from '@sinonjs/fake-timers';
import {SECOND} from '@ustapad/backend/clock';

import {seededRandom, type Random} from '../../sample/random';
import type {HeldPulls} from './HeldPulls';

const START = Date.parse('2027-03-10T09:00:00Z');

/**
 * A run's time, chance and story. It takes over the process's timers, `Date`
 * and `Math.random` until `close`, so only one may be open at a time.
 */
export class Timeline {
  readonly random: Random;
  readonly story: string[] = [];
  readonly problems: string[] = [];
  private readonly realRandom = Math.random;
  private readonly clock = FakeTimers.install({
    now: START,
    toFake: [
      'Date',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  private realWork = 0;
  private realWorkBegun = 0;
  private onProgress?: () => void;
  private finished: {position: number; resume(): void}[] = [];

  constructor(
    seed: number,
    private readonly heldPulls: HeldPulls,
  ) {
    heldPulls.onHeld = () => this.onProgress?.();
    this.random = seededRandom(seed);
    Math.random = () => this.random.between(0, 999) / 1000;
  }

  chance(percent: number): boolean {
    return this.random.between(1, 100) <= percent;
  }

  tell(who: string, what: string): void {
    const seconds = ((Date.now() - START) / SECOND).toFixed(3);
    this.story.push(`${seconds.padStart(10)}  ${who.padEnd(8)} ${what}`);
  }

  report(problem: string): void {
    this.problems.push(problem);
    this.tell('PROBLEM', problem);
  }

  sleep(ms: number): Promise<void> {
    return new Promise(resolve => setTimeout(resolve, ms));
  }

  /** Moves every clock on, while timers keep the time that they had left. */
  skip(ms: number): void {
    this.clock.setSystemTime(Date.now() + ms);
  }

  /**
   * For work on other threads, such as checking a token. Time stands still for
   * it, and results come in the order asked, whichever thread finished first.
   */
  async inNoTime<T>(work: Promise<T>): Promise<T> {
    const position = this.realWorkBegun++;
    this.realWork += 1;
    await Promise.allSettled([work]);
    this.realWork -= 1;
    this.onProgress?.();
    await new Promise<void>(resume => this.finished.push({position, resume}));
    return work;
  }

  /** Fires one timer at a time until the script has ended. */
  async play(script: Promise<void>): Promise<void> {
    let isOver = false;
    void script
      .catch((error: Error) => this.report(`The run broke off: ${error.stack}`))
      .finally(() => (isOver = true));
    while (!isOver) {
      this.clock.next();
      await this.settle();
    }
  }

  close(): void {
    this.clock.uninstall();
    Math.random = this.realRandom;
  }

  /** Waits until the only real work left is the pulls that the server is holding. */
  private async settle(): Promise<void> {
    await setImmediate();
    while (this.realWork > this.heldPulls.count) {
      await new Promise<void>(resolve => (this.onProgress = resolve));
      await setImmediate();
    }

    const finished = this.finished.sort((a, b) => a.position - b.position);
    this.finished = [];
    finished.forEach(({resume}) => setTimeout(resume, 0));
  }
}
