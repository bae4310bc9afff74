import type { Timestamp } from '@/lib/domain/time/moments';

export interface UnsavedFormRow {
  userId: string;
  localId: string;
  siteId: string;
  personId: string | null;
  /** As `storedOrigins` gives them. */
  origins: string | null;
  /** When the first vital sign was typed. */
  takenAt: Timestamp | null;
  /** The `updatedAt` of the record that was being edited; null for a new patient. */
  editedVersion: Timestamp | null;
  holdsUpload: boolean;
  json: string;
  typedAt: Timestamp;
}

export interface UnsavedFormRepository {
  /** Keeps one row for each user and record. */
  put(row: UnsavedFormRow): Promise<void>;
  /** Newest first. */
  ofUser(userId: string): Promise<UnsavedFormRow[]>;
  /** Everyone's forms that are linked to this record. */
  linkedTo(personId: string): Promise<UnsavedFormRow[]>;
  heldIds(): Promise<string[]>;
  endHoldsOfOthers(userId: string): Promise<void>;
  /** With a null user, everyone's. Unless the text was `saved`, it must leave no trace in the files. */
  remove(localId: string, userId: string | null, options?: { saved: boolean }): Promise<void>;
}
