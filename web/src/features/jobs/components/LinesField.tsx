import type {JobForm} from '@ustapad/core/forms/ledger/useJobForm';
import {useJobLines} from '@ustapad/core/forms/ledger/useJobLines';
import {ListPlus} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';
import {LineFields} from './LineFields';

export function LinesField({job}: {job: JobForm}): ReactNode {
  const {t} = useTranslation();
  const {rows, add, total, difference} = useJobLines(job);
  const hasLines = rows.length > 0;

  return (
    <div className="space-y-3">
      {rows.map(row => (
        <LineFields key={row.id} form={job.form} row={row} />
      ))}
      <div className="flex flex-wrap items-center justify-between gap-2">
        <Button isSmall icon={ListPlus} disabled={!add} onClick={add}>
          {t(hasLines ? 'jobs.lines.add' : 'jobs.lines.addFirst')}
        </Button>
        {hasLines && (
          <p className="font-semibold tabular-nums">
            {t('jobs.lines.total', {total})}
          </p>
        )}
      </div>
      {difference && (
        <Notice
          kind="info"
          actions={
            <Button isSmall onClick={difference.settle}>
              {difference.label}
            </Button>
          }>
          {difference.message}
        </Notice>
      )}
    </div>
  );
}
