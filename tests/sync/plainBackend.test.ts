import { expect, test } from 'vitest';

import { PASSWORD, REGISTRAR } from '../support/accounts';
import { BATCH, Clinic, MISTAKES, openClinic } from '../support/clinic';
import { json } from '../support/link';

const SPEC_CALLS = ['/auth/login', '/master', '/health', BATCH];

/** A new device, and a backend that answers the spec's four calls with only the spec's values, and any other with 404. */
async function onPlainBackend() {
  const clinic = new Clinic((await openClinic()).server);
  clinic.actAsPlainBackend();
  clinic.faults.set('/master', async ({ deliver }) => {
    const { version, sites, items } = JSON.parse((await deliver()).body);
    return json(200, { version, sites, items });
  });
  const answers = new Map(clinic.faults);
  clinic.faults.get = (path) =>
    SPEC_CALLS.includes(path) ? answers.get(path) : async () => json(404, { error: 'No' });
  await clinic.relaunch();
  await clinic.signIn(REGISTRAR);
  await clinic.app.masterSync.pull('changes');
  clinic.siteId = (await clinic.app.lists.siteOptions('')).items[0].id;
  return clinic;
}

const callsOf = (clinic) => [...new Set(clinic.requests.map(({ path }) => path))];

test('with only the spec’s four calls, records upload by those alone, and no report is offered', async () => {
  const clinic = await onPlainBackend();
  const ids = await clinic.registerMany(3);
  await clinic.sync();
  await clinic.relaunch();
  await clinic.uploadNow();
  expect((await clinic.server.exportPatients()).map(({ localId }) => localId)).toEqual(ids);
  expect([await clinic.queueState(), await clinic.app.mistakes.offered()]).toEqual(['all_sent', false]);
  expect([callsOf(clinic), clinic.device.reported]).toEqual([SPEC_CALLS, []]);
});

test('a deletion, a token check and a sign-out try their own calls, and a 404 holds nothing up', async () => {
  const clinic = await onPlainBackend();
  await clinic.app.store.write(({ withdrawals }) => withdrawals.add(clinic.device.newId()));
  await clinic.sync();
  await clinic.app.sessions.checkTokens();
  expect([await clinic.queueState(), await clinic.app.sessions.signOut()]).toEqual(['all_sent', 0]);
  await clinic.app.sessions.checkTokens();
  expect(await clinic.app.sessions.signIn(REGISTRAR, PASSWORD)).toBeNull();
  const others = callsOf(clinic).filter((path) => !SPEC_CALLS.includes(path));
  expect(others.sort()).toEqual(['/auth/disabled', '/auth/logout', '/auth/me', '/patients/withdraw']);
});

test('no report is offered with a 0.2.0 server until it is upgraded, and then also with no signal', async () => {
  const clinic = await openClinic();
  clinic.faults.set('/health', async ({ deliver }) => {
    const { registry, lastReceipt } = JSON.parse((await deliver()).body);
    return json(200, {
      ok: true,
      lastReceipt,
      registry: { id: registry.id, fields: registry.fields, takesGzip: true },
    });
  });
  await clinic.register();
  await clinic.sync();
  await clinic.sync();
  expect([await clinic.app.mistakes.offered(), callsOf(clinic)]).toEqual([false, SPEC_CALLS]);
  clinic.faults.clear();
  await clinic.sync();
  clinic.device.setConnection({ connected: false });
  await clinic.relaunch();
  expect([await clinic.app.mistakes.offered(), clinic.sent(MISTAKES)]).toEqual([true, []]);
});
