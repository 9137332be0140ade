import {fireEvent} from '@testing-library/react-native';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';

import {Button} from './Button';
import {CalendarHeader} from './CalendarHeader';
import {Screen} from './Screen';

const FIRST = {pageX: 300, pageY: 200, timestamp: 1000};
const AGAIN = {pageX: 304, pageY: 197, timestamp: 1180};

async function openControls() {
  const acted = jest.fn();
  const screen = await openScreen(() => (
    <Screen>
      <Button label="Remove one" onPress={acted} />
      <Button label="Remove two" onPress={acted} />
      <CalendarHeader day="2027-03-01" step="month" onStep={acted} />
    </Screen>
  ));
  return {screen, acted};
}

it.each([
  ['ignores a second tap on what slid under the finger', AGAIN, 1],
  ['takes a quick tap on the next row', {...AGAIN, pageY: 244}, 2],
  ['takes a later tap on the same spot', {...AGAIN, timestamp: 1600}, 2],
])('%s', async (_name, second, times) => {
  const {screen, acted} = await openControls();

  await screen.pressAt('Remove one', FIRST);
  await screen.pressAt('Remove two', second);

  expect(acted).toHaveBeenCalledTimes(times);
});

it('takes every tap on an arrow', async () => {
  const {screen, acted} = await openControls();

  await screen.pressAt('Next month', FIRST);
  await screen.pressAt('Next month', AGAIN);

  expect(acted).toHaveBeenCalledTimes(2);
});

it('does not take a swipe for the first of two taps', async () => {
  const {screen, acted} = await openControls();
  await screen.pressAt('Remove one', FIRST);
  fireEvent(screen.getByText('Remove one'), 'touchMove', {
    nativeEvent: {...FIRST, pageY: 80},
  });

  await screen.pressAt('Remove two', AGAIN);

  expect(acted).toHaveBeenCalledTimes(2);
});
