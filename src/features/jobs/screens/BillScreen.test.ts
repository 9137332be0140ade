import {aCustomer, aJob} from '@ustapad/dev/builders/records';
import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {sharedPdfText} from '@ustapad/dev/phone/harness/sharedPdfText';

const customer = aCustomer({name: 'Ali Demir'});
const boilerJob = aJob({customerId: customer.id, description: 'Boiler repair'});

async function launch() {
  const app = await launchApp({
    book: {customers: [customer], jobs: [boilerJob]},
  });
  app.device.setOnline(false);
  return app;
}

async function sharedImages(app) {
  await app.press('Share bill');
  await sharedPdfText(app);
  return app.services.pdf.shared[0].html.match(/<img /g) ?? [];
}

describe('a bill', () => {
  it('is shared with the lines that were just typed', async () => {
    const app = await launch();
    await app.press(/Ali Demir/);
    await app.press('Add job');
    await app.fill('Description', 'New tap');
    await app.press('List parts and labour');
    await app.fill('Line 1', 'Labour');
    await app.fill('How many', '2');
    await app.fill('Price each', '40');
    await app.press('Save');

    await app.press('Share bill');
    await app.see('Left to pay');
    await app.press('Share bill');

    expect(await sharedPdfText(app)).toMatch(
      /Labour 2 40.00 80.00 .* Total \$80.00/,
    );
  });

  it('holds only the photos that were chosen', async () => {
    const app = await launch();
    await app.press(/Ali Demir/);
    await app.press('Jobs');
    await app.press('Bill: Boiler repair');
    await app.press('Edit job');
    await app.press('Take a photo');
    await app.press('From gallery');
    await app.press('Save');

    await app.press('Photo 2 of 2');

    expect(await sharedImages(app)).toHaveLength(1);
  });

  it('carries the logo that was chosen in Settings', async () => {
    const app = await launch();
    await app.press(/^Settings/);
    await app.press(/Add a logo/);
    await app.press(/^Customers/);
    await app.press(/Ali Demir/);

    await app.press('Jobs');
    await app.press('Bill: Boiler repair');

    expect(await sharedImages(app)).toHaveLength(1);
  });
});
