import type {Reminder} from '@ustapad/core/domain/calendar/reminders';
import type {Settings} from '@ustapad/core/domain/records/records';
import {formatterFor} from '@ustapad/core/i18n/format';
import {translatorFor, type Translate} from '@ustapad/core/i18n/i18n';

import type {ScheduledNotification} from '@services/notifications';

const MOST_NAMES = 3;

function listNames(all: string[], t: Translate): string {
  const names = all.slice(0, MOST_NAMES).join(', ');
  const count = all.length - MOST_NAMES;
  return count > 0 ? t('reminders.andOthers', {names, count}) : names;
}

export function wordReminder(
  reminder: Reminder,
  settings: Settings,
): ScheduledNotification {
  const t = translatorFor(settings.language);
  const format = formatterFor(settings);
  const words =
    reminder.kind === 'appointment'
      ? {
          title: t('reminders.appointment', {name: reminder.customerName}),
          body: format.dateTime(reminder.appointmentAt),
        }
      : {
          title: t('reminders.due', {amount: format.money(reminder.amount)}),
          body: listNames(reminder.customerNames, t),
        };
  return {
    id: reminder.id,
    at: reminder.fireAt,
    target: reminder.target,
    ...words,
  };
}
