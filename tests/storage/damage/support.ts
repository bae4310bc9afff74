import { createDecipheriv } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { scratchFolder } from '../../server/harness';
import { PASSWORD, REGISTRAR } from '../../support/accounts';
import { Clinic } from '../../support/clinic';
import { Device } from '../../support/device';
import { openDeviceDatabase, SQLCIPHER } from '../../support/deviceDatabase';
import { startInProcessServer } from '../../support/server';

export const PAGE = 4096;
export const SUPERVISOR_VIEW = { userId: '', role: 'supervisor' };

const letters = (number) => [...String(number).padStart(3, '0')].map((digit) => 'abcdefghij'[digit]).join('');

function clinicOn(server, file) {
  const clinic = Object.assign(new Clinic(server), { device: new Device(openDeviceDatabase(file)), file });
  onTestFinished(() => (clinic.device.files.close(), server.close()));
  return clinic;
}

async function registerHundred() {
  const clinic = clinicOn(await startInProcessServer(), path.join(scratchFolder(), 'patients.db'));
  await clinic.relaunch();
  await clinic.signIn(REGISTRAR);
  await clinic.app.masterSync.pull('changes');
  const siteId = (await clinic.app.lists.siteOptions('')).items[0].id;
  clinic.siteId = siteId;
  const ids = [];
  for (let number = 0; number < 100; number += 1) {
    // The long notes run on into pages of their own.
    const notes = { 30: 'क'.repeat(2000), 60: '𐐀'.repeat(1000) }[number] ?? `Note ${number}`;
    ids.push(await clinic.register({ givenName: `Pat${letters(number)}`, pulseBpm: String(60 + number), notes }));
  }
  const { device, viewer } = clinic;
  const rows = device.database.prepare('SELECT * FROM patients, vital_signs WHERE patient_seq = seq').all();
  device.files.close();
  const { secrets, preferences } = device;
  return { content: readFileSync(clinic.file), kept: { ids, rows, viewer, siteId }, secrets, preferences };
}

let hundred;
/** Made once, through the form. */
export const hundredPending = () => (hundred ??= registerHundred());

/** An empty server that takes the phone's old token for a good one. */
async function freshServer() {
  const server = await startInProcessServer();
  const payload = { email: REGISTRAR, password: PASSWORD };
  const { token } = (await server.app.inject({ method: 'POST', url: '/auth/login', payload })).json();
  const inject = (request) =>
    server.app.inject({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
  return { ...server, app: { inject } };
}

/** A signed-in phone with 100 Pending records, not yet launched. */
export async function deviceWithHundred() {
  const { content, kept, secrets, preferences } = await hundredPending();
  const file = path.join(scratchFolder(), 'patients.db');
  writeFileSync(file, content);
  const clinic = Object.assign(clinicOn(await freshServer(), file), kept);
  Object.assign(clinic.device, { secrets: new Map(secrets), preferences: new Map(preferences) });
  return clinic;
}

/** Closes the phone's database, and fills these of its pages, counted from 1. */
export function spoilPages(device, pages, fill = 0) {
  const file = device.database.name;
  device.files.close();
  const content = readFileSync(file);
  for (const page of pages) content.fill(fill, (page - 1) * PAGE, page * PAGE);
  writeFileSync(file, content);
  return content;
}

function plainPage(content, number) {
  const page = content.subarray((number - 1) * PAGE, number * PAGE);
  if (!SQLCIPHER) return page;
  // SQLCipher ends each page with 80 bytes that start with its IV. The key is that of openPhoneDatabase.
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

/** The rows that SQLite still gives unchanged, each asked for alone on a new connection. */
export function stillReadable(file, rows) {
  return rows.filter((row) => {
    const database = openDeviceDatabase(file);
    try {
      const found = database.prepare('SELECT * FROM patients, vital_signs WHERE seq = ? AND patient_seq = seq');
      return JSON.stringify(found.get(row.seq)) === JSON.stringify(row);
    } catch {
      return false;
    } finally {
      database.close();
    }
  });
}

export const damageReport = (clinic) => clinic.app.damage.report(clinic.viewer);
export const damageCounts = (clinic) => clinic.app.store.read(({ damage }) => damage.counts());
export const idsOnServer = async ({ server }) => (await server.exportPatients()).map(({ localId }) => localId).sort();
