import {spacing} from '@ustapad/core/theme/tokens';
import {useCallback, useRef, type ReactNode} from 'react';
import {
  ScrollView,
  useWindowDimensions,
  View,
  type LayoutRectangle,
  type ScrollViewInstance,
} from 'react-native';

import {ScrollToChip} from './useKeptInSight';

interface ChipRowProps {
  children: ReactNode;
  /** Goes on to more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** Sits inside the page's side padding, and scrolls out to the screen's edges. */
export function ChipRow({children, wrap = false}: ChipRowProps): ReactNode {
  if (wrap)
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return <ScrollingRow>{children}</ScrollingRow>;
}

function ScrollingRow({children}: {children: ReactNode}): ReactNode {
  const {width} = useWindowDimensions();
  const row = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);

  const scrollToChip = useCallback(
    (chip: LayoutRectangle) => {
      const chipEnd = chip.x + chip.width;
      if (chip.x < offset.current)
        row.current?.scrollTo({x: chip.x - spacing.page});
      else if (chipEnd > offset.current + width)
        row.current?.scrollTo({x: chipEnd + spacing.page - width});
    },
    [width],
  );

  return (
    <View className="-mx-page">
      <ScrollView
        ref={row}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({nativeEvent}) => {
          offset.current = nativeEvent.contentOffset.x;
        }}
        contentContainerClassName="gap-2 px-page">
        <ScrollToChip value={scrollToChip}>{children}</ScrollToChip>
      </ScrollView>
    </View>
  );
}
