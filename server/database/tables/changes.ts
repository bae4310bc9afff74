export interface ChangeTables {
  /** Only ever added to. A restored server uses a `number` again, but not with the same random `mark`. */
  recordChanges: { number: number; mark: string; localId: string };
  /** Always one row. */
  sealKey: { secret: string };
  /** Erasures that a device gave back, whose data may still be in the database's files. */
  unpurgedErasures: { localId: string };
}
