import {balanceStatusOf, type Ledger} from '../ledger/ledger';
import type {Day, Id, Money} from '../records/fields';
import {isLive, type Settings, type Template} from '../records/records';
import {firstEnteredFirst} from '../values/order';

export const PLACEHOLDERS = [
  'name',
  'balance',
  'dueDate',
  'overdueAmount',
  'businessName',
  'iban',
] as const;
export type Placeholder = (typeof PLACEHOLDERS)[number];

/** Fixed, so that an edit or a deletion means the same template on every device. */
export const READY_TEMPLATE_IDS = {
  gentle: '00000000-0000-4000-8000-000000000101',
  overdue: '00000000-0000-4000-8000-000000000102',
  installment: '00000000-0000-4000-8000-000000000103',
  thanks: '00000000-0000-4000-8000-000000000104',
};
type ReadyTemplate = keyof typeof READY_TEMPLATE_IDS;

export type MessageTemplate = Pick<Template, 'id' | 'name' | 'body'>;
export type ReadyWording = Record<
  ReadyTemplate,
  Pick<Template, 'name' | 'body'>
>;

export interface MessageContext {
  ledger: Ledger;
  settings: Pick<Settings, 'businessName' | 'iban'>;
  format: {money: (amount: Money) => string; day: (day: Day) => string};
}

export interface FilledMessage {
  text: string;
  /** Placeholders with nothing to put in them. They are left blank. */
  holes: Placeholder[];
  /** It names the balance of a customer who is in credit. */
  callsCreditADebt: boolean;
  /** The user must see the message before it goes out. */
  needsReview: boolean;
}

const IN_BRACES = /\{([^{}]*)\}/g;

function isPlaceholder(name: string): name is Placeholder {
  return PLACEHOLDERS.some(placeholder => placeholder === name);
}

/** As they were typed, braces included. */
export function unknownPlaceholders(body: string): string[] {
  const typed = new Set(body.match(IN_BRACES));
  return [...typed].filter(text => !isPlaceholder(text.slice(1, -1)));
}

function valuesFor({
  ledger,
  settings,
  format,
}: MessageContext): Record<Placeholder, string> {
  const dueDate = ledger.dues[0]?.dueDate;
  return {
    name: ledger.customer.name,
    balance: format.money(ledger.balance),
    dueDate: dueDate ? format.day(dueDate) : '',
    overdueAmount: ledger.overdue > 0 ? format.money(ledger.overdue) : '',
    businessName: settings.businessName?.trim() ?? '',
    iban: settings.iban?.trim() ?? '',
  };
}

export function fillTemplate(
  body: string,
  context: MessageContext,
): FilledMessage {
  const values = valuesFor(context);
  const used = PLACEHOLDERS.filter(name => body.includes(`{${name}}`));
  const holes = used.filter(name => values[name] === '');
  const callsCreditADebt =
    used.includes('balance') && context.ledger.balance < 0;
  return {
    text: body.replace(IN_BRACES, (typed, name: string) =>
      isPlaceholder(name) ? values[name] : typed,
    ),
    holes,
    callsCreditADebt,
    needsReview:
      holes.length > 0 ||
      callsCreditADebt ||
      unknownPlaceholders(body).length > 0,
  };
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

const SUGGESTED_IDS = {
  overdue: READY_TEMPLATE_IDS.overdue,
  owes: READY_TEMPLATE_IDS.gentle,
  settled: READY_TEMPLATE_IDS.thanks,
  credit: READY_TEMPLATE_IDS.thanks,
};

/** The ready-made template that suits the customer or, if that was deleted, the first. */
export function suggestTemplate(
  templates: readonly MessageTemplate[],
  ledger: Pick<Ledger, 'balance' | 'overdue'>,
): MessageTemplate | undefined {
  const suggestedId = SUGGESTED_IDS[balanceStatusOf(ledger)];
  return templates.find(({id}) => id === suggestedId) ?? templates[0];
}
