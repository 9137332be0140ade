import {useMemo} from 'react';
import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {saveTemplate} from '../../data/actions/messages/templates';
import {composeMessage, type Message} from '../../documents/messages/message';
import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import {
  unknownPlaceholders,
  type Placeholder,
} from '../../domain/messages/placeholders';
import type {Id} from '../../domain/records/fields';
import {LIMITS} from '../../domain/records/limits';
import {useTemplates} from '../../hooks/messages/useTemplates';
import {useBook} from '../../hooks/useBook';
import {useAccount} from '../../hooks/useSession';
import type {Inputs} from '../Inputs';
import {useRecordId, useSavingForm, type SavingForm} from '../useSavingForm';
import {useStoredValues} from '../useStoredValues';

export type TemplateValues = {name: string; body: string};

export interface TextSelection {
  start: number;
  end: number;
}

export interface TemplateForm extends SavingForm<TemplateValues> {
  templateId: Id;
  /** Replaces the selection, or adds to the end. Returns where the cursor belongs. */
  insertPlaceholder(name: Placeholder, selection?: TextSelection): number;
  /** Null while the book has no customer. */
  preview: (Message & {customerName: string}) | null;
}

function templateSchema(input: Inputs): v.GenericSchema<TemplateValues> {
  return v.object({
    name: input.text(LIMITS.templateName),
    body: v.pipe(
      input.text(LIMITS.templateBody),
      v.check(
        body => unknownPlaceholders(body).length === 0,
        issue =>
          input.t('messages.warnings.unknownPlaceholder', {
            typed: unknownPlaceholders(issue.input)[0],
          }),
      ),
    ),
  });
}

/** The customer who fills the most placeholders. */
function exampleLedger(book: Book): Ledger | undefined {
  const ledgers = [...book.ledgers.values()];
  return (
    ledgers.find(({overdue}) => overdue > 0) ??
    ledgers.find(({balance}) => balance > 0) ??
    ledgers[0]
  );
}

export function useTemplateForm(existingId?: Id): TemplateForm {
  const account = useAccount();
  const templateId = useRecordId(existingId);
  const template = useTemplates().find(({id}) => id === templateId);
  const defaultValues = {
    name: template?.name ?? '',
    body: template?.body ?? '',
  };
  const savingForm = useSavingForm({
    defaultValues,
    schema: templateSchema,
    save: fields => saveTemplate(account.db, templateId, fields),
  });
  useStoredValues(savingForm, template && defaultValues);
  const {form} = savingForm;

  function insertPlaceholder(
    name: Placeholder,
    selection?: TextSelection,
  ): number {
    const text = form.getValues('body');
    const {start, end} = selection ?? {start: text.length, end: text.length};
    const upToCursor = `${text.slice(0, start)}{${name}}`;
    form.setValue('body', upToCursor + text.slice(end), {
      shouldDirty: true,
      shouldValidate: true,
    });
    return upToCursor.length;
  }

  const book = useBook(whole => whole);
  const example = useMemo(() => exampleLedger(book), [book]);
  const body = useWatch({control: form.control, name: 'body'});
  const preview = example
    ? {
        ...composeMessage(
          {...defaultValues, id: templateId, body},
          example,
          book,
        ),
        customerName: example.customer.name,
      }
    : null;
  return {...savingForm, templateId, insertPlaceholder, preview};
}
