import type { StaffSession } from '@/lib/domain/session';

export interface AccountValues {
  session: StaffSession;
  deviceId: string;
}
