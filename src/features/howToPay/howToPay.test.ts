import {aCustomer, aJob, someSettings} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';

const ali = aCustomer({name: 'Ali', phone: '+1 202 555 0101'});

async function openAli() {
  const app = await launchApp({
    book: {
      settings: [someSettings({language: 'en', country: 'IN', currency: '₹'})],
      customers: [ali],
      jobs: [aJob({customerId: ali.id, amount: 50_000})],
    },
  });
  await app.press(/Ali/);
  return app;
}

it('asks for the payment details once, and then shows a code for the typed amount', async () => {
  const app = await openAli();
  await app.press('More');
  await app.press('Show how to pay');

  await app.press('Add payment details');
  await app.fill('UPI ID', 'ravi@okbank');
  await app.fill('Account holder', 'Ravi Rao');
  await app.press('Save');
  await app.see('Scan with any UPI app to pay ₹500.00');
  await app.fill('Amount to pay', '200');

  await app.see('Scan with any UPI app to pay ₹200.00');
});

describe('a statement link', () => {
  async function openLinkSheet(app) {
    await app.press('More');
    await app.press('Statement link');
  }

  it('is copied from the customer', async () => {
    const app = await openAli();
    await openLinkSheet(app);

    await app.press('Copy link');

    await app.see('Link copied');
    expect(app.services.clipboard.text).toMatch(/^http.+\/s\/[\w-]{22}$/);
  });

  it('goes out with a reminder, and can then be stopped', async () => {
    const app = await openAli();
    await app.press('WhatsApp');
    await app.press('Open WhatsApp');
    await app.see(/Last reminded/);
    expect(decodeURIComponent(app.services.links.opened[0])).toMatch(
      /Your statement: http.+\/s\//,
    );

    await openLinkSheet(app);
    await app.press('Stop the link');

    await app.see(/No link is open/);
  });
});
