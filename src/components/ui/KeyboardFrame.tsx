import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/**
 * Fills the window and gives way to the keyboard. Android draws edge to edge
 * and no longer resizes the window, so both platforms pad.
 */
export function KeyboardFrame({children}: {children: ReactNode}): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, which the content already clears.
      keyboardVerticalOffset={-insets.bottom}
      style={{flex: 1, paddingLeft: insets.left, paddingRight: insets.right}}>
      {children}
    </KeyboardAvoidingView>
  );
}
