import {expect, it} from 'vitest';

import {aJpeg} from '../server/testPhotos';
import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

async function aPicture(width) {
  return {
    name: 'picture.jpg',
    mimeType: 'image/jpeg',
    buffer: await aJpeg(width, 50),
  };
}

function imageWidths({page}) {
  return page
    .frameLocator('iframe')
    .locator('img')
    .evaluateAll(images => images.map(image => image.naturalWidth));
}

it('offers a bill with the lines that were just typed', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Add job');
  await tab.field('Description').fill('New tap');
  await tab.click('List parts and labour');
  await tab.field('Line 1').fill('Labour');
  await tab.field('How many').fill('2');
  await tab.field('Price each').pressSequentially('40');
  await tab.click('Save');

  await tab.click('Share bill');

  await expect
    .poll(tab.documentText)
    .toMatch(/Labour 2 40.00 80.00 .* Total \$80.00/);
});

it('puts a chosen photo on the bill', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Boiler service');
  await tab
    .field('Add photos')
    .setInputFiles([await aPicture(60), await aPicture(70)]);
  await tab.click('Save');
  await tab.click('Bill: Boiler service');

  await tab.field('Photo 2 of 2').check();

  await expect.poll(() => imageWidths(tab)).toEqual([70]);
});

it('prints the logo on a statement in another browser', async () => {
  const {tab, phone} = await panel.openDebtor();
  const other = await panel.signIn(phone, '/settings');
  const logo = await aPicture(120);
  await Promise.all([
    other.page.waitForResponse('/media'),
    other.field('Add a logo').setInputFiles(logo),
  ]);

  await tab.click('Statement PDF');

  await expect.poll(() => imageWidths(tab)).toEqual([120]);
});
