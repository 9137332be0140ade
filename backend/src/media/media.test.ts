import {LIMITS} from '@ustapad/core/domain/records/limits';
import {aJob, someSettings} from '@ustapad/dev/builders/records';
import {describeOnBothStores} from '@ustapad/dev/server/serverSuite';
import {aJpeg} from '@ustapad/dev/server/testPhotos';
import {beforeEach, expect, it} from 'vitest';

import {cleanPhoto} from './cleanPhoto';
import {NEW_PHOTO_GRACE} from './photo.service';

const photo = await aJpeg();
const cleaned = await cleanPhoto(photo);
const roomForTwo = {accountPhotoBytes: 2 * cleaned.length};

describeOnBothStores('photos', {limits: roomForTwo}, server => {
  let phone;
  beforeEach(async () => {
    phone = await server.register();
  });

  async function uploadLongAgo(...keys) {
    for (const key of keys) {
      await phone.upload(photo, key);
      server.passTime(NEW_PHOTO_GRACE);
      phone = await phone.another();
    }
  }
  async function storedOf(...keys) {
    const answers = await Promise.all(
      keys.map(key => phone.call(`GET /media/${key}`)),
    );
    return keys.filter((_key, index) => answers[index].status === 200);
  }

  it("are served, cleaned, under the device's key", async () => {
    await phone.upload(photo, 'boiler');

    const {body, headers} = await phone.call('GET /media/boiler');

    expect(body).toEqual(cleaned);
    expect(headers.get('content-type')).toBe('image/jpeg');
  });

  it('get a key when they bring none', async () => {
    const {key} = (await phone.upload(photo)).body;

    expect(await storedOf(key)).toEqual([key]);
  });

  it('are stored once however often they are sent', async () => {
    await Promise.all([phone.upload(photo, 'a'), phone.upload(photo, 'a')]);

    await phone.upload(photo, 'b');

    expect(await storedOf('a', 'b')).toEqual(['a', 'b']);
  });

  it('are not served to another account', async () => {
    await (await server.register()).upload(photo, 'theirs');

    expect((await phone.call('GET /media/theirs')).body.code).toBe('not_found');
  });

  it("do not collide with another account's key", async () => {
    await (await server.register()).upload(await aJpeg(9, 9), 'shared');

    await phone.upload(photo, 'shared');

    expect((await phone.call('GET /media/shared')).body).toEqual(cleaned);
  });

  it('are refused past the size limit', async () => {
    const {body} = await phone.upload(Buffer.alloc(LIMITS.photoBytes + 1));

    expect(body.code).toBe('photo_too_large');
  });

  it('are refused with a key that is not a plain name', async () => {
    expect((await phone.upload(photo, 'a/b.jpg')).body.code).toBe(
      'invalid_request',
    );
  });

  it('are refused in a form that was cut short', async () => {
    const start =
      '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab';
    const headers = {'content-type': 'multipart/form-data; boundary=x'};

    expect(
      (await phone.call('POST /media', Buffer.from(start), headers)).body.code,
    ).toBe('invalid_request');
  });

  it('make room at the quota by evicting the oldest unused one', async () => {
    await uploadLongAgo('oldest', 'older');

    await phone.upload(photo, 'new');

    expect(await storedOf('oldest', 'older', 'new')).toEqual(['older', 'new']);
  });

  it("evict a deleted job's photo and never a live job's", async () => {
    await uploadLongAgo('live', 'deleted');
    const deletedAt = '2027-01-01T00:00:00.000Z';
    await phone.push(
      'jobs',
      aJob({photoKeys: ['live']}),
      aJob({photoKeys: ['deleted'], deletedAt}),
    );

    await phone.upload(photo, 'new');

    expect(await storedOf('live', 'deleted', 'new')).toEqual(['live', 'new']);
  });

  it('evict a former logo and never the present one', async () => {
    await uploadLongAgo('logo', 'former');
    await phone.push('settings', someSettings({logoKey: 'logo'}));

    await phone.upload(photo, 'new');

    expect(await storedOf('logo', 'former', 'new')).toEqual(['logo', 'new']);
  });

  it('do not evict one whose job may still be on its way', async () => {
    await phone.upload(photo, 'a');
    await phone.upload(photo, 'b');

    expect((await phone.upload(photo, 'c')).body.code).toBe('photo_quota');
  });

  it('evict nothing when that would not make enough room', async () => {
    await uploadLongAgo('unused');

    await phone.upload(await aJpeg(1600, 1600), 'large');

    expect(await storedOf('unused', 'large')).toEqual(['unused']);
  });
});
