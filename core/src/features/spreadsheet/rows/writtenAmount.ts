import {foldText} from '../../../domain/customers/search';
import {withWesternDigits} from '../../../domain/values/digits';
import {unguardText} from '../cellText';
import {wordsOf, type Cell} from '../sheet';
import {currencyWordIn} from './currency';

export type Side = 'debt' | 'credit';

/** An amount taken apart, before its decimal mark is known. */
export interface WrittenAmount {
  /** Digits and the marks between them, such as `1.250,50`. */
  figures: string;
  /** Null when the cell has neither a sign nor a word for it. */
  side: Side | null;
}

const LONGEST_AMOUNT = 60;
const NOTHING = /^(-*|yok|nil|none)$/;
const PLAIN = /^\d+([.,]\d+)*$/;
/** Excel's CSV has `?` for a sign that its encoding lacks, such as ₺. A bare `50?` is a doubt. */
const LOST_CURRENCY_SIGN = /\?(?=[ (-]*\d| *-$)|(?<=[.,]\d\d ?|- +)\?/;
const PARTS = /^([^\d.,]*)([.,]?\d(?:[\d., ]*\d)?)(\D*)$/;
/** What stands around the figures, which `#` stands for. */
const NEGATIVE = /^(-#|#-|\(-?#\)|\(-\)#|#\(-\))$/;
const UNSIGNED = /^\+?#([.,]-*|\/-)?$/;
const WITH_A_WORD = /^(#\(?[a-z]+\.?\)?|[a-z]{2,}:?#|\([a-z]+\)#)$/;
const CREDIT =
  /^(a|alacak|alacakli|c|cr|credit|in ?credit|overpaid|fazla odeme|payable|(to|you will|you ll) (pay|give))$/;
const DEBT =
  /^(b|borc|borclu|d|dr|debit|owes|receivable|(to|you will|you ll) (get|receive|collect))$/;

export function sideOf(cell: Cell): Side | null {
  if (/\d/.test(String(cell))) return null;
  const words = wordsOf(cell);
  if (CREDIT.test(words)) return 'credit';
  return DEBT.test(words) ? 'debt' : null;
}

/** Null when the cell holds anything besides figures, a sign and a currency. */
export function writtenAmount(
  cell: Cell,
  bookCurrency: string | null = null,
): WrittenAmount | null {
  if (typeof cell === 'number') return storedNumber(cell);
  if (cell.length > LONGEST_AMOUNT) return null;
  if (PLAIN.test(cell)) return {figures: cell, side: null};

  const typed = withWesternDigits(unguardText(cell));
  const text = foldText(
    typed.replace(
      currencyWordIn(typed, bookCurrency) ?? LOST_CURRENCY_SIGN,
      '¤',
    ),
  )
    .replace(/[−–—]/g, '-')
    .replace(/[\s']+/g, ' ');
  if (NOTHING.test(text.replace('¤', '').trim()))
    return {figures: '0', side: null};

  const [, before, figures, after] = PARTS.exec(text) ?? [];
  if (!figures) return null;
  const around = `${before}#${after}`.replace('¤', '').replace(/ /g, '');
  if (UNSIGNED.test(around)) return {figures, side: null};
  if (NEGATIVE.test(around)) return {figures, side: 'credit'};
  const side = WITH_A_WORD.test(around) ? sideOf(around) : null;
  return side && {figures, side};
}

/** Six decimals are enough to shed the noise in 0.30000000000000004. */
function storedNumber(value: number): WrittenAmount {
  return {
    figures: Math.abs(value)
      .toFixed(6)
      .replace(/\.?0+$/, ''),
    side: value < 0 ? 'credit' : null,
  };
}
