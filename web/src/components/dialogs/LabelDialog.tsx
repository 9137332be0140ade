import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {LabelValues} from '@ustapad/core/forms/customers/useLabelForm';
import type {SavingForm} from '@ustapad/core/forms/useSavingForm';
import {labelColors} from '@ustapad/core/theme/tokens';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {ChoiceField} from '@components/form/ChoiceField';
import {TextField} from '@components/form/TextField';
import {ColorDot} from '@components/ui/Pill';
import {FormDialog} from './FormDialog';

const COLOR_NAMES = Object.keys(labelColors) as (keyof typeof labelColors)[];

interface LabelDialogProps {
  collection: LabelCollection;
  action: 'add' | 'edit';
  saving: SavingForm<LabelValues>;
  onClose(): void;
}

export function LabelDialog({
  collection,
  action,
  saving,
  onClose,
}: LabelDialogProps): ReactNode {
  const {t} = useTranslation();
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
      title={t(`labels.${collection}.${action}`)}
      saving={saving}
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
