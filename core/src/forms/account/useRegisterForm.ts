import * as v from 'valibot';

import {useClient} from '../../hooks/useSession';
import {useSavingForm} from '../useSavingForm';
import {useSlipCheck, type NewEmailForm} from './useSlipCheck';

/** With `carryBook`, the book that is waiting on this device goes into the new account. */
export function useRegisterForm(
  email = '',
  options?: {carryBook: boolean},
): NewEmailForm {
  const client = useClient();
  const saving = useSavingForm({
    defaultValues: {email, password: ''},
    schema: input =>
      v.object({email: input.newEmail(), password: input.newPassword()}),
    save: login => client.register(login, options),
    fieldFor: {email_taken: 'email', invalid_email: 'email'},
  });
  return useSlipCheck(saving);
}
