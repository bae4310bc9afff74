import { describe, expect, test } from 'vitest';

import { listsLine, statusDetail, statusLine, statusNotes, uploadOutcome } from '@/components/sync/statusWords';
import { english } from '@/constants/words/english';
import { dotted } from '@/constants/words/lines';
import { failureMessage } from '@/constants/words/uploads';
import { rejectedFields } from '@/lib/domain/queue/rejection';
import { DAY } from '@/lib/domain/time/moments';

import { REGISTRAR, SECOND_REGISTRAR, SUPERVISOR } from '../support/accounts';
import { BATCH, openClinic } from '../support/clinic';
import { json, webPage } from '../support/link';
import { TODAY } from '../support/patients';

async function line(clinic) {
  const status = await clinic.app.syncStatus();
  return dotted(statusLine(english, status), statusDetail(english, status));
}
const notes = async (clinic) =>
  statusNotes(english, await clinic.app.syncStatus(), TODAY).map(({ message }) => message);
const outcome = async (clinic, result) => uploadOutcome(english, result, await clinic.app.syncStatus());
const dropFromLists = ({ server }, code) =>
  server.connection.prepare('DELETE FROM master_entries WHERE code = ?').run(code);

describe('the banner', () => {
  test('gives the connection, the counts and the last pull, and on a good day no more', async () => {
    const clinic = await openClinic();
    for (const givenName of ['A', 'B', 'C']) await clinic.register({ givenName }, 'draft');
    expect(await line(clinic)).toBe('Online · 0 pending · 3 drafts');
    expect(await notes(clinic)).toEqual([]);
    const status = await clinic.app.syncStatus();
    expect([listsLine(english, status, TODAY), listsLine(english, status, '2027-01-07')]).toEqual([
      'Lists 12:00',
      'Lists 6 Jan',
    ]);
  });

  test('says when pending records are a colleague’s, and leaves out her drafts', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(2);
    await clinic.register({}, 'draft');
    await clinic.signIn(SECOND_REGISTRAR);
    clinic.device.setConnection({ connected: false });
    expect(await line(clinic)).toBe('Offline · 2 pending · 2 from other users');
    await clinic.register();
    expect(await line(clinic)).toBe('Offline · 3 pending · 2 from other users');
  });

  test('with one record due and three backing off says 0 of 1, and when the rest are tried', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(3);
    clinic.loseBatchReplies();
    await clinic.sync();
    await clinic.register();
    const stalled = clinic.stall(BATCH);
    const pass = clinic.sync();
    const release = await stalled;
    expect(await line(clinic)).toBe('Online · 4 pending · Uploading… 0 of 1');
    release();
    await pass;
    expect(await line(clinic)).toMatch(/pending · Next try 12:01$/);
  });

  test('after 28 days says how long a record has waited, and that the sign-in ends in 2', async () => {
    const clinic = await openClinic();
    await clinic.register();
    clinic.device.time += 28 * DAY;
    await clinic.relaunch();
    expect(await notes(clinic)).toEqual([
      'A record has waited 28 days to upload.',
      'Your sign-in ends in 2 days. Sign in again where there is signal.',
    ]);
  });

  test('says that the server is not available until it answers, though nothing is due', async () => {
    const clinic = await openClinic();
    const tick = () => clinic.app.uploader.run('automatic', { onlyIfDue: true });
    await clinic.register();
    clinic.loseBatchReplies();
    await clinic.sync();
    clinic.faults.set('/health', async () => null);
    const result = await clinic.uploadNow();
    await tick();
    expect(await line(clinic)).toBe('Online · 1 pending · Server not available');
    expect((await outcome(clinic, result)).message).toContain('The server is not available.');
    clinic.faults.clear();
    await tick();
    expect(await line(clinic)).toBe('Online · 1 pending · Next try 12:01');
    clinic.requests.length = 0;
    await tick();
    expect(clinic.requests).toEqual([]);
  });

  test('blames the storage only when it is full', async () => {
    const clinic = await openClinic();
    await clinic.register();
    for (const [error, words] of [
      ['database or disk is full', 'storage is full'],
      ['disk I/O error', 'restart the app'],
    ]) {
      clinic.beforeStatement = (sql) => {
        if (sql === 'COMMIT') throw new Error(error);
      };
      await clinic.sync();
      expect(await notes(clinic)).toEqual([expect.stringContaining(words)]);
    }
  });
});

