import {launchChromium} from '@ustapad/dev/browser/launchChromium';
import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
  aPlan,
  installmentsFor,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {printedPages, printedPageSize} from '@ustapad/dev/documents/printPdf';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {DOCUMENT_CSS} from '../print/styles';
import {buildStatement} from './statement';

const MARKUP = '<img src=x onerror=alert(1)>';
const FEBRUARY = {from: '2027-02-01', to: '2027-02-28'};
const IOS_PAGE = '<style>@page { size: 719px 1027px; }</style>';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function statementOf(records, {period = null, ...settings} = {}) {
  return buildStatement(aLedger(records), period, {
    settings: someSettings(settings),
    today: TODAY,
  });
}

async function printed(records, options?) {
  const pages = await printedPages(browser, statementOf(records, options).html);
  return pages.join(' ');
}

function manyJobs(count, description) {
  return Array.from({length: count}, (_, index) =>
    aJob({description: description(index + 1), amount: 100}),
  );
}

describe('a printed statement', () => {
  it('lists each entry with a running balance, then the closing balance', async () => {
    const text = await printed({
      jobs: [aJob({date: '2027-01-05', amount: 50_000})],
      payments: [aPayment({date: '2027-02-01', amount: 20_000, receiptNo: 7})],
    });

    expect(text).toContain('5 Jan 2027 Boiler repair 500.00 500.00');
    expect(text).toContain(
      '1 Feb 2027 Payment · Cash · Receipt 7 200.00 300.00',
    );
    expect(text).toContain('Closing balance ₺300.00');
  });

  it('is A4', async () => {
    const size = await printedPageSize(browser, statementOf({}).html);

    expect(size).toEqual({width: 595, height: 842});
  });

  it('names the business, the customer and the IBAN', async () => {
    const business = {
      businessName: 'Demir Plumbing',
      businessAddress: '4 Mill Lane',
      businessPhone: '0212 000 00 00',
      iban: 'TR33 0006 1005 1978 6457 8413 26',
    };
    const customer = {
      name: 'Cem Kaya',
      address: '9 Hill Road',
      phone: '0501 234 56 78',
    };

    const text = await printed({customer: aCustomer(customer)}, business);

    for (const detail of Object.values({...business, ...customer}))
      expect(text).toContain(detail);
  });

  it('keeps Turkish letters and the lira sign', async () => {
    const text = await printed(
      {
        customer: aCustomer({name: 'İsmail Işığaş'}),
        jobs: [aJob({amount: 125_050})],
      },
      {language: 'tr'},
    );

    expect(text).toContain('İsmail Işığaş');
    expect(text).toContain('Kapanış bakiyesi ₺1.250,50');
  });

  it('opens a period with the balance brought forward', async () => {
    const jobs = [
      aJob({date: '2027-01-31', amount: 10_000, description: 'January job'}),
      aJob({date: '2027-02-28', amount: 5_000}),
    ];

    const text = await printed({jobs}, {period: FEBRUARY});

    expect(text).toContain(
      'Balance brought forward 100.00 28 Feb 2027 Boiler repair 50.00 150.00',
    );
    expect(text).not.toContain('January job');
  });

  it('adds today’s balance when it has moved since the period ended', async () => {
    const text = await printed(
      {
        jobs: [aJob({amount: 50_000})],
        payments: [aPayment({date: '2027-03-01', amount: 20_000})],
      },
      {period: FEBRUARY},
    );

    expect(text).toContain('Closing balance ₺500.00 Balance today: ₺300.00');
  });

  it('lists the open installments only, and says which are overdue', async () => {
    const jobs = [aJob({amount: 30_000})];
    const plan = aPlan({firstDue: '2027-02-01'});
    const installments = installmentsFor(plan);
    const payments = [
      aPayment({amount: 15_000, installmentId: installments[0].id}),
    ];

    const text = await printed({jobs, plans: [plan], installments, payments});

    expect(text).not.toContain('Installment 1 of 3');
    expect(text).toContain(
      '1 Mar 2027 Installment 2 of 3 · Overdue 100.00 50.00 50.00',
    );
    expect(text).toContain('1 Apr 2027 Installment 3 of 3 100.00 0.00 100.00');
  });

  it('says what each plan is for, what is paid and what is left', async () => {
    const jobs = [
      aJob({amount: 30_000}),
      aJob({description: 'Radiators', amount: 60_000}),
    ];
    const plans = jobs.map(job => aPlan({jobIds: [job.id], total: job.amount}));
    const installments = plans.flatMap(installmentsFor);
    const payments = [aPayment({amount: 10_000})];

    const text = await printed({jobs, plans, installments, payments});

    expect(text).toContain('Boiler repair 300.00 100.00 200.00');
    expect(text).toContain('Radiators 600.00 0.00 600.00');
  });

  it('calls a credit a credit', async () => {
    const text = await printed({payments: [aPayment({amount: 20_000})]});

    expect(text).toContain('in your credit ₺200.00');
  });

  it('does not show a write-off as money paid in cash', async () => {
    const text = await printed({payments: [aPayment({kind: 'write_off'})]});

    expect(text).toContain('1 Mar 2027 Write-off 200.00');
  });

  it('shows markup in a name as text', async () => {
    const text = await printed({customer: aCustomer({name: MARKUP})});

    expect(text).toContain(`Customer ${MARKUP}`);
  });
});

