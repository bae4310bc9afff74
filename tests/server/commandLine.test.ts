import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { databaseOn } from '@/server/database/open';
import { postgresDialect } from '@/server/database/postgres';
import { claimDatabaseFor } from '@/server/database/purpose';

import { bundle, startServerProcess } from '../support/processes';
import { bundledCommand, permissionsOf, refusal } from './command';
import { aPatient, connect, demoRegistry, emptyLocation, ENGINES, scratchFolder, signedIn } from './harness';

const commandFor = bundledCommand();

function csvFile(content: string) {
  const file = path.join(scratchFolder(), 'lists.csv');
  writeFileSync(file, content);
  return file;
}

describe.each(ENGINES)('patient-registry on %s', (engine) => {
  test('an office goes from nothing to its first export, and the log holds no secret', async () => {
    const { run, start } = commandFor(await emptyLocation(engine));
    const [email, password] = ['nurse@example.org', ' correct horse '];
    expect((await run(['user', 'add', email, '--role', 'registrar'], `${password}\r\n`)).code).toBe(0);
    const lists = csvFile('list,code,label\nsite,01,Clinic\nsex,F,Female\nvisit_type,NEW,New visit');
    expect((await run(['master', 'import', lists])).stdout).toBe(
      'Added site 01: "Clinic"\nAdded sex F: "Female"\nAdded visit_type NEW: "New visit"\n' +
        '3 added, 0 changed, 0 unchanged. The master version is 1.\n',
    );

    const server = await start('serve');
    await expect(signedIn(server.url)).rejects.toThrow('401');
    const device = await signedIn(server.url, email, password);
    const noCodes = { villageCode: null, idDocTypeCode: null, programCode: null, payerCode: null };
    const patient = aPatient({ givenName: 'Secretname', siteId: '01', sexCode: 'F', visitTypeCode: 'NEW', ...noCodes });
    await device.upload(patient, { ...patient, phone: 'Secretname' });
    await device.send('/patients/batch', { method: 'POST', body: '{"Secretname' });
    await device.send('/Secretname?since=Secretname');
    const exported = await run(['patients', 'export', '--format', 'json', '--site', '01', '--since', '2020-01-01']);
    expect(JSON.parse(exported.stdout)).toMatchObject([patient]);

    const retire = await run(['master', 'import', csvFile('list,code,label,active,Why\nsex,F,Woman,no,Asked')]);
    expect(retire.stdout).toContain('Changed sex F: label "Female" -> "Woman", active yes -> no');
    expect(retire.stdout).toContain('Columns not imported: "Why"');
    expect((await run(['master', 'export'])).stdout).toContain("sex,F,Woman,1,no,\r\nsite,'01,Clinic,1,yes,\r\n");

    await run(['user', 'disable', email]);
    expect((await device.pull()).status).toBe(403);
    expect((await run(['user', 'list'])).stdout).toBe(`${device.userId}  registrar   disabled  ${email}\n`);
    await run(['user', 'enable', email]);
    const enabled = await signedIn(server.url, email, password);
    await run(['user', 'password', email], 'another password');
    expect((await enabled.pull()).status).toBe(401);
    await signedIn(server.url, email, 'another password');

    expect(await server.stop('SIGTERM')).toBe(0);
    expect(server.output()).toContain('"route":"/patients/batch","status":200');
    for (const secret of ['Secretname', 'correct horse', device.token]) expect(server.output()).not.toContain(secret);
  });

  test("serve refuses a demo's data, and the demo refuses real data", async () => {
    const demo = commandFor((await demoRegistry(engine)).location);
    expect(await demo.run(['serve'])).toEqual(refusal("This is a demo's data"));

    const real = commandFor(await emptyLocation(engine));
    await real.run(['master', 'import', csvFile('list,code,label\nsex,F,Female')]);
    expect(await real.run(['demo'])).toEqual(refusal('This is a real registry'));
    expect((await real.run(['user', 'list'])).stdout).toContain('There are no accounts');
  });

  test('serve refuses a place with no data, and makes nothing there', async () => {
    const location = await emptyLocation(engine);
    const { run } = commandFor(location);
    expect(await run(['serve'])).toEqual(refusal('There is no registry in'));
    expect(existsSync(location.dataDir)).toBe(false);
    if (location.databaseUrl) {
      const untouched = databaseOn(postgresDialect(location.databaseUrl));
      expect(await untouched.introspection.getTables().finally(() => untouched.destroy())).toEqual([]);
    }

    // As the first release left one, after it was started in the wrong place.
    await claimDatabaseFor(await connect(location), 'live');
    expect(await run(['serve'])).toEqual(refusal('There is no registry in'));
  });

  test('10 MB of commas is refused within a small heap, and a sortOrder of 1E+00 is 1', async () => {
    const { run } = commandFor(await emptyLocation(engine), { NODE_OPTIONS: '--max-old-space-size=256' });
    const commas = ','.repeat(10_000_000);
    for (const file of [commas, `list,code,label\n${commas}`, `list,code,label${commas}`]) {
      expect(await run(['master', 'import', csvFile(file)])).toEqual(refusal('Delete its empty rows and columns'));
    }
    await run(['master', 'import', csvFile('list,code,label,sortOrder\nsex,M,Male,2\nsex,F,Female,1E+00')]);
    expect((await run(['master', 'export'])).stdout).toContain('sex,F,Female,1,yes');
  });

  test("a later release's database is refused", async () => {
    const location = await emptyLocation(engine);
    await sql`insert into kysely_migration values ('9999_later', '9999-01-01')`.execute(await connect(location));
    expect(await commandFor(location).run(['serve'])).toEqual(refusal('A later release wrote this database'));
  });
});

