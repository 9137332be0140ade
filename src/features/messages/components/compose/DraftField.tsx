import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAnnouncement} from '@/hooks/useAnnouncement';
import {TextBox} from '@components/form';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import {Warnings} from './Warnings';

export function DraftField({draft}: {draft: Draft}): ReactNode {
  const {t} = useTranslation();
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
    </>
  );
}
