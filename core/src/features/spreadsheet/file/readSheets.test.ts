import {
  aWorkbook,
  balancesIn,
  firstReading,
  inWindows1254,
  previewOf,
} from '@ustapad/dev/builders/spreadsheets';
import {strToU8, zipSync} from 'fflate';
import {describe, expect, it} from 'vitest';

const LIST = 'Müşteri;Bakiye\nİlkay Yağız;1.480,25\n';
const utf16 = (text: string) => Buffer.from(`\ufeff${text}`, 'utf16le');

describe('a text file', () => {
  it.each([
    ['as UTF-8', LIST],
    ['with a BOM', `\ufeff${LIST}`],
    ['in windows-1254', inWindows1254(LIST)],
    ['as Unicode text', utf16(LIST.replaceAll(';', '\t'))],
    ['with 200,000 empty rows after it', LIST + ';\n'.repeat(200_000)],
    ['as big-endian UTF-16', utf16(LIST).swap16()],
    ['with a sep= line', `sep=;\r\n${LIST}`],
    ['with old Mac line ends', LIST.replaceAll('\n', '\r')],
    ['with commas and quotes', 'Müşteri,Bakiye\nİlkay Yağız,"1.480,25"'],
  ])('reads the same when saved %s', async (_, file) => {
    const {customers} = await previewOf(file);

    expect(customers).toMatchObject([
      {row: 2, name: 'İlkay Yağız', balance: 148_025},
    ]);
  });

  it.each([
    [
      'Cyrillic Windows',
      '\xc0\xed\xed\xe0 \xcf\xe5\xf2\xf0\xee\xe2\xe0',
      'Анна Петрова',
    ],
    ['Arabic Windows', '\xe3\xcd\xe3\xcf \xda\xe1\xed', 'محمد علي'],
  ])('reads a name saved in %s', async (_, bytes, name) => {
    const {customers} = await previewOf(
      Buffer.from(`Name;Owes\n${bytes};5`, 'latin1'),
    );

    expect(customers).toMatchObject([{name}]);
  });

  it.each([
    ['MS-DOS', 'M\x81\x9fteri;Bakiye\n\x98lkay Ya\xa7\x8dz;5'],
    ['Macintosh', 'M\x9f\xdfteri;Bakiye\n\xdclkay Ya\xdb\xddz;5'],
  ])('asks for UTF-8 in place of Turkish %s CSV', async (_, bytes) => {
    await expect(
      firstReading(Buffer.from(bytes, 'latin1')),
    ).rejects.toMatchObject({problem: 'unsureEncoding'});
  });

  it.each([
    ['MS-DOS', 'Zo\x89 King'],
    ['MS-DOS', 'Se\xa0n Byrne'],
    ['MS-DOS', 'Anna K\x94hler'],
    ['Macintosh', 'Caf\x8e Rouge'],
    ['Macintosh', 'K\x8athe Gro\xa7'],
    ['Windows', 'Guðrún Þórsdóttir'],
  ])(
    'asks for UTF-8 where a short %s list would be garbled',
    async (_, name) => {
      await expect(
        firstReading(Buffer.from(`Name;Balance\n${name};5`, 'latin1')),
      ).rejects.toMatchObject({problem: 'unsureEncoding'});
    },
  );

  it('reads a Windows list whose only special character is the pound sign', async () => {
    const {customers} = await previewOf(
      Buffer.from('Name,Owes\nTom Reed,£12', 'latin1'),
    );

    expect(customers).toMatchObject([{name: 'Tom Reed', balance: 1200}]);
  });

  it('reads Western letters in windows-1252', async () => {
    const {customers} = await previewOf(
      Buffer.from('Name,Owes\nRenée Muñoz,£12', 'latin1'),
    );

    expect(customers).toMatchObject([{name: 'Renée Muñoz', balance: 1200}]);
  });

  it('keeps every row of a long list whose cells span lines', async () => {
    const names = Array.from({length: 2500}, (_, n) => `Customer ${n}`);
    const rows = names.map(name => `${name};"Ring\nfirst"\n`);

    const {customers} = await previewOf(`Name;Notes\n${rows.join('')}`);

    expect(customers).toMatchObject(
      names.map((name, n) => ({row: n + 2, name, notes: 'Ring\nfirst'})),
    );
  });

  describe('whose first Turkish letter comes late', () => {
    const plain = Array.from({length: 20_000}, (_, n) => `Customer ${n};5\n`);
    const text = `Ad;Bakiye\n${plain.join('')}Işıl;5`;

    it('is read as UTF-8', async () => {
      const {customers} = await previewOf(strToU8(text));

      expect(customers.at(-1)?.name).toBe('Işıl');
    });

    it('asks for UTF-8 in place of windows-1254, which one name cannot tell', async () => {
      await expect(firstReading(inWindows1254(text))).rejects.toMatchObject({
        problem: 'unsureEncoding',
      });
    });
  });
});

