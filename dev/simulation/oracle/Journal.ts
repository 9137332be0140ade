import {isDeepStrictEqual} from 'node:util';

import {SECOND} from '@ustapad/backend/clock';
import {SETTINGS_ID} from '@ustapad/core/domain/records/records';

import type {Timeline} from '../world/Timeline';
import type {Snapshot} from './snapshots';

/** Of two edits closer together than this, either may win. */
const CLOSE_CALL_MS = 4 * SECOND;

export interface Author {
  phone: string;
  /** The true time at which the user began. Null when the app could not have known it. */
  beganAt: number | null;
}

interface Version {
  phone: string;
  /** The true times between which the app must take it to have been made. */
  earliest: number;
  latest: number;
  isReplaced: boolean;
}

/** The server sets receipt numbers without that making a new version. */
function contentOf(json: string): string {
  return json.replace(/,"(receiptNo|nextReceiptNo)":\w+/, '');
}

/**
 * Every version of every record that an account's phones have saved. It judges
 * which may survive by what each edit overwrote and by the true time, never by
 * comparing the product's stamps.
 */
export class Journal {
  /** How many records the phones have downloaded. */
  downloads = 0;
  /** By the record's name, then by content. */
  private readonly records = new Map<string, Map<string, Version>>();

  constructor(private readonly timeline: Timeline) {}

  noteEdit(
    {phone, beganAt}: Author,
    name: string,
    json: string,
    overwritten: string | null,
  ): void {
    // A restored backup can bring a version that is known already.
    if (this.find(name, json)) return;
    const base = overwritten ? this.find(name, overwritten) : undefined;
    if (base) base.isReplaced = true;

    const version = {
      phone,
      earliest: -Infinity,
      latest: Infinity,
      isReplaced: false,
    };
    if (name === `settings/${SETTINGS_ID}` && !base) {
      // A phone's defaults count as older than all else.
      version.latest = -Infinity;
    } else if (beganAt !== null) {
      version.earliest = beganAt;
      version.latest = Math.max(Date.now(), base?.latest ?? 0);
    }
    const versions = this.records.get(name) ?? new Map<string, Version>();
    this.records.set(name, versions.set(contentOf(json), version));
    this.timeline.tell(
      phone,
      `  stores ${name} as of ${JSON.parse(json).updatedAt}`,
    );
  }

  noteDownload({phone}: Author, name: string, json: string): void {
    this.downloads += 1;
    if (!this.find(name, json))
      this.timeline.report(
        `${phone} was sent ${name}, which nobody on its account saved`,
      );
  }

  /** For a version that must not survive, although no phone may have overwritten it. */
  noteReplaced(name: string, json: string): void {
    const version = this.find(name, json);
    if (version) version.isReplaced = true;
  }

  /** Whether some version, of a record whose name begins so, has held these fields. */
  hasHeld(namePrefix: string, fields: object): boolean {
    return [...this.records]
      .filter(([name]) => name.startsWith(namePrefix))
      .flatMap(([, versions]) => [...versions.keys()])
      .map(json => JSON.parse(json) as {deletedAt: string | null})
      .map(record => ({...record, isDeleted: record.deletedAt !== null}))
      .some(record => isDeepStrictEqual(record, {...record, ...fields}));
  }

  /** What is wrong with this book as the outcome of all the edits. */
  judge(book: Snapshot): string[] {
    const names = new Set([...this.records.keys(), ...book.keys()]);
    return [...names].flatMap(name => {
      const fault = this.faultOf(name, book.get(name));
      return fault ? `${name} ${fault}` : [];
    });
  }

  private faultOf(name: string, json: string | undefined): string | null {
    if (!json) return 'was saved, and is lost';
    const survivor = this.find(name, json);
    if (!survivor) return 'ends in a version that nobody on the account saved';
    if (survivor.isReplaced)
      return `went back to a version by ${survivor.phone} that had been replaced`;
    const later = [...(this.records.get(name)?.values() ?? [])].find(
      ({earliest}) => earliest > survivor.latest + CLOSE_CALL_MS,
    );
    return later
      ? `lost a later edit by ${later.phone} to an earlier one by ${survivor.phone}`
      : null;
  }

  private find(name: string, json: string): Version | undefined {
    return this.records.get(name)?.get(contentOf(json));
  }
}
