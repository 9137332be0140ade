import type {EmailSlip} from '@ustapad/core/forms/account/useSlipCheck';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {Banner} from '@components/ui';

export function EmailSlipBanner({slip}: {slip: EmailSlip}): ReactNode {
  const {t} = useTranslation();
  const question = t('account.email.slip', {email: slip.suggestion});
  useAnnouncement(question);
  // On a small phone the keyboard would cover the answers.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Banner
      kind="warning"
      message={question}
      action={{label: t('account.email.acceptSlip'), onPress: slip.accept}}
      secondaryAction={{
        label: t('account.email.keepTyped'),
        onPress: slip.keepTyped,
      }}
    />
  );
}
