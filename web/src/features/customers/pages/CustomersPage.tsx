import {useBook} from '@ustapad/core/hooks/useBook';
import {FileSpreadsheet, Plus, Users} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {addCustomer} from '@/store/dialog.store';
import {TermOfferNotice} from '@components/customers/TermOfferNotice';
import {TableCard} from '@components/table/TableCard';
import {Button, buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Page} from '@components/ui/Page';
import {ConflictNotices} from '../components/list/ConflictNotices';
import {CustomerTable} from '../components/list/CustomerTable';
import {SetUpCard} from '../components/list/SetUpCard';
import {TodayLine} from '../components/list/TodayLine';
import {TotalsCard} from '../components/list/TotalsCard';
import {UnconfirmedEmailNotice} from '../components/list/UnconfirmedEmailNotice';

export function CustomersPage(): ReactNode {
  const {t} = useTranslation();
  const hasCustomers = useBook(book => book.customers.length > 0);
  const actions = (
    <>
      <Link to="/settings/import" className={buttonClass()}>
        <FileSpreadsheet size={16} />
        {t('web.import')}
      </Link>
      <Button variant="primary" icon={Plus} onClick={() => addCustomer()}>
        {t('customers.add')}
      </Button>
    </>
  );

  return (
    <Page title={t('common.tabs.customers')} actions={hasCustomers && actions}>
      <div className="contents print:hidden">
        <ConflictNotices />
        <UnconfirmedEmailNotice />
        <SetUpCard />
        <TermOfferNotice place="customers" />
      </div>
      {hasCustomers ? (
        <>
          <div className="contents print:hidden">
            <TotalsCard />
            <TodayLine />
          </div>
          <TableCard>
            <CustomerTable />
          </TableCard>
        </>
      ) : (
        <div className="card">
          <EmptyState
            icon={Users}
            title={t('customers.empty.title')}
            message={t('customers.empty.message')}>
            {actions}
          </EmptyState>
        </div>
      )}
    </Page>
  );
}
