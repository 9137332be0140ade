import {wordsOf} from '../customers/matching';

/** What a search looks in. An amount goes in as `searchedAmount` gives it. */
export type SearchedValues<Row> = (row: Row) => (string | number | null)[];

const THOUSANDS_MARK = /(\d)[.,](?=\d{3}\b)/g;
const CENTS = /(\d)[.,]\d{1,2}\b/g;
const NUMBER_SIGNS = /[#$€£₺]/g;
const WHOLE_NUMBER = /^\d+$/;

export function searchedAmount(amount: number | null): number | null {
  return amount && Math.trunc(amount / 100);
}

/** `$1,250.50`, `1.250,50` and `1250` all become the same word. */
function searchWords(text: string): string {
  return wordsOf(
    text
      .replace(THOUSANDS_MARK, '$1')
      .replace(CENTS, '$1')
      .replace(NUMBER_SIGNS, ' '),
  );
}

/** A number must be found whole, or receipt 12 would be lost among 120 and 1,200. */
function testFor(term: string): (text: string) => boolean {
  if (!WHOLE_NUMBER.test(term)) return text => text.includes(term);
  const whole = new RegExp(`\\D${term}\\D`);
  return text => whole.test(text);
}

/**
 * Gives a search for the rows that hold every word of a query, in their order.
 * Keep it between keystrokes, since it folds each row's text only once.
 */
export function createRowSearch<Row extends object>(
  valuesOf: SearchedValues<Row>,
): (rows: readonly Row[], query: string) => readonly Row[] {
  const foldedValues = new Map<string | number, string>();
  const foldedRows = new WeakMap<Row, string>();

  function foldValue(value: string | number | null): string {
    if (value === null) return '';
    const folded = foldedValues.get(value) ?? searchWords(String(value));
    foldedValues.set(value, folded);
    return folded;
  }

  function foldRow(row: Row): string {
    const folded = valuesOf(row).map(foldValue).join('');
    foldedRows.set(row, folded);
    return folded;
  }

  return (rows, query) => {
    const words = searchWords(query).trim();
    if (words === '') return rows;
    const tests = words.split(' ').map(testFor);
    return rows.filter(row => {
      const text = foldedRows.get(row) ?? foldRow(row);
      return tests.every(passes => passes(text));
    });
  };
}
