import type {Id} from '../../../domain/records/fields';
import type {FieldsOf} from '../../../domain/records/records';
import type {LocalDatabase} from '../../db/LocalDatabase';

type TemplateFields = FieldsOf<'templates'>;

export function saveTemplate(
  db: LocalDatabase,
  id: Id,
  fields: TemplateFields,
): Promise<void> {
  return db.save(edit => void edit.save('templates', id, fields));
}

/** A ready-made template has no record yet, so deleting it writes a deleted one. */
export function deleteTemplate(
  db: LocalDatabase,
  {id, name, body}: TemplateFields & {id: Id},
): Promise<void> {
  return db.save(edit => {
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
