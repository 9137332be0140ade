import {firstReading, previewOf} from '@ustapad/dev/builders/spreadsheets';
import {describe, expect, it} from 'vitest';

import {readTextSheets} from './file/readSheets';
import {guessLayout} from './layout/guessLayout';
import {previewImport} from './preview';

// These lists are made up in each program's manner, and their results are model-labelled.
it.each([
  [
    'a QuickBooks contact list',
    [
      'Customer Contact List,,,,,',
      'Customer,Phone Numbers,Email,Billing Address,Shipping Address,Open Balance',
      'Elm Cafe,Phone: (202) 555-0150 Mobile: (202) 555-0151,elm@example.com,2 Oak St,9 Dock Rd,"1,200.00"',
    ],
    [
      {
        name: 'Elm Cafe',
        phone: '(202) 555-0151',
        email: 'elm@example.com',
        address: '2 Oak St',
        balance: 120_000,
      },
    ],
  ],
  [
    'a QuickBooks aging summary',
    [
      ',Current,1 - 30,31 - 60,> 90,Total',
      'Elm Cafe,10.00,5.00,,2.00,17.00',
      'TOTAL,10.00,5.00,,2.00,17.00',
    ],
    [{name: 'Elm Cafe', balance: 1700}],
  ],
  [
    'a QuickBooks balance summary',
    [
      'Acme Plumbing,',
      'Customer Balance Summary,',
      ',TOTAL',
      'Elm Cafe,17.00',
      'Ivy Hale,-5.00',
      'TOTAL,12.00',
    ],
    [
      {name: 'Elm Cafe', balance: 1700},
      {name: 'Ivy Hale', balance: -500},
    ],
  ],
  [
    'Xero contacts',
    [
      '*ContactName,FirstName,LastName,POAddressLine1,POCity,SAAddressLine1,SACity,PhoneNumber,FaxNumber,DueDateSalesDay',
      'Elm Cafe,Ivy,Hale,2 Oak St,Leeds,9 Dock Rd,Hull,0113 496 0001,0113 496 0002,20',
    ],
    [
      {
        name: 'Elm Cafe',
        address: '2 Oak St, Leeds',
        phone: '0113 496 0001',
        balance: 0,
      },
    ],
  ],
  [
    'Xero aged receivables',
    [
      'Contact,Current,< 1 Month,1 Month,2 Months,Older,Total',
      'Elm Cafe,2.00,3.00,4.00,5.00,6.00,20.00',
    ],
    [{name: 'Elm Cafe', balance: 2000}],
  ],
  [
    'Khatabook',
    [
      "S.No,Name,Number,You'll Get,You'll Give",
      '1,Das Steel,9000000021,"₹1,10,000",',
      '2,Jain Paints,9000000022,,₹450',
    ],
    [{phone: '9000000021', balance: 11_000_000}, {balance: -45_000}],
  ],
  [
    'Vyapar',
    [
      'Party Name,Contact,Opening Balance,To Pay/To Receive',
      'Das Steel,9000000021,700,To Receive',
      'Jain Paints,9000000022,450,To Pay',
    ],
    [{phone: '9000000021', balance: 70_000}, {balance: -45_000}],
  ],
  [
    'a Tally group summary',
    [
      'Sundry Debtors,,',
      'Particulars,Closing Balance,',
      ',Debit,Credit',
      'Das Steel,700.00,',
      'Jain Paints,,450.00',
      'Grand Total,700.00,450.00',
    ],
    [{balance: 70_000}, {balance: -45_000}],
  ],
  [
    'Tally bills receivable',
    [
      "Date,Ref. No.,Party's Name,Pending Amount,Due on,Overdue by days",
      '2-Jan-27,14,Das Steel,700.00 Dr,2-Feb-27,12',
    ],
    [{name: 'Das Steel', balance: 70_000, dueDate: '2027-02-02'}],
  ],
  [
    'Jobber',
    [
      'J-ID,Display Name,Is Company?,First Name,Last Name,Main Phone #s,Service Street 1,Service City,Billing Street 1,Receives automatic invoice follow-ups?',
      '7731,Ivy Hale,false,Ivy,Hale,202-555-0150,2 Oak St,Reno,PO Box 4,true',
    ],
    [
      {
        name: 'Ivy Hale',
        phone: '202-555-0150',
        address: '2 Oak St, Reno',
        balance: 0,
      },
    ],
  ],
  [
    'Invoice Ninja',
    [
      'Client Name,Client Number,Client Balance,Client Paid to Date,Client Credit Balance,Client Payment Balance,Contact First Name,Contact Phone',
      'Elm Cafe,0007,80.00,900.00,0.00,0.00,Ivy,202-555-0150',
    ],
    [{name: 'Elm Cafe', phone: '202-555-0150', balance: 8000}],
  ],
  [
    'Squeegee',
    [
      'Name,House No,Street,Round,Price,Frequency,Next Due,Balance',
      'Ivy Hale,12,Oak St,North,£15.00,4 weekly,19/03/2027,£30.00',
    ],
    [
      {
        address: '12, Oak St',
        group: 'North',
        price: 1500,
        frequency: {count: 4, unit: 'week'},
        nextVisit: '2027-03-19',
        balance: 3000,
      },
    ],
  ],
  [
    'Paraşüt',
    [
      'Müşteri/Tedarikçi Adı;Vergi Numarası;İletişim Numarası;Sokak;Kapı No;Tahsil Edilecek;Ödenecek',
      'Öz Yapı;1234567890;0501 234 56 01;Lale Sk.;7;0,00;250,00',
    ],
    [
      {
        name: 'Öz Yapı',
        phone: '0501 234 56 01',
        address: 'Lale Sk., 7',
        balance: -25_000,
      },
    ],
  ],
  [
    'Logo',
    [
      'Cari Hesap Kodu;Cari Hesap Ünvanı;Yetkili;Borç;Alacak;Bakiye',
      '120.01.001;Öz Yapı;Oya Er;100,00;350,00;250,00 (A)',
    ],
    [
      {
        name: 'Öz Yapı',
        balance: -25_000,
        notes: 'Oya Er\nCari Hesap Kodu: 120.01.001',
      },
    ],
  ],
  [
    'Google contacts',
    [
      'Name,Given Name,Family Name,Group Membership,Phone 1 - Type,Phone 1 - Value,Address 1 - Type,Address 1 - Formatted,Address 1 - Street,Address 1 - City',
      'Ivy Hale,Ivy,Hale,Boilers ::: * myContacts,Mobile,+1 202 555 0150,Home,"2 Oak St, Reno",2 Oak St,Reno',
    ],
    [
      {
        name: 'Ivy Hale',
        phone: '+1 202 555 0150',
        address: '2 Oak St, Reno',
        tags: ['Boilers'],
      },
    ],
  ],
  [
    'Outlook contacts',
    [
      'First Name,Middle Name,Last Name,Company,Business Street,Home Street,Home Phone,Mobile Phone,Birthday,Private',
      'Ivy,May,Hale,Elm Cafe,,2 Oak St,202-555-0150,202-555-0151,0/0/00,False',
    ],
    [{name: 'Ivy May Hale', phone: '202-555-0151', address: '2 Oak St'}],
  ],
  [
    'companies with contacts',
    ['Company,Contact,Balance', 'Elm Cafe,Ivy Hale,5', ',Tom Reed,6'],
    [{name: 'Elm Cafe', notes: 'Ivy Hale'}, {name: 'Tom Reed'}],
  ],
  [
    'a summary above a wider table',
    [
      'Name,Balance',
      'Ivy Hale,30',
      '',
      'Name,Date,Amount,Paid',
      'Ivy Hale,2027-01-02,50,20',
    ],
    [{row: 2, balance: 3000}],
  ],
])('reads a list laid out like %s', async (_, lines, customers) => {
  expect((await previewOf(lines.join('\n'))).customers).toMatchObject(
    customers,
  );
});

