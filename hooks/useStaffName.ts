import { detail } from '@/constants/strings/patients';

import { useStaffEmail } from './accountQueries';

/** What to call a member of staff. Blank until it has been read. */
export function useStaffName(userId: string | null): string {
  const email = useStaffEmail(userId ?? '');
  return email === undefined ? '' : (email ?? detail.unknownStaff);
}
