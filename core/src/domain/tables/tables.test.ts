import {describe, expect, it} from 'vitest';

import {createRowSearch, searchedAmount} from './searchRows';
import {sortRows} from './sortRows';
import type {TableField} from './tableField';

interface Row {
  name: string;
  receiptNo: number | null;
  amount: number;
}

const ROWS: Row[] = [
  {name: 'Demir', receiptNo: null, amount: 12_000},
  {name: 'Çam Işık', receiptNo: 12, amount: 125_050},
  {name: 'Cem', receiptNo: 9, amount: 12_000},
];
const TITLED = {id: 'field', title: 'Field'};
const NAME: TableField<Row> = {...TITLED, type: 'text', value: row => row.name};
const RECEIPT: TableField<Row> = {
  ...TITLED,
  type: 'number',
  value: row => row.receiptNo,
};
const AMOUNT: TableField<Row> = {
  ...TITLED,
  type: 'money',
  value: row => row.amount,
};
const names = (rows: readonly Row[]) => rows.map(({name}) => name);

describe('sorting', () => {
  it("follows the language's alphabet", () => {
    expect(names(sortRows(ROWS, NAME, 'ascending', 'tr'))).toEqual([
      'Cem',
      'Çam Işık',
      'Demir',
    ]);
  });

  it.each([
    ['ascending', ['Cem', 'Çam Işık', 'Demir']],
    ['descending', ['Çam Işık', 'Cem', 'Demir']],
  ] as const)('leaves blanks last when %s', (direction, expected) => {
    expect(names(sortRows(ROWS, RECEIPT, direction, 'en'))).toEqual(expected);
  });

  it('keeps ties in their order', () => {
    expect(names(sortRows(ROWS, AMOUNT, 'descending', 'en'))).toEqual([
      'Çam Işık',
      'Demir',
      'Cem',
    ]);
  });
});

describe('a search', () => {
  const search = createRowSearch<Row>(row => [
    row.name,
    row.receiptNo,
    searchedAmount(row.amount),
  ]);

  it('takes parts of words in any order, whatever their case or accents', () => {
    expect(names(search(ROWS, 'ISI cam'))).toEqual(['Çam Işık']);
  });

  it.each(['12', '#12'])('finds receipt %s, and not 120.00', query => {
    expect(names(search(ROWS, query))).toEqual(['Çam Işık']);
  });

  it.each(['1250', '1,250', '$1,250.50', '1.250,50'])(
    'finds an amount typed as %s',
    query => {
      expect(names(search(ROWS, query))).toEqual(['Çam Işık']);
    },
  );

  it('takes a pattern as plain text', () => {
    expect(search(ROWS, '[a-z]*')).toEqual([]);
  });
});
