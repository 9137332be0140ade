import {useCallback, useMemo} from 'react';
import {useTranslation} from 'react-i18next';

import {composeMessage, type Message} from '../../documents/messages/message';
import type {Ledger} from '../../domain/ledger/ledger';
import {
  listTemplates,
  type MessageTemplate,
} from '../../domain/messages/templates';
import {useBook} from '../useBook';

/** The ready-made templates in the current language, and then the user's own. */
export function useTemplates(): MessageTemplate[] {
  const {t} = useTranslation();
  const stored = useBook(book => book.storedTemplates);
  return useMemo(
    () => listTemplates(stored, t('readyTemplates', {returnObjects: true})),
    [stored, t],
  );
}

/** Fills a template's body in for one customer. */
export function useComposeMessage(): (body: string, ledger: Ledger) => Message {
  const settings = useBook(book => book.settings);
  return useCallback(
    (body, ledger) => composeMessage(body, ledger, settings),
    [settings],
  );
}
