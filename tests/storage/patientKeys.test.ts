import Sqlite from 'better-sqlite3';
import { beforeEach, expect, test } from 'vitest';

import { DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { findDuplicates } from '@/lib/registration/findDuplicates';
import { KEY_TABLES, rebuildKeys } from '@/lib/storage/sqlite/rebuildKeys';
import { unheard } from '@/utils/progress';

import { formText } from '../support/device';
import { storedPatient, TODAY } from '../support/patients';
import { inventPatients, STAFF } from '../support/people';
import { nodeConnection, openSqliteStore } from '../support/sqlite';
import { A, ids, near, page, saveAll } from './support';

let database, store, statements;
const contents = (tables) =>
  tables.map((table) => database.prepare(`SELECT * FROM ${table}`).safeIntegers().raw().all());
const removeAll = (records) =>
  store.write(async ({ patients }) => {
    for (const localId of ids(records)) await patients.remove(localId);
  });

beforeEach(async () => {
  database = new Sqlite(':memory:');
  statements = [];
  store = await openSqliteStore(nodeConnection(database, (sql) => void statements.push(sql)));
});

test('saves, edits, deletions and a change of owner leave just what a rebuild makes', async () => {
  const records = await saveAll(store, inventPatients(150));
  const edited = records.slice(0, 30).map((record, at) => ({ ...records[at + 1], localId: record.localId }));
  await saveAll(store, [...edited, { ...records[60], personId: records[61].localId }]);
  await removeAll(records.slice(20, 50));
  await store.write(({ patients }) => patients.changeOwner(STAFF[1], STAFF[0]));
  const kept = contents(['patients', ...KEY_TABLES]);

  database.exec(`UPDATE patients SET name_key = '', search_text = '', joined_names = '', id_key = NULL, phone_key = NULL;
    DELETE FROM match_keys; UPDATE trait_counts SET people = 9; UPDATE search_grams SET bits = -1`);
  await rebuildKeys(nodeConnection(database), unheard);
  expect(contents(['patients', ...KEY_TABLES])).toEqual(kept);
});

test('deleted patients leave no key behind', async () => {
  await removeAll(await saveAll(store, inventPatients(40)));
  expect(contents(KEY_TABLES).flat()).toEqual([]);
});

test("a draft's pasted pages of text make few keys, and it is still found", async () => {
  const pasted = `Nalwoga ${Array.from({ length: 20_000 }, (_, at) => at.toString(36)).join(' ')}`;
  const text = { givenName: pasted, familyName: pasted, idDocNumber: pasted, phone: pasted };
  const drafts = await saveAll(store, [storedPatient(text, { draftText: formText(text), upload: DRAFT_STATE })]);
  expect(contents(KEY_TABLES).flat().length).toBeLessThan(1000);
  expect(ids(await page(store, A, { search: 'nalwoga' }))).toEqual(ids(drafts));
});

test('the duplicate check and near spellings take three statements each, and scan no table', async () => {
  await saveAll(store, [storedPatient({ familyName: 'Okello' })]);
  statements.length = 0;
  const again = storedPatient({ familyName: 'Okello' });
  expect(await store.read((repository) => findDuplicates(repository, again, TODAY))).toHaveLength(1);
  expect(await near(store, A, { search: 'okelo' })).toHaveLength(1);
  expect(statements).toHaveLength(6);

  const steps = statements.flatMap((sql) =>
    database.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(Array.from(sql.matchAll(/\?/g), () => '[]')),
  );
  const scans = steps.map(({ detail }) => detail).filter((detail) => detail.startsWith('SCAN'));
  expect(scans.filter((detail) => !/VIRTUAL TABLE|respelling|joined|subquery/.test(detail))).toEqual([]);
});
