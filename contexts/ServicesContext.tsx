import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { reportError } from '@/lib/platform/crashReports';
import type { Services } from '@/lib/services';

import { requeryOnChange } from './requeryOnChange';

const ServicesContext = createContext<Services | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    // A first read that fails goes to the crash screen, which reports it. A later one leaves the old data showing.
    queryCache: new QueryCache({ onError: (error, query) => query.state.data !== undefined && reportError(error) }),
    defaultOptions: {
      queries: {
        // Queries read the device, so they need no network, and go stale only when the store says so.
        networkMode: 'always',
        staleTime: Infinity,
        gcTime: 0,
        retry: false,
        throwOnError: (_error, query) => query.state.data === undefined,
      },
    },
  });
}

export function ServicesProvider({ services, children }: { services: Services; children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => requeryOnChange(services.changes, client), [services, client]);
  useEffect(() => services.startAutoSync(), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
