import type {Day} from '@ustapad/core/domain/records/fields';
import {addDays, addMonths} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EveryTapCounts} from './DoubleTapGuard';
import {IconButton} from './IconButton';
import {Text} from './Text';

const STEPS = {
  month: {
    previous: 'common.previousMonth',
    next: 'common.nextMonth',
    add: addMonths,
  },
  week: {
    previous: 'calendar.previousWeek',
    next: 'calendar.nextWeek',
    add: (day: Day, weeks: number) => addDays(day, 7 * weeks),
  },
} as const;

interface CalendarHeaderProps {
  /** Any day of the month to name. */
  day: Day;
  /** How far an arrow goes. */
  step: keyof typeof STEPS;
  onStep: (day: Day) => void;
}

export function CalendarHeader({
  day,
  step,
  onStep,
}: CalendarHeaderProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {previous, next, add} = STEPS[step];
  const {shortWeekdayNames: names, firstWeekday} = format;
  const weekdays = [
    ...names.slice(firstWeekday),
    ...names.slice(0, firstWeekday),
  ];

  return (
    <View>
      <EveryTapCounts className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t(previous)}
          onPress={() => onStep(add(day, -1))}
        />
        <Text role="heading" weight="semibold" className="flex-1 text-center">
          {format.month(day)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t(next)}
          onPress={() => onStep(add(day, 1))}
        />
      </EveryTapCounts>
      <View aria-hidden className="flex-row pb-1.5">
        {weekdays.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center">
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}
