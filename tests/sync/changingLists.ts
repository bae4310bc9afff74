import { expect } from 'vitest';

import { ENTRIES_AT_ONCE } from '@/lib/storage/repository/master';
import { storedMasterState } from '@/lib/sync/masterPages';

import { clinicOnDisk } from '../storage/damage/support';
import { json } from '../support/link';

const COUNT = ENTRIES_AT_ONCE + 30;
const ALL = { words: [] };

const villages = (from, name) =>
  [
    'list,code,label,label_fr',
    ...Array.from({ length: COUNT }, (_, at) => `village,X${from + at},${name} ${from + at},Le ${name} ${from + at}`),
  ].join('\n');

/** Has the pulls come in pages of `limit`. */
export async function inPagesOf(clinic, limit) {
  const headers = { authorization: `Bearer ${(await clinic.app.sessions.credentials()).token}` };
  clinic.faults.set('/master', async ({ url }) =>
    json(200, (await clinic.server.app.inject({ url: url.replace(/limit=\d+/, `limit=${limit}`), headers })).json()),
  );
}

/** The server has been restored: it lacks ten villages and a site, has ten more, and names the rest anew. */
export async function awaitingNewLists() {
  const clinic = await clinicOnDisk();
  const backup = clinic.server.backUp();
  await clinic.server.importMaster(`${villages(0, 'Old')}\nsite,S9,Closing,Fermeture`);
  await clinic.app.masterSync.pull('changes');
  await clinic.server.restore(backup);
  await clinic.server.importMaster(villages(10, 'New'));
  await inPagesOf(clinic, ENTRIES_AT_ONCE + 10);
  return clinic;
}

/** All that the lists show, read in one job. `updatedAt` is left out, since no two servers agree on it. */
export function shownLists({ app }) {
  return app.store.read(async (repository) => {
    const { master } = repository;
    const offered = [
      ...(await master.siteOptions(ALL, 9)),
      ...(await master.options('village', ALL, 2 * COUNT)),
      ...(await master.options('village', { start: 'le' }, 2 * COUNT, 'fr')),
    ];
    const byCode = [await master.site('S9'), await master.item('village', 'X0'), await master.item('village', 'X10')];
    const described = ({ code, name, label, labels, active }) => `${code} ${name ?? label} ${labels?.fr} ${active}`;
    const { lastPulledAt } = await storedMasterState(repository);
    return { entries: [...offered, ...byCode].map(described).join('\n'), lastPulledAt };
  });
}

export const rowCounts = ({ device }) =>
  device.database.prepare('SELECT count(*), (SELECT count(*) FROM master_labels) FROM master_items').raw().get();

/** Kills a pull at a statement, those of its tidying included. The next pull must finish it. */
export async function killPulls(stride) {
  const undisturbed = await awaitingNewLists();
  let statements = 0;
  undisturbed.beforeStatement = () => void (statements += 1);
  await undisturbed.app.masterSync.pull('changes');
  undisturbed.beforeStatement = undefined;
  const { entries: wanted } = await shownLists(undisturbed);
  const outcomes = new Set();
  for (let killAt = 0; killAt < statements; killAt += stride) {
    const clinic = await awaitingNewLists();
    const before = await shownLists(clinic);
    let count = 0;
    await new Promise((killed) => {
      clinic.beforeStatement = () => (count++ === killAt ? new Promise(killed) : undefined);
      void clinic.app.masterSync.pull('changes');
    });
    clinic.kill();
    await clinic.relaunch();
    const left = await shownLists(clinic);
    const isNew = left.entries !== before.entries;
    outcomes.add(isNew);
    expect(left.entries, `Statement ${killAt}`).toBe(isNew ? wanted : before.entries);

    expect(await clinic.app.masterSync.pull('changes')).toBe(true);
    const after = await shownLists(clinic);
    expect([after.entries, rowCounts(clinic)], `Statement ${killAt}`).toEqual([wanted, rowCounts(undisturbed)]);
    // A kill between the two files' commits leads to a repair, which asks for everything.
    expect([(isNew ? after : before).lastPulledAt, null]).toContain(left.lastPulledAt);
    clinic.kill();
  }
  expect(outcomes.size).toBe(2);
}
