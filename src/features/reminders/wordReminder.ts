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

function wordsFor(
  reminder: Reminder,
  settings: Settings,
): {title: string; body: string} {
  const t = translatorFor(settings.language);
  const format = formatterFor(settings);
  switch (reminder.kind) {
    case 'appointment':
      return {
        title: t('reminders.appointment', {name: reminder.customerName}),
        body: format.dateTime(reminder.appointmentAt),
      };
    case 'morning':
      return {
        title: t('visits.morning', {count: reminder.customerNames.length}),
        body: listNames(reminder.customerNames, t),
      };
    case 'due':
      return {
        title: t('reminders.due', {amount: format.money(reminder.amount)}),
        body: listNames(reminder.customerNames, t),
      };
  }
}

export function wordReminder(
  reminder: Reminder,
  settings: Settings,
): ScheduledNotification {
  const {id, fireAt: at, target} = reminder;
  return {id, at, target, ...wordsFor(reminder, settings)};
}
