import {balanceStatusOf} from '@ustapad/core/domain/ledger/ledger';
import {COLLECTION_TABLE} from '@ustapad/core/domain/records/records';
import {
  agingReport,
  monthlyReports,
} from '@ustapad/core/domain/reports/reports';
import {instantAt} from '@ustapad/core/domain/values/days';
import * as v from 'valibot';
import {describe, expect, it} from 'vitest';

import {bookFrom} from '../builders/book';
import {TODAY as today} from '../builders/records';
import {edgeBook} from './edgeBook';
import {generateBook} from './generateBook';
import {sampleBook} from './sampleBook';

const shape = {customers: 20, jobsEach: 5, onPlans: true};

describe.each([
  ['English', sampleBook('en', today)],
  ['Turkish', sampleBook('tr', today)],
  ['edge', edgeBook(today)],
  ['generated', generateBook({seed: 1, shape, today})],
])('the %s book', (_name, changes) => {
  it('holds only records that the server accepts', () => {
    const refused = changes.filter(
      ({collection, record}) =>
        !v.is(COLLECTION_TABLE[collection].schema, record),
    );

    expect(refused).toEqual([]);
  });

  it('uses each id once', () => {
    expect(new Set(changes.map(({record}) => record.id)).size).toBe(
      changes.length,
    );
  });

  it('was entered before today, so that a new edit is the later one', () => {
    const midnight = instantAt(today, '00:00');

    expect(changes.filter(({record}) => record.updatedAt >= midnight)).toEqual(
      [],
    );
  });
});

describe('the sample book', () => {
  it('has customers of every status', async () => {
    const book = await bookFrom(sampleBook('en', today));

    expect(new Set([...book.ledgers.values()].map(balanceStatusOf))).toEqual(
      new Set(['overdue', 'owes', 'settled', 'credit']),
    );
  });

  it('has work in each of twelve months', async () => {
    const months = monthlyReports(await bookFrom(sampleBook('en', today)));

    expect(months.filter(month => month.billed > 0)).toHaveLength(12);
  });

  it('has debts of every age', async () => {
    const rows = agingReport(await bookFrom(sampleBook('tr', today)));

    expect(rows.filter(row => row.amount === 0)).toEqual([]);
  });
});

it('gives the edge book a 120-character name that owes 99,999,999.99', async () => {
  const [ledger] = (await bookFrom(edgeBook(today))).ledgers.values();

  expect(ledger!.customer.name).toHaveLength(120);
  expect(ledger!.balance).toBe(9_999_999_999);
});

describe('a generated book', () => {
  it('has 10,500 records in its usual shape', () => {
    expect(generateBook({seed: 1, shape: 'usual', today})).toHaveLength(10_500);
  });

  it('has 25 jobs and 25 payments for each day of a busy year', () => {
    const book = generateBook({seed: 1, shape: 'oneYear', today});

    expect(book).toHaveLength(500 + 365 * 50);
  });

  it('is the same for the same seed', () => {
    expect(generateBook({seed: 7, shape, today})).toEqual(
      generateBook({seed: 7, shape, today}),
    );
  });
});
