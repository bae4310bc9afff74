import { parse } from 'csv-parse/sync';
import { describe, expect, onTestFinished, test } from 'vitest';

import { listUsers } from '@/server/accounts/users';
import { buildApp } from '@/server/http/app';
import { masterCsv } from '@/server/master/read';

import { demoRegistry, ENGINES } from '../server/harness';
import { PASSWORD } from '../support/accounts';
import { CHEAP_PASSWORD_COST, exportText } from '../support/server';
import { frozenJson } from './frozen';
import { frozenServer } from './frozenServer';

/** A spreadsheet's leading apostrophe only marks a cell as text. */
const cells = (csv) => parse(csv, { bom: true }).map((row) => row.map((cell) => cell.replace(/^'/, '')));

/** What the server draws at random or reads from its clock. */
const MADE_UP = ['userId', 'token', 'tokenExpiresAt', 'serverId', 'updatedAt'];

describe.each(ENGINES)('the released server database on %s', (engine) => {
  test('gives the same accounts, lists, records and audit trail', async () => {
    const { db, shown, exportPatients } = await frozenServer(engine);
    expect(await listUsers(db)).toMatchObject(shown.users);
    expect(cells(await masterCsv(db))).toEqual(cells(shown.masterCsv));
    expect(await exportPatients()).toMatchObject(shown.patients);
    const released = cells(shown.patientsCsv);
    const today = cells(await exportText(db, { format: 'csv' }));
    expect(today.map((row) => row.slice(0, released[0].length))).toEqual(released);
    expect(await db.selectFrom('supersededPatients').selectAll().execute()).toMatchObject(shown.superseded);
    expect(await db.selectFrom('withdrawals').selectAll().execute()).toMatchObject(shown.withdrawals);
  });

  test('takes the same passwords and tokens', async () => {
    const { app, shown } = await frozenServer(engine);
    const login = (email) => app.inject({ method: 'POST', url: '/auth/login', payload: { email, password: PASSWORD } });
    expect((await app.inject({ url: '/master', headers: { authorization: `Bearer ${shown.token}` } })).statusCode).toBe(
      200,
    );
    expect((await login('registrar@example.org')).statusCode).toBe(200);
    expect((await login('supervisor@example.org')).statusCode).toBe(403);
  });

  test('the released app’s requests get the same answers from a new server', async () => {
    const { db, importMaster, exportPatients } = await demoRegistry(engine);
    const app = buildApp(db, { passwordCost: CHEAP_PASSWORD_COST });
    onTestFinished(() => app.close());
    // Each made-up value of the recording stands for one of today's, and for the same one throughout.
    const todays = new Map();
    const translated = (text) =>
      [...todays].reduce(
        (out, [then, now]) => out.replaceAll(then, now).replaceAll(encodeURIComponent(then), encodeURIComponent(now)),
        text,
      );
    function learn(then, now) {
      for (const [key, value] of Object.entries(then)) {
        if (MADE_UP.includes(key) && !todays.has(value)) todays.set(value, now?.[key]);
        else if (value && typeof value === 'object') learn(value, now?.[key]);
      }
    }

    for (const { request, status, body } of frozenJson('requests.json')) {
      if (request.url.startsWith('/master?'))
        await importMaster('list,code,label,active\nvillage,V12,Cedar Crossing,no\nvillage,007,Ọ̀kè Example,yes');
      const reply = await app.inject(JSON.parse(translated(JSON.stringify(request))));
      learn(body, reply.json());
      expect([reply.statusCode, reply.json()], request.url).toEqual([
        status,
        JSON.parse(translated(JSON.stringify(body))),
      ]);
    }
    const entered = ({ localId, givenName, vitals }) => ({ localId, givenName, vitals });
    expect((await exportPatients()).map(entered)).toMatchObject(frozenJson('server-sqlite.json').patients.map(entered));
  });
});
