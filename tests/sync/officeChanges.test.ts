import { describe, expect, test } from 'vitest';

import { correctPatients } from '@/server/patients/correct';
import { absentRecord, erasePatients } from '@/server/patients/erase';
import { linkPeople, undoLink, unlinkVisit } from '@/server/patients/linkDecisions';

import { ENGINES, setServerTime } from '../server/harness';
import { secretsInFiles } from '../server/secretPatient';
import { REGISTRAR } from '../support/accounts';
import { BATCH, openClinic } from '../support/clinic';
import { serverOn } from '../support/restorableServer';

const BORN_1998 = { birthDay: '5', birthMonth: '3', birthYear: '1998' };
const VISIT = { temperatureC: '38.1', visitTypeCode: 'NEW' };

const correct = ({ server }, localId, ...values) => correctPatients(server.db, [localId], values);
const erase = ({ server }, ...localIds) => erasePatients(server.db, localIds.map(absentRecord));
const opened = ({ app, viewer }, localId) => app.records.open(viewer, localId);
const found = async ({ app, viewer }, search) =>
  (await app.records.page(viewer, { search, status: null })).map(({ localId }) => localId);
const newVisit = ({ app, viewer, siteId }, of) => app.forms.open(viewer, { kind: 'return_visit', siteId, of });
const otherVisits = async (clinic, id) => (await opened(clinic, id)).otherVisits.map(({ localId }) => localId);
const tally = async ({ app, viewer }, day = '2027-01-06') =>
  (await app.records.daysWork(viewer, { day, siteId: null })).tally;

async function uploaded(clinic, text = {}) {
  const localId = await clinic.register(text);
  await clinic.sync();
  return localId;
}

async function savedVisit(clinic, of, intent = 'submit_confirmed') {
  const editor = await newVisit(clinic, of);
  editor.type(VISIT);
  return (await editor.save(intent)).patient.localId;
}

describe.each(ENGINES)('on %s', (engine) => {
  test('an erased man leaves the phone, and can have no new visit', async () => {
    const clinic = await openClinic(REGISTRAR, await serverOn(engine));
    const [man, other] = [await uploaded(clinic, { givenName: 'Musa' }), await uploaded(clinic)];
    await erase(clinic, man);
    await clinic.sync();
    expect([await opened(clinic, man), await newVisit(clinic, man)]).toEqual([null, null]);
    expect([await found(clinic, 'Musa'), await found(clinic, '')]).toEqual([[], [other]]);
    expect(await clinic.app.uploadLog()).toContainEqual(expect.objectContaining({ code: 'erased' }));
    expect(await clinic.queueState()).toBe('all_sent');
  });

  test('a corrected birth year shows on the phone, and the next visit has it', async () => {
    const clinic = await openClinic(REGISTRAR, await serverOn(engine));
    const localId = await uploaded(clinic, BORN_1998);
    await correct(clinic, localId, 'dateOfBirth=1989-03-05', 'givenName=Zuhura');
    await clinic.sync();
    await savedVisit(clinic, localId);
    await clinic.sync();

    const { patient, history } = await opened(clinic, localId);
    expect(patient).toMatchObject({ birth: { bornOn: '1989-03-05' }, upload: { status: 'uploaded' } });
    expect(history.filter(({ message }) => message === 'corrected')).toHaveLength(1);
    expect([(await found(clinic, 'Zuhura')).length, await found(clinic, 'Amina')]).toEqual([2, []]);
    expect(await clinic.server.exportPatients()).toMatchObject(Array(2).fill({ dateOfBirth: '1989-03-05' }));
  });

  test('a restore undoes an erasure and a correction only until the phone connects', async () => {
    const server = await serverOn(engine);
    const clinic = await openClinic(REGISTRAR, server);
    const [man, woman] = [await uploaded(clinic, { givenName: 'Aaformername' }), await uploaded(clinic, BORN_1998)];
    await server.backUp();
    await erase(clinic, man);
    await correct(clinic, woman, 'dateOfBirth=1989-03-05');
    await clinic.sync();
    const [{ correctedAt }] = await server.exportPatients();

    await server.restore();
    expect(await server.exportPatients()).toHaveLength(2);
    expect(await secretsInFiles(server)).toEqual(['Aaformername']);
    await clinic.app.uploader.run('automatic');
    expect(await server.exportPatients()).toMatchObject([{ localId: woman, dateOfBirth: '1989-03-05', correctedAt }]);
    expect(await secretsInFiles(server)).toEqual([]);
    expect(await clinic.queueState()).toBe('all_sent');
  });
});

