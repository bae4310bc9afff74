import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import Sqlite from 'better-sqlite3';

import { endTokensOf } from '@/server/accounts/tokens';
import { setUserEnabled } from '@/server/accounts/users';
import { migrate } from '@/server/database/migrate';
import { databaseOn, openDatabase } from '@/server/database/open';
import { sqliteDialect } from '@/server/database/sqlite';
import type { Database } from '@/server/database/tables';
import { builtPreviewDir } from '@/server/demo/preview';
import { seedDemo } from '@/server/demo/seed';
import { buildApp } from '@/server/http/app';
import { SIGN_IN_LIMITS } from '@/server/limits';
import { applyChanges } from '@/server/master/applyChanges';
import { readChanges } from '@/server/master/readChanges';
import { exportPatients, type ExportRequest } from '@/server/patients/export';
import type { ExportedPatient } from '@/server/patients/rows';

export const CHEAP_PASSWORD_COST = { N: 16, r: 1, p: 1 };

export async function exportText(db: Database, request: ExportRequest) {
  const output = new PassThrough();
  const [printed] = await Promise.all([buffer(output), exportPatients(db, request, output)]);
  return printed.toString();
}

/** What the central office can do to a running server. */
export function officeOf(db: Database) {
  return {
    exportPatients: async (): Promise<ExportedPatient[]> => JSON.parse(await exportText(db, { format: 'json' })),
    importMaster: async (file: string | Uint8Array) => applyChanges(db, (await readChanges(Buffer.from(file))).changes),
    setUserEnabled: (email: string, enabled: boolean) => setUserEnabled(db, email, enabled),
    /** Ends every token, as new passwords would, but leaves the passwords. */
    revokeTokens: async () => {
      for (const user of await db.selectFrom('users').selectAll().execute()) await endTokensOf(db, user);
    },
  };
}

/** The real server with the demo's data, on a free loopback port and a temporary folder. */
export async function startTestServer() {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'registry-test-'));
  const db = await openDatabase({ dataDir }, { create: true });
  await seedDemo(db, CHEAP_PASSWORD_COST);
  const app = buildApp(db, { previewDir: builtPreviewDir(), passwordCost: CHEAP_PASSWORD_COST });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return {
    url,
    dataDir,
    db,
    ...officeOf(db),
    close: async () => {
      const closed = app.close();
      // A browser keeps spare connections open.
      app.server.closeAllConnections();
      await closed;
      await db.destroy();
      rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

let demoImage: Promise<Buffer> | undefined;

/** A new registry with the demo's data, as a backup. */
export async function buildDemoImage() {
  const connection = new Sqlite(':memory:');
  const db = databaseOn(sqliteDialect(connection));
  await migrate(db);
  await seedDemo(db, CHEAP_PASSWORD_COST);
  const image = connection.serialize();
  await db.destroy();
  return image;
}

async function openImage(image: Buffer) {
  const connection = new Sqlite(image);
  const db = databaseOn(sqliteDialect(connection));
  const signInLimits = { ...SIGN_IN_LIMITS, perAccount: 1_000_000, perAddress: 1_000_000 };
  const app = buildApp(db, { signInLimits, passwordCost: CHEAP_PASSWORD_COST });
  await app.ready();
  return {
    app,
    db,
    connection,
    ...officeOf(db),
    backUp: () => connection.serialize(),
    close: async () => {
      await app.close();
      await db.destroy();
      // Kysely closes only a connection that it has used.
      connection.close();
    },
  };
}

/** The same app on its own in-memory copy of the demo's data, with no socket: call it with `app.inject`. */
export async function startInProcessServer() {
  demoImage ??= buildDemoImage();
  const server = {
    ...(await openImage(await demoImage)),
    /** Stops the server, and starts it on a backup. */
    async restore(image: Buffer) {
      await server.close();
      Object.assign(server, await openImage(image));
    },
  };
  return server;
}
export type InProcessServer = Awaited<ReturnType<typeof startInProcessServer>>;
