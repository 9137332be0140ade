import {once} from 'node:events';
import {request} from 'node:http';

import {MAX_PUSH_BYTES} from '@ustapad/core/contract/sync';
import {beforeEach, expect, it, onTestFinished} from 'vitest';

import {aTag} from '../builders/records';
import {describeOnBothStores} from '../server/serverSuite';

const PUSH = {path: '/sync', type: 'application/json', start: '{"changes":['};
const PHOTO = {
  path: '/media',
  type: 'multipart/form-data; boundary=b',
  start:
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nJFIF',
};
const LARGE_PUSH = {changes: [], padding: ' '.repeat(MAX_PUSH_BYTES - 100)};

/** Begins a large request and never finishes it, as a phone that loses its signal. */
async function hang({url, session}, {path, type, start}) {
  const upload = request(url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${session.accessToken}`,
      'content-type': type,
      'content-length': MAX_PUSH_BYTES,
      expect: '100-continue',
    },
  });
  onTestFinished(() => void upload.destroy());
  await once(upload, 'continue');
  await new Promise(resolve => upload.write(start, resolve));
  // Node reports our own hanging up as an error.
  return upload.on('error', () => undefined);
}

const hangMany = (device, kind) =>
  Promise.all(Array.from({length: 12}, () => hang(device, kind)));

describeOnBothStores('uploads that hang', {}, server => {
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });

  it("hold up no other account's large push", async () => {
    await hangMany(await server.register(), PUSH);

    expect((await phone.call('POST /sync', LARGE_PUSH)).status).toBe(200);
  });

  it("hold up none of the account's everyday edits", async () => {
    await hangMany(phone, PUSH);

    expect((await phone.push('tags', aTag())).refused).toEqual([]);
  });

  it.each([
    ['in a push', PUSH],
    ['in a photo', PHOTO],
    ['before a photo', {...PHOTO, start: '--'}],
  ])('give their room back once abandoned %s', async (_place, kind) => {
    const uploads = await hangMany(phone, kind);
    // A round trip, in which the server reads what it has been sent.
    await phone.pull();

    uploads.forEach(upload => upload.destroy());

    expect((await phone.call('POST /sync', LARGE_PUSH)).status).toBe(200);
  });
});
