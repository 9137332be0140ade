import {amountToPay} from '../../domain/howToPay/amountToPay';
import {historyOf} from '../../domain/ledger/history';
import {balanceStatusOf, type Ledger} from '../../domain/ledger/ledger';
import type {Money} from '../../domain/records/fields';
import type {Period} from '../../domain/values/periods';
import {fileNameOf} from '../fileName';
import {howToPayBlock} from '../howToPay/howToPayBlock';
import {balanceText} from '../print/balanceText';
import {html, type Html} from '../print/html';
import {paginate, unframed, type Block} from '../print/paginate';
import {addressee, letterhead} from '../print/parties';
import {
  documentHtml,
  htmlOfSheets,
  numberedSheets,
  printContext,
  type Issuer,
  type Printable,
  type PrintContext,
} from '../print/printable';
import {SECTION_SPACING} from '../print/styles';
import {entriesTable} from './entriesTable';
import {installmentsTable} from './installmentsTable';

const BALANCE_BOX_HEIGHT = 104;

function heading(period: Period | null, context: PrintContext): Block {
  const {t, format, today} = context;
  const covers = period
    ? `${format.day(period.from)} – ${format.day(period.to)}`
    : t('statement.wholeHistory');
  return letterhead(
    t('statement.title'),
    [covers, t('documents.issuedOn', {date: format.day(today)})],
    context,
  );
}

function summary(
  ledger: Ledger,
  closingBalance: Money,
  context: PrintContext,
): Block {
  const {t, format} = context;
  const customer = addressee(t('statement.customer'), ledger.customer);
  const status = balanceStatusOf({balance: closingBalance, overdue: 0});
  const balanceToday = t('statement.balanceToday', {
    amount: balanceText(ledger.balance, context),
  });
  const overdueToday = t('statement.overdueToday', {
    amount: format.money(ledger.overdue),
  });
  return {
    markup: html`<section class="sides">
      ${customer.markup}
      <div class="box narrow">
        <p class="muted">
          ${t(status === 'credit' ? 'statement.closingCredit' : 'statement.closingBalance')}
        </p>
        <p class="figure ${status}">
          ${format.money(Math.abs(closingBalance))}
        </p>
        ${ledger.balance !== closingBalance && html`<p>${balanceToday}</p>`}
        ${ledger.overdue > 0 && html`<p class="overdue">${overdueToday}</p>`}
      </div>
    </section>`,
    height: SECTION_SPACING + Math.max(customer.height, BALANCE_BOX_HEIGHT),
  };
}

function titleOf({customer}: Ledger, {t}: PrintContext): string {
  return `${t('statement.title')} · ${customer.name}`;
}

function pagesOf(
  ledger: Ledger,
  period: Period | null,
  context: PrintContext,
): Html[] {
  const {today} = context;
  const history = historyOf(ledger, period);
  const sections = [
    unframed(
      heading(period, context),
      summary(ledger, history.closingBalance, context),
    ),
    entriesTable(history, period, context),
    installmentsTable(ledger, context),
  ];
  const howToPay = howToPayBlock(
    {amount: amountToPay(ledger, today), reference: ledger.customer.name},
    context,
  );
  if (howToPay) sections.push(unframed(howToPay));
  return paginate(sections);
}

/** With no period it covers the whole history. Notes are private, and never appear. */
export function buildStatement(
  ledger: Ledger,
  period: Period | null,
  issuer: Issuer,
): Printable {
  const context = printContext(issuer);
  const {t, today} = context;
  const days = period ? [period.from, period.to] : [today];
  const title = titleOf(ledger, context);
  return {
    title,
    fileName: fileNameOf(
      [t('statement.title'), ledger.customer.name, ...days],
      'pdf',
    ),
    html: documentHtml(title, pagesOf(ledger, period, context), context),
  };
}

/** Several customers' statements as one document. Each starts a page, and numbers its own. */
export function buildStatements(
  ledgers: readonly Ledger[],
  period: Period | null,
  issuer: Issuer,
): Printable {
  const context = printContext(issuer);
  const title = context.t('statement.several');
  const sheets = ledgers.flatMap(ledger =>
    numberedSheets(
      titleOf(ledger, context),
      pagesOf(ledger, period, context),
      context,
    ),
  );
  return {
    title,
    fileName: fileNameOf([title, context.today], 'pdf'),
    html: htmlOfSheets(title, sheets, context),
  };
}
