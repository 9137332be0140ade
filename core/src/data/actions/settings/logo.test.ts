import {renderHook} from '@ustapad/dev/client/renderHook';
import {
  enterCustomer,
  enterPayment,
  goOffline,
} from '@ustapad/dev/client/testEntries';
import {aJpegUri} from '@ustapad/dev/client/testPhoto';
import {startTeam} from '@ustapad/dev/client/testTeam';
import {beforeEach, expect, it} from 'vitest';

import {useReceipt} from '../../../hooks/ledger/useDocuments';
import {removeLogo, setLogo} from './logo';

const AN_IMAGE = 'src="data:image/jpeg';

let office, van;
beforeEach(async () => {
  const team = await startTeam();
  office = await team.addPhone();
  van = await team.addPhone();
  await setLogo(office.account, await aJpegUri());
});

async function offlineReceiptOn(phone) {
  goOffline(phone);
  const customerId = await enterCustomer(phone);
  const paymentId = await enterPayment(phone, {customerId});
  const makeReceipt = await renderHook(phone, useReceipt);
  return (await makeReceipt.current(paymentId)).html;
}

it('reaches another phone by itself, which then prints it offline', async () => {
  await expect
    .poll(() => van.sync().then(() => van.account.photos.logo()))
    .not.toBeNull();

  expect(await offlineReceiptOn(van)).toContain(AN_IMAGE);
});

it('leaves the documents once it is removed', async () => {
  await removeLogo(office.account);

  expect(await offlineReceiptOn(office)).not.toContain(AN_IMAGE);
});

it('comes back when its removal is undone', async () => {
  const undo = await removeLogo(office.account);

  await undo();

  expect(await offlineReceiptOn(office)).toContain(AN_IMAGE);
});
