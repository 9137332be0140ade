import type {RecordsById} from '../../../domain/ledger/book';
import {listTemplates} from '../../../domain/messages/templates';
import {
  SETTINGS_ID,
  type Payment,
  type Template,
} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import {nextReceiptNoAfter, type RecordLists} from '../file/format';

export const RESTORE_MODES = ['merge', 'replace'] as const;
export type RestoreMode = (typeof RESTORE_MODES)[number];

/** As on the server: a payment's number is final, and no two payments share one. */
function wantedPayments(file: RecordLists, book: RecordsById): Payment[] {
  const taken = new Set(
    [...book.payments.values()].map(({receiptNo}) => receiptNo),
  );
  return file.payments.map(payment => {
    const brought = taken.has(payment.receiptNo) ? null : payment.receiptNo;
    const receiptNo = book.payments.get(payment.id)?.receiptNo ?? brought;
    return receiptNo === payment.receiptNo ? payment : {...payment, receiptNo};
  });
}

/** The file raises the receipt counter, even where a merge keeps the book's settings. */
function wantedSettings(
  file: RecordLists,
  book: RecordsById,
): RecordLists['settings'] {
  const [brought] = file.settings;
  const current = book.settings.get(SETTINGS_ID);
  if (!current) return file.settings;
  if (!brought) return [current];

  const counter = nextReceiptNoAfter(
    book.payments.values(),
    current.nextReceiptNo,
  );
  const {nextReceiptNo} = brought.nextReceiptNo > counter ? brought : current;
  return [{...brought, nextReceiptNo}];
}

/**
 * A ready-made template that the file lacks had not been edited when the backup
 * was made, so it is reset and not deleted.
 */
function resetTemplates(file: RecordLists, book: RecordsById): Template[] {
  const settings = file.settings[0] ?? book.settings.get(SETTINGS_ID);
  const t = translatorFor(settings?.language ?? 'en');
  return listTemplates([], t('readyTemplates', {returnObjects: true})).flatMap(
    ready => {
      const stored = book.templates.get(ready.id);
      const isInFile = file.templates.some(({id}) => id === ready.id);
      return stored && !isInFile ? {...stored, ...ready, deletedAt: null} : [];
    },
  );
}

/** The file's records, fitted to the book that they are restored into. */
export function wantedRecords(
  file: RecordLists,
  book: RecordsById,
  mode: RestoreMode,
): RecordLists {
  return {
    ...file,
    payments: wantedPayments(file, book),
    settings: wantedSettings(file, book),
    templates:
      mode === 'replace'
        ? file.templates.concat(resetTemplates(file, book))
        : file.templates,
  };
}
