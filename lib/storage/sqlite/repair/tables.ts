import type { LostPart } from '../../repository/damage';
import { ADD_MISSING_RECEIPTS } from '../migrations/receipts';

/** What a repair can't learn from the schema. A table that is not named here is copied as far as it can be read. */
interface TableFacts {
  /** `rebuildPatientKeys` fills it, so it is not copied. */
  rebuilt?: true;
  /** The columns that Drizzle parses. */
  json?: string[];
  /** What staff are told if it loses rows or values. */
  part?: LostPart;
  /** SQL that gets back what it lost. */
  remedy?: string;
}

// A pull brings only what has changed since the last, unless it is told to start over.
const PULL_EVERYTHING = `
  DELETE FROM stored_values WHERE key = 'masterDownload';
  UPDATE stored_values SET value = json_remove(json_set(value, '$.lastPulledAt', NULL), '$.cursor')
    WHERE key = 'masterState'`;

export const TABLES: Record<string, TableFacts> = {
  patients: { json: ['last_error'], part: 'history', remedy: ADD_MISSING_RECEIPTS },
  receipts: { remedy: ADD_MISSING_RECEIPTS },
  status_events: { part: 'history' },
  upload_log: { json: ['short_ids'], part: 'history' },
  unsaved_forms: { part: 'typing' },
  withdrawals: { part: 'deletions' },
  stored_values: { json: ['value'], part: 'settings' },
  sites: { part: 'lists', remedy: PULL_EVERYTHING },
  master_items: { part: 'lists', remedy: PULL_EVERYTHING },
  master_pages: { json: ['sites', 'items'], remedy: PULL_EVERYTHING },
  search_grams: { rebuilt: true },
  name_variants: { rebuilt: true },
  match_keys: { rebuilt: true },
  trait_counts: { rebuilt: true },
};
