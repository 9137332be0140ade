import {renderHook} from '@ustapad/dev/client/renderHook';
import {enterCustomer, enterJob} from '@ustapad/dev/client/testEntries';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {expect, it} from 'vitest';

import {composeMessage} from '../../documents/messages/message';
import {useLinkedText} from './useLinkedText';

async function aDraft(body) {
  const team = await startTeam();
  const phone = await team.addPhone();
  const customerId = await enterCustomer(phone);
  await enterJob(phone, {customerId, description: 'New boiler'});
  const ledger = phone.shown.ledgers.get(customerId);
  const draft = composeMessage({id: '', name: '', body}, ledger, phone.shown);
  const hook = await renderHook(phone, useLinkedText);
  return {
    team,
    phone,
    customerId,
    send: () => hook.current(customerId, draft.text),
  };
}

it('sends a link to a page with the job that was only just entered', async () => {
  const {send} = await aDraft('{link}');

  const page = await fetch((await send()).text);

  expect(await page.text()).toContain('New boiler');
});

it('makes no link for a message that has none', async () => {
  const {phone, customerId, send} = await aDraft('Hello');

  await send();

  expect(await phone.account.api.statementLinkStatus(customerId)).toEqual({
    expiresAt: null,
  });
});

it('sends the message without its link when the server is out of reach', async () => {
  const {team, send} = await aDraft('Hello\nYour statement: {link}\nThanks');
  team.server.setConditions({offline: true});

  expect(await send()).toEqual({text: 'Hello\nThanks', lacksLink: true});
});
