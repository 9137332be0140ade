import type {Id} from '../../domain/fields';
import {
  isLive,
  type FieldsOf,
  type Group,
  type Tag,
} from '../../domain/records';
import {foldText} from '../../domain/search';
import {labelColors} from '../../theme/tokens';
import type {LocalBook} from '../book/LocalBook';

export type LabelCollection = 'groups' | 'tags';

export function saveLabel<C extends LabelCollection>(
  book: LocalBook,
  collection: C,
  id: Id,
  fields: FieldsOf<C>,
): Promise<void> {
  return book.save(edit => void edit.save(collection, id, fields));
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
