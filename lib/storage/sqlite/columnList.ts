import { getTableName, sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SqlValue } from './connection';

/** Drizzle works out each column again for every query and row, which for a record takes longer than SQLite does. */
export interface ColumnList<Row> {
  names: string[];
  /** Takes the columns' values off the front of a result's row. */
  take(values: SqlValue[]): Row;
  valuesOf(row: Row): unknown[];
}

export function columnList<Columns extends Record<string, Column>>(
  columns: Columns,
): ColumnList<InferColumnsDataTypes<Columns>> {
  const fields = Object.entries(columns).map(([key, column]) => ({ key, column }));
  return {
    names: fields.map(({ column }) => toSnakeCase(column.name)),
    take(values) {
      const row: Record<string, unknown> = {};
      fields.forEach(({ key, column }, at) => {
        row[key] = values[at] === null ? null : column.mapFromDriverValue(values[at]);
      });
      values.splice(0, fields.length);
      return row as InferColumnsDataTypes<Columns>;
    },
    valuesOf: (row) => fields.map(({ key, column }) => (row[key] == null ? null : column.mapToDriverValue(row[key]))),
  };
}

/** Gives a statement that adds a row or, if its `key` is taken, writes over that row's values. */
export function upsertBy<Row>(key: Column, { names, valuesOf }: ColumnList<Row>): (row: Row) => SQL {
  const keyName = toSnakeCase(key.name);
  const changes = names.filter((name) => name !== keyName).map((name) => `${name} = excluded.${name}`);
  const insert = sql.raw(`INSERT INTO ${getTableName(key.table)} (${names})`);
  const update = sql.raw(`ON CONFLICT (${keyName}) DO UPDATE SET ${changes}`);
  return (row) => sql`${insert} VALUES ${valuesOf(row)} ${update}`;
}
