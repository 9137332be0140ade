import type {Money} from '@ustapad/core/domain/records/fields';
import type {MonthReport} from '@ustapad/core/domain/reports/reports';
import type {ReactNode} from 'react';
import {useWindowDimensions} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';

import {toneColor} from '@theme/tones';
import {useColors} from '@theme/useColors';
import {AXIS_SECTIONS} from '../chartAxis';
import {SERIES} from '../series';

const PLOT_HEIGHT = 128;
const BAR_SHARE_OF_MONTH = 0.34;
const GAP_IN_MONTH = 1;
const AXIS_FONT_SIZE = 11;

interface MonthBarsProps {
  months: MonthReport[];
  width: number;
  axis: {step: Money; labels: string[]; width: number};
}

export function MonthBars({months, width, axis}: MonthBarsProps): ReactNode {
  const colors = useColors();
  const {fontScale} = useWindowDimensions();
  const monthWidth = width / months.length;
  const barWidth = monthWidth * BAR_SHARE_OF_MONTH;
  const gapBetweenMonths = monthWidth - 2 * barWidth - GAP_IN_MONTH;
  const bars = months.flatMap(report =>
    SERIES.map(({figure, tone}, position) => ({
      // A month of more refunds than payments has no bar; its figure says so.
      value: Math.max(report[figure], 0),
      frontColor: toneColor(tone, colors),
      spacing: position === 0 ? GAP_IN_MONTH : gapBetweenMonths,
    })),
  );

  return (
    <BarChart
      disablePress
      disableScroll
      data={bars}
      width={width}
      height={PLOT_HEIGHT}
      barWidth={barWidth}
      barBorderTopLeftRadius={2}
      barBorderTopRightRadius={2}
      initialSpacing={gapBetweenMonths / 2}
      endSpacing={0}
      maxValue={axis.step * AXIS_SECTIONS}
      noOfSections={AXIS_SECTIONS}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.border}
      yAxisThickness={0}
      yAxisLabelTexts={axis.labels}
      yAxisLabelWidth={axis.width}
      // The axis has a fixed width, so large system text would cut its figures short.
      yAxisTextStyle={{
        color: colors.muted,
        fontSize: AXIS_FONT_SIZE / fontScale,
      }}
    />
  );
}
