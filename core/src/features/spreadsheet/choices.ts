import {LANGUAGES, type Language} from '../../domain/records/records';
import {NUMBER_MARKS} from '../../domain/values/money';
import type {Translate} from '../../i18n/i18n';
import {sampleOf} from './layout/contents';
import {firstDataRow, headerOf} from './layout/headerRow';
import {COLUMN_ROLES, type ColumnRole, type Layout} from './layout/layout';
import {columnLetter, isFilled, TOP_ROWS, type Sheet} from './sheet';
import {quoteCells} from './wording';

const SHOWN_CELLS = 3;

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ColumnSummary {
  /** "C · Bakiye", or "Column C" where it has no title. */
  label: string;
  /** Its first cells. */
  sample: string;
  /** Null until the user has said what it holds. */
  value: ColumnRole | null;
}

export function summariseColumns(
  {rows}: Sheet,
  {headerRow, roles}: Layout,
  t: Translate,
): ColumnSummary[] {
  const header = headerOf(rows, headerRow);
  const body = rows.slice(firstDataRow(rows, headerRow));
  return roles.map((role, column) => {
    const letter = columnLetter(column);
    const title = header[column];
    return {
      label: isFilled(title)
        ? quoteCells([letter, title])
        : t('spreadsheet.review.column', {letter}),
      sample: quoteCells(sampleOf(body, column).slice(0, SHOWN_CELLS)),
      value: role,
    };
  });
}

export function roleChoices(t: Translate): Choice<ColumnRole>[] {
  return COLUMN_ROLES.map(value => ({
    value,
    label: t(`spreadsheet.roles.${value}`),
  }));
}

export function headerChoices(
  {rows}: Sheet,
  t: Translate,
): Choice<number | null>[] {
  const topRows = rows.slice(0, TOP_ROWS).flatMap((cells, index) =>
    cells.some(isFilled)
      ? {
          value: index,
          label: `${t('spreadsheet.row', {row: index + 1})}: ${quoteCells(cells)}`,
        }
      : [],
  );
  return [{value: null, label: t('spreadsheet.review.noHeader')}, ...topRows];
}

/** The two readings of an amount such as `1.250`. */
export function notationChoices(
  figures: string,
  t: Translate,
): Choice<Language>[] {
  const [whole = '', rest = ''] = figures.split(/[.,]/);
  return LANGUAGES.map(value => ({
    value,
    label: figures.includes(NUMBER_MARKS[value].thousands)
      ? t('spreadsheet.questions.asThousands', {value: whole + rest})
      : t('spreadsheet.questions.asDecimals', {
          value: figures.replace(/0$/, ''),
        }),
  }));
}
