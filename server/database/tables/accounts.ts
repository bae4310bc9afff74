import type { Timestamp } from '@/lib/domain/time/moments';
import type { Role } from '@/lib/domain/wire/accounts';

import type { Bit } from './bit';

export interface UserRow {
  id: string;
  email: string;
  role: Role;
  passwordHash: string;
  enabled: Bit;
  createdAt: Timestamp;
  /** When a disabling or a new password last ended all of the account's tokens. */
  tokensEndedAt: Timestamp;
}

export interface AccountTables {
  users: UserRow;
  tokens: { tokenHash: string; userId: string; expiresAt: Timestamp };
  signInAttempts: { emailHash: string; address: string; at: Timestamp };
}
