import { sql, type Column, type SQL } from 'drizzle-orm';

/** The items as a table, in its column `value`. However many they are, they cross to SQLite as one parameter. */
export function each(items: readonly unknown[]): SQL {
  return sql`json_each(${JSON.stringify(items)})`;
}

/** Drizzle's `inArray` makes another statement for each number of items, and SQLite must prepare each. */
export function isAmong(column: Column, items: readonly unknown[]): SQL {
  return sql`${column} IN (SELECT value FROM ${each(items)})`;
}
