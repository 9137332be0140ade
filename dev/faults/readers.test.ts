import {readFileSync} from 'node:fs';

import {moneyField} from '@ustapad/core/domain/records/fields';
import {
  COLLECTIONS,
  LANGUAGES,
  COLLECTION_TABLE,
} from '@ustapad/core/domain/records/records';
import {NUMBER_MARKS, parseAmount} from '@ustapad/core/domain/values/money';
import {BackupRefusal} from '@ustapad/core/features/backup/file/BackupRefusal';
import {UnreadableFile} from '@ustapad/core/features/spreadsheet/file/UnreadableFile';
import fc from 'fast-check';
import * as v from 'valibot';
import {expect, it} from 'vitest';

import {aCustomer, aGroup, aTag} from '../builders/records';
import {backupIn} from '../documents/testBackups';
import {aWorkbook, firstReading} from '../builders/spreadsheets';
import {damaged, malformedJson, oddText, SEED} from './malformed';

const RUNS = {seed: SEED, numRuns: 500};
const BACKUP = JSON.parse(
  readFileSync(new URL('../releases/1/backup.json', import.meta.url), 'utf8'),
);
const TITLES = ['Müşteri', 'Telefon', 'Adres', 'Grup', 'Etiketler', 'Bakiye'];
const ROW = [
  'İlkay Yağız',
  '0501 234 56 78',
  'Moda',
  'Site',
  'Kombi',
  '1.480,25',
];

const oddSheet = fc
  .array(fc.tuple(...ROW.map(cell => fc.oneof(fc.constant(cell), oddText))), {
    maxLength: 4,
  })
  .map(rows => [TITLES, ROW, ...rows]);
const asCsv = rows => Buffer.from(rows.map(row => row.join(';')).join('\n'));

function expectValid(schema, value) {
  expect(v.safeParse(schema, value).issues).toBeUndefined();
}

it.each(LANGUAGES)(
  'reads odd text in %s as a valid amount or as none',
  language => {
    const property = fc.property(oddText, text => {
      const result = parseAmount(text, NUMBER_MARKS[language]);

      if (result.ok) expectValid(moneyField(0), result.amount);
    });

    fc.assert(property, RUNS);
  },
);

it('refuses a malformed backup with a cause, or gives records that the server takes', async () => {
  const property = fc.asyncProperty(malformedJson(BACKUP), file =>
    backupIn(file).then(
      ({records}) =>
        COLLECTIONS.forEach(name =>
          expectValid(v.array(COLLECTION_TABLE[name].schema), records[name]),
        ),
      error => void expect(error).toBeInstanceOf(BackupRefusal),
    ),
  );

  await fc.assert(property, RUNS);
});

function expectSavable({name, phone, address, group, tags, balance}) {
  expectValid(
    COLLECTION_TABLE.customers.schema,
    aCustomer({name, phone, address}),
  );
  if (group !== null)
    expectValid(COLLECTION_TABLE.groups.schema, aGroup({name: group}));
  tags.forEach(tag =>
    expectValid(COLLECTION_TABLE.tags.schema, aTag({name: tag})),
  );
  expectValid(moneyField(0), Math.abs(balance));
}

it.each([
  ['a CSV file with odd cells', oddSheet.map(asCsv)],
  ['a workbook with odd cells', oddSheet.map(rows => aWorkbook({rows}))],
  ['a damaged CSV file', damaged(asCsv([TITLES, ROW, ROW]))],
  ['a damaged workbook', damaged(aWorkbook({rows: [TITLES, ROW]}))],
])(
  'refuses %s with a cause, or offers customers that can be saved',
  async (_kind, files) => {
    const property = fc.asyncProperty(files, file =>
      firstReading(file).then(
        ({customers = []}) => customers.forEach(expectSavable),
        error => void expect(error).toBeInstanceOf(UnreadableFile),
      ),
    );

    await fc.assert(property, RUNS);
  },
);
