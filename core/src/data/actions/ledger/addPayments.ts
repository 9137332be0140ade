import type {Id} from '../../../domain/records/fields';
import type {LocalDatabase} from '../../db/LocalDatabase';
import type {PaymentFields} from './entries';
import {logEntry} from './logEntry';

/** Adds all of them or none, and gives their ids. */
export function addPayments(
  db: LocalDatabase,
  payments: readonly PaymentFields[],
): Promise<Id[]> {
  return db.save(edit =>
    payments.map(fields => {
      const payment = edit.create('payments', {
        ...fields,
        receiptNo: null,
        correctedAt: null,
        deviceName: edit.deviceName,
      });
      logEntry(edit, 'added', {collection: 'payments', record: payment});
      return payment.id;
    }),
  );
}
