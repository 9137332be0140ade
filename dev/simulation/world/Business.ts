import type {Login} from '@ustapad/core/data/api/AuthApi';
import type {Id} from '@ustapad/core/domain/records/fields';

import {Journal, type Author} from '../oracle/Journal';
import {ReceiptStubs} from '../oracle/ReceiptStubs';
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
  ): void {
    const isDownload = entries.has(`${this.accountId}/position`);
    [...entries].forEach(([key, json], index) => {
      const name = recordNameIn(key, this.accountId);
      if (!name) return;
      if (isDownload) this.journal.noteDownload(author, name, json);
      else
        this.journal.noteEdit(author, name, json, overwritten[index] ?? null);
      if (name.startsWith('payments/') && isDownload)
        this.receipts.noteDownloaded(JSON.parse(json));
    });
  }
}
