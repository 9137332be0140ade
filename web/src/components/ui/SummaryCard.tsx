import {clsx} from 'clsx';
import {Check, ListFilter} from 'lucide-react';
import type {ReactNode} from 'react';

export const FIGURE_TONES = {
  muted: 'text-summary-ink',
  owed: 'text-summary-owed',
  paid: 'text-summary-paid',
  overdue: 'text-summary-overdue',
};

export function SummaryCard({children}: {children: ReactNode}): ReactNode {
  return (
    <div className="flex flex-wrap gap-px overflow-clip rounded-sheet bg-summary-border">
      {children}
    </div>
  );
}

interface TileProps {
  label: string;
  value: string;
  note?: string;
  tone?: keyof typeof FIGURE_TONES;
  /** Makes the tile a switch. */
  filter?: {isOn: boolean; toggle(): void};
}

const TILE =
  'flex min-w-fit flex-1 flex-col bg-summary px-page py-card text-left md:px-6 md:py-page';

export function Tile({
  label,
  value,
  note,
  tone = 'muted',
  filter,
}: TileProps): ReactNode {
  const content = (
    <>
      <span className="flex w-full items-center justify-between gap-2 font-medium text-summary-caption">
        {label}
        {filter &&
          (filter.isOn ? (
            <Check size={16} className="text-summary-ink" />
          ) : (
            <ListFilter size={16} />
          ))}
      </span>
      <span className="flex flex-col gap-x-3 md:flex-row md:items-baseline">
        <span
          className={clsx(
            'text-section font-bold tabular-nums tracking-tight md:text-[28px]',
            FIGURE_TONES[tone],
          )}>
          {value}
        </span>
        {note && <span className="text-summary-caption">{note}</span>}
      </span>
    </>
  );

  if (!filter)
    return (
      <div role="group" aria-label={label} className={TILE}>
        {content}
      </div>
    );
  return (
    <button
      type="button"
      aria-pressed={filter.isOn}
      onClick={filter.toggle}
      className={clsx(
        TILE,
        'hover:bg-summary-tile focus-visible:rounded-sheet focus-visible:-outline-offset-4 focus-visible:outline-summary-ink aria-pressed:bg-summary-tile',
      )}>
      {content}
    </button>
  );
}
