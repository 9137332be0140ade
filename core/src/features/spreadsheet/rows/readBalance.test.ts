import {
  balancesIn,
  firstReading,
  previewOf,
} from '@ustapad/dev/builders/spreadsheets';
import {describe, expect, it} from 'vitest';

import {readTextSheets} from '../file/readSheets';
import {guessLayout} from '../layout/guessLayout';
import {previewImport} from '../preview';

const oneRow = (titles: string, cells: string) =>
  `Ad;${titles}\nOya Er;${cells}`;

describe('an amount', () => {
  it.each([
    ['1.480,25 TL', 148_025],
    ['₺1 480,25', 148_025],
    ['$1,480.25', 148_025],
    ['1480 Lira', 148_000],
    ['1480,-', 148_000],
    ['1.250.000', 125_000_000],
    ['1480.2500', 148_025],
    ['99.89999999999999', 9990],
    ['-₺60', -6000],
    ['$-60', -6000],
    ['−60', -6000],
    ['60,00-', -6000],
    ['($60.00)', -6000],
    ['60,00 (A)', -6000],
    ['60,00 (B)', 6000],
    ['60 TL alacaklı', -6000],
    ['60.00 CR', -6000],
    ['₺ -', 0],
    ['?1.250,50', 125_050],
    ['1.250,50 ?', 125_050],
    ['Rs. 1,25,000.50', 12_500_050],
    ['١٢٥٠٫٥', 125_050],
    ['۱۲۵۰', 125_000],
    ['', 0],
  ])('written "%s" is %i', async (written, balance) => {
    expect(balancesIn(await previewOf(oneRow('Bakiye', written)))).toEqual([
      balance,
    ]);
  });

  it.each([
    'about 50',
    '2 bin',
    '5k',
    '100+50',
    '100-150',
    '50?',
    '%10',
    '1,2,3',
    '12.03.2027',
    '1,5E+03',
    '#REF!',
    '-60 CR',
    '5012345678',
  ])('written "%s" holds its row back', async written => {
    expect(await previewOf(oneRow('Bakiye', written))).toMatchObject({
      customers: [],
      heldBack: [{row: 2}],
    });
  });
});

describe('1.250', () => {
  const beside = (other: string) => `Ad;Bakiye\nOya;1.250\nCan;${other}`;

  it('is in thousands beside a decimal comma', async () => {
    expect(balancesIn(await previewOf(beside('9,5')))).toEqual([125_000, 950]);
  });

  it('is held back beside a decimal point', async () => {
    expect((await previewOf(beside('9.50'))).heldBack).toMatchObject([
      {row: 2, reason: 'tooManyDecimals'},
    ]);
  });

  it.each(['300', '2.500', '01.02.2027', '9,5\nEce;9.5'])(
    'is asked about beside %j',
    async other => {
      expect(await firstReading(beside(other))).toEqual({
        kind: 'decimalMark',
        unsettled: {row: 2, figures: '1.250'},
      });
    },
  );

  it.each([
    ['tr', 125_000],
    ['en', 125],
  ] as const)('follows the answer %s', async (amountsIn, balance) => {
    const [sheet] = await readTextSheets(oneRow('Bakiye', '1.250'));

    const preview = await previewImport(sheet, {
      ...guessLayout(sheet),
      amountsIn,
    });

    expect(preview).toMatchObject({customers: [{balance}]});
  });
});

