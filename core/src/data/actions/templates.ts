import type {Id} from '../../domain/fields';
import type {FieldsOf} from '../../domain/records';
import type {LocalBook} from '../book/LocalBook';

type TemplateFields = FieldsOf<'templates'>;

export function saveTemplate(
  book: LocalBook,
  id: Id,
  fields: TemplateFields,
): Promise<void> {
  return book.save(edit => void edit.save('templates', id, fields));
}

/** A ready-made template has no record yet, so deleting it writes a deleted one. */
export function deleteTemplate(
  book: LocalBook,
  {id, name, body}: TemplateFields & {id: Id},
): Promise<void> {
  return book.save(edit => {
    const unsaved = {
      id,
      name,
      body,
      ownerId: '',
      createdAt: edit.now,
      updatedAt: edit.now,
      deletedAt: null,
    };
    edit.remove('templates', edit.find('templates', id) ?? unsaved);
  });
}
