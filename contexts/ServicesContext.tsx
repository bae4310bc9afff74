import { QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import { reportError } from '@/lib/platform/crashReports';
import type { UseCases } from '@/lib/useCases';

const ServicesContext = createContext<UseCases | null>(null);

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

/** A burst of changes, as in a long upload, is answered by one re-query at a time. */
function requeryOnChange({ changes }: UseCases, client: QueryClient): () => void {
  let stale = false;
  let running = false;
  return changes.subscribe(async () => {
    stale = true;
    if (running) return;
    running = true;
    while (stale) {
      // A query under way may have read before the change, and invalidating doesn't restart a first load.
      await client.refetchQueries({ fetchStatus: 'fetching' }, { cancelRefetch: false });
      stale = false;
      await client.invalidateQueries();
    }
    running = false;
  });
}

export function ServicesProvider({ services, children }: { services: UseCases; children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => requeryOnChange(services, client), [services, client]);
  useEffect(() => services.startAutoSync(), [services]);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}

export function useServices(): UseCases {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesProvider');
  return services;
}
