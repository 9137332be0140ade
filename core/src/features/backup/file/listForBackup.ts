import {createYielder} from '../../../data/scheduling';
import type {InstallmentRow} from '../../../domain/installments/installments';
import {
  progressOfPlans,
  type PlanStatus,
} from '../../../domain/installments/planProgress';
import type {Book} from '../../../domain/ledger/book';
import type {Ledger} from '../../../domain/ledger/ledger';
import type {Day, Id} from '../../../domain/records/fields';
import type {Collection} from '../../../domain/records/records';
import {listRecords, nextReceiptNoAfter} from './format';

interface Statuses {
  plans: Map<Id, PlanStatus>;
  installments: Map<Id, InstallmentRow>;
}

async function statusesIn(ledgers: Ledger[], today: Day): Promise<Statuses> {
  const yieldIfSlow = createYielder();
  const statuses: Statuses = {plans: new Map(), installments: new Map()};
  for (const ledger of ledgers) {
    for (const {plan, status, rows} of progressOfPlans(ledger, today)) {
      statuses.plans.set(plan.id, status);
      rows.forEach(row => statuses.installments.set(row.id, row));
      await yieldIfSlow();
    }
  }
  return statuses;
}

/** The records as a backup shows them: with the values that the app works out and never stores. */
export async function listForBackup(
  book: Book,
): Promise<Record<Collection, object[]>> {
  const lists = listRecords(book.records);
  const {plans, installments} = await statusesIn(
    [...book.ledgers.values()],
    book.today,
  );
  return {
    ...lists,
    settings: lists.settings.map(settings => ({
      ...settings,
      nextReceiptNo: nextReceiptNoAfter(lists.payments, settings.nextReceiptNo),
    })),
    installmentPlans: lists.installmentPlans.map(plan => ({
      ...plan,
      status: plans.get(plan.id) ?? plan.status,
    })),
    installments: lists.installments.map(installment => {
      const row = installments.get(installment.id);
      return {
        ...installment,
        paidAmount: row?.paidAmount ?? 0,
        status: row?.status ?? 'pending',
      };
    }),
  };
}
