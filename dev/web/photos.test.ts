import {saveJob} from '@ustapad/core/data/actions/ledger/entries';
import {expect, it} from 'vitest';

import {aJpegUri} from '../client/testPhoto';
import {aPng} from './harness/aPng';
import {PanelSuite} from './harness/PanelSuite';
import type {Tab} from './harness/Tab';

const panel = new PanelSuite();

/** The photos are uploaded before the job names them, so the panel finds each. */
async function fillWithPhotos({account, shown, device}) {
  const [job] = shown.records.jobs.values();
  const files = device.platform.photoFiles(account.id);
  const photoKeys = [];
  while (photoKeys.length < 10) {
    const key = await account.photos.attach(await aJpegUri());
    await account.api.uploadPhoto(key, await files.uploadForm(key));
    photoKeys.push(key);
  }
  await saveJob(account.db, job.id, {...job, photoKeys});
}

function shownSize({page}: Tab) {
  return page
    .getByRole('img', {name: /^Photo 1/})
    .evaluate((image: HTMLImageElement) => [
      image.naturalWidth,
      image.naturalHeight,
    ]);
}

it('sends a chosen photo to another browser at 1600 px', async () => {
  const {tab, phone, customerId} = await panel.openDebtor();
  await tab.click('Boiler service');
  await tab.field('Add photos').setInputFiles(await aPng(3200, 800));
  await Promise.all([tab.page.waitForResponse('/media'), tab.click('Save')]);

  const other = await panel.signIn(phone, `/customers/${customerId}`);
  await other.click('1 photo');

  await expect.poll(() => shownSize(other)).toEqual([1600, 400]);
});

it('takes a dropped photo', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Boiler service');
  const dataTransfer = await tab.page.evaluateHandle(
    bytes => {
      const dragged = new DataTransfer();
      dragged.items.add(new File([new Uint8Array(bytes)], 'boiler.png'));
      return dragged;
    },
    [...(await aPng()).buffer],
  );

  await tab.page
    .getByText('or drop here')
    .dispatchEvent('drop', {dataTransfer});
  await tab.click('Photo 1 of 1');

  await expect.poll(() => shownSize(tab)).toEqual([8, 8]);
});

it('names a file that is not a photo', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Boiler service');

  await tab.field('Add photos').setInputFiles({
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('text'),
  });

  await expect.poll(tab.text).toContain('notes.jpg: This file is not a photo.');
});

it('names the limit at the eleventh photo', async () => {
  const {tab} = await panel.openDebtor();
  await tab.click('Boiler service');

  await tab.field('Add photos').setInputFiles(Array(11).fill(await aPng()));

  await expect.poll(tab.text).toContain('A job can have 10 photos at most.');
});

it('keeps a chosen photo for another job when a phone fills this one meanwhile', async () => {
  const {tab, phone} = await panel.openDebtor();
  await tab.click('Boiler service');
  await tab.field('Add photos').setInputFiles(await aPng());
  await tab.page.getByLabel('Photo 1 of 1').waitFor();
  await fillWithPhotos(phone);
  await tab.page.getByLabel('Photo 11 of 11').waitFor();
  await tab.click('Save');

  await tab.click('Add job');
  await tab.fill({Amount: '0', Description: 'More photos'});
  await tab.click('Add to this job');
  await Promise.all([tab.page.waitForResponse('/media'), tab.click('Save')]);
  await tab.click('1 photo');

  await expect.poll(() => shownSize(tab)).toEqual([8, 8]);
});
