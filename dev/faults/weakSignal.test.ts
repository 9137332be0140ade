import {DEFAULT_LIMITS} from '@ustapad/backend/services';
import {importCustomer} from '@ustapad/core/data/actions/customers/customers';
import {addOpeningBalance} from '@ustapad/core/data/actions/ledger/entries';
import {expect, it} from 'vitest';

import {enterCustomer, enterJob, enterPayment} from '../client/testEntries';
import {TestPhone} from '../client/TestPhone';
import {aJpegUri} from '../client/testPhoto';
import {Server} from '../simulation/world/Server';
import {Timeline} from '../simulation/world/Timeline';
import {WeakLink} from './WeakLink';

const GIVE_UP_SECONDS = 900;

/** Plays the story in virtual time, on a phone with 50 kbit/s up and a 600 ms round trip. */
async function onWeakLink(story) {
  const server = new Server(DEFAULT_LIMITS.page);
  await server.ready();
  const jpeg = Buffer.from((await aJpegUri()).split(',')[1], 'base64');
  const photo = `data:image/jpeg;base64,${Buffer.concat([jpeg], 578_000).toString('base64')}`;
  const timeline = new Timeline(1, server.heldPulls);
  const link = new WeakLink(timeline, server);
  async function play() {
    const phone = await TestPhone.register({
      apiUrl: '',
      fetch: (url, init) => link.fetch(url, init),
    });
    await story({phone, link, photo});
    await phone.client.stop();
  }
  await timeline.play(play());
  timeline.close();
  expect(timeline.problems).toEqual([]);
}

async function secondsUntil(isDone) {
  let seconds = 0;
  for (; !isDone() && seconds < GIVE_UP_SECONDS; seconds++)
    await new Promise(resolve => setTimeout(resolve, 1000));
  return seconds;
}

const secondsToSync = phone =>
  secondsUntil(() => phone.account.sync.state.getState().status === 'synced');

const importRows = (phone, length) =>
  phone.account.db.saveEach([...Array(length).keys()], (edit, n) => {
    const id = crypto.randomUUID();
    const fields = {
      name: `Customer ${n}`,
      phone: `0532${1_000_000 + n * 997}`,
    };
    importCustomer(edit, fields, id);
    addOpeningBalance(edit, id, 100 + n * 37);
  });

async function enterPhoto(phone, photo) {
  const photoKeys = [await phone.account.photos.attach(photo)];
  await enterJob(phone, {customerId: await enterCustomer(phone), photoKeys});
}

it('sends 5,000 rows within five minutes through a 20 s stall each minute', () =>
  onWeakLink(async ({phone, link}) => {
    link.stallMs = 20_000;

    await importRows(phone, 5000);

    expect(await secondsToSync(phone)).toBeLessThan(300);
  }));

it('sends 1,000 rows within a minute when the link is cut every 45 s', () =>
  onWeakLink(async ({phone, link}) => {
    link.cutEveryMs = 45_000;
    // So that a cut falls in the middle of the import.
    await new Promise(resolve => setTimeout(resolve, 30_000));

    await importRows(phone, 1000);

    expect(await secondsToSync(phone)).toBeLessThan(60);
  }));

it('sends a new payment within 20 s, ahead of an import and a photo', () =>
  onWeakLink(async ({phone, photo}) => {
    const customerId = await enterCustomer(phone);
    await enterPhoto(phone, photo);
    await importRows(phone, 5000);

    const id = await enterPayment(phone, {customerId});

    const {waiting} = phone.account.db.recordQueue.state.getState();
    expect(
      await secondsUntil(() => !waiting.has(`book/payments/${id}`)),
    ).toBeLessThan(20);
  }));

it('finishes an import with a photo beside it', () =>
  onWeakLink(async ({phone, photo}) => {
    await enterPhoto(phone, photo);
    await importRows(phone, 1000);

    expect(await secondsToSync(phone)).toBeLessThan(180);
  }));

it('finishes a photo that needs longer than its first try is given', () =>
  onWeakLink(async ({phone, link, photo}) => {
    link.kbitPerSecond = 20;

    await enterPhoto(phone, photo);

    expect(await secondsToSync(phone)).toBeLessThan(420);
  }));

it("makes its pushes smaller after a proxy's 413", () =>
  onWeakLink(async ({phone, link}) => {
    link.maxBodyBytes = 8000;

    await importRows(phone, 300);

    expect(await secondsToSync(phone)).toBeLessThan(60);
  }));
