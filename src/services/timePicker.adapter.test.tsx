import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {openScreen} from '@ustapad/dev/phone/harness/openScreen';
import {Platform} from 'react-native';

import {TimePicker} from './timePicker.adapter';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'Wheel',
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

const props = {
  value: '09:30',
  locale: 'en',
  is24Hour: true,
  confirmLabel: 'Done',
  cancelLabel: 'Cancel',
  onPick: jest.fn(),
  onCancel: jest.fn(),
};
const MINUTE = 60_000;
const minutesAfter = (date, minutes) =>
  new Date(date.getTime() + minutes * MINUTE);

beforeEach(() => jest.clearAllMocks());

it('on iOS gives the time on the wheel once it is confirmed', async () => {
  const app = await openScreen(() => <TimePicker {...props} />);
  const done = await app.findByRole('button', {name: 'Done'});
  const wheel = screen.UNSAFE_getByType('Wheel');
  fireEvent(wheel, 'valueChange', {}, minutesAfter(wheel.props.value, 45));
  fireEvent.press(done);

  expect(props.onPick.mock.calls).toEqual([['10:15']]);
});

describe('on Android', () => {
  const open = jest.mocked(DateTimePickerAndroid.open);

  beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));
  afterAll(() => jest.restoreAllMocks());

  it('gives the time on the clock', () => {
    render(<TimePicker {...props} />);
    const [{value, onValueChange}] = open.mock.lastCall;
    onValueChange({}, minutesAfter(value, 45));

    expect(props.onPick).toHaveBeenCalledWith('10:15');
  });

  it('reports dismissing as cancelling', () => {
    render(<TimePicker {...props} />);
    const [{onDismiss}] = open.mock.lastCall;
    onDismiss();

    expect(props.onCancel).toHaveBeenCalled();
  });

  it('leaves the clock alone when the form redraws', () => {
    render(<TimePicker {...props} />);
    screen.rerender(<TimePicker {...props} onPick={jest.fn()} />);

    expect(open).toHaveBeenCalledTimes(1);
  });
});
