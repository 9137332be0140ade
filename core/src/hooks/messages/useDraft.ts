import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Message} from '../../documents/messages/message';
import type {Ledger} from '../../domain/ledger/ledger';
import {typedPlaceholders} from '../../domain/messages/placeholders';
import type {MessageTemplate} from '../../domain/messages/templates';
import {useComposeMessage} from './useTemplates';

export interface Draft extends Message {
  setText: (text: string) => void;
  hasEdits: boolean;
  /** Set once the book has changed under a reworded message. Gives the rewording up for fresh text. */
  refresh?: () => void;
}

interface Rewording {
  text: string;
  /** The customer as they stood when the user began to type. */
  ledger: Ledger;
}

/** A filled-in template that the user may reword. */
export function useDraft(template: MessageTemplate, ledger: Ledger): Draft {
  const {t} = useTranslation();
  const compose = useComposeMessage();
  // By the template's body, so that a rewording survives a look at another one.
  const [rewordings, setRewordings] = useState<ReadonlyMap<string, Rewording>>(
    new Map(),
  );
  const filled = compose(template, ledger);
  const rewording = rewordings.get(template.body);

  function setText(text: string): void {
    const next = new Map(rewordings);
    if (text === filled.text) next.delete(template.body);
    else next.set(template.body, {text, ledger: rewording?.ledger ?? ledger});
    setRewordings(next);
  }

  const editing = {setText, hasEdits: rewordings.size > 0};
  if (!rewording) return {...filled, ...editing};

  // The template's own warnings give way: the rewording may have put them right.
  const {text} = rewording;
  const unfilled = typedPlaceholders(text)
    .filter(typed => !ledger.customer.name.includes(typed))
    .map(typed => t('messages.warnings.unfilled', {typed}));
  if (compose(template, rewording.ledger).text === filled.text)
    return {...filled, text, warnings: unfilled, ...editing};
  return {
    ...filled,
    text,
    warnings: [t('messages.warnings.outOfDate'), ...unfilled],
    refresh: () => setText(filled.text),
    ...editing,
  };
}
