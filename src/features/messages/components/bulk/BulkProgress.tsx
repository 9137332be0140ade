import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import type {ReactNode} from 'react';

import type {BulkMessage} from '../../bulkMessage.repository';
import {useBulkRun} from '../../hooks/useBulkRun';
import {BulkSummary} from './BulkSummary';
import {BulkTurn} from './BulkTurn';

export function BulkProgress({bulk}: {bulk: BulkMessage}): ReactNode {
  const runner = useBulkRun(bulk);
  const ledger = runner.recipient?.ledger;
  const choice = useChannelChoice(ledger?.customer, 'whatsapp');
  return ledger && choice ? (
    <BulkTurn
      // A new key for each recipient resets the draft and scrolls back to the top.
      key={runner.run.place}
      runner={runner}
      ledger={ledger}
      choice={choice}
    />
  ) : (
    <BulkSummary run={runner.run} />
  );
}
