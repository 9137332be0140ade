import type {LabelCollection} from '@ustapad/core/data/actions/customers/labels';
import type {Id} from '@ustapad/core/domain/records/fields';
import {Plus} from 'lucide-react';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {LabelDialog} from '@components/dialogs/LabelDialog';

export function NewLabelButton({
  collection,
  onAdded,
}: {
  collection: LabelCollection;
  onAdded(id: Id): void;
}): ReactNode {
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        onClick={() => setIsOpen(true)}
        className="chip border-dashed border-slate-400">
        <Plus size={14} />
        {t(`labels.${collection}.add`)}
      </button>
      {isOpen && (
        <LabelDialog
          collection={collection}
          onSaved={onAdded}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
