import {isFilled, TOP_ROWS, type Row, type Sheet} from '../sheet';
import {contentsOf, sampleOf, type Contents} from './contents';
import {findHeaderRow, firstDataRow, headerOf, headerScore} from './headerRow';
import type {ColumnRole, Layout} from './layout';
import {roleOfTitle} from './titledRoles';
import {titleOf, type Title} from './titles';

type Roles = (ColumnRole | null)[];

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
  return {headerRow, roles, notation: null};
}

function rolesByContents(contents: readonly Contents[]): Roles {
  const hasOneAmount = contents.filter(kind => kind === 'amounts').length === 1;
  return contents.map((kind, column) => {
    if (kind === 'text')
      return column === contents.indexOf('text') ? 'name' : 'notes';
    if (kind === 'amounts') return hasOneAmount ? 'balance' : null;
    if (kind === 'sides') return null;
    return kind === 'phones' ? 'phone' : 'ignored';
  });
}

function rolesByTitles(header: Row, contents: readonly Contents[]): Roles {
  const titles = header.map((cell, column) =>
    checkedTitle(titleOf(cell), contents[column]),
  );
  const nameColumn =
    titles.includes('name') || titles.includes('company')
      ? -1
      : titles.findIndex(
          (title, column) => !title && contents[column] === 'text',
        );

  return titles.map((title, column) => {
    if (title) return roleOfTitle(title, titles);
    if (column === nameColumn) return 'name';
    const kind = contents[column];
    if (kind === 'phones' && !titles.includes('phone')) return 'phone';
    const isBesideTheBalance =
      titles.includes('remaining') && isFilled(header[column]);
    const mayChangeTheBalance =
      kind === 'sides' || (kind === 'amounts' && !isBesideTheBalance);
    return mayChangeTheBalance ? null : 'ignored';
  });
}

/** "Due" may head dates, "Borç/Alacak" the letters B and A, and "Durum" amounts. */
function checkedTitle(
  title: Title | null,
  contents: Contents | undefined,
): Title | null {
  if (title === 'owed' && contents === 'dates') return 'ignored';
  if (title === 'phone' && contents === 'rowNumbers') return 'ignored';
  if (title === 'remaining' && contents === 'sides') return 'side';
  if ((title === 'status' || title === 'side') && contents === 'amounts')
    return null;
  return title;
}
