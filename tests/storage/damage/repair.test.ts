import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { frozenFile } from '../../released/frozen';
import { scratchFolder } from '../../server/harness';
import { Device } from '../../support/device';
import { openDeviceCopy } from '../../support/deviceDatabase';
import { apiOver } from '../../support/link';
import {
  damageCounts,
  damageReport,
  idsOnServer,
  leavesOf,
  deviceWithHundred,
  spoilPages,
  stillReadable,
  SUPERVISOR_VIEW,
} from './support';

const COLLEAGUE_VIEW = { userId: 'a-colleague', role: 'registrar' };
const NOTHING = { lost: [], toRepair: [], parts: [] };

/** A phone with these leaves of a table or index spoilt, and the IDs of the records that can still be read. */
async function spoilt(name, leaves = [0], fill = 0) {
  const clinic = await deviceWithHundred();
  const pages = leavesOf(clinic.device, name).filter((_, at) => leaves.includes(at));
  const content = spoilPages(clinic.device, pages, fill);
  const readable = stillReadable(clinic.file, clinic.rows).map((row) => row.local_id);
  await clinic.relaunch();
  return Object.assign(clinic, { content, readable: readable.sort() });
}

test('records between several bad pages are sent, and the old file is kept as it was', async () => {
  const clinic = await spoilt('patients', [0, 2, 3, 5], 0xa7);
  expect(await clinic.app.records.open(clinic.viewer, clinic.ids[0])).toBeNull();
  await clinic.uploadNow();
  expect(await idsOnServer(clinic)).toEqual(clinic.readable);
  expect(clinic.readable.length).toBeGreaterThan(30);
  expect(await damageCounts(clinic)).toEqual({ lost: 100 - clinic.readable.length, toRepair: 0 });
  expect(readFileSync(clinic.file).equals(clinic.content)).toBe(true);
  expect(clinic.device.database.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(clinic.device.database.pragma('foreign_key_check')).toEqual([]);
});

test.each([
  ['a long dead stretch', (leaves) => leaves.slice(0, -2)],
  ['a dead first and last page', (leaves) => [leaves[0], leaves.at(-1)]],
])('no record is missed beyond %s', async (_, choose) => {
  const clinic = await deviceWithHundred();
  spoilPages(clinic.device, choose(leavesOf(clinic.device, 'patients')));
  const readable = stillReadable(clinic.file, clinic.rows).map((row) => row.local_id);
  await clinic.relaunch();
  await clinic.uploadNow();
  expect(readable).not.toEqual([]);
  expect(await idsOnServer(clinic)).toEqual(readable.sort());
});

test('lost records are named only to those who may see them, and counted until one of those notes them', async () => {
  const clinic = await spoilt('patients');
  await clinic.uploadNow();
  const lost = 100 - clinic.readable.length;
  expect(await clinic.app.damage.report(COLLEAGUE_VIEW)).toEqual(NOTHING);
  await clinic.app.damage.dismiss(COLLEAGUE_VIEW);
  await clinic.relaunch();
  expect((await clinic.app.damage.report(SUPERVISOR_VIEW)).lost).toHaveLength(lost);
  expect((await damageReport(clinic)).lost[0]).toEqual({
    localId: clinic.ids[0],
    name: 'Pataaa Testperson',
    uploaded: false,
  });
  await clinic.app.damage.dismiss(clinic.viewer);
  expect(await damageCounts(clinic)).toEqual({ lost: 0, toRepair: 0 });
});

test('records that no index can name are still counted', async () => {
  const clinic = await deviceWithHundred();
  const indexes = clinic.device.database.pragma('index_list(patients)').map(({ name }) => name);
  spoilPages(
    clinic.device,
    ['patients', ...indexes].map((name) => leavesOf(clinic.device, name)[0]),
  );
  await clinic.relaunch();
  const { uploaded } = await clinic.uploadNow();
  expect(uploaded).toBeGreaterThan(80);
  expect(await damageCounts(clinic)).toEqual({ lost: 100 - uploaded, toRepair: 0 });
});

test.each(['patients', 'vital_signs'])('Uploaded records on a bad page of %s are told apart', async (table) => {
  const clinic = await deviceWithHundred();
  await clinic.relaunch();
  await clinic.uploadNow();
  spoilPages(clinic.device, leavesOf(clinic.device, table).slice(0, 1));
  await clinic.relaunch();
  await clinic.app.records.open(clinic.viewer, clinic.ids[0]);
  expect((await damageReport(clinic)).lost[0]).toMatchObject({ name: 'Pataaa Testperson', uploaded: true });
  expect(await damageCounts(clinic)).toEqual({ lost: 0, toRepair: 0 });
});

test.each(['upload_log', 'status_events'])('a bad page of %s costs only history, and says so', async (table) => {
  const clinic = await deviceWithHundred();
  spoilPages(clinic.device, leavesOf(clinic.device, table).slice(-1));
  await clinic.relaunch();
  expect(await clinic.uploadNow()).toMatchObject({ uploaded: 100 });
  expect(await damageReport(clinic)).toEqual({ ...NOTHING, parts: ['history'] });
  expect(await clinic.app.uploadLog()).not.toEqual([]);
});

test('records whose receipts are lost are sent again, and none is doubled', async () => {
  const clinic = await deviceWithHundred();
  await clinic.relaunch();
  await clinic.uploadNow();
  spoilPages(clinic.device, leavesOf(clinic.device, 'receipts').slice(0, 1));
  await clinic.relaunch();
  await clinic.registerMany(20);
  await clinic.uploadNow();
  await clinic.uploadNow();
  expect(clinic.device.files.isSetAside(1)).toBe(true);
  expect(clinic.device.database.prepare('SELECT count(number) FROM receipts').pluck().get()).toBe(120);
  expect(await idsOnServer(clinic)).toHaveLength(120);
  expect(await clinic.queueState()).toBe('all_sent');
});

test('a save that meets a bad page of the search index succeeds once, and the index is rebuilt', async () => {
  const clinic = await spoilt('search_grams');
  const topics = [];
  clinic.app.changes.subscribe(({ topic }) => topics.push(topic));
  await clinic.register({ givenName: 'Aaron', phone: '0700000001' });
  const found = (search) => clinic.app.records.page(clinic.viewer, { search, status: 'pending' });
  expect((await found('pataab'))[0]).toMatchObject({ localId: clinic.ids[1] });
  expect(await found('aaron')).toHaveLength(1);
  expect(await clinic.counts()).toMatchObject({ pending: 101 });
  expect(topics.filter((topic) => topic.startsWith('repair'))).toEqual(['repairing', 'repairing', 'repaired']);
  expect(await damageReport(clinic)).toEqual(NOTHING);
});

test('lists that lost entries are pulled whole again', async () => {
  const clinic = await spoilt('master_items');
  expect(await clinic.app.lists.item('sex', 'F')).toBeNull();
  await clinic.app.masterSync.pull('changes');
  expect(await clinic.app.lists.item('sex', 'F')).toMatchObject({ active: true });
  expect(await damageReport(clinic)).toEqual({ ...NOTHING, parts: ['lists'] });
});

test('one bad read of a sound file makes no copy', async () => {
  const clinic = await deviceWithHundred();
  await clinic.relaunch();
  clinic.beforeStatement = () => {
    clinic.beforeStatement = undefined;
    throw new Error('database disk image is malformed');
  };
  expect(await clinic.counts()).toMatchObject({ pending: 100 });
  expect(existsSync(clinic.device.files.path(2))).toBe(false);
});

test('a job that fails again after a repair gives up, and has nothing read again', async () => {
  const clinic = await deviceWithHundred();
  await clinic.relaunch();
  const changes = [];
  clinic.app.changes.subscribe((change) => changes.push(change));
  await expect(clinic.app.store.read(async () => JSON.parse('{'))).rejects.toMatchObject({ code: 'damaged' });
  expect(changes).toEqual([]);
});

test('a launch reads no record', async () => {
  const clinic = await deviceWithHundred();
  const statements = [];
  clinic.beforeStatement = (sql) => void statements.push(sql);
  await clinic.relaunch();
  expect(statements.join()).not.toMatch(/_check\b|from "?patients/i);
});

const INTERRUPTIONS = {
  'a kill': (stopped) => new Promise(stopped),
  'a full disk': (stopped) => (stopped(), Promise.reject(new Error('database or disk is full'))),
};

test.each(Object.keys(INTERRUPTIONS))('%s at any point of a repair loses nothing', async (kind) => {
  // Each try gets further than the last, on the files that the last left behind.
  const clinic = await spoilt('patients', [1]);
  let tries = 0;
  for (let stopAt = 1; !clinic.device.files.isSetAside(1); stopAt += 7, tries += 1) {
    let statements = 0;
    await new Promise((stopped) => {
      clinic.beforeStatement = () => ((statements += 1) === stopAt ? INTERRUPTIONS[kind](stopped) : undefined);
      const read = clinic.app.records.open(
        clinic.viewer,
        clinic.ids.find((id) => !clinic.readable.includes(id)),
      );
      if (kind === 'a full disk') clinic.settled = read.catch((error) => expect(error.code).toBe('disk_full'));
      read.then(stopped, stopped);
    });
    await clinic.settled;
    if (clinic.settled && !clinic.device.files.isSetAside(1))
      expect(existsSync(clinic.device.files.path(2))).toBe(false);
    clinic.beforeStatement = undefined;
    clinic.device.files.close();
    await clinic.relaunch();
  }
  expect(tries).toBeGreaterThan(10);
  await clinic.uploadNow();
  expect(await idsOnServer(clinic)).toEqual(clinic.readable);
  expect(await damageCounts(clinic)).toEqual({ lost: 100 - clinic.readable.length, toRepair: 0 });
});

test('a released database with any page zeroed migrates with each record that can be read', async () => {
  const released = () => {
    const device = new Device(openDeviceCopy(frozenFile('device.db'), path.join(scratchFolder(), 'patients.db')));
    onTestFinished(device.files.close);
    return device;
  };
  const whole = released();
  const rows = whole.database.prepare('SELECT * FROM patients, vital_signs WHERE patient_seq = seq').all();
  for (let page = whole.database.pragma('page_count', { simple: true }); page > 0; page -= 1) {
    const device = released();
    spoilPages(device, [page]);
    const readable = stillReadable(device.files.path(1), rows);
    const app = await device.launch(apiOver(async () => null, null)).catch((error) => error);
    if (app instanceof Error) {
      expect([app.code, readable], `Page ${page}`).toEqual(['damaged', []]);
      continue;
    }
    for (const row of rows) await app.records.open(SUPERVISOR_VIEW, row.local_id);
    for (const row of readable) {
      const { details, vitals } = (await app.records.open(SUPERVISOR_VIEW, row.local_id)).patient;
      expect([details.givenName, details.notes, vitals.id]).toEqual([row.given_name, row.notes, row.id]);
    }
    const { lost, toRepair } = await app.damage.report(SUPERVISOR_VIEW);
    // A draft's text holds its vitals too.
    const missing = rows.filter((row) => !readable.includes(row));
    expect(lost.length + toRepair.length, `Page ${page}`).toBeGreaterThanOrEqual(
      missing.filter((row) => row.status !== 'draft').length,
    );
    expect(lost.length + toRepair.length).toBeLessThanOrEqual(missing.length);
  }
});
