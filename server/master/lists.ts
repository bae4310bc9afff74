import { LIST_TYPES } from '@/data/fields';

import type { MasterList } from '../database/tables/master';
import type { LabelChanges, LabelColumn } from './labels';
import type { RowPlace } from './rowFaults';

export const MASTER_LISTS: readonly MasterList[] = ['site', ...LIST_TYPES];

export const REQUIRED_COLUMNS = ['list', 'code', 'label'] as const;
export const MASTER_COLUMNS = [...REQUIRED_COLUMNS, 'sortOrder', 'active', 'region'] as const;
export type MasterColumn = (typeof MASTER_COLUMNS)[number] | LabelColumn;

/** One row of an import. What it leaves undefined stays as it is. */
export interface MasterChange extends RowPlace {
  list: MasterList;
  code: string;
  label: string;
  sortOrder?: number;
  active?: boolean;
  region?: string;
  labels?: LabelChanges;
}

/** Not random, so that importing the same file after a restore gives the ids that phones already hold. */
export function entryId(list: MasterList, code: string): string {
  return `${list}:${code}`;
}

/** "Sort order", "sort_order" and "SORTORDER" are one name. */
export function looseName(text: string): string {
  return text.toLowerCase().replace(/[\s_"-]/g, '');
}

export function listNamed(text: string): MasterList | undefined {
  return MASTER_LISTS.find((list) => looseName(list) === looseName(text));
}
