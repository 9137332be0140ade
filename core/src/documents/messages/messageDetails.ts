import type {Book} from '../../domain/ledger/book';
import type {Due, Ledger} from '../../domain/ledger/ledger';
import {duesAskedFor} from '../../domain/messages/duesAskedFor';
import {placeholdersIn, type Details} from '../../domain/messages/placeholders';
import {lastJobOf} from '../../domain/messages/suggestTemplate';
import {
  READY_TEMPLATE_IDS,
  type MessageTemplate,
} from '../../domain/messages/templates';
import {sumOf} from '../../domain/values/money';
import {nextVisit} from '../../domain/visits/openVisits';
import {formatterFor} from '../../i18n/format';
import {translatorFor, type Translate} from '../../i18n/i18n';
import {withVisitTime} from '../../i18n/visitText';
import {howToPayLines} from '../howToPay/howToPayLines';

export type MessageContext = Pick<Book, 'settings' | 'today'>;

const MOST_NAMED_DUES = 3;

function nameOfDue({source, id}: Due, ledger: Ledger, t: Translate): string {
  if (source === 'job') {
    const job = ledger.jobs.find(each => each.id === id);
    if (!job) return '';
    return job.kind === 'work'
      ? job.description
      : t(`terms.jobKind.${job.kind}`);
  }
  const installment = ledger.installments.find(each => each.id === id);
  const plan = ledger.plans.find(each => each.id === installment?.planId);
  if (!installment || !plan) return '';
  const name = t('terms.installmentOf', {
    seq: installment.seq,
    total: plan.count,
  });
  const [job, ...others] = ledger.jobs.filter(each =>
    plan.jobIds.includes(each.id),
  );
  return job?.kind === 'work' && others.length === 0
    ? `${name} (${job.description})`
    : name;
}

function listDues(dues: readonly Due[], ledger: Ledger, t: Translate): string {
  const names = dues
    .slice(0, MOST_NAMED_DUES)
    .map(due => nameOfDue(due, ledger, t))
    .join(', ');
  const count = dues.length - MOST_NAMED_DUES;
  return count > 0
    ? t('messages.templates.andMoreDues', {names, count})
    : names;
}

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
  const visit = nextVisit(ledger, today);
  const lastJob = lastJobOf(ledger, today);
  const isPaidJob =
    template.id === READY_TEMPLATE_IDS.jobDone && ledger.balance <= 0;
  const waysToPay = isPaidJob ? [] : howToPayLines(settings);
  return {
    name: ledger.customer.name,
    amountDue: asked.length > 0 ? format.money(sumOf(asked)) : '',
    // It explains the amount that the message names.
    owedFor: listDues(asksForPart ? asked : ledger.dues, ledger, t),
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
