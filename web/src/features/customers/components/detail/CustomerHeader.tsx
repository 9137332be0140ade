import type {Customer} from '@ustapad/core/domain/records/records';
import {Wallet, Wrench} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {addEntryFor} from '@/store/dialog.store';
import {Avatar} from '@components/ui/Avatar';
import {Button} from '@components/ui/Button';
import {CustomerLabels} from '../BalanceStatus';

export function CustomerHeader({customer}: {customer: Customer}): ReactNode {
  const {t} = useTranslation();
  return (
    <div className="flex flex-wrap items-center gap-4">
      <Avatar isLarge name={customer.name} />
      <div className="min-w-0 flex-1 basis-56">
        <h1 className="text-section md:text-title font-bold leading-tight tracking-tight">
          {customer.name}
        </h1>
        <div className="mt-1.5 flex flex-wrap gap-1 empty:hidden">
          <CustomerLabels customer={customer} />
        </div>
      </div>
      <div className="flex gap-2 *:grow max-sm:w-full print:hidden">
        <Button icon={Wrench} onClick={() => addEntryFor('job', customer.id)}>
          {t('jobs.add')}
        </Button>
        <Button
          variant="primary"
          icon={Wallet}
          onClick={() => addEntryFor('payment', customer.id)}>
          {t('payments.add')}
        </Button>
      </div>
    </div>
  );
}
