import {launchApp} from '@ustapad/dev/phone/harness/launchApp';
import {launchSettings} from '@ustapad/dev/phone/harness/launchSettings';

it('shows an answer once its topic is unfolded', async () => {
  const app = await launchSettings('Help');
  expect(app.queryByText(/to correct or delete it/)).toBeNull();

  await app.press('Fixing a mistake');

  expect(await app.findByText(/to correct or delete it/)).toBeOnTheScreen();
});

it('writes to the operator after a restart with no connection', async () => {
  const before = await launchSettings('Help');
  await before.findByText('support@example.com');
  await before.server.setConditions({offline: true});
  const app = await before.restart();

  await app.press('Settings');
  await app.press('Write to us');

  expect(app.services.links.opened).toEqual(['mailto:support@example.com']);
});

it('opens the privacy policy from Settings', async () => {
  const app = await launchSettings('Privacy policy');

  expect(app.services.links.opened).toEqual([
    `${app.server.url}/privacy?lang=en`,
  ]);
});

it("opens the privacy policy from Sign-in, in the app's language", async () => {
  const app = await launchApp({signedOut: true, language: 'tr'});

  await app.press('Gizlilik politikası', 'link');

  expect(app.services.links.opened).toEqual([
    `${app.server.url}/privacy?lang=tr`,
  ]);
});
