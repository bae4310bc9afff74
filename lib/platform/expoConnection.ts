import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from '@/lib/storage/sqlite/connection';
import type { DatabaseFile } from '@/lib/storage/sqlite/files';

export function expoConnection(database: SQLiteDatabase): DatabaseFile {
  return {
    close: () => database.closeAsync(),
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing a statement that failed fails again, with text that would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
  };
}

export async function openInMemory(): Promise<DatabaseFile> {
  return expoConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
