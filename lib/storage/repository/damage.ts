/** The records that damage has made unreadable on the device, until someone has noted it. */
export interface Losses {
  uploaded: number;
  /** Only damage that finds no second copy can cost these. Null if they could not be counted. */
  unsent: number | null;
  /** The file could not be repaired yet, so the app is working from the second copy. */
  awaitsRepair: boolean;
}

export interface DamageValues {
  losses: Losses;
}
