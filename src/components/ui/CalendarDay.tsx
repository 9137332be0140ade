import type {Day} from '@ustapad/core/domain/records/fields';
import {partsOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {Fragment, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';

import {CalendarDot, type DayDot} from './CalendarDot';
import {Text} from './Text';

interface CalendarDayProps {
  day: Day;
  isSelected: boolean;
  isInPeriod: boolean;
  isDisabled: boolean;
  /** An empty list still keeps room for the dots. Leave it out to keep none. */
  dots?: readonly DayDot[];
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
  const dotLabels = dots?.map(dot => dot.label) ?? [];
  const restingTone = isToday || isInPeriod ? 'brand' : 'ink';
  const restingGround = isInPeriod ? 'bg-brand-tint' : 'bg-card';

  return (
    <Pressable
      role="button"
      aria-label={[format.longDay(day), ...dotLabels].join(', ')}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(day)}
      className={`h-11 items-center self-stretch p-px active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}>
      <View
        className={`w-full max-w-11 flex-1 items-center justify-center rounded-control border ${isSelected ? 'bg-brand' : restingGround} ${isToday ? 'border-brand' : 'border-card'}`}>
        <Text
          tone={isSelected ? 'inverse' : restingTone}
          weight={isSelected || isToday ? 'bold' : 'regular'}
          maxFontSizeMultiplier={1.3}>
          {partsOf(day).date}
        </Text>
        {dots && (
          <View className="h-3 flex-row items-center gap-0.5">
            {dots.map(dot => (
              <Fragment key={dot.label}>
                <CalendarDot
                  {...dot}
                  tone={isSelected ? 'inverse' : dot.tone}
                />
                {dot.count !== undefined && (
                  <Text
                    variant="caption"
                    tone={isSelected ? 'inverse' : 'brand'}
                    weight="semibold"
                    maxFontSizeMultiplier={1}
                    style={{lineHeight: 12}}>
                    {dot.count}
                  </Text>
                )}
              </Fragment>
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
