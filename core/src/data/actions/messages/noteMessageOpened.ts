import {
  isReminder,
  type MessageTemplate,
} from '../../../domain/messages/templates';
import type {Id} from '../../../domain/records/fields';
import type {Channel} from '../../../domain/records/records';
import type {LocalDatabase} from '../../db/LocalDatabase';

/**
 * Keeps the channel for next time, and notes a reminder. We cannot know that a
 * message was sent, only that it was opened for sending.
 */
export function noteMessageOpened(
  db: LocalDatabase,
  customerId: Id,
  template: MessageTemplate,
  channel: Channel,
): Promise<void> {
  return db.saveFor(customerId, edit => {
    const customer = edit.get('customers', customerId);
    if (channel !== (customer.lastChannel ?? 'whatsapp'))
      edit.save('customers', customerId, {...customer, lastChannel: channel});
    if (isReminder(template))
      edit.log('reminder_opened', {
        customerId,
        refId: customerId,
        summary: template.name,
      });
  });
}
