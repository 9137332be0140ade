import {DEFAULT_QUERY} from '@ustapad/core/domain/customers/customerList';
import {useState, type ReactNode} from 'react';

import type {AppScreenProps} from '@navigation/routes';
import {BulkProgress} from '../components/bulk/BulkProgress';
import {BulkSetup} from '../components/bulk/BulkSetup';

export function BulkMessageScreen({
  route,
}: AppScreenProps<'BulkMessage'>): ReactNode {
  const {
    query = DEFAULT_QUERY,
    isReminding = false,
    customerIds,
    unfinished,
  } = route.params;
  const [bulk, setBulk] = useState(unfinished);
  return bulk ? (
    <BulkProgress bulk={bulk} />
  ) : (
    <BulkSetup
      firstQuery={query}
      isReminding={isReminding}
      customerIds={customerIds}
      onStart={setBulk}
    />
  );
}
