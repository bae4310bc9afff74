import { gzipSync } from 'node:zlib';

import { expect, onTestFinished } from 'vitest';
import * as z from 'zod';

import type { Database } from '@/server/database/tables';
import { buildApp } from '@/server/http/app';
import { correctPatients } from '@/server/patients/correct';
import { erasePatients } from '@/server/patients/erase';
import { findRecord } from '@/server/patients/find';

import { CHEAP_PASSWORD_COST, officeOf } from '../support/server';
import { frozenJson } from './frozen';

/** What the server draws at random or reads from its clock, by how its path in an answer ends. */
const MADE_UP = /\.(userId|token|tokenExpiresAt|serverId|updatedAt|cursor|registry\.id)$/;

const OFFICE = {
  import: (db, { csv }) => officeOf(db).importMaster(csv),
  disable: (db, { email }) => officeOf(db).setUserEnabled(email, false),
  correct: (db, { localId, assignments }) => correctPatients(db, [localId], assignments),
  erase: async (db, { localId }) => erasePatients(db, [await findRecord(db, localId)]),
};

function stepsOf(release: number) {
  const steps = frozenJson('requests.json', release);
  if (release > 1) return steps;
  // The first recording leaves out the one thing that the office did.
  const csv = 'list,code,label,active\nvillage,V12,Cedar Crossing,no\nvillage,007,Ọ̀kè Example,yes';
  return steps.flatMap((step) => (step.request.url.startsWith('/master?') ? [{ office: 'import', csv }, step] : step));
}

/** Sends a release's requests to today's server, and expects the release's answers, in a form that its app reads. */
export async function replay(db: Database, release: number) {
  const app = buildApp(db, { passwordCost: CHEAP_PASSWORD_COST });
  onTestFinished(() => app.close());
  const schemas = frozenJson('replies.json', release);
  // Each made-up value of the recording stands for one of today's, and for the same one throughout.
  const todays = new Map<string, string>();

  function learn(then, now, path = '') {
    if (then && typeof then === 'object') for (const key in then) learn(then[key], now?.[key], `${path}.${key}`);
    else if (then && MADE_UP.test(path) && !todays.has(then)) todays.set(then, now);
  }

  function translated(value) {
    let text = JSON.stringify(value);
    // The longest first, since a cursor has a time in it.
    for (const [then, now] of [...todays].sort(([a], [b]) => b.length - a.length)) {
      text = text.replaceAll(then, now).replaceAll(encodeURIComponent(then), encodeURIComponent(now));
    }
    return JSON.parse(text);
  }

  async function send({ request, status, body }) {
    const { payload, ...rest } = translated(request);
    const reply = await app.inject({
      ...rest,
      payload: rest.headers['content-encoding'] ? gzipSync(payload) : payload,
    });
    learn(body, reply.json());
    // An answer may have gained values, if the release's schema lets them pass.
    expect([reply.statusCode, reply.json()], request.url).toMatchObject([status, translated(body)]);
    const schema = z.fromJSONSchema(schemas[status === 200 ? request.url.split('?')[0] : 'error']);
    expect(schema.safeParse(reply.json()).error, request.url).toBeUndefined();
  }

  for (const step of stepsOf(release)) await (step.office ? OFFICE[step.office](db, step) : send(step));
}
