import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlValue } from '@/lib/storage/sqlite/connection';
import type { DatabaseFile } from '@/lib/storage/sqlite/files';
import { createStatementCache } from '@/utils/statementCache';

export function expoConnection(database: SQLiteDatabase): DatabaseFile {
  const statements = createStatementCache(
    (sql) => database.prepareAsync(sql),
    // Finalizing a statement that failed fails again, with text that would hide the cause.
    (statement) => statement.finalizeAsync().catch(() => undefined),
  );
  return {
    close: () => statements.clear().then(() => database.closeAsync()),
    exec: (sql) => database.execAsync(sql),
    query: (sql, params) =>
      statements.use(sql, async (statement) =>
        (await statement.executeForRawResultAsync<Record<string, SqlValue>>(params)).getAllAsync(),
      ),
  };
}

export async function openInMemory(): Promise<DatabaseFile> {
  return expoConnection(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
