import type {Ledger} from '../../domain/ledger/ledger';
import type {Letter} from '../../domain/messages/messageLinks';
import {
  fillTemplate,
  placeholdersIn,
  unknownPlaceholders,
} from '../../domain/messages/placeholders';
import {hasEverPaid, lastJobOf} from '../../domain/messages/suggestTemplate';
import {
  isReminder,
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from '../../domain/messages/templates';
import {addDays} from '../../domain/values/days';
import {formatterFor} from '../../i18n/format';
import {translatorFor} from '../../i18n/i18n';
import {emailSubject} from './emailSubject';
import {messageDetails, type MessageContext} from './messageDetails';

export interface Message extends Letter {
  /** In the user's language. If there are any, show them before the message goes out. */
  warnings: string[];
  /** Names a business detail that was left out because the owner has not given it. */
  advice: string | null;
}

const BUSINESS_DETAILS = ['businessName', 'howToPay'] as const;

/** Why the template does not suit this customer, however it is worded. */
function describeMisfit(
  template: MessageTemplate,
  ledger: Ledger,
  {settings, today}: MessageContext,
): string | null {
  const t = translatorFor(settings.language);
  const format = formatterFor(settings);
  const {id, body} = template;
  const {balance, dues} = ledger;
  const namesBalance = placeholdersIn(body).includes('balance');
  if (balance < 0 && (isReminder(template) || namesBalance))
    return t('messages.warnings.credit', {amount: format.money(-balance)});
  if (balance === 0 && isReminder(template))
    return t('messages.warnings.nothingOwed');
  if (id === READY_TEMPLATE_IDS.thanks && !hasEverPaid(ledger))
    return t('messages.warnings.neverPaid');
  const hasInstallment = dues.some(({source}) => source === 'installment');
  if (id === READY_TEMPLATE_IDS.installment && !hasInstallment)
    return t('messages.warnings.noInstallment');
  const job = id === READY_TEMPLATE_IDS.jobDone && lastJobOf(ledger, today);
  if (job && job.date < addDays(today, -1))
    return t('messages.warnings.oldJob', {day: format.day(job.date)});
  return null;
}

export function composeMessage(
  template: MessageTemplate,
  ledger: Ledger,
  context: MessageContext,
): Message {
  const t = translatorFor(context.settings.language);
  const details = messageDetails(template, ledger, context);
  const {text, holes, leftOut} = fillTemplate(template.body, details);
  const misfit = describeMisfit(template, ledger, context);
  const warnings = [
    // A misfit is the reason for the holes, so it is said in their place.
    ...(misfit
      ? [misfit]
      : holes.map(hole => t(`messages.warnings.holes.${hole}`))),
    ...unknownPlaceholders(template.body).map(typed =>
      t('messages.warnings.unknownPlaceholder', {typed}),
    ),
  ];
  const asksForPayment = isReminder(template);
  const topic = t(
    asksForPayment ? 'messages.subjects.reminder' : 'messages.subjects.other',
  );
  const wanted = BUSINESS_DETAILS.find(name => leftOut.includes(name));
  return {
    subject: emailSubject(topic, context.settings),
    text,
    warnings,
    advice: asksForPayment && wanted ? t(`messages.advice.${wanted}`) : null,
  };
}
