import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {NAME_LIMITS} from '@ustapad/core/forms/customers/useLabelForm';
import {useSavingForm} from '@ustapad/core/forms/useSavingForm';
import {useLabelNamed} from '@ustapad/core/hooks/customers/useLabels';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';

import {SaveButton, TextField} from '@components/form';
import {BottomSheet} from '@components/ui';

interface NewLabelSheetProps {
  collection: LabelCollection;
  onAdd: (id: Id) => void;
  onClose: () => void;
}

/** A name that is in use already gives that label, and makes no second one. */
export function NewLabelSheet({
  collection,
  onAdd,
  onClose,
}: NewLabelSheetProps): ReactNode {
  const {t} = useTranslation();
  const labelNamed = useLabelNamed(collection);
  const saving = useSavingForm({
    defaultValues: {name: ''},
    schema: input => v.object({name: input.text(NAME_LIMITS[collection])}),
    save: async ({name}) => onAdd(await labelNamed(name)),
  });

  async function add(): Promise<void> {
    if (await saving.submit()) onClose();
  }

  return (
    <BottomSheet
      visible
      title={t(`labels.${collection}.add`)}
      onClose={onClose}
      footer={
        <SaveButton saving={saving} label={t('common.add')} onPress={add} />
      }>
      <TextField
        autoFocus
        control={saving.form.control}
        name="name"
        label={t('labels.name')}
        hint={t(`labels.${collection}.about`)}
        returnKeyType="done"
        onSubmitEditing={add}
      />
    </BottomSheet>
  );
}
