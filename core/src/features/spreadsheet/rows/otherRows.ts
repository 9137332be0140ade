import {foldText} from '../../../domain/customers/search';
import {headerScore} from '../layout/headerRow';
import {isFilled, wordsOf, type Row} from '../sheet';
import type {Details} from './readDetails';

const TOTAL =
  '(ara ?|genel ?|sub ?|grand )?(toplam|toplami|toplamlar|yekun|totals?)';
const OF_WHAT =
  '(alacak|borc|bakiye|tutar|kalan|musteri|kayit|tl|due|owed|owing|outstanding|balance|amount|customers|rows|records|for .*)';
const TOTAL_LABEL = new RegExp(
  `^((net|page|overall|report) )?${TOTAL}( ${OF_WHAT})*$| toplami?$|^(sum|average|ortalama)$`,
);
const MENTIONS_A_TOTAL = new RegExp(`\\b${TOTAL}\\b`);
const TOTAL_WORD = new RegExp(`^${TOTAL}$`);
const REMARK =
  /^[#*]|^[-=_`~. ]+$|: \D|:$|\d:\d\d|\d[./-]\d\d?[./-]20\d\d|\d, 20\d\d|^(accrual|cash) basis|^(page|sayfa) \d|^(exported|generated|printed|as (of|at|on)) |\b(list|liste(si)?|defteri?|raporu?|report|customers|musteriler)\b/;

/**
 * "Ocak toplamı" is a total, but "Petrol Total" is a customer, unless its amount
 * is the sum of the rows above. A total has no phone or address.
 */
export function isTotalRow(
  row: Row,
  {name, phone, address}: Details,
  equalsTheSum: boolean,
): boolean {
  if (phone && /\d{3}/.test(phone)) return false;
  const labels = name === '' ? row : [name, row.find(isFilled) ?? ''];
  if (
    labels.some(cell => TOTAL_LABEL.test(wordsOf(cell))) &&
    !(name && address)
  )
    return true;
  return (
    equalsTheSum &&
    (name === '' ? !address : MENTIONS_A_TOTAL.test(wordsOf(name)))
  );
}

export function isTotalWord(name: string): boolean {
  return TOTAL_WORD.test(wordsOf(name));
}

/** A heading, a footnote, a page number or a ruled line, alone in its row. */
export function isRemark(row: Row): boolean {
  const cells = row.filter(isFilled);
  return cells.length === 1 && REMARK.test(foldText(String(cells[0])));
}

/** Printed lists repeat their header on each page. */
export function headerMatcher(header: Row): (row: Row) => boolean {
  const words = header.map(wordsOf);
  return row =>
    header.length > 0 &&
    header.every((title, column) => {
      const cell = row[column] ?? '';
      return (
        isFilled(title) === isFilled(cell) && words[column] === wordsOf(cell)
      );
    });
}

/** Another table's header, whose columns may come in another order. */
export function startsAnotherTable(row: Row): boolean {
  const cells = row.filter(isFilled);
  return (
    cells.length > 1 &&
    !cells.some(cell => /\d/.test(String(cell))) &&
    headerScore(cells) >= Math.ceil(cells.length * 0.75)
  );
}
