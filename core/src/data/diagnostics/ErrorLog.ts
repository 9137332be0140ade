import {Mutex} from 'async-mutex';
import * as v from 'valibot';

import {codeOf, type ErrorCode} from '../AppError';
import type {Platform} from '../platform';
import {describeError} from './describeError';

const ERROR_LOG_KEY = 'errorLog';
const MOST_ENTRIES = 30;
/** These are part of ordinary life, and would crowd out real faults. */
const NOT_FAULTS: readonly ErrorCode[] = ['offline', 'session_ended'];
/** Any other failure of an action is an answer to the user, such as a wrong password. */
const ACTION_FAULTS: readonly ErrorCode[] = [
  'unexpected',
  'storage_failed',
  'invalid_record',
];

const entriesSchema = v.array(v.object({at: v.string(), text: v.string()}));
type Entries = v.InferOutput<typeof entriesSchema>;

export type ErrorSource = 'sync' | 'screen' | 'opening' | 'action' | 'uncaught';

/** The device's latest faults. They leave it only if the user shares them. */
export class ErrorLog {
  /** Not stored yet, perhaps because storage is what has failed. */
  private unsaved: Entries = [];
  private readonly mutex = new Mutex();

  constructor(private readonly platform: Platform) {}

  /** Never rejects. */
  async record(source: ErrorSource, error: unknown): Promise<void> {
    if (!isFault(source, codeOf(error))) return;
    const at = new Date(this.platform.now()).toISOString();
    const text = `${source}: ${describeError(error)}`;
    await this.mutex
      .runExclusive(async () => {
        this.unsaved = latest([...this.unsaved, {at, text}]);
        const json = JSON.stringify(await this.entries());
        await this.platform.storage.setMany(new Map([[ERROR_LOG_KEY, json]]));
        this.unsaved = [];
      })
      .catch(() => undefined);
  }

  async toText(): Promise<string> {
    const entries = await this.mutex.runExclusive(() => this.entries());
    return [
      `Ustapad on ${this.platform.deviceName}. Errors recorded: ${entries.length}`,
      ...entries.map(({at, text}) => `${at} ${text}`),
    ].join('\n\n');
  }

  clear(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.unsaved = [];
      return this.platform.storage.removeMany([ERROR_LOG_KEY]);
    });
  }

  private async entries(): Promise<Entries> {
    try {
      const [json] = await this.platform.storage.getMany([ERROR_LOG_KEY]);
      const stored = v.parse(entriesSchema, JSON.parse(json ?? '[]'));
      return latest([...stored, ...this.unsaved]);
    } catch {
      return this.unsaved;
    }
  }
}

function isFault(source: ErrorSource, code: ErrorCode): boolean {
  return source === 'action'
    ? ACTION_FAULTS.includes(code)
    : !NOT_FAULTS.includes(code);
}

/** A fault that repeats is kept once, with its last time. */
function latest(entries: Entries): Entries {
  const lastByText = new Map(entries.map(entry => [entry.text, entry]));
  return entries
    .filter(entry => lastByText.get(entry.text) === entry)
    .slice(-MOST_ENTRIES);
}
