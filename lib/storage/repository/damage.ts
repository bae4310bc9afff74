import type { Viewer } from '@/lib/domain/accounts/session';

/** What damage can cost besides whole records. */
export type LostPart = 'records' | 'history' | 'typing' | 'deletions' | 'lists' | 'settings';

export interface DamageCounts {
  /** Records that were not uploaded and can't be read, until their owner or a supervisor has noted them. */
  lost: number;
  /** Records that lost some of their values. Each is a draft until it is saved again or deleted. */
  toRepair: number;
}

export interface LostRecord {
  localId: string | null;
  /** As the search index spelt it. */
  name: string | null;
  uploaded: boolean;
}

/** Holds only records that the viewer may see, and those whose owner is unknown. */
export interface DamageReport {
  lost: LostRecord[];
  toRepair: { localId: string; givenName: string; familyName: string }[];
  parts: LostPart[];
}

export interface DamageRepository {
  /** Of the whole device. */
  counts(): Promise<DamageCounts>;
  report(viewer: Viewer): Promise<DamageReport>;
  /** Forgets the losses in the viewer's report. */
  dismiss(viewer: Viewer): Promise<void>;
}
