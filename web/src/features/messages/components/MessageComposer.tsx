import {noteMessageOpened} from '@ustapad/core/data/actions/messages/noteMessageOpened';
import type {Recipient} from '@ustapad/core/domain/messages/reach';
import {waMeLink} from '@ustapad/core/domain/phones/phone';
import {useComposer} from '@ustapad/core/hooks/messages/useComposer';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {ExternalLink} from 'lucide-react';
import type {ReactNode} from 'react';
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
  const {templates, template, chooseTemplate, draft} = useComposer(ledger);
  const {text, warnings, setText} = draft;

  function noteOpened(): void {
    run(() =>
      noteMessageOpened(db, ledger.customer.id, template).finally(closeDialog),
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
              value={template.id}
              onChange={chooseTemplate}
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
