import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, test } from 'vitest';

import type { Entry } from '@/server/review/entries';

import { bundledCommand, permissionsOf, refusal } from '../command';
import { ENGINES, scratchFolder } from '../harness';
import { HALIMA, officeWith, visit } from './office';

const commandOn = bundledCommand();

describe.each(ENGINES)('patients review on %s', (engine) => {
  test('the commands that it prints settle their entries, and --undo brings one back', async () => {
    const patient = visit(HALIMA, {}, '2000-01-01T12:00:00.000Z');
    const { location, report, kinds } = await officeWith(engine, patient, visit(HALIMA));
    await report(patient, 'Weight is 58');
    const { run, runInShell } = commandOn(location);
    const paste = async (line: string) =>
      expect(
        await runInShell(
          line.replace('npx patient-registry', () => '"$@"'),
          [],
        ),
      ).toMatchObject({ code: 0 });
    const entries: Entry[] = JSON.parse((await run(['patients', 'review', '--format', 'json'])).stdout);
    expect(await run(['patients', 'dismiss', patient.localId])).toEqual(refusal('2 open entries'));

    for (const { commands } of entries) await paste(commands[1]!.run);
    expect(await kinds()).toEqual([]);
    const [link, dismiss] = entries.at(-1)!.commands;
    await paste(`${dismiss!.run} --undo`);
    expect(await kinds()).toEqual(['duplicate']);
    await paste(link!.run);
    expect(await run(['patients', 'review'])).toEqual({ code: 0, stdout: 'Nothing needs review.\n', stderr: '' });
  });

  test('it shows progress only on a terminal, and writes a file for its owner alone', async () => {
    const { location } = await officeWith(engine, visit(HALIMA), visit(HALIMA));
    const { run, runOnTerminal } = commandOn(location);
    const onTerminal = await runOnTerminal(['patients', 'review']);
    expect(onTerminal.stderr).toContain('Looking for duplicates: 2 of 2 records');
    expect(await run(['patients', 'review'])).toEqual({ ...onTerminal, stderr: '' });

    const file = path.join(scratchFolder(), 'review.csv');
    await run(['patients', 'review', '--output', file]);
    expect(readFileSync(file, 'utf8')).toMatch(/kind,localId,.*\r\nduplicate,/);
    expect(permissionsOf(file)).toBe('600');
    expect(await run(['patients', 'review', '--output', `${file}.xlsx`])).toEqual(refusal('table, csv, json'));
  });
});
