/** It holds no value of a patient's, so an erasure leaves it, and the person's other visits stay apart. */
interface DismissalRow {
  localId: string;
  kind: 'duplicate' | 'disputed' | 'doubtful_day';
  /** The other record of a pair, the name of a disputed field, or blank for a day. */
  about: string;
}

export interface ReviewTables {
  dismissals: DismissalRow;
}
