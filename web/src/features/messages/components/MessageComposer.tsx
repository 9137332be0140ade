import {noteReminderOpened} from '@ustapad/core/data/actions/customers/customers';
import type {Recipient} from '@ustapad/core/domain/messages/reach';
import {suggestTemplate} from '@ustapad/core/domain/messages/templates';
import {waMeLink} from '@ustapad/core/domain/phones/phone';
import {useDraft} from '@ustapad/core/hooks/messages/useDraft';
import {useTemplates} from '@ustapad/core/hooks/messages/useTemplates';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {ExternalLink} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {closeDialog} from '@/store/dialog.store';
import {DialogBody, DialogFooter} from '@components/dialogs/Dialog';
import {Choices} from '@components/form/ChoiceField';
import {Field, FieldGroup} from '@components/form/Field';
import {buttonClass} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

export function MessageComposer({ledger, number}: Recipient): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const templates = useTemplates();
  const [templateId, setTemplateId] = useState(
    suggestTemplate(templates, ledger)?.id ?? '',
  );
  const template = templates.find(({id}) => id === templateId);
  const {text, warnings, setText} = useDraft(template?.body ?? '', ledger);

  function noteOpened(): void {
    run(() =>
      noteReminderOpened(db, ledger.customer.id, template?.name ?? '').finally(
        closeDialog,
      ),
    );
  }

  return (
    <>
      <DialogBody>
        {templates.length > 0 && (
          <FieldGroup label={t('messages.chooseTemplate')}>
            <Choices
              choices={templates.map(({id, name}) => ({
                value: id,
                label: name,
              }))}
              value={templateId}
              onChange={id => setTemplateId(id)}
            />
          </FieldGroup>
        )}
        <Field label={t('messages.templates.body')}>
          {control => (
            <textarea
              {...control}
              rows={5}
              value={text}
              onChange={event => setText(event.target.value)}
              className="input"
            />
          )}
        </Field>
        {warnings.map(warning => (
          <Notice key={warning} kind="warning">
            {warning}
          </Notice>
        ))}
      </DialogBody>
      <DialogFooter>
        <a
          data-first
          href={waMeLink(number, text)}
          target="_blank"
          rel="noreferrer"
          onClick={noteOpened}
          className={buttonClass('primary')}>
          <ExternalLink size={16} />
          {t(
            warnings.length > 0
              ? 'messages.openAnyway'
              : 'messages.openWhatsApp',
          )}
        </a>
      </DialogFooter>
    </>
  );
}
