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

/** Fills a template in for one customer. */
export function useComposeMessage(): (
  template: MessageTemplate,
  ledger: Ledger,
) => Message {
  const settings = useBook(book => book.settings);
  const today = useBook(book => book.today);
  return useCallback(
    (template, ledger) => composeMessage(template, ledger, {settings, today}),
    [settings, today],
  );
}
