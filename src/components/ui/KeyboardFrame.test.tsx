import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {DeviceEventEmitter} from 'react-native';

import {KeyboardFrame} from './KeyboardFrame';

const WINDOW_HEIGHT = 800;

function openFrame(bottomInset = 0) {
  render(<KeyboardFrame bottomInset={bottomInset}>{null}</KeyboardFrame>);
  fireEvent(screen.root, 'layout', {
    nativeEvent: {layout: {height: WINDOW_HEIGHT}},
  });
}

function setKeyboardHeight(height: number) {
  const event = height > 0 ? 'keyboardWillShow' : 'keyboardWillHide';
  const endCoordinates = {screenY: WINDOW_HEIGHT - height};
  act(() => DeviceEventEmitter.emit(event, {endCoordinates}));
}

beforeEach(() => setKeyboardHeight(0));

it('gives way to the keyboard', () => {
  openFrame();

  setKeyboardHeight(300);

  expect(screen.root).toHaveStyle({paddingBottom: 300});
});

it('gives way to a keyboard that the screen before it left open', () => {
  setKeyboardHeight(300);

  openFrame();

  expect(screen.root).toHaveStyle({paddingBottom: 300});
});

it("lets the keyboard cover the home bar's room", () => {
  openFrame(34);

  setKeyboardHeight(300);

  expect(screen.root).toHaveStyle({paddingBottom: 266});
});

it('takes the room back when the keyboard closes', () => {
  openFrame();
  setKeyboardHeight(300);

  setKeyboardHeight(0);

  expect(screen.root).toHaveStyle({paddingBottom: 0});
});
