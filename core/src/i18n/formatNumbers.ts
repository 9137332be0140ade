import type {Money} from '../domain/records/fields';
import type {Language} from '../domain/records/records';
import {regroupAmount} from './regroupAmount';
import {parseAmount, type ParsedAmount} from '../domain/values/money';
import {conventionsOf} from './conventions';

export interface NumberFormatter {
  /** ₺1,250.50 */
  money: (amount: Money) => string;
  /** 1,250.50, as a field shows it. */
  amount: (amount: Money) => string;
  /** An amount field's text after a keystroke, with its thousands grouped. */
  typedAmount: (before: string, typed: string) => string;
  /** Reads what was typed into a field. */
  parseAmount: (text: string) => ParsedAmount;
  /** ₺1.3K, for a chart's axis. */
  compactMoney: (amount: Money) => string;
  count: (count: number) => string;
  /** 250 is 2.5, and 300 is 3. */
  quantity: (hundredths: number) => string;
  /** 0.75 is 75%, and null a dash. */
  percent: (ratio: number | null) => string;
}

const NO_BREAK_SPACE = '\u00a0';
const BEFORE_THOUSANDS = /\B(?=(\d{3})+$)/g;
const BEFORE_LAKHS = /\B(?=(\d\d)*\d{3}$)/g;

// Turkish "B" for a thousand reads as a billion, so the word is spelled out.
const COMPACT_UNITS = [
  {size: 1e11, en: 'B', tr: `${NO_BREAK_SPACE}Mr`},
  {size: 1e8, en: 'M', tr: `${NO_BREAK_SPACE}Mn`},
  {size: 1e5, en: 'K', tr: `${NO_BREAK_SPACE}bin`},
];

/** Works on digits: `Intl.NumberFormat` would need the amount as a float. */
export function numberFormatter(
  language: Language,
  country: string,
  currency: string,
): NumberFormatter {
  const conventions = conventionsOf(language, country);
  const {decimal, thousands, groupsInLakhs} = conventions;
  const currencyIsWord = /[a-zà-ž]\.?$/i.test(currency);

  const grouped = (digits: string): string =>
    digits.replace(groupsInLakhs ? BEFORE_LAKHS : BEFORE_THOUSANDS, thousands);
  const signOf = (value: number): string => (value < 0 ? '-' : '');

  function unsigned(amount: Money): string {
    const digits = String(Math.abs(amount)).padStart(3, '0');
    return grouped(digits.slice(0, -2)) + decimal + digits.slice(-2);
  }

  function compact(amount: Money): string {
    const unit = COMPACT_UNITS.find(({size}) => amount >= size);
    if (!unit) return unsigned(amount).replace(/[.,]00$/, '');
    const tenths = Math.round(amount / (unit.size / 10));
    return String(tenths / 10).replace('.', decimal) + unit[language];
  }

  function withCurrency(number: string): string {
    if (!currencyIsWord) return currency + number;
    return language === 'tr'
      ? number + NO_BREAK_SPACE + currency
      : currency + NO_BREAK_SPACE + number;
  }

  return {
    money: amount => signOf(amount) + withCurrency(unsigned(amount)),
    amount: amount => signOf(amount) + unsigned(amount),
    typedAmount: (before, typed) =>
      regroupAmount(before, typed, {decimal, thousands, grouped}),
    parseAmount: text => parseAmount(text, conventions, currency),
    compactMoney: amount =>
      signOf(amount) + withCurrency(compact(Math.round(Math.abs(amount)))),
    count: count => grouped(String(count)),
    quantity: hundredths => unsigned(hundredths).replace(/[.,]00$|0$/, ''),
    percent: ratio => {
      if (ratio === null) return '—';
      const percent = Math.round(ratio * 100);
      const digits = grouped(String(Math.abs(percent)));
      return (
        signOf(percent) + (language === 'tr' ? `%${digits}` : `${digits}%`)
      );
    },
  };
}
