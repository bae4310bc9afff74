import type { Patient, Sequenced, StatusEvent } from '@/lib/domain/people/patient';
import type { Mistake } from '@/lib/domain/queue/mistake';
import type { MasterItem, Site } from '@/lib/domain/wire/master';
import type { Receipt } from '@/lib/storage/repository/receipts';
import type { UnsavedFormRow } from '@/lib/storage/repository/unsavedForms';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';
import type { StoredValues } from '@/lib/storage/repository/values';

export interface MemoryReceipt extends Receipt {
  localId: string;
  author: string | undefined;
  attemptCount: number;
  retryAt: number | null;
  refused: boolean;
}

/** Arrays and objects here are replaced, never changed, so a shallow copy is a snapshot. */
export interface MemoryState {
  lastSeq: number;
  /** Oldest first. */
  rows: { seq: number; patient: Patient }[];
  events: StatusEvent[];
  deletedLinks: { localId: string; personId: string }[];
  officeLinks: { localId: string; personId: string }[];
  seals: Record<string, string>;
  withdrawals: string[];
  receipts: MemoryReceipt[];
  mistakes: Sequenced<Mistake>[];
  unsaved: UnsavedFormRow[];
  sites: Site[];
  items: MasterItem[];
  log: UploadLogEntry[];
  values: Partial<StoredValues>;
}

/** Replaces the element that `isSame` picks, in place, or else appends. */
export function upserted<Element>(list: Element[], element: Element, isSame: (other: Element) => boolean): Element[] {
  return list.some(isSame) ? list.map((other) => (isSame(other) ? element : other)) : [...list, element];
}
