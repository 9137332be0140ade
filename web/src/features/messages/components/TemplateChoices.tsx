import type {MessageTemplate} from '@ustapad/core/domain/messages/templates';
import type {Id} from '@ustapad/core/domain/records/fields';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Choices} from '@components/form/ChoiceField';
import {FieldGroup} from '@components/form/Field';

interface TemplateChoicesProps {
  templates: MessageTemplate[];
  chosenId: Id;
  onChoose(id: Id): void;
}

export function TemplateChoices({
  templates,
  chosenId,
  onChoose,
}: TemplateChoicesProps): ReactNode {
  const {t} = useTranslation();
  if (templates.length === 0)
    return <p className="text-muted">{t('messages.templates.empty')}</p>;
  return (
    <FieldGroup label={t('messages.chooseTemplate')}>
      <Choices
        choices={templates.map(({id, name}) => ({value: id, label: name}))}
        value={chosenId}
        onChange={onChoose}
      />
    </FieldGroup>
  );
}