describe('a check-in', () => {
  const pathsOfAPass = async (clinic) => {
    clinic.requests.length = 0;
    await clinic.sync();
    return clinic.requests.map(({ path }) => path);
  };

  test('asks only when something is new, and only about this phone’s records', async () => {
    const clinic = await openClinic();
    const other = await openClinic(REGISTRAR, clinic.server);
    const localId = await uploaded(clinic);
    await uploaded(other);
    expect(await pathsOfAPass(clinic)).toEqual(['/health']);
    await correct(clinic, localId, 'pulseBpm=70');
    expect(await pathsOfAPass(clinic)).toEqual(['/health', '/patients/hints', '/patients/changes']);
    expect(await pathsOfAPass(other)).toEqual(['/health', '/patients/hints']);
    expect([await pathsOfAPass(clinic), await pathsOfAPass(other)]).toEqual([['/health'], ['/health']]);
    clinic.actAsPlainBackend();
    expect(await pathsOfAPass(clinic)).toEqual(['/health']);
  });

  test('learns under Wi-Fi-only, and after an answer was lost', async () => {
    const clinic = await openClinic();
    const localId = await uploaded(clinic);
    await clinic.app.settings.setWifiOnly(true);
    clinic.device.setConnection({ wifi: false });
    await erase(clinic, localId);
    clinic.faults.set('/patients/changes', async ({ deliver }) => (await deliver(), null));
    await clinic.sync();
    clinic.faults.clear();
    await clinic.sync();
    expect(await opened(clinic, localId)).toBeNull();
  });

  test('notices a change that has the number of one that a restore undid', async () => {
    const clinic = await openClinic();
    const localId = await uploaded(clinic);
    const backup = clinic.server.backUp();
    await erase(clinic, clinic.device.newId());
    await clinic.sync();
    await clinic.server.restore(backup);
    await erase(clinic, localId);
    await clinic.sync();
    expect(await opened(clinic, localId)).toBeNull();
  });

  test('leaves a record that isn’t Uploaded alone, and catches up once it is', async () => {
    const clinic = await openClinic();
    await uploaded(clinic);
    clinic.loseBatchReplies();
    const [erased, corrected] = await clinic.registerMany(2);
    await clinic.sync();
    const neverSent = await clinic.register();
    await erase(clinic, erased, neverSent);
    await correct(clinic, corrected, 'pulseBpm=70');
    await clinic.edit(corrected, { weightKg: '58' });
    await clinic.app.uploader.run('automatic');
    expect((await clinic.record(corrected)).vitals).toMatchObject({ pulseBpm: null, weightKg: 58 });

    clinic.faults.clear();
    await clinic.uploadNow();
    expect([await opened(clinic, erased), await opened(clinic, neverSent)]).toEqual([null, null]);
    expect((await clinic.record(corrected)).vitals).toMatchObject({ pulseBpm: 70, weightKg: 58 });
  });
});

test('a corrected day moves the visit in the tally, and an estimated age grows from it', async () => {
  setServerTime('2027-01-06T12:00:00Z');
  const clinic = await openClinic();
  const localId = await uploaded(clinic);
  await correct(clinic, localId, 'day=2027-01-04');
  await clinic.sync();
  expect([(await tally(clinic)).visits, (await tally(clinic, '2027-01-04')).visits]).toEqual([0, 1]);
  expect((await clinic.record(localId)).birth).toEqual({ bornOn: '1997-01-04', estimated: true });
});

test('an erased man leaves drafts and open and recovered forms, and what staff typed or submitted stays', async () => {
  const clinic = await openClinic();
  const man = await uploaded(clinic, { givenName: 'Musa', phone: '0700000001' });
  const draft = await savedVisit(clinic, man, 'draft');
  const submitted = await savedVisit(clinic, man);
  const killed = await newVisit(clinic, man);
  killed.type(VISIT);
  await killed.flush();
  await clinic.relaunch();
  const [open, untouched, edit] = [
    await newVisit(clinic, man),
    await newVisit(clinic, man),
    await clinic.openEdit(submitted),
  ];
  open.type({ ...VISIT, phone: '0700000002' });
  const [asking, match] = [await clinic.openNew(), { localId: man, patient: await clinic.record(man) }];

  await erase(clinic, man);
  await clinic.sync();
  const left = { ...VISIT, givenName: '', familyName: '', estimatedAgeYears: '', phone: '' };
  expect(open.view().text).toMatchObject({ ...left, phone: '0700000002' });
  expect(await clinic.app.forms.unsaved(clinic.viewer)).toMatchObject([{ state: 'resumable', text: left }]);
  expect((await clinic.record(draft)).draftText).toMatchObject(left);
  expect([untouched.view().text.givenName, untouched.hasChanges()]).toEqual(['', false]);
  asking.link(match);
  expect(asking.view().text.givenName).toBe('');
  expect([edit.view().text.givenName, await found(clinic, 'Musa')]).toEqual(['Musa', [submitted]]);
  await Promise.all([open.discard(), asking.discard(), untouched.discard()]);
});

