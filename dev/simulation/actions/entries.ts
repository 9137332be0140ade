import {
  saveJob,
  savePayment,
  type JobFields,
  type PaymentFields,
} from '@ustapad/core/data/actions/ledger/entries';
import {withReceiptNo} from '@ustapad/core/data/actions/ledger/receipts';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {
  JOB_KINDS,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
} from '@ustapad/core/domain/records/records';

import type {User} from './User';

export async function addsJob(
  user: User,
  photoKeys: string[] = [],
): Promise<void> {
  const customer = user.choose('customers');
  if (!customer) return;
  const id = user.random.id();
  const fields: JobFields = {
    customerId: customer.id,
    kind: user.random.pick(JOB_KINDS),
    date: user.someDay(),
    description: user.newText(),
    amount: user.newAmount(),
    notes: null,
    dueDate: user.random.pick([null, user.someDay()]),
    photoKeys,
  };
  await saveJob(user.db, id, fields);
  user.wasToldSaved('jobs', id, fields);
}

export async function addsJobWithPhoto(user: User): Promise<void> {
  await addsJob(user, [await user.account.photos.attach(user.world.photoUri)]);
}

export async function opensPhoto(user: User): Promise<void> {
  const key = user.choose('jobs', job => job.photoKeys.length > 0)
    ?.photoKeys[0];
  if (key) await user.account.photos.uri(key);
}

export async function correctsJob(user: User): Promise<void> {
  const job = user.choose('jobs');
  if (!job) return;
  const amount = user.newAmount();
  await saveJob(user.db, job.id, {...job, amount});
  user.wasToldSaved('jobs', job.id, {amount});
}

export async function changesJobsPhotos(user: User): Promise<void> {
  const key = await user.account.photos.attach(user.world.photoUri);
  const job = user.choose('jobs');
  if (!job) return user.account.photos.discard(key);
  const kept = job.photoKeys.slice(user.random.pick([0, 0, 1]));
  const photoKeys = [...kept, key].slice(-LIMITS.photosPerJob);
  await saveJob(user.db, job.id, {...job, photoKeys});
  user.wasToldSaved('jobs', job.id, {photoKeys});
}

export async function addsPayment(user: User): Promise<void> {
  const customer = user.choose('customers');
  const ledger = customer && user.db.state.getState().ledgers.get(customer.id);
  if (!ledger) return;
  const id = user.random.id();
  const installmentId =
    user.random.pick([null, ...ledger.installments])?.id ?? null;
  const fields: PaymentFields = {
    customerId: customer.id,
    kind: user.random.pick(PAYMENT_KINDS),
    date: user.someDay(),
    amount: user.newAmount(),
    method: user.random.pick(PAYMENT_METHODS),
    jobId: installmentId
      ? null
      : (user.random.pick([null, ...ledger.jobs])?.id ?? null),
    installmentId,
    note: null,
  };
  const taps = Array.from({length: user.random.pick([1, 1, 2])}, () =>
    savePayment(user.db, id, fields),
  );
  await Promise.all(taps);
  user.wasToldSaved('payments', id, fields);
}

export async function correctsPayment(user: User): Promise<void> {
  const payment = user.choose('payments');
  if (!payment) return;
  const amount = user.newAmount();
  await savePayment(user.db, payment.id, {...payment, amount});
  user.wasToldSaved('payments', payment.id, {amount});
}

export async function makesReceipt(user: User): Promise<void> {
  const payment = user.choose('payments', ({receiptNo}) => receiptNo === null);
  if (payment)
    user.phone.business.receipts.notePrinted(
      await withReceiptNo(user.account, payment),
    );
}
