import fc from 'fast-check';
import {expect, it} from 'vitest';

import {ImmutableMap} from './ImmutableMap';

const KEYS = ['a', 'b', 'c', 'd'];
const anyChanges = fc.array(
  fc.tuple(fc.constantFrom(...KEYS), fc.option(fc.nat(), {nil: undefined})),
);
const anyHistory = fc.array(
  anyChanges.map(entries => new Map(entries)),
  {maxLength: 100, size: 'max'},
);

/** Each version beside a plain copy that was given the same changes. */
function versionsOf(history) {
  let map = new ImmutableMap();
  const plain = new Map();
  return history.map(changes => {
    map = map.with(changes);
    for (const [key, value] of changes) {
      if (value === undefined) plain.delete(key);
      else plain.set(key, value);
    }
    return {map, copy: new Map(plain)};
  });
}

function checkEveryVersion(check) {
  fc.assert(
    fc.property(anyHistory, history => versionsOf(history).forEach(check)),
    {seed: 1, numRuns: 30},
  );
}

it('finds what a copy would hold, whatever was changed later', () => {
  checkEveryVersion(({map, copy}) =>
    expect(KEYS.map(key => [map.has(key), map.get(key)])).toEqual(
      KEYS.map(key => [copy.has(key), copy.get(key)]),
    ),
  );
});

it('lists what a copy would hold, in the same order', () => {
  checkEveryVersion(({map, copy}) => expect([...map]).toEqual([...copy]));
});

it('is the same map when nothing changes', () => {
  const map = new ImmutableMap();

  expect(map.with(new Map())).toBe(map);
});
