import {useState} from 'react';

import type {Ledger} from '../../domain/ledger/ledger';
import {
  suggestTemplate,
  templatesFor,
} from '../../domain/messages/suggestTemplate';
import type {MessageTemplate} from '../../domain/messages/templates';
import type {Id} from '../../domain/records/fields';
import {useBook} from '../useBook';
import {useDraft, type Draft} from './useDraft';
import {useTemplates} from './useTemplates';

const NO_TEMPLATE: MessageTemplate = {id: '', name: '', body: ''};

interface Composer {
  /** The suggested one comes first, where it is in sight. */
  templates: MessageTemplate[];
  /** An empty one when none suits the customer, so that the user writes their own words. */
  template: MessageTemplate;
  chooseTemplate: (id: Id) => void;
  draft: Draft;
}

/** A message to one customer, starting from the template that suits them. */
export function useComposer(ledger: Ledger): Composer {
  const today = useBook(book => book.today);
  const offered = templatesFor(useTemplates(), ledger);
  const [suggestedId] = useState(
    () => suggestTemplate(offered, ledger, today)?.id,
  );
  const [templateId, chooseTemplate] = useState(suggestedId);
  const templates = [
    ...offered.filter(({id}) => id === suggestedId),
    ...offered.filter(({id}) => id !== suggestedId),
  ];
  const template = templates.find(({id}) => id === templateId) ?? NO_TEMPLATE;
  const draft = useDraft(template, ledger);
  return {templates, template, chooseTemplate, draft};
}
