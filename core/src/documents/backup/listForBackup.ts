import {createBreather} from '../../data/scheduling';
import type {Book} from '../../domain/book';
import type {Day, Id} from '../../domain/fields';
import {
  planProgress,
  type InstallmentRow,
  type PlanStatus,
} from '../../domain/installments';
import type {Ledger} from '../../domain/ledger';
import type {Collection} from '../../domain/records';
import {listRecords, nextReceiptNoAfter} from './format';

interface Standings {
  plans: Map<Id, PlanStatus>;
  installments: Map<Id, InstallmentRow>;
}

async function standingsIn(ledgers: Ledger[], today: Day): Promise<Standings> {
  const breathe = createBreather();
  const standings: Standings = {plans: new Map(), installments: new Map()};
  for (const ledger of ledgers) {
    for (const plan of ledger.plans) {
      const {status, rows} = planProgress(ledger, plan, today);
      standings.plans.set(plan.id, status);
      rows.forEach(row => standings.installments.set(row.id, row));
      await breathe();
    }
  }
  return standings;
}

/** The records as a backup shows them: with the values that the app works out and never stores. */
export async function listForBackup(
  book: Book,
): Promise<Record<Collection, object[]>> {
  // Both are copied before the first pause, in which a sync may change the book.
  const lists = listRecords(book.records);
  const {plans, installments} = await standingsIn(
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
