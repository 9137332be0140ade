import {
  enterCustomer,
  goOffline,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {recentlyDeleted} from '../../../domain/deletion/recentlyDeleted';
import {deleteRecord, restoreRecord} from '../deletion/deletion';
import {addLabel, saveLabel, type LabelCollection} from './labels';

/** "Çam" was deleted, and another was made afterwards. */
async function withASuccessor(collection: LabelCollection, name: string) {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const {platform} = phone.device;
  const [oldId, newId] = [platform.newId(), platform.newId()];
  await saveLabel(db, collection, oldId, {name: 'Çam', color: 'teal'});
  await deleteRecord(db, collection, oldId);
  await saveLabel(db, collection, newId, {name, color: 'teal'});
  const bringBack = () => restoreRecord(db, collection, oldId);
  return {phone, oldId, newId, bringBack};
}

it('brings "Çam" back beside "Cam"', async () => {
  const {phone, bringBack} = await withASuccessor('tags', 'Cam');

  await bringBack();

  expect(phone.shown.tags.map(({name}) => name).sort()).toEqual(['Cam', 'Çam']);
});

it.each(['groups', 'tags'] as const)(
  'never makes two %s of one name',
  async collection => {
    const {phone, bringBack} = await withASuccessor(collection, 'ÇAM');

    await bringBack();

    expect(phone.shown[collection]).toMatchObject([{name: 'ÇAM'}]);
  },
);

it("moves a group's customers to its namesake", async () => {
  const {phone, oldId, newId, bringBack} = await withASuccessor(
    'groups',
    'çam',
  );
  await enterCustomer(phone, {groupId: oldId});

  await bringBack();

  expect(phone.shown.customers).toMatchObject([{groupId: newId}]);
});

it("gives a tag's customers its namesake, once each", async () => {
  const {phone, oldId, newId, bringBack} = await withASuccessor('tags', 'çam');
  await enterCustomer(phone, {tagIds: [oldId]});
  await enterCustomer(phone, {tagIds: [oldId, newId]});

  await bringBack();

  expect(phone.shown.customers).toMatchObject([
    {tagIds: [newId]},
    {tagIds: [newId]},
  ]);
});

it('lists a tag with a namesake as deleted until its customers have moved', async () => {
  const {phone, oldId, bringBack} = await withASuccessor('tags', 'çam');
  await enterCustomer(phone, {tagIds: [oldId]});
  expect(recentlyDeleted(phone.shown)).toMatchObject([{hasNamesake: true}]);

  await bringBack();

  expect(recentlyDeleted(phone.shown)).toEqual([]);
});

it.each(['groups', 'tags'] as const)(
  'makes one of the %s that two offline phones add under one name',
  async collection => {
    const {addPhone} = await startTeam();
    const [van, office] = [await addPhone(), await addPhone()];
    goOffline(van);
    await addLabel(van.account.db, collection, {name: 'VIP', color: '#0F766E'});
    await addLabel(office.account.db, collection, {
      name: 'vip',
      color: '#1D4ED8',
    });

    await syncAll(van, office);

    expect(van.shown[collection]).toHaveLength(1);
    expect(office.shown[collection]).toEqual(van.shown[collection]);
  },
);

it('adds a new tag under the name that another once had', async () => {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const boiler = {name: 'Boiler', color: 'teal'};
  await saveLabel(db, 'tags', await addLabel(db, 'tags', boiler), {
    name: 'Gas',
  });

  await addLabel(db, 'tags', boiler);

  expect(phone.shown.tags.map(({name}) => name).sort()).toEqual([
    'Boiler',
    'Gas',
  ]);
});
