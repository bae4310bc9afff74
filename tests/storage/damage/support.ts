import { createDecipheriv } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { expect, onTestFinished } from 'vitest';

import { scratchFolder } from '../../server/harness';
import { REGISTRAR } from '../../support/accounts';
import { Clinic } from '../../support/clinic';
import { Device, formText } from '../../support/device';
import { openDeviceDatabase, SQLCIPHER } from '../../support/deviceDatabase';
import { startInProcessServer } from '../../support/server';

export const PAGE = 4096;
export const SUPERVISOR_VIEW = { userId: '', role: 'supervisor' };
export const UPLOADED = 30;
export const diskFull = () => Promise.reject(new Error('database or disk is full'));

const letters = (number) => [...String(number).padStart(3, '0')].map((digit) => 'abcdefghij'[digit]).join('');

/** A device with real files, which are given by name. */
class ClinicOnDisk extends Clinic {
  constructor(server, files = {}) {
    super(server);
    this.folder = scratchFolder();
    this.putBack(files);
    this.device = new Device(openDeviceDatabase(path.join(this.folder, 'patients.db')));
    onTestFinished(() => (this.device.files.close(), server.close()));
  }

  /** Vitest fails a worker whose event loop stands for a minute, as it can over many launches on a busy machine. */
  async relaunch() {
    await setImmediate();
    await super.relaunch();
  }

  /** The files as a kill would leave them. */
  files() {
    const names = readdirSync(this.folder).filter((name) => !name.endsWith('-shm'));
    return Object.fromEntries(names.map((name) => [name, readFileSync(path.join(this.folder, name))]));
  }

  putBack(files) {
    for (const name of readdirSync(this.folder)) rmSync(path.join(this.folder, name));
    for (const [name, content] of Object.entries(files)) writeFileSync(path.join(this.folder, name), content);
  }

  /** Closing alone would move each -wal file into its database. */
  kill() {
    const files = this.files();
    this.device.files.close();
    this.putBack(files);
  }

  /** The path of the main file in use or of the copy, with any suffix. */
  pathOf(file, suffix = '') {
    const { files } = this.device;
    return files.path(file === 'main' ? files.numberInUse() : file) + suffix;
  }

  /** `change` gives a file's new content, or null to remove it. */
  damage(file, change, suffix = '') {
    if (suffix) this.kill();
    else this.device.files.close();
    const target = this.pathOf(file, suffix);
    const content = change(readFileSync(target));
    if (content) writeFileSync(target, content);
    else rmSync(target);
  }

  /** Leaves the other file to give everything back. */
  async relaunchWithout(file) {
    this.kill();
    for (const suffix of ['', '-wal']) rmSync(this.pathOf(file, suffix), { force: true });
    await this.relaunch();
  }

  isReplaced = () => this.device.files.isSetAside(1);
  hasFile = (id) => existsSync(this.device.files.path(id));
  losses = () => this.app.damage.losses();
  idsOnServer = async () => (await this.server.exportPatients()).map(({ localId }) => localId).sort();
  opened = (localId) => this.app.records.open(SUPERVISOR_VIEW, localId);
}

export async function clinicOnDisk() {
  const clinic = new ClinicOnDisk(await startInProcessServer());
  await clinic.relaunch();
  await clinic.signIn(REGISTRAR);
  await clinic.app.masterSync.pull('changes');
  clinic.siteId = (await clinic.app.lists.siteOptions('')).items[0].id;
  return clinic;
}

async function fill() {
  const clinic = await clinicOnDisk();
  const uploaded = await clinic.registerMany(UPLOADED);
  await clinic.uploadNow();
  const deleted = await clinic.register({ givenName: 'Goneperson' });
  clinic.loseBatchReplies();
  await clinic.uploadNow();
  await clinic.app.records.remove(clinic.viewer, deleted);

  const unsent = [];
  for (let number = 0; number < 100; number += 1) {
    // The long notes run on into pages of their own.
    const notes = { 30: 'क'.repeat(2000), 60: '𐐀'.repeat(1000) }[number] ?? `Note ${number}`;
    const localId = await clinic.register({ givenName: `Pat${letters(number)}`, pulseBpm: String(60 + number), notes });
    unsent.push([localId, notes, 60 + number]);
  }
  const drafts = [];
  for (const typed of [{ weightKg: '3,4,5' }, { givenName: ' Ruma2 "\\ ' }, { notes: 'ọ'.repeat(1900) }]) {
    drafts.push([await clinic.register(typed, 'draft'), formText(typed)]);
  }
  const { device, viewer, siteId, server } = clinic;
  const kept = { uploaded, deleted, unsent, drafts, viewer, siteId };
  return { files: clinic.files(), backup: server.backUp(), kept, device };
}

let filled;

