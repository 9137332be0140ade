import {foldText} from '../../../domain/customers/search';
import type {Id} from '../../../domain/records/fields';
import {
  isLive,
  type FieldsOf,
  type Group,
  type Tag,
} from '../../../domain/records/records';
import {labelColors} from '../../../theme/tokens';
import type {LocalDatabase} from '../../db/LocalDatabase';

export type LabelCollection = 'groups' | 'tags';

export function saveLabel<C extends LabelCollection>(
  db: LocalDatabase,
  collection: C,
  id: Id,
  fields: FieldsOf<C>,
): Promise<void> {
  return db.save(edit => void edit.save(collection, id, fields));
}

/** "VIP" and "vip" are the same label. */
export function findLabel<Label extends Group | Tag>(
  labels: readonly Label[],
  name: string,
): Label | undefined {
  const wanted = foldText(name.trim());
  return labels.find(label => isLive(label) && foldText(label.name) === wanted);
}

/** New groups take the colours in turn. */
export function colorForGroup(position: number): string {
  const colors = Object.values(labelColors);
  return colors[position % colors.length] ?? labelColors.blue;
}
