import {launchChromium} from '@ustapad/dev/browser/launchChromium';
import {
  aJob,
  aLedger,
  aPayment,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {dataUri} from '@ustapad/dev/client/memoryPhotoFiles';
import {printedPages} from '@ustapad/dev/documents/printPdf';
import {aJpeg} from '@ustapad/dev/server/testPhotos';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';

import {LIMITS} from '../../domain/records/limits';
import {buildBill} from './bill';

const LABOUR = {description: 'Labour', quantity: 250, price: 4000};
const settings = someSettings({
  language: 'en',
  country: 'GB',
  currency: '£',
  paymentNote: 'Cash at the shop',
});

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function print(fields, {payments = [], photos = [], logo = null} = {}) {
  const job = aJob({amount: 10_000, ...fields});
  const ledger = aLedger({jobs: [job], payments});
  const {html} = buildBill(ledger, job, photos, {settings, today: TODAY, logo});
  return printedPages(browser, html);
}

describe('a printed bill', () => {
  it('lists each line with how many, its price and its amount', async () => {
    const [page] = await print({lines: [LABOUR]});

    expect(page).toContain('Labour 2.5 40.00 100.00');
  });

  it('shows an adjustment where the lines differ from the amount', async () => {
    const [page] = await print({lines: [LABOUR], amount: 9000});

    expect(page).toMatch(/Adjustment -10.00 .*Total £90.00/);
  });

  it('shows none for a job without lines', async () => {
    const [page] = await print({});

    expect(page).not.toContain('Adjustment');
  });

  it('says what is paid, what is left and how to pay', async () => {
    const [page] = await print({}, {payments: [aPayment({amount: 3000})]});

    expect(page).toMatch(/Paid £30.00 Left to pay £70.00 .*Cash at the shop/);
  });

  it('does not say how to pay once nothing is left', async () => {
    const [page] = await print({}, {payments: [aPayment({amount: 10_000})]});

    expect(page).not.toContain('Cash at the shop');
  });

  it('says that it is no tax invoice', async () => {
    const [page] = await print({});

    expect(page).toContain('not a tax invoice');
  });

  it("keeps the job's notes private", async () => {
    const [page] = await print({notes: 'Slow payer'});

    expect(page).not.toContain('Slow payer');
  });

  it('prints markup in a line as text', async () => {
    const [page] = await print({lines: [{...LABOUR, description: '<b>Tap'}]});

    expect(page).toContain('<b>Tap');
  });

  it('overfills no page at the limits', async () => {
    const picture = dataUri(await aJpeg(900, 1200));
    const description = 'Copper pipe and elbows '.repeat(8);

    const pages = await print(
      {
        description,
        lines: Array(LIMITS.linesPerJob).fill({...LABOUR, description}),
      },
      {photos: Array(LIMITS.photosPerJob).fill(picture), logo: picture},
    );

    expect(pages.at(-1)).toContain(`Page ${pages.length} of ${pages.length}`);
  });
});
