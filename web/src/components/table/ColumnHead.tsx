import {clsx} from 'clsx';
import {ArrowDown, ArrowUp, ChevronsUpDown} from 'lucide-react';
import type {ReactNode} from 'react';

export const CELL =
  'border-b px-2 first:pl-card last:pr-card md:px-3 md:first:pl-page md:last:pr-page';
const SORT_ICONS = {
  ascending: ArrowUp,
  descending: ArrowDown,
  none: ChevronsUpDown,
};

export interface Sorting {
  direction: keyof typeof SORT_ICONS;
  toggle(): void;
}

export interface Column<Row> {
  title: string;
  /** The title is then for screen readers alone. */
  hidesTitle?: boolean;
  /** Drawn in the title's place. */
  head?: ReactNode;
  /** Width, alignment, and the screen widths at which the column shows. */
  className?: string;
  /** In a `RecordTable`, the id of the field that it sorts by. */
  sortBy?: string;
  sorting?: Sorting;
  cell(row: Row): ReactNode;
}

export function ColumnHead({
  title,
  hidesTitle,
  head,
  className,
  sorting,
}: Omit<Column<never>, 'cell'>): ReactNode {
  const SortIcon = SORT_ICONS[sorting?.direction ?? 'none'];
  return (
    <th
      scope="col"
      aria-sort={sorting?.direction}
      className={clsx(
        CELL,
        'sticky top-0 z-10 h-11 whitespace-nowrap bg-shade-faint text-left text-caption font-semibold text-muted print:static',
        className,
      )}>
      {sorting ? (
        <button
          type="button"
          onClick={sorting.toggle}
          className={clsx(
            'inline-flex h-9 items-center gap-1 rounded-md hover:text-ink',
            sorting.direction !== 'none' && 'text-ink',
          )}>
          {title}
          <SortIcon size={13} />
        </button>
      ) : (
        (head ?? <span className={clsx(hidesTitle && 'sr-only')}>{title}</span>)
      )}
    </th>
  );
}
