import { useWords } from '@/contexts/LanguageContext';

import { useStaffEmail } from './accountQueries';

/** What to call a member of staff. Blank until it has been read. */
export function useStaffName(userId: string | null): string {
  const t = useWords();
  const email = useStaffEmail(userId ?? '');
  return email === undefined ? '' : (email ?? t('detail.unknownStaff'));
}
