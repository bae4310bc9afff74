import { describe, expect, test } from 'vitest';

import { BLANK_FORM } from '@/lib/domain/form/formText';
import { MINUTE } from '@/lib/domain/time/moments';

import { PASSWORD, SECOND_REGISTRAR } from '../support/accounts';
import { frozenJson, RELEASES } from './frozen';
import { frozenDevice } from './frozenDevice';

const EVERYONE = { search: '', status: null };

function shownBy(release) {
  const { shown } = frozenJson('device.json', release);
  const registrar = shown.users.find(({ viewer }) => viewer.userId === shown.session.userId);
  const oldestFirst = registrar.records.map(({ patient }) => patient).reverse();
  const named = (name) => oldestFirst.filter(({ details }) => details.givenName === name);
  return { shown, registrar, viewer: registrar.viewer, named };
}

const idsOf = (records) => records.map(({ localId }) => localId).sort();

/** A released record, with what is meant to be different today. */
function asToday({ patient, history }) {
  const { upload, draftText, ...rest } = patient;
  const needsRepair = upload.status === 'draft' && draftText === null;
  return {
    patient: {
      ...rest,
      // A Pending record's `retryAt` was the end of its grace period.
      upload: upload.status === 'pending' ? { ...upload, retryAt: null, graceEndsAt: upload.retryAt } : upload,
      // One that needed repair had no text, and is now a draft like any other.
      ...(!needsRepair && { draftText }),
    },
    // The launch itself makes the event that ends the interrupted upload, so its id is new.
    history: history.map(({ id: _id, ...event }) => event),
  };
}

describe.each(RELEASES)('the device of release %d', (release) => {
  const { shown, registrar, viewer, named } = shownBy(release);

  test('every record, history, recovered form and setting is as the release showed it', async () => {
    const { app } = await frozenDevice(release);
    for (const { viewer, siteId, records, unsaved } of shown.users) {
      const rows = await app.records.page(viewer, EVERYONE);
      const opened = await Promise.all(rows.map(({ localId }) => app.records.open(viewer, localId)));
      expect(opened).toMatchObject(records.map(asToday));
      expect(await app.forms.unsaved(viewer)).toMatchObject(unsaved);
      expect((await app.settings.site(viewer.userId)).id).toBe(siteId);
    }
    const { userId, email, role, deviceId, lastOnlineAuthAt } = shown.session;
    expect(await app.sessions.current()).toMatchObject({ userId, email, role, deviceId, lastOnlineAuthAt });
    expect(await app.settings.wifiOnly()).toBe(true);
  });

  test('so are the counts, the log and the lists', async () => {
    const { app } = await frozenDevice(release);
    const { held, withdrawals, master, toResend = 0 } = shown;
    const { mending: inGrace = 0, ...counts } = shown.counts;
    expect(await app.syncStatus()).toMatchObject({
      counts: { ...counts, inGrace },
      held,
      withdrawals,
      toResend,
      master,
      clockWrong: false,
    });
    expect(await app.uploadLog()).toMatchObject(shown.log);
    expect((await app.lists.siteOptions('')).items).toMatchObject(shown.sites);
    expect((await app.forms.recentItems(viewer.userId, 'village')).map(({ code }) => code)).toEqual(
      registrar.recentVillages,
    );
    expect((await app.lists.options('village', 'oke example')).items).toMatchObject([{ code: '007' }]);
    for (const item of shown.items) expect(await app.lists.item(item.listType, item.code)).toMatchObject(item);
  });

  test('its records are found by search', async () => {
    const { app } = await frozenDevice(release);
    const found = async (search) => idsOf(await app.records.page(viewer, { search, status: null }));
    expect(await found("ng'example")).toEqual(idsOf(named('Amina')));
    expect(await found('0700000002')).toEqual(idsOf([...named('Chipo'), ...named('Chipoh')]));
  });

  test('a draft and recovered typing open as typed, with any later field blank', async () => {
    const { app } = await frozenDevice(release);
    const [draft] = named('Ruma2');
    const editor = await app.forms.open(viewer, { kind: 'edit', localId: draft.localId });
    expect(editor.view().text).toEqual({ ...BLANK_FORM, ...draft.draftText });
    for (const { localId, text } of registrar.unsaved) {
      const resumed = await app.forms.open(viewer, { kind: 'resume', localId });
      expect(resumed.view().text).toEqual({ ...BLANK_FORM, ...text });
    }
  });

  test('with its old token it sends the upgraded server all that it owes', async () => {
    const { app, server } = await frozenDevice(release);
    const edited = registrar.unsaved.find(({ text }) => text.weightKg === '64');
    const edit = await app.forms.open(viewer, { kind: 'resume', localId: edited.localId });
    expect(await edit.save('submit')).toMatchObject({ kind: 'saved' });
    expect(await app.uploader.run('manual')).toMatchObject({ failed: 0 });
    expect(await app.syncStatus()).toMatchObject({ queued: 0, withdrawals: 0, toResend: 0 });

    const erased = idsOf(server.shown.erasures ?? []);
    const submitted = shown.users
      .flatMap(({ records }) => records.map(({ patient }) => patient))
      .filter(({ localId, upload }) => upload.status !== 'draft' && !erased.includes(localId));
    const stored = await server.exportPatients();
    expect(idsOf(stored)).toEqual(idsOf(submitted));
    expect(stored.find(({ localId }) => localId === edited.localId).vitals.weightKg).toBe(64);
  });
});

