import {useResultText} from '@ustapad/core/hooks/useResultText';
import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useLabelForm} from '@ustapad/core/forms/customers/useLabelForm';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useDeleteWithUndo} from '@/hooks/useDeleteWithUndo';
import {SaveButton, TextField} from '@components/form';
import {BottomSheet, Button} from '@components/ui';
import {ColorField} from './ColorField';

interface LabelSheetProps {
  collection: LabelCollection;
  /** Left out for a new one. */
  labelId?: Id;
  onClose: () => void;
}

/** Open for as long as it is mounted. */
export function LabelSheet({
  collection,
  labelId,
  onClose,
}: LabelSheetProps): ReactNode {
  const {t} = useTranslation();
  const resultText = useResultText();
  const deleteWithUndo = useDeleteWithUndo();
  const saving = useLabelForm(collection, labelId);
  const {control} = saving.form;

  async function save(): Promise<void> {
    if (await saving.submit()) onClose();
  }

  async function remove(id: Id): Promise<void> {
    const done = resultText(t(`labels.${collection}.deleted`), collection, id);
    if (await deleteWithUndo(collection, id, done)) onClose();
  }

  return (
    <BottomSheet
      visible
      title={t(`labels.${collection}.${labelId ? 'edit' : 'add'}`)}
      onClose={onClose}
      footer={
        <>
          <SaveButton saving={saving} onPress={save} />
          {labelId ? (
            <Button
              variant="dangerText"
              icon="trash-can-outline"
              label={t('common.delete')}
              onPress={() => remove(labelId)}
            />
          ) : null}
        </>
      }>
      <TextField
        control={control}
        name="name"
        label={t('labels.name')}
        autoFocus={!labelId}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {collection === 'groups' && <ColorField control={control} />}
    </BottomSheet>
  );
}
