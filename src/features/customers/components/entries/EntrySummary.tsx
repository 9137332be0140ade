import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {FigureRow, Text} from '@components/ui';

interface EntrySummaryProps {
  title: string;
  titleLines?: number;
  /** The amount, and whatever goes under it. */
  figures: ReactNode;
  /** The small print under the title. */
  children: ReactNode;
  onPress: () => void;
}

/** The part of a job's or payment's row that opens it. It fills the rest of a `flex-row`. */
export function EntrySummary({
  title,
  titleLines = 2,
  figures,
  children,
  onPress,
}: EntrySummaryProps): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-1 flex-row px-gap py-2 active:bg-brand-tint">
      <FigureRow
        align="top"
        figure={<View className="items-end">{figures}</View>}>
        <Text
          variant="secondary"
          tone="ink"
          weight="semibold"
          numberOfLines={titleLines}
          className="mt-0.5">
          {title}
        </Text>
        {children}
      </FigureRow>
    </Pressable>
  );
}
