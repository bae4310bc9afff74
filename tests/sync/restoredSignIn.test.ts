import { expect, test } from 'vitest';

import { REGISTRAR, SECOND_REGISTRAR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { changePassword, tokenOf, whoIsIn, works } from '../support/sharedDevice';

test.each([
  ['signs in afresh', REGISTRAR],
  ['switches user', SECOND_REGISTRAR],
])('back up; the phone %s and uploads 2; restore: whole again, with no tap', async (_how, email) => {
  const clinic = await openClinic();
  const backup = clinic.server.backUp();
  await clinic.signIn(email);
  const localIds = await clinic.registerMany(2);
  await clinic.sync();

  await clinic.server.restore(backup);
  await clinic.relaunch();
  await clinic.app.sessions.checkTokens();
  await clinic.app.uploader.run('automatic');
  expect((await clinic.server.exportPatients()).map(({ localId }) => localId)).toEqual(localIds);
  expect(await clinic.queueState()).toBe('all_sent');
});

test.each(['before', 'after'])('a sign-out that a restore undid is repeated (backup %s sign-in)', async (when) => {
  const clinic = await openClinic();
  const before = clinic.server.backUp();
  await clinic.signIn(SECOND_REGISTRAR);
  const backup = when === 'before' ? before : clinic.server.backUp();
  const token = await tokenOf(clinic);
  await clinic.app.sessions.signOut();
  await clinic.app.sessions.checkTokens();

  await clinic.server.restore(backup);
  expect(await works(clinic, token)).toBe(true);
  await clinic.relaunch();
  await clinic.app.sessions.checkTokens();
  expect(await works(clinic, token)).toBe(false);
});

test('a sign-in with a password that the restore undid pauses uploads, and still hears of a disabling', async () => {
  const clinic = await openClinic();
  await clinic.uploadNow();
  const backup = clinic.server.backUp();
  await changePassword(clinic, REGISTRAR, 'another password');
  await clinic.app.sessions.signIn(REGISTRAR, 'another password');
  await clinic.register();

  await clinic.server.restore(backup);
  expect((await clinic.sync()).end).toBe('sign_in');
  await clinic.server.setUserEnabled(REGISTRAR, false);
  await clinic.app.sessions.checkTokens();
  expect(await whoIsIn(clinic)).toBeNull();
});
