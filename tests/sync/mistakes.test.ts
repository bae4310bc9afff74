import { describe, expect, onTestFinished, test } from 'vitest';

import { DAY, MINUTE, SECOND } from '@/lib/domain/time/moments';
import { listDevices } from '@/server/devices/contacts';
import { openMistakes } from '@/server/mistakes/open';

import { SECOND_REGISTRAR, REGISTRAR, SUPERVISOR } from '../support/accounts';
import { MISTAKES, openClinic } from '../support/clinic';
import { fakeTimers } from '../support/fakeTimers';
import { AT } from '../support/patients';
import { buildDemoImage } from '../support/server';

const WORDS = 'Weight is 58, not 85';

async function withUploadedRecord(email = REGISTRAR) {
  const clinic = await openClinic(email);
  const localId = await clinic.register({ weightKg: '85' });
  await clinic.sync();
  return {
    clinic,
    localId,
    heard: async () => (await openMistakes(clinic.server.db)).map(({ text }) => text),
    shown: async () =>
      (await clinic.app.mistakes.ofRecord(clinic.viewer, localId)).map(({ text, status }) => `${status}: ${text}`),
    typed: async () => (await clinic.app.mistakes.halfTyped(clinic.viewer)).map(({ mistake }) => mistake.typing),
  };
}

describe('the box', () => {
  test('opens only on an uploaded record that the user can open', async () => {
    const { clinic, localId, shown } = await withUploadedRecord();
    await clinic.report(localId, WORDS);
    expect(await clinic.app.mistakes.begin(clinic.viewer, await clinic.register())).toBeNull();
    await clinic.signIn(SECOND_REGISTRAR);
    expect([await clinic.app.mistakes.begin(clinic.viewer, localId), await shown()]).toEqual([null, []]);
  });

  test('takes 1 to 500 characters, tidied, and two Sends make one report', async () => {
    const { clinic, localId, heard } = await withUploadedRecord();
    const mistake = await clinic.beginReport(localId);
    const send = (text) => clinic.app.mistakes.send(mistake, text);
    expect(await send(' \n\u200d ')).toEqual({ code: 'required' });
    expect(await send('𐐀'.repeat(501))).toEqual({ code: 'too_long', max: 500 });
    await Promise.all([1, 2].map(() => send(` ${'𐐀'.repeat(500)}\u0000\r\n`)));
    await clinic.sync();
    expect(await heard()).toEqual(['𐐀'.repeat(500)]);
  });

  test('gives typing back after a kill, to its author alone, and never sends it', async () => {
    const { clinic, localId, typed, shown } = await withUploadedRecord();
    await clinic.app.mistakes.keepTyping(await clinic.beginReport(localId), 'Weight is ');
    await clinic.relaunch();
    await clinic.signIn(SUPERVISOR);
    await clinic.uploadNow();
    expect([await typed(), await shown(), clinic.sent(MISTAKES)]).toEqual([[], [], []]);
    await clinic.signIn(REGISTRAR);
    expect([await typed(), (await clinic.beginReport(localId)).typing]).toEqual([['Weight is '], 'Weight is ']);
    const mistake = await clinic.report(localId, WORDS);
    // The box stores its text once more as it closes.
    await clinic.app.mistakes.keepTyping(mistake, WORDS);
    expect([await typed(), await shown()]).toEqual([[], [`pending: ${WORDS}`]]);
  });
});

describe('a report', () => {
  test('waits for signal and for Wi-Fi, is counted meanwhile, and goes with a colleague’s token', async () => {
    const { clinic, localId } = await withUploadedRecord();
    clinic.device.setConnection({ connected: false, wifi: false });
    await clinic.app.settings.setWifiOnly(true);
    await clinic.report(localId, WORDS);
    await clinic.relaunch();
    expect((await clinic.sync()).end).toBe('offline');
    clinic.device.setConnection({ connected: true });
    clinic.device.time += 3 * DAY + MINUTE;
    await clinic.signIn(SECOND_REGISTRAR);
    expect((await clinic.sync()).end).toBe('needs_wifi');
    expect(await clinic.app.syncStatus()).toMatchObject({ notUploaded: 1, mistakes: 1, colleagues: 1, daysWaited: 3 });
    expect(await clinic.app.sessions.signOut()).toBe(1);
    expect(await listDevices(clinic.server.db)).toMatchObject([{ waiting: 1 }]);

    clinic.device.setConnection({ wifi: true });
    await clinic.sync();
    expect(await openMistakes(clinic.server.db)).toMatchObject([{ localId, text: WORDS, reporterEmail: REGISTRAR }]);
    expect(await listDevices(clinic.server.db)).toMatchObject([{ waiting: 0 }]);
    expect(await clinic.app.sessions.signOut()).toBe(0);
  });

  test('goes by itself after 30 seconds, though the clock is set back', async () => {
    const { clinic, localId } = await withUploadedRecord();
    const advance = fakeTimers();
    onTestFinished(clinic.app.startAutoSync());
    await advance(3 * SECOND);
    clinic.device.time += 3 * SECOND;
    await clinic.report(localId, WORDS);
    const claimed = async () => (await clinic.app.mistakes.ofRecord(clinic.viewer, localId))[0].everClaimed;
    clinic.device.time += 10 * SECOND;
    await advance(29 * SECOND);
    await clinic.app.uploader.run('automatic');
    expect(await claimed()).toBe(false);
    await advance(SECOND);
    expect(await claimed()).toBe(true);
    await clinic.sync();
  });

  test('backs off after a lost reply, arrives once, and stays settled', async () => {
    const { clinic, localId, heard, shown } = await withUploadedRecord();
    await clinic.report(localId, WORDS);
    clinic.loseBatchReplies(MISTAKES);
    await clinic.sync();
    clinic.faults.clear();
    await clinic.sync();
    expect([await heard(), await shown()]).toEqual([[WORDS], [`pending: ${WORDS}`]]);
    await clinic.server.db.updateTable('mistakes').set({ settledAt: AT }).execute();
    clinic.device.time += MINUTE;
    await clinic.sync();
    expect([await heard(), await shown()]).toEqual([[], [`uploaded: ${WORDS}`]]);
  });

  test('uses no attempt when the background task runs out of time', async () => {
    const { clinic, localId, heard } = await withUploadedRecord();
    await clinic.report(localId, WORDS);
    const deadline = new AbortController();
    void clinic.stall(MISTAKES).then(() => deadline.abort());
    expect((await clinic.app.uploader.run('background', { signal: deadline.signal })).end).toBe('interrupted');
    await clinic.sync();
    expect(await heard()).toEqual([WORDS]);
  });

  test('waits for a server that takes reports, and blocks no record', async () => {
    const { clinic, localId, heard } = await withUploadedRecord();
    await clinic.report(localId, WORDS);
    await clinic.register();
    clinic.actAsPlainBackend();
    expect([(await clinic.uploadNow()).uploaded, clinic.sent(MISTAKES)]).toEqual([1, []]);
    expect(await clinic.app.syncStatus()).toMatchObject({ notUploaded: 1, awaitingUpgrade: 1 });
    clinic.faults.clear();
    await clinic.sync();
    expect(await heard()).toEqual([WORDS]);
  });
});

