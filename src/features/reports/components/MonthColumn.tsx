import type {MonthReport} from '@ustapad/core/domain/reports/reports';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';

import {Text} from '@components/ui';
import {SERIES} from '../series';

interface MonthColumnProps {
  report: MonthReport;
  selected: boolean;
  showsName: boolean;
  onPress: () => void;
}

export function MonthColumn({
  report,
  selected,
  showsName,
  onPress,
}: MonthColumnProps): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const figures = SERIES.map(
    ({figure}) => `${t(`reports.${figure}`)} ${format.money(report[figure])}`,
  );

  return (
    <Pressable
      role="button"
      aria-label={[format.month(report.month), ...figures].join(', ')}
      aria-selected={selected}
      onPress={() => onPress()}
      className="flex-1 items-center pb-5">
      {selected && (
        <View className="flex-1 self-stretch rounded-md bg-brand/10" />
      )}
      {showsName && (
        <Text
          variant="caption"
          tone={selected ? 'brand' : 'muted'}
          weight={selected ? 'bold' : 'regular'}
          allowFontScaling={false}
          className="absolute bottom-0 w-10 text-center">
          {format.shortMonth(report.month)}
        </Text>
      )}
    </Pressable>
  );
}
