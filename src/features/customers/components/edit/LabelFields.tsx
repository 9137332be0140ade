import type {CustomerForm} from '@ustapad/core/forms/customers/useCustomerForm';
import type {ReactNode} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {FieldFrame} from '@components/form';
import {LabelChips} from './LabelChips';

export function LabelFields({
  control,
}: Pick<CustomerForm['form'], 'control'>): ReactNode {
  const {t} = useTranslation();
  const {field: group} = useController({control, name: 'groupId'});
  const {field: tags, fieldState} = useController({control, name: 'tagIds'});

  return (
    <>
      <FieldFrame label={t('customers.field.group')}>
        <LabelChips
          collection="groups"
          chosenIds={group.value ? [group.value] : []}
          onAdd={group.onChange}
          onRemove={() => group.onChange(null)}
        />
      </FieldFrame>
      <FieldFrame
        label={t('customers.field.tags')}
        error={fieldState.error?.message}>
        <LabelChips
          collection="tags"
          chosenIds={tags.value}
          onAdd={id => tags.onChange([...new Set([...tags.value, id])])}
          onRemove={id =>
            tags.onChange(tags.value.filter(other => other !== id))
          }
        />
      </FieldFrame>
    </>
  );
}
