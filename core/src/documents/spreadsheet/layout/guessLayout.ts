import {isFilled, TOP_ROWS, type Row, type Sheet} from '../sheet';
import {contentsOf, sampleOf, type Contents} from './contents';
import {findHeaderRow, firstDataRow, headerOf, headerScore} from './headerRow';
import {MONEY_ROLES, type ColumnRole, type Layout} from './layout';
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

  const roles = titles.map((title, column) => {
    if (title) return roleOfTitle(title, column, titles);
    if (column === nameColumn) return 'name';
    return roleOfUnknown(contents[column], isFilled(header[column]), titles);
  });
  if (MONEY_ROLES.some(role => roles.includes(role))) return roles;

  // With no other amounts, even "Overdue" may be the balance.
  const firstText = contents.indexOf('text');
  return roles.map((role, column) =>
    role === 'ignored' && contents[column] === 'amounts' && column > firstText
      ? null
      : role,
  );
}

function roleOfUnknown(
  contents: Contents | undefined,
  hasTitle: boolean,
  titles: readonly (Title | null)[],
): ColumnRole | null {
  switch (contents) {
    case 'amounts':
      return hasTitle && titles.includes('remaining') ? 'ignored' : null;
    case 'sides':
      return null;
    case 'phones':
      return titles.includes('phone') ? 'notes' : 'phone';
    case 'text':
      return 'notes';
    default:
      return 'ignored';
  }
}

/** "Due" may head dates, "Borç/Alacak" the letters B and A, and "Durum" amounts. */
function checkedTitle(
  title: Title | null,
  contents: Contents | undefined,
): Title | null {
  if (title === 'owed' && contents === 'dates') return 'ignored';
  if (title === 'phone' && contents === 'rowNumbers') return 'ignored';
  if (title === 'name' && contents === 'rowNumbers') return 'ignored';
  if (title === 'name' && contents === 'amounts') return null;
  if (title === 'remaining' && contents === 'sides') return 'side';
  if ((title === 'status' || title === 'side') && contents === 'amounts')
    return null;
  return title;
}
