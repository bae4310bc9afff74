import { eq } from 'drizzle-orm';

import type { Announce } from '../change';
import type { StoredValues, ValueRepository } from '../repository/values';
import type { Database } from './connection';
import { storedValues } from './schema/values';

export function sqliteValues(db: Database, announce: Announce): ValueRepository {
  return {
    async get(key) {
      const [row] = await db.select().from(storedValues).where(eq(storedValues.key, key));
      return (row?.value ?? null) as StoredValues[typeof key] | null;
    },
    async set(key, value) {
      await (value === null
        ? db.delete(storedValues).where(eq(storedValues.key, key))
        : db
            .insert(storedValues)
            .values({ key, value })
            .onConflictDoUpdate({ target: storedValues.key, set: { value } }));
      announce({ topic: key });
    },
  };
}
