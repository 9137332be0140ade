import {NavigationContext} from '@react-navigation/native';
import {
  use,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  type ReactNode,
} from 'react';
import {BackHandler, Keyboard, Pressable, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {Portal} from 'react-native-paper';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useIsTopOverlay} from '@/providers/OverlayHost';
import {SnackbarOutlet} from './SnackbarOutlet';

const FADE_MS = 150;

interface OverlayProps {
  placement: 'bottom' | 'center';
  onClose: () => void;
  children: ReactNode;
}

/** Dims the app. Closes on a tap outside, on Back, and when its screen is left. */
export function Overlay({
  placement,
  onClose,
  children,
}: OverlayProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTop = useIsTopOverlay();
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);

  useEffect(() => screen?.addListener('blur', () => close()), [screen]);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    return () => listener.remove();
  }, []);
  // Before the portal mounts, so that a field inside it can take the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(FADE_MS)}
        exiting={FadeOut.duration(FADE_MS)}
        style={StyleSheet.absoluteFill}>
        <View
          aria-hidden={!isTop}
          // Without this, changing `aria-hidden` re-parents the native views and a field loses its focus.
          collapsable={false}
          onAccessibilityEscape={onClose}
          className="flex-1 bg-scrim/60">
          <KeyboardAvoidingView
            behavior="padding"
            // The keyboard may cover the room that a sheet leaves for the home bar.
            keyboardVerticalOffset={-insets.bottom}
            style={{
              flex: 1,
              paddingLeft: insets.left,
              paddingRight: insets.right,
            }}>
            <View
              className={`flex-1 ${placement === 'bottom' ? 'justify-end' : 'justify-center'}`}
              style={{paddingTop: insets.top}}>
              <Pressable
                aria-hidden
                onPress={() => onClose()}
                style={StyleSheet.absoluteFill}
              />
              {children}
              {isTop && <SnackbarOutlet top={insets.top} />}
            </View>
          </KeyboardAvoidingView>
        </View>
      </Animated.View>
    </Portal>
  );
}
