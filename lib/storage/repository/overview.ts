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
  /** Oldest first. */
  registeredIn(viewer: Viewer, span: TimeSpan): Promise<Patient[]>;
  /** Leaves out drafts. */
  countSubmittedIn(viewer: Viewer, span: TimeSpan): Promise<number>;
  /** Oldest first. */
  among(viewer: Viewer, localIds: string[]): Promise<Patient[]>;
}
