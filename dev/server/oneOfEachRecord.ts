import type {Change} from '@ustapad/core/domain/records/records';

import * as build from '../builders/records';

export function oneOfEachRecord(): Change[] {
  return [
    {collection: 'settings', record: build.someSettings()},
    {collection: 'groups', record: build.aGroup()},
    {collection: 'tags', record: build.aTag()},
    {collection: 'templates', record: build.aTemplate()},
    {collection: 'customers', record: build.aCustomer()},
    {
      collection: 'jobs',
      record: build.aJob({
        lines: [{description: 'Valve', quantity: 200, price: 1250}],
      }),
    },
    {
      collection: 'installmentPlans',
      record: build.aPlan({jobIds: [build.aJob().id]}),
    },
    {collection: 'installments', record: build.anInstallment()},
    {collection: 'payments', record: build.aPayment()},
    {collection: 'regularJobs', record: build.aRegularJob()},
    {collection: 'closedVisits', record: build.aClosedVisit()},
    {
      collection: 'activities',
      record: build.anActivity({
        changes: [{field: 'phone', before: null, after: '0532'}],
      }),
    },
  ];
}
