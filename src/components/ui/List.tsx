import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {spacing} from '@ustapad/core/theme/tokens';
import {
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {View} from 'react-native';

// The last row can scroll clear of a floating button or a snackbar.
const CONTENT = {
  paddingHorizontal: spacing.page,
  paddingTop: 4,
  paddingBottom: 96,
};

const SEPARATORS = {
  gap: (): ReactNode => <View className="h-gap" />,
  line: (): ReactNode => <View className="h-px bg-border" />,
  none: undefined,
};

interface ListProps<Item> extends FlashListProps<Item> {
  keyExtractor: (item: Item, index: number) => string;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  separator?: keyof typeof SEPARATORS;
  /** The list returns to its top when this changes: pass the filter or the sort. */
  resetKey?: unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/**
 * A list of any length, for a `Screen` with `scroll={false}`. Rows are
 * recycled, so keep their state, such as a selection, outside them.
 */
export function List<Item>({
  header,
  empty,
  separator = 'gap',
  resetKey,
  ref,
  ...props
}: ListProps<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const list = ref ?? ownRef;
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [list, resetKey]);

  return (
    <FlashList
      ref={list}
      // By default FlashList holds its position, which would hide a new first row above the screen.
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={CONTENT}
      ItemSeparatorComponent={SEPARATORS[separator]}
      ListHeaderComponent={
        header ? <View className="gap-gap pb-gap">{header}</View> : null
      }
      ListEmptyComponent={empty}
      {...props}
    />
  );
}
