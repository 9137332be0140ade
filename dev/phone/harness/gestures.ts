import {configure, fireEvent, waitFor} from '@testing-library/react-native';

import type {Queries} from './desk';

// Long enough for a slow machine. Only a failing test waits this long.
configure({asyncUtilTimeout: 30_000});

type Match = string | RegExp;
type Element = ReturnType<Queries['getByText']>;

const CONTROL_ROLES = /^(button|tab|checkbox|radio|switch|link)$/;

/** Where on the glass a finger lands, and when. */
interface Touch {
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** What a user does. Each step first waits for its target to appear. */
export interface Gestures {
  /** Taps the one enabled control with this label or text. */
  press(name: Match, role?: Match): Promise<void>;
  /** As `press`, but the views around the control may take the touch first, as on a phone. */
  pressAt(name: Match, touch: Touch): Promise<void>;
  /** Replaces the text of the field with this label. */
  fill(label: Match, text: string): Promise<void>;
  see(text: Match): Promise<Element[]>;
  /** Waits until the text is gone. */
  seeNo(text: Match): Promise<void>;
}

/** Asks each native view, from the root down to this one. */
function isCaptured(view: Element, nativeEvent: Touch): boolean {
  if (view.parent && isCaptured(view.parent, nativeEvent)) return true;
  const {onStartShouldSetResponderCapture: captures} = view.props as {
    onStartShouldSetResponderCapture?: (event: {nativeEvent: Touch}) => boolean;
  };
  return typeof view.type === 'string' && captures?.({nativeEvent}) === true;
}

export function gesturesOn(queries: Queries): Gestures {
  return {
    async press(name, role = CONTROL_ROLES) {
      fireEvent.press(await queries.findByRole(role, {name, disabled: false}));
    },
    async pressAt(name, touch) {
      const control = await queries.findByRole(CONTROL_ROLES, {
        name,
        disabled: false,
      });
      if (!isCaptured(control, touch)) fireEvent.press(control);
    },
    async fill(label, text) {
      fireEvent.changeText(await queries.findByLabelText(label), text);
    },
    see: text => queries.findAllByText(text),
    seeNo: text =>
      waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
  };
}
