import type {ReactNode} from 'react';
import {FAB} from 'react-native-paper';

import type {Action} from './action';

/** Goes in a `Screen`'s `fab`. The label is for screen readers. */
export function Fab({icon = 'plus', label, onPress}: Action): ReactNode {
  return (
    <FAB icon={icon} accessibilityLabel={label} onPress={() => onPress()} />
  );
}
