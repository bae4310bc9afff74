import { execFileSync } from 'node:child_process';
import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { openDatabase } from '@/server/database/open';
import { sqliteFileIn } from '@/server/database/sqlite';
import { buildApp } from '@/server/http/app';

import { demoRegistry, scratchFolder } from '../server/harness';
import { CHEAP_PASSWORD_COST, officeOf } from './server';

/** A server that is stopped while the office's own tools copy its database. */
export async function serverOn(engine) {
  const { location, db } = await demoRegistry(engine);
  await db.destroy();
  const { databaseUrl, dataDir } = location;
  const backup = path.join(scratchFolder(), 'backup');
  const server = {};
  async function start() {
    const db = await openDatabase(location, { create: false });
    const app = buildApp(db, { passwordCost: CHEAP_PASSWORD_COST });
    Object.assign(server, officeOf(db), { app, db, location, stop: () => app.close().then(() => db.destroy()) });
  }
  const whileStopped = (job) => () => server.stop().then(job).then(start);
  await start();
  onTestFinished(() => server.stop());
  return Object.assign(server, {
    backUp: whileStopped(() =>
      databaseUrl
        ? execFileSync('pg_dump', ['--format=custom', `--file=${backup}`, databaseUrl])
        : copyFileSync(sqliteFileIn(dataDir), backup),
    ),
    restore: whileStopped(() => {
      if (databaseUrl) return execFileSync('pg_restore', ['--clean', `--dbname=${databaseUrl}`, backup]);
      rmSync(sqliteFileIn(dataDir));
      copyFileSync(backup, sqliteFileIn(dataDir));
    }),
  });
}
