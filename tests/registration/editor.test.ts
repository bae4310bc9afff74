import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';
import { DAY } from '@/lib/domain/time/moments';

import { REGISTRAR, SUPERVISOR } from '../support/accounts';
import { anyForm } from '../support/arbitraries';
import { openClinic } from '../support/clinic';
import { formText } from '../support/device';
import { fakeTimers } from '../support/fakeTimers';

const EVERYONE = { search: '', status: null };
const BORN = { birthDay: '1', birthMonth: '3', birthYear: '1988' };
const unsaved = (clinic) => clinic.app.forms.unsaved(clinic.viewer);
const rows = (clinic) => clinic.app.records.page(clinic.viewer, EVERYONE);

async function typeThenKill(clinic, editor, changes) {
  editor.type({ ...editor.opening, ...changes });
  await editor.flush();
  await clinic.relaunch();
}

describe('recovery', () => {
  test('steady typing is on disk within half a second, and is no patient', async () => {
    const clinic = await openClinic();
    const wait = fakeTimers();
    const editor = await clinic.openNew();
    for (const givenName of ['N', 'Na', 'Nal', 'Nalw', 'Nalwo']) {
      editor.type({ ...BLANK_FORM, givenName });
      await wait(100);
    }
    await clinic.relaunch();
    expect(await unsaved(clinic)).toMatchObject([
      { state: 'resumable', text: { givenName: expect.stringMatching(/^Nal/) } },
    ]);
    expect(await rows(clinic)).toEqual([]);
  });

  test('a resumed form keeps its ID and site, and is offered only to its owner', async () => {
    const clinic = await openClinic();
    const editor = await clinic.openNew();
    await typeThenKill(clinic, editor, formText());
    await clinic.signIn(SUPERVISOR);
    expect(await unsaved(clinic)).toEqual([]);
    await clinic.signIn(REGISTRAR);
    const { localId } = editor.target;
    const { siteId } = clinic;
    const resumed = await clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId });
    expect(await resumed.save('submit')).toMatchObject({
      patient: { localId, siteId, details: { givenName: 'Amina' } },
    });
    expect(await unsaved(clinic)).toEqual([]);
  });

  test.each([
    ['Submit', (editor) => editor.save('submit')],
    ['Save draft', (editor) => editor.save('draft')],
    ['Discard', (editor) => editor.discard()],
  ])('%s clears the copy, and a waiting write doesn’t bring it back', async (_, finish) => {
    const clinic = await openClinic();
    const wait = fakeTimers();
    const editor = await clinic.openNew();
    editor.type(formText());
    await wait(500);
    editor.type(formText({ notes: 'Last keystroke' }));
    await Promise.all([finish(editor), editor.flush()]);
    await editor.close();
    await wait(500);
    await clinic.relaunch();
    expect(await unsaved(clinic)).toEqual([]);
  });

  test('editing another record doesn’t write over recovered text, and Delete clears its own', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    await typeThenKill(clinic, await clinic.openNew(), { givenName: 'Nalwoga' });
    await typeThenKill(clinic, await clinic.openEdit(localId), { notes: 'Changed' });
    expect(await unsaved(clinic)).toHaveLength(2);
    expect(await clinic.openEdit(localId)).toBeNull();
    await clinic.app.records.remove(clinic.viewer, localId);
    expect(await unsaved(clinic)).toMatchObject([{ text: { givenName: 'Nalwoga' } }]);
  });

  test('cut-off JSON is reported, and the records and a blank form still work', async () => {
    const clinic = await openClinic();
    await clinic.register();
    await typeThenKill(clinic, await clinic.openNew(), { givenName: 'Nalwoga' });
    clinic.device.database.exec('UPDATE unsaved_forms SET json = substr(json, 1, 20)');
    expect(await unsaved(clinic)).toMatchObject([{ state: 'unreadable' }]);
    expect((await clinic.openNew()).opening.givenName).toBe('');
    await clinic.register({ givenName: 'Baraka' });
    expect(await rows(clinic)).toHaveLength(2);
  });
});

describe('drafts', () => {
  test('any text reopens exactly as typed, from a draft and after a kill', async () => {
    const clinic = await openClinic();
    await fc.assert(
      fc.asyncProperty(anyForm, anyForm, async (first, second) => {
        const editor = await clinic.openNew();
        const { localId } = editor.target;
        editor.type(first);
        await editor.save('draft');
        await clinic.relaunch();
        const reopened = await clinic.openEdit(localId);
        expect(reopened.opening).toEqual(first);
        await typeThenKill(clinic, reopened, second);
        const resumed = await clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId });
        expect(resumed.opening).toEqual(second);
        await resumed.discard();
      }),
      { numRuns: 150 },
    );
  });

  test('a draft stays on the phone until it is submitted, at its own site', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({}, 'draft');
    const { siteId } = clinic;
    expect((await clinic.uploadNow()).end).toBe('nothing_due');
    await clinic.app.settings.chooseSite(clinic.viewer.userId, 'S3');
    await clinic.edit(localId, {});
    const { patient, history } = await clinic.app.records.open(clinic.viewer, localId);
    expect(patient).toMatchObject({ siteId, draftText: null });
    expect(history.map(({ fromStatus, toStatus }) => [fromStatus, toStatus])).toEqual([
      [null, 'draft'],
      ['draft', 'pending'],
    ]);
  });
});