describe('"Upload now"', () => {
  test('says that a deletion waits', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.loseBatchReplies();
    await clinic.sync();
    await clinic.app.records.remove(clinic.viewer, localId);
    clinic.faults.set('/patients/withdraw', async () => webPage(502));
    expect(await outcome(clinic, await clinic.uploadNow())).toEqual({
      allSent: false,
      message: '1 deletion still to send.',
    });
    expect(await line(clinic)).toContain('1 deletion to send');
  });

  test('gives each cause of failure once', async () => {
    const clinic = await openClinic();
    await clinic.registerMany(2);
    await clinic.register({ villageCode: 'V1' });
    const serverError = async () => json(500, { error: 'Down' });
    clinic.faults.set(BATCH, serverError);
    for (let tries = 0; tries < 3; tries += 1) await clinic.uploadNow();
    dropFromLists(clinic, 'V1');
    clinic.faults.set(BATCH, (request) => (request.body.includes('"V1"') ? request.deliver() : serverError()));
    expect((await outcome(clinic, await clinic.uploadNow())).message).toBe(
      '0 uploaded. 3 failed. The server had an error. The office refused what was entered.',
    );
  });

  test('says that a record is held back', async () => {
    const clinic = await openClinic();
    await clinic.openEdit(await clinic.register());
    expect(await outcome(clinic, await clinic.uploadNow())).toEqual({
      allSent: false,
      message: '1 record can’t upload until its edit is finished or discarded.',
    });
  });

  test.each([
    ['/health', '1 record still to send. The server is not available.'],
    [BATCH, '0 uploaded. 1 failed. The connection was lost.'],
  ])('takes back its failure at %s once the server has recovered', async (path, message) => {
    const clinic = await openClinic();
    await clinic.register();
    clinic.faults.set(path, async () => null);
    const result = await clinic.uploadNow();
    expect(await outcome(clinic, result)).toEqual({ allSent: false, message });
    clinic.faults.clear();
    clinic.device.time += 60_000;
    await clinic.sync();
    expect(await outcome(clinic, result)).toEqual({ allSent: true, message: 'Nothing is waiting to upload.' });
  });
});

describe('a record that the server refuses', () => {
  test('for a village or site that it lacks asks for another, and promises no new try', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ villageCode: 'V1' });
    for (const code of ['V1', clinic.siteId]) dropFromLists(clinic, code);
    await clinic.sync();
    const { lastError } = await clinic.upload(localId);
    expect(rejectedFields(lastError)).toEqual(['siteId', 'villageCode']);
    expect(failureMessage(english, lastError)).toBe(
      'The office doesn’t have your choice for: Site, Village. Tap Edit and choose another.',
    );
    expect(await line(clinic)).toBe('Online · 1 pending');
    expect(await notes(clinic)).toEqual(['The office refused 1 record. Look under Failed to see what to change.']);
    expect(await clinic.app.uploadLog()).toMatchObject([{ code: 'unknown_code' }]);
  });

  test('is said to be a colleague’s, to anyone who can’t open it', async () => {
    const clinic = await openClinic();
    dropFromLists(clinic, 'V1');
    await clinic.register({ villageCode: 'V1' });
    await clinic.signIn(SECOND_REGISTRAR);
    await clinic.sync();
    const hers = `The office refused 1 record made by ${REGISTRAR}. That person or a supervisor must sign in to see what to change.`;
    expect(await notes(clinic)).toEqual([hers]);
    await clinic.register({ villageCode: 'V1' });
    await clinic.sync();
    expect(await notes(clinic)).toEqual([expect.stringContaining('1 record. Look under Failed'), hers]);
    await clinic.signIn(SUPERVISOR);
    expect(await notes(clinic)).toEqual([expect.stringContaining('2 records. Look under Failed')]);
  });

  test('gives no more advice once it is corrected, though other errors outlast an edit', async () => {
    const clinic = await openClinic();
    dropFromLists(clinic, 'V1');
    const localId = await clinic.register({ villageCode: 'V1' });
    await clinic.sync();
    await clinic.edit(localId, { villageCode: 'V2' });
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 1, lastError: null });
    expect(await notes(clinic)).toEqual([]);
    clinic.loseBatchReplies();
    await clinic.sync();
    await clinic.edit(localId, { pulseBpm: '92' });
    expect((await clinic.upload(localId)).lastError).toEqual({ code: 'no_connection' });
  });

  test.each([
    ['vitals.spo2Pct: invalid_type; phone: bad_phone', ['phone', 'spo2Pct']],
    ['updatedAt: invalid_format', []],
    ['Not today', []],
  ])('with "%s" names %j', async (error, fields) => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    clinic.faults.set(BATCH, async () => json(200, { results: [{ localId, ok: false, error }] }));
    await clinic.sync();
    expect(rejectedFields((await clinic.upload(localId)).lastError)).toEqual(fields);
  });
});
