import type { Viewer } from '@/lib/domain/accounts/session';
import type { Patient } from '@/lib/domain/people/patient';
import type { Status } from '@/lib/domain/queue/uploadState';
import type { Timestamp } from '@/lib/domain/time/moments';

/** From `from`, and before `to`. */
export interface TimeSpan {
  from: Timestamp;
  to: Timestamp;
}

/** Questions about many records at once. Each covers only the records that the viewer may see. */
export interface OverviewRepository {
  counts(viewer: Viewer): Promise<Record<Status, number>>;
  /** The records whose vitals were taken in the span, oldest first. A draft with none goes by its last save. */
  measuredIn(viewer: Viewer, span: TimeSpan): Promise<Patient[]>;
  /** How many of those are not drafts. */
  countSubmittedIn(viewer: Viewer, span: TimeSpan): Promise<number>;
  /** Oldest first. */
  among(viewer: Viewer, localIds: string[]): Promise<Patient[]>;
}
