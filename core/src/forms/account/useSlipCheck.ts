import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import * as v from 'valibot';

import {newEmailField} from '../../contract/auth';
import type {SavingForm} from '../useSavingForm';
import {suggestEmail} from './suggestEmail';
import type {LoginValues} from './useAuthForms';

export interface EmailSlip {
  suggestion: string;
  accept(): void;
  keepTyped(): void;
}

export interface NewEmailForm extends SavingForm<LoginValues> {
  /** A question that must be answered before the form is sent. */
  slip: EmailSlip | null;
}

/** Holds a form back to ask, once, about an address such as `ali@gmail.con`. */
export function useSlipCheck(saving: SavingForm<LoginValues>): NewEmailForm {
  const {control, getValues, setValue} = saving.form;
  const shown = useWatch({control, name: 'email'});
  const [asked, setAsked] = useState<{typed: string; suggestion: string}>();
  const [kept, setKept] = useState<string>();

  async function submit(): Promise<boolean> {
    const typed = getValues('email');
    const email = v.safeParse(newEmailField, typed);
    const suggestion = email.success && suggestEmail(email.output);
    if (!suggestion || typed === kept) return saving.submit();
    setAsked({typed, suggestion});
    return false;
  }

  if (asked?.typed !== shown || kept === shown)
    return {...saving, submit, slip: null};
  const slip: EmailSlip = {
    suggestion: asked.suggestion,
    accept: () => setValue('email', asked.suggestion),
    keepTyped: () => setKept(shown),
  };
  return {...saving, submit, slip};
}
