import {isDay} from '@ustapad/core/domain/records/fields';
import type {PeriodChoice} from '@ustapad/core/domain/values/periodChoice';
import {PERIOD_PRESETS, type Period} from '@ustapad/core/domain/values/periods';
import {usePeriod} from '@ustapad/core/hooks/usePeriod';
import {useMemo} from 'react';

import {oneOf, useQueryParams} from './useQueryParams';

export const NAMED_PERIODS = [...PERIOD_PRESETS, 'all'] as const;

export interface PeriodInAddress {
  choice: PeriodChoice;
  period: Period | null;
  choose(choice: PeriodChoice): void;
}

export function usePeriodParams(
  usual: (typeof NAMED_PERIODS)[number],
): PeriodInAddress {
  const [params, update] = useQueryParams();

  const from = params.get('from') ?? '';
  const to = params.get('to') ?? '';
  const named = oneOf(NAMED_PERIODS, params.get('period')) ?? usual;
  const choice = useMemo(
    () => (isDay(from) && isDay(to) ? {from, to} : named),
    [from, named, to],
  );

  function choose(next: PeriodChoice): void {
    if (typeof next === 'string') update({period: next, from: null, to: null});
    else update({period: null, ...next}, {replace: typeof choice !== 'string'});
  }

  return {
    choice,
    period: usePeriod(choice),
    choose,
  };
}
