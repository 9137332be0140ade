import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {codeOf} from '../../data/AppError';
import {useClient} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';

type ResetValues = {code: string; password: string};

export interface ResetConfirmForm extends SavingForm<ResetValues> {
  /** The password has changed, and all that is left for `submit` is to sign in. */
  isChanged: boolean;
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
export function useResetConfirmForm(email: string): ResetConfirmForm {
  const {t} = useTranslation();
  const client = useClient();
  const [isChanged, setIsChanged] = useState(false);
  const wasUnanswered = useRef(false);

  async function resetAndSignIn({code, password}: ResetValues): Promise<void> {
    const signIn = (): Promise<void> => client.signIn({email, password});
    try {
      if (!isChanged)
        await client.authApi.confirmReset({email, code, password});
    } catch (error) {
      const failure = codeOf(error);
      // A try whose reply was lost may have used the code and set the password.
      if (failure === 'invalid_reset_code' && wasUnanswered.current)
        return signIn().catch(() => Promise.reject(error));
      wasUnanswered.current ||=
        failure === 'offline' || failure === 'unavailable';
      throw error;
    }
    setIsChanged(true);
    await signIn();
  }

  const saving = useSavingForm({
    defaultValues: {code: '', password: ''},
    schema: input =>
      v.object({code: input.mailedCode(), password: input.newPassword()}),
    save: resetAndSignIn,
    fieldFor: {invalid_reset_code: 'code'},
    // Waiting would not help, since the code expires first.
    messageFor: isChanged
      ? {}
      : {too_many_requests: t('auth.reset.tooManyGuesses')},
  });
  return {...saving, isChanged};
}
