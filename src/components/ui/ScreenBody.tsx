import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';

/** Room under the cursor for the rest of its field, and the field's error or suggestions. */
const FIELD_MARGIN = 64;

interface ScreenBodyProps {
  scroll: boolean;
  /** The footer rides on the keyboard, so it hides this much more of the body. */
  footerHeight: number;
  /** Of the tab bar or the home bar, which the keyboard covers first. */
  barHeight: number;
  hasFab: boolean;
  children: ReactNode;
}

/** Keeps a screen's content in reach while the keyboard is open. */
export function ScreenBody({
  scroll,
  footerHeight,
  barHeight,
  hasFab,
  children,
}: ScreenBodyProps): ReactNode {
  if (!scroll)
    return (
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={footerHeight}
        style={{flex: 1}}>
        {children}
      </KeyboardAvoidingView>
    );
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MARGIN}
      extraKeyboardSpace={-barHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{flexGrow: 1}}>
      <View
        className={`grow gap-gap px-page pt-1 ${hasFab ? 'pb-24' : 'pb-page'}`}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
