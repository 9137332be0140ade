import type {LabelCollection} from '@ustapad/core/data/actions/labels';
import type {Id} from '@ustapad/core/domain/fields';
import {useLabelForm} from '@ustapad/core/forms/useLabelForm';
import {labelColors} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceField} from '../form/ChoiceField';
import {TextField} from '../form/TextField';
import {ColorDot} from '../ui/Pill';
import {FormDialog} from './FormDialog';

const COLOR_NAMES = Object.keys(labelColors) as (keyof typeof labelColors)[];

interface LabelDialogProps {
  collection: LabelCollection;
  labelId?: Id;
  onSaved?(labelId: Id): void;
  onClose(): void;
}

export function LabelDialog({
  collection,
  labelId,
  onSaved,
  onClose,
}: LabelDialogProps): ReactNode {
  const {t} = useTranslation();
  const saving = useLabelForm(collection, labelId);
  const colors = COLOR_NAMES.map(name => ({
    value: labelColors[name],
    label: (
      <>
        <ColorDot color={labelColors[name]} />
        {t(`labels.colors.${name}`)}
      </>
    ),
  }));

  return (
    <FormDialog
      width="narrow"
      title={t(`labels.${collection}.${labelId ? 'edit' : 'add'}`)}
      saving={saving}
      onSaved={() => onSaved?.(saving.labelId)}
      onClose={onClose}>
      <TextField
        data-first
        form={saving.form}
        name="name"
        label={t('labels.name')}
      />
      {collection === 'groups' && (
        <ChoiceField
          form={saving.form}
          name="color"
          label={t('labels.color')}
          choices={colors}
        />
      )}
    </FormDialog>
  );
}
