import type {ColumnRole} from './layout';
import type {Title} from './titles';

type Titles = readonly (Title | null)[];

/** What a title means among the others. Null when only the user can say. */
export function roleOfTitle(title: Title, titles: Titles): ColumnRole | null {
  const isRepeated = titles.indexOf(title) !== titles.lastIndexOf(title);
  switch (title) {
    case 'remaining':
      return isRepeated ? null : 'balance';
    case 'owed':
    case 'billed':
    case 'creditSide':
      if (isRepeated) return titles.includes('remaining') ? 'ignored' : null;
      if (title === 'billed') return 'debt';
      return title === 'owed' ? roleOfOwed(titles) : roleOfCreditSide(titles);
    case 'opening':
      return 'debt';
    case 'paid':
      return titles.includes('paidInAll') ? 'ignored' : 'paid';
    case 'paidInAll':
      return 'paid';
    default:
      return title;
  }
}

/** Borç is what is left in "Tutar, Ödenen, Borç", but the whole debt in "Borç, Ödenen". */
function roleOfOwed(titles: Titles): ColumnRole | null {
  if (titles.includes('billed')) {
    if (titles.includes('remaining')) return 'ignored';
    return titles.includes('creditSide') ? null : 'balance';
  }
  const followsPaid = titles.slice(0, titles.indexOf('owed')).includes('paid');
  return followsPaid && !titles.includes('remaining') ? null : 'debt';
}

/** Beside Borç, Alacak is the customer's side. Alone, it is what the owner will collect. */
function roleOfCreditSide(titles: Titles): ColumnRole | null {
  if (titles.includes('owed')) return 'paid';
  if (titles.includes('billed')) return null;
  return titles.includes('remaining') && !titles.includes('paid')
    ? null
    : 'debt';
}
