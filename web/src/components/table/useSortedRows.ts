import {
  sortRows,
  type SortDirection,
} from '@ustapad/core/domain/tables/sortRows';
import type {TableField} from '@ustapad/core/domain/tables/tableField';
import {useLanguage} from '@ustapad/core/hooks/useSession';
import {useMemo} from 'react';

import {useQueryParams} from '@/hooks/useQueryParams';
import type {Sorting} from './ColumnHead';

const OPPOSITE = {ascending: 'descending', descending: 'ascending'} as const;

export type SortableField<Row> = TableField<Row> & {
  /** Without it, text starts from A, and the rest from the largest or latest. */
  firstDirection?: SortDirection;
};

export interface SortedRows<Row> {
  rows: readonly Row[];
  fields: readonly TableField<Row>[];
  /** False once the user has chosen another order than the rows came in. */
  isInGivenOrder: boolean;
  sortingBy(fieldId: string): Sorting;
}

function firstDirectionOf<Row>(field?: SortableField<Row>): SortDirection {
  return (
    field?.firstDirection ??
    (field?.type === 'text' ? 'ascending' : 'descending')
  );
}

/** Sorts as the address says. The given rows must be in the order of the first field. */
export function useSortedRows<Row>(
  given: readonly Row[],
  fields: readonly SortableField<Row>[],
): SortedRows<Row> {
  const language = useLanguage();
  const [params, update] = useQueryParams();
  const [first, ...others] = fields;
  const chosen = others.find(({id}) => id === params.get('sort'));
  const current = chosen ?? first;
  const isReversed = params.has('reversed');
  const direction = isReversed
    ? OPPOSITE[firstDirectionOf(current)]
    : firstDirectionOf(current);

  const rows = useMemo(() => {
    if (chosen) return sortRows(given, chosen, direction, language);
    return isReversed ? [...given].reverse() : given;
  }, [chosen, direction, given, isReversed, language]);

  // A third click restores the given order, whose own column a narrow screen may hide.
  function toggle(fieldId: string): void {
    if (fieldId !== current?.id) update({sort: fieldId, reversed: null});
    else if (isReversed) update({sort: null, reversed: null});
    else update({reversed: '1'});
  }

  return {
    rows,
    fields,
    isInGivenOrder: !chosen && !isReversed,
    sortingBy: fieldId => ({
      direction: fieldId === current?.id ? direction : 'none',
      toggle: () => toggle(fieldId),
    }),
  };
}
