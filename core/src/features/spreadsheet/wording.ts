import {cutText} from '../../domain/values/text';
import type {Formatter} from '../../i18n/format';
import type {Translate} from '../../i18n/i18n';
import type {UnreadableFile} from './file/UnreadableFile';
import type {Question} from './preview';
import type {Schedule, SkippedRow} from './rows/outcome';
import type {SortedRows} from './rows/readRows';
import {repeatOf} from './rows/readSchedule';
import {columnLetter, isFilled, type Row} from './sheet';

const LONGEST_QUOTE = 80;

export interface ResultText {
  title: string;
  lines: string[];
}

/** A row's filled cells on one line, so that the user can recognise it. */
export function quoteCells(cells: Row): string {
  const text = cells.filter(isFilled).join(' · ').replace(/\s+/g, ' ');
  return text.length > LONGEST_QUOTE
    ? `${cutText(text, LONGEST_QUOTE)}…`
    : text;
}

export function unreadableText(
  {problem, row}: UnreadableFile,
  t: Translate,
): string {
  return t(`spreadsheet.unreadable.${problem}`, {row});
}

export function reasonText(
  {reason, value = ''}: SkippedRow,
  t: Translate,
): string {
  return t(`spreadsheet.reasons.${reason}`, {value: quoteCells([value])});
}

export function questionText(question: Question, t: Translate): string {
  switch (question.kind) {
    case 'nameColumn':
      return t('spreadsheet.questions.nameColumn');
    case 'columnRole':
      return t('spreadsheet.questions.columnRole', {
        letter: columnLetter(question.column),
      });
    case 'tooManyRows':
      return t('spreadsheet.unreadable.tooManyRows');
    case 'dateOrder':
      return t('spreadsheet.questions.dateOrder', {
        row: question.unsettledDate.row,
        value: question.unsettledDate.written,
      });
    case 'decimalMark':
      return t('spreadsheet.questions.decimalMark', {
        row: question.unsettled.row,
        value: question.unsettled.figures,
      });
  }
}

/** Such as "£15.00 a visit · Every 4 weeks". Empty when the row has no schedule. */
export function scheduleText(
  {dueDate, price, frequency, nextVisit}: Schedule,
  format: Formatter,
  t: Translate,
): string {
  return [
    dueDate && t('spreadsheet.schedule.due', {date: format.day(dueDate)}),
    price && t('spreadsheet.schedule.price', {amount: format.money(price)}),
    frequency &&
      t(`spreadsheet.schedule.${frequency.unit}`, {count: frequency.count}),
    nextVisit && t('spreadsheet.schedule.next', {date: format.day(nextVisit)}),
    !nextVisit && repeatOf(frequency) && t('spreadsheet.schedule.fromToday'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function importedText(
  {customers, heldBack}: Pick<SortedRows, 'customers' | 'heldBack'>,
  t: Translate,
): ResultText {
  const lines = [t('spreadsheet.result.importedHint')];
  if (heldBack.length > 0)
    lines.push(t('spreadsheet.result.heldBack', {count: heldBack.length}));
  return {
    title: t('spreadsheet.result.imported', {count: customers.length}),
    lines,
  };
}

export function undoneText(
  removed: number,
  kept: number,
  t: Translate,
): ResultText {
  return {
    title: t('spreadsheet.result.undone', {count: removed}),
    lines: kept > 0 ? [t('spreadsheet.result.kept', {count: kept})] : [],
  };
}
