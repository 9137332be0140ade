import {restoreRecord} from '@ustapad/core/data/actions/deletion';
import {deleteTemplate} from '@ustapad/core/data/actions/templates';
import type {MessageTemplate} from '@ustapad/core/domain/templates';
import {useAccount} from '@ustapad/core/hooks/useSession';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {IconButton} from '@components/ui';

interface DeleteTemplateButtonProps {
  template: MessageTemplate;
  onDeleted: () => void;
}

export function DeleteTemplateButton({
  template,
  onDeleted,
}: DeleteTemplateButtonProps): ReactNode {
  const {t} = useTranslation();
  const {book} = useAccount();
  const {run} = useAction();

  async function remove(): Promise<void> {
    const isDeleted = await run(() => deleteTemplate(book, template), {
      done: t('messages.templates.deleted'),
      undo: () => restoreRecord(book, 'templates', template.id),
    });
    if (isDeleted) onDeleted();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      tone="overdue"
      label={t('messages.templates.delete')}
      onPress={remove}
    />
  );
}
