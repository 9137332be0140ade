import {amountToPay} from '../../domain/howToPay/amountToPay';
import {isLate} from '../../domain/ledger/dues';
import {historyOf} from '../../domain/ledger/history';
import {
  balanceStatusOf,
  type Due,
  type Ledger,
} from '../../domain/ledger/ledger';
import {balanceText} from '../print/balanceText';
import {html, type Content} from '../print/html';
import type {Section} from '../print/paginate';
import {printContext, type Issuer, type PrintContext} from '../print/printable';
import {describeJob, entriesTable} from '../statement/entriesTable';
import {installmentsTable} from '../statement/installmentsTable';
import {howToPaySection} from './howToPaySection';
import {pageHtml} from './pageHtml';

function header({t, settings}: PrintContext): Content {
  return html`<header>
    <h1>${settings.businessName || t('statement.title')}</h1>
    <p class="muted">${settings.businessAddress}</p>
    <p class="muted">${settings.businessPhone}</p>
  </header>`;
}

function balanceSection(ledger: Ledger, context: PrintContext): Content {
  const {t, format, today} = context;
  const {customer, balance, overdue} = ledger;
  const overdueText = t('statement.overdueToday', {
    amount: format.money(overdue),
  });
  return html`<section>
    <h2>${customer.name}</h2>
    <p class="muted">
      ${t('statementLink.page.balanceOn', {date: format.day(today)})}
    </p>
    <p class="figure ${balanceStatusOf({balance, overdue: 0})}">
      ${balanceText(balance, context)}
    </p>
    ${overdue > 0 && html`<p class="overdue">${overdueText}</p>`}
    ${balance <= 0 && html`<p>${t('statementLink.page.nothingToPay')}</p>`}
  </section>`;
}

function dueRow(
  due: Due,
  name: string,
  {t, format, today}: PrintContext,
): Content {
  const look = isLate(due, today) ? 'overdue' : 'coming';
  const when =
    due.dueDate &&
    t(`statementLink.page.due.${look}`, {date: format.day(due.dueDate)});
  return html`<div class="due">
    <div>
      <p>${name}</p>
      <p class="muted ${look}">${when}</p>
    </div>
    <p class="amount total">${format.money(due.amount)}</p>
  </div>`;
}

/** What is left of each job. Installments have a table of their own. */
function duesSection({jobs, dues}: Ledger, context: PrintContext): Content {
  const jobsById = new Map(jobs.map(job => [job.id, job]));
  const rows = dues.flatMap(due => {
    const job = jobsById.get(due.id);
    return job ? [dueRow(due, describeJob(job, context), context)] : [];
  });
  if (rows.length === 0) return null;
  return html`<section>
    <h2>${context.t('statementLink.page.dues')}</h2>
    ${rows}
  </section>`;
}

function onOnePage({blocks, frame}: Section): Content {
  return blocks.length > 0 && frame(blocks.map(({markup}) => markup));
}

/** What a customer sees at their statement link. It shows no notes, tags or photos. */
export function statementPage(ledger: Ledger, issuer: Issuer): string {
  const context = printContext(issuer);
  const {t, settings, today} = context;
  const request = {
    amount: amountToPay(ledger, today),
    reference: ledger.customer.name,
  };
  return pageHtml({
    language: settings.language,
    title: [t('statement.title'), settings.businessName]
      .filter(Boolean)
      .join(' · '),
    description: t('statementLink.page.description'),
    content: [
      header(context),
      balanceSection(ledger, context),
      ledger.balance > 0 && howToPaySection(request, context),
      duesSection(ledger, context),
      onOnePage(installmentsTable(ledger, context)),
      onOnePage(entriesTable(historyOf(ledger), null, context)),
      html`<footer class="muted">${t('statementLink.page.footer')}</footer>`,
    ],
  });
}
