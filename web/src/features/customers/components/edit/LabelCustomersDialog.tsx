import {
  labelCustomers,
  type LabelChange,
} from '@ustapad/core/data/actions/customers/labelCustomers';
import type {Id} from '@ustapad/core/domain/records/fields';
import {useLabels} from '@ustapad/core/hooks/customers/useLabels';
import {useBook} from '@ustapad/core/hooks/useBook';
import {useAccount} from '@ustapad/core/hooks/useSession';
import {X} from 'lucide-react';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {useAction} from '@/hooks/useAction';
import {closeDialog, type Dialogs} from '@/store/dialog.store';
import {showToast} from '@/store/toast.store';
import {Dialog, DialogBody} from '@components/dialogs/Dialog';
import {Chip} from '@components/filters/Chip';
import {FieldGroup} from '@components/form/Field';
import {ColorDot} from '@components/ui/Pill';
import {NewLabelButton} from './NewLabelButton';

/** One choice saves for all the customers at once, and can be undone. */
export function LabelCustomersDialog({
  customerIds,
}: Dialogs['labelCustomers']): ReactNode {
  const {t} = useTranslation();
  const {db} = useAccount();
  const run = useAction();
  const {records} = useBook(book => book);
  const groups = useLabels('groups');
  const tags = useLabels('tags');
  const customers = t('customers.count', {count: customerIds.length});
  const tagsInUse = new Set(
    customerIds.flatMap(id => records.customers.get(id)?.tagIds ?? []),
  );

  function describe(change: LabelChange): string {
    // A label that was made a moment ago is not yet in this render's book.
    const latest = db.state.getState().records;
    if ('tagId' in change) {
      const name = latest.tags.get(change.tagId)?.name;
      return t(
        change.isOn ? 'web.selection.tagged' : 'web.selection.untagged',
        {customers, name},
      );
    }
    const name = change.groupId && latest.groups.get(change.groupId)?.name;
    return t(name ? 'web.selection.moved' : 'web.selection.ungrouped', {
      customers,
      name,
    });
  }

  function save(change: LabelChange): void {
    closeDialog();
    run(async () => {
      const {undo} = await labelCustomers(db, customerIds, change);
      showToast({message: describe(change), undo});
    });
  }

  const moveTo = (groupId: Id | null): void => save({groupId});
  const addTag = (tagId: Id): void => save({tagId, isOn: true});
  const removable = tags.filter(({id}) => tagsInUse.has(id));
  return (
    <Dialog
      title={t('web.selection.label')}
      subtitle={customers}
      onClose={closeDialog}>
      <DialogBody>
        <FieldGroup label={t('web.selection.moveToGroup')}>
          {groups.map(({id, name, color}) => (
            <Chip key={id} data-first onClick={() => moveTo(id)}>
              <ColorDot color={color} />
              {name}
            </Chip>
          ))}
          <Chip data-first onClick={() => moveTo(null)}>
            {t('common.none')}
          </Chip>
          <NewLabelButton collection="groups" onAdded={moveTo} />
        </FieldGroup>
        <FieldGroup label={t('web.selection.addTag')}>
          {tags.map(({id, name}) => (
            <Chip key={id} onClick={() => addTag(id)}>
              {name}
            </Chip>
          ))}
          <NewLabelButton collection="tags" onAdded={addTag} />
        </FieldGroup>
        {removable.length > 0 && (
          <FieldGroup label={t('web.selection.removeTag')}>
            {removable.map(({id, name}) => (
              <Chip key={id} onClick={() => save({tagId: id, isOn: false})}>
                {name}
                <X size={14} />
              </Chip>
            ))}
          </FieldGroup>
        )}
      </DialogBody>
    </Dialog>
  );
}
