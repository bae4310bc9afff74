import { describe, expect, test } from 'vitest';

import { SECOND } from '@/lib/domain/time/moments';

import { PASSWORD, REGISTRAR, SECOND_REGISTRAR as NURSE, SUPERVISOR } from '../support/accounts';
import { fakeTimers } from '../support/fakeTimers';
import { changePassword, cutOff, LOGIN, reconnect, sharedDevice, whoIsIn } from '../support/sharedDevice';

const NAMES = ['Amina', 'Baraka', 'Chipo', 'Dalia', 'Esi'];

async function withDrafts(count = 1) {
  const clinic = await sharedDevice();
  const drafts = [];
  for (const givenName of NAMES.slice(0, count)) {
    drafts.unshift(await clinic.register({ givenName, temperatureC: '', weightKg: '3,4,5' }, 'draft'));
  }
  return { clinic, drafts, draft: drafts[0], clerkId: clinic.viewer.userId, nurseId: clinic.colleagueId };
}

async function handOverTo(clinic, email = NURSE) {
  expect(await clinic.app.sessions.signIn(email, PASSWORD, { handOver: true })).toBeNull();
  clinic.viewer = await clinic.app.sessions.current();
}

const idsOf = (rows) => rows.map(({ localId }) => localId);
const listed = async (clinic, search = '') =>
  idsOf(await clinic.app.records.page(clinic.viewer, { search, status: null }));
const ownerOf = async (clinic, localId) => (await clinic.record(localId)).createdBy;
const historyOf = async (clinic, localId) =>
  (await clinic.app.records.open(clinic.viewer, localId)).history.map(({ userId, message }) => [userId, message]);

async function leaveTyping(clinic, localId, notes) {
  const editor = await clinic.openEdit(localId);
  editor.type({ ...editor.opening, notes });
  await editor.close();
}

test.each(['with', 'without'])('5 drafts go to the nurse %s signal, and she finishes them', async (signal) => {
  const { clinic, drafts, draft, clerkId, nurseId } = await withDrafts(5);
  const submitted = await clinic.register({ givenName: 'Submitted' });
  const before = await clinic.record(draft);
  expect(idsOf(await clinic.app.sessions.draftsOf(clerkId))).toEqual(drafts);
  if (signal === 'without') cutOff(clinic);
  await handOverTo(clinic);

  expect([await listed(clinic), await listed(clinic, 'esi')]).toEqual([drafts, [draft]]);
  expect(await clinic.record(draft)).toEqual({ ...before, createdBy: nurseId });
  expect(await historyOf(clinic, draft)).toEqual([
    [clerkId, null],
    [nurseId, 'handed_over'],
  ]);
  await clinic.edit(draft, { weightKg: '58' });
  await reconnect(clinic);
  await clinic.sync();
  expect(await clinic.server.exportPatients()).toMatchObject([
    { localId: draft, createdBy: nurseId },
    { localId: submitted, createdBy: clerkId },
  ]);
  await clinic.signIn(REGISTRAR);
  expect([await listed(clinic), await listed(clinic, 'dalia')]).toEqual([[submitted], []]);
});

test('nothing moves unless it is chosen, and the sign-in succeeds, and is someone else’s', async () => {
  const { clinic, draft, clerkId } = await withDrafts();
  await clinic.app.sessions.signIn(NURSE, 'guess', { handOver: true });
  await clinic.app.sessions.signIn(NURSE, PASSWORD, { handOver: true, abandoned: AbortSignal.abort() });
  await handOverTo(clinic, REGISTRAR);
  expect(await historyOf(clinic, draft)).toEqual([[clerkId, null]]);
  await clinic.signIn(NURSE);
  expect(await listed(clinic)).toEqual([]);
});

test('a supervisor hands over only her own', async () => {
  const { clinic } = await withDrafts();
  await clinic.signIn(SUPERVISOR);
  const hers = await clinic.register({ givenName: 'Hers' }, 'draft');
  await handOverTo(clinic);
  expect(await listed(clinic)).toEqual([hers]);
});

test('a write that fails midway switches nobody and moves nothing', async () => {
  const { clinic, drafts } = await withDrafts(3);
  let events = 0;
  clinic.beforeStatement = (sql) => {
    if (/insert into "status_events"/i.test(sql) && (events += 1) === 3) throw new Error('database or disk is full');
  };
  await expect(clinic.app.sessions.signIn(NURSE, PASSWORD, { handOver: true })).rejects.toThrow();
  await clinic.relaunch();
  expect([await whoIsIn(clinic), await listed(clinic)]).toEqual([REGISTRAR, drafts]);
});

