import {reach} from '@ustapad/core/domain/messages/reach';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useLastReminded} from '@ustapad/core/hooks/messages/useLastReminded';
import {useBook} from '@ustapad/core/hooks/useBook';
import type {Selection} from '@ustapad/core/hooks/useSelection';
import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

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
  const {t} = useTranslation();
  const book = useBook(whole => whole);
  const ledger = book.ledgers.get(customerId);
  const reached = useMemo(() => reach(customerId, book), [customerId, book]);
  const lastReminded = useLastReminded(ledger?.lastRemindedAt);
  const isChosen = selection.has(customerId);

  if (!ledger) return null;
  return (
    <ChoiceRow
      title={ledger.customer.name}
      subtitle={
        'reason' in reached
          ? t(`messages.skipReasons.${reached.reason}`)
          : lastReminded
      }
      trailing={<CustomerBalance ledger={ledger} />}
      checked={isChosen}
      onPress={() => selection.set([customerId], !isChosen)}
    />
  );
}
