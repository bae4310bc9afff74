import { describe, expect, test } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';
import { DAY, timestamp } from '@/lib/domain/time/moments';
import { EVERYONE } from '@/lib/registration/patientList';

import { SECOND_REGISTRAR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { formText } from '../support/device';

const rows = (clinic) => clinic.app.records.page(clinic.viewer, EVERYONE);

async function exportedFlags(clinic) {
  await clinic.sync();
  return (await clinic.server.exportPatients()).map(({ flags }) => flags);
}

describe('nothing is carried over', () => {
  test('after an Emergency, the next patient is asked for the visit type', async () => {
    const clinic = await openClinic();
    await clinic.register({ visitTypeCode: 'EMERGENCY', programCode: 'MCH', villageCode: 'V3' });
    const editor = await clinic.openNew();
    expect(editor.opening).toEqual(BLANK_FORM);
    editor.type(formText({ givenName: 'Baraka', visitTypeCode: '' }));
    expect(await editor.save('submit')).toEqual({ kind: 'invalid', problems: { visitTypeCode: { code: 'required' } } });
  });

  test('a draft takes no program from the patients before or after it', async () => {
    const clinic = await openClinic();
    await clinic.register({ programCode: 'MCH' });
    const localId = await clinic.register({ givenName: 'Baraka', sexCode: 'M' }, 'draft');
    await clinic.register({ givenName: 'Chipo', programCode: 'MCH' });
    await clinic.edit(localId, {});
    expect((await clinic.record(localId)).details.programCode).toBeNull();
  });

  test('a new village takes the chip of the one unused for longest, and no other chip moves', async () => {
    const clinic = await openClinic();
    const chips = async () =>
      (await clinic.app.forms.recentItems(clinic.viewer.userId, 'village')).map(({ code }) => code).join();
    const seen = [];
    for (const villageCode of ['V1', 'V2', 'V3', 'V1', '', 'V4', 'V3', 'V5']) {
      await clinic.register({ villageCode });
      seen.push(await chips());
    }
    expect(seen).toEqual(['V1', 'V1,V2', 'V1,V2,V3', 'V1,V2,V3', 'V1,V2,V3', 'V1,V4,V3', 'V1,V4,V3', 'V5,V4,V3']);
    await clinic.signIn(SECOND_REGISTRAR);
    expect(await chips()).toBe('');
  });
});

test.each([
  ['an untouched form', {}, {}],
  ['a stray space', {}, { givenName: ' ' }],
  ['only what "Same household" filled in', { familyName: 'Example', villageCode: 'V3' }, {}],
])('Save draft on %s saves nothing', async (_, filled, typed) => {
  const clinic = await openClinic();
  const editor = await clinic.app.forms.open(clinic.viewer, { kind: 'new', siteId: 'S1', filled });
  editor.type(typed);
  await editor.flush();
  expect(await editor.save('draft')).toEqual({ kind: 'nothing_typed' });
  expect([await rows(clinic), await clinic.app.forms.unsaved(clinic.viewer)]).toEqual([[], []]);
});

test('a record’s site can be changed until upload, and the change outlives a kill', async () => {
  const clinic = await openClinic();
  const localId = await clinic.register();
  const editor = await clinic.openEdit(localId);
  editor.set({ siteId: 'S3' });
  await editor.flush();
  await clinic.relaunch();
  await (await clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId })).save('submit');
  await clinic.sync();
  expect(await clinic.server.exportPatients()).toMatchObject([{ localId, siteId: 'S3' }]);
});

test('an unlikely size is asked about once, never blocks, and is asked about again only if it changes', async () => {
  const clinic = await openClinic();
  const editor = await clinic.openNew();
  editor.type(formText({ weightKg: '6.4', heightCm: '158' }));
  expect(await editor.save('submit')).toMatchObject({ kind: 'unlikely_size', size: { weightKg: 6.4, heightCm: 158 } });
  editor.confirm('size');
  const { localId } = (await editor.save('submit')).patient;
  const saveWith = async (changes) => {
    const again = await clinic.openEdit(localId);
    again.type(changes);
    return (await again.save('submit')).kind;
  };
  expect([await saveWith({ pulseBpm: '70' }), await saveWith({ weightKg: '6.5' })]).toEqual(['saved', 'unlikely_size']);
});

describe('vitals count as taken when they were typed', () => {
  test('a draft’s vitals are flagged alike everywhere once an estimate comes, a day later', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ estimatedAgeYears: '', pulseBpm: '190', respRate: '70' }, 'draft');
    clinic.device.time += DAY;
    const editor = await clinic.openEdit(localId);
    editor.type({ estimatedAgeYears: '0' });
    expect(Object.keys(editor.view().flags)).toEqual(['pulseBpm', 'respRate']);
    await editor.save('submit');
    expect(await rows(clinic)).toMatchObject([{ flagCount: 2 }]);
    expect(JSON.stringify(await exportedFlags(clinic))).toMatch(/pulse.*resp/i);
  });

  test('55 breaths typed a day short of two months are not flagged after a kill and two days', async () => {
    const clinic = await openClinic();
    const typedAt = timestamp(clinic.device.time);
    const editor = await clinic.openNew();
    editor.type(formText({ birthDay: '7', birthMonth: '11', birthYear: '2026', respRate: '55' }));
    await editor.flush();
    clinic.device.time += 2 * DAY;
    await clinic.relaunch();
    const resumed = await clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId: editor.target.localId });
    resumed.type({ notes: 'Two days later' });
    expect(resumed.view().flags).toEqual({});
    expect((await resumed.save('submit')).patient.vitals.takenAt).toBe(typedAt);
    expect(await rows(clinic)).toMatchObject([{ flagCount: 0 }]);
    expect(JSON.stringify(await exportedFlags(clinic))).not.toMatch(/resp/i);
  });

  test.each([
    ['a further reading', { temperatureC: '40.1' }, 1],
    ['a reading taken again', { pulseBpm: '120' }, 1],
    ['a mistyped reading put right', { weightKg: '34.5' }, 0],
    ['a name', { givenName: 'Baraka' }, 0],
  ])('in yesterday’s draft with vitals, %s decides the visit’s day, and can be taken back', async (_, change, days) => {
    const clinic = await openClinic();
    const first = clinic.device.time;
    const localId = await clinic.register({ temperatureC: '', pulseBpm: '70', weightKg: '3,4,5' }, 'draft');
    clinic.device.time += DAY;
    const editor = await clinic.openEdit(localId);
    editor.type(change);
    expect(editor.view().takenAt).toBe(timestamp(first + days * DAY));
    editor.type(editor.opening);
    expect(editor.view().takenAt).toBe(timestamp(first));
  });

  test('vitals added to yesterday’s draft are today’s', async () => {
    const clinic = await openClinic();
    const localId = await clinic.register({ temperatureC: '' }, 'draft');
    clinic.device.time += DAY;
    await clinic.edit(localId, { pulseBpm: '70' });
    expect((await clinic.record(localId)).vitals.takenAt).toBe(timestamp(clinic.device.time));
  });
});
