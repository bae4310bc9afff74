import type { Kysely } from 'kysely';

import type { AccountTables } from './accounts';
import type { ChangeTables } from './changes';
import type { MasterTables } from './master';
import type { MistakeTables } from './mistakes';
import type { PatientTables } from './patients';
import type { ReceiptTables } from './receipts';

export type Tables = AccountTables & ChangeTables & MasterTables & MistakeTables & PatientTables & ReceiptTables;

export type Database = Kysely<Tables>;
