import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, readdirSync, readFileSync, watch, writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import { bundledCommand, permissionsOf, refusal } from './command';
import { demoRegistry, emptyLocation, ENGINES, patients, scratchFolder, signedIn, store, type Engine } from './harness';

const commandFor = bundledCommand();

async function registryOf(engine: Engine, count: number) {
  const registry = await demoRegistry(engine);
  await store(registry.db, ...patients(count));
  const folder = scratchFolder();
  return { ...registry, ...commandFor(registry.location), folder, inFolder: (name: string) => path.join(folder, name) };
}

describe.each(ENGINES)('files that the commands write, on %s', (engine) => {
  test('an export that the disk cuts short is an error, and --output then leaves the earlier file', async () => {
    const { runInShell, folder, inFolder } = await registryOf(engine, 95);
    for (const format of ['csv', 'json', 'xlsx']) {
      const command = ['patients', 'export', '--format', format];
      expect(await runInShell(`ulimit -f 10; "$@" > ${inFolder('cut')}`, command)).toEqual(refusal('EFBIG'));

      writeFileSync(inFolder('kept'), 'earlier');
      const outcome = await runInShell('ulimit -f 10; "$@"', [...command, '--output', inFolder('kept')]);
      expect(outcome).toEqual(refusal('EFBIG'));
      expect(readFileSync(inFolder('kept'), 'utf8')).toBe('earlier');
    }
    expect(await runInShell(`ulimit -f 1; "$@" > ${inFolder('cut')}`, ['master', 'export'])).toEqual(refusal('EFBIG'));
    expect(readdirSync(folder)).toEqual(['cut', 'kept']);
  });

  test('--output is for its owner only, in the format that its name ends in', async () => {
    const { run, inFolder, exportPatients } = await registryOf(engine, 3);
    const file = inFolder('patients.JSON');
    writeFileSync(file, 'earlier', { mode: 0o644 });
    expect(await run(['patients', 'export', '--output', file])).toMatchObject({ code: 0, stderr: '' });
    expect(permissionsOf(file)).toBe('600');
    const localIds = (records) => records.map(({ localId }) => localId);
    expect(localIds(JSON.parse(readFileSync(file, 'utf8')))).toEqual(localIds(await exportPatients()));

    expect(await run(['patients', 'export', '--output', inFolder('')])).toEqual(refusal('is not a file'));
    expect(await run(['patients', 'export', '--output', inFolder('a/b.csv')])).toEqual(refusal('There is no folder'));
  });

  test('progress shows on a terminal, apart from the records', async () => {
    const { runOnTerminal } = await registryOf(engine, 120);
    const { stdout, stderr } = await runOnTerminal(['patients', 'export', '--format', 'json']);
    expect(JSON.parse(stdout)).toHaveLength(120);
    expect(stderr).toMatch(/100 of 120 records.*120 of 120 records/s);
  });

  test.each([
    ['backup', ['backup']],
    ['export', ['patients', 'export', '--format', 'xlsx', '--output']],
  ])('a stopped %s leaves nothing', async (_name, command) => {
    const { launch, folder, inFolder } = await registryOf(engine, 3000);
    const child = launch([...command, inFolder('file')]);
    const watcher = watch(folder, () => child.kill('SIGTERM'));
    await once(child, 'close').finally(() => watcher.close());
    // The signal can come just too late, and the file is then whole.
    expect(readdirSync(folder).filter((name) => name !== 'file')).toEqual([]);
    if (command[0] === 'patients') expect([child.signalCode, readdirSync(folder)]).toEqual(['SIGTERM', []]);
  });

  test('a backup under upload load is for its owner only, and restores all that was acknowledged before it', async () => {
    const { run, start, folder, inFolder } = await registryOf(engine, 0);
    const device = await signedIn((await start('demo')).url);
    const before = patients(20);
    await device.upload(...before);

    const file = inFolder('backup');
    let finished = false;
    const backup = run(['backup', file]).finally(() => (finished = true));
    while (!finished) expect((await device.upload(...patients(20))).status).toBe(200);
    expect(await backup).toMatchObject({ code: 0, stderr: '' });
    expect(permissionsOf(file)).toBe('600');
    expect(readdirSync(folder)).toEqual(['backup']);
    expect(await run(['backup', file])).toEqual(refusal('already exists'));

    const restored = await emptyLocation(engine);
    if (restored.databaseUrl) {
      execFileSync('pg_restore', ['--single-transaction', '--dbname', restored.databaseUrl, file]);
    } else {
      mkdirSync(restored.dataDir);
      copyFileSync(file, path.join(restored.dataDir, 'registry.db'));
    }
    const exported = JSON.parse((await commandFor(restored).run(['patients', 'export', '--format', 'json'])).stdout);
    expect(exported.length % 20).toBe(0);
    expect(exported.slice(0, 20)).toMatchObject(before);
  });
});

test('--output never replaces the database', async () => {
  const { run, location } = await registryOf('SQLite', 1);
  for (const name of ['registry.db', 'registry.db-wal']) {
    const outcome = await run(['patients', 'export', '--output', path.join(location.dataDir, name)]);
    expect(outcome).toEqual(refusal('is part of the database'));
  }
});
