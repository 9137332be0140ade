import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useInlineLabelForm} from '@ustapad/core/forms/customers/useInlineLabelForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {SaveButton, TextField} from '@components/form';
import {BottomSheet} from '@components/ui';

interface NewLabelSheetProps {
  collection: LabelCollection;
  onAdd: (id: Id) => void;
  onClose: () => void;
}

export function NewLabelSheet({
  collection,
  onAdd,
  onClose,
}: NewLabelSheetProps): ReactNode {
  const {t} = useTranslation();
  const saving = useInlineLabelForm(collection, onAdd);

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
