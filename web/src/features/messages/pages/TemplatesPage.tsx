import {restoreRecord} from '@ustapad/core/data/actions/deletion/deletion';
import {deleteTemplate} from '@ustapad/core/data/actions/messages/templates';
import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useTemplates} from '@ustapad/core/hooks/messages/useTemplates';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {Plus} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {showToast} from '@/store/toast.store';
import {Button} from '@components/ui/Button';
import {EditAndDelete, ListRow} from '@components/ui/ListRow';
import {SectionCard} from '@components/ui/SectionCard';
import {TemplateDialog} from '../components/TemplateDialog';

export function TemplatesPage(): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const templates = useTemplates();
  const [editing, setEditing] = useState<{templateId?: Id} | null>(null);

  async function remove(template: MessageTemplate): Promise<void> {
    await deleteTemplate(db, template);
    showToast({
      message: t('messages.templates.deleted'),
      about: template.name,
      undo: () => restoreRecord(db, 'templates', template.id),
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
