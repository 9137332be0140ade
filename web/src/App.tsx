import type {Client} from '@ustapad/core/data/client';
import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import type {ReactNode} from 'react';
import {BrowserRouter} from 'react-router';

import {useDoubleClickGuard} from '@/hooks/useDoubleClickGuard';
import {ErrorBoundary} from '@components/ui/ErrorBoundary';
import {SessionRoutes} from '@navigation/SessionRoutes';

export function App({client}: {client: Client}): ReactNode {
  useDoubleClickGuard();
  return (
    <ClientProvider client={client}>
      {/* The search box reads its text from the address, so the address must not lag. */}
      <BrowserRouter useTransitions={false}>
        <ErrorBoundary>
          <SessionRoutes />
        </ErrorBoundary>
      </BrowserRouter>
    </ClientProvider>
  );
}
