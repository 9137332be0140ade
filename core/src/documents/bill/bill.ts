import {billFigures, type BillFigures} from '../../domain/ledger/bills';
import {isLate} from '../../domain/ledger/dues';
import type {Ledger} from '../../domain/ledger/ledger';
import type {Customer, Job} from '../../domain/records/records';
import {billTotals} from '../../i18n/billTotals';
import {fontSize} from '../../theme/tokens';
import {fileNameOf} from '../fileName';
import {howToPayBlock} from '../howToPay/howToPayBlock';
import {countLines} from '../print/countLines';
import {html, type Html} from '../print/html';
import {paginate, unframed, type Block} from '../print/paginate';
import {addressee, letterhead} from '../print/parties';
import {
  documentHtml,
  printContext,
  type Issuer,
  type Printable,
  type PrintContext,
} from '../print/printable';
import {
  HEADING_LINE_HEIGHT,
  LINE_HEIGHT,
  PAGE,
  ROW_SPACING,
  SECTION_SPACING,
} from '../print/styles';
import {linesTable} from './linesTable';
import {photosSection} from './photosSection';

const FIGURE_BOX_HEIGHT = 88;

function whenDue(
  {next, left, onPlans}: BillFigures,
  {t, format, today}: PrintContext,
): Html | null {
  if (!next?.dueDate) return null;
  const what = onPlans === left ? 'installment' : 'job';
  const status = isLate(next, today) ? 'overdue' : 'due';
  const text = t(`bill.${status}.${what}`, {
    amount: format.money(next.amount),
    date: format.day(next.dueDate),
  });
  return html`<p class="${status}">${text}</p>`;
}

function summary(
  customer: Customer,
  figures: BillFigures,
  context: PrintContext,
): Block {
  const {t, format} = context;
  const {markup, height} = addressee(t('statement.customer'), customer);
  const status = figures.left > 0 ? 'owes' : 'settled';
  return {
    markup: html`<section class="sides">
      ${markup}
      <div class="box narrow">
        <p class="muted">${t('bill.left')}</p>
        <p class="figure ${status}">${format.money(figures.left)}</p>
        ${whenDue(figures, context)}
      </div>
    </section>`,
    height: SECTION_SPACING + Math.max(height, FIGURE_BOX_HEIGHT),
  };
}

function jobHeading({description}: Job): Block {
  const lines = countLines(description, PAGE.contentWidth, fontSize.secondary);
  return {
    markup: html`<section><h2>${description}</h2></section>`,
    height: SECTION_SPACING + lines * HEADING_LINE_HEIGHT,
  };
}

function totals(figures: BillFigures, {t, format}: PrintContext): Block {
  const rows = billTotals(figures, t).map(
    ({label, amount}) =>
      html`<tr>
        <td>${label}</td>
        <td class="amount">${format.money(amount)}</td>
      </tr>`,
  );
  return {
    markup: html`<section class="sides">
      <p class="wide muted">${t('bill.notAnInvoice')}</p>
      <table class="totals">
        ${rows}
      </table>
    </section>`,
    height: SECTION_SPACING + rows.length * (LINE_HEIGHT + ROW_SPACING),
  };
}

/** `photos` are `data:` addresses. The job's notes are private, and never appear. */
export function buildBill(
  ledger: Ledger,
  job: Job,
  photos: readonly string[],
  issuer: Issuer,
): Printable {
  const context = printContext(issuer);
  const {t, format, today} = context;
  const {customer} = ledger;
  const figures = billFigures(ledger, job, today);
  const dates = [
    t('bill.jobDate', {date: format.day(job.date)}),
    t('documents.issuedOn', {date: format.day(today)}),
  ];
  const sections = [
    unframed(
      letterhead(t('bill.title'), dates, context),
      summary(customer, figures, context),
      jobHeading(job),
    ),
    linesTable(job, context),
    unframed(totals(figures, context)),
  ];
  const howToPay =
    figures.next &&
    howToPayBlock(
      {amount: figures.next.amount, reference: customer.name},
      context,
    );
  if (howToPay) sections.push(unframed(howToPay));
  sections.push(photosSection(photos, context));

  const title = `${t('bill.title')} · ${customer.name}`;
  return {
    title,
    fileName: fileNameOf(
      [t('bill.title'), customer.name, job.description, job.date],
      'pdf',
    ),
    html: documentHtml(title, paginate(sections), context),
  };
}
