import {aCustomer} from '@ustapad/dev/builders/records';
import {
  balancesIn,
  firstReading,
  inWindows1254,
  previewOf,
} from '@ustapad/dev/builders/spreadsheets';
import {describe, expect, it} from 'vitest';

const lines = (...rows: string[]) => rows.join('\r\n');

describe('a list saved by Turkish Excel', () => {
  const file = inWindows1254(
    lines(
      'Veresiye Defteri;;;;',
      ';;;;',
      'MÜŞTERİ ADI;Cep No;Adresi;Kalan Borç;Açıklama',
      'Şükrü AĞCA;5012345601;"Ihlamur Cd. 7; Şişli";2.140,75 TL;',
      'Işıl Güneş;;;4.000;"Petek temizliği\r\nzil bozuk"',
      ';;;;',
      'Öz Market;;;-30,00;',
      'GENEL TOPLAM;;;6.110,75;',
    ),
  );

  it('gives each customer with their details', async () => {
    expect((await previewOf(file)).customers).toMatchObject([
      {
        name: 'Şükrü AĞCA',
        phone: '5012345601',
        address: 'Ihlamur Cd. 7; Şişli',
        balance: 214_075,
      },
      {
        name: 'Işıl Güneş',
        notes: 'Petek temizliği\nzil bozuk',
        balance: 400_000,
      },
      {name: 'Öz Market', balance: -3000},
    ]);
  });

  it('lists the title and the total as left out', async () => {
    expect((await previewOf(file)).leftOut).toEqual([
      {row: 1, reason: 'title'},
      {row: 8, reason: 'total'},
    ]);
  });

  it('adds up debts and credits apart', async () => {
    expect(await previewOf(file)).toMatchObject({owed: 614_075, credit: 3000});
  });
});

describe('columns', () => {
  it.each([
    [
      'a split name and address',
      lines('Last Name ,first name,Street,City', 'Hale,Ivy,3 Mill Rd,Leeds'),
      {name: 'Ivy Hale', address: '3 Mill Rd, Leeds'},
    ],
    [
      'account numbers',
      lines('Customer,Name', '1042,Ivy Hale'),
      {name: 'Ivy Hale'},
    ],
    [
      'a company with no person',
      lines('Name,Company', ',Hale Ltd'),
      {name: 'Hale Ltd'},
    ],
    [
      'a second name and phone',
      lines('Customer,Contact,Phone,Mobile', 'Hale Ltd,Ivy,555 0101,555 0102'),
      {name: 'Hale Ltd', phone: '555 0102', notes: 'Ivy\n555 0101'},
    ],
    [
      'a header in two rows',
      lines('Ad;Bakiye;', ';Borç;Alacak', 'Oya Er;;40'),
      {name: 'Oya Er', balance: -4000},
    ],
    [
      'no header',
      lines('1\tOya Er\t0501 234 56 02\t99,9'),
      {name: 'Oya Er', phone: '0501 234 56 02', balance: 9990},
    ],
    [
      'a heading but no header',
      lines('Müşteriler', 'Oya Er;40'),
      {name: 'Oya Er', balance: 4000},
    ],
  ])('are found with %s', async (_, file, customer) => {
    expect((await previewOf(file)).customers).toMatchObject([customer]);
  });

  it('are asked about when two hold amounts and there is no header', async () => {
    expect(await firstReading('Oya Er;500;120')).toEqual({
      kind: 'columnRole',
      column: 1,
    });
  });

  it('must include the names', async () => {
    expect(await firstReading('Telefon;Bakiye\n05012345602;40')).toEqual({
      kind: 'nameColumn',
    });
  });
});

describe('a row', () => {
  const endingIn = (...rows: string[]) =>
    previewOf(
      lines(
        'Name,Phone,Balance',
        'Ivy Hale,555 0101,10',
        'Tom Reed,,20',
        ...rows,
      ),
    );

  it.each([
    ['Ara toplam,,30', 'total'],
    ['Ocak toplamı:,,25', 'total'],
    [',Grand total,30', 'total'],
    ['Total of both,,30', 'total'],
    [',,30', 'total'],
    ['NAME,PHONE,BALANCE', 'header'],
    ['Page 1 of 2', 'remark'],
    ['"Friday, May 07, 2027 04:10 PM GMTZ",,', 'remark'],
    ['Not: fiyatlara KDV dahil,,', 'remark'],
  ])('"%s" is left out as a %s', async (row, reason) => {
    expect((await endingIn(row)).leftOut).toEqual([{row: 4, reason}]);
  });

  it.each([
    [',555 0103,5', 'noName'],
    ['Sam Lee,,1,250.00', 'extraCells'],
    ['Sam Lee,250', 'missingCells'],
    ['Sam Lee: 250', 'oneCell'],
    ['Sam Lee,9.05012E+11,5', 'damagedPhone'],
    [`Sam Lee,${'5'.repeat(41)},5`, 'tooLong'],
  ])('"%s" is held back as %s', async (row, reason) => {
    expect((await endingIn(row)).heldBack).toMatchObject([{row: 4, reason}]);
  });

  it.each(['Total Oil', 'Petrol Total', 'Toplam Yapı Ltd'])(
    'for %s is a customer',
    async name => {
      expect((await endingIn(`${name},,5`)).customers[2]?.name).toBe(name);
    },
  );

  it.each([
    ['typed as a note', 'Oya Er 500\nCan Ak - 300 TL'],
    [
      'split at every thousand',
      'Name,Owes,Notes\nIvy,1,250.00,\nTom,2,300.00,',
    ],
  ])('is never imported from a list %s', async (_, file) => {
    expect((await previewOf(file)).heldBack).toHaveLength(2);
  });

  it('under the titles of another table is held back', async () => {
    const {heldBack} = await endingIn('Name,Balance,Paid', 'Sam Lee,50,5');

    expect(heldBack).toEqual([{row: 5, reason: 'otherTable', value: 4}]);
  });

  it('that repeats a person with the same debt holds back both', async () => {
    const preview = await endingIn('TOM REED,,20');

    expect(balancesIn(preview)).toEqual([1000]);
    expect(preview.heldBack).toEqual([
      {row: 3, reason: 'samePerson', value: 4},
      {row: 4, reason: 'samePerson', value: 3},
    ]);
  });

  it('that gives a person another balance holds back both rows', async () => {
    expect((await endingIn('Tom Reed,,5')).heldBack).toMatchObject([
      {row: 3},
      {row: 4},
    ]);
  });

  it.each([
    ['a namesake with another number', 'Ivy Hale,555 0109,5'],
    ['a relative with the same number', 'Bob Hale,555 0101,5'],
  ])('for %s is a customer of its own', async (_, row) => {
    expect(balancesIn(await endingIn(row))).toEqual([1000, 2000, 500]);
  });

  it('for someone in the book is left out, however the number is written', async () => {
    const customers = [aCustomer({name: 'Oya', phone: '+90 501 234 56 02'})];

    const preview = await previewOf('Ad;Tel\nOya Er;5012345602', {
      customers,
      currency: '₺',
      country: 'TR',
    });

    expect(preview).toMatchObject({
      customers: [],
      leftOut: [{row: 2, reason: 'onFile'}],
    });
  });
});
