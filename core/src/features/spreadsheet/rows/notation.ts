import type {Language} from '../../../domain/records/records';
import {
  NUMBER_MARKS,
  parseAmount,
  type ParsedAmount,
} from '../../../domain/values/money';
import type {DateOrder} from './writtenDay';

/** How a sheet's amounts and dates are written. */
export interface Notation {
  /** Whose decimal mark it has. Null when the amounts do not show it, or disagree. */
  language: Language | null;
  isConfirmed: boolean;
  /** The book's, which an amount may carry. */
  currency: string | null;
  dateOrder: DateOrder;
}

const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LAST_MARK = /([.,])\d*$/;
const PAST_THE_CENTS = /^(.*([.,])\d\d)(\d+)$/;
/** Padding, or the long tail of a division. */
const SAFE_TO_ROUND = /^(0+|\d{4,})$/;

/** `1.250` is one thousand two hundred and fifty, or one and a quarter. */
export function isAmbiguous(figures: string): boolean {
  return AMBIGUOUS.test(figures);
}

/** The only language that these figures can be written in, if there is one. */
export function languageOf(figures: string): Language | null {
  const mark = LAST_MARK.exec(figures)?.[1];
  if (!mark || isAmbiguous(figures)) return null;
  const isDecimal = figures.indexOf(mark) === figures.lastIndexOf(mark);
  const language =
    (mark === NUMBER_MARKS.en.decimal) === isDecimal ? 'en' : 'tr';
  // A date or a typing slip is no evidence.
  return parseTypedFigures(figures, {language, isConfirmed: false}).ok
    ? language
    : null;
}

export function parseTypedFigures(
  figures: string,
  {language, isConfirmed}: Pick<Notation, 'language' | 'isConfirmed'>,
): ParsedAmount {
  const parsed = parseAmount(figures, NUMBER_MARKS[language ?? 'en']);
  if (parsed.ok || parsed.error !== 'tooManyDecimals' || !language)
    return parsed;
  const [, , mark, tail = ''] = PAST_THE_CENTS.exec(figures) ?? [];
  const isFraction =
    mark === NUMBER_MARKS[language].decimal &&
    SAFE_TO_ROUND.test(tail) &&
    (isConfirmed || !isAmbiguous(figures));
  return isFraction ? roundToCents(figures, language) : parsed;
}

/** A stored 1.255 is not rounded: it may be 1255, typed into an English Excel. */
export function parseStoredFigures(figures: string): ParsedAmount {
  return isAmbiguous(figures)
    ? parseAmount(figures, NUMBER_MARKS.en)
    : roundToCents(figures, 'en');
}

function roundToCents(figures: string, language: Language): ParsedAmount {
  const [, cents = figures, , tail = '0'] = PAST_THE_CENTS.exec(figures) ?? [];
  const parsed = parseAmount(cents, NUMBER_MARKS[language]);
  return parsed.ok && tail >= '5'
    ? {ok: true, amount: parsed.amount + 1}
    : parsed;
}
