import type {Activity, Change} from '@ustapad/core/domain/records/records';

type Details = Pick<
  Activity,
  'type' | 'customerId' | 'summary' | 'amountAfter'
>;

function detailsOf({collection, record}: Change): Details | null {
  switch (collection) {
    case 'customers':
      return {
        type: 'customer_added',
        customerId: record.id,
        summary: record.name,
        amountAfter: null,
      };
    case 'jobs':
      return {
        type: 'job_added',
        customerId: record.customerId,
        summary: record.kind === 'work' ? record.description : '',
        amountAfter: record.amount,
      };
    case 'payments':
      return {
        type: 'payment_added',
        customerId: record.customerId,
        summary: '',
        amountAfter: record.amount,
      };
    case 'installmentPlans':
      return {
        type: 'plan_created',
        customerId: record.customerId,
        summary: '',
        amountAfter: record.total,
      };
    default:
      return null;
  }
}

/** The lines that the app writes when these records are entered. */
export function activityLinesFor(
  changes: readonly Change[],
): Change<'activities'>[] {
  return changes.flatMap(change => {
    const details = detailsOf(change);
    if (!details) return [];
    const {id: refId, ownerId, createdAt: at} = change.record;
    // The record's own id, with a variant digit that made-up ids never have.
    const id = `${refId.slice(0, 19)}b${refId.slice(20)}`;
    const envelope = {
      id,
      ownerId,
      createdAt: at,
      updatedAt: at,
      deletedAt: null,
    };
    return {
      collection: 'activities',
      record: {
        ...envelope,
        ...details,
        refId,
        at,
        amountBefore: null,
        changes: [],
        deviceName: null,
      },
    };
  });
}
