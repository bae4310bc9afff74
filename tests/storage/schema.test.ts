import Sqlite from 'better-sqlite3';
import { is } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { getTableConfig, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, test } from 'vitest';

import { nodeConnection, openSqliteStore } from '../support/sqlite';

const tables = Object.values(import.meta.glob('../../lib/storage/sqlite/schema/*.ts', { eager: true }))
  .flatMap((module) => Object.values(module))
  .filter((value) => is(value, SQLiteTable))
  .map(getTableConfig);

test('the Drizzle schema names the tables that queries use', () => {
  expect(tables.map(({ name }) => name)).toEqual(expect.arrayContaining(['patients', 'vital_signs', 'stored_values']));
});

test.each(tables)('the migrations give $name the columns that Drizzle expects', async ({ name, columns }) => {
  const database = new Sqlite(':memory:');
  await openSqliteStore(nodeConnection(database));
  const expected = columns.map((column) => `${toSnakeCase(column.name)} ${column.getSQLType()} ${column.notNull}`);
  const actual = database
    .pragma(`table_info(${name})`)
    // A row number that only gives the order needs no column in Drizzle.
    .filter((column) => column.name !== 'seq' || columns.some(({ name }) => name === 'seq'))
    .map((column) => `${column.name} ${column.type.toLowerCase()} ${Boolean(column.notnull || column.pk)}`);
  expect(actual.sort()).toEqual(expected.sort());
});
