import {useFormat} from '@ustapad/core/hooks/useFormat';
import {useState, type ReactNode} from 'react';
import {View} from 'react-native';

import {AXIS_SECTIONS, axisStep} from '../chartAxis';
import {MonthBars} from './MonthBars';
import type {MonthChoice} from './monthChoice';
import {MonthColumn} from './MonthColumn';

const AXIS_CHARACTER_WIDTH = 6.5;
const AXIS_GAP = 8;

/** The bars are too thin to tap or to label, so they lie over a column for each month. */
export function MonthChart({
  months,
  selected,
  onSelect,
}: MonthChoice): ReactNode {
  const format = useFormat();
  const [plotWidth, setPlotWidth] = useState(0);
  const step = axisStep(
    Math.max(...months.flatMap(({billed, collected}) => [billed, collected])),
  );
  const axisLabels = Array.from({length: AXIS_SECTIONS + 1}, (_, line) =>
    format.compactMoney(line * step),
  );
  const axisWidth =
    Math.max(...axisLabels.map(label => label.length)) * AXIS_CHARACTER_WIDTH +
    AXIS_GAP;

  return (
    <View className="ml-2 mr-card mt-1">
      <View
        className="h-40 flex-row"
        style={{marginLeft: axisWidth}}
        onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
        {months.map((report, index) => (
          <MonthColumn
            key={report.month}
            report={report}
            selected={index === selected}
            // Twelve names do not fit across a phone.
            showsName={(index - selected) % 2 === 0}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
      {plotWidth > 0 && (
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
          <MonthBars
            months={months}
            width={plotWidth}
            axis={{step, labels: axisLabels, width: axisWidth}}
          />
        </View>
      )}
    </View>
  );
}
