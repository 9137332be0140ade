import {aReminder} from '@ustapad/dev/builders/aReminder';
import {aTemplate} from '@ustapad/dev/builders/records';
import {
  enterCustomer,
  goOffline,
  rename,
  syncAll,
} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, expect, it} from 'vitest';

import {READY_TEMPLATE_IDS} from '../../../domain/messages/templates';
import {noteMessageOpened} from './noteMessageOpened';

let team;
let van;
let customerId;
beforeEach(async () => {
  team = await startTeam();
  van = await team.addPhone();
  customerId = await enterCustomer(van, {name: 'Oya'}, 30_000);
});

it('does not count thanks as a reminder', async () => {
  const thanks = aTemplate({id: READY_TEMPLATE_IDS.thanks});

  await noteMessageOpened(van.account.db, customerId, thanks, 'whatsapp');

  expect(van.shown.ledgers.get(customerId).lastRemindedAt).toBeNull();
});

it('tells another phone the channel, and keeps what that phone changed offline', async () => {
  const office = await team.addPhone();
  await syncAll(van, office);
  goOffline(van, office);
  await rename(office, customerId, 'Oya Er');

  await noteMessageOpened(van.account.db, customerId, aReminder(), 'sms');

  await syncAll(van, office);
  expect(office.shown.customers).toMatchObject([
    {name: 'Oya Er', lastChannel: 'sms'},
  ]);
});
