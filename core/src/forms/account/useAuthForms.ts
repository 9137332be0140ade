import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export type LoginValues = {email: string; password: string};

export function useSignInForm(email = ''): SavingForm<LoginValues> {
  const {t} = useTranslation();
  const client = useClient();
  return useSavingForm({
    defaultValues: {email, password: ''},
    schema: input =>
      v.object({email: input.email(), password: input.password()}),
    save: login => client.signIn(login),
    fieldFor: {wrong_credentials: 'password'},
    messageFor: {wrong_credentials: t('auth.wrongLogin')},
  });
}

/** Asks for the account's password, after the server has answered `google_needs_password`. */
export function useGoogleLinkForm(
  idToken: string,
): SavingForm<{password: string}> {
  const client = useClient();
  return useSavingForm({
    defaultValues: {password: ''},
    schema: input => v.object({password: input.password()}),
    save: ({password}) => client.signInWithGoogle({idToken, password}),
    fieldFor: {wrong_credentials: 'password'},
  });
}
