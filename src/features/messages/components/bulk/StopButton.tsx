import {usePreventRemove} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useToggle} from '@/hooks/useToggle';
import {Button, ConfirmDialog} from '@components/ui';

export function StopButton({onStop}: {onStop: () => void}): ReactNode {
  const {t} = useTranslation();
  const question = useToggle();
  // Back also asks before stopping, since users leaving WhatsApp often press it once too many.
  usePreventRemove(true, question.open);

  return (
    <>
      <Button
        variant="dangerText"
        label={t('messages.bulk.stop')}
        onPress={question.open}
      />
      <ConfirmDialog
        visible={question.isOpen}
        title={t('messages.bulk.stopTitle')}
        message={t('messages.bulk.stopMessage')}
        confirmLabel={t('messages.bulk.stop')}
        cancelLabel={t('messages.bulk.keepGoing')}
        onConfirm={onStop}
        onClose={question.close}
      />
    </>
  );
}
