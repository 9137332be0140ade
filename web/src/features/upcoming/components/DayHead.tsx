import type {DayTotals} from '@ustapad/core/domain/visits/dayList';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

export function DayHead({totals}: {totals: DayTotals}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {done, visits, billed, collected, byDevice} = totals;
  const figures = [
    [t('dayList.head.done'), t('dayList.head.progress', {done, visits})],
    [t('dayList.head.billed'), format.money(billed)],
    [t('dayList.head.collected'), format.money(collected)],
    ...byDevice.map(({deviceName, amount}) => [
      deviceName || t('account.devices.unnamed'),
      format.money(amount),
    ]),
  ];
  return (
    <dl className="flex flex-wrap gap-x-6">
      {figures.map(([label, value]) => (
        <div key={label}>
          <dt className="text-caption text-muted">{label}</dt>
          <dd className="text-body font-semibold tabular-nums">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
