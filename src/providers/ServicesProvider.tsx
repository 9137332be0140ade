import {createContext, use, type ReactNode} from 'react';

import type {DeviceServices} from '@services/deviceServices';

const ServicesContext = createContext<DeviceServices | null>(null);

interface ServicesProviderProps {
  services: DeviceServices;
  children: ReactNode;
}

export function ServicesProvider({
  services,
  children,
}: ServicesProviderProps): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider.');
  return services;
}
