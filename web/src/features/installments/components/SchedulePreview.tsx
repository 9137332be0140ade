import type {ScheduleRow} from '@ustapad/core/domain/installments/schedule';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Amount} from '@components/table/cells';

export function SchedulePreview({rows}: {rows: ScheduleRow[]}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <div className="rounded-card bg-page px-card py-1">
      <h3 className="py-2 font-semibold">{t('installments.preview')}</h3>
      {rows.length === 0 && (
        <p className="pb-2 text-muted">{t('installments.noPreview')}</p>
      )}
      <ol>
        {rows.map(({seq, dueDate, amount}) => (
          <li key={seq} className="flex gap-3 border-t py-2">
            <span className="w-5 tabular-nums text-muted">{seq}</span>
            <span className="flex-1">{format.day(dueDate)}</span>
            <Amount value={amount} />
          </li>
        ))}
      </ol>
    </div>
  );
}
