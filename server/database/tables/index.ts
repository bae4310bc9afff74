import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { ChangeTables } from './changes';
import type { KeyTables } from './keys';
import type { MasterTables } from './master';
import type { MistakeTables } from './mistakes';
import type { PatientTables } from './patients';
import type { ReceiptTables } from './receipts';
import type { ReviewTables } from './review';

export type Tables = AccountTables &
  ChangeTables &
  KeyTables &
  MasterTables &
  MistakeTables &
  PatientTables &
  ReceiptTables &
  ReviewTables;

export type Database = Kysely<Tables>;