/**
 * A device that was killed with 100 unsent records, 3 drafts, an unsent deletion and some uploaded records. It is
 * filled once, through the form.
 */
export async function busyClinic() {
  const { files, backup, kept, device } = await (filled ??= fill());
  const server = await startInProcessServer();
  await server.restore(backup);
  const clinic = Object.assign(new ClinicOnDisk(server, files), kept);
  Object.assign(clinic.device, { secrets: new Map(device.secrets), preferences: new Map(device.preferences) });
  // Closing this connection must empty the -wal file, as closing the app's does.
  clinic.device.database.pragma('user_version');
  clinic.device.files.open('copy').pragma('user_version');
  return clinic;
}

/** With no sign-in, the drafts open as typed, and the server ends up with each record once and without the deleted one. */
export async function expectNothingLost(clinic) {
  for (const [localId, typed] of clinic.drafts) {
    const editor = await clinic.openEdit(localId);
    expect(editor.opening).toEqual(typed);
    await editor.close();
  }
  expect(await clinic.app.lists.site(clinic.siteId)).toMatchObject({ active: true });
  expect(await clinic.app.lists.item('sex', 'F')).toMatchObject({ active: true });
  expect(await clinic.uploadNow()).toMatchObject({ uploaded: 100, failed: 0 });
  const stored = (await clinic.server.exportPatients()).filter(({ localId }) => !clinic.uploaded.includes(localId));
  expect(stored.map(({ localId, notes, vitals }) => [localId, notes, vitals.pulseBpm]).sort()).toEqual(
    clinic.unsent.toSorted(),
  );
  expect(await clinic.opened(clinic.deleted)).toBeNull();
  const counts = await clinic.counts();
  const losses = await clinic.losses();
  expect(counts).toMatchObject({ draft: 3, pending: 0, uploading: 0, failed: 0 });
  expect([counts.uploaded + (losses?.uploaded ?? 0), losses?.unsent ?? 0]).toEqual([100 + UPLOADED, 0]);
  expect(clinic.device.reported).toEqual([]);
}

/** After damage to the copy, the main file is lost too once the app has opened: by then the copy is whole again. */
export async function expectToOutlive(file, change, suffix) {
  const clinic = await busyClinic();
  clinic.damage(file, (content) => change(content, clinic), suffix);
  await clinic.relaunch();
  if (file === 'copy') await clinic.relaunchWithout('main');
  await expectNothingLost(clinic);
  return clinic;
}

/** Fills these pages, counted from 1. */
export const spoiling =
  (pages, fill = 0) =>
  (content) =>
    pages.reduce((spoilt, page) => spoilt.fill(fill, (page - 1) * PAGE, page * PAGE), content);

/** Changes two bytes, that share of the way through. */
export const flipping = (share) => (content) => {
  const at = Math.floor(content.length * share);
  content.writeUInt16BE(content.readUInt16BE(at) ^ 0xffff, at);
  return content;
};

function plainPage(content, number) {
  const page = content.subarray((number - 1) * PAGE, number * PAGE);
  if (!SQLCIPHER) return page;
  // SQLCipher ends each page with 80 bytes that start with its IV. The key is that of openDeviceDatabase.
  const cipher = createDecipheriv('aes-256-cbc', Buffer.alloc(32, 0x5e), page.subarray(-80, -64));
  return cipher.setAutoPadding(false).update(page.subarray(0, -80));
}

/** The pages that hold a table's or an index's rows, in order. A phone's SQLite has no dbstat to tell. */
export function leavesOf({ database }, name) {
  const content = readFileSync(database.exec('PRAGMA wal_checkpoint').name);
  function leavesUnder(number) {
    const page = plainPage(content, number);
    const isLeaf = page[0] & 8;
    if (isLeaf) return [number];
    const cells = Array.from({ length: page.readUInt16BE(3) }, (_, at) => page.readUInt16BE(12 + 2 * at));
    return [...cells, 8].flatMap((offset) => leavesUnder(page.readUInt32BE(offset)));
  }
  return leavesUnder(database.prepare('SELECT rootpage FROM sqlite_master WHERE name = ?').pluck().get(name));
}

export const rootOf = ({ database }, name) =>
  database.prepare('SELECT rootpage FROM sqlite_master WHERE name = ?').pluck().get(name);

export const walSize = (clinic) =>
  Object.entries(clinic.files()).reduce((sum, [name, { length }]) => sum + (name.endsWith('-wal') ? length : 0), 0);

// An encrypted file hides the name either way, so the -wal files must also be empty.
export function expectNoTrace(clinic) {
  expect(walSize(clinic)).toBe(0);
  expect(/goneperson/i.test(Buffer.concat(Object.values(clinic.files())).toString('latin1'))).toBe(false);
}
