import type {RecordsById} from '../../../domain/ledger/book';
import {listTemplates} from '../../../domain/messages/templates';
import {
  SETTINGS_ID,
  type Payment,
  type RecordOf,
  type Template,
} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import {nextReceiptNoAfter, type Backup} from '../file/format';
import {piecesOf, readAll, type Piece} from '../file/pieces';

export const RESTORE_MODES = ['merge', 'replace'] as const;
export type RestoreMode = (typeof RESTORE_MODES)[number];

/** As on the server: a payment's number is final, and no two payments share one. */
function wantedPayments(
  inFile: Piece<Payment>[],
  book: RecordsById,
): Piece<Payment>[] {
  const taken = new Set(
    [...book.payments.values()].map(({receiptNo}) => receiptNo),
  );
  function numbered(payment: Payment): Payment {
    const brought = taken.has(payment.receiptNo) ? null : payment.receiptNo;
    const receiptNo = book.payments.get(payment.id)?.receiptNo ?? brought;
    return receiptNo === payment.receiptNo ? payment : {...payment, receiptNo};
  }
  return inFile.map(read => async () => (await read()).map(numbered));
}

/** The file raises the receipt counter, even where a merge keeps the book's settings. */
function wantedSettings(
  [brought]: RecordOf<'settings'>[],
  book: RecordsById,
): RecordOf<'settings'>[] {
  const current = book.settings.get(SETTINGS_ID);
  if (!current) return brought ? [brought] : [];
  if (!brought) return [current];

  const counter = nextReceiptNoAfter(
    book.payments.values(),
    current.nextReceiptNo,
  );
  const {nextReceiptNo} = brought.nextReceiptNo > counter ? brought : current;
  return [{...brought, nextReceiptNo}];
}

/** The file's records, fitted to the book that they are restored into. */
export async function wantedRecords(
  {lists}: Backup,
  book: RecordsById,
): Promise<Backup['lists']> {
  return {
    ...lists,
    payments: wantedPayments(lists.payments, book),
    settings: piecesOf(wantedSettings(await readAll(lists.settings), book)),
  };
}

/** The book's ready-made templates as they were before any edit, in the backup's language. */
export async function uneditedTemplates(
  {lists}: Backup,
  book: RecordsById,
): Promise<Template[]> {
  const [brought] = await readAll(lists.settings);
  const settings = brought ?? book.settings.get(SETTINGS_ID);
  const t = translatorFor(settings?.language ?? 'en');
  return listTemplates([], t('readyTemplates', {returnObjects: true})).flatMap(
    ready => {
      const stored = book.templates.get(ready.id);
      return stored ? {...stored, ...ready, deletedAt: null} : [];
    },
  );
}
