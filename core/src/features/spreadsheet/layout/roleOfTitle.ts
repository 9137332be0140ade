import type {ColumnRole} from './layout';
import type {Title} from './titles';

type Titles = readonly (Title | null)[];

/** Two columns with one of these titles cannot simply be added up. */
const ONE_OF_A_KIND: Titles = ['owed', 'billed', 'alacak', 'creditSide'];
const DEBTS: Titles = ['owed', 'billed', 'alacak', 'opening'];

/** What a title means among the others. Null when only the user can say. */
export function roleOfTitle(
  title: Title,
  column: number,
  titles: Titles,
): ColumnRole | null {
  if (ONE_OF_A_KIND.includes(title) && isRepeated(title, titles))
    return titles.includes('remaining') ? 'ignored' : null;

  const earlier = titles.slice(0, column);
  switch (title) {
    case 'name':
      return column === titles.indexOf('name') ? 'name' : 'notes';
    case 'surname':
      return isRepeated('name', titles) ? 'notes' : 'surname';
    case 'remaining':
      return isRepeated(title, titles) ? null : 'balance';
    case 'billed':
      return 'debt';
    case 'opening':
      return titles.includes('remaining') ? 'debt' : null;
    case 'owed':
      return roleOfOwed(earlier, titles);
    case 'alacak':
      return roleOfAlacak(earlier, titles);
    case 'creditSide':
      return titles.includes('owed') ? 'paid' : null;
    case 'paid':
      return titles.includes('paidInAll')
        ? 'ignored'
        : roleOfPaid(earlier, titles);
    case 'paidInAll':
      return roleOfPaid(earlier, titles);
    default:
      return title;
  }
}

function isRepeated(title: Title, titles: Titles): boolean {
  return titles.indexOf(title) !== titles.lastIndexOf(title);
}

/** Borç is what is left in "Tutar, Ödenen, Borç", but the whole debt in "Borç, Ödenen". */
function roleOfOwed(earlier: Titles, titles: Titles): ColumnRole | null {
  if (titles.includes('remaining'))
    return titles.includes('billed') ? 'ignored' : 'debt';
  if (titles.includes('billed'))
    return earlier.includes('billed') ? 'balance' : null;
  return earlier.includes('paid') || earlier.includes('alacak') ? null : 'debt';
}

/** With no bill to come off, a payment listed after the balance may or may not be in it. */
function roleOfPaid(earlier: Titles, titles: Titles): ColumnRole | null {
  if (
    !titles.includes('remaining') ||
    titles.some(title => DEBTS.includes(title))
  )
    return 'paid';
  return earlier.includes('remaining') ? null : 'ignored';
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
