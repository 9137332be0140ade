import type {Message} from '@ustapad/core/documents/messages/message';
import type {Ledger} from '@ustapad/core/domain/ledger/ledger';
import {useComposeMessage} from '@ustapad/core/hooks/messages/useTemplates';
import {useState} from 'react';

export interface Draft extends Message {
  setText: (text: string) => void;
  hasEdits: boolean;
}

/** A filled-in template, until the user makes the text their own. */
export function useDraft(body: string, ledger: Ledger): Draft {
  const compose = useComposeMessage();
  // By template, so that an edit survives a look at another one.
  const [edits, setEdits] = useState<ReadonlyMap<string, string>>(new Map());
  const edited = edits.get(body);
  const message =
    edited === undefined ? compose(body, ledger) : {text: edited, warnings: []};

  return {
    ...message,
    setText: text => setEdits(before => new Map(before).set(body, text)),
    hasEdits: edits.size > 0,
  };
}
