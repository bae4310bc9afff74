import type { ListType } from '@/data/fields';
import type { Timestamp } from '@/lib/domain/time/moments';

import type { Bit } from './bit';

export type MasterList = ListType | 'site';

export interface MasterRow {
  id: string;
  list: MasterList;
  code: string;
  label: string;
  sortOrder: number;
  active: Bit;
  region: string;
  /** A JSON object of labels by language, or empty if there are none. */
  labels: string;
  updatedAt: Timestamp;
}

export type Purpose = 'demo' | 'live';
export type Area = 'accounts' | 'master' | 'patients';

export interface MasterTables {
  /** Always one row. */
  registry: { purpose: Purpose | null; masterVersion: number };
  /** The PostgreSQL driver returns a bigint as text. */
  writeLocks: { area: Area; lastStampMs: number | string };
  masterEntries: MasterRow;
  /** A random mark for each version of the lists. Another registry, or a restored one, can reach the same number. */
  masterMarks: { version: number; mark: string };
  /** The stamps that a clock gave while it ran ahead, and the time that they were replaced with. */
  clockReturns: { returnedAt: Timestamp; firstStamp: Timestamp; lastStamp: Timestamp };
}
