import type {Book} from '../../domain/ledger/book';
import type {Ledger} from '../../domain/ledger/ledger';
import {duesAskedFor} from '../../domain/messages/duesAskedFor';
import {placeholdersIn, type Details} from '../../domain/messages/placeholders';
import {lastJobOf} from '../../domain/messages/suggestTemplate';
import {
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from '../../domain/messages/templates';
import {addDays} from '../../domain/values/days';
import {sumOf} from '../../domain/values/money';
import {nextVisit} from '../../domain/visits/openVisits';
import {formatterFor} from '../../i18n/format';
import {translatorFor} from '../../i18n/i18n';
import {withVisitTime} from '../../i18n/visitText';
import {howToPayLines} from '../howToPay/howToPayLines';
import {describeDues, describeWholeDebt} from './describeDues';

export type MessageContext = Pick<Book, 'settings' | 'today'>;

/** What each placeholder stands for, in this template and for this customer. */
export function messageDetails(
  template: MessageTemplate,
  ledger: Ledger,
  {settings, today}: MessageContext,
): Details {
  const t = translatorFor(settings.language);
  const format = formatterFor(settings);
  const asked = duesAskedFor(template, ledger, today);
  const asksForPart = placeholdersIn(template.body).some(
    name => name === 'amountDue' || name === 'overdueAmount',
  );
  const dueDate = asked[0]?.dueDate;
  const tomorrow = addDays(today, 1);
  const isAboutTomorrow =
    template.id === READY_TEMPLATE_IDS.comingTomorrow &&
    ledger.visits.some(({day}) => day === tomorrow);
  const visit = nextVisit(ledger, isAboutTomorrow ? tomorrow : today);
  const lastJob = lastJobOf(ledger, today);
  const isPaidJob =
    template.id === READY_TEMPLATE_IDS.jobDone && ledger.balance <= 0;
  const waysToPay = isPaidJob ? [] : howToPayLines(settings);
  return {
    name: ledger.customer.name,
    amountDue: asked.length > 0 ? format.money(sumOf(asked)) : '',
    // It explains the amount that the message names.
    owedFor: asksForPart
      ? describeDues(asked, ledger, t)
      : describeWholeDebt(ledger, t),
    balance: format.money(ledger.balance),
    dueDate: dueDate ? format.day(dueDate) : '',
    overdueAmount: ledger.overdue > 0 ? format.money(ledger.overdue) : '',
    howToPay:
      waysToPay.length > 0
        ? [`${t('howToPay.title')}:`, ...waysToPay].join('\n')
        : '',
    // The address takes its place when the message is sent.
    link: t('statementLink.pending'),
    businessName: settings.businessName?.trim() ?? '',
    appointment: visit
      ? withVisitTime(format.longDay(visit.day), visit, format)
      : '',
    lastJob: lastJob
      ? `${lastJob.description} (${format.money(lastJob.amount)})`
      : '',
    iban: settings.iban?.trim() ?? '',
  };
}
