import type {Day} from '@ustapad/core/domain/records/fields';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {nearDayName} from '@ustapad/core/i18n/dayText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {SectionTitle} from '@components/ui';

export function DayTitle({day, today}: {day: Day; today: Day}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <View className="py-2">
      <SectionTitle>
        {nearDayName(day, today, t) ?? format.longDay(day)}
      </SectionTitle>
    </View>
  );
}
