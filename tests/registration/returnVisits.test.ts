import { describe, expect, test } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';
import { personOf } from '@/lib/domain/people/links';
import { borrow, giveBack, householdOf, IDENTITY_PARTS, lentBy, otherValue } from '@/lib/domain/people/returnVisit';
import { localDate } from '@/lib/domain/time/calendar';
import { DAY, timestamp } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { formText } from '../support/device';
import { TODAY } from '../support/patients';

const BORN = { birthDay: '14', birthMonth: '8', birthYear: '1992' };
const VISIT = { temperatureC: '36.9', visitTypeCode: 'FOLLOW_UP' };
const JOSEPH = {
  givenName: 'Joseph',
  familyName: 'Example',
  sexCode: 'M',
  ...{ birthDay: '2', birthMonth: '5', birthYear: '1981' },
  ...{ phone: '0700000001', villageCode: 'V3', idDocTypeCode: 'NID', idDocNumber: 'CM9001' },
};
const JOSEF = formText({ givenName: 'Josef', familyName: 'Example', sexCode: 'M', estimatedAgeYears: '45' });

/** Types a new patient, and answers "Same person" about the record. */
async function typeAndLink(clinic, text, localId) {
  const editor = await clinic.openNew();
  editor.type(text);
  editor.link({ localId, patient: await clinic.record(localId) });
  return editor;
}

const newVisit = (clinic, of) => clinic.app.forms.open(clinic.viewer, { kind: 'return_visit', siteId: 'S1', of });

async function submitVisit(clinic, of, changes = {}) {
  const editor = await newVisit(clinic, of);
  editor.type({ ...VISIT, ...changes });
  return (await editor.save('submit')).patient;
}

async function exported(clinic) {
  await clinic.sync();
  return clinic.server.exportPatients();
}

const otherVisits = async (clinic, localId) =>
  (await clinic.app.records.open(clinic.viewer, localId)).otherVisits.map((visit) => visit.localId);

async function afterKill(clinic, editor) {
  await editor.flush();
  await clinic.relaunch();
  return clinic.app.forms.open(clinic.viewer, { kind: 'resume', localId: editor.target.localId });
}

const afterSave = (intent) => async (clinic, editor) => {
  expect((await editor.save(intent)).kind).toBe('saved');
  return clinic.openEdit(editor.target.localId);
};

const INTERRUPTIONS = [
  ['at once', async (_, editor) => editor],
  ['after a kill', afterKill],
  ['after a draft', afterSave('draft')],
  ['after Submit', afterSave('submit')],
];

