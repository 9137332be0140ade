import type {InstallmentRow} from '@ustapad/core/domain/installments/installments';
import type {PlanProgress} from '@ustapad/core/domain/installments/planProgress';
import {sumOf} from '@ustapad/core/domain/values/money';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {describeInstallment} from '@ustapad/core/i18n/planText';
import {INSTALLMENT_TONES} from '@ustapad/core/theme/tones';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Amount} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {RecordTable} from '@components/table/RecordTable';
import {useSortedRows} from '@components/table/useSortedRows';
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
  const table = useSortedRows(progress.rows, [
    {
      id: 'due',
      title: t('jobs.field.dueDate'),
      type: 'day',
      firstDirection: 'ascending',
      value: row => row.dueDate,
    },
    {
      id: 'seq',
      title: t('installments.one'),
      type: 'number',
      value: row => row.seq,
    },
    {
      id: 'status',
      title: t('web.status'),
      type: 'text',
      value: row => t(`terms.installmentStatus.${row.shownAs}`),
    },
    {
      id: 'amount',
      title: t('jobs.field.amount'),
      type: 'money',
      value: row => row.amount,
    },
    {
      id: 'left',
      title: t('web.jobs.left'),
      type: 'money',
      value: row => row.owed,
    },
  ]);
  const left = sumOf(progress.rows.map(({owed}) => ({amount: owed})));

  const columns: Column<InstallmentRow>[] = [
    {
      title: t('installments.one'),
      className: 'w-28 tabular-nums text-muted max-md:hidden',
      cell: ({seq}) => `${seq} / ${count}`,
    },
    {
      title: t('jobs.field.dueDate'),
      sortBy: 'due',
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
      sortBy: 'status',
      className: 'max-md:hidden',
      cell: row => <Status row={row} />,
    },
    {
      title: t('jobs.field.amount'),
      sortBy: 'amount',
      className: 'text-right max-md:w-[max(7rem,var(--amount-width))]',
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
    <RecordTable
      label={t('customers.tabs.installments')}
      columns={columns}
      table={table}
      totals={[{label: t('web.jobs.left'), amount: left}]}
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
