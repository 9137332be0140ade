import {useTranslation} from 'react-i18next';

import {useSession} from '../useSession';

/** Why Sign-in is showing, unless the user signed out on this device. */
export function useSignedOutNotice(): string | null {
  const {t} = useTranslation();
  const session = useSession();
  if (session.status !== 'signedOut') return null;
  if (session.reason === 'account_deleted') return t('auth.accountDeleted');
  if (!session.endedFor) return null;
  const {email} = session.endedFor;
  return session.reason === 'device_removed'
    ? t('auth.deviceRemoved', {email})
    : t('auth.sessionEnded', {email});
}
