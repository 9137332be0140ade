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
import {dataUri} from '@ustapad/dev/client/memoryPhotoFiles';
import {printedPages} from '@ustapad/dev/documents/printPdf';
import {aJpeg} from '@ustapad/dev/server/testPhotos';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {instantAt} from '../../domain/values/days';
import {buildReceipt} from './receipt';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function print(payment, records = {}, settings = {}, logo = null) {
  const ledger = aLedger({payments: [payment], ...records});
  const {html} = buildReceipt(ledger, payment, {
    settings: someSettings(settings),
    today: TODAY,
    logo,
  });
  return printedPages(browser, html);
}

describe('a printed receipt', () => {
  it('shows the number, date, amount and method', async () => {
    const [page] = await print(
      aPayment({
        receiptNo: 12,
        date: '2027-03-01',
        amount: 20_000,
        method: 'card',
      }),
    );

    expect(page).toContain('Receipt no. 12');
    expect(page).toContain(
      'Amount received ₺200.00 Payment date 1 Mar 2027 Method Card',
    );
  });

  it('shows the balance after that payment, whatever came later', async () => {
    const jobs = [
      aJob({date: '2027-01-01', amount: 50_000}),
      aJob({date: '2027-03-05', amount: 90_000}),
    ];

    const [page] = await print(aPayment({date: '2027-03-01', amount: 20_000}), {
      jobs,
    });

    expect(page).toContain('Remaining balance ₺300.00');
  });

  it('says when its payment was corrected', async () => {
    const correctedAt = instantAt('2027-03-05', '14:30');

    const [page] = await print(aPayment({correctedAt}));

    expect(page).toMatch(/Corrected 5 Mar 2027.*2:30\sPM\. This copy replaces/);
  });

  it('calls an overpayment a credit', async () => {
    const [page] = await print(aPayment({amount: 60_000}), {
      jobs: [aJob({amount: 50_000})],
    });

    expect(page).toContain('Remaining balance ₺100.00 in credit');
  });

  it('carries the payment’s reference until it has a number', async () => {
    const [page] = await print(
      aPayment({id: '00000000-0000-4000-a000-0000a1b2c3d4'}),
    );

    expect(page).toContain('Reference A1B2C3D4');
    expect(page).not.toContain('Receipt no.');
  });

  it('names the installment that was paid', async () => {
    const plan = aPlan();
    const installments = installmentsFor(plan);

    const [page] = await print(aPayment({installmentId: installments[1].id}), {
      plans: [plan],
      installments,
    });

    expect(page).toContain('Paid for Installment 2 of 3');
  });

  it('keeps Turkish letters and the lira sign', async () => {
    const [page] = await print(
      aPayment({amount: 125_050}),
      {customer: aCustomer({name: 'İsmail Işığaş'})},
      {language: 'tr'},
    );

    expect(page).toContain('İsmail Işığaş Tahsil edilen tutar ₺1.250,50');
  });

  it('shows markup in a name as text', async () => {
    const name = '<img src=x onerror=alert(1)>';

    const [page] = await print(aPayment(), {customer: aCustomer({name})});

    expect(page).toContain(`Received from ${name}`);
  });

  it('shows no private note', async () => {
    const job = aJob({notes: 'Slow payer'});

    const [page] = await print(aPayment({jobId: job.id, note: 'Slow payer'}), {
      customer: aCustomer({notes: 'Slow payer'}),
      jobs: [job],
    });

    expect(page).not.toContain('Slow payer');
  });

  it('stays on one page with every field full', async () => {
    const fill = length => ''.padEnd(length, 'Cumhuriyet Mahallesi ');
    const job = aJob({description: fill(200)});
    const customer = aCustomer({name: fill(120), address: fill(500)});

    const pages = await print(
      aPayment({jobId: job.id}),
      {customer, jobs: [job]},
      {businessName: fill(120), businessAddress: fill(500)},
      dataUri(await aJpeg(400, 400)),
    );

    expect(pages).toHaveLength(1);
  });
});
