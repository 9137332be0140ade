import {partsOf} from '@ustapad/core/domain/days';
import type {Day} from '@ustapad/core/domain/fields';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {CalendarDot, type DayDot} from './CalendarDot';
import {Text} from './Text';

interface CalendarDayProps {
  day: Day;
  isSelected: boolean;
  isInPeriod: boolean;
  isDisabled: boolean;
  dots: readonly DayDot[];
  onPress: (day: Day) => void;
}

export function CalendarDay({
  day,
  isSelected,
  isInPeriod,
  isDisabled,
  dots,
  onPress,
}: CalendarDayProps): ReactNode {
  const format = useFormat();
  const isToday = useBook(book => book.today === day);
  const restingTone = isToday || isInPeriod ? 'brand' : 'ink';
  const restingGround = isInPeriod ? 'bg-brand-tint' : 'bg-card';

  return (
    <Pressable
      role="button"
      aria-label={[format.longDay(day), ...dots.map(dot => dot.label)].join(
        ', ',
      )}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(day)}
      className={`h-11 items-center self-stretch active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}>
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border ${isSelected ? 'bg-brand' : restingGround} ${isToday ? 'border-brand' : 'border-card'}`}>
        <Text
          tone={isSelected ? 'white' : restingTone}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}>
          {partsOf(day).date}
        </Text>
      </View>
      <View className="mt-px flex-row gap-0.5">
        {dots.map(dot => (
          <CalendarDot key={dot.label} {...dot} />
        ))}
      </View>
    </Pressable>
  );
}
