import { expect, test } from 'vitest';

import { createPatientList, EVERYONE } from '@/lib/registration/patientList';
import { PAGE_SIZE } from '@/lib/registration/records';

import { openClinic } from '../support/clinic';

async function listOf(count) {
  const clinic = await openClinic();
  const ids = await clinic.registerMany(count);
  const list = createPatientList(clinic.app.records, clinic.viewer);
  return { clinic, ids, list, shown: () => list.state().rows.map(({ localId }) => localId) };
}

test('a change re-reads only its own rows, however many pages are loaded', async () => {
  const { clinic, ids, list, shown } = await listOf(100);
  await list.show(EVERYONE);
  await Promise.all([list.loadMore(), list.loadMore()]);
  expect(shown()).toHaveLength(2 * PAGE_SIZE);
  await list.loadMore();
  const before = list.state().rows;
  await clinic.edit(ids[50], { givenName: 'Changed' });
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  await list.refresh([ids[50]]);
  expect(statements).toHaveLength(1);
  expect(list.state().rows.filter((row) => !before.includes(row))).toMatchObject([{ givenName: 'Changed' }]);
  expect(shown()).toEqual(ids.toReversed());
});

test('rows that leave a chip are replaced from further down', async () => {
  const { clinic, ids, list, shown } = await listOf(60);
  await list.show({ search: '', status: 'pending' });
  ids.slice(0, 5).forEach(clinic.app.records.hold);
  await clinic.sync();
  await list.refresh(ids);
  expect(shown()).toEqual(ids.slice(0, 5).toReversed());
});

test('a finished draft leaves the Draft chip, whose count is that of its rows', async () => {
  const { clinic, list, shown } = await listOf(0);
  const drafts = [];
  while (drafts.length < 5) drafts.push(await clinic.register({}, 'draft'));
  await list.show({ search: '', status: 'draft' });
  for (const localId of drafts.slice(0, 3)) {
    await clinic.edit(localId, {});
    await list.refresh([localId]);
  }
  expect(shown()).toEqual(drafts.slice(3).toReversed());
  expect(await clinic.app.records.counts(clinic.viewer)).toMatchObject({ draft: 2 });
});

test.each([10, 20, 70])('all of %i Mohameds are reached by a search for Mohammed', async (count) => {
  const { clinic, list } = await listOf(0);
  const ids = [];
  while (ids.length < count) ids.unshift(await clinic.register({ givenName: 'Mohamed' }));
  await list.show({ search: 'Mohammed', status: null });
  while (list.state().hasMore) await list.loadMore();
  expect(list.state().near.map(({ localId }) => localId)).toEqual(ids);
  await clinic.app.records.remove(clinic.viewer, ids[0]);
  await list.refresh([ids[0]]);
  expect(list.state().near).toHaveLength(count - 1);
});

test('a match whose name is respelt moves down to the near spellings', async () => {
  const { clinic, ids, list } = await listOf(1);
  await list.show({ search: 'Amina', status: null });
  await clinic.edit(ids[0], { givenName: 'Amena' });
  await list.refresh(ids);
  expect(list.state()).toMatchObject({ rows: [], near: [{ givenName: 'Amena' }] });
});

test('exact matches are shown before the near spellings are read, and a search with none waits for those', async () => {
  const { clinic, list } = await listOf(0);
  for (const givenName of ['Mohamed', 'Mohammed']) await clinic.register({ givenName });
  const namesOf = (rows) => rows.map(({ givenName }) => givenName).join();
  const published = [];
  list.changed.subscribe(() => published.push([list.state().rows, list.state().near].map(namesOf)));
  for (const search of ['Mohammed', 'Mohamed', 'Muhamed']) await list.show({ search, status: null });
  expect(published).toEqual([
    ['Mohammed', ''],
    ['Mohammed', 'Mohamed'],
    ['Mohamed', ''],
    ['Mohamed', 'Mohammed'],
    ['', 'Mohamed,Mohammed'],
  ]);
});

test('near spellings do not blink while a search grows', async () => {
  const { clinic, list } = await listOf(0);
  for (const givenName of ['Mohamed', 'Mohammed']) await clinic.register({ givenName });
  await list.show({ search: 'Mohammed', status: null });
  const counts = [];
  list.changed.subscribe(() => counts.push(list.state().near.length));
  await list.show({ search: 'Mohammed Test', status: null });
  expect(counts).toEqual([1, 1]);
});
