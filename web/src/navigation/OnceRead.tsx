import {useIsRead} from '@ustapad/core/hooks/useIsRead';
import type {ReactNode} from 'react';
import {Outlet, useMatch} from 'react-router';

import {Loading} from '@components/ui/EmptyState';

/** Just after a start, a customer's page waits for their entries, and any other for the whole book. */
export function OnceRead(): ReactNode {
  const customerId = useMatch('/customers/:id')?.params.id;
  return useIsRead(customerId) ? <Outlet /> : <Loading />;
}
