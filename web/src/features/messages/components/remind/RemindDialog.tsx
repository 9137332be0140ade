import {
  currentRecipient,
  markOpened,
  skipCurrent,
  skipUnreachable,
  startRun,
  stopRun,
  type BulkRun,
} from '@ustapad/core/domain/messages/bulkSend';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useState, type ReactNode} from 'react';

import type {Dialogs} from '@/store/dialog.store';
import {RemindSetup} from './RemindSetup';
import {RemindSummary} from './RemindSummary';
import {RemindTurn} from './RemindTurn';

interface Round {
  template: MessageTemplate;
  customerIds: Id[];
}

/** Messages the customers of a filter or a day's list, one after another. */
export function RemindDialog(recipients: Dialogs['remind']): ReactNode {
  const [round, setRound] = useState<Round>();
  return round ? (
    <Turns {...round} />
  ) : (
    <RemindSetup
      {...recipients}
      onStart={(template, customerIds) => setRound({template, customerIds})}
    />
  );
}

function Turns({template, customerIds}: Round): ReactNode {
  const book = useBook(whole => whole);
  const [lastStep, setLastStep] = useState<BulkRun>(() =>
    startRun(template.body, customerIds, book),
  );
  // Another device may delete a customer, or their number, at any moment.
  const run = skipUnreachable(lastStep, book);
  const ledger = currentRecipient(run, book)?.ledger;
  const choice = useChannelChoice(ledger?.customer, 'whatsapp');

  if (!ledger || !choice) return <RemindSummary run={run} />;
  return (
    <RemindTurn
      key={run.place}
      run={run}
      template={template}
      ledger={ledger}
      choice={choice}
      onOpened={() => setLastStep(markOpened(run, book))}
      onSkip={() => setLastStep(skipCurrent(run, book))}
      onStop={() => setLastStep(stopRun(run))}
    />
  );
}
