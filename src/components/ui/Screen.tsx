import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {use, type ReactNode} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {KeyboardFrame} from './KeyboardFrame';
import {useHasOverlay} from './OverlayHost';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
import {ScrollBody} from './ScrollBody';
import {SnackbarOutlet} from './SnackbarOutlet';

const FAB_CLEARANCE = 76;

export interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  /** Turn off for a `List`, which scrolls and pads by itself. */
  scroll?: boolean;
  /** Buttons pinned under the content, above the keyboard. */
  footer?: ReactNode;
  fab?: ReactNode;
}

/** A page with its header, clear of the system bars and the keyboard. */
export function Screen({
  children,
  scroll = true,
  footer,
  fab,
  ...header
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();

  return (
    <KeyboardFrame bottomInset={hasTabBar ? 0 : insets.bottom}>
      <View className="flex-1 bg-page" style={{paddingTop: insets.top}}>
        <ScreenHeader {...header} />
        {scroll ? (
          <ScrollBody
            className={`gap-gap px-page pt-1 ${fab ? 'pb-24' : 'pb-page'}`}>
            {children}
          </ScrollBody>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {fab ? (
          <View className="absolute bottom-card right-page">{fab}</View>
        ) : null}
        {isFocused && !hasOverlay && (
          <SnackbarOutlet bottom={fab ? FAB_CLEARANCE : 0} />
        )}
      </View>
      {footer ? (
        <View className="gap-2 border-t border-border bg-card px-page py-gap">
          {footer}
        </View>
      ) : null}
      {!hasTabBar && (
        <View
          className={footer ? 'bg-card' : 'bg-page'}
          style={{height: insets.bottom}}
        />
      )}
    </KeyboardFrame>
  );
}
