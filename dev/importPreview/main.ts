import {readFile, stat} from 'node:fs/promises';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {LANGUAGES} from '@ustapad/core/domain/records/records';
import {NUMBER_MARKS} from '@ustapad/core/domain/values/money';
import {summariseColumns} from '@ustapad/core/features/spreadsheet/choices';
import {readFileSheets} from '@ustapad/core/features/spreadsheet/file/readSheets';
import {checkFileSize} from '@ustapad/core/features/spreadsheet/file/sizeLimits';
import {UnreadableFile} from '@ustapad/core/features/spreadsheet/file/UnreadableFile';
import {
  guessLayout,
  likeliestSheet,
} from '@ustapad/core/features/spreadsheet/layout/guessLayout';
import {
  previewImport,
  type Preview,
} from '@ustapad/core/features/spreadsheet/preview';
import type {DateOrder} from '@ustapad/core/features/spreadsheet/rows/writtenDay';
import {
  questionText,
  reasonText,
  unreadableText,
} from '@ustapad/core/features/spreadsheet/wording';
import {translatorFor} from '@ustapad/core/i18n/i18n';

const USAGE =
  'Usage: npm run -s import:preview -- FILE [--decimal-mark=.|,] [--currency=SYMBOL] [--country=CODE] [--date-order=dmy|mdy]';
const HOW_TO_ANSWER: Record<string, string> = {
  decimalMark: ' Answer with --decimal-mark=. or --decimal-mark=,',
  dateOrder: ' Answer with --date-order=dmy or --date-order=mdy',
};
const DATE_ORDERS: Record<string, DateOrder> = {
  dmy: 'dayFirst',
  mdy: 'monthFirst',
};
const t = translatorFor('en');

async function previewFromArguments(): Promise<Preview> {
  const {positionals, values} = parseArgs({
    allowPositionals: true,
    options: {
      'decimal-mark': {type: 'string'},
      currency: {type: 'string'},
      country: {type: 'string'},
      'date-order': {type: 'string'},
    },
  });
  const [file, ...extra] = positionals;
  const {'decimal-mark': mark, currency = null, country = ''} = values;
  const amountsIn =
    LANGUAGES.find(language => NUMBER_MARKS[language].decimal === mark) ?? null;
  const dateOrder = DATE_ORDERS[values['date-order'] ?? ''] ?? null;
  if (values['date-order'] && !dateOrder) throw new Error(USAGE);
  if (!file || extra.length > 0 || (mark && !amountsIn)) throw new Error(USAGE);

  // npm runs scripts in the project's root, and notes where it was called.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  checkFileSize((await stat(path)).size);
  const sheets = await readFileSheets(await readFile(path));
  const sheet = likeliestSheet(sheets);
  if (sheets.length > 1)
    console.error(t('spreadsheet.notices.otherSheets', {name: sheet.name}));

  const layout = guessLayout(sheet);
  for (const {label, value} of summariseColumns(sheet, layout, t)) {
    if (value) console.error(`${label}: ${t(`spreadsheet.roles.${value}`)}`);
  }

  const result = await previewImport(
    sheet,
    {...layout, amountsIn, dateOrder},
    {customers: [], currency, country},
  );
  if (result.kind === 'ready') return result;
  throw new Error(questionText(result, t) + (HOW_TO_ANSWER[result.kind] ?? ''));
}

function print({customers, heldBack, leftOut, foreignCurrency}: Preview): void {
  if (foreignCurrency)
    console.error(`The amounts are taken to be in ${foreignCurrency}.`);
  for (const skipped of leftOut)
    console.error(`Row ${skipped.row} is left out. ${reasonText(skipped, t)}`);
  const output = {
    customers: customers.map(({name, phone, address, balance}) => ({
      name,
      phone,
      address,
      balance,
    })),
    heldBack: heldBack.map(held => ({
      row: held.row,
      reason: reasonText(held, t),
    })),
  };
  console.log(JSON.stringify(output, null, 2));
}

try {
  print(await previewFromArguments());
} catch (error) {
  if (!(error instanceof Error)) throw error;
  console.error(
    error instanceof UnreadableFile ? unreadableText(error, t) : error.message,
  );
  process.exitCode = 1;
}
