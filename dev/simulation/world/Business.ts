import type {Login} from '@ustapad/core/data/api/AuthApi';
import type {Id} from '@ustapad/core/domain/records/fields';

import {Journal} from '../oracle/Journal';
import {ReceiptStubs} from '../oracle/ReceiptStubs';
import type {Author} from '../oracle/RecordHistory';
import {recordNameIn} from '../oracle/snapshots';
import type {Timeline} from './Timeline';

/** An account, with what its people know from outside the app. */
export class Business {
  readonly login: Login;
  readonly journal: Journal;
  readonly receipts = new ReceiptStubs();
  readonly backups: string[] = [];
  /** Known once it has registered. */
  accountId: Id = '';

  constructor(name: string, timeline: Timeline) {
    this.login = {
      email: `${name}@example.com`,
      password: 'a long test password',
    };
    this.journal = new Journal(timeline);
  }

  /** Follows one write to a phone's storage. */
  noteStored(
    author: Author,
    entries: ReadonlyMap<string, string>,
    overwritten: (string | null)[],
    isRestoring: boolean,
  ): void {
    [...entries].forEach(([key, json], index) => {
      const name = recordNameIn(key, this.accountId);
      if (!name) return;
      const isQueued = entries.has(key.replace('/', '/queue/'));
      const before = overwritten[index] ?? null;
      if (!isQueued) this.noteDownload(author, name, json);
      else if (isRestoring) this.journal.noteRestored(author, name, json);
      else this.journal.noteEdit(author, name, json, before);
    });
  }

  private noteDownload(author: Author, name: string, json: string): void {
    this.journal.noteDownload(author, name, json);
    if (name.startsWith('payments/'))
      this.receipts.noteDownloaded(JSON.parse(json));
  }
}
