import {saveCustomer} from '@ustapad/core/data/actions/customers/customers';

import {launchApp} from './launchApp';

it('keeps the first phone usable after a second has started', async () => {
  const first = await launchApp({signedOut: true});
  const second = await launchApp({signedOut: true});

  await first.press('Türkçe');

  await first.see('Giriş yap');
  await second.see('Sign in');
});

it("gives a second phone the first one's account", async () => {
  const first = await launchApp();
  const second = await launchApp({login: first.login});
  const {account, device} = await first.otherPhone();

  await saveCustomer(account.db, device.platform.newId(), {name: 'Maria'});

  await second.see('Maria');
});
