import type {Day} from '@ustapad/core/domain/records/fields';
import {weekdayOf} from '@ustapad/core/domain/values/days';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Text} from '@components/ui';

interface DayHeadingProps {
  day: Day;
  action: ReactNode;
}

export function DayHeading({day, action}: DayHeadingProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useBook(book => book.today);
  const names = [
    nearDayName(day, today, t),
    format.weekdayNames[weekdayOf(day)],
  ];

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-1">
      <View accessible role="heading">
        <Text variant="section">{format.day(day)}</Text>
        <Text variant="caption">{names.filter(Boolean).join(' · ')}</Text>
      </View>
      {action}
    </View>
  );
}
