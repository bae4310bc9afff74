import { isUnreadable } from '../../storeError';
import type { SqlValue } from '../connection';
import type { DatabaseFile } from '../files';

/** The rows, or null if the query met a bad page or the file's key is lost. */
export async function tryRead<Row = SqlValue[]>(file: DatabaseFile, sql: string): Promise<Row[] | null> {
  try {
    const rows = await file.query(sql, []);
    // SQLCipher hands over a page that fails its HMAC as zeros, and fails only the read after it.
    await file.query('SELECT 1 FROM sqlite_master LIMIT 1', []);
    return rows as Row[];
  } catch (error) {
    if (!isUnreadable(error)) throw error;
    // From then on it fails every read, until the file is opened again.
    await file.close();
    return null;
  }
}
