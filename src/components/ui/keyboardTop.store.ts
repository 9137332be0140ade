import {Keyboard, Platform, type KeyboardEvent} from 'react-native';
import {create} from 'zustand';

const CLOSED = Infinity;

/** How far down the window the keyboard begins. */
export const useKeyboardTop = create<number>(() => CLOSED);

function moveTo(top: number, event: KeyboardEvent): void {
  if (top === useKeyboardTop.getState()) return;
  Keyboard.scheduleLayoutAnimation(event);
  useKeyboardTop.setState(top);
}

// Only iOS tells of the keyboard before it moves.
const [SHOW, HIDE] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

// With "Prefer Cross-Fade Transitions" on, iOS can report a top of zero.
Keyboard.addListener(SHOW, event =>
  moveTo(event.endCoordinates.screenY || CLOSED, event),
);
Keyboard.addListener(HIDE, event => moveTo(CLOSED, event));