describe('a wrong Send', () => {
  test('that is taken back in time never leaves the phone, and its words are offered back', async () => {
    const { clinic, localId, shown, typed } = await withUploadedRecord();
    await clinic.app.mistakes.takeBack(await clinic.report(localId, WORDS));
    await clinic.uploadNow();
    expect([await shown(), clinic.sent(MISTAKES), await clinic.queueState()]).toEqual([[], [], 'all_sent']);
    expect(await typed()).toEqual([WORDS]);
  });

  test('is withdrawn if it may have gone, and a late arrival doesn’t bring it back', async () => {
    const { clinic, localId, heard } = await withUploadedRecord();
    const mistake = await clinic.report(localId, WORDS);
    clinic.faults.set(MISTAKES, async () => null);
    await clinic.sync();
    clinic.faults.clear();
    await clinic.app.mistakes.takeBack(mistake);
    expect(await clinic.app.syncStatus()).toMatchObject({ notUploaded: 0, withdrawals: 1 });
    await clinic.sync();
    await clinic.sent(MISTAKES)[0].deliver();
    expect([await heard(), await clinic.queueState()]).toEqual([[], 'all_sent']);
    expect(clinic.sent(MISTAKES)[1].body).not.toContain(WORDS);
  });

  test('that is taken back and mended on its way, under a clock set back, ends as it was last sent', async () => {
    const { clinic, localId, heard, shown } = await withUploadedRecord();
    const mistake = await clinic.report(localId, 'Weight is 55');
    const [stalled, pass] = [clinic.stall(MISTAKES), clinic.sync()];
    const goOn = await stalled;
    clinic.device.time -= DAY;
    await clinic.app.mistakes.takeBack(mistake);
    await clinic.app.mistakes.send(mistake, WORDS);
    goOn();
    await pass;
    expect(await shown()).toEqual([`pending: ${WORDS}`]);
    await clinic.sync();
    expect(await heard()).toEqual([WORDS]);
  });
});

describe('after a restore', () => {
  test('the reports and withdrawals that it undid go again, and no others', async () => {
    const { clinic, localId, heard } = await withUploadedRecord();
    await clinic.report(localId, 'Before');
    await clinic.sync();
    const wrong = await clinic.report(localId, 'Wrong patient');
    clinic.loseBatchReplies(MISTAKES);
    await clinic.sync();
    clinic.faults.clear();
    const backup = clinic.server.backUp();
    await clinic.report(localId, 'Since');
    await clinic.app.mistakes.takeBack(wrong);
    await clinic.sync();

    await clinic.server.restore(backup);
    await clinic.app.uploader.run('automatic');
    expect((await heard()).sort()).toEqual(['Before', 'Since']);
    expect(JSON.parse(clinic.sent(MISTAKES).at(-1).body).mistakes).toMatchObject([{ text: null }, { text: 'Since' }]);
  });

  test('another registry gets old reports only with "Send everything again"', async () => {
    const { clinic, localId, heard } = await withUploadedRecord(SUPERVISOR);
    await clinic.report(localId, WORDS);
    await clinic.sync();
    await clinic.server.restore(await buildDemoImage());
    await clinic.signIn(SUPERVISOR);
    await clinic.uploadNow();
    expect(await heard()).toEqual([]);
    await clinic.app.otherRegistry.sendEverythingAgain(clinic.viewer);
    await clinic.sync();
    expect(await heard()).toEqual([WORDS]);
  });
});
