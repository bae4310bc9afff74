import { expect, test } from 'vitest';

import { ENTRIES_AT_ONCE } from '@/lib/storage/repository/master';

import { openClinic } from '../support/clinic';
import { inventPlaces, placesCsv } from '../support/places';
import { awaitingNewLists, killPulls, rowCounts, shownLists } from './changingLists';

test('between any two jobs of a pull the lists are the old or the new, and `lastPulledAt` is theirs', async () => {
  const clinic = await awaitingNewLists();
  const [before, [entries, labels]] = [await shownLists(clinic), rowCounts(clinic)];
  const reads = [];
  clinic.beforeStatement = (sql, file) => void (sql === 'COMMIT' && file === 1 && reads.push(shownLists(clinic)));
  expect(await clinic.app.masterSync.pull('changes')).toBe(true);
  const [seen, after] = [await Promise.all(reads), await shownLists(clinic)];
  const change = seen.findIndex(({ lastPulledAt }) => lastPulledAt !== before.lastPulledAt);
  expect(Math.min(change, seen.length - change)).toBeGreaterThan(3);
  expect(seen).toEqual(seen.map((_, at) => (at < change ? before : after)));
  expect(after.entries.split('\n').slice(-3)).toEqual([
    'S9 Closing Fermeture false',
    'X0 Old 0 Le Old 0 false',
    'X10 New 10 Le New 10 true',
  ]);
  expect(rowCounts(clinic)).toEqual([entries + 10, labels + 10]);
});

test('a kill in a pull leaves the old lists whole or the new', () => killPulls(37));

test('no transaction of a refresh changes more than a few entries', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster(placesCsv('village', inventPlaces(10 * ENTRIES_AT_ONCE)));
  await clinic.app.masterSync.pull('changes');
  const changesSoFar = () => clinic.device.database.prepare('SELECT total_changes()').pluck().get();
  const totals = [changesSoFar()];
  clinic.beforeStatement = (sql, file) => void (sql === 'COMMIT' && file === 1 && totals.push(changesSoFar()));
  expect(await clinic.app.masterSync.pull('everything')).toBe(true);
  const most = Math.max(...totals.slice(1).map((total, at) => total - totals[at]));
  expect(most).toBeGreaterThanOrEqual(ENTRIES_AT_ONCE);
  expect(most).toBeLessThan(3 * ENTRIES_AT_ONCE);
});

test('a pull that a repair interrupts starts over', async () => {
  const clinic = await awaitingNewLists();
  let slices = 0;
  clinic.beforeStatement = (sql) => {
    if (!sql.includes('REPLACE INTO master_items') || (slices += 1) !== 2) return;
    clinic.device.database.exec(`ROLLBACK; DELETE FROM master_items WHERE label GLOB 'New*'`);
    throw new Error('database disk image is malformed');
  };
  expect(await clinic.app.masterSync.pull('changes')).toBe(true);
  const undisturbed = await awaitingNewLists();
  await undisturbed.app.masterSync.pull('changes');
  expect((await shownLists(clinic)).entries).toBe((await shownLists(undisturbed)).entries);
});

test('with the main file gone in mid-pull, the copy has the old lists; after the pull, the new', async () => {
  const clinic = await awaitingNewLists();
  const [pages, label] = [
    clinic.faults.get('/master'),
    async () => (await clinic.app.lists.item('village', 'X10')).label,
  ];
  clinic.faults.set(
    '/master',
    (request) => (clinic.faults.set('/master', async () => ({ status: 500, body: '{}' })), pages(request)),
  );
  expect(await clinic.app.masterSync.pull('changes')).toBe(false);
  await clinic.relaunchWithout('main');
  expect(await label()).toBe('Old 10');
  clinic.faults.clear();
  await clinic.app.masterSync.pull('changes');
  await clinic.relaunchWithout('main');
  expect([await label(), await clinic.app.lists.site('S9')]).toMatchObject(['New 10', { active: false }]);
});

test('lists whose number is lost from both files still show', async () => {
  const clinic = await awaitingNewLists();
  const { entries } = await shownLists(clinic);
  clinic.device.database.exec(`UPDATE stored_values SET value = '{"sho' WHERE key = 'lists'`);
  await clinic.relaunchWithout('copy');
  expect((await shownLists(clinic)).entries).toBe(entries);
});
