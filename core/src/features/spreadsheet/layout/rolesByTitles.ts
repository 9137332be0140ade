import {isFilled, type Cell, type Row} from '../sheet';
import {isText, type Contents} from './contents';
import {judgeColumn} from './judgeColumn';
import {MONEY_ROLES, type ColumnRole, type Roles} from './layout';
import {moneyRole} from './moneyRole';
import {
  isMoneyTitle,
  isNameTitle,
  titleWords,
  type NameTitle,
  type Titles,
} from './titles';

const KIND_OF_ADDRESS =
  /\b(bill|ship|delivery|service|home|business|other|fatura|sevk|teslimat|(po|sa|ev|is)\b)/;
const FOR_DELIVERIES = ['ship', 'delivery', 'sevk', 'teslimat'];
/** As in Google's "Address 2 - City". */
const NUMBERED_ADDRESS = /\d - /;
const SOUNDS_OWED = /overdue|past due|^days$|current|gecik|vadesi/;

export function rolesByTitles(
  header: Row,
  contents: readonly Contents[],
): Roles {
  const judged = contents.map((held, column) =>
    judgeColumn(header[column] ?? '', held),
  );
  const titles = withOneAddress(withNames(judged, contents), header);
  const roles = titles.map((title, column) => {
    if (isNameTitle(title)) return nameRole(title, column, titles);
    if (isMoneyTitle(title)) return moneyRole(column, titles);
    return title ?? roleOfUnknown(contents[column], header[column], titles);
  });

  const hasAmounts = MONEY_ROLES.some(role => roles.includes(role));
  return roles.map((role, column) => {
    if (contents[column] === 'nothing')
      return role === null || role === 'extra' ? 'ignored' : role;
    // With no other amounts, even "Overdue" may be the balance.
    const mayBeBalance =
      !hasAmounts &&
      contents[column] === 'amounts' &&
      SOUNDS_OWED.test(titleWords(header[column] ?? ''));
    return role === 'extra' && mayBeBalance ? null : role;
  });
}

/** The customer is the first of these that the list has: a full name, a first and last name, a company, a contact. */
function nameRole(
  title: NameTitle,
  column: number,
  titles: Titles,
): ColumnRole {
  if (title === 'name')
    return column === titles.indexOf('name') ? 'name' : 'extra';
  if (title === 'firstName')
    return titles.includes('name') ? 'contact' : 'name';
  if (title !== 'surname') return title;
  const names = titles.filter(
    other => other === 'name' || other === 'firstName',
  );
  return titles.includes('name') && names.length > 1 ? 'contact' : 'surname';
}

function roleOfUnknown(
  contents: Contents | undefined,
  heading: Cell | undefined,
  titles: Titles,
): ColumnRole | null {
  if (contents === 'sides') return null;
  if (contents === 'phones')
    return titles.includes('phone') || titles.includes('mobile')
      ? 'extra'
      : 'phone';
  if (contents !== 'amounts') return 'extra';
  const isAgingBand = /\d ?[-–+]|[<>] ?\d/.test(String(heading));
  const isCovered = isAgingBand
    ? titles.some(isMoneyTitle)
    : titles.some(
        title =>
          title === 'netBalance' ||
          title === 'remaining' ||
          title === 'receivable',
      );
  return isFilled(heading) && isCovered ? 'extra' : null;
}

/** "Customer" may head account numbers, and the names may be under "Contact" or an unknown title. */
function withNames(titles: Titles, contents: readonly Contents[]): Titles {
  const holdsNames = (column: number): boolean => isText(contents[column]);
  if (!titles.includes('name') && !titles.includes('company')) {
    const column =
      titles.includes('contact') || titles.includes('firstName')
        ? titles.findIndex(
            title => title === 'contact' || title === 'firstName',
          )
        : titles.findIndex((title, index) => !title && holdsNames(index));
    return titles.map((title, index) =>
      index === column && title !== 'firstName' ? 'name' : title,
    );
  }
  const hasNames = titles.some(
    (title, column) => isNameTitle(title) && holdsNames(column),
  );
  return titles.map((title, column) =>
    hasNames && title === 'name' && !holdsNames(column) ? 'extra' : title,
  );
}

/** Billing and shipping addresses must not be joined into one. */
function withOneAddress(titles: Titles, header: Row): Titles {
  const kinds = header.map((cell, column) =>
    titles[column] === 'address'
      ? ((KIND_OF_ADDRESS.exec(titleWords(cell)) ??
          NUMBERED_ADDRESS.exec(String(cell)))?.[0] ?? '')
      : null,
  );
  const usable = kinds.filter(
    kind => kind !== null && !FOR_DELIVERIES.includes(kind),
  );
  const main = usable[0] ?? kinds.find(Boolean);
  return titles.map((title, column) =>
    kinds[column] && kinds[column] !== main ? 'extra' : title,
  );
}
