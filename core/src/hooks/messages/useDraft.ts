import {useState} from 'react';

import type {Message} from '../../documents/messages/message';
import type {Ledger} from '../../domain/ledger/ledger';
import {useComposeMessage} from './useTemplates';

export interface Draft extends Message {
  setText: (text: string) => void;
  hasEdits: boolean;
}

/**
 * A filled-in template that the user may reword. The warnings are about the
 * template's own text, so they clear while the text differs from it.
 */
export function useDraft(body: string, ledger: Ledger): Draft {
  const compose = useComposeMessage();
  // By template, so that an edit survives a look at another one.
  const [edits, setEdits] = useState<ReadonlyMap<string, string>>(new Map());
  const filled = compose(body, ledger);
  const text = edits.get(body) ?? filled.text;

  return {
    text,
    warnings: text === filled.text ? filled.warnings : [],
    setText: typed => setEdits(before => new Map(before).set(body, typed)),
    hasEdits: edits.size > 0,
  };
}
