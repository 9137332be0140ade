import * as v from 'valibot';

import {useAccount, useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export function useChangePasswordForm(): SavingForm<{
  currentPassword: string;
  newPassword: string;
}> {
  const {api} = useAccount();
  return useSavingForm({
    defaultValues: {currentPassword: '', newPassword: ''},
    schema: input =>
      v.object({
        currentPassword: input.password(),
        newPassword: input.newPassword(),
      }),
    save: passwords => api.changePassword(passwords),
    fieldFor: {wrong_credentials: 'currentPassword'},
  });
}

/** With Google as the proof there is no form: call `client.deleteAccount({idToken})`. */
export function useDeleteAccountForm(): SavingForm<{password: string}> {
  const client = useClient();
  return useSavingForm({
    defaultValues: {password: ''},
    schema: input => v.object({password: input.password()}),
    save: proof => client.deleteAccount(proof),
    fieldFor: {wrong_credentials: 'password'},
  });
}
