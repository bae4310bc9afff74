import { sql, type SQL } from 'drizzle-orm';

import { ownerShownTo, type Viewer } from '@/lib/domain/accounts/session';

/** Keeps the rows that the viewer may see, of a table with a `created_by` column. */
export function shownTo(viewer: Viewer): SQL {
  const owner = ownerShownTo(viewer);
  return owner === null ? sql`true` : sql`created_by = ${owner}`;
}
