import type {ReactNode} from 'react';
import {KeyboardAvoidingView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

interface KeyboardFrameProps {
  /** The room that the content leaves for the home bar, which the keyboard may cover. */
  bottomInset: number;
  children: ReactNode;
}

/**
 * Fills the window and gives way to the keyboard. Android draws edge to edge
 * and no longer resizes the window, so both platforms pad.
 */
export function KeyboardFrame({
  bottomInset,
  children,
}: KeyboardFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{flex: 1, paddingLeft: insets.left, paddingRight: insets.right}}>
      {children}
    </KeyboardAvoidingView>
  );
}
