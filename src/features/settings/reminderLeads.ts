import type {Translate} from '@ustapad/core/i18n/i18n';

import type {Option} from '@components/ui';

const HOUR = 60;
const DAY = 24 * HOUR;
const USUAL_LEADS = [0, 15, 30, HOUR, 2 * HOUR, DAY, 2 * DAY];

/** In minutes. The present lead is among them, even an unusual one from a backup. */
export function reminderLeadOptions(
  present: number,
  t: Translate,
): Option<number>[] {
  return [...new Set([...USUAL_LEADS, present])]
    .sort((a, b) => a - b)
    .map(value => ({value, label: describeLead(value, t)}));
}

function describeLead(minutes: number, t: Translate): string {
  if (minutes === 0) return t('settings.reminderLead.atTheTime');
  if (minutes % DAY === 0)
    return t('settings.reminderLead.days', {count: minutes / DAY});
  if (minutes % HOUR === 0)
    return t('settings.reminderLead.hours', {count: minutes / HOUR});
  return t('settings.reminderLead.minutes', {count: minutes});
}
