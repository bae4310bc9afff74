import { expect, test } from 'vitest';

import { identityTextOf, personIdOf } from '@/lib/domain/people/returnVisit';
import { DAY } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { formText } from '../support/device';

const HALIMA = { givenName: 'Halima', familyName: 'Abdi', birthDay: '1', birthMonth: '3', birthYear: '1988' };
const NO_VISIT = { temperatureC: '', visitTypeCode: '' };

async function typeAgain(clinic, changes) {
  const editor = await clinic.openNew();
  editor.type(formText({ ...HALIMA, givenName: 'Halimah', ...NO_VISIT, ...changes }));
  await editor.flush();
  const [match] = await editor.findMatches();
  return { editor, match: match.patient };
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

test.each(['draft', 'submit'])(
  '"Same person" opens today’s unsent match (%s), with what was typed added',
  async (intent) => {
    const clinic = await openClinic();
    const localId = await clinic.register({ ...HALIMA, villageCode: 'V3' }, intent);
    const { editor, match } = await typeAgain(clinic, { phone: '0700000001', pulseBpm: '70' });
    const next = await clinic.app.forms.samePerson(editor, match);
    expect(next.target.localId).toBe(localId);
    await clinic.relaunch();
    expect(await clinic.app.forms.unsaved(clinic.viewer)).toMatchObject([
      {
        localId,
        text: { givenName: 'Halima', villageCode: 'V3', temperatureC: '37.2', phone: '0700000001', pulseBpm: '70' },
      },
    ]);
  },
);

test.each([
  ['was uploaded', (clinic) => clinic.sync(), {}],
  ['is yesterday’s', (clinic) => (clinic.device.time += DAY), {}],
  ['has another reading than the one typed', () => undefined, { temperatureC: '39' }],
])('if the match %s, the form goes on as a new visit', async (_, meanwhile, typed) => {
  const clinic = await openClinic();
  const first = await clinic.register({ ...HALIMA, phone: '0700000001', villageCode: 'V3' });
  await meanwhile(clinic);
  const { editor, match } = await typeAgain(clinic, { phone: '0700000002', ...typed });
  expect(await clinic.app.forms.samePerson(editor, match)).toBe(editor);
  editor.type({ temperatureC: '39', visitTypeCode: 'FOLLOW_UP' });
  const { localId } = (await editor.save('submit')).patient;
  await clinic.sync();
  expect(await clinic.server.exportPatients()).toMatchObject([
    { localId: first, personId: null, phone: '0700000001', vitals: { temperatureC: 37.2 } },
    { localId, personId: first, givenName: 'Halima', villageCode: 'V3', phone: '0700000002' },
  ]);
  expect((await clinic.app.records.open(clinic.viewer, first)).otherVisits).toMatchObject([{ localId }]);
});

test('a match that uploads while the question is open becomes a new visit', async () => {
  const clinic = await openClinic();
  const first = await clinic.register(HALIMA);
  const { editor, match } = await typeAgain(clinic, {});
  await clinic.sync();
  expect((await clinic.app.forms.samePerson(editor, match)).view().personId).toBe(first);
});

test('a third visit names the first record, and an estimate has aged by then', async () => {
  const clinic = await openClinic();
  const first = await clinic.record(await clinic.register({ estimatedAgeYears: '0', estimatedAgeMonths: '11' }));
  expect(personIdOf({ localId: 'second', personId: first.localId })).toBe(first.localId);
  expect(identityTextOf(first, '2027-03-06')).toMatchObject({ estimatedAgeYears: '1', estimatedAgeMonths: '1' });
  expect(identityTextOf(first, '2029-01-06')).toMatchObject({ estimatedAgeYears: '2', estimatedAgeMonths: '' });
});
