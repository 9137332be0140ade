import type {OnProgress} from '../../../data/db/LocalDatabase';
import {fileNameOf} from '../../../documents/fileName';
import type {Book} from '../../../domain/ledger/book';
import type {Instant} from '../../../domain/records/fields';
import {LIMITS} from '../../../domain/records/limits';
import {COLLECTIONS} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import {BACKUP_FORMAT, SCHEMA_VERSION} from './format';
import {listForBackup} from './listForBackup';
import {walkSlices} from './walkRecords';

// Hermes and browsers have it; React Native's types do not name it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export interface BackupFile {
  name: string;
  mimeType: string;
  text: string;
  /** False when it is larger than a restore accepts. */
  isRestorable: boolean;
}

/** One record a line. `book.records` must hold the activity lines too. */
export async function writeBackup(
  book: Book,
  exportedAt: Instant,
  onProgress?: OnProgress,
): Promise<BackupFile> {
  const pieces = new Map(
    COLLECTIONS.map(collection => [collection, [] as string[]]),
  );
  // Counted by the piece, since encoding the whole text would hold up the screen.
  let bytesOverLength = 0;
  await walkSlices(
    await listForBackup(book),
    (collection, records) => {
      const piece = records
        .map(record => `\n${JSON.stringify(record)}`)
        .join(',');
      pieces.get(collection)?.push(piece);
      bytesOverLength += new TextEncoder().encode(piece).length - piece.length;
    },
    onProgress,
  );

  const header = `"format":"${BACKUP_FORMAT}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}"`;
  const lists = [...pieces].map(
    ([collection, records]) => `"${collection}":[${records.join(',')}]`,
  );
  const text = `{${[header, ...lists].join(',\n')}}\n`;
  const t = translatorFor(book.settings.language);
  return {
    name: fileNameOf([t('backup.fileName'), book.today], 'json'),
    mimeType: 'application/json',
    text,
    isRestorable: text.length + bytesOverLength <= LIMITS.backupBytes,
  };
}