describe('a workbook', () => {
  const withBalance = (balance: number | {xml: string}) =>
    aWorkbook({
      List: [
        ['Name', 'Balance'],
        ['Ivy Hale', balance],
      ],
    });

  it('gives the digits of a phone stored as a number', async () => {
    const {customers} = await previewOf(
      aWorkbook({
        List: [
          ['Ad', 'Cep'],
          ['Oya Er', 905012345671],
        ],
      }),
    );

    expect(customers[0]?.phone).toBe('905012345671');
  });

  it.each([
    [0.1 + 0.2, 30],
    [1099.9999999999998, 110_000],
    [100 / 3, 3333],
    [-1.1e-13, 0],
    [1.25, 125],
    [-75, -7500],
    [{xml: ' t="inlineStr"><is><t><![CDATA[12.50]]></t></is>'}, 1250],
    [{xml: '><f>500-120</f><v>380</v>'}, 38_000],
  ])('reads the stored value %j as %i', async (stored, balance) => {
    expect(balancesIn(await previewOf(withBalance(stored)))).toEqual([balance]);
  });

  it.each([
    ['a formula that failed', {xml: ' t="e"><f>Z9</f><v>#REF!</v>'}],
    ['a formula that was never calculated', {xml: '><f>1+1</f><v/>'}],
    ['a number that may be a mistyped thousand', 1.255],
  ])('holds back %s', async (_, stored) => {
    expect(await previewOf(withBalance(stored))).toMatchObject({
      customers: [],
      heldBack: [{row: 2}],
    });
  });

  it.each([
    ['Balance', '0.00" Cr"', 310, {balance: -31_000}],
    ['Balance', '#,##0.00', 125.375, {balance: 12_538}],
    ['Balance', '"$"#,##0', 1250, {balance: 125_000}],
    ['Balance', '#,##0;(#,##0)', -1250.4, {balance: -125_040}],
    ['Phone', '00000000000', 5012345671, {phone: '05012345671'}],
    ['Due date', 'm/d/yy', 46_419, {dueDate: '2027-02-01'}],
  ])('reads a %s in the format %s', async (title, format, stored, customer) => {
    const file = aWorkbook(
      {
        List: [
          ['Name', title],
          ['Ivy Hale', {xml: ` s="1"><v>${stored}</v>`}],
        ],
      },
      format,
    );

    expect((await previewOf(file)).customers).toMatchObject([customer]);
  });

  it('opens at the sheet that has a header', async () => {
    const file = aWorkbook({
      Kapak: [['2027']],
      Boş: [],
      Cari: [
        ['Ad', 'Bakiye'],
        ['Oya Er', 40],
      ],
    });

    expect(balancesIn(await previewOf(file))).toEqual([4000]);
  });
});

describe('a file that cannot be imported', () => {
  const farCell = Object.assign([], {900_000: ['x']});

  it.each([
    ['empty', () => ''],
    ['empty', () => ';;\n;;\n'],
    ['pdf', () => '%PDF-1.7'],
    ['oldExcel', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1)],
    ['markup', () => '<html><table><tr><td>Ad'],
    ['markup', () => '{"format": "a backup"}'],
    ['notText', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 16, 0, 0)],
    ['otherArchive', () => zipSync({'content.xml': strToU8('<a/>')})],
    ['damaged', () => aWorkbook({List: [['Ad']]}).slice(0, 300)],
    [
      'unpacksTooLarge',
      () => zipSync({'xl/a.xml': new Uint8Array(65 * 1024 * 1024)}, {level: 1}),
    ],
    ['tooLarge', () => new Uint8Array(10 * 1024 * 1024 + 1)],
    ['tooManyRows', () => 'Oya\n'.repeat(60_000)],
    ['tooManyRows', () => aWorkbook({List: farCell})],
    ['tooManyRows', () => `Oya${'\n'.repeat(200_000)}Can`],
    ['tooManyColumns', () => 'a;'.repeat(201)],
  ])('is refused as %s', async (problem, file) => {
    await expect(firstReading(file())).rejects.toMatchObject({problem});
  });

  it('names the row whose quotation mark would swallow the rest', async () => {
    await expect(
      firstReading('Ad;Bakiye\nOya;1\n"Can;2\nEce;3'),
    ).rejects.toMatchObject({problem: 'brokenQuotes', row: 3});
  });

  it('names that row far down a long list too', async () => {
    await expect(
      firstReading(`Ad;Bakiye\n${'Oya;1\n'.repeat(2500)}"Can;2\nEce;3`),
    ).rejects.toMatchObject({problem: 'brokenQuotes', row: 2502});
  });

  it.each([
    [50_000, 'ready'],
    [50_001, 'tooManyRows'],
  ])('counts customers, so that a list of %i is %s', async (length, kind) => {
    const rows = Array.from({length}, (_, n) => `Customer ${n}`);

    expect((await firstReading(`Name\n${rows.join('\n')}`)).kind).toBe(kind);
  });
});
