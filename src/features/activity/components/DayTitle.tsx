import type {Day} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import {describeTakings} from '@ustapad/core/i18n/takingsText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useBookWhileFocused} from '@/hooks/useBookWhileFocused';
import {SectionTitle, Text} from '@components/ui';

export function DayTitle({day}: {day: Day}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const book = useBookWhileFocused();
  const {totals, parts} = describeTakings(day, book, t, format);
  return (
    <View className="py-2">
      <SectionTitle>
        {nearDayName(day, book.today, t) ?? format.longDay(day)}
      </SectionTitle>
      <View className="flex-row flex-wrap gap-x-gap">
        {totals.map(total => (
          <Text key={total} variant="secondary" tone="ink" weight="medium">
            {total}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-gap">
        {parts.map(part => (
          <Text key={part} variant="caption">
            {part}
          </Text>
        ))}
      </View>
    </View>
  );
}