describe('the office’s links', () => {
  test('join visits through another phone’s record, and can be taken back', async () => {
    const clinic = await openClinic();
    const elsewhere = await uploaded(await openClinic(REGISTRAR, clinic.server));
    clinic.device.time += 1000;
    const [one, two] = [await uploaded(clinic), await uploaded(clinic)];
    for (const localId of [one, two]) await linkPeople(clinic.server.db, localId, elsewhere);
    await clinic.sync();
    const three = await savedVisit(clinic, two);
    expect(await otherVisits(clinic, one)).toEqual([two, three]);
    expect(await tally(clinic)).toMatchObject({ people: 1, visits: 3 });
    expect(clinic.device.database.serialize().includes(elsewhere)).toBe(false);

    await undoLink(clinic.server.db, two, elsewhere);
    await clinic.sync();
    expect([await otherVisits(clinic, one), await otherVisits(clinic, two)]).toEqual([[], [three]]);
  });

  test('part a visit that staff had linked, until a restore undoes that', async () => {
    const clinic = await openClinic();
    const mariam = await uploaded(clinic);
    const isatu = await savedVisit(clinic, mariam);
    const later = await savedVisit(clinic, isatu);
    await clinic.sync();
    const backup = clinic.server.backUp();
    await unlinkVisit(clinic.server.db, isatu);
    await clinic.sync();
    expect(await opened(clinic, isatu)).toMatchObject({ otherVisits: [], linkedId: null });
    expect(await otherVisits(clinic, mariam)).toEqual([later]);

    await clinic.server.restore(backup);
    await clinic.sync();
    expect(await otherVisits(clinic, mariam)).toEqual([isatu, later]);
  });

  test('keep a person whole whose first visit is a draft, and whose second is erased', async () => {
    const clinic = await openClinic();
    const backup = clinic.server.backUp();
    const draft = await clinic.register({}, 'draft');
    const second = await savedVisit(clinic, draft);
    const third = await savedVisit(clinic, second);
    await clinic.sync();
    await erase(clinic, second);
    await clinic.sync();
    expect(await otherVisits(clinic, third)).toEqual([draft]);
    await clinic.server.restore(backup);
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([{ localId: third, person: draft }]);
  });
});

describe('giving back', () => {
  test('never beats what the office corrected after the restore, even by a clock that went back', async () => {
    setServerTime('2027-01-06T12:00:00Z');
    const clinic = await openClinic();
    const localId = await uploaded(clinic);
    await correct(clinic, localId, 'weightKg=50');
    const backup = clinic.server.backUp();
    await correct(clinic, localId, 'weightKg=58', 'pulseBpm=70', 'dateOfBirth=1989-03-05', 'estimatedAgeYears=');
    await clinic.sync();
    await clinic.server.restore(backup);
    setServerTime('2027-01-06T11:55:00Z');
    await correct(clinic, localId, 'pulseBpm=72', 'estimatedAgeYears=35');
    await clinic.sync();

    const [age, vitals] = [
      { dateOfBirth: null, estimatedAgeYears: 35 },
      { weightKg: 58, pulseBpm: 72 },
    ];
    expect(await clinic.server.exportPatients()).toMatchObject([{ ...age, vitals, disputed: null }]);
    expect(await clinic.record(localId)).toMatchObject({ details: age, vitals });
  });

  test('brings back a dispute, with the value that staff typed', async () => {
    const clinic = await openClinic();
    const backup = clinic.server.backUp();
    clinic.loseBatchReplies();
    const localId = await uploaded(clinic, { pulseBpm: '29' });
    clinic.faults.clear();
    await correct(clinic, localId, 'pulseBpm=70');
    await clinic.edit(localId, { pulseBpm: '92' });
    await clinic.sync();
    await clinic.server.restore(backup);
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: 70 }, disputed: 'pulseBpm=92' }]);
  });

  test('counts as not uploaded until it is done, a full batch of linked erasures too', async () => {
    const clinic = await openClinic();
    const ids = [await clinic.register()];
    while (ids.length < 22) ids.push(await savedVisit(clinic, ids.at(-1)));
    await clinic.sync();
    const backup = clinic.server.backUp();
    await correct(clinic, ids[0], 'pulseBpm=70');
    await erase(clinic, ...ids.slice(1));
    await clinic.sync();
    await clinic.server.restore(backup);
    for (const path of [BATCH, '/patients/withdraw']) clinic.faults.set(path, async () => null);
    await clinic.sync();
    expect(await clinic.app.syncStatus()).toMatchObject({ notUploaded: 22, toResend: 22, withdrawals: 0 });
    expect(await clinic.app.sessions.signOut()).toBe(22);

    clinic.faults.clear();
    await clinic.uploadNow();
    expect(await clinic.server.db.selectFrom('patients').select('pulseBpm').execute()).toEqual([{ pulseBpm: 70 }]);
    expect(await clinic.queueState()).toBe('all_sent');
  });
});
