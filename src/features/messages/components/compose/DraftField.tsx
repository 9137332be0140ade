import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {TextBox} from '@components/form';
import {Banner} from '@components/ui';
import {useAppNavigation} from '@navigation/useAppNavigation';
import {Warnings} from './Warnings';

export function DraftField({draft}: {draft: Draft}): ReactNode {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  useAnnouncement(draft.warnings.join(' '));
  return (
    <>
      <Warnings warnings={draft.warnings} onRefresh={draft.refresh} />
      <TextBox
        multiline
        tall
        label={t('messages.templates.body')}
        value={draft.text}
        onChangeText={draft.setText}
      />
      {draft.advice && (
        <Banner
          message={draft.advice}
          action={{
            label: t('messages.advice.add'),
            onPress: () => navigation.navigate('BusinessDetails'),
          }}
        />
      )}
    </>
  );
}
