import {isStorableText} from '@ustapad/core/domain/records/fields';
import {LIMITS} from '@ustapad/core/domain/records/limits';
import {
  JOB_KINDS,
  LANGUAGES,
  PAYMENT_KINDS,
} from '@ustapad/core/domain/records/records';
import fc from 'fast-check';

import {
  aCustomer,
  aGroup,
  aJob,
  anActivity,
  anInstallment,
  aPayment,
  aPlan,
  aTag,
  aTemplate,
  someSettings,
} from '../builders/records';
import {aBackup, type TestBackup} from './testBackups';

// Few ids, so that records point at each other and two books overlap.
const id = fc
  .nat(5)
  .map(digit => `00000000-0000-4000-b000-00000000000${digit}`);
const instant = fc
  .integer({min: 10, max: 28})
  .map(day => `2020-02-${day}T12:00:00.000Z`);
const text = fc
  .string({unit: 'binary', minLength: 1, maxLength: 12})
  .filter(isStorableText);
const amount = fc.integer({min: 1, max: LIMITS.amount});
const version = {
  id,
  updatedAt: instant,
  deletedAt: fc.oneof(fc.constant(null), instant),
};

function listOf<T extends {id: string}>(
  record: fc.Arbitrary<T>,
): fc.Arbitrary<T[]> {
  return fc.uniqueArray(record, {selector: each => each.id, maxLength: 5});
}

/** Records of every kind, live and deleted, with any text that can be stored. */
export const anyBook: fc.Arbitrary<TestBackup> = fc
  .record({
    settings: fc
      .record({language: fc.constantFrom(...LANGUAGES), businessName: text})
      .map(fields => [someSettings(fields)]),
    groups: listOf(fc.record({...version, name: text}).map(aGroup)),
    tags: listOf(fc.record({...version, name: text}).map(aTag)),
    templates: listOf(fc.record({...version, body: text}).map(aTemplate)),
    customers: listOf(
      fc
        .record({
          ...version,
          name: text,
          notes: fc.json(),
          groupId: fc.option(id),
          tagIds: fc.uniqueArray(id),
        })
        .map(aCustomer),
    ),
    jobs: listOf(
      fc
        .record({
          ...version,
          customerId: id,
          kind: fc.constantFrom(...JOB_KINDS),
          description: text,
          amount,
          lines: fc.array(
            fc.record({
              description: text,
              quantity: fc.constant(250),
              price: amount,
            }),
            {maxLength: 2},
          ),
        })
        .map(aJob),
    ),
    installmentPlans: listOf(
      fc
        .record({
          ...version,
          customerId: id,
          jobIds: fc.array(id, {maxLength: 2}),
          status: fc.constantFrom('active', 'cancelled'),
        })
        .map(aPlan),
    ),
    installments: listOf(
      fc.record({...version, planId: id, amount}).map(anInstallment),
    ),
    payments: listOf(
      fc
        .record({
          ...version,
          customerId: id,
          kind: fc.constantFrom(...PAYMENT_KINDS),
          installmentId: fc.option(id),
          deviceName: fc.option(fc.string({maxLength: 20})),
          amount,
        })
        .map(aPayment),
    ),
    activities: listOf(
      fc.record({...version, customerId: id, summary: text}).map(anActivity),
    ),
  })
  .map(aBackup);
