import type {OnProgress} from '../../../data/db/LocalDatabase';
import type {WholeBook} from '../../../data/restore/wholeBook';
import {createYielder, slicesOf} from '../../../data/scheduling';
import {fileNameOf} from '../../../documents/fileName';
import type {Append, LongTextFile} from '../../../documents/files';
import type {Instant} from '../../../domain/records/fields';
import {COLLECTIONS} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import {BACKUP_FORMAT, SCHEMA_VERSION} from './format';
import {workedOutFields} from './workedOutFields';

const RECORDS_PER_APPEND = 1000;

/** One record a line. */
async function writeLists(
  book: WholeBook,
  append: Append,
  onProgress?: OnProgress,
): Promise<void> {
  const workedOut = await workedOutFields(book);
  const yieldIfSlow = createYielder();
  let done = 0;
  for (const collection of COLLECTIONS) {
    await append(`,\n"${collection}":[`);
    let separator = '\n';
    for (const ids of slicesOf(book.ids[collection], RECORDS_PER_APPEND)) {
      const records = await book.find(collection, ids);
      let text = '';
      for (const record of ids.flatMap(id => records.get(id) ?? [])) {
        const fields = workedOut[collection].get(record.id);
        text +=
          separator + JSON.stringify(fields ? {...record, ...fields} : record);
        separator = ',\n';
      }
      await append(text);
      done += ids.length;
      onProgress?.(done, book.size);
      await yieldIfSlow();
    }
    await append(']');
  }
}

export function backupFileOf(
  book: WholeBook,
  exportedAt: Instant,
  onProgress?: OnProgress,
): LongTextFile {
  const t = translatorFor(book.settings.language);
  return {
    name: fileNameOf([t('backup.fileName'), book.today], 'json'),
    mimeType: 'application/json',
    async writeTo(append) {
      await append(
        `{"format":"${BACKUP_FORMAT}","schemaVersion":${SCHEMA_VERSION},"exportedAt":"${exportedAt}"`,
      );
      await writeLists(book, append, onProgress);
      await append('}\n');
    },
  };
}
