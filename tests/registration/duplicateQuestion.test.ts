import { expect, test } from 'vitest';

import { DAY } from '@/lib/domain/time/moments';

import { SECOND_REGISTRAR } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { formText } from '../support/device';

const HALIMA = { givenName: 'Halima', familyName: 'Abdi', birthDay: '1', birthMonth: '3', birthYear: '1988' };

async function typeAgain(clinic, changes = {}) {
  const editor = await clinic.openNew();
  editor.type(formText({ ...HALIMA, givenName: 'Halimah', temperatureC: '', visitTypeCode: '', ...changes }));
  const [match] = await editor.findMatches();
  return { editor, match };
}

test('once answered, the question comes back at Submit only if the identity has changed', async () => {
  const clinic = await openClinic();
  await clinic.register(HALIMA);
  const { editor } = await typeAgain(clinic, { temperatureC: '37', visitTypeCode: 'NEW' });
  editor.confirm('identity');
  editor.type({ pulseBpm: '70' });
  expect(await editor.findMatches()).toEqual([]);
  editor.type({ givenName: 'Halima' });
  expect((await editor.save('submit')).kind).toBe('possible_duplicate');
  editor.confirm('identity');
  expect((await editor.save('submit')).kind).toBe('saved');
});

test.each([
  [true, 'saved'],
  [false, 'possible_duplicate'],
])('a draft whose question was answered (%s) ends its Submit as %s', async (answered, kind) => {
  const clinic = await openClinic();
  await clinic.register(HALIMA);
  const { editor } = await typeAgain(clinic, { temperatureC: '37', visitTypeCode: 'NEW' });
  if (answered) editor.confirm('identity');
  await editor.save('draft');
  expect((await (await clinic.openEdit(editor.target.localId)).save('submit')).kind).toBe(kind);
});

test('"No, continue" can be taken back after Submit', async () => {
  const clinic = await openClinic();
  const first = await clinic.register(HALIMA);
  const { editor } = await typeAgain(clinic, { temperatureC: '37', visitTypeCode: 'NEW' });
  editor.confirm('identity');
  await editor.save('submit');
  const again = await clinic.openEdit(editor.target.localId);
  expect([again.view().origins.saidNo, await again.findMatches()]).toEqual([true, []]);
  again.link((await again.findMatchesAgain())[0]);
  expect((await again.save('submit')).patient.personId).toBe(first);
});

test.each([
  ['a draft from last week', 'draft', 7, {}, 'form'],
  ['today’s record', 'submit', 0, {}, 'detail'],
  ['today’s record, and a village was put in the notes', 'submit', 0, { notes: 'Village: Far Example' }, 'detail'],
  ['yesterday’s record', 'submit', 1, {}, null],
  ['a draft, and a reading was typed', 'draft', 0, { pulseBpm: '70' }, null],
  ['a draft, and a note was typed', 'draft', 0, { notes: 'Cough' }, null],
])('if the match is %s, "Open that record" leads where it should', async (_, intent, days, typed, opens) => {
  const clinic = await openClinic();
  const localId = await clinic.register(HALIMA, intent);
  clinic.device.time += days * DAY;
  expect((await typeAgain(clinic, typed)).match).toMatchObject({ localId, opens });
});

test('a colleague’s record shows only what agrees, and when and where; it can be linked, and lends nothing', async () => {
  const clinic = await openClinic();
  const first = await clinic.record(await clinic.register({ ...HALIMA, phone: '0700000001', villageCode: 'V3' }));
  await clinic.signIn(SECOND_REGISTRAR);
  const { editor, match } = await typeAgain(clinic, { temperatureC: '37', visitTypeCode: 'NEW' });
  const seen = { createdAt: first.createdAt, siteId: first.siteId };
  const reasons = ['like_name', 'same_birth_date'];
  expect(match).toEqual({ localId: first.localId, patient: null, seen, reasons, opens: null });
  const typed = editor.view().text;
  editor.link(match);
  expect(editor.view().text).toEqual(typed);
  expect(await clinic.app.forms.linkedPerson(editor.target, first.localId)).toEqual({
    visit: null,
    seen,
    readings: [],
  });
  expect((await editor.save('submit')).patient.personId).toBe(first.localId);
});
