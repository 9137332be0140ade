import {useState, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useKeyboardTop} from './keyboardTop.store';

interface KeyboardFrameProps {
  /** The room that the content leaves for the home bar, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

/**
 * Fills the window and gives way to the keyboard. Android draws edge to edge
 * and no longer resizes the window, so both platforms pad. Not a
 * `KeyboardAvoidingView`, which misses a keyboard that is already open.
 */
export function KeyboardFrame({
  bottomInset,
  children,
}: KeyboardFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);

  return (
    <View
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      style={{
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: Math.max(height - keyboardTop - bottomInset, 0),
      }}>
      {children}
    </View>
  );
}
