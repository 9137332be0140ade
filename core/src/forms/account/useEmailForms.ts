import {
  useMutation,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {ACCOUNT_QUERY} from '../../hooks/account/useAccountQueries';
import {useAccount, useLanguage} from '../../hooks/useSession';
import {useSavingForm, type SavingForm} from '../useSavingForm';
import {useSlipCheck, type NewEmailForm} from './useSlipCheck';

/** Has a code mailed to the new address. `useConfirmEmailForm` finishes the change. */
export function useChangeEmailForm(): NewEmailForm {
  const {t} = useTranslation();
  const {api} = useAccount();
  const language = useLanguage();
  const saving = useSavingForm({
    defaultValues: {email: '', password: ''},
    schema: input =>
      v.object({email: input.newEmail(), password: input.password()}),
    save: login => api.requestEmailChange({...login, language}),
    fieldFor: {
      email_taken: 'email',
      invalid_email: 'email',
      wrong_credentials: 'password',
    },
    messageFor: {email_taken: t('account.email.taken')},
  });
  return useSlipCheck(saving);
}

export function useConfirmEmailForm(email: string): SavingForm<{code: string}> {
  const {t} = useTranslation();
  const {api} = useAccount();
  const queryClient = useQueryClient();
  return useSavingForm({
    defaultValues: {code: ''},
    schema: input => v.object({code: input.mailedCode()}),
    save: async ({code}) => {
      await api.confirmEmail(email, code);
      await queryClient.invalidateQueries(ACCOUNT_QUERY);
    },
    fieldFor: {invalid_email_code: 'code'},
    messageFor: {email_taken: t('account.email.taken')},
  });
}

export function useSendEmailCode(): UseMutationResult<void, Error, void> {
  const {api} = useAccount();
  const language = useLanguage();
  return useMutation({mutationFn: () => api.sendEmailCode(language)});
}
