import type {Client} from '@ustapad/core/data/client';
import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import type {ReactNode} from 'react';
import {BrowserRouter} from 'react-router';

import {ErrorBoundary} from '@components/ui/ErrorBoundary';
import {SessionRoutes} from '@navigation/SessionRoutes';

export function App({client}: {client: Client}): ReactNode {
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
