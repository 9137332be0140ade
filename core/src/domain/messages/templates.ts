import type {Id} from '../records/fields';
import {isLive, type Template} from '../records/records';
import {firstEnteredFirst} from '../values/order';
import {placeholdersIn, type Placeholder} from './placeholders';

/** Fixed, so that an edit or a deletion means the same template on every device. */
export const READY_TEMPLATE_IDS = {
  gentle: '00000000-0000-4000-8000-000000000101',
  overdue: '00000000-0000-4000-8000-000000000102',
  installment: '00000000-0000-4000-8000-000000000103',
  jobDone: '00000000-0000-4000-8000-000000000105',
  comingTomorrow: '00000000-0000-4000-8000-000000000106',
  thanks: '00000000-0000-4000-8000-000000000104',
};
type ReadyTemplate = keyof typeof READY_TEMPLATE_IDS;

export type MessageTemplate = Pick<Template, 'id' | 'name' | 'body'>;
export type ReadyWording = Record<
  ReadyTemplate,
  Pick<Template, 'name' | 'body'>
>;

const READY_REMINDERS = [
  READY_TEMPLATE_IDS.gentle,
  READY_TEMPLATE_IDS.overdue,
  READY_TEMPLATE_IDS.installment,
];

const ABOUT_A_DEBT: readonly Placeholder[] = [
  'amountDue',
  'balance',
  'dueDate',
  'overdueAmount',
  'owedFor',
  'howToPay',
  'iban',
];

/** A ready-made template keeps its purpose when edited. The user's own is a reminder if it speaks of a debt. */
export function isReminder({id, body}: MessageTemplate): boolean {
  return Object.values(READY_TEMPLATE_IDS).includes(id)
    ? READY_REMINDERS.includes(id)
    : placeholdersIn(body).some(name => ABOUT_A_DEBT.includes(name));
}

/** The ready-made templates, as edited or deleted, and then the user's own. */
export function listTemplates(
  stored: readonly Template[],
  wording: ReadyWording,
): MessageTemplate[] {
  const templates = new Map<Id, MessageTemplate>();
  for (const [key, id] of Object.entries(READY_TEMPLATE_IDS)) {
    templates.set(id, {id, ...wording[key as ReadyTemplate]});
  }
  for (const template of [...stored].sort(firstEnteredFirst)) {
    if (isLive(template)) templates.set(template.id, template);
    else templates.delete(template.id);
  }
  return [...templates.values()];
}
