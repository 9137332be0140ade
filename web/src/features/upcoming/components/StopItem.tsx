import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {StopRow} from '@ustapad/core/hooks/visits/useDayList';
import {CalendarClock, Pencil, Undo2} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {CustomerLink} from '@components/table/cells';
import {Button, IconButton} from '@components/ui/Button';
import {Pill} from '@components/ui/Pill';

interface StopItemProps {
  row: StopRow;
  onOpen(dialog: 'finish' | 'move'): void;
}

export function StopItem({row, onOpen}: StopItemProps): ReactNode {
  const format = useFormat();
  const {price, note} = row.visit;
  const {street, work, balance, missed} = row.text;
  return (
    <li className="space-y-2 border-t py-3 last:pb-0">
      <div className="flex flex-wrap items-start justify-between gap-x-4 gap-y-1">
        <div className="min-w-0 flex-1 basis-48 break-words">
          <CustomerLink customer={row.ledger.customer} />
          <p className="text-muted">
            {[street, work, note].filter(Boolean).join(' · ')}
          </p>
        </div>
        <div className="flex min-h-6 flex-wrap items-center gap-2">
          {missed && (
            <Pill tone={row.closed ? 'muted' : 'overdue'}>{missed}</Pill>
          )}
          {balance && <Pill tone={balance.tone}>{balance.label}</Pill>}
          {price !== null && (
            <span className="font-semibold tabular-nums">
              {format.money(price)}
            </span>
          )}
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-2">
        <StopButtons row={row} onOpen={onOpen} />
      </div>
    </li>
  );
}

/** Undo is away from the buttons that it replaces, so that a double click cannot reach it. */
function StopButtons({row, onOpen}: StopItemProps): ReactNode {
  const {t} = useTranslation();
  const run = useAction();
  const {name, outcome, nextVisit} = row.text;

  async function reopen(): Promise<void> {
    await row.reopen();
    if (row.reopenedText) showToast({message: row.reopenedText});
  }

  if (outcome)
    return (
      <>
        <Pill tone={outcome.tone}>{outcome.label}</Pill>
        <span className="flex-1 text-muted">{nextVisit}</span>
        <IconButton
          icon={Undo2}
          label={`${t('common.undo')}: ${name}`}
          onClick={() => run(reopen)}
        />
      </>
    );
  return (
    <>
      {row.actions.map(action => (
        <Button
          key={action.outcome}
          isSmall
          variant={action.outcome === 'skipped' ? 'quiet' : 'secondary'}
          aria-label={`${action.label}: ${name}`}
          onClick={() => run(action.run)}>
          {action.label}
        </Button>
      ))}
      <div className="ml-auto flex">
        {row.visit.regularJobId !== null && (
          <IconButton
            icon={Pencil}
            label={`${t('dayList.once.title')}: ${name}`}
            onClick={() => onOpen('finish')}
          />
        )}
        <IconButton
          icon={CalendarClock}
          label={`${t('dayList.move.one')}: ${name}`}
          onClick={() => onOpen('move')}
        />
      </div>
    </>
  );
}