describe('what release 2 added to the device', () => {
  const { shown, registrar, viewer, named } = shownBy(2);

  test('a linked draft and linked recovered typing are still linked', async () => {
    const { app } = await frozenDevice(2);
    const draft = named('Chipo').at(-1);
    const typing = registrar.unsaved.find(({ text }) => text.givenName === 'Amina');
    const editor = await app.forms.open(viewer, { kind: 'edit', localId: draft.localId });
    const resumed = await app.forms.open(viewer, { kind: 'resume', localId: typing.localId });
    expect([editor.view().personId, resumed.view().personId]).toEqual([
      named('Chipo')[0].localId,
      named('Amina')[0].localId,
    ]);
  });

  test('every record keeps the other visits that it showed', async () => {
    const { app } = await frozenDevice(2);
    for (const { patient, otherVisits } of registrar.records) {
      const opened = await app.records.open(viewer, patient.localId);
      expect(idsOf(opened.otherVisits)).toEqual(expect.arrayContaining(idsOf(otherVisits)));
    }
  });

  test('the end of a chain, which showed only the visit before it, shows them all', async () => {
    const { app } = await frozenDevice(2);
    const { otherVisits } = await app.records.open(viewer, named('Chipoh')[0].localId);
    expect(idsOf(otherVisits)).toEqual(idsOf(named('Chipo')));
  });

  test('a loss that nobody had noted is still told, now as a count', async () => {
    const { app } = await frozenDevice(2);
    expect(registrar.damage.lost).toMatchObject([{ uploaded: true }]);
    expect(await app.damage.losses()).toMatchObject({ uploaded: 1, unsent: 0 });
  });

  test('a record that needed repair is a draft with the values that were left, and uploads once it is whole', async () => {
    const { app, server } = await frozenDevice(2);
    const [{ localId }] = registrar.damage.toRepair;
    const editor = await app.forms.open(viewer, { kind: 'edit', localId });
    expect(editor.view().text).toMatchObject({ givenName: 'Lulu', notes: 'Came with her sister.', pulseBpm: '' });
    editor.type({ pulseBpm: '66' });
    expect(await editor.save('submit')).toMatchObject({ kind: 'saved' });
    await app.uploader.run('manual');
    expect(await server.exportPatients()).toContainEqual(expect.objectContaining({ localId, givenName: 'Lulu' }));
  });

  test('a record in its grace period goes when that ends, and no sooner', async () => {
    const { app, device } = await frozenDevice(2);
    const [{ localId, upload }] = named('Omar');
    async function statusAfterPassAt(time) {
      device.time = time;
      await app.uploader.run('automatic');
      return (await app.records.open(viewer, localId)).patient.upload.status;
    }
    expect(await statusAfterPassAt(upload.retryAt - 1)).toBe('pending');
    expect(await statusAfterPassAt(upload.retryAt)).toBe('uploaded');
  });

  test('its reading of the server’s clock still shows up a clock that is set back', async () => {
    const { app, device, store } = await frozenDevice(2);
    expect(await store.read(({ values }) => values.get('clockReading'))).toEqual({
      serverTime: expect.any(Number),
      deviceTime: expect.any(Number),
    });
    device.time -= 30 * MINUTE;
    expect((await app.syncStatus()).clockWrong).toBe(true);
  });

  test('both known accounts sign in with no signal, and only with their passwords', async () => {
    const { app, device } = await frozenDevice(2);
    device.setConnection({ connected: false });
    expect(await app.sessions.offlineEmails()).toEqual(shown.offlineEmails);
    expect(await app.sessions.signIn(SECOND_REGISTRAR, 'not-the-password')).toMatchObject({ code: 'unauthorized' });
    for (const email of shown.offlineEmails) {
      expect(await app.sessions.signIn(email, PASSWORD)).toBeNull();
      expect(await app.sessions.current()).toMatchObject({ email });
    }
  });
});