describe('"Same person"', () => {
  test('about the wrong man leaves two records, each as typed, and a link that can be undone', async () => {
    const clinic = await openClinic();
    const rahim = await clinic.register({ givenName: 'Rahim', estimatedAgeYears: '40', weightKg: '66' });
    const before = await clinic.record(rahim);
    const typed = formText({
      givenName: 'Rohim',
      ...BORN,
      phone: '0700000002',
      villageCode: 'V4',
      temperatureC: '39.4',
    });
    const editor = await afterSave('submit')(clinic, await typeAndLink(clinic, typed, rahim));
    expect(await clinic.record(rahim)).toEqual(before);
    expect(editor.view()).toMatchObject({ text: typed, personId: rahim });
    editor.unlink();
    await editor.save('submit');
    expect(await exported(clinic)).toMatchObject([
      { givenName: 'Rahim', personId: null, phone: null, vitals: { weightKg: 66, temperatureC: 37.2 } },
      { givenName: 'Rohim', personId: null, dateOfBirth: '1992-08-14', vitals: { weightKg: null, temperatureC: 39.4 } },
    ]);
  });

  test('on the same day keeps the morning’s fever', async () => {
    const clinic = await openClinic();
    const first = await clinic.register({ givenName: 'Fatuma', ...BORN, temperatureC: '38.5' });
    const editor = await clinic.openNew();
    editor.type(formText({ givenName: 'Fatuma', ...BORN, temperatureC: '', visitTypeCode: '' }));
    editor.link((await editor.findMatches())[0]);
    expect(editor.view().text.temperatureC).toBe('');
    expect((await clinic.app.forms.linkedPerson(editor.target, first)).readings).toMatchObject([
      { temperatureC: 38.5 },
    ]);
    editor.type(VISIT);
    await editor.save('submit');
    expect(await exported(clinic)).toMatchObject([
      { personId: null, vitals: { temperatureC: 38.5 } },
      { personId: first, vitals: { temperatureC: 36.9 } },
    ]);
  });

  test('about last week’s half-typed draft at another site keeps the typed date, here and today', async () => {
    const clinic = await openClinic();
    const draft = await clinic.register({ estimatedAgeYears: '', birthDay: '14' }, 'draft');
    clinic.device.time += 7 * DAY;
    clinic.siteId = 'S3';
    const { patient } = await (await typeAndLink(clinic, formText(BORN), draft)).save('submit');
    const now = timestamp(clinic.device.time);
    expect(patient).toMatchObject({ siteId: 'S3', createdAt: now, vitals: { takenAt: now } });
    expect(patient.details.dateOfBirth).toBe('1992-08-14');
  });

  test.each([
    ['blanks', {}, { ...JOSEPH, givenName: 'Josef' }],
    ['the rest of a date that agrees', { birthDay: '2' }, { birthMonth: '5', birthYear: '1981' }],
    ['no part of a date that differs', { birthDay: '3' }, { birthDay: '3', birthMonth: '', birthYear: '' }],
    ['no date beside an estimate', { estimatedAgeYears: '45' }, { birthYear: '', estimatedAgeYears: '45' }],
    ['no number under another ID type', { idDocTypeCode: 'PASSPORT' }, { idDocNumber: '' }],
    ['no village beside an unlisted one', { notes: 'Village: Far Example' }, { villageCode: '' }],
    ['nothing over a phone that is spaced otherwise', { phone: '0700 000 001' }, { phone: '0700 000 001' }],
  ])('fills in %s', async (_, typed, expected) => {
    const clinic = await openClinic();
    const editor = await typeAndLink(clinic, { givenName: 'Josef', ...typed }, await clinic.register(JOSEPH));
    expect(editor.view().text).toMatchObject({ ...expected, temperatureC: '', visitTypeCode: '' });
  });

  test('offers each earlier value that differs, and then the typed one that it replaced', async () => {
    const clinic = await openClinic();
    const joseph = await clinic.register(JOSEPH);
    const earlier = lentBy(await clinic.record(joseph), TODAY);
    const form = (await typeAndLink(clinic, { ...JOSEF, phone: '0700 000 001' }, joseph)).view();
    const offers = (of) => IDENTITY_PARTS.map((part) => [part[0], otherValue(of, earlier, part, TODAY)?.from]);
    const offered = (of) => Object.fromEntries(offers(of).filter(([, from]) => from));
    expect(offered(form)).toEqual({ givenName: 'earlier', birthDay: 'earlier' });
    const age = IDENTITY_PARTS.find((part) => part.includes('birthDay'));
    const taken = borrow(form, earlier, age);
    expect(taken.text).toMatchObject({ birthYear: '1981', estimatedAgeYears: '' });
    expect(offered(taken)).toEqual({ givenName: 'earlier', birthDay: 'typed' });
    expect(giveBack(taken, age).text).toEqual(form.text);
  });
});

