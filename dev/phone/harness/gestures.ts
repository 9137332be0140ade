import {configure, fireEvent, waitFor} from '@testing-library/react-native';

import type {Queries} from './desk';

// Long enough for a slow machine. Only a failing test waits this long.
configure({asyncUtilTimeout: 30_000});

type Match = string | RegExp;
type Element = ReturnType<Queries['getByText']>;

const CONTROL_ROLES = /^(button|tab|checkbox|radio|switch|link)$/;

/** What a user does. Each step first waits for its target to appear. */
export interface Gestures {
  /** Taps the one enabled control with this label or text. */
  press(name: Match, role?: Match): Promise<void>;
  /** Replaces the text of the field with this label. */
  fill(label: Match, text: string): Promise<void>;
  see(text: Match): Promise<Element[]>;
  /** Waits until the text is gone. */
  seeNo(text: Match): Promise<void>;
}

export function gesturesOn(queries: Queries): Gestures {
  return {
    async press(name, role = CONTROL_ROLES) {
      fireEvent.press(await queries.findByRole(role, {name, disabled: false}));
    },
    async fill(label, text) {
      fireEvent.changeText(await queries.findByLabelText(label), text);
    },
    see: text => queries.findAllByText(text),
    seeNo: text =>
      waitFor(() => expect(queries.queryAllByText(text).length).toBe(0)),
  };
}
