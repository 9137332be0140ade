import type {Id} from '../../../domain/records/fields';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {changeCustomer} from './customers';

export type LabelChange = {groupId: Id | null} | {tagId: Id; isOn: boolean};

/** Gives the change that takes this one back, or null if the customer needed none. */
function apply(edit: Edit, id: Id, change: LabelChange): LabelChange | null {
  const {groupId, tagIds} = edit.get('customers', id);
  if ('groupId' in change) {
    if (groupId === change.groupId) return null;
    changeCustomer(edit, id, change);
    return {groupId};
  }
  const {tagId, isOn} = change;
  if (tagIds.includes(tagId) === isOn) return null;
  changeCustomer(edit, id, {
    tagIds: isOn ? [...tagIds, tagId] : tagIds.filter(other => other !== tagId),
  });
  return {tagId, isOn: !isOn};
}

/** Sets the group, or puts a tag on or off, in one save. Undoing it leaves other edits alone. */
export async function labelCustomers(
  db: LocalDatabase,
  customerIds: readonly Id[],
  change: LabelChange,
): Promise<{undo(): Promise<void>}> {
  const reversals = new Map<Id, LabelChange>();
  await db.save(edit => {
    for (const id of customerIds) {
      const reversal = apply(edit, id, change);
      if (reversal) reversals.set(id, reversal);
    }
  });
  return {
    undo: () =>
      db.save(edit => {
        for (const [id, reversal] of reversals) apply(edit, id, reversal);
      }),
  };
}
