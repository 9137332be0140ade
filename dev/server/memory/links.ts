import type {LinkRepository} from '@ustapad/backend/statementLinks/link.repository';
import type {Id} from '@ustapad/core/domain/records/fields';
import {
  isLive,
  SETTINGS_ID,
  type Collection,
  type RecordOf,
} from '@ustapad/core/domain/records/records';

import type {Owners} from './state';

export function memoryLinks(owners: Owners): LinkRepository {
  function live<C extends Collection>(
    ownerId: Id,
    collection: C,
  ): RecordOf<C>[] {
    return [...(owners.get(ownerId)?.records.values() ?? [])]
      .filter(
        change => change.collection === collection && isLive(change.record),
      )
      .map(({record}) => record as RecordOf<C>);
  }

  return {
    find: async ({ownerId, customerId}) =>
      owners.get(ownerId)?.links.get(customerId),
    findByTokenHash: async tokenHash =>
      [...owners.values()]
        .flatMap(({links}) => [...links.values()])
        .find(link => link.tokenHash === tokenHash),
    async addOrExtend(link) {
      const links = owners.get(link.ownerId)?.links;
      const {seed, tokenHash} = links?.get(link.customerId) ?? link;
      const stored = {...link, seed, tokenHash};
      links?.set(link.customerId, stored);
      return stored;
    },
    async remove(ownerId, customerIds) {
      customerIds.forEach(id => owners.get(ownerId)?.links.delete(id));
    },
    async readParties({ownerId, customerId}) {
      const settings = live(ownerId, 'settings').find(
        ({id}) => id === SETTINGS_ID,
      );
      const customer = live(ownerId, 'customers').find(
        ({id}) => id === customerId,
      );
      return settings && customer && {settings, customer};
    },
    async readEntries({ownerId, customerId}) {
      const isTheirs = (record: {customerId: Id}): boolean =>
        record.customerId === customerId;
      const plans = live(ownerId, 'installmentPlans').filter(isTheirs);
      return {
        jobs: live(ownerId, 'jobs').filter(isTheirs),
        payments: live(ownerId, 'payments').filter(isTheirs),
        plans,
        installments: live(ownerId, 'installments').filter(({planId}) =>
          plans.some(({id}) => id === planId),
        ),
      };
    },
  };
}
