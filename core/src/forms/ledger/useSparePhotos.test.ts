import {officeAndVan} from '@ustapad/dev/client/officeAndVan';
import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer, enterJob} from '@ustapad/dev/client/testEntries';
import {act} from 'react';
import {beforeEach, expect, it} from 'vitest';

import {saveJob} from '../../data/actions/ledger/entries';
import {readSparePhotos} from '../../data/db/sparePhotos.repository';
import {useJobForm} from './useJobForm';

const EIGHT = ['1', '2', '3', '4', '5', '6', '7', '8'];

let office, van, meet, customerId, jobId;
beforeEach(async () => {
  ({office, van, meet} = await officeAndVan());
  customerId = await enterCustomer(office);
  jobId = await enterJob(office, {customerId, photoKeys: EIGHT});
  await meet();
});

const jobOn = (phone, id = jobId) => phone.shown.records.jobs.get(id);
const setPhotos = (phone, photoKeys) =>
  saveJob(phone.account.db, jobId, {...jobOn(phone), photoKeys});
const spareOn = async phone =>
  Object.keys(await readSparePhotos(phone.account.db.storage));

async function overfill() {
  await setPhotos(office, [...EIGHT, 'office']);
  await setPhotos(van, [...EIGHT, 'van-1', 'van-2']);
  await meet();
}

async function openAnotherJob() {
  const otherId = await enterJob(van, {customerId});
  const editor = await renderHook(van, () =>
    useJobForm({customerId, jobId: otherId}),
  );
  await expect
    .poll(() => act(async () => editor.current.sparePhotos))
    .toBeDefined();
  return editor;
}

async function addInOpenFormWhileOfficeAdds(keys) {
  const editor = await renderHook(van, () => useJobForm({customerId, jobId}));
  await act(async () =>
    editor.current.form.setValue('photoKeys', [...EIGHT, 'van'], {
      shouldDirty: true,
    }),
  );
  await setPhotos(office, [...EIGHT, ...keys]);
  await act(meet);
  await act(() => editor.current.submit());
}

it('keeps ten photos when two phones together add more', async () => {
  await overfill();

  expect(jobOn(van).photoKeys).toEqual([...EIGHT, 'office', 'van-1']);
  expect(jobOn(office)).toEqual(jobOn(van));
});

it('keeps the others only on the phone that took them', async () => {
  await overfill();

  expect([await spareOn(office), await spareOn(van)]).toEqual([[], ['van-2']]);
});

it('does not keep a photo that another phone removed', async () => {
  await setPhotos(office, []);
  await meet();

  expect(await spareOn(van)).toEqual([]);
});

it('offers them for another job, and no more once it is saved', async () => {
  await overfill();
  const editor = await openAnotherJob();

  await act(async () => editor.current.sparePhotos.add());
  await act(() => editor.current.submit());

  expect(jobOn(van, editor.current.jobId).photoKeys).toEqual(['van-2']);
  expect(await spareOn(van)).toEqual([]);
});

it('forgets them when they are discarded', async () => {
  await overfill();
  const editor = await openAnotherJob();

  await act(async () => editor.current.sparePhotos.discard());

  await expect.poll(() => spareOn(van)).toEqual([]);
});

it('keeps a photo that arrives while the form is open with another', async () => {
  await addInOpenFormWhileOfficeAdds(['office']);

  expect(jobOn(van).photoKeys).toEqual([...EIGHT, 'office', 'van']);
});

it("keeps an open form's photo for another job when the job fills up meanwhile", async () => {
  await addInOpenFormWhileOfficeAdds(['office-1', 'office-2']);

  expect(await spareOn(van)).toEqual(['van']);
});
