import type { AddressInfo } from 'node:net';

import type { Command } from 'commander';

import { SECOND, timestamp } from '@/lib/domain/time/moments';

import { noRegistryAt } from '../database/open';
import { claimDatabaseFor, isSetUp } from '../database/purpose';
import type { Database } from '../database/tables';
import { builtPreviewDir } from '../demo/preview';
import { DEMO_ACCOUNTS, DEMO_PASSWORD, seedDemo } from '../demo/seed';
import type { AppOptions } from '../http/app';
import { InputError } from '../inputError';
import { databaseLocation, networkSettings, withDatabase } from './settings';

const STOP_GRACE_MS = 10 * SECOND;

interface Service {
  create: boolean;
  prepare: (db: Database) => Promise<void>;
  options: AppOptions;
  announce: (url: string) => string;
}

function logLine(entry: Record<string, unknown>): void {
  console.log(JSON.stringify({ time: timestamp(Date.now()), ...entry }));
}

/** The listeners stay, because Ctrl+C under npm delivers the signal twice. */
function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
}

function run({ create, prepare, options, announce }: Service): Promise<void> {
  const { host, port, trustProxy } = networkSettings();
  return withDatabase({ create }, async (db) => {
    await prepare(db);
    // Fastify is slow to load, and no other command needs it.
    const { buildApp } = await import('../http/app');
    const app = buildApp(db, { ...options, trustProxy });
    const stop = stopRequested();
    await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE' ? new InputError(`Port ${port} is in use. Set PORT to another.`) : error;
    });
    const urlHost = host.includes(':') ? `[${host}]` : host;
    console.log(announce(`http://${urlHost}:${(app.server.address() as AddressInfo).port}`));

    await stop;
    // Requests under way may finish. A phone that is cut off has no acknowledgement, and sends again.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
    await app.close();
    clearTimeout(cutOff);
  });
}

function previewToServe(): string {
  // Whoever sets DATA_DIR for practice may have forgotten that DATABASE_URL, the real registry's, outranks it.
  if (process.env.DATA_DIR && process.env.DATABASE_URL) {
    throw new InputError(
      'DATABASE_URL is set, so DATA_DIR would be ignored. Unset the one that is not for practice. ' +
        'Any "master import" or "user add" that you ran with both set went to DATABASE_URL: check "user list" there.',
    );
  }
  const previewDir = builtPreviewDir();
  if (previewDir) return previewDir;
  throw new InputError('The web preview is not built. In a checkout, "npm run prepare" builds it.');
}

function announcePreview(url: string): string {
  const { dataDir, databaseUrl } = databaseLocation();
  return [
    `The web preview is at ${url}`,
    'It is for training: it is not encrypted, and not for real patients.',
    'What trainees register goes into this registry, so it should be a practice one:',
    `  ${databaseUrl ? 'the PostgreSQL database at DATABASE_URL' : dataDir}`,
    'They sign in with its accounts, which "user add" makes.',
    'Other computers and phones can use it only over HTTPS, through a reverse proxy.',
  ].join('\n');
}

function serve({ preview }: { preview?: boolean }): Promise<void> {
  const previewDir = preview ? previewToServe() : undefined;
  return run({
    create: false,
    prepare: async (db) => {
      // An empty registry would refuse every phone's token, as if all staff had been signed out.
      if (!(await isSetUp(db))) throw noRegistryAt(databaseLocation());
      await claimDatabaseFor(db, 'live');
    },
    options: { previewDir, log: logLine },
    announce: preview ? announcePreview : (url) => `Listening on ${url}`,
  });
}

function demo(): Promise<void> {
  const previewDir = builtPreviewDir();
  return run({
    create: true,
    prepare: seedDemo,
    // Failures only, so that the address and the accounts stay on the screen.
    options: { previewDir, log: (entry) => 'failure' in entry && logLine(entry) },
    announce: (url) =>
      [
        `The demo is at ${url}`,
        ...(previewDir ? [] : ['It serves the API only: the web preview is not built. "npm start" builds it.']),
        `Accounts, all with the password ${DEMO_PASSWORD}:`,
        ...DEMO_ACCOUNTS.map(({ email, role }) => `  ${email} (${role})`),
        'Not for real patients. Press Ctrl+C to stop.',
      ].join('\n'),
  });
}

export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API for a real programme')
    .option('--preview', 'also serve the web preview, to train staff on a practice registry')
    .action(serve);
  program.command('demo').description('serve the API and the web preview, with demo accounts and lists').action(demo);
}
