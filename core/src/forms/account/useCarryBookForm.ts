import * as v from 'valibot';

import {useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import type {LoginValues} from './useAuthForms';

/** Registers an account for the book that is waiting on this device. */
export function useCarryBookForm(email: string): SavingForm<LoginValues> {
  const client = useClient();
  return useSavingForm({
    defaultValues: {email, password: ''},
    schema: input =>
      v.object({email: input.newEmail(), password: input.newPassword()}),
    save: login => client.register(login, {carryBook: true}),
    fieldFor: {email_taken: 'email'},
  });
}
