import { sql, type SQL } from 'drizzle-orm';

/** The items as a table, in its column `value`. However many they are, they cross to SQLite as one parameter. */
export function each(items: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(items)})`;
}
