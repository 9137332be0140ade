import {EXPORT_COLUMNS, isOwnExport} from '../exportCustomers';
import {TOP_ROWS, type Sheet} from '../sheet';
import {contentsOf, isText, sampleOf, type Contents} from './contents';
import {findHeaderRow, firstDataRow, headerOf, headerScore} from './headerRow';
import type {Layout, Roles} from './layout';
import {rolesByTitles} from './rolesByTitles';

/** The first of the sheets with the fullest header. */
export function likeliestSheet(sheets: readonly [Sheet, ...Sheet[]]): Sheet {
  const scoreOf = ({rows}: Sheet): number =>
    Math.max(...rows.slice(0, TOP_ROWS).map(headerScore));
  return sheets.reduce((best, next) =>
    scoreOf(next) > scoreOf(best) ? next : best,
  );
}

export function guessLayout(
  {rows}: Sheet,
  headerRow: number | null = findHeaderRow(rows),
): Layout {
  const header = headerOf(rows, headerRow);
  const body = rows.slice(firstDataRow(rows, headerRow));
  const width =
    header.length ||
    body.reduce((widest, row) => Math.max(widest, row.length), 0);
  const contents = Array.from({length: width}, (_, column) =>
    contentsOf(sampleOf(body, column)),
  );
  const roles =
    headerRow === null
      ? rolesByContents(contents)
      : rolesByTitles(header, contents);
  return {
    headerRow,
    roles: isOwnExport(header) ? EXPORT_COLUMNS : roles,
    amountsIn: null,
    dateOrder: null,
  };
}

function rolesByContents(contents: readonly Contents[]): Roles {
  const hasOneAmount = contents.filter(kind => kind === 'amounts').length === 1;
  return contents.map((kind, column) => {
    if (isText(kind))
      return column === contents.findIndex(isText) ? 'name' : 'notes';
    if (kind === 'amounts') return hasOneAmount ? 'balance' : null;
    if (kind === 'sides') return null;
    if (kind === 'phones') return 'phone';
    if (kind === 'emails') return 'email';
    return kind === 'nothing' || kind === 'rowNumbers' ? 'ignored' : 'notes';
  });
}
