import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { describeCorrections } from '@/server/cli/patients/describeCorrections';
import { correctPatients } from '@/server/patients/correct';
import { unlinkVisit } from '@/server/patients/linkDecisions';
import { withdraw } from '@/server/patients/receive';
import { dismissConcern } from '@/server/review/dismissConcern';

import { edited, ENGINES, store, type Engine } from '../harness';
import { HALIMA, officeWith, visit } from './office';

const RESET_CLOCK = '2000-01-01T12:00:00.000Z';

/** One record with an entry of each kind. */
async function troubled(engine: Engine) {
  const patient = visit({ ...HALIMA, weightKg: '85', pulseBpm: '72' }, {}, RESET_CLOCK);
  const office = await officeWith(engine, patient);
  const correct = (...assignments: string[]) => correctPatients(office.db, [patient.localId], assignments);
  await correct('pulseBpm=80');
  await store(office.db, edited(patient, 92));
  await office.report(patient, 'Weight is 58');
  const dismiss = (options = {}) => dismissConcern(office.db, patient.localId, options);
  return { ...office, patient, correct, dismiss };
}

describe.each(ENGINES)('entries about one record on %s', (engine) => {
  test('each says what is in question, and leaves with its record', async () => {
    const { db, patient, review, printed } = await troubled(engine);
    const localIds = [patient.localId];
    expect(await review()).toMatchObject([
      { kind: 'reported', localIds, text: 'Weight is 58', records: [{ givenName: 'Halima', weightKg: 85 }] },
      { kind: 'disputed', localIds, field: 'pulseBpm', officeValue: 80, phoneValue: 92 },
      { kind: 'doubtful_day', localIds, phoneDay: '2000-01-01', countedDay: '2027-01-06' },
    ]);
    expect(await printed('table')).toMatch(/Weight is 58.*Halima Testabdi.*weightKg=85.*correct \S+ pulseBpm=92/s);
    await withdraw(db, localIds, 'user');
    expect(await printed('table')).toBe('Nothing needs review.\n');
  });

  test('a correction settles what it answers, and no more', async () => {
    const { correct, kinds } = await troubled(engine);
    await correct('weightKg=58');
    expect(await kinds()).toEqual(['reported', 'disputed', 'doubtful_day']);
    await correct('pulseBpm=92');
    expect(await kinds()).toEqual(['reported', 'doubtful_day']);
    await correct('day=2027-01-05');
    expect(await kinds()).toEqual(['reported']);
  });

  test('dismiss takes one entry at a time, and each can be taken back', async () => {
    const { dismiss, review, kinds } = await troubled(engine);
    const all = await kinds();
    await expect(dismiss()).rejects.toThrow(/3 open entries.*Weight is 58.*pulseBpm.*2000-01-01/s);
    await expect(dismiss({ undo: true })).rejects.toThrow('no dismissed entry');
    for (const { kind, entry, summary } of await review()) {
      expect(await dismiss({ entry, timeZone: 'UTC' })).toContain(summary);
      expect(await kinds()).toEqual(all.filter((other) => other !== kind));
      await expect(dismiss({ entry })).rejects.toThrow('no such open entry');
      await dismiss({ undo: true });
      expect(await kinds()).toEqual(all);
    }
  });

  test('a resend reopens nothing, and a new report or dispute appears', async () => {
    const { db, patient, dismiss, report, review, exportPatients } = await troubled(engine);
    const seen = await review();
    for (const { entry } of seen) await dismiss({ entry });
    await store(db, edited(patient, 92), edited(patient, 92, 2));
    expect(await review()).toEqual([]);
    expect(await exportPatients()).toMatchObject([{ vitals: { pulseBpm: 80 }, disputed: null }]);

    await store(db, edited(patient, 99, 3));
    await report(patient, 'Wrong village too');
    for (const { entry } of seen) await expect(dismiss({ entry })).rejects.toThrow('no such open entry');
    expect(await review()).toMatchObject([{ text: 'Wrong village too' }, { phoneValue: 99 }]);
  });

  test("the command for a disputed value brings the phone's other value that it needs", async () => {
    const patient = visit({ estimatedAgeYears: '30' });
    const { db, review, kinds } = await officeWith(engine, patient);
    await correctPatients(db, [patient.localId], ['dateOfBirth=1988-03-01', 'estimatedAgeYears=', 'givenName=Amena']);
    await store(db, { ...edited(patient, 70), estimatedAgeYears: 45 });
    const assignments = (await review())[0]!.commands[0]!.run.split(' ').filter((word) => word.includes('='));
    expect(assignments).toEqual(['estimatedAgeYears=45', 'dateOfBirth=']);
    await correctPatients(db, [patient.localId], assignments);
    expect(await kinds()).toEqual([]);
  });

  test('a report about a linked visit shows the link and offers to part it, also once its values are right', async () => {
    const first = visit(HALIMA);
    const cousin = visit({ ...HALIMA, givenName: 'Salma', phone: '0755123987' }, { personId: first.localId });
    const { db, report, review, printed } = await officeWith(engine, first, cousin);
    await report(cousin, 'Another woman');
    const run = `npx patient-registry patients unlink ${cousin.localId}`;
    expect(await review()).toMatchObject([{ otherVisits: [{ localId: first.localId }], commands: [{}, { run }, {}] }]);
    expect(parse(await printed('csv'), { columns: true, bom: true })).toMatchObject([
      { run2: run, if3: 'It is dealt with' },
    ]);
    expect(await printed('table')).not.toContain('already corrected');

    await correctPatients(db, [cousin.localId], ['phone=']);
    expect(await printed('table')).toMatch(/Salma.*already corrected.*same person as:.*Halima.*someone else: +npx/s);
    await unlinkVisit(db, cousin.localId);
    expect(await printed('table')).not.toMatch(/Halima|unlink/);
  });

  test("a correction shows the person's other visits, and the command that closes the report", async () => {
    const first = visit(HALIMA);
    const second = visit(HALIMA, { personId: first.localId });
    const { db, report, review } = await officeWith(engine, first, second);
    await report(second, 'She is Halimah');
    const told = await describeCorrections(db, await correctPatients(db, [second.localId], ['givenName=Halimah']));
    expect(told).toContain(`${first.localId.slice(0, 8)}  Halima Testabdi`);
    const [{ entry }] = await review();
    expect(told).toContain(
      `"She is Halimah"\n  npx patient-registry patients dismiss ${second.localId} --entry ${entry}`,
    );
  });

  test('a report whose record has not arrived is listed, and can be dismissed', async () => {
    const { db, report, printed, kinds } = await officeWith(engine);
    const absent = visit(HALIMA);
    await report(absent, 'Wrong sex');
    expect(await printed('table')).toMatch(/Wrong sex.*The server lacks this record/s);
    await dismissConcern(db, absent.localId);
    expect(await kinds()).toEqual([]);
  });

  test('what staff typed stays text in a terminal and a spreadsheet', async () => {
    const typed = { ...HALIMA, phone: '0755123987', idDocNumber: '=8812+093' };
    const patient = visit(typed);
    const { report, printed } = await officeWith(engine, patient, visit(typed));
    await report(patient, '\u001B[2J=1+1\nNothing needs review.');
    expect(await printed('table')).toContain('"\\u001b[2J=1+1 Nothing needs review."');
    expect(parse(await printed('csv'), { columns: true, bom: true })).toMatchObject([
      { kind: 'reported', localId: patient.localId, localId2: '', summary: expect.stringMatching(/^"/) },
      {
        kind: 'duplicate',
        phone: "'0755123987",
        idNumber2: "'=8812+093",
        run: expect.stringContaining('patients link'),
      },
    ]);
  });
});
