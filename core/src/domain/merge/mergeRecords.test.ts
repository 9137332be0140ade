import {aJob, aPlan} from '@ustapad/dev/builders/records';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {LIMITS} from '../records/limits';
import {mergeRecords} from './mergeRecords';
import {stampEdit} from './stampEdit';

const job = aJob({photoKeys: ['a']});
const minute = number =>
  new Date(Date.UTC(2027, 0, 1, 0, number)).toISOString();
const edit = (record, fields, at, collection = 'jobs') =>
  stampEdit(collection, record, {...record, ...fields}, minute(at));
const merge = (server, device) => mergeRecords('jobs', server, device);

const EDITS = [
  (_, at) => ({amount: at}),
  (_, at) => ({notes: `Note ${at}`}),
  ({photoKeys}, at) => ({photoKeys: [...photoKeys, `photo-${at}`]}),
  ({photoKeys}) => ({photoKeys: photoKeys.slice(1)}),
  ({deletedAt}, at) => ({deletedAt: deletedAt ? null : minute(at)}),
];

/** Each version is an edit of any earlier one. */
const anyVersions = fc
  .array(fc.tuple(fc.nat(), fc.constantFrom(...EDITS)), {maxLength: 9})
  .map(steps => {
    const versions = [job];
    for (const [pick, change] of steps) {
      const [base, at] = [versions[pick % versions.length], versions.length];
      versions.push(edit(base, change(base, at), at));
    }
    return versions;
  });

function contentAfter(versions) {
  const {stamps, photoKeys, ...rest} = versions.reduce(merge);
  return {...rest, photoKeys: photoKeys.toSorted()};
}

it('gives the same record whichever version arrives first', () => {
  fc.assert(
    fc.property(anyVersions, versions => {
      expect(contentAfter(versions.toReversed())).toEqual(
        contentAfter(versions),
      );
    }),
    {seed: 1, numRuns: 500},
  );
});

it('is not changed by a version that it has already taken in', () => {
  fc.assert(
    fc.property(anyVersions, versions => {
      const merged = versions.reduce(merge);
      for (const version of versions)
        expect(merge(merged, version)).toBe(merged);
    }),
    {seed: 1, numRuns: 500},
  );
});

it("keeps the server's value on a tie", () => {
  expect(
    merge(edit(job, {amount: 1}, 5), edit(job, {amount: 2}, 5)).amount,
  ).toBe(1);
});

it("takes a plan's terms from one edit", () => {
  const plan = aPlan({total: 900, count: 3});
  const earlier = edit(plan, {total: 600}, 1, 'installmentPlans');
  const later = edit(plan, {count: 9}, 2, 'installmentPlans');

  expect(mergeRecords('installmentPlans', earlier, later)).toMatchObject({
    total: 900,
    count: 9,
  });
});

it('keeps a field that this release does not know', () => {
  const merged = merge(
    edit(job, {warrantyMonths: 24}, 1),
    edit(job, {amount: 650}, 2),
  );

  expect(merged).toMatchObject({warrantyMonths: 24, amount: 650});
});

it('keeps the stamps within their limit, however many photos come and go', () => {
  let edited = job;
  for (let at = 1; at <= LIMITS.stampsPerRecord; at++)
    edited = edit(edited, {photoKeys: [`photo-${at}`]}, at);

  expect(Object.keys(edited.stamps).length).toBeLessThanOrEqual(
    LIMITS.stampsPerRecord,
  );
});
