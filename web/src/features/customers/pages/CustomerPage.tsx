import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {UserX} from 'lucide-react';
import {Suspense, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link, useParams} from 'react-router';

import {oneOf, useQueryParams} from '@/hooks/useQueryParams';
import {TableCard} from '@components/table/TableCard';
import {buttonClass} from '@components/ui/Button';
import {EmptyState, Loading} from '@components/ui/EmptyState';
import {Page, TabTitle} from '@components/ui/Page';
import {TabLink} from '@components/ui/TabLink';
import {BalanceCard} from '../components/detail/BalanceCard';
import {CustomerActions} from '../components/detail/CustomerActions';
import {CustomerHeader} from '../components/detail/CustomerHeader';
import {DetailsCard} from '../components/detail/DetailsCard';
import {VisitsCard} from '../components/detail/VisitsCard';

const TABS = ['jobs', 'payments', 'installments'] as const;

interface CustomerPageProps {
  /** The tabs belong to other features, so the routes pass them in. */
  tabs: Record<(typeof TABS)[number], ComponentType<{ledger: Ledger}>>;
}

export function CustomerPage({tabs}: CustomerPageProps): ReactNode {
  const {t} = useTranslation();
  const ledger = useLedger(useParams().id ?? '');
  const [params] = useQueryParams();
  const currentTab = oneOf(TABS, params.get('tab')) ?? 'jobs';
  const Tab = tabs[currentTab];

  if (!ledger) return <CustomerGone />;
  return (
    <div className="flex flex-col gap-4">
      {/* The title leaves out the name, which would stay in the browser's history after signing out. */}
      <TabTitle title={t('customers.one')} />
      <CustomerHeader customer={ledger.customer} />
      <CustomerActions ledger={ledger} />
      <div className="grid grid-cols-1 items-start gap-4 xl:grid-cols-[320px_minmax(0,1fr)]">
        <div className="grid grid-cols-1 gap-4 md:grid-cols-2 xl:grid-cols-1">
          <BalanceCard ledger={ledger} />
          <DetailsCard ledger={ledger} />
          <VisitsCard ledger={ledger} />
        </div>
        <TableCard>
          <nav
            aria-label={t('web.entries')}
            className="flex overflow-x-auto border-b px-2">
            {TABS.map(tab => (
              <TabLink
                key={tab}
                replace
                to={`?tab=${tab}`}
                isCurrent={tab === currentTab}>
                {t(`customers.tabs.${tab}`)}
              </TabLink>
            ))}
          </nav>
          <Suspense fallback={<Loading />}>
            <Tab ledger={ledger} />
          </Suspense>
        </TableCard>
      </div>
    </div>
  );
}

function CustomerGone(): ReactNode {
  const {t} = useTranslation();
  return (
    <Page title={t('customers.one')}>
      <div className="card">
        <EmptyState
          icon={UserX}
          title={t('customers.gone.title')}
          message={t('customers.gone.message')}>
          <Link to="/customers" className={buttonClass('primary')}>
            {t('customers.gone.back')}
          </Link>
          <Link to="/settings/deleted" className={buttonClass()}>
            {t('settings.recentlyDeleted')}
          </Link>
        </EmptyState>
      </div>
    </Page>
  );
}
