import type {Id} from '@ustapad/core/domain/records/fields';
import {useRecipientNote} from '@ustapad/core/hooks/messages/useRecipientNote';
import {useLedger} from '@ustapad/core/hooks/useBook';
import {useFormat} from '@ustapad/core/hooks/useFormat';
import type {ReactNode} from 'react';

export function RecipientRow({customerId}: {customerId: Id}): ReactNode {
  const format = useFormat();
  const ledger = useLedger(customerId);
  const note = useRecipientNote(customerId);
  if (!ledger) return null;
  return (
    <>
      <span className="min-w-0 flex-1">
        <span className="block truncate font-medium">
          {ledger.customer.name}
        </span>
        <span className="block text-caption text-muted">{note}</span>
      </span>
      <span className="font-semibold tabular-nums">
        {format.money(ledger.balance)}
      </span>
    </>
  );
}
