import {SearchX} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {PeriodInAddress} from '@/hooks/usePeriodParams';
import {useQueryParams} from '@/hooks/useQueryParams';
import {useSearchText} from '@/hooks/useSearchText';
import {SelectChip} from '@components/filters/Chip';
import {PeriodFilter} from '@components/filters/PeriodFilter';
import {SearchBox} from '@components/filters/SearchBox';
import {Button} from '@components/ui/Button';
import {EmptyState} from '@components/ui/EmptyState';
import {Toolbar} from './TableCard';
import {chosenOption, type RowFilter} from './useTable';

export interface TableFiltersProps {
  search: {label: string; shortcut?: string};
  filters: readonly RowFilter<never>[];
  dates?: PeriodInAddress;
  /** The page's own controls. */
  children?: ReactNode;
}

export function TableFilters({
  search,
  filters,
  dates,
  children,
}: TableFiltersProps): ReactNode {
  const [params, update] = useQueryParams();
  const [text, setText] = useSearchText();
  return (
    <Toolbar>
      <SearchBox {...search} value={text} onSearch={setText} />
      {filters.map(filter => (
        <SelectChip
          key={filter.param}
          {...filter}
          value={chosenOption(filter, params)?.id ?? null}
          onChange={id => update({[filter.param]: id})}
        />
      ))}
      {children}
      {dates && (
        <div className="w-full">
          <PeriodFilter choice={dates.choice} onChoose={dates.choose} />
        </div>
      )}
    </Toolbar>
  );
}

export function NoMatch({
  filters,
  dates,
}: Pick<TableFiltersProps, 'filters' | 'dates'>): ReactNode {
  const {t} = useTranslation();
  const [, update] = useQueryParams();
  const noFilters = Object.fromEntries(filters.map(({param}) => [param, null]));
  return (
    <EmptyState
      icon={SearchX}
      title={t('common.nothingFound')}
      message={t('customers.noMatch.message')}>
      {dates?.period && (
        <Button onClick={() => dates.choose('all')}>
          {t('web.table.searchAllTime')}
        </Button>
      )}
      <Button onClick={() => update({...noFilters, q: null})}>
        {t('common.clearFilters')}
      </Button>
    </EmptyState>
  );
}
