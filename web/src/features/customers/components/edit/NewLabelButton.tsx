import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useInlineLabelForm} from '@ustapad/core/forms/customers/useInlineLabelForm';
import {Plus} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LabelDialog} from '@components/dialogs/LabelDialog';

interface NewLabelProps {
  collection: LabelCollection;
  onAdded(id: Id): void;
}

export function NewLabelButton({
  collection,
  onAdded,
}: NewLabelProps): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        onClick={() => setIsOpen(true)}
        className="chip border-dashed border-placeholder">
        <Plus size={14} />
        {t(`labels.${collection}.add`)}
      </button>
      {isOpen && (
        <NewLabelDialog
          collection={collection}
          onAdded={onAdded}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function NewLabelDialog({
  collection,
  onAdded,
  onClose,
}: NewLabelProps & {onClose(): void}): ReactNode {
  const saving = useInlineLabelForm(collection, onAdded);
  return (
    <LabelDialog
      collection={collection}
      action="add"
      saving={saving}
      onClose={onClose}
    />
  );
}