test('a draft whose events name no user still says who began it, however often it moves', async () => {
  const { clinic, draft, clerkId, nurseId } = await withDrafts();
  clinic.device.database.exec('UPDATE status_events SET user_id = NULL');
  await handOverTo(clinic);
  await handOverTo(clinic, SUPERVISOR);
  expect(await historyOf(clinic, draft)).toEqual([
    [null, null],
    [clerkId, null],
    [nurseId, 'handed_over'],
    [clinic.viewer.userId, 'handed_over'],
  ]);
});

describe('recovered typing', () => {
  test('on a draft goes with it, and typing that was never saved stays', async () => {
    const { clinic, draft } = await withDrafts();
    const clerk = clinic.viewer;
    await leaveTyping(clinic, draft, 'Cut short');
    const editor = await clinic.openNew();
    editor.type({ ...editor.opening, givenName: 'Never saved' });
    await editor.close();
    await handOverTo(clinic);

    const { forms } = clinic.app;
    expect(await forms.unsaved(clerk)).toMatchObject([{ state: 'resumable', text: { givenName: 'Never saved' } }]);
    const resumed = await forms.open(clinic.viewer, { kind: 'resume', localId: draft });
    expect(await resumed.save('draft')).toMatchObject({ patient: { draftText: { notes: 'Cut short' } } });
  });

  test('of both users on one draft is kept apart', async () => {
    const { clinic, draft } = await withDrafts();
    await clinic.signIn(SUPERVISOR);
    await leaveTyping(clinic, draft, 'The supervisor’s');
    await clinic.signIn(REGISTRAR);
    const clerk = clinic.viewer;
    await leaveTyping(clinic, draft, 'The clerk’s');
    await handOverTo(clinic, SUPERVISOR);

    const { forms } = clinic.app;
    expect([...(await forms.unsaved(clinic.viewer)), ...(await forms.unsaved(clerk))]).toMatchObject([
      { state: 'resumable', text: { notes: 'The supervisor’s' } },
      { state: 'not_sent', text: { notes: 'The clerk’s' } },
    ]);
  });
});

describe('taking back', () => {
  test('gives the clerk those that are still drafts, and none of the nurse’s own', async () => {
    const { clinic, drafts, clerkId, nurseId } = await withDrafts(4);
    const { sessions, records } = clinic.app;
    const [finished, deleted, ...unfinished] = drafts;
    await handOverTo(clinic);
    await clinic.edit(finished, { weightKg: '58' });
    await records.remove(clinic.viewer, deleted);
    await clinic.register({ givenName: 'The nurse’s' }, 'draft');
    await clinic.signIn(REGISTRAR);
    expect(idsOf(await sessions.draftsHandedOverBy(clerkId))).toEqual(unfinished);

    await sessions.takeBackDrafts(clerkId);
    expect(await listed(clinic)).toEqual(unfinished);
    expect([await sessions.draftsHandedOverBy(clerkId), await sessions.draftsHandedOverBy(nurseId)]).toEqual([[], []]);
  });

  test('reaches a draft that was handed on, and leaves no claim to it', async () => {
    const { clinic, draft, clerkId, nurseId } = await withDrafts();
    await handOverTo(clinic);
    await handOverTo(clinic, SUPERVISOR);
    await clinic.app.sessions.takeBackDrafts(clerkId);
    await clinic.app.sessions.takeBackDrafts(nurseId);
    expect(await ownerOf(clinic, draft)).toBe(clerkId);
  });

  test('isn’t offered for a draft that has been handed back', async () => {
    const { clinic, clerkId } = await withDrafts();
    await handOverTo(clinic);
    await handOverTo(clinic, REGISTRAR);
    expect(await clinic.app.sessions.draftsHandedOverBy(clerkId)).toEqual([]);
  });

  test('happens by itself, with the typing, when the nurse turns out to be disabled', async () => {
    const { clinic, draft } = await withDrafts();
    await leaveTyping(clinic, draft, 'Cut short');
    await clinic.server.setUserEnabled(NURSE, false);
    cutOff(clinic);
    await handOverTo(clinic);
    await clinic.relaunch();
    await reconnect(clinic);
    await clinic.signIn(REGISTRAR);
    expect(await listed(clinic)).toEqual([draft]);
    expect(await clinic.app.forms.unsaved(clinic.viewer)).toMatchObject([{ state: 'resumable', localId: draft }]);
  });

  test('happens by itself when a slow server refuses her password', async () => {
    const { clinic, draft, clerkId, nurseId } = await withDrafts();
    await changePassword(clinic, NURSE, 'another password');
    const pass = fakeTimers();
    const stalled = clinic.stall(LOGIN);
    const handedOver = handOverTo(clinic);
    const answer = await stalled;
    await pass(3 * SECOND);
    await handedOver;
    expect(await ownerOf(clinic, draft)).toBe(nurseId);
    answer();
    await expect.poll(clinic.app.sessions.signOutReason).toBe('wrong_password');
    expect(await ownerOf(clinic, draft)).toBe(clerkId);
  });
});
