import type { SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlValue } from '@/lib/storage/sqlite/connection';

export function expoConnection(database: SQLiteDatabase): SqlConnection {
  return {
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
