import {hasLabel, LabelNames} from '../../../domain/customers/labelNames';
import type {Id} from '../../../domain/records/fields';
import {isLive, type FieldsOf} from '../../../domain/records/records';
import {labelColors} from '../../../theme/tokens';
import type {Edit} from '../../db/Edit';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {importedIds} from './importedIds';

export type LabelCollection = 'groups' | 'tags';

/** The id comes from the name, so two devices that add one name before they sync add one label. */
export function createLabel(
  edit: Edit,
  collection: LabelCollection,
  {name, color}: FieldsOf<'groups'>,
): Id {
  const id = importedIds(collection)(edit, [name.toLowerCase()]);
  if (collection === 'tags') edit.createDerived('tags', {name}, id);
  else edit.createDerived('groups', {name, color}, id);
  return id;
}

/** A name that is already in use gives that label's id. */
export function addLabel(
  db: LocalDatabase,
  collection: LabelCollection,
  fields: FieldsOf<'groups'>,
): Promise<Id> {
  return db.save(edit => {
    const namesake = new LabelNames(edit.book[collection]).find(fields.name);
    return namesake?.id ?? createLabel(edit, collection, fields);
  });
}

export function saveLabel<C extends LabelCollection>(
  db: LocalDatabase,
  collection: C,
  id: Id,
  fields: FieldsOf<C>,
): Promise<void> {
  return db.save(edit => void edit.save(collection, id, fields));
}

/** If another has taken its name since, it stays deleted and its customers join that one. */
export function reviveLabel(
  edit: Edit,
  collection: LabelCollection,
  id: Id,
): void {
  const label = edit.get(collection, id);
  if (isLive(label)) return;
  const namesake = new LabelNames(edit.book[collection]).find(label.name);
  if (!namesake) return edit.revive(collection, label);

  const swap = (labelId: Id): Id => (labelId === id ? namesake.id : labelId);
  for (const customer of edit.book.customers) {
    if (!hasLabel(customer, id)) continue;
    edit.put('customers', {
      ...customer,
      groupId: customer.groupId && swap(customer.groupId),
      tagIds: [...new Set(customer.tagIds.map(swap))],
    });
  }
}

/** New groups take the colours in turn. */
export function colorForGroup(position: number): string {
  const colors = Object.values(labelColors);
  return colors[position % colors.length] ?? labelColors.blue;
}
