import {AppError} from '@ustapad/core/data/AppError';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {Button, Screen} from '@components/ui';
import {useAction} from './useAction';

function openWithAction(action, outcome) {
  return openScreen(function Deleting({navigation}) {
    const {run} = useAction();
    async function runAndLeave() {
      if (await run(action, outcome)) navigation.goBack();
    }
    return (
      <Screen>
        <Button label="Delete" onPress={runAndLeave} />
      </Screen>
    );
  });
}

it('offers Undo after the screen that ran the action has gone', async () => {
  const undo = jest.fn();
  const screen = await openWithAction(async () => 'an id', {
    done: 'Deleted',
    undo,
  });
  await screen.press('Delete');
  await screen.see('The previous screen');

  await screen.press('Undo');

  await screen.see('Undone');
  expect(undo).toHaveBeenCalledWith('an id');
});

it('names what Undo has undone', async () => {
  const screen = await openWithAction(async () => undefined, {
    done: {message: 'Deleted', about: 'Ada Brook'},
    undo: async () => undefined,
  });
  await screen.press('Delete');
  await screen.see('The previous screen');

  await screen.press('Undo');

  await screen.see('Undone');
  await screen.see('Ada Brook');
});

it('says why an action failed', async () => {
  const screen = await openWithAction(() =>
    Promise.reject(new AppError('offline')),
  );

  await screen.press('Delete');

  await screen.see(/The server cannot be reached/);
});

it('ignores a second tap while the action runs', async () => {
  const neverEnding = jest.fn(() => new Promise(() => undefined));
  const screen = await openWithAction(neverEnding);

  await screen.press('Delete');
  await screen.press('Delete');

  expect(neverEnding).toHaveBeenCalledTimes(1);
});
