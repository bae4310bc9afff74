import { createContext, use } from 'react';

import type { StaffSession } from '@/lib/domain/accounts/session';

export const SessionContext = createContext<StaffSession | null>(null);

export function useSession(): StaffSession {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in user');
  return session;
}
