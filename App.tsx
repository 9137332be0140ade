import {createClient} from '@ustapad/core/data/client';
import {ClientProvider} from '@ustapad/core/hooks/ClientProvider';
import {useState, type ReactNode} from 'react';

import {ServicesProvider} from '@/providers/ServicesProvider';
import {UiProvider} from '@/providers/UiProvider';
import {RootNavigator} from '@navigation/RootNavigator';
import type {DeviceServices} from '@services/deviceServices';

export default function App({services}: {services: DeviceServices}): ReactNode {
  const [client] = useState(() => createClient(services.platform));
  return (
    <ServicesProvider services={services}>
      <ClientProvider client={client}>
        <UiProvider>
          <RootNavigator />
        </UiProvider>
      </ClientProvider>
    </ServicesProvider>
  );
}