describe('saving', () => {
  test('repeat taps save once', async () => {
    const clinic = await openClinic();
    const editor = await clinic.openNew();
    editor.type(formText());
    const results = await Promise.all([editor.save('submit'), editor.save('submit'), editor.save('draft')]);
    expect(results.map(({ kind }) => kind)).toEqual(['saved', 'saved', 'saved']);
    expect(await rows(clinic)).toMatchObject([{ status: 'pending' }]);
  });

  test('an edit changes nothing until it validates, and can’t become a draft', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    const before = await clinic.record(localId);
    const editor = await clinic.openEdit(localId);
    editor.type({ ...editor.opening, phone: '12', notes: 'Changed' });
    expect(await editor.save('submit')).toEqual({ kind: 'invalid', problems: { phone: { code: 'bad_phone' } } });
    expect(await editor.save('draft')).toEqual({ kind: 'refused' });
    await editor.close();
    expect(await clinic.record(localId)).toEqual(before);
  });

  test('an estimate of 55 stays an estimate through an edit and an upload', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ estimatedAgeYears: '55' });
    const { birth, vitals } = await clinic.record(localId);
    clinic.device.time += 20 * DAY;
    await clinic.edit(localId, { temperatureC: '36,8' });
    await clinic.sync();
    expect((await clinic.record(localId)).birth).toEqual(birth);
    expect(await clinic.server.exportPatients()).toMatchObject([
      {
        dateOfBirth: null,
        estimatedAgeYears: 55,
        vitals: { temperatureC: 36.8, systolic: null, diastolic: null, takenAt: vitals.takenAt },
      },
    ]);
  });

  test('a full disk says so, saves no part, and the same form saves once there is room', async () => {
    const clinic = await openClinic();
    const { database } = clinic.device;
    const editor = await clinic.openNew();
    database.exec('VACUUM');
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
    editor.type(formText({ notes: '李'.repeat(2000) }));
    await editor.flush();
    expect(editor.recovery.failing()).toBe(true);
    await expect(editor.save('submit')).rejects.toMatchObject({ code: 'disk_full' });
    expect(await rows(clinic)).toEqual([]);
    database.pragma('max_page_count = 100000');
    await editor.flush();
    expect(editor.recovery.failing()).toBe(false);
    expect((await editor.save('submit')).patient.details.notes).toHaveLength(2000);
  });

  test('a failure at any statement of a save leaves no part of it', async () => {
    const clinic = await openClinic();
    const editor = await clinic.openNew();
    editor.type(formText());
    await editor.flush();
    const before = clinic.device.database.serialize();
    let failAt = 0;
    for (let saved = null; !saved; failAt += 1) {
      expect(clinic.device.database.serialize().equals(before)).toBe(true);
      let count = 0;
      clinic.beforeStatement = () => {
        if (count++ === failAt) throw new Error('disk I/O error');
      };
      saved = await editor.save('submit').catch(() => null);
    }
    expect(failAt).toBeGreaterThan(8);
  });

  test('a save that comes too late is refused, and its text is kept', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register();
    const editor = await clinic.openEdit(localId);
    editor.type({ ...editor.opening, notes: 'Too late' });
    await clinic.relaunch();
    await clinic.sync();
    expect(await editor.save('submit')).toEqual({ kind: 'refused' });
    await editor.close();
    expect(await unsaved(clinic)).toMatchObject([{ state: 'not_sent', text: { notes: 'Too late' } }]);
    expect(await clinic.app.records.remove(clinic.viewer, localId)).toBe(false);
  });

  test('a village retired while the form is open must be replaced, and old records keep it', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ villageCode: 'V12' });
    const editor = await clinic.openNew();
    editor.type(formText({ givenName: 'Baraka', villageCode: 'V12' }));
    await clinic.server.importMaster('list,code,label,active\nvillage,V12,Cedar Crossing,no');
    await clinic.app.masterSync.pull('changes');
    expect(await editor.save('submit')).toEqual({ kind: 'invalid', problems: { villageCode: { code: 'retired' } } });
    await editor.discard();
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([{ localId, villageCode: 'V12' }]);
  });
});

describe('possible duplicates', () => {
  test('a near miss warns with the match, saves nothing, and can be continued', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ givenName: 'Halima', familyName: 'Abdi', ...BORN });
    const second = { givenName: 'Halimah', familyName: 'Abdi', ...BORN };
    expect(await clinic.trySave(second)).toMatchObject({
      kind: 'possible_duplicate',
      matches: [{ patient: { localId } }],
    });
    expect(await rows(clinic)).toHaveLength(1);
    const editor = await clinic.openEdit(await clinic.register(second));
    editor.type({ ...editor.opening, pulseBpm: '70' });
    expect((await editor.save('submit')).kind).toBe('saved');
  });
});
