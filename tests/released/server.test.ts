import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';

import { listUsers } from '@/server/accounts/users';
import { listDevices } from '@/server/devices/contacts';
import { masterCsv } from '@/server/master/read';

import { demoRegistry, ENGINES } from '../server/harness';
import { PASSWORD } from '../support/accounts';
import { exportText } from '../support/server';
import { frozenJson, RELEASES } from './frozen';
import { frozenServer } from './frozenServer';
import { replay } from './replay';

/** A spreadsheet's leading apostrophe only marks a cell as text. */
const cells = (csv) => parse(csv, { bom: true }).map((row) => row.map((cell) => cell.replace(/^'/, '')));
const exported = (db, request) => exportText(db, { timeZone: 'UTC', ...request });

/**
 * The cells of a released export that are meant to be different today, by `localId`. Chipoh, Essi and Fermi named the
 * middle of a chain (stored, deleted and erased), and now name its first visit. Gita was begun as a draft on the 5th,
 * and now counts on the day of her vitals.
 */
function changedCells(patients) {
  const idOf = (name) => patients.find(({ givenName }) => givenName === name)?.localId;
  return new Map([
    [idOf('Chipoh'), { personId: idOf('Chipo') }],
    [idOf('Essi'), { personId: idOf('Esi') }],
    [idOf('Fermi'), { personId: idOf('Femi') }],
    [idOf('Gita'), { localDay: '2027-01-06' }],
  ]);
}

function asToday(patients) {
  const changed = changedCells(patients);
  return patients.map((patient) => ({ ...patient, ...changed.get(patient.localId) }));
}

function csvAsToday({ patients, patientsCsv }) {
  const changed = changedCells(patients);
  const [header, ...rows] = cells(patientsCsv);
  return [header, ...rows.map((row) => row.map((cell, at) => changed.get(row[0])?.[header[at]] ?? cell))];
}

const CASES = RELEASES.flatMap((release) => ENGINES.map((engine) => ({ release, engine })));

describe.each(CASES)('the server of release $release on $engine', ({ release, engine }) => {
  test('gives the same accounts, lists, records and audit trail', async () => {
    const { db, shown } = await frozenServer(engine, release);
    const rowsOf = (table) => db.selectFrom(table).selectAll().execute();
    expect(await listUsers(db)).toMatchObject(shown.users);
    expect(cells(await masterCsv(db))).toEqual(cells(shown.masterCsv));
    expect(JSON.parse(await exported(db, { format: 'json' }))).toMatchObject(asToday(shown.patients));
    const released = csvAsToday(shown);
    const today = cells(await exported(db, { format: 'csv' }));
    expect(today.map((row) => row.slice(0, released[0].length))).toEqual(released);
    expect(await rowsOf('supersededPatients')).toMatchObject(shown.superseded);
    expect(await rowsOf('withdrawals')).toMatchObject(shown.withdrawals);
    expect(await rowsOf('erasures')).toMatchObject(shown.erasures ?? []);
    expect(await rowsOf('receipts')).toMatchObject(shown.receipts ?? []);
    expect(await listDevices(db)).toMatchObject(shown.devices ?? []);
    const changes = JSON.parse(await exported(db, { format: 'json', since: '2027-01-01T00:00:00.000Z' }));
    expect(changes.filter(({ withdrawnAt }) => withdrawnAt)).toMatchObject(
      shown.deleted ?? shown.withdrawals.map(({ localId }) => ({ localId })),
    );
  });

  test('takes the same passwords and tokens', async () => {
    const { app, shown } = await frozenServer(engine, release);
    const login = (email) => app.inject({ method: 'POST', url: '/auth/login', payload: { email, password: PASSWORD } });
    expect((await app.inject({ url: '/master', headers: { authorization: `Bearer ${shown.token}` } })).statusCode).toBe(
      200,
    );
    expect((await login('registrar@example.org')).statusCode).toBe(200);
    expect((await login('supervisor@example.org')).statusCode).toBe(403);
  });

  test('its app’s requests get the same answers from a new server, and leave the same records', async () => {
    const { db, exportPatients } = await demoRegistry(engine);
    await replay(db, release);
    const entered = ({ localId, personId = null, givenName, vitals }) => ({ localId, personId, givenName, vitals });
    const released = asToday(frozenJson('server-sqlite.json', release).patients);
    expect((await exportPatients()).map(entered)).toMatchObject(released.map(entered));
  });
});
