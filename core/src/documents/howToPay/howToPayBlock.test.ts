import {launchChromium} from '@ustapad/dev/browser/launchChromium';
import {
  aCustomer,
  aJob,
  aLedger,
  aPayment,
  someSettings,
  TODAY,
} from '@ustapad/dev/builders/records';
import {scanQrCode} from '@ustapad/dev/documents/scanQrCode';
import {afterAll, beforeAll, expect, it} from 'vitest';

import {buildStatement} from '../statement/statement';

const EUROS = {
  currency: '€',
  iban: 'DE89 3704 0044 0532 0130 00',
  accountHolder: 'Jürgen Weiß',
};

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

async function scanStatement(settings, paid = 5_000) {
  const ledger = aLedger({
    customer: aCustomer({name: 'Ayşe Yılmaz'}),
    jobs: [aJob({amount: 130_050})],
    payments: [aPayment({amount: paid})],
  });
  const issuer = {settings: someSettings(settings), today: TODAY};
  const page = await browser.newPage({deviceScaleFactor: 2});
  await page.setContent(buildStatement(ledger, null, issuer).html);
  return scanQrCode(await page.locator('section').last().screenshot());
}

it('puts an EPC code for the debt on a statement in euros', async () => {
  expect(await scanStatement(EUROS)).toBe(
    'BCD\n002\n1\nSCT\n\nJürgen Weiß\nDE89370400440532013000\nEUR1250.50\n\n\nAyşe Yılmaz',
  );
});

it('puts a UPI code for the debt on a statement in rupees', async () => {
  const settings = {
    currency: '₹',
    upiId: 'ravi@okbank',
    accountHolder: 'Ravi Rao',
  };

  expect(await scanStatement(settings)).toBe(
    'upi://pay?pa=ravi@okbank&pn=Ravi%20Rao&am=1250.50&cu=INR&tn=Ay%C5%9Fe%20Y%C4%B1lmaz',
  );
});

it('puts no code on the statement of a customer who has paid', async () => {
  expect(await scanStatement(EUROS, 130_050)).toBeNull();
});
