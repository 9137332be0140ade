import {
  isReminder,
  type MessageTemplate,
} from '../../../domain/messages/templates';
import type {Id} from '../../../domain/records/fields';
import type {LocalDatabase} from '../../db/LocalDatabase';
import {noteReminderOpened} from '../customers/customers';

/** Only a message that asks for payment counts as a reminder. */
export async function noteMessageOpened(
  db: LocalDatabase,
  customerId: Id,
  template: MessageTemplate,
): Promise<void> {
  if (isReminder(template))
    await noteReminderOpened(db, customerId, template.name);
}
