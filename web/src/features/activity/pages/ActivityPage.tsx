import {useActivityFeed} from '@ustapad/core/hooks/activity/useActivityFeed';
import {useBook} from '@ustapad/core/hooks/useBook';
import {History} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {TableCard} from '@components/table/TableCard';
import {buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Loaded} from '@components/ui/Loaded';
import {Page} from '@components/ui/Page';
import {FeedTable} from '../components/FeedTable';

export function ActivityPage(): ReactNode {
  const {t} = useTranslation();
  const dates = usePeriodParams('thisMonth');
  const feed = useActivityFeed({kind: null, period: dates.period});
  return (
    <Page title={t('common.tabs.activity')}>
      <TableCard>
        <Loaded query={feed}>
          {lines => (
            <FeedTable lines={lines} dates={dates} empty={<NoActivity />} />
          )}
        </Loaded>
      </TableCard>
    </Page>
  );
}

function NoActivity(): ReactNode {
  const {t} = useTranslation();
  const hasCustomers = useBook(book => book.customers.length > 0);
  if (hasCustomers)
    return (
      <EmptyState
        icon={History}
        title={t('web.activity.none')}
        message={t('web.activity.noneHint')}
      />
    );
  return (
    <EmptyState
      icon={History}
      title={t('activity.empty.title')}
      message={t('activity.empty.message')}>
      <Link to="/customers" className={buttonClass()}>
        {t('activity.empty.action')}
      </Link>
    </EmptyState>
  );
}
