import {listTemplates} from '../../../domain/messages/templates';
import type {Id} from '../../../domain/records/fields';
import type {FieldsOf} from '../../../domain/records/records';
import {translatorFor} from '../../../i18n/i18n';
import type {LocalDatabase} from '../../db/LocalDatabase';

type TemplateFields = FieldsOf<'templates'>;

/** A ready-made template has no record until it is first changed. */
export function saveTemplate(
  db: LocalDatabase,
  id: Id,
  fields: TemplateFields,
): Promise<void> {
  return db.save(edit => {
    const t = translatorFor(edit.book.settings.language);
    const ready = listTemplates(
      [],
      t('readyTemplates', {returnObjects: true}),
    ).find(template => template.id === id);
    if (ready && !edit.find('templates', id))
      edit.createDefault('templates', ready, id, fields);
    else edit.save('templates', id, fields);
  });
}

/** Deleting a ready-made template that has no record writes a deleted one. */
export function deleteTemplate(
  db: LocalDatabase,
  {id, name, body}: TemplateFields & {id: Id},
): Promise<void> {
  return db.save(edit => {
    const stored = edit.find('templates', id);
    if (stored) edit.remove('templates', stored);
    else
      edit.createDefault('templates', {name, body}, id, {deletedAt: edit.now});
  });
}
