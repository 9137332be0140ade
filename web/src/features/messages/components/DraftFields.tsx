import {describeDestination} from '@ustapad/core/domain/messages/destinations';
import type {ChannelChoice} from '@ustapad/core/hooks/messages/useChannelChoice';
import type {Draft} from '@ustapad/core/hooks/messages/useDraft';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Choices} from '@components/form/ChoiceField';
import {Field, FieldGroup} from '@components/form/Field';
import {Button} from '@components/ui/Button';
import {Notice} from '@components/ui/Notice';

interface DraftFieldsProps {
  draft: Draft;
  choice: ChannelChoice;
}

export function DraftFields({draft, choice}: DraftFieldsProps): ReactNode {
  const {t} = useTranslation();
  const refresh = draft.refresh && (
    <Button isSmall onClick={draft.refresh}>
      {t('messages.warnings.refresh')}
    </Button>
  );
  return (
    <>
      <FieldGroup
        label={t('messages.sendTo', {
          destination: describeDestination(choice.destination),
        })}>
        <Choices
          choices={choice.channels.map(value => ({
            value,
            label: t(`messages.channels.${value}`),
          }))}
          value={choice.destination.channel}
          onChange={choice.choose}
        />
      </FieldGroup>
      <Notice kind="warning" actions={refresh}>
        {draft.warnings.join(' ')}
      </Notice>
      <Field label={t('messages.templates.body')}>
        {control => (
          <textarea
            {...control}
            rows={11}
            value={draft.text}
            onChange={event => draft.setText(event.target.value)}
            className="input"
          />
        )}
      </Field>
      <Notice kind="info">{draft.advice}</Notice>
    </>
  );
}