describe('"Not the same"', () => {
  test.each(INTERRUPTIONS)('leaves Josef as typed, with nothing of Joseph’s, %s', async (_, interrupt) => {
    const clinic = await openClinic();
    const joseph = await clinic.register(JOSEPH);
    await clinic.sync();
    const linked = await typeAndLink(clinic, JOSEF, joseph);
    linked.set(borrow(linked.view(), lentBy(await clinic.record(joseph), TODAY), IDENTITY_PARTS.flat()));
    expect(linked.view().text).toMatchObject(JOSEPH);
    const editor = await interrupt(clinic, linked);
    editor.unlink();
    expect(editor.view()).toMatchObject({ text: JOSEF, personId: null });
    expect((await editor.save('submit')).kind).toBe('saved');
    expect((await exported(clinic))[1]).toMatchObject({ givenName: 'Josef', dateOfBirth: null, idDocNumber: null });
  });

  test.each(INTERRUPTIONS)(
    'after "New visit" leaves only the visit, and can be taken back, %s',
    async (_, interrupt) => {
      const clinic = await openClinic();
      const joseph = await clinic.register({ ...JOSEPH, villageCode: '', notes: 'Cough\nVillage: Far Example' });
      const visit = await newVisit(clinic, joseph);
      visit.type({ ...VISIT, notes: `${visit.view().text.notes}\nWell` });
      const editor = await interrupt(clinic, visit);
      expect(editor.view().text.notes).toBe('Village: Far Example\nWell');
      editor.unlink();
      expect(editor.view().text).toEqual({ ...BLANK_FORM, ...VISIT, notes: 'Well' });
      editor.link((await editor.findMatchesAgain())[0]);
      expect(editor.view()).toMatchObject({ personId: joseph, text: { givenName: 'Joseph', phone: JOSEPH.phone } });
    },
  );

  test('keeps a borrowed value that staff changed or typed again, but not one that they only touched', async () => {
    const clinic = await openClinic();
    const editor = await newVisit(clinic, await clinic.register(JOSEPH));
    for (const givenName of ['Josep', 'Jose', 'Josef']) editor.type({ givenName });
    for (const familyName of ['E', 'Example']) editor.type({ familyName });
    for (const phone of ['07000000012', JOSEPH.phone]) editor.type({ phone });
    editor.unlink();
    expect(editor.view().text).toEqual({ ...BLANK_FORM, givenName: 'Josef', familyName: 'Example' });
  });

  test('and a corrected name leave the other woman’s follow-up alone', async () => {
    const clinic = await openClinic();
    const followUp = await submitVisit(clinic, await clinic.register(BORN));
    const editor = await typeAndLink(clinic, formText({ givenName: 'Amena', ...BORN }), followUp.localId);
    editor.unlink();
    editor.type({ givenName: 'Ameena' });
    expect((await editor.save('submit')).kind).toBe('saved');
    expect(await clinic.record(followUp.localId)).toEqual(followUp);
  });

  test.each(INTERRUPTIONS)('has the check apply again, for everyone else, %s', async (_, interrupt) => {
    const clinic = await openClinic();
    const [one, other] = [await clinic.register(BORN), await clinic.register(BORN)];
    await submitVisit(clinic, one);
    const unlinked = await interrupt(clinic, await typeAndLink(clinic, formText(BORN), one));
    expect(await unlinked.findMatches()).toEqual([]);
    unlinked.unlink();
    const editor = await afterKill(clinic, unlinked);
    expect(await editor.save('submit')).toMatchObject({ kind: 'possible_duplicate', matches: [{ localId: other }] });
  });

  test('takes along the visits that were linked through this one', async () => {
    const clinic = await openClinic();
    const joseph = await clinic.register(JOSEPH);
    const editor = await afterSave('submit')(clinic, await typeAndLink(clinic, JOSEF, joseph));
    const later = await submitVisit(clinic, editor.target.localId);
    editor.unlink();
    await editor.save('submit');
    expect(await otherVisits(clinic, later.localId)).toEqual([editor.target.localId]);
    expect((await exported(clinic)).map(({ personId }) => personId)).toEqual([null, null, editor.target.localId]);
  });
});

