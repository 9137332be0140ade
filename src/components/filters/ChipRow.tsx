import type {ReactNode} from 'react';
import {ScrollView, View} from 'react-native';

interface ChipRowProps {
  children: ReactNode;
  /** Goes on to more lines instead of scrolling sideways. */
  wrap?: boolean;
}

/** Sits inside the page's side padding, and scrolls out to the screen's edges. */
export function ChipRow({children, wrap = false}: ChipRowProps): ReactNode {
  if (wrap)
    return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <View className="-mx-page">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-page">
        {children}
      </ScrollView>
    </View>
  );
}
