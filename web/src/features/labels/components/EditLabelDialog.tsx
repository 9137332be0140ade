import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useLabelForm} from '@ustapad/core/forms/customers/useLabelForm';
import type {ReactNode} from 'react';

import {LabelDialog} from '@components/dialogs/LabelDialog';

interface EditLabelDialogProps {
  collection: LabelCollection;
  /** Left out for a new label. */
  labelId?: Id;
  onClose(): void;
}

export function EditLabelDialog({
  collection,
  labelId,
  onClose,
}: EditLabelDialogProps): ReactNode {
  const saving = useLabelForm(collection, labelId);
  return (
    <LabelDialog
      collection={collection}
      action={labelId ? 'edit' : 'add'}
      saving={saving}
      onClose={onClose}
    />
  );
}