test('the demo prints its address and accounts, and keeps its files to their owner', async () => {
  const location = await emptyLocation('SQLite');
  const server = await commandFor(location).start('demo');
  await (await signedIn(server.url, 'supervisor@example.org')).upload(aPatient());
  expect(server.output()).toMatch(/http:\/\/127\.0\.0\.1:\d+[^]*demo-password[^]*registrar2@example\.org/);
  expect(permissionsOf(location.dataDir)).toBe('700');
  const files = readdirSync(location.dataDir).map((name) => path.join(location.dataDir, name));
  expect(files.map(permissionsOf)).toEqual(['600', '600', '600']);

  const second = commandFor(location, { PORT: new URL(server.url).port });
  expect(await second.run(['demo'])).toEqual(refusal('is in use. Set PORT'));
  expect(await server.stop('SIGINT')).toBe(0);
  expect(readdirSync(location.dataDir)).toEqual(['registry.db']);
});

test("serve has the preview only when asked, and then with a warning and the registry's own accounts", async () => {
  const installed = scratchFolder();
  const main = await bundle('server/main.ts', path.join(installed, 'dist/server'));
  mkdirSync(path.join(installed, 'dist/web'));
  writeFileSync(path.join(installed, 'dist/web/index.html'), 'The preview');
  const location = await emptyLocation('SQLite');
  await commandFor(location).run(['user', 'add', 'trainee@example.org', '--role', 'registrar'], 'for practice');
  async function serve(...flags: string[]) {
    const server = await startServerProcess([main, 'serve', ...flags], { DATA_DIR: location.dataDir });
    onTestFinished(async () => void (await server.stop('SIGKILL')));
    return server;
  }

  expect((await fetch((await serve()).url)).status).toBe(404);

  const { url, output, stop } = await serve('--preview');
  expect(await (await fetch(url)).text()).toBe('The preview');
  await signedIn(url, 'trainee@example.org', 'for practice');
  await expect(signedIn(url)).rejects.toThrow('401');
  await stop();
  expect(output()).toMatch(/not encrypted[^]*goes into this registry, so it should be a practice one/);
  expect(output()).toContain(location.dataDir);
  expect(output()).not.toMatch(/demo/i);
});

test('under `npm run registry`, a relative path means the folder that it was typed in', async () => {
  const typedIn = path.dirname(csvFile('list,code,label\nsex,F,Female'));
  const { run } = commandFor({ dataDir: 'here' }, { npm_lifecycle_event: 'registry', INIT_CWD: typedIn });
  expect((await run(['master', 'import', 'lists.csv'])).code).toBe(0);
  expect(existsSync(path.join(typedIn, 'here/registry.db'))).toBe(true);
});

test('a mistake gets a message and exit code 1, and creates no registry', async () => {
  const location = await emptyLocation('SQLite');
  const mistakes: [string[], string, Record<string, string>?][] = [
    [['patients', 'export'], 'There is no registry in'],
    [['patients', 'export', '--since', '01/02/2027'], 'Give a UTC day like'],
    [['user', 'add', 'a@example.org', '--role', 'admin'], 'registrar, supervisor'],
    [['master', 'import', 'missing.csv'], 'no such file'],
    [['master', 'import', csvFile('list,code,label\nsex,F,Female\nsex,M')], 'Row 3: label is empty'],
    [['serve'], 'PORT must be a number', { PORT: 'eighty' }],
    [['serve', '--preview'], 'The web preview is not built'],
    [
      ['serve', '--preview'],
      'DATA_DIR would be ignored',
      { DATABASE_URL: `postgresql:///real?host=${scratchFolder()}` },
    ],
    [['serve'], 'DATABASE_URL must look like', { DATABASE_URL: 'registry.db' }],
    [['patients', 'export', '--from', '2027-02-30'], 'Give a day like'],
    [['patients', 'export', '--time-zone', 'Kampala'], 'Give a zone by its name'],
    [['backup', 'file'], 'There is no registry in'],
  ];
  for (const [args, cause, settings] of mistakes) {
    expect(await commandFor(location, settings).run(args)).toEqual(refusal(cause));
  }
  expect(existsSync(location.dataDir)).toBe(false);
});
