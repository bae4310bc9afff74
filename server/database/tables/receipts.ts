export interface ReceiptTables {
  /** Always one row. */
  registryIdentity: { id: string };
  /** The highest receipt given to each phone. */
  receipts: { deviceId: string; number: number };
  /** Always one row, which health checks write to. */
  storageProbe: { padding: string };
}
