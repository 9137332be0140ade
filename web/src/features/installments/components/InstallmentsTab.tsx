import {progressOfPlans} from '@ustapad/core/domain/installments/planProgress';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useBook} from '@ustapad/core/hooks/useBook';
import {CalendarRange} from 'lucide-react';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {openDialog} from '@/store/dialog.store';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {InstallmentsTable} from './InstallmentsTable';
import {PlanSummary} from './PlanSummary';

export function InstallmentsTab({ledger}: {ledger: Ledger}): ReactNode {
  const {t} = useTranslation();
  const today = useBook(book => book.today);
  const plans = useMemo(() => progressOfPlans(ledger, today), [ledger, today]);
  const customerId = ledger.customer.id;

  if (plans.length === 0) {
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

  return (
    <div className="divide-y">
      {plans.map(progress => (
        <section key={progress.plan.id}>
          <PlanSummary progress={progress} />
          {progress.status !== 'cancelled' && (
            <InstallmentsTable progress={progress} />
          )}
        </section>
      ))}
    </div>
  );
}
