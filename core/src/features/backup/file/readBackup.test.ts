import {
  aCustomer,
  aJob,
  aPayment,
  anInstallment,
  someSettings,
} from '@ustapad/dev/builders/records';
import {aBackup, backupIn} from '@ustapad/dev/documents/testBackups';
import {fileOf} from '@ustapad/dev/documents/testFiles';
import {describe, expect, it} from 'vitest';

import {LIMITS} from '../../../domain/records/limits';
import {SETTINGS_ID} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import {describeProblem} from './BackupRefusal';
import {SMALL_FILE_BYTES} from './format';
import {readBackup} from './readBackup';

function fileWith(content = {}) {
  const {exportedAt, records} = aBackup();
  return JSON.stringify({
    format: 'ustapad-backup',
    schemaVersion: 1,
    exportedAt,
    ...records,
    ...content,
  });
}

const recordsIn = async text => (await backupIn(Buffer.from(text))).records;
const problemWith = file =>
  backupIn(Buffer.from(file)).catch(error => error.problem);

describe('reading a backup', () => {
  it('gives the optional fields their defaults', async () => {
    const {kind, jobId, ...payment} = aPayment();

    const {payments} = await recordsIn(fileWith({payments: [payment]}));

    expect(payments).toEqual([{...payment, kind: 'payment', jobId: null}]);
  });

  it('takes settings that come under another id', async () => {
    const {settings} = await recordsIn(
      fileWith({settings: [someSettings({id: aJob().id, currency: '€'})]}),
    );

    expect(settings).toMatchObject([{id: SETTINGS_ID, currency: '€'}]);
  });

  it('ignores what the file says is paid on an installment', async () => {
    const installment = anInstallment();

    const {installments} = await recordsIn(
      fileWith({
        installments: [{...installment, paidAmount: 5, status: 'paid'}],
      }),
    );

    expect(installments).toEqual([installment]);
  });

  it('accepts the byte order mark that Notepad adds', async () => {
    const customers = [aCustomer()];

    expect(await recordsIn(`\uFEFF${fileWith({customers})}`)).toMatchObject({
      customers,
    });
  });

  it.each([
    '2027-03-10T09:00:00Z',
    '2027-03-10 12:00:00+03:00',
    '2027-03-10T14:30:00.000000+0530',
  ])('reads the time %s as the moment it names', async updatedAt => {
    const {jobs} = await recordsIn(fileWith({jobs: [aJob({updatedAt})]}));

    expect(jobs).toMatchObject([{updatedAt: '2027-03-10T09:00:00.000Z'}]);
  });

  it('reports progress up to the last record', async () => {
    const reports = [];

    await readBackup(
      fileOf(Buffer.from(fileWith({customers: [aCustomer()], jobs: [aJob()]}))),
      (done, total) => reports.push(done / total),
    );

    expect(reports).toEqual([0.75, 1]);
  });
});

