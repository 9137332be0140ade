import {filledCells, type Columns} from '../layout/layout';
import {wordsOf, type Cell, type Row} from '../sheet';

const YES = /^(yes|y|true|evet|e|x|[✓✔])$/i;
const NO = /^(no|n|false|hay[ıi]r|h)$/i;
const SAYS_PAID =
  /^(\w+ ){0,2}(odendi|odedi|odenmis|tahsil edildi)\b|^((odeme(si)?|para(si)?|ucreti?|tamami|hepsi|nakit|elden|kartla) )?alindi\b|^((all|already|part|partly|partially|fully) )?paid\b|^payment received\b/;
/** A bill that does not count, or money that came ahead of one. */
const SAYS_NO_DEBT =
  /^(kapandi|iptal( edildi)?|taslak|silindi|avans|settled|cancell?ed|void(ed)?|draft|deleted|written off|(in )?advance|prepaid)$/;
/** A word about a deposit or the rest explains a balance, and does not deny it. */
const SAYS_OWED =
  /\b(not|no|unpaid|due|overdue|owes|owing|pending|deposit|rest|until|to|late|odenmedi|odemedi|bekliyor|kapora|pesinat|kalani?)\b/;

export function isYesOrNo(cell: Cell): boolean {
  return YES.test(String(cell)) || NO.test(String(cell));
}

function saysPaid(cell: Cell): boolean {
  const words = wordsOf(cell);
  return SAYS_PAID.test(words) || SAYS_NO_DEBT.test(words);
}

/** The cell that says a row's amount has been paid or is not owed, if there is one. */
export function paidRemark(
  row: Row,
  header: Row,
  columns: Columns,
): Cell | undefined {
  const deniesDebt = (cell: Cell): boolean =>
    !NO.test(String(cell)) && !SAYS_OWED.test(wordsOf(cell));
  const answer = filledCells(row, columns.isPaid).find(deniesDebt);
  if (answer) return [...filledCells(header, columns.isPaid), answer].join(' ');
  return filledCells(row, [
    ...columns.status,
    ...columns.notes,
    ...columns.extra,
  ]).find(cell => saysPaid(cell) && deniesDebt(cell));
}
