// How the lists change all at once, in short transactions. Pulls are numbered, and each adds its own version of the
// entries that it brings. An entry shows its newest version up to the number in the stored value `lists`, so raising
// that number shows a whole pull. The versions that don't show are deleted afterwards.
import { sql } from 'drizzle-orm';

import { listKey } from '@/lib/domain/search/listSearch';
import type { MasterItem, Site } from '@/lib/domain/wire/master';

import type { Announce } from '../change';
import { ENTRIES_AT_ONCE, type MasterChanges, type MasterValues } from '../repository/master';
import type { Database } from './connection';
import { each } from './each';
import { sqliteValues } from './values';

type State = MasterValues['lists'];

const LOOKED_THROUGH_AT_ONCE = 2000;

const inState = (name: keyof State): string =>
  `coalesce((SELECT value ->> '${name}' FROM stored_values WHERE key = 'lists'), 0)`;

export const SHOWN_PULL = inState('shown');

/** For a row of master_items. The first half follows from the second, but the indexes can answer it. */
export const IS_SHOWN = `(master_items.pull <= ${SHOWN_PULL} AND NOT EXISTS (
  SELECT 1 FROM master_items AS newer WHERE newer.list_type = master_items.list_type
  AND newer.code = master_items.code AND newer.pull > master_items.pull AND newer.pull <= ${SHOWN_PULL}))`;

/** For a row that is shown: a pull of everything lacked it, though `active` may not say so yet. */
export const IS_LACKED = `(${inState('retiring')} AND master_items.pull < ${SHOWN_PULL})`;

const TO_RETIRE = `(active AND ${IS_LACKED})`;

/** For a repair. Without its number, the lists would count as staged, and be deleted. */
export const SHOW_NEWEST_IF_UNKNOWN = `INSERT OR IGNORE INTO stored_values
  SELECT 'lists', json_object('shown', max(pull), 'untidy', json('true')) FROM master_items HAVING max(pull) > 0;`;

function rowsOf(entry: Site | MasterItem, pull: number): { item: unknown[]; labels: unknown[][] } {
  const { id, code, region, active, updatedAt } = entry;
  const [key, siteCode, label, sortOrder] =
    'listType' in entry
      ? [[entry.listType, code, pull], null, entry.label, entry.sortOrder]
      : [['site', id, pull], code, entry.name, 0];
  return {
    item: [...key, id, siteCode, label, region, sortOrder, active, updatedAt, listKey(label, region, code)],
    labels: Object.entries(entry.labels ?? {}).map(([language, text]) => [
      ...key,
      language,
      text,
      listKey(text, region, code),
    ]),
  };
}

export function sqliteMasterChanges(db: Database, announce: Announce): MasterChanges {
  const values = sqliteValues(db, announce);
  const currentState = async (): Promise<State> => (await values.get('lists')) ?? { shown: 0 };

  async function putRows(table: string, rows: unknown[][]): Promise<void> {
    const columns = rows[0]?.map((_, at) => `value ->> ${at}`).join();
    if (columns) await db.run(sql`REPLACE INTO ${sql.raw(`${table} SELECT ${columns}`)} FROM ${each(rows)}`);
  }

  /** The last row of a step of tidying, or null if no row is left. */
  async function endOfStep(from: number): Promise<number | null> {
    const [row] = await db.values<[number | null]>(sql`
      SELECT coalesce((
        SELECT rowid FROM master_items WHERE rowid BETWEEN ${from} AND last AND (NOT ${sql.raw(`${IS_SHOWN} OR ${TO_RETIRE}`)})
        ORDER BY rowid LIMIT 1 OFFSET ${ENTRIES_AT_ONCE - 1}), last)
      FROM (SELECT max(number) AS last FROM (
        SELECT rowid AS number FROM master_items WHERE rowid >= ${from} ORDER BY 1 LIMIT ${LOOKED_THROUGH_AT_ONCE}))`);
    return row?.[0] ?? null;
  }

  return {
    async stage(entries) {
      const state = await currentState();
      if (!state.untidy) await values.set('lists', { ...state, untidy: true });
      const all = entries.map((entry) => rowsOf(entry, state.shown + 1));
      const latest = new Map(all.map((rows) => [JSON.stringify(rows.item.slice(0, 3)), rows]));
      await db.run(sql`
        DELETE FROM master_labels
        WHERE (list_type, code, pull) IN (SELECT value ->> 0, value ->> 1, value ->> 2 FROM ${each([...latest.keys()])})`);
      await putRows(
        'master_items',
        [...latest.values()].map(({ item }) => item),
      );
      await putRows(
        'master_labels',
        [...latest.values()].flatMap(({ labels }) => labels),
      );
    },

    async showStaged(whole) {
      await values.set('lists', { shown: (await currentState()).shown + 1, untidy: true, retiring: whole });
      announce({ topic: 'master' });
    },

    async tidy(from) {
      const { shown, untidy } = await currentState();
      if (!untidy) return null;
      const last = await endOfStep(from);
      // In a step of its own, since after a kill the second copy may have this value and the main file not the step.
      if (last === null) return values.set('lists', { shown }).then(() => null);
      const these = sql`rowid BETWEEN ${from} AND ${last}`;
      const hidden = sql`FROM master_items WHERE ${these} AND NOT ${sql.raw(IS_SHOWN)}`;
      await db.run(
        sql`DELETE FROM master_labels WHERE (list_type, code, pull) IN (SELECT list_type, code, pull ${hidden})`,
      );
      await db.run(sql`DELETE ${hidden}`);
      await db.run(sql`UPDATE master_items SET active = 0 WHERE ${these} AND ${sql.raw(TO_RETIRE)}`);
      return last + 1;
    },
  };
}
