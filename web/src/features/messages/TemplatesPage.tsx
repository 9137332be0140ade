import {restoreRecord} from '@ustapad/core/data/actions/deletion';
import {deleteTemplate} from '@ustapad/core/data/actions/templates';
import type {Id} from '@ustapad/core/domain/fields';
import type {MessageTemplate} from '@ustapad/core/domain/templates';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {useTemplates} from '@ustapad/core/hooks/useTemplates';
import {Plus} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../components/ui/Button';
import {EditAndDelete, ListRow} from '../../components/ui/ListRow';
import {SectionCard} from '../../components/ui/SectionCard';
import {showToast} from '../../components/ui/toast.store';
import {useAction} from '../../components/ui/useAction';
import {TemplateDialog} from './TemplateDialog';

export function TemplatesPage(): ReactNode {
  const {t} = useTranslation();
  const {book} = useAccount();
  const run = useAction();
  const templates = useTemplates();
  const [editing, setEditing] = useState<{templateId?: Id} | null>(null);

  async function remove(template: MessageTemplate): Promise<void> {
    await deleteTemplate(book, template);
    showToast({
      message: t('messages.templates.deleted'),
      undo: () => restoreRecord(book, 'templates', template.id),
    });
  }

  return (
    <SectionCard
      title={t('settings.templates')}
      about={t('messages.templates.emptyHint')}
      action={
        <Button icon={Plus} onClick={() => setEditing({})}>
          {t('messages.templates.add')}
        </Button>
      }>
      <ul>
        {templates.length === 0 && (
          <ListRow detail={t('messages.templates.empty')} />
        )}
        {templates.map(template => (
          <ListRow
            key={template.id}
            title={template.name}
            detail={template.body}>
            <EditAndDelete
              name={template.name}
              onEdit={() => setEditing({templateId: template.id})}
              onDelete={() => run(() => remove(template))}
            />
          </ListRow>
        ))}
      </ul>
      {editing && (
        <TemplateDialog {...editing} onClose={() => setEditing(null)} />
      )}
    </SectionCard>
  );
}
