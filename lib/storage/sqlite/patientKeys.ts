import { sql } from 'drizzle-orm';

import type { Database } from './connection';
import { patients } from './schema/patients';
import { addToSearchIndex } from './searchIndex';

/** Makes the search index anew from the records. Run it in a transaction. */
export async function rebuildPatientKeys(db: Database): Promise<void> {
  await db.run(sql`DELETE FROM search_grams`);
  const { seq, localId, createdBy, searchText } = patients;
  for (const row of await db.select({ seq, localId, createdBy, searchText }).from(patients)) {
    await addToSearchIndex(db, row);
  }
}