describe('a person is all the records that links join', () => {
  const peopleAtTheOffice = async (clinic) =>
    new Set((await exported(clinic)).map(({ localId, personId }) => personId ?? localId)).size;

  test('links that run in a ring still give one person', () => {
    const links = new Map(Object.entries({ d: 'c', c: 'b', b: 'c' }));
    expect(['b', 'c', 'd', 'e'].map((id) => personOf(id, links))).toEqual(['b', 'b', 'b', 'e']);
  });

  test('through a chain, when a corrected first visit proves to be someone already known', async () => {
    const clinic = await openClinic();
    const c = await clinic.register(BORN);
    const a = await clinic.register({ ...BORN, birthYear: '1952' });
    const b = (await submitVisit(clinic, a)).localId;
    const editor = await clinic.openEdit(a);
    editor.type({ birthYear: '1992' });
    const { matches } = await editor.save('submit');
    expect(matches).toMatchObject([{ localId: c }]);
    editor.link(matches[0]);
    await editor.save('submit');
    expect([await otherVisits(clinic, b), await otherVisits(clinic, c)]).toEqual([
      [c, a],
      [a, b],
    ]);
    expect(await peopleAtTheOffice(clinic)).toBe(1);
  });

  test('through a first visit that is deleted', async () => {
    const clinic = await openClinic();
    const first = await clinic.register(BORN);
    const [second, third] = [await submitVisit(clinic, first), await submitVisit(clinic, first)];
    await clinic.app.records.remove(clinic.viewer, first);
    expect(await otherVisits(clinic, third.localId)).toEqual([second.localId]);
    expect(await peopleAtTheOffice(clinic)).toBe(1);
  });

  test('past a draft that is never finished', async () => {
    const clinic = await openClinic();
    await (await newVisit(clinic, await clinic.register(BORN))).save('draft');
    const editor = await clinic.openNew();
    editor.type(formText(BORN));
    editor.link((await editor.findMatches())[0]);
    await editor.save('submit');
    expect(await peopleAtTheOffice(clinic)).toBe(1);
  });

  test('through a draft that is deleted after the visits on both sides of it were uploaded', async () => {
    const clinic = await openClinic();
    const first = await clinic.register(BORN);
    const draft = (await (await newVisit(clinic, first)).save('draft')).patient.localId;
    const last = await submitVisit(clinic, draft);
    await clinic.sync();
    await clinic.app.records.remove(clinic.viewer, draft);
    expect(await otherVisits(clinic, first)).toEqual([last.localId]);
    expect(await peopleAtTheOffice(clinic)).toBe(1);
  });
});

describe('an estimated age grows from the first estimate', () => {
  async function visitsEvery(days, count, first, visit = {}) {
    const clinic = await openClinic();
    const visits = [await clinic.record(await clinic.register(first))];
    while (visits.length <= count) {
      clinic.device.time += days * DAY;
      visits.push(await submitVisit(clinic, visits.at(-1).localId, visit));
    }
    return { clinic, visits };
  }

  test('for a baby who comes every 28 days, whose 55 breaths are flagged at 4 months', async () => {
    const { clinic, visits } = await visitsEvery(28, 4, { estimatedAgeYears: '0', estimatedAgeMonths: '1' });
    expect(visits.map(({ details }) => details.estimatedAgeMonths)).toEqual([1, 1, 2, 3, 4]);
    const editor = await newVisit(clinic, visits.at(-1).localId);
    editor.type({ respRate: '55' });
    expect(editor.view().flags.respRate.level).toBe('high');
  });

  test('for a boy who comes every 9 months', async () => {
    const { visits } = await visitsEvery(274, 4, { estimatedAgeYears: '3' });
    expect(visits.map(({ details }) => details.estimatedAgeYears)).toEqual([3, 3, 4, 5, 6]);
  });

  test('through an edit, and the deletion of the first visit', async () => {
    const { clinic, visits } = await visitsEvery(274, 1, { estimatedAgeYears: '3' });
    await clinic.app.records.remove(clinic.viewer, visits[0].localId);
    await clinic.edit(visits[1].localId, { pulseBpm: '90' });
    expect((await clinic.record(visits[1].localId)).birth).toEqual(visits[0].birth);
  });

  test('but a typed age stays, and grows from its own day', async () => {
    const { clinic, visits } = await visitsEvery(274, 1, { estimatedAgeYears: '3' }, { estimatedAgeYears: '6' });
    expect(visits[1].details.estimatedAgeYears).toBe(6);
    expect(lentBy(visits[1], localDate(clinic.device.time + 366 * DAY)).estimatedAgeYears).toBe('7');
  });
});

test('"Same household" passes on a village that is kept in the notes, and no other note', async () => {
  const clinic = await openClinic();
  const mother = await clinic.record(await clinic.register({ notes: 'Cough\nVillage: Far Example' }));
  expect(householdOf(mother).notes).toBe('Village: Far Example');
});