describe('a due date', () => {
  const list = (...dates: string[]) =>
    [
      'Name;Balance;Due date',
      ...dates.map((date, n) => `Flat ${n} tenant;5;${date}`),
    ].join('\n');

  it.each([
    '2027-04-03',
    '03.04.2027',
    '3-Apr-27',
    'April 3, 2027',
    '3 Nisan 2027',
  ])('written "%s" is 3 April', async date => {
    expect((await previewOf(list(date))).customers[0]?.dueDate).toBe(
      '2027-04-03',
    );
  });

  it('is read in the order that the other dates show', async () => {
    expect(
      (await previewOf(list('03/04/2027', '03/25/2027'))).customers[0]?.dueDate,
    ).toBe('2027-03-04');
  });

  it('is asked about when nothing shows the order', async () => {
    expect(await firstReading(list('03/04/2027'))).toMatchObject({
      kind: 'dateOrder',
      unsettledDate: {row: 2},
    });
  });

  it('follows one answer in every row', async () => {
    const [sheet] = await readTextSheets(list('03/04/2027', '05/06/2027'));

    const preview = await previewImport(sheet, {
      ...guessLayout(sheet),
      dateOrder: 'monthFirst',
    });

    expect(preview).toMatchObject({
      customers: [{dueDate: '2027-03-04'}, {dueDate: '2027-05-06'}],
    });
  });

  it('stays in the notes when it cannot be read', async () => {
    expect(
      (await previewOf(list('after Easter', '2027-04-03'))).customers[0],
    ).toMatchObject({dueDate: null, notes: 'Due date: after Easter'});
  });
});