describe('a long statement', () => {
  const {html} = statementOf({
    jobs: manyJobs(300, number => `Visit #${number}`),
  });

  it('prints all of 300 lines in order', async () => {
    const pages = await printedPages(browser, html);

    expect(pages.join(' ').match(/#\d+/g)).toEqual(
      Array.from({length: 300}, (_, index) => `#${index + 1}`),
    );
  });

  it('has the column heads on each page where a thead does not repeat', async () => {
    const pages = await printedPages(
      browser,
      `${html}<style>thead { display: table-row-group; }</style>`,
    );

    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages)
      expect(page).toContain('Date Description Charged Paid Balance');
  });

  it.each([
    ['sentences', 'Kombi bakımı ve mutfak musluğu değişimi, '],
    ['capitals', 'BANYO DOĞALGAZ BORUSU ONARIMI '],
    ['one wide word', 'W'],
  ])(
    'overfills no page of the size iOS uses, with every field full of %s',
    async (_, words) => {
      const fill = length => ''.padEnd(length, words);
      const statement = statementOf(
        {
          customer: aCustomer({name: fill(120), address: fill(500)}),
          jobs: manyJobs(100, number => fill(number * 2)),
        },
        {businessName: fill(120), businessAddress: fill(500), iban: fill(50)},
      );

      const pages = await printedPages(browser, statement.html + IOS_PAGE);

      expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
    },
  );
});

describe('a statement’s file', () => {
  it('holds no private note', () => {
    const {html} = statementOf({
      customer: aCustomer({notes: 'Slow payer'}),
      jobs: [aJob({notes: 'Slow payer'})],
      payments: [aPayment({note: 'Slow payer'})],
    });

    expect(html).not.toContain('Slow payer');
  });

  it('escapes every field that a user can fill', () => {
    const {html} = statementOf(
      {
        customer: aCustomer({name: MARKUP, address: MARKUP, phone: MARKUP}),
        jobs: [aJob({description: MARKUP})],
      },
      {
        businessName: MARKUP,
        businessAddress: MARKUP,
        businessPhone: MARKUP,
        iban: MARKUP,
        currency: '<img>',
      },
    );

    expect(html).not.toContain('<img');
  });

  it('is styled by the exported sheet alone, as a strict content policy needs', () => {
    const {html} = statementOf({jobs: [aJob()]});

    expect(html.replace(`<style>${DOCUMENT_CSS}</style>`, '')).not.toMatch(
      /style|<script/,
    );
  });

  it.each([
    ['İsmail IŞIK', 'hesap-ekstresi-ismail-isik-2027-03-10.pdf'],
    ['../50% "Çağ"', 'hesap-ekstresi-50-cag-2027-03-10.pdf'],
    ['王伟', 'hesap-ekstresi-2027-03-10.pdf'],
  ])('has an ASCII name for %s', (name, fileName) => {
    expect(
      statementOf({customer: aCustomer({name})}, {language: 'tr'}).fileName,
    ).toBe(fileName);
  });

  it('has its period in its name', () => {
    const {fileName} = buildStatement(
      aLedger({customer: aCustomer({name: 'Oya'})}),
      {from: '2027-02-01', to: '2027-02-28'},
      {settings: someSettings(), today: TODAY},
    );

    expect(fileName).toBe('account-statement-oya-2027-02-01-2027-02-28.pdf');
  });
});