describe('refusing a file', () => {
  const job = aJob();
  const turkish = fileWith({customers: [aCustomer({name: 'Özgür Çelik'})]});

  it.each([
    ['an empty file', '', 'empty'],
    ['a spreadsheet', 'name;balance\nAyşe;300', 'foreign'],
    ['a photo', [0xff, 0xd8, 0xff, 0xe0], 'foreign'],
    ['another app’s JSON', '{"schemaVersion":1,"customers":[]}', 'foreign'],
    ['JSON that is no object', 'null', 'foreign'],
    [
      'a newer version, whatever it holds',
      fileWith({schemaVersion: 2, jobs: 'moved'}),
      'newer',
    ],
    [
      'a backup saved again in a Windows code page',
      Buffer.from(turkish, 'latin1'),
      'encoding',
    ],
    [
      'a backup saved again as UTF-16',
      Buffer.from(`\uFEFF${turkish}`, 'utf16le'),
      'encoding',
    ],
    [
      'a backup without its version',
      fileWith({schemaVersion: undefined}),
      'badHeader',
    ],
    [
      'a time in no zone',
      fileWith({jobs: [aJob({updatedAt: '2027-03-10T09:00:00'})]}),
      'badRecord',
    ],
    [
      'a backup without its payments',
      fileWith({payments: undefined}),
      'missingList',
    ],
    ['a record that is no object', fileWith({jobs: [null]}), 'badRecord'],
    ['two records with one id', fileWith({jobs: [job, job]}), 'duplicate'],
  ])('names the cause for %s', async (_, file, cause) => {
    expect(await problemWith(file)).toMatchObject({cause});
  });

  it('checks the size before anything else', async () => {
    await expect(
      readBackup({size: LIMITS.backupBytes + 1}),
    ).rejects.toMatchObject({problem: {cause: 'tooLarge'}});
  });

  it('calls a backup cut off, wherever after its format the cut falls', async () => {
    const bytes = Buffer.from(turkish);

    for (let length = bytes.indexOf(','); length < bytes.length; length++) {
      expect(await problemWith(bytes.subarray(0, length))).toEqual({
        cause: 'damaged',
      });
    }
  });

  it('says which record and which field are wrong', async () => {
    const problem = await problemWith(
      fileWith({jobs: [job, aJob({amount: 12.5})]}),
    );

    expect(describeProblem(problem, translatorFor('en'))).toBe(
      'Record 2 under “Jobs” has a missing or invalid “amount”. Nothing was changed.',
    );
  });

  it('names the size limit', () => {
    expect(describeProblem({cause: 'tooLarge'}, translatorFor('tr'))).toContain(
      'en fazla 1000 MB',
    );
  });
});

describe('a file too large to parse whole', () => {
  const customers = Array.from({length: 300}, () =>
    aCustomer({notes: '"Çağla" ],{ \\ 🔧'.repeat(30)}),
  );
  const text = fileWith({customers, unknown: {list: [1]}});
  const json = JSON.parse(text);
  const enlarged = file =>
    Buffer.concat([Buffer.from(file), Buffer.alloc(SMALL_FILE_BYTES, ' ')]);
  const escape = letter =>
    `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

  it.each([
    ['minified', text],
    [
      'pretty-printed on Windows',
      JSON.stringify(json, null, 2).replaceAll('\n', '\r\n'),
    ],
    ['with a byte order mark', `\uFEFF${text}`],
    ['with its letters escaped', text.replace(/[^ -~]/g, escape)],
    [
      'with its keys in another order',
      JSON.stringify(Object.fromEntries(Object.entries(json).reverse())),
    ],
  ])('gives its records when it comes %s', async (_, file) => {
    expect((await recordsIn(enlarged(file))).customers).toEqual(customers);
  });

  it.each([
    [
      'a cut between records',
      text.slice(0, text.lastIndexOf('},{"id"') + 1),
      'damaged',
    ],
    ['a missing comma', text.replace('},{"id"', '}{"id"'), 'damaged'],
    ['text after its end', `${text}{}`, 'damaged'],
    ['a Windows code page', Buffer.from(text, 'latin1'), 'encoding'],
    ['JSON that is no object', '[1]', 'foreign'],
    ['a list that is an object', fileWith({jobs: {}}), 'missingList'],
  ])('names the cause for %s', async (_, file, cause) => {
    expect(await problemWith(enlarged(file))).toMatchObject({cause});
  });

  it('finds an id that is repeated far apart', async () => {
    const file = fileWith({customers: [...customers, customers[0]]});

    expect(await problemWith(enlarged(file))).toMatchObject({
      cause: 'duplicate',
      position: 301,
    });
  });

  it('says so when the file has gone since it was checked', async () => {
    const file = fileOf(enlarged(text));
    const {lists} = await readBackup(file);

    file.read = () => Promise.reject(new Error('No such file'));

    await expect(lists.customers[0]()).rejects.toMatchObject({
      problem: {cause: 'unreadable'},
    });
  });
});
