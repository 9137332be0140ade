import {waitFor} from '@testing-library/react-native';
import {labelColors} from '@ustapad/core/theme/tokens';
import {aCustomer, aGroup, aTag} from '@ustapad/dev/builders/records';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

const shops = aGroup({name: 'Shops'});
const book = {
  groups: [shops],
  tags: [aTag({name: 'Boiler'})],
  customers: [aCustomer({name: 'Ada Brook', groupId: shops.id})],
};

let app;
beforeEach(async () => {
  app = await launchSettings('Groups and tags', {book});
});

it('creates a group', async () => {
  await app.press('New group');
  await app.fill('Name', 'Homes');

  await app.press('Save');

  await app.see('Homes');
});

it('renames and recolours a group on every device', async () => {
  await app.press('Shops');
  await app.fill('Name', 'Offices');
  await app.press('Pink');

  await app.press('Save');

  const other = await app.otherPhone();
  await waitFor(() =>
    expect(other.shown.groups).toMatchObject([
      {name: 'Offices', color: labelColors.pink},
    ]),
  );
});

it('refuses a second tag of the same name', async () => {
  await app.press('Tags');
  await app.press('New tag');
  await app.fill('Name', 'BOILER');

  await app.press('Save');

  await app.see(/already/);
  expect((await app.savedBook()).tags).toMatchObject([{name: 'Boiler'}]);
});

it("keeps a deleted group's customers", async () => {
  await app.press('Shops');

  await app.press('Delete');

  await app.see('No groups yet');
  await app.press('Back');
  await app.press('Customers');
  await app.see('Ada Brook');
});

it('brings a group back with its members on Undo', async () => {
  await app.press('Shops');
  await app.press('Delete');
  await app.see('No groups yet');

  await app.press('Undo');

  await app.see('1 customer');
});
