import {database} from '@ustapad/dev/phone/fakes/asyncStorage';

import {createStorage} from './storage.adapter';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@ustapad/dev/phone/fakes/asyncStorage'),
);

function entries(count, value = 'paid') {
  return new Map(
    Array.from({length: count}, (_, index) => [`job/${index}`, value]),
  );
}

beforeEach(() => {
  database.rows.clear();
  database.writesUntilFull = Infinity;
});

it('gives values in the order asked, with null for a missing one', async () => {
  const storage = createStorage();
  await storage.setMany(new Map(Object.entries({a: '1', b: '2'})));

  expect(await storage.getMany(['b', 'c', 'a'])).toEqual(['2', null, '1']);
});

it('lists only the keys under a prefix', async () => {
  const storage = createStorage();
  await storage.setMany(new Map(Object.entries({'a/1': '', 'b/1': ''})));

  expect(await storage.keys('a/')).toEqual(['a/1']);
});

it('keeps a write of more keys and text than Android takes at once', async () => {
  const storage = createStorage();
  const note = '🔧'.repeat(400);
  const written = entries(5000, note);
  await storage.setMany(written);

  expect(new Set(await storage.getMany([...written.keys()]))).toEqual(
    new Set([note]),
  );
});

it('leaves nothing behind when a large write is removed again', async () => {
  const storage = createStorage();
  await storage.setMany(entries(5000));
  await storage.removeMany([...entries(5000).keys()]);

  expect(database.rows.size).toBe(0);
});

it('stores none of a large write that is refused', async () => {
  database.writesUntilFull = 0;

  await expect(createStorage().setMany(entries(5000))).rejects.toThrow('full');
  expect(database.rows.size).toBe(0);
});

it.each([1, 2, 6])(
  'has all of a large write after a restart, though it stopped at transaction %i',
  async writes => {
    const storage = createStorage();
    database.writesUntilFull = writes;
    await storage.setMany(entries(5000));
    await expect(storage.keys('job/')).rejects.toThrow('full');
    database.writesUntilFull = Infinity;

    expect(await createStorage().keys('job/')).toHaveLength(5000);
  },
);

it('lets a small write win over the large one made just before it', async () => {
  const storage = createStorage();
  await Promise.all([
    storage.setMany(entries(5000, 'old')),
    storage.setMany(entries(1, 'new')),
  ]);

  expect(await createStorage().getMany(['job/0'])).toEqual(['new']);
});
