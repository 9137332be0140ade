import type {Ledger} from '../../domain/ledger/ledger';
import {paymentReference, remainingBalance} from '../../domain/ledger/receipts';
import type {Payment} from '../../domain/records/records';
import {jobTitle} from '../../i18n/jobTitle';
import {fileNameOf} from '../fileName';
import {balanceText} from '../print/balanceText';
import {html, type Html} from '../print/html';
import {addressee, letterhead} from '../print/parties';
import {
  documentHtml,
  printContext,
  type Issuer,
  type Printable,
  type PrintContext,
} from '../print/printable';

export interface Receipt extends Printable {
  /** False when it carries the payment's reference in place of a number. */
  isNumbered: boolean;
}

function paidFor(
  ledger: Ledger,
  payment: Payment,
  {t}: PrintContext,
): string | null {
  const installment = ledger.installments.find(
    ({id}) => id === payment.installmentId,
  );
  const plan = ledger.plans.find(({id}) => id === installment?.planId);
  if (installment && plan)
    return t('terms.installmentOf', {seq: installment.seq, total: plan.count});
  const job = ledger.jobs.find(({id}) => id === payment.jobId);
  return job ? jobTitle(job, t) : null;
}

function fact(label: string, value: string | null): Html | null {
  if (value === null) return null;
  return html`<tr>
    <th>${label}</th>
    <td>${value}</td>
  </tr>`;
}

function particulars(
  ledger: Ledger,
  payment: Payment,
  context: PrintContext,
): Html {
  const {t, format} = context;
  const balance = remainingBalance(ledger, payment);
  const correction =
    payment.correctedAt &&
    t('receipt.correctedAt', {time: format.dateTime(payment.correctedAt)});
  const facts = [
    fact(t('receipt.date'), format.day(payment.date)),
    fact(t('receipt.method'), t(`terms.method.${payment.method}`)),
    fact(t('receipt.paidFor'), paidFor(ledger, payment, context)),
    fact(t('receipt.remainingBalance'), balanceText(balance, context)),
    fact(t('receipt.corrected'), correction),
  ];
  return html`
    <section>
      ${addressee(t('receipt.receivedFrom'), ledger.customer).markup}
    </section>
    <section>
      <div class="sum">
        <p class="muted">${t('receipt.amount')}</p>
        <p class="figure paid">${format.money(payment.amount)}</p>
      </div>
    </section>
    <section>
      <table class="facts">
        ${facts}
      </table>
    </section>
    <section class="sides">
      <div class="wide">
        <p class="name">${t('receipt.thanks')}</p>
        <p class="muted">${t('receipt.notAnInvoice')}</p>
      </div>
      <p class="narrow signature muted">${t('receipt.signature')}</p>
    </section>
  `;
}

export function buildReceipt(
  ledger: Ledger,
  payment: Payment,
  issuer: Issuer,
): Receipt {
  const context = printContext(issuer);
  const {t} = context;
  const {receiptNo} = payment;
  const reference = paymentReference(payment);
  // A numbered copy keeps the reference, which ties it to one handed over offline.
  const identity: string[] = [t('receipt.reference', {reference})];
  if (receiptNo !== null)
    identity.unshift(t('receipt.number', {number: receiptNo}));

  const name = `${t('receipt.title')} ${receiptNo ?? reference}`;
  const title = `${name} · ${ledger.customer.name}`;
  const header = letterhead(t('receipt.title'), identity, context).markup;
  const page = html`${header}${particulars(ledger, payment, context)}`;
  return {
    title,
    fileName: fileNameOf([name, ledger.customer.name], 'pdf'),
    html: documentHtml(title, [page], context),
    isNumbered: receiptNo !== null,
  };
}
