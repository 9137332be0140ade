import {isDeepStrictEqual} from 'node:util';

import type {Timeline} from '../world/Timeline';
import {RecordHistory, type Author} from './RecordHistory';
import type {Snapshot} from './snapshots';

/**
 * Every write that an account's phones have saved. Each field must end with its
 * last one, judged by what each edit overwrote and by the true time, never by
 * comparing the product's stamps.
 */
export class Journal {
  /** How many records the phones have downloaded. */
  downloads = 0;
  private readonly records = new Map<string, RecordHistory>();
  /** Each record's name and JSON, every time that a phone stored it. */
  private readonly versions: [string, string][] = [];
  private readonly phonesThatReplaced = new Set<string>();
  private readonly replacedVersions = new Set<string>();

  constructor(private readonly timeline: Timeline) {}

  noteEdit(
    author: Author,
    name: string,
    json: string,
    overwritten: string | null,
  ): void {
    const history = this.noteStored(author, name, json);
    if (overwritten) history.noteEdit(author, json, overwritten);
    else if (name.startsWith('templates/')) history.noteFirstEdit(author, json);
    else history.noteCreated(author, json);
  }

  noteReplaceBegun(phone: string): void {
    this.phonesThatReplaced.add(phone);
  }

  /** A Merge only brings back writes that are known already. */
  noteRestored(author: Author, name: string, json: string): void {
    const history = this.noteStored(author, name, json);
    if (this.phonesThatReplaced.has(author.phone))
      history.noteWrittenAnew(author, json);
  }

  noteDownload({phone}: Author, name: string, json: string): void {
    this.downloads += 1;
    this.versions.push([name, json]);
    if (!this.explains(name, json))
      this.timeline.report(
        `${phone} was sent ${name}, which nobody on its account saved`,
      );
  }

  /** For a version that must not survive, although no phone may have overwritten it. */
  noteReplaced(json: string): void {
    this.replacedVersions.add(json);
  }

  /** Whether some version, of a record whose name begins so, has held these fields. */
  hasHeld(namePrefix: string, fields: object): boolean {
    return this.versions
      .filter(([name]) => name.startsWith(namePrefix))
      .map(([, json]) => JSON.parse(json) as {deletedAt: string | null})
      .map(record => ({...record, isDeleted: record.deletedAt !== null}))
      .some(record => isDeepStrictEqual(record, {...record, ...fields}));
  }

  /** What is wrong with this book as the outcome of all the edits. */
  judge(book: Snapshot): string[] {
    const names = new Set([...this.records.keys(), ...book.keys()]);
    return [...names].flatMap(name =>
      this.faultsOf(name, book.get(name)).map(fault => `${name} ${fault}`),
    );
  }

  private faultsOf(name: string, json: string | undefined): string[] {
    if (!json) return ['was saved, and is lost'];
    if (this.replacedVersions.has(json)) return ['outlived a Replace'];
    return (
      this.records.get(name)?.faultsOf(json) ?? [
        'was saved by nobody on the account',
      ]
    );
  }

  private explains(name: string, json: string): boolean {
    return this.records.get(name)?.explains(json) ?? false;
  }

  private noteStored(
    {phone}: Author,
    name: string,
    json: string,
  ): RecordHistory {
    this.timeline.tell(
      phone,
      `  stores ${name} as of ${JSON.parse(json).updatedAt}`,
    );
    this.versions.push([name, json]);
    const history = this.records.get(name) ?? new RecordHistory();
    this.records.set(name, history);
    return history;
  }
}
