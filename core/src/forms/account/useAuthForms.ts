import {useRef} from 'react';
import * as v from 'valibot';

import {MAILED_CODE_DIGITS} from '../../contract/auth';
import {digitsOf} from '../../domain/values/digits';
import {useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

export type LoginValues = {email: string; password: string};

export function useSignInForm(email = ''): SavingForm<LoginValues> {
  const client = useClient();
  return useSavingForm({
    defaultValues: {email, password: ''},
    schema: input =>
      v.object({email: input.email(), password: input.password()}),
    save: login => client.signIn(login),
    fieldFor: {wrong_credentials: 'password'},
  });
}

export function useRegisterForm(email = ''): SavingForm<LoginValues> {
  const client = useClient();
  return useSavingForm({
    defaultValues: {email, password: ''},
    schema: input =>
      v.object({email: input.email(), password: input.newPassword()}),
    save: login => client.register(login),
    fieldFor: {email_taken: 'email'},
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

export function useResetRequestForm(email = ''): SavingForm<{email: string}> {
  const {authApi, language} = useClient();
  return useSavingForm({
    defaultValues: {email},
    schema: input => v.object({email: input.email()}),
    save: request => authApi.requestReset(request.email, language.getState()),
  });
}

/** Sets the new password and signs in with it. */
export function useResetConfirmForm(
  email: string,
): SavingForm<{code: string; password: string}> {
  const client = useClient();
  // A code works once, so a retry after a failed sign-in must not send it again.
  const usedCode = useRef<string | null>(null);
  return useSavingForm({
    defaultValues: {code: '', password: ''},
    schema: input =>
      v.object({
        code: v.pipe(
          v.string(),
          v.transform(digitsOf),
          v.length(
            MAILED_CODE_DIGITS,
            input.t('validation.resetCode', {digits: MAILED_CODE_DIGITS}),
          ),
        ),
        password: input.newPassword(),
      }),
    save: async ({code, password}) => {
      if (code !== usedCode.current)
        await client.authApi.confirmReset({email, code, password});
      usedCode.current = code;
      await client.signIn({email, password});
    },
    fieldFor: {invalid_reset_code: 'code'},
  });
}