describe('several columns of amounts', () => {
  it.each([
    ['Borç;Alacak', '500;120', 38_000],
    ['Borç;Alacak', ';120', -12_000],
    ['Debit;Credit', '500;120', 38_000],
    ['Alacak', '500', 50_000],
    ['Alacak;Verecek', '500;120', 38_000],
    ['Billed;Paid;Remaining', '500;120;380', 38_000],
    ['Billed;Paid;Remaining', '500;-120;380', 38_000],
    ['Billed;Paid;Remaining', '500;120;', 38_000],
    ['Tutar;Ödenen;Borç', '500;120;380', 38_000],
    ['Billed;Paid to date', '500;120', 38_000],
    ['Ödenen;Kalan', '120;380', 38_000],
    ['Total;Amount due', '500;380', 38_000],
    ['Tutar;Kapora;Ödeme 1', '500;100;20', 38_000],
    ['Tutar;Ödeme 1;Ödeme 2;Toplam ödenen', '500;100;20;120', 38_000],
    ['Devir;Borç;Alacak;Bakiye', '100;400;120;380', 38_000],
    ['Borç;Alacak;Bakiye;B/A', '120;500;380;A', -38_000],
    ['Borç;Alacak;Borç bakiye;Alacak bakiye', '120;500;;380', -38_000],
    ['Tutar;Borç/Alacak', '380;Alacak', -38_000],
    ['Bakiye;Durum', '380;Alacaklı', -38_000],
    ['Bakiye;Durum', '380;A', 38_000],
    ['Balance;Notes', '380;overpaid', -38_000],
    ['Bakiye;Durum', '380;Fazla ödeme', -38_000],
    ['Borç;Son ödeme;Kredi limiti', '380;50;900', 38_000],
    ['Amount;Due', '380;21/02/2027', 38_000],
    ['Balance;Paid to Date', '380;120', 38_000],
    ['You will get;You will give', ';380', -38_000],
    ['Amount payable;Paid', '500;120', 38_000],
    ['Opening Balance', '380', 38_000],
    ['Amount;Paid?', '380;No', 38_000],
    ['Kalan;Not', '380;kapora ödendi', 38_000],
  ])('"%s" with "%s" come to %i', async (titles, cells, balance) => {
    expect(balancesIn(await previewOf(oneRow(titles, cells)))).toEqual([
      balance,
    ]);
  });

  it.each([
    ['Billed;Paid;Remaining', '500;120;300', 'doesNotAddUp'],
    ['Borç;Alacak;Bakiye', '120;500;380', 'unclearSign'],
    ['Billed;Paid', '500;-120', 'unclearSign'],
    ['Billed;Paid;Notes', '500;120;Credit', 'unclearSign'],
    ['Balance;Status', '500;Advance', 'markedPaid'],
    ['Amount due;Status', '500;Void', 'markedPaid'],
    ['Amount due;Status', '500;Draft', 'markedPaid'],
    ['Tutar;Durum', '500;İptal edildi', 'markedPaid'],
    ['Tutar;Kalan', '500;', 'balanceMissing'],
    ['Amount;Paid', '500;yes', 'markedPaid'],
    ['Amount;Notes', '500;Paid by check', 'markedPaid'],
    ['Tutar;Not', '500;Ödeme alındı', 'markedPaid'],
    ['Tutar;', '500;nakit ödendi', 'markedPaid'],
    ['Tutar;Durum', '500;ÖDENDİ', 'markedPaid'],
  ])('"%s" with "%s" are held back as %s', async (titles, cells, reason) => {
    expect((await previewOf(oneRow(titles, cells))).heldBack).toMatchObject([
      {reason},
    ]);
  });

  it.each([
    'Bakiye TL;Bakiye USD',
    'Ocak;Şubat',
    'Tutar;İndirim',
    'Alacak;Borç',
    'Bakiye;',
    'Balance;Credit',
    'Borç;Kalan taksit',
    'Eski borç;Toplam borç',
    'Borç;Toplam',
    'Amount (cents);Notes',
    'Vadesi geçen;Vadesi gelmeyen',
  ])('"%s" are asked about', async titles => {
    expect(await firstReading(oneRow(titles, '500;120'))).toMatchObject({
      kind: 'columnRole',
    });
  });
});

describe('currencies', () => {
  const inLira = {customers: [], currency: '₺', country: 'TR'};

  it('holds back dollars in a list of lira', async () => {
    const {heldBack} = await previewOf(
      'Ad;Bakiye\nOya;100 $\nCan;200\nEce;50 TL',
      inLira,
    );

    expect(heldBack).toEqual([{row: 2, reason: 'otherCurrency', value: 'USD'}]);
  });

  it.each([
    ['Ft', '250 Ft'],
    ['Rs', 'PKR 250'],
    ['₹', 'Rs. 250'],
  ])('takes a book in %s and "%s" as one currency', async (currency, cell) => {
    const preview = await previewOf(oneRow('Bakiye', cell), {
      ...inLira,
      currency,
    });

    expect(preview).toMatchObject({owed: 25_000, foreignCurrency: null});
  });

  it('points out a whole list in another currency', async () => {
    const preview = await previewOf(oneRow('Bakiye (€)', '100'), inLira);

    expect(preview.foreignCurrency).toBe('EUR');
  });
});
