import type {ColumnRole} from './layout';
import type {Title, Titles} from './titles';

/** Two columns with one of these titles cannot simply be added up. */
const ONE_OF_A_KIND: Titles = ['owed', 'billed', 'alacak', 'creditSide'];
const DEBTS: Titles = ['owed', 'billed', 'alacak', 'opening'];

/** What a column of amounts means among the others. Null when only the user can say. */
export function moneyRole(column: number, written: Titles): ColumnRole | null {
  const titles = written.map(title => meaningAmong(written, title));
  const title = titles[column] ?? null;
  const earlier = titles.slice(0, column);
  const hasBalance = titles.includes('remaining');
  const debts = titles.filter(other => DEBTS.includes(other)).length;
  const isRepeated = titles.indexOf(title) !== titles.lastIndexOf(title);
  if (isRepeated && ONE_OF_A_KIND.includes(title))
    return hasBalance ? 'extra' : null;

  switch (title) {
    case 'remaining':
      return isRepeated ? null : 'balance';
    case 'billed':
      return 'debt';
    case 'opening':
      return hasBalance || debts === 1 ? 'debt' : null;
    case 'owed':
      return roleOfOwed(earlier, titles);
    case 'alacak':
      return roleOfAlacak(earlier, titles);
    case 'creditSide':
      return titles.includes('owed') ? 'paid' : null;
    case 'paid':
      // With no bill to come off, payments are already in the balance.
      return hasBalance && debts === 0 ? 'extra' : 'paid';
    case 'credit':
    case 'price':
      return title;
    default:
      return 'extra';
  }
}

/** Settles the titles that mean one thing alone and another in company. */
function meaningAmong(titles: Titles, title: Title | null): Title | null {
  const has = (other: Title): boolean => titles.includes(other);
  const hasBalance = has('netBalance') || has('remaining');
  const theirSide = has('receivable') && hasBalance ? 'paid' : 'credit';
  switch (title) {
    case 'netBalance':
      return 'remaining';
    case 'remaining':
      return has('netBalance') && !has('credit') ? 'extra' : title;
    case 'receivable':
      return hasBalance || has('paid') ? 'owed' : 'remaining';
    case 'payable':
      return has('receivable') ? theirSide : 'owed';
    case 'credit':
      return theirSide;
    case 'paid':
      return has('paidInAll') ? 'extra' : title;
    case 'paidInAll':
      return 'paid';
    case 'price':
      // On a round, the price is for each visit, and is not owed yet.
      return has('frequency') || has('nextVisit') ? title : 'billed';
    default:
      return title;
  }
}

/** Borç is what is left in "Tutar, Ödenen, Borç", but the whole debt in "Borç, Ödenen". */
function roleOfOwed(earlier: Titles, titles: Titles): ColumnRole | null {
  if (titles.includes('remaining'))
    return titles.includes('billed') ? 'extra' : 'debt';
  if (titles.includes('billed'))
    return earlier.includes('billed') ? 'balance' : null;
  return earlier.includes('paid') || earlier.includes('alacak') ? null : 'debt';
}

/**
 * After Borç, as in a ledger, Alacak is the customer's side. Alone, it is what
 * the owner will collect. Before Borç it may be either.
 */
function roleOfAlacak(earlier: Titles, titles: Titles): ColumnRole | null {
  if (earlier.includes('owed')) return 'paid';
  if (titles.includes('owed') || titles.includes('billed')) return null;
  return titles.includes('remaining') && !titles.includes('paid')
    ? null
    : 'debt';
}
