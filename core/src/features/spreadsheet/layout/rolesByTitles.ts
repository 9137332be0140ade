import {isFilled, type Row} from '../sheet';
import type {Contents} from './contents';
import {MONEY_ROLES, type ColumnRole, type Roles} from './layout';
import {roleOfTitle} from './roleOfTitle';
import {titleOf, type Title} from './titles';

export function rolesByTitles(
  header: Row,
  contents: readonly Contents[],
): Roles {
  const titles = withoutCustomerNumbers(
    header.map((cell, column) => checkedTitle(titleOf(cell), contents[column])),
    contents,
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
  if (title === 'remaining' && contents === 'sides') return 'side';
  if ((title === 'status' || title === 'side') && contents === 'amounts')
    return null;
  return title;
}

/** In "Customer, Name", the first may hold account numbers. */
function withoutCustomerNumbers(
  titles: (Title | null)[],
  contents: readonly Contents[],
): (Title | null)[] {
  const hasNames = titles.some(
    (title, column) => title === 'name' && contents[column] === 'text',
  );
  return titles.map((title, column) =>
    hasNames && title === 'name' && contents[column] !== 'text'
      ? 'ignored'
      : title,
  );
}
