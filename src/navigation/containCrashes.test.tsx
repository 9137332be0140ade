import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

function BrokenScreen() {
  throw new Error('A fault in one screen');
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
});

it('shows a way back from a screen that has crashed', async () => {
  const screen = await openScreen(BrokenScreen);
  await screen.see('This screen could not be shown');

  await screen.press('Back');

  await screen.see('The previous screen');
});

it('records the crash in the error log', async () => {
  const screen = await openScreen(BrokenScreen);
  await screen.see('This screen could not be shown');

  expect(await screen.phone.client.errorLog.toText()).toMatch(
    /screen: Error\n +at BrokenScreen/,
  );
});
