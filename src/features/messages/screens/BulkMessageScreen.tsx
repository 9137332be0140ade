import {useState, type ReactNode} from 'react';

import type {AppScreenProps} from '@navigation/routes';
import {BulkProgress} from '../components/bulk/BulkProgress';
import {BulkSetup} from '../components/bulk/BulkSetup';

export function BulkMessageScreen({
  route,
}: AppScreenProps<'BulkMessage'>): ReactNode {
  const [bulk, setBulk] = useState(route.params);
  return bulk ? <BulkProgress bulk={bulk} /> : <BulkSetup onStart={setBulk} />;
}
