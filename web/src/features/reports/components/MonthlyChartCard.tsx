import type {MonthReport} from '@ustapad/core/domain/reports/reports';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {cssColor} from '@ustapad/core/theme/tailwindTheme';
import {fontSize, radius} from '@ustapad/core/theme/tokens';
import {ChartColumn} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Bar, BarChart, CartesianGrid, Tooltip, XAxis, YAxis} from 'recharts';

import {ColorDot} from '@components/ui/Pill';
import {SectionCard} from '@components/ui/SectionCard';

const SERIES = [
  {key: 'billed', color: cssColor('brand')},
  {key: 'collected', color: cssColor('paid')},
] as const;
const AXIS = {
  axisLine: false,
  tickLine: false,
  tick: {fill: cssColor('muted'), fontSize: fontSize.caption},
};

export function MonthlyChartCard({months}: {months: MonthReport[]}): ReactNode {
  const {t} = useTranslation();
  const hasFigures = months.some(
    ({billed, collected}) => billed !== 0 || collected !== 0,
  );
  const legend = (
    <ul className="flex gap-4 text-muted">
      {SERIES.map(({key, color}) => (
        <li key={key} className="flex items-center gap-1.5">
          <ColorDot color={color} />
          {t(`reports.${key}`)}
        </li>
      ))}
    </ul>
  );

  return (
    <SectionCard title={t('reports.chart')} action={hasFigures && legend}>
      {hasFigures ? (
        <Chart months={months} />
      ) : (
        <p className="flex items-center justify-center gap-2 py-12 text-muted">
          <ChartColumn size={18} />
          {t('reports.chartEmpty')}
        </p>
      )}
    </SectionCard>
  );
}

function Chart({months}: {months: MonthReport[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <BarChart
      responsive
      width="100%"
      height={250}
      data={months}
      barGap={3}
      barCategoryGap="24%"
      aria-label={t('reports.chart')}>
      <CartesianGrid vertical={false} stroke={cssColor('border')} />
      <XAxis {...AXIS} dataKey="month" tickFormatter={format.shortMonth} />
      <YAxis
        {...AXIS}
        width="auto"
        niceTicks="snap125"
        tickFormatter={format.compactMoney}
      />
      <Tooltip
        cursor={{fill: cssColor('shade'), stroke: 'none'}}
        isAnimationActive={false}
        contentStyle={{
          backgroundColor: cssColor('card'),
          borderRadius: radius.control,
          borderColor: cssColor('border'),
        }}
        labelFormatter={month => format.month(String(month))}
        formatter={amount => format.money(Number(amount))}
      />
      {SERIES.map(({key, color}) => (
        <Bar
          key={key}
          dataKey={key}
          name={t(`reports.${key}`)}
          fill={color}
          maxBarSize={22}
          radius={[4, 4, 0, 0]}
          isAnimationActive={false}
        />
      ))}
    </BarChart>
  );
}
