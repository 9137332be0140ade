import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

import {ClearSnackbar} from './ClearSnackbar';
import {Overlay} from './Overlay';
import {SheetPanel} from './SheetPanel';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /**
   * Mounted only while the sheet shows. Keep typed text in a form field or in
   * state inside it: a value from outside arrives late and moves the cursor.
   */
  children: ReactNode;
  /** A form's buttons, pinned under the content, above the keyboard. */
  footer?: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
}

export function BottomSheet({
  visible,
  title,
  onClose,
  children,
  footer,
  flush = false,
}: BottomSheetProps): ReactNode {
  if (!visible) return null;
  return (
    <Overlay placement="bottom" onClose={onClose}>
      <SheetPanel title={title} onClose={onClose}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerClassName={
            flush ? 'px-1 pb-gap' : 'gap-card px-page pb-card'
          }>
          {children}
        </ScrollView>
        {footer ? (
          <View className="gap-2 px-page pb-gap pt-1">
            <ClearSnackbar />
            {footer}
          </View>
        ) : null}
      </SheetPanel>
    </Overlay>
  );
}
