import {
  ACTIVITY_KINDS,
  type ActivityKind,
} from '@ustapad/core/domain/activity/activityFeed';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChipRow, FilterChip, PeriodPicker} from '@components/filters';

export interface Filters {
  kind: ActivityKind | null;
  period: PeriodChoice;
}

export const NO_FILTERS: Filters = {kind: null, period: 'all'};

interface FeedFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function FeedFilters({filters, onChange}: FeedFiltersProps): ReactNode {
  const {t} = useTranslation();
  return (
    <>
      <ChipRow>
        {[null, ...ACTIVITY_KINDS].map(kind => (
          <FilterChip
            key={kind ?? 'all'}
            role="radio"
            label={kind ? t(`activity.kind.${kind}`) : t('common.all')}
            selected={kind === filters.kind}
            onPress={() => onChange({...filters, kind})}
          />
        ))}
      </ChipRow>
      <PeriodPicker
        offersAllTime
        value={filters.period}
        onChange={period => onChange({...filters, period})}
      />
    </>
  );
}
