import type {InstallmentRow} from '@ustapad/core/domain/installments/installments';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {usePlan} from '@ustapad/core/hooks/installments/usePlan';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import {INSTALLMENT_TONES} from '@ustapad/core/theme/tones';
import {CalendarRange} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Amount} from '@components/table/cells';
import type {Column} from '@components/table/ColumnHead';
import {DataTable} from '@components/table/DataTable';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Pill} from '@components/ui/Pill';
import {PlanSummary} from './PlanSummary';

export function InstallmentsTab({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const view = usePlan(ledger);
  const customerId = ledger.customer.id;

  if (!view) {
    return (
      <EmptyState
        icon={CalendarRange}
        title={t('installments.empty.title')}
        message={t('installments.empty.message')}>
        <Button onClick={() => openDialog({type: 'plan', customerId})}>
          {t('installments.newPlan')}
        </Button>
      </EmptyState>
    );
  }

  const columns: Column<InstallmentRow>[] = [
    {
      title: t('installments.one'),
      className: 'w-28 tabular-nums text-muted max-md:hidden',
      cell: ({seq}) => `${seq} / ${view.plan.count}`,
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
            {t('installments.pay')}
          </Button>
        ),
    },
  ];
  return (
    <>
      <PlanSummary view={view} />
      <DataTable
        label={t('customers.tabs.installments')}
        columns={columns}
        rows={view.rows}
        keyOf={({id}) => id}
      />
    </>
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

function RowAmount({
  row: {amount, paidAmount},
}: {
  row: InstallmentRow;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    <div className="flex flex-col items-end">
      <Amount value={amount} />
      {paidAmount > 0 && paidAmount < amount && (
        <span className="text-caption text-muted">
          {t('installments.paidAmount', {amount: format.money(paidAmount)})}
        </span>
      )}
    </div>
  );
}
