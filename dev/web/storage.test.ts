import {join} from 'node:path';

import {buildSync} from 'esbuild';
import fc from 'fast-check';
import {expect, it} from 'vitest';

import {PanelSuite} from './harness/PanelSuite';

const panel = new PanelSuite();

const [bundle] = buildSync({
  entryPoints: [join(import.meta.dirname, '../../web/src/services/storage.ts')],
  bundle: true,
  write: false,
  globalName: 'loaded',
}).outputFiles;

/** Each call of the page's `newStorage()` gives a copy with its own memory, as each tab has. */
async function openStoragePage() {
  const {page} = await panel.openTab();
  await page.addInitScript(
    `window.newStorage = () => { ${bundle!.text}; return loaded.storage; };`,
  );
  // Any page of our origin that is not the panel, which would use the storage too.
  await page.route('/favicon.ico', route => route.fulfill());
  await page.goto('/health');
  return page;
}

const aStep = fc.record({
  tab: fc.constantFrom(0, 1),
  value: fc.option(fc.string(), {freq: 3}),
  keys: fc.array(
    fc
      .tuple(fc.constantFrom('', 'a/', 'a/b/'), fc.nat(60))
      .map(parts => parts.join('')),
    {maxLength: 90, size: 'max'},
  ),
});

it('agrees with a plain map after any writes and removals by two tabs', async () => {
  const page = await openStoragePage();
  const steps = fc.sample(aStep, {seed: 1, numRuns: 60});
  const map = new Map<string, string>();
  const expected = steps.map(({keys, value}) => {
    keys.forEach(key =>
      value === null ? map.delete(key) : map.set(key, value),
    );
    return Object.fromEntries(map);
  });

  const seenByOtherTab = await page.evaluate(async steps => {
    const tabs = [newStorage(), newStorage()];
    const seen = [];
    for (const {tab, keys, value} of steps) {
      if (value === null) await tabs[tab].removeMany(keys);
      else await tabs[tab].setMany(new Map(keys.map(key => [key, value])));
      const allKeys: string[] = await tabs[1 - tab].keys('');
      const values = await tabs[1 - tab].getMany(allKeys);
      seen.push(
        Object.fromEntries(allKeys.map((key, index) => [key, values[index]])),
      );
    }
    return seen;
  }, steps);

  expect(seenByOtherTab).toEqual(expected);
});

it('gives a tab that has just opened the latest value of any key', async () => {
  const page = await openStoragePage();
  const steps = fc.sample(aStep, {seed: 2, numRuns: 60});
  const map = new Map<string, string | null>();
  const expected = steps.map(({keys, value}, step) => {
    keys.forEach(key => map.set(key, value));
    return [map.get(`a/${step}`) ?? null];
  });

  const seen = await page.evaluate(async steps => {
    const tabs = [newStorage(), newStorage()];
    const seen = [];
    for (const [step, {tab, keys, value}] of steps.entries()) {
      if (value === null) await tabs[tab].removeMany(keys);
      else await tabs[tab].setMany(new Map(keys.map(key => [key, value])));
      tabs[1] = newStorage();
      seen.push(await tabs[1].getMany([`a/${step}`]));
    }
    return seen;
  }, steps);

  expect(seen).toEqual(expected);
});

it('notices that another tab has emptied a folder and filled it again', async () => {
  const page = await openStoragePage();

  const values = await page.evaluate(async () => {
    const [first, second] = [newStorage(), newStorage()];
    const keys = Array.from({length: 20}, (_, index) => `queue/${index}`);
    await first.setMany(new Map(keys.map(key => [key, 'old'])));
    await second.removeMany(await second.keys('queue/'));
    await second.setMany(new Map(keys.map(key => [key, 'new'])));
    return first.getMany(['queue/0']);
  });

  expect(values).toEqual(['new']);
});

it('adds a key and gives it back without reading the rest of its folder', async () => {
  const page = await openStoragePage();

  const values = await page.evaluate(async () => {
    await newStorage().setMany(new Map([['feed/1', 'old']]));
    IDBObjectStore.prototype.getAll = () => {
      throw new Error('The folder was read.');
    };
    const storage = newStorage();
    await storage.setMany(new Map([['feed/2', 'new']]));
    return storage.getMany(['feed/2']);
  });

  expect(values).toEqual(['new']);
});

it('lists the keys under a prefix, but for those under the exception', async () => {
  const page = await openStoragePage();

  const keys = await page.evaluate(async () => {
    await newStorage().setMany(
      new Map(
        ['a/x', 'a/book/1', 'a/feed/1', 'ab/1', 'a'].map(key => [key, '']),
      ),
    );
    return newStorage().keys('a/', 'a/feed/');
  });

  expect(keys.sort()).toEqual(['a/book/1', 'a/x']);
});

it('keeps none of a write that fails part of the way', async () => {
  const page = await openStoragePage();

  const values = await page.evaluate(async () => {
    const storage = newStorage();
    await storage.setMany(new Map([['book/1', 'old']]));
    const write = new Map(
      Object.entries({'book/1': 'new', 'queue/1': Symbol('cannot be stored')}),
    );
    return storage
      .setMany(write)
      .catch(() => storage.getMany([...write.keys()]));
  });

  expect(values).toEqual(['old', null]);
});
