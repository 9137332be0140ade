import type {Id} from '@ustapad/core/domain/records/fields';
import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import {useLabels} from '@ustapad/core/hooks/customers/useLabels';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {Chip} from '@components/filters/Chip';
import {ChoiceField} from '@components/form/ChoiceField';
import {FieldGroup} from '@components/form/Field';
import {ColorDot} from '@components/ui/Pill';
import {NewLabelButton} from './NewLabelButton';

export function LabelFields({form}: Pick<CustomerForm, 'form'>): ReactNode {
  const {t} = useTranslation();
  const tags = useLabels('tags');
  const {field: tagIds, fieldState} = useController({
    control: form.control,
    name: 'tagIds',
  });
  const groupChoices = useLabels('groups').map(({id, name, color}) => ({
    value: id,
    label: (
      <>
        <ColorDot color={color} />
        {name}
      </>
    ),
  }));

  function setTag(id: Id, isOn: boolean): void {
    const others = form.getValues('tagIds').filter(other => other !== id);
    tagIds.onChange(isOn ? [...others, id] : others);
  }

  return (
    <>
      <ChoiceField
        form={form}
        name="groupId"
        label={t('customers.field.group')}
        choices={[{value: null, label: t('common.none')}, ...groupChoices]}>
        <NewLabelButton
          collection="groups"
          onAdded={id => form.setValue('groupId', id, {shouldDirty: true})}
        />
      </ChoiceField>
      <FieldGroup
        label={t('customers.field.tags')}
        error={fieldState.error?.message}>
        {tags.map(({id, name}) => (
          <Chip
            key={id}
            isOn={tagIds.value.includes(id)}
            onClick={() => setTag(id, !tagIds.value.includes(id))}>
            {name}
          </Chip>
        ))}
        <NewLabelButton collection="tags" onAdded={id => setTag(id, true)} />
      </FieldGroup>
    </>
  );
}
