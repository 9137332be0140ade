import {foldText} from '../../../domain/customers/search';
import type {Cell} from '../sheet';

const CODES: Record<string, string> = {
  '₺': 'TRY',
  tl: 'TRY',
  try: 'TRY',
  lira: 'TRY',
  $: 'USD',
  usd: 'USD',
  dolar: 'USD',
  dollar: 'USD',
  '€': 'EUR',
  eur: 'EUR',
  euro: 'EUR',
  avro: 'EUR',
  '£': 'GBP',
  gbp: 'GBP',
  sterlin: 'GBP',
  pound: 'GBP',
};

/** Finds a currency in folded text. */
export const CURRENCY =
  /([₺$€£¥₼₽₹₾₴₸])|(?<![a-z])(tl|try|lira|usd|doll?ar|euro?|avro|gbp|sterlin|pound|chf)s?(?![a-z])\.?/;

/** One code for all spellings of the currency that a cell names. */
export function currencyIn(cell: Cell): string | null {
  const [, symbol, word] = CURRENCY.exec(foldText(String(cell))) ?? [];
  const spelling = symbol ?? word;
  return spelling ? (CODES[spelling] ?? spelling.toUpperCase()) : null;
}
