import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';
import { expect, onTestFinished, vi } from 'vitest';

import { detailsIn } from '@/lib/domain/form/fields';
import type { WirePatient } from '@/lib/domain/wire/patient';
import { openDatabase, type DatabaseLocation } from '@/server/database/open';
import type { Database } from '@/server/database/tables';
import { DEMO_PASSWORD, seedDemo } from '@/server/demo/seed';
import { buildApp, type AppOptions } from '@/server/http/app';
import { receiveBatch } from '@/server/patients/receive';

import { wireSource } from '../support/people';
import { CHEAP_PASSWORD_COST, officeOf } from '../support/server';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;
export type Engine = 'SQLite' | 'PostgreSQL';
/** A test file that names this runs once more, on PostgreSQL, in `npm run test:slow`. */
export const ENGINES: Engine[] = [POSTGRES_URL ? 'PostgreSQL' : 'SQLite'];

export const REGISTRAR = 'registrar@example.org';
export const COLLEAGUE = 'registrar2@example.org';

/** Stops this process's date at a time, until the test ends. */
export function setServerTime(time: string) {
  vi.setSystemTime(new Date(time));
  onTestFinished(() => void vi.useRealTimers());
}

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'registry-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function asPostgresAdmin(statement: string) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** A place with no registry in it yet, removed after the test. */
export async function emptyLocation(engine: Engine): Promise<DatabaseLocation> {
  const dataDir = path.join(scratchFolder(), 'data');
  if (engine === 'SQLite') return { dataDir };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await asPostgresAdmin(`create database ${name}`);
  onTestFinished(async () => void (await asPostgresAdmin(`drop database ${name} with (force)`)));
  const url = new URL(POSTGRES_URL!);
  url.pathname = name;
  return { dataDir, databaseUrl: url.href };
}

export async function connect(location: DatabaseLocation) {
  const db = await openDatabase(location, { create: true });
  onTestFinished(() => db.destroy());
  return db;
}

export async function demoRegistry(engine: Engine) {
  const location = await emptyLocation(engine);
  const db = await connect(location);
  await seedDemo(db, CHEAP_PASSWORD_COST);
  return { location, db, ...officeOf(db) };
}

export type Reply = { status: number; headers: Headers; body: any };

export function clientOf(url: string, token?: string) {
  const send = async (route: string, init: RequestInit = {}): Promise<Reply> => {
    const authorization: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {};
    const headers = { 'content-type': 'application/json', ...authorization, ...init.headers };
    const response = await fetch(url + route, { redirect: 'error', ...init, headers });
    return { status: response.status, headers: response.headers, body: await response.json() };
  };
  const post = (route: string, body: unknown, headers?: Record<string, string>) =>
    send(route, { method: 'POST', body: JSON.stringify(body), headers });
  return {
    send,
    post,
    login: (email: string, password = DEMO_PASSWORD, headers?: Record<string, string>) =>
      post('/auth/login', { email, password }, headers),
    upload: (...patients: unknown[]) => post('/patients/batch', { patients }),
    withdraw: (...localIds: string[]) => post('/patients/withdraw', { localIds }),
    pull: (since = '') => send(`/master?since=${encodeURIComponent(since)}`),
  };
}

export async function signedIn(url: string, email = REGISTRAR, password?: string) {
  const { status, body } = await clientOf(url).login(email, password);
  if (status !== 200) throw new Error(`Sign-in answered ${status}`);
  return { ...clientOf(url, body.token), userId: body.userId as string, token: body.token as string };
}

/** The real app on a loopback port, with the demo's data and a signed-in registrar. */
export async function startApi(engine: Engine, options: AppOptions = {}) {
  const registry = await demoRegistry(engine);
  const app = buildApp(registry.db, { passwordCost: CHEAP_PASSWORD_COST, ...options });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(async () => {
    app.server.closeAllConnections();
    await app.close();
  });
  return { ...registry, app, url, stranger: clientOf(url), device: await signedIn(url) };
}

const nextPatient = wireSource(7);

export function aPatient(fields: Partial<WirePatient> = {}): WirePatient {
  return { ...nextPatient(), ...fields };
}

export function patients(count: number) {
  return Array.from({ length: count }, () => aPatient());
}

/** Another record with the same details, linked to `earlier`. */
export function returnVisit(earlier: WirePatient, fields: Partial<WirePatient> = {}): WirePatient {
  return aPatient({ ...detailsIn(earlier), personId: earlier.localId, ...fields });
}

/** A later version of a record, with another pulse. */
export function edited(patient: WirePatient, pulseBpm: number, laterByMs = 1): WirePatient {
  const updatedAt = new Date(Date.parse(patient.updatedAt) + laterByMs).toISOString();
  return { ...patient, updatedAt, vitals: { ...patient.vitals, pulseBpm } };
}

/** Stores records as a phone's batches would, with no server running. */
export async function store(db: Database, ...records: WirePatient[]) {
  for (let start = 0; start < records.length; start += 20) {
    const results = await receiveBatch(db, records.slice(start, start + 20), 'user');
    expect(results?.filter(({ ok }) => !ok)).toEqual([]);
  }
}
