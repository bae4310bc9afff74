import type { Sequenced } from '@/lib/domain/people/patient';
import type { Mistake } from '@/lib/domain/queue/mistake';

/** The whole device's reports, oldest first. They are removed with their record. */
export interface MistakeRepository {
  get(localId: string): Promise<Mistake | null>;
  ofRecord(patientLocalId: string): Promise<Mistake[]>;
  /** Those that are Pending, or have typing. */
  unsent(): Promise<Sequenced<Mistake>[]>;
  /** Inserts or replaces. With `erasing`, the words that it replaces must leave no trace in the files. */
  put(mistake: Mistake, options?: { erasing: boolean }): Promise<void>;
  remove(localId: string): Promise<void>;
}
