import { describe, expect, test } from 'vitest';

import { MINUTE } from '@/lib/domain/time/moments';
import { openMistakes } from '@/server/mistakes/open';
import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';
import { dismissConcern } from '@/server/review/dismissConcern';
import { reviewPages } from '@/server/review/entries';

import { MISTAKES, openClinic } from '../support/clinic';
import { AT } from '../support/patients';
import { nextTestId } from '../support/random';
import { ENGINES, REGISTRAR, startApi } from './harness';

const WORDS = 'She weighs 58 kg, not 85';

async function review(db) {
  const entries = [];
  for await (const page of reviewPages(db, {})) entries.push(...page);
  return entries.filter(({ kind }) => kind === 'reported');
}

const aReport = (changes) => ({
  localId: nextTestId(),
  patientLocalId: nextTestId(),
  text: WORDS,
  createdBy: 'user',
  updatedAt: AT,
  ...changes,
});

describe.each(ENGINES)('reported mistakes on %s', (engine) => {
  test('85 kg for 58, noticed after two minutes: the office hears, and no false visit is made', async () => {
    const server = await startApi(engine);
    const clinic = await openClinic(REGISTRAR, server);
    async function wait(minutes) {
      clinic.device.time += minutes * MINUTE;
      await clinic.app.uploader.run('automatic');
    }
    const localId = await clinic.register({ weightKg: '85' });
    await wait(2);
    expect([await clinic.openEdit(localId), await clinic.app.mistakes.offered()]).toEqual([null, true]);

    await clinic.report(localId, WORDS);
    await wait(1);
    expect(await review(server.db)).toMatchObject([{ localIds: [localId], summary: expect.stringContaining(WORDS) }]);

    await correctPatients(server.db, [localId], ['weightKg=58']);
    await dismissConcern(server.db, localId);
    await wait(15);
    expect(await review(server.db)).toEqual([]);
    expect(await server.exportPatients()).toMatchObject([{ localId, vitals: { weightKg: 58 } }]);
    expect(await clinic.app.mistakes.ofRecord(clinic.viewer, localId)).toMatchObject([
      { text: WORDS, status: 'uploaded' },
    ]);
  });

  test('a bad report is refused, one about an erased record is dropped, and a full batch is stored', async () => {
    const { db, device, stranger } = await startApi(engine);
    const send = (...mistakes) => device.post(MISTAKES, { mistakes });
    const longest = (count) => Array.from({ length: count }, () => aReport({ text: '𐐀'.repeat(500) }));
    expect((await stranger.post(MISTAKES, { mistakes: [aReport()] })).status).toBe(401);
    const refusal = {
      status: 400,
      body: { error: expect.stringContaining('20 reports, each of 1 to 500 characters') },
    };
    for (const text of [' ', 'a\u0000', 'a'.repeat(501), undefined]) {
      expect(await send(aReport({ text }))).toMatchObject(refusal);
    }
    expect(await send(...longest(21))).toMatchObject(refusal);

    const erased = nextTestId();
    await erasePatients(db, [absentRecord(erased)]);
    expect((await send(aReport({ patientLocalId: erased.toUpperCase() }))).body.results).toMatchObject([{ ok: true }]);
    expect(await db.selectFrom('mistakes').selectAll().execute()).toEqual([]);

    await send(...longest(20));
    expect(await openMistakes(db)).toHaveLength(20);
  });
});
