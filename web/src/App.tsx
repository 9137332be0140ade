import type {Client} from '@ustapad/core/data/client';
import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import type {ReactNode} from 'react';
import {createBrowserRouter} from 'react-router';
import {RouterProvider} from 'react-router/dom';

import {useDoubleClickGuard} from '@/hooks/useDoubleClickGuard';
import {ErrorBoundary} from '@components/ui/ErrorBoundary';
import {SessionRoutes} from '@navigation/SessionRoutes';

// `useBlocker` needs this kind of router. The routes themselves depend on the session.
const router = createBrowserRouter([
  {
    path: '*',
    element: (
      <ErrorBoundary>
        <SessionRoutes />
      </ErrorBoundary>
    ),
  },
]);

export function App({client}: {client: Client}): ReactNode {
  useDoubleClickGuard();
  return (
    <ClientProvider client={client}>
      {/* The search box and the shortcuts read the address, so it must not lag. */}
      <RouterProvider router={router} useTransitions={false} />
    </ClientProvider>
  );
}
