import {ACTIVITY_KINDS} from '@ustapad/core/domain/activity/activityFeed';
import {useActivityFeed} from '@ustapad/core/hooks/activity/useActivityFeed';
import {History, SearchX} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Link} from 'react-router';

import {usePeriodParams} from '@/hooks/usePeriodParams';
import {oneOf, useQueryParams} from '@/hooks/useQueryParams';
import {SelectChip} from '@components/filters/Chip';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {TableCard, Toolbar} from '@components/table/TableCard';
import {buttonClass} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Loaded} from '@components/ui/Loaded';
import {Page} from '@components/ui/Page';
import {FeedTable} from '../components/FeedTable';

export function ActivityPage(): ReactNode {
  const {t} = useTranslation();
  const feed = useActivityFeed();
  const [params, update] = useQueryParams();
  const {choice, period, choose} = usePeriodParams('all');
  const kind = oneOf(ACTIVITY_KINDS, params.get('type'));
  const kinds = ACTIVITY_KINDS.map(id => ({
    id,
    name: t(`activity.kind.${id}`),
  }));

  return (
    <Page title={t('common.tabs.activity')}>
      <TableCard>
        <Toolbar>
          <div className="grow">
            <PeriodFilter choice={choice} onChoose={choose} />
          </div>
          <SelectChip
            label={t('activity.filter')}
            allLabel={t('web.allTypes')}
            options={kinds}
            value={kind}
            onChange={type => update({type})}
          />
        </Toolbar>
        <Loaded query={feed}>
          {all => (
            <FeedTable
              feed={all}
              filter={{kind, period}}
              empty={all.length === 0 ? <NoActivity /> : <NoMatch />}
            />
          )}
        </Loaded>
      </TableCard>
    </Page>
  );
}

function NoActivity(): ReactNode {
  const {t} = useTranslation();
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

function NoMatch(): ReactNode {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('activity.noMatch.title')}
      message={t('activity.noMatch.message')}>
      <Link to="/activity" className={buttonClass()}>
        {t('common.clearFilters')}
      </Link>
    </EmptyState>
  );
}
