import { createContext, use, useState, type PropsWithChildren, type ReactElement } from 'react';

import type { Services } from '@/services/services';
import { createStores, type Stores } from '@/stores/createStores';

import { ThemeProvider } from './ThemeProvider';

interface ServicesContextValue {
  services: Services;
  stores: Stores;
}

const ServicesContext = createContext<ServicesContextValue | null>(null);

/** Provides `services`, the stores built on them, and the theme. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const [value] = useState(() => ({ services, stores: createStores(services) }));
  return (
    <ServicesContext value={value}>
      <ThemeProvider records={value.stores.records} applyAppearance={services.applyAppearance}>
        {children}
      </ThemeProvider>
    </ServicesContext>
  );
}

function useServicesContext(): ServicesContextValue {
  const value = use(ServicesContext);
  if (!value) throw new Error('useServices and useStores require a ServicesProvider ancestor');
  return value;
}

export function useServices(): Services {
  return useServicesContext().services;
}

export function useStores(): Stores {
  return useServicesContext().stores;
}
