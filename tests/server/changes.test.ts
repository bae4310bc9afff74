import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { hintsAfter, noteChanged } from '@/server/changes/log';
import { sealsFor } from '@/server/changes/seals';
import { buildApp } from '@/server/http/app';
import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';
import { withdraw } from '@/server/patients/receive';
import { registryId } from '@/server/receipts/receipts';

import { frozenServer } from '../released/frozenServer';
import { aPatient, demoRegistry, edited, ENGINES, startApi } from './harness';
import { secretPatient, secretsInFiles } from './secretPatient';

const proofOf = ({ localId, vitals }) => ({ localId, vitalsId: vitals.id });

async function ask({ db, device }, records, cursor = '0') {
  const receipt = { registryId: await registryId(db), deviceId: 'a phone', after: 0, number: 1 };
  return (await device.post('/patients/changes', { receipt, cursor, records })).body;
}

describe.each(ENGINES)('on %s', (engine) => {
  test('a token and a localId get nothing, even after sending a version of their own', async () => {
    const api = await startApi(engine);
    const [corrected, erased, unchanged] = [aPatient(), aPatient(), aPatient()];
    await api.device.upload(corrected, erased, unchanged);
    const vitalsId = randomUUID();
    const own = [corrected, erased].map((patient) =>
      edited({ ...patient, vitals: { ...patient.vitals, id: vitalsId } }, 80),
    );
    await api.device.upload(...own);
    await correctPatients(api.db, [corrected.localId], ['givenName=Zuhura']);
    await erasePatients(api.db, [absentRecord(erased.localId)]);

    expect(await ask(api, own.map(proofOf))).toEqual({ changes: [], receipt: 1 });
    expect((await ask(api, [corrected, erased, unchanged].map(proofOf))).changes).toMatchObject([
      { localId: corrected.localId, corrected: { record: { givenName: 'Zuhura' } } },
      { localId: erased.localId, erased: {} },
    ]);
    const { hints } = (await api.device.send('/patients/hints?cursor=0')).body;
    expect(hints).toEqual(own.map(({ localId }) => localId.slice(0, 5)).sort());
    expect((await api.stranger.send('/patients/hints?cursor=0')).status).toBe(401);
    expect(await ask(api, [proofOf(corrected)], '1.undone')).toEqual({ changes: [], declined: true });
    expect((await ask(api, Array(21).fill(proofOf(corrected)))).error).toContain('at most 20');
  });

  test('a seal that is altered, old, or of another record, kind or registry changes nothing', async () => {
    const api = await startApi(engine);
    const [patient, other] = [aPatient(), aPatient()];
    const { localId } = patient;
    await api.device.upload(patient, other);
    await correctPatients(api.db, [localId], ['givenName=Zuhura']);
    const { seal } = (await ask(api, [proofOf(patient)])).changes[0].corrected;
    await correctPatients(api.db, [localId], ['givenName=Zainab']);
    const before = await api.exportPatients();

    const erasure = { localId, firstVitalsId: patient.vitals.id };
    const altered = Buffer.from((await sealsFor(api.db, 'erasure')).make(erasure), 'base64url');
    altered[altered.length - 20] ^= 1;
    const foreign = (await sealsFor((await demoRegistry(engine)).db, 'erasure')).make(erasure);
    const seals = [seal, foreign, altered.toString('base64url'), 'x', ''];
    const { body } = await api.device.upload({ ...other, seal }, ...seals.map((seal) => ({ ...patient, seal })));
    expect(body.results.map(({ ok }) => ok)).toEqual(Array(6).fill(true));
    expect((await api.device.post('/patients/withdraw', { localIds: [randomUUID()], seals })).status).toBe(200);
    expect(await api.exportPatients()).toEqual(before);
  });

  test('a server that was killed before it had purged a given-back erasure does so when it starts', async () => {
    const api = await startApi(engine);
    const { localId, vitals, ...rest } = secretPatient();
    await api.device.upload({ localId, vitals, ...rest });
    const seals = [(await sealsFor(api.db, 'erasure')).make({ localId, firstVitalsId: vitals.id })];
    await withdraw(api.db, [localId], 'user', { seals });
    expect(await secretsInFiles(api)).not.toEqual([]);
    const patience = () => sql.raw(engine === 'SQLite' ? 'pragma busy_timeout' : 'show lock_timeout').execute(api.db);
    const usual = await patience();

    const app = buildApp(api.db);
    onTestFinished(() => app.close());
    await app.listen({ host: '127.0.0.1', port: 0 });
    await expect.poll(() => api.db.selectFrom('unpurgedErasures').selectAll().execute()).toEqual([]);
    expect([await secretsInFiles(api), await patience()]).toEqual([[], usual]);
  });

  test('hints come in pages', async () => {
    const { db } = await demoRegistry(engine);
    const ids = Array.from({ length: 1200 }, (_, number) => String(10_000 + number));
    await noteChanged(db, ids);
    const first = await hintsAfter(db, '99999999999.unknown');
    const second = await hintsAfter(db, first.cursor);
    expect([first, second]).toMatchObject([
      { hints: ids.slice(0, 1000), more: true, fromStart: true },
      { hints: ids.slice(1000), more: false, fromStart: false },
    ]);
  });

  test('phones hear of what the office did under 0.2.0, and a backup from then opens their seals', async () => {
    const [{ db }, restored] = [await frozenServer(engine, 2), await frozenServer(engine, 2)];
    const erased = await db.selectFrom('erasures').select('localId').execute();
    const corrected = await db.selectFrom('patients').select('localId').where('correction', 'is not', null).execute();
    expect(Math.min(erased.length, corrected.length)).toBeGreaterThan(0);
    const hints = new Set([...erased, ...corrected].map(({ localId }) => localId.slice(0, 5)));
    expect(new Set((await hintsAfter(db, '0')).hints)).toEqual(hints);
    const erasure = { ...erased[0], firstVitalsId: randomUUID() };
    expect((await sealsFor(restored.db, 'erasure')).open((await sealsFor(db, 'erasure')).make(erasure))).toEqual(
      erasure,
    );
  });
});
