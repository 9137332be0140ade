import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import {
  createContext,
  createElement,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {I18nextProvider} from 'react-i18next';

import type {Client} from '../data/client';
import {createI18n} from '../i18n/i18n';

export const ClientContext = createContext<Client | null>(null);

/** A call fails at once when offline, so that its screen can offer to try again. */
function createQueryClient({errorLog}: Client): QueryClient {
  const options = {networkMode: 'always', retry: false, gcTime: 0} as const;
  return new QueryClient({
    defaultOptions: {queries: options, mutations: options},
    mutationCache: new MutationCache({
      onError: error => void errorLog.record('action', error),
    }),
  });
}

/** Runs the client while mounted, and gives its children the hooks, React Query and i18next. */
export function ClientProvider({
  client,
  children,
}: {
  client: Client;
  children: ReactNode;
}): ReactElement {
  const [queryClient] = useState(() => createQueryClient(client));
  const [i18n] = useState(() => createI18n(client.language.getState()));

  useEffect(() => {
    const subscriptions = [
      client.language.subscribe(language => void i18n.changeLanguage(language)),
      // One account's replies must never be shown to the next.
      client.session.subscribe(() => queryClient.removeQueries()),
      client.platform.watchUncaughtErrors(error =>
        client.errorLog.record('uncaught', error),
      ),
    ];
    void client.start();
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      void client.stop();
    };
  }, [client, i18n, queryClient]);

  return createElement(
    ClientContext,
    {value: client},
    createElement(
      QueryClientProvider,
      {client: queryClient},
      createElement(I18nextProvider, {i18n}, children),
    ),
  );
}
