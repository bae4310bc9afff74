import { createContext, use } from 'react';

export const CoveredContext = createContext(false);

/** Whether a sheet or a dialog lies over the caller. */
export function useIsCovered(): boolean {
  return use(CoveredContext);
}
