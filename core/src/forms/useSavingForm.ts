import {valibotResolver} from '@hookform/resolvers/valibot';
import {useMutation} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type * as v from 'valibot';

import {codeOf, type ErrorCode} from '../data/AppError';
import type {Client} from '../data/client';
import type {Id} from '../domain/records/fields';
import {useErrorText} from '../hooks/useErrorText';
import {useClient} from '../hooks/useSession';
import {Inputs} from './Inputs';

export interface SavingForm<Values extends FieldValues> {
  /** Its field errors are already in the user's language. */
  form: UseFormReturn<Values, unknown, FieldValues>;
  /** True once saved. False if a field is wrong, saving failed, or a save is under way. */
  submit(): Promise<boolean>;
  isSaving: boolean;
  /** A failure that belongs to no field. What was typed is still in the form. */
  failure: {code: ErrorCode; message: string} | null;
}

interface Options<Values extends FieldValues, Parsed> {
  defaultValues: Values;
  schema(input: Inputs): v.GenericSchema<Values, Parsed>;
  save(parsed: Parsed): Promise<unknown>;
  /** The failures to show beside a field. */
  fieldFor?: Partial<Record<ErrorCode, Path<Values>>>;
  /** Sentences that fit this form better than the general ones. */
  messageFor?: Partial<Record<ErrorCode, string>>;
}

/** The sign-in forms come before there is a book. */
function inputsFor(client: Client): Inputs {
  const session = client.session.getState();
  const {country, currency} =
    session.status === 'signedIn'
      ? session.account.db.state.getState().settings
      : {country: '', currency: ''};
  return new Inputs({language: client.language.getState(), country, currency});
}

export function useSavingForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
>({
  defaultValues,
  schema,
  save,
  fieldFor = {},
  messageFor = {},
}: Options<Values, Parsed>): SavingForm<Values> {
  const errorText = useErrorText();
  const client = useClient();
  const form = useForm<Values, unknown, FieldValues>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (...check) =>
      valibotResolver(schema(inputsFor(client)))(...check),
  });
  const saving = useMutation({mutationFn: save});
  // A ref, since a double tap comes before the next render.
  const isSubmitting = useRef(false);

  function messageOf(error: unknown): string {
    return messageFor[codeOf(error)] ?? errorText(error);
  }

  async function trySaving(parsed: Parsed): Promise<boolean> {
    try {
      await saving.mutateAsync(parsed);
      return true;
    } catch (error) {
      const field = fieldFor[codeOf(error)];
      if (field)
        form.setError(field, {message: messageOf(error)}, {shouldFocus: true});
      return false;
    }
  }

  async function submit(): Promise<boolean> {
    if (isSubmitting.current) return false;
    isSubmitting.current = true;
    let isSaved = false;
    try {
      await form.handleSubmit(async parsed => {
        isSaved = await trySaving(parsed as Parsed);
      })();
    } finally {
      isSubmitting.current = false;
    }
    return isSaved;
  }

  const code = saving.error && codeOf(saving.error);
  const failure =
    code && !fieldFor[code] ? {code, message: messageOf(saving.error)} : null;
  return {form, submit, isSaving: saving.isPending, failure};
}

/** A new record's id is fixed when its form opens, so saving twice cannot add it twice. */
export function useRecordId(existingId: Id | undefined): Id {
  const {platform} = useClient();
  const [id] = useState(() => existingId ?? platform.newId());
  return id;
}
