import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';

import { scratchFolder } from '../server/harness';
import { Device } from '../support/device';
import { openDeviceCopy } from '../support/deviceDatabase';
import { apiOver } from '../support/link';
import { frozenFile, frozenJson } from './frozen';
import { frozenServer } from './frozenServer';

const { time, keystore, preferences, shown } = frozenJson('device.json');
const registrar = shown.users[1];

async function upgradedDevice() {
  const file = path.join(scratchFolder(), 'patients.db');
  const device = new Device(openDeviceCopy(frozenFile('device.db'), file));
  onTestFinished(() => void device.database.close());
  device.time = time;
  device.secrets.set('token', keystore.token);
  for (const [key, value] of Object.entries(preferences)) device.preferences.set(key, value);
  const server = await frozenServer('SQLite');
  return { device, server, app: await device.launch(apiOver((request) => request.deliver(), server)) };
}

const named = (name) => registrar.records.find(({ patient }) => patient.details.givenName === name).patient;

test('every record, history, recovered form and setting is as the release showed it', async () => {
  const { app } = await upgradedDevice();
  for (const { viewer, siteId, records, unsaved } of shown.users) {
    const rows = await app.records.page(viewer, { search: '', status: null });
    const opened = await Promise.all(rows.map(({ localId }) => app.records.open(viewer, localId)));
    // The launch itself makes the event that ends the interrupted upload, so its id is new.
    expect(opened).toMatchObject(
      records.map(({ patient, history }) => ({ patient, history: history.map(({ id: _id, ...event }) => event) })),
    );
    expect(await app.forms.unsaved(viewer)).toMatchObject(unsaved);
    expect((await app.settings.site(viewer.userId)).id).toBe(siteId);
  }
  const { userId, email, role, deviceId, lastOnlineAuthAt } = shown.session;
  expect(await app.sessions.current()).toMatchObject({ userId, email, role, deviceId, lastOnlineAuthAt });
  expect(await app.settings.wifiOnly()).toBe(true);
});

test('so are the counts, the log and the lists', async () => {
  const { app } = await upgradedDevice();
  const { counts, held, withdrawals, master } = shown;
  expect(await app.syncStatus()).toMatchObject({ counts, held, withdrawals, master });
  expect(await app.uploadLog()).toMatchObject(shown.log);
  expect((await app.lists.siteOptions('')).items).toMatchObject(shown.sites);
  expect((await app.forms.recentItems(registrar.viewer.userId, 'village')).map(({ code }) => code)).toEqual(
    registrar.recentVillages,
  );
  expect((await app.lists.options('village', 'oke example')).items).toMatchObject([{ code: '007' }]);
  for (const item of shown.items) expect(await app.lists.item(item.listType, item.code)).toMatchObject(item);
});

test('its records are found by search', async () => {
  const { app } = await upgradedDevice();
  const found = async (search) =>
    (await app.records.page(registrar.viewer, { search, status: null })).map(({ localId }) => localId);
  expect(await found("ng'example")).toEqual([named('Amina').localId]);
  expect(await found('0700000002')).toEqual([named('Chipo').localId]);
});

test('a draft and recovered typing from before a field existed open with that field blank', async () => {
  const { app } = await upgradedDevice();
  const draft = named('Ruma2');
  expect(draft.draftText).not.toHaveProperty('estimatedAgeMonths');
  const editor = await app.forms.open(registrar.viewer, { kind: 'edit', localId: draft.localId });
  expect(editor.opening).toEqual({ ...BLANK_FORM, ...draft.draftText });
  for (const { localId, text } of registrar.unsaved) {
    const resumed = await app.forms.open(registrar.viewer, { kind: 'resume', localId });
    expect(resumed.opening).toEqual({ ...BLANK_FORM, ...text });
  }
});

test('with its old token it sends its queue and its withdrawal to the upgraded server', async () => {
  const { app, server } = await upgradedDevice();
  const edit = await app.forms.open(registrar.viewer, { kind: 'resume', localId: named('Dalia').localId });
  expect(await edit.save('submit')).toMatchObject({ kind: 'saved' });
  expect(await app.uploader.run('manual')).toMatchObject({ uploaded: 4, failed: 0 });
  const stored = await server.exportPatients();
  expect(stored.map(({ givenName }) => givenName).sort()).toEqual([
    'Amina',
    'Baraka',
    'Chipo',
    'Dalia',
    'Femi',
    'محمد',
    'सुनीता',
  ]);
  expect(stored.find(({ givenName }) => givenName === 'Dalia').vitals.weightKg).toBe(64);
});
