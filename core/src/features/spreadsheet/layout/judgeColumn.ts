import type {Cell} from '../sheet';
import type {Contents} from './contents';
import {
  isMoneyTitle,
  isNameTitle,
  titleOf,
  titleWords,
  type MoneyTitle,
  type Title,
  type Titles,
} from './titles';

/** What a column must hold for its title to be believed. */
const EXPECTED: Partial<Record<Title, readonly Contents[]>> = {
  phone: ['phones', 'amounts', 'text'],
  mobile: ['phones', 'amounts', 'text'],
  email: ['emails'],
  dueDate: ['dates'],
  nextVisit: ['dates'],
};
const ANY_CONTENTS: Titles = ['name', 'address', 'group', 'tags', 'frequency'];
/** Tax and account numbers look like phones too, so the title must allow for one. */
const MAY_HEAD_PHONES =
  /^(no|numbers?|numara(si)?)?$|contact(?! id)|iletisim|irtibat/;
const ASKS_IF_PAID =
  /^(is |fully )?(paid|payment|odendi|odeme)( in full| received| alindi)?$/;

/** What a column is, going by its cells as well as its title. */
export function judgeColumn(heading: Cell, contents: Contents): Title | null {
  const title = titleOf(heading);
  const words = titleWords(heading);
  if (isMoneyTitle(title)) return judgeAmounts(title, words, contents);
  if (contents === 'nothing') return title === 'name' ? title : 'ignored';
  if (ANY_CONTENTS.includes(title)) return title;
  if (contents === 'emails') return 'email';
  if (
    contents === 'phones' &&
    title !== 'mobile' &&
    MAY_HEAD_PHONES.test(words)
  )
    return 'phone';

  const expected = isNameTitle(title)
    ? ['words', 'text', 'sides']
    : title && EXPECTED[title];
  if (expected?.includes(contents)) return title;
  if (contents === 'rowNumbers') return 'ignored';
  if (expected) return 'extra';
  // "Durum" may head amounts.
  return (title === 'status' || title === 'side') && contents === 'amounts'
    ? null
    : title;
}

/** "Due" may head dates, "Borç/Alacak" the letters B and A, and "Paid" a yes or no. */
function judgeAmounts(
  title: MoneyTitle,
  words: string,
  contents: Contents,
): Title {
  const isBalance = ['netBalance', 'remaining', 'owed', 'receivable'].includes(
    title,
  );
  switch (contents) {
    case 'sides':
      return 'side';
    case 'dates':
      if (title === 'owed') return 'dueDate';
      if (isBalance) return title;
      return ASKS_IF_PAID.test(words) ? 'isPaid' : 'extra';
    case 'yesOrNo':
      return ASKS_IF_PAID.test(words) ? 'isPaid' : 'extra';
    case 'words':
      if (title === 'paid')
        return ASKS_IF_PAID.test(words) ? 'isPaid' : 'status';
      return isBalance || !words.includes(' ') ? title : 'extra';
    default:
      return title;
  }
}
