import type {Id} from '@ustapad/core/domain/records/fields';
import {useRecipientNote} from '@ustapad/core/hooks/messages/useRecipientNote';
import {useLedger} from '@ustapad/core/hooks/useBook';
import type {Selection} from '@ustapad/core/hooks/useSelection';
import type {ReactNode} from 'react';

import {CustomerBalance} from '@components/customers';
import {ChoiceRow} from '@components/ui';

interface RecipientRowProps {
  customerId: Id;
  selection: Selection;
}

export function RecipientRow({
  customerId,
  selection,
}: RecipientRowProps): ReactNode {
  const ledger = useLedger(customerId);
  const note = useRecipientNote(customerId);
  const isChosen = selection.has(customerId);

  if (!ledger) return null;
  return (
    <ChoiceRow
      title={ledger.customer.name}
      subtitle={note}
      trailing={<CustomerBalance ledger={ledger} />}
      checked={isChosen}
      onPress={() => selection.set([customerId], !isChosen)}
    />
  );
}
