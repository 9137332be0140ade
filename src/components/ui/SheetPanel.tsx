import {radius, spacing} from '@ustapad/core/theme/tokens';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useColors} from '@theme/useColors';
import {IconButton} from './IconButton';
import {Text} from './Text';

const CLOSING_DRAG = 80;
const SLIDE = {duration: 220};
const PANEL = {
  flexShrink: 1,
  marginTop: spacing.page,
  borderTopLeftRadius: radius.sheet,
  borderTopRightRadius: radius.sheet,
};

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet's panel: it slides in, and is dragged away by its handle. */
export function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const colors = useColors();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue(useWindowDimensions().height / 2);
  const slide = useAnimatedStyle(() => ({
    transform: [{translateY: drop.get()}],
  }));
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetY: 8,
    onUpdate: event => drop.set(Math.max(event.translationY, 0)),
    onDeactivate: event => {
      if (event.translationY > CLOSING_DRAG) onClose();
      drop.set(withTiming(0, SLIDE));
    },
  });

  useEffect(() => drop.set(withTiming(0, SLIDE)), [drop]);

  return (
    <Animated.View
      role="dialog"
      style={[
        PANEL,
        {backgroundColor: colors.card, paddingBottom: insets.bottom},
        slide,
      ]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false} className="pb-1 pl-page pr-2.5 pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-border" />
          <View className="flex-row items-center">
            <Text
              role="heading"
              variant="section"
              numberOfLines={2}
              className="flex-1">
              {title}
            </Text>
            <IconButton
              icon="close"
              tone="muted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}
