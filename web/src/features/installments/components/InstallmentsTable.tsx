import type {InstallmentRow} from '@ustapad/core/domain/installments/installments';
import type {PlanProgress} from '@ustapad/core/domain/installments/planProgress';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeInstallment} from '@ustapad/core/i18n/planText';
import {INSTALLMENT_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Amount} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {DataTable} from '@components/table/DataTable';
import {Button} from '@components/ui/Button';
import {Pill} from '@components/ui/Pill';

export function InstallmentsTable({
  progress,
}: {
  progress: PlanProgress;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {customerId, count} = progress.plan;

  const columns: Column<InstallmentRow>[] = [
    {
      title: t('installments.one'),
      className: 'w-28 tabular-nums text-muted max-md:hidden',
      cell: ({seq}) => `${seq} / ${count}`,
    },
    {
      title: t('jobs.field.dueDate'),
      className: 'max-md:pl-card',
      cell: row => (
        <>
          {format.day(row.dueDate)}
          <div className="md:hidden">
            <Status row={row} />
          </div>
        </>
      ),
    },
    {
      title: t('web.status'),
      className: 'max-md:hidden',
      cell: row => <Status row={row} />,
    },
    {
      title: t('jobs.field.amount'),
      className: 'text-right',
      cell: row => <RowAmount row={row} />,
    },
    {
      title: t('web.actions'),
      hidesTitle: true,
      className: 'w-28 text-right md:w-32',
      cell: ({id, owed}) =>
        owed > 0 && (
          <Button
            isSmall
            onClick={() =>
              openDialog({type: 'payment', customerId, installmentId: id})
            }>
            {t('installments.markPaid')}
          </Button>
        ),
    },
  ];
  return (
    <DataTable
      label={t('customers.tabs.installments')}
      columns={columns}
      rows={progress.rows}
      keyOf={({id}) => id}
    />
  );
}

function Status({row: {shownAs}}: {row: InstallmentRow}): ReactNode {
  const {t} = useTranslation();
  return (
    <Pill tone={INSTALLMENT_TONES[shownAs]}>
      {t(`terms.installmentStatus.${shownAs}`)}
    </Pill>
  );
}

function RowAmount({row}: {row: InstallmentRow}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <div className="flex flex-col items-end">
      <Amount value={row.amount} />
      <span className="text-caption text-muted">
        {describeInstallment(row, t, format)}
      </span>
    </div>
  );
}
