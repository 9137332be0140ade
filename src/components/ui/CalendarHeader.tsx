import type {Day} from '@ustapad/core/domain/records/fields';
import {addMonths} from '@ustapad/core/domain/values/days';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {IconButton} from './IconButton';
import {Text} from './Text';

export interface CalendarHeaderProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange: (month: Day) => void;
}

export function CalendarHeader({
  month,
  onMonthChange,
}: CalendarHeaderProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {shortWeekdayNames: names, firstWeekday} = format;
  const weekdays = [
    ...names.slice(firstWeekday),
    ...names.slice(0, firstWeekday),
  ];

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          icon="chevron-left"
          label={t('common.previousMonth')}
          onPress={() => onMonthChange(addMonths(month, -1))}
        />
        <Text role="heading" weight="semibold" className="flex-1 text-center">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('common.nextMonth')}
          onPress={() => onMonthChange(addMonths(month, 1))}
        />
      </View>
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
