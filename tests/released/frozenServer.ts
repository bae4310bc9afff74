import { copyFileSync, mkdirSync, readFileSync } from 'node:fs';

import { Client } from 'pg';
import { onTestFinished, vi } from 'vitest';

import { sqliteFileIn } from '@/server/database/sqlite';
import { buildApp } from '@/server/http/app';

import { connect, emptyLocation } from '../server/harness';
import { CHEAP_PASSWORD_COST, officeOf } from '../support/server';
import { frozenFile, frozenJson } from './frozen';

/** Today's server on a release's database, at the moment when that was frozen. */
export async function frozenServer(engine, release = 1) {
  const location = await emptyLocation(engine);
  if (location.databaseUrl) {
    const client = new Client(location.databaseUrl);
    await client.connect();
    await client.query(readFileSync(frozenFile('server-postgres.sql', release), 'utf8'));
    await client.end();
  } else {
    mkdirSync(location.dataDir);
    copyFileSync(frozenFile('server.db', release), sqliteFileIn(location.dataDir));
  }
  const shown = frozenJson(location.databaseUrl ? 'server-postgres.json' : 'server-sqlite.json', release);
  vi.useFakeTimers({ toFake: ['Date'], now: shown.time });
  onTestFinished(() => void vi.useRealTimers());
  const db = await connect(location);
  const app = buildApp(db, { passwordCost: CHEAP_PASSWORD_COST });
  onTestFinished(() => app.close());
  return { app, db, shown, ...officeOf(db) };
}
