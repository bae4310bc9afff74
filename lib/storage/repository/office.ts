import type { Proof } from '@/lib/domain/wire/changes';

/** What the device has learnt of the office's changes, to everyone's records. */
export interface OfficeRepository {
  /** The uploaded records whose IDs begin with one of `hints`. */
  hinted(hints: string[]): Promise<Proof[]>;
  /** Puts the office's link in place of the record's own. `personKey` is the start of the first visit's ID. */
  link(localId: string, personKey: string): Promise<void>;
  forgetLinks(): Promise<void>;
  /** A record has one seal, its latest, which outlasts the record. */
  keepSeal(localId: string, seal: string): Promise<void>;
  /** The same for a record that has just been removed. Open forms hear of it. */
  keepErasure(localId: string, seal: string): Promise<void>;
  sealsOf(localIds: string[]): Promise<Map<string, string>>;
}
