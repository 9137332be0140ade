import {enterCustomer} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {labelCustomers} from './labelCustomers';
import {saveLabel} from './labels';

/** Ali is in Homes and has the tag Boiler. Cem has neither. */
async function aliAndCem() {
  const phone = await (await startTeam()).addPhone();
  const {db} = phone.account;
  const {platform} = phone.device;
  const [homes, shops, boiler] = [
    platform.newId(),
    platform.newId(),
    platform.newId(),
  ];
  await saveLabel(db, 'groups', homes, {name: 'Homes', color: 'teal'});
  await saveLabel(db, 'groups', shops, {name: 'Shops', color: 'pink'});
  await saveLabel(db, 'tags', boiler, {name: 'Boiler'});
  const ids = [
    await enterCustomer(phone, {name: 'Ali', groupId: homes, tagIds: [boiler]}),
    await enterCustomer(phone, {name: 'Cem'}),
  ];
  const customers = () => ids.map(id => phone.shown.records.customers.get(id));
  return {db, ids, homes, shops, boiler, customers};
}

it('moves them all to a group', async () => {
  const {db, ids, shops, customers} = await aliAndCem();

  await labelCustomers(db, ids, {groupId: shops});

  expect(customers()).toMatchObject([{groupId: shops}, {groupId: shops}]);
});

it('gives each their own group back on Undo', async () => {
  const {db, ids, homes, shops, customers} = await aliAndCem();
  const {undo} = await labelCustomers(db, ids, {groupId: shops});

  await undo();

  expect(customers()).toMatchObject([{groupId: homes}, {groupId: null}]);
});

it('gives nobody a tag twice', async () => {
  const {db, ids, boiler, customers} = await aliAndCem();

  await labelCustomers(db, ids, {tagId: boiler, isOn: true});

  expect(customers()).toMatchObject([{tagIds: [boiler]}, {tagIds: [boiler]}]);
});

it('leaves a tag with whoever had it before, on Undo', async () => {
  const {db, ids, boiler, customers} = await aliAndCem();
  const {undo} = await labelCustomers(db, ids, {tagId: boiler, isOn: true});

  await undo();

  expect(customers()).toMatchObject([{tagIds: [boiler]}, {tagIds: []}]);
});
