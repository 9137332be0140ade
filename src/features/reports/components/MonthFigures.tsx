import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {EveryTapCounts, Amount, IconButton, Text} from '@components/ui';
import {toneColor} from '@theme/tones';
import {useColors} from '@theme/useColors';
import {SERIES} from '../series';
import type {MonthChoice} from './monthChoice';

/** The chart's legend, with the selected month's exact amounts. */
export function MonthFigures({
  months,
  selected,
  onSelect,
}: MonthChoice): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const report = months[selected];
  if (!report) return null;

  return (
    <EveryTapCounts className="mx-2 mt-2 flex-row items-center rounded-control bg-page py-2">
      <IconButton
        icon="chevron-left"
        label={t('common.previousMonth')}
        disabled={selected === 0}
        onPress={() => onSelect(selected - 1)}
      />
      <View accessible className="flex-1 gap-0.5">
        <Text
          variant="secondary"
          tone="ink"
          weight="semibold"
          className="text-center">
          {format.month(report.month)}
        </Text>
        {SERIES.map(({figure, tone}) => (
          <View
            key={figure}
            className="flex-row flex-wrap items-center gap-x-1.5">
            <View
              className="h-2.5 w-2.5 rounded-sm"
              style={{backgroundColor: toneColor(tone, colors)}}
            />
            <Text variant="secondary" className="grow">
              {t(`reports.${figure}`)}
            </Text>
            <Amount variant="secondary" tone="ink" value={report[figure]} />
          </View>
        ))}
      </View>
      <IconButton
        icon="chevron-right"
        label={t('common.nextMonth')}
        disabled={selected === months.length - 1}
        onPress={() => onSelect(selected + 1)}
      />
    </EveryTapCounts>
  );
}
