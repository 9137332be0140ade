import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {use, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useHasOverlay} from '@/providers/OverlayHost';
import {ScreenBody} from './ScreenBody';
import {ScreenHeader, type ScreenHeaderProps} from './ScreenHeader';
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
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const [footerHeight, setFooterHeight] = useState(0);
  // The keyboard covers the tab bar or the home bar before it pushes anything up.
  const barHeight = tabBarHeight ?? insets.bottom;

  return (
    <View
      className="flex-1 bg-page"
      style={{paddingLeft: insets.left, paddingRight: insets.right}}>
      <View className="flex-1" style={{paddingTop: insets.top}}>
        <ScreenHeader {...header} />
        <ScreenBody
          scroll={scroll}
          footerHeight={footer ? footerHeight : 0}
          barHeight={barHeight}
          hasFab={Boolean(fab)}>
          {children}
        </ScreenBody>
        <KeyboardStickyView
          offset={{opened: barHeight}}
          pointerEvents="box-none"
          style={StyleSheet.absoluteFill}>
          {fab ? (
            <View className="absolute bottom-card right-page">{fab}</View>
          ) : null}
          {isFocused && !hasOverlay && (
            <SnackbarOutlet bottom={fab ? FAB_CLEARANCE : 0} />
          )}
        </KeyboardStickyView>
      </View>
      {footer ? (
        <KeyboardStickyView
          offset={{opened: barHeight}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <View className="gap-2 border-t border-border bg-card px-page py-2">
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
      {tabBarHeight === undefined && (
        <View
          className={footer ? 'bg-card' : 'bg-page'}
          style={{height: insets.bottom}}
        />
      )}
    </View>
  );
}
