import { describe, expect, onTestFinished, test } from 'vitest';

import { PASSWORD } from '../support/accounts';
import { openClinic } from '../support/clinic';
import { json } from '../support/link';
import { inventPlaces, placesCsv } from '../support/places';
import { startInProcessServer } from '../support/server';

const VILLAGES = placesCsv('village', inventPlaces(2500));
const village = (code, label, active = 'yes') => `list,code,label,active\nvillage,${code},${label},${active}`;

const item = (clinic, code) => clinic.app.lists.item('village', code);

/** Lets one page through, and then the server fails. */
async function pullOnePage(clinic, scope) {
  let pages = 0;
  clinic.faults.set('/master', async ({ deliver }) => (pages++ === 0 ? deliver() : json(500, {})));
  expect(await clinic.app.masterSync.pull(scope)).toBe(false);
  clinic.faults.delete('/master');
  clinic.requests.length = 0;
}

/** From now on the pulls reach another copy of the demo's registry, as after a restore, with `changes` made since. */
async function restore(clinic, changes) {
  const restored = await startInProcessServer();
  onTestFinished(restored.close);
  const payload = { email: clinic.viewer.email, password: PASSWORD };
  const { token } = (await restored.app.inject({ method: 'POST', url: '/auth/login', payload })).json();
  await restored.importMaster(changes);
  clinic.faults.set('/master', async ({ url }) => {
    const { statusCode, body } = await restored.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
    return { status: statusCode, body };
  });
}

test('pages outlive a restart, show their progress, and change the lists only with the last', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster(VILLAGES);
  await pullOnePage(clinic, 'changes');
  await clinic.relaunch();
  const seen = [];
  clinic.faults.set('/master', async ({ deliver }) => {
    const { progress, version } = await clinic.app.masterSync.state();
    seen.push([progress, version, await item(clinic, 'P0')]);
    return deliver();
  });
  expect(await clinic.app.masterSync.pull('changes')).toBe(true);
  expect(seen).toEqual([
    [0.4, 1, null],
    [0.8, 1, null],
  ]);
  expect(await clinic.app.masterSync.state()).toMatchObject({ progress: null, version: 2 });
  expect([await item(clinic, 'P0'), await item(clinic, 'V1')]).toMatchObject([{ active: true }, { active: true }]);
});

test('a phone that pulled the lists before it knew of labels gets them after its upgrade', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster('list,code,label,label_fr\nvillage,N1,Newtown,Villeneuve');
  const { token } = await clinic.app.sessions.credentials();
  clinic.faults.set('/master', async ({ url }) => {
    const asReleased = { url: url.replace('&labels=true', ''), headers: { authorization: `Bearer ${token}` } };
    return json(200, (await clinic.server.app.inject(asReleased)).json());
  });
  await clinic.app.masterSync.pull('everything');
  expect(await item(clinic, 'N1')).toMatchObject({ label: 'Newtown', labels: null });

  clinic.faults.delete('/master');
  await clinic.app.masterSync.pull('changes');
  expect(await item(clinic, 'N1')).toMatchObject({ labels: { fr: 'Villeneuve' } });
});

test('lists that change between pages arrive as they stood at the last', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster(VILLAGES);
  await pullOnePage(clinic, 'everything');
  await clinic.server.importMaster(
    `${village('P0', 'Sent already', 'no')}\nvillage,P999,Not yet sent,\nvillage,A_1,New,`,
  );
  expect(await clinic.app.masterSync.pull('everything')).toBe(true);
  expect(clinic.sent('/master')).toHaveLength(2);
  expect(await Promise.all(['P0', 'P999', 'A_1'].map((code) => item(clinic, code)))).toMatchObject([
    { label: 'Sent already', active: false },
    { label: 'Not yet sent', active: true },
    { label: 'New', active: true },
  ]);
});

test('a restored server with an equal version is pulled whole, and what it lacks is retired', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster(`${village('V41', 'Lost')}\nsite,S9,Lost,yes\nvillage,V12,Renamed,no`);
  await clinic.app.masterSync.pull('changes');
  await restore(clinic, village('V42', 'Since'));
  await clinic.app.masterSync.pull('changes');
  expect((await clinic.app.masterSync.state()).version).toBe(2);
  expect(await Promise.all(['V41', 'V12', 'V42'].map((code) => item(clinic, code)))).toMatchObject([
    { label: 'Lost', active: false },
    { label: 'Cedar Crossing', active: true },
    { label: 'Since', active: true },
  ]);
  expect(await clinic.app.lists.site('S9')).toMatchObject({ name: 'Lost', active: false });
});

test('pages from before a restore are dropped', async () => {
  const clinic = await openClinic();
  await clinic.server.importMaster(VILLAGES);
  await pullOnePage(clinic, 'changes');
  await restore(clinic, village('V42', 'Since'));
  expect(await clinic.app.masterSync.pull('changes')).toBe(true);
  expect([await item(clinic, 'P0'), await item(clinic, 'V42')]).toMatchObject([null, { active: true }]);
});

test('the wish for everything outlives a failed pull and a restart', async () => {
  const clinic = await openClinic();
  clinic.faults.set('/master', async () => null);
  expect(await clinic.app.masterSync.pull('everything')).toBe(false);
  clinic.faults.clear();
  await clinic.relaunch();
  await clinic.app.masterSync.pull('changes');
  expect(clinic.sent('/master').at(-1).url).toBe('/master?limit=1000&labels=true');
});

test('a server whose pages never end is given up', async () => {
  const clinic = await openClinic();
  const page = { cursor: 'same', remaining: 1, fromStart: false };
  clinic.faults.set('/master', async () => json(200, { version: 1, sites: [], items: [], page }));
  expect(await clinic.app.masterSync.pull('changes')).toBe(false);
  expect(clinic.sent('/master').length).toBeLessThan(10);
});

describe('on a backend without pages', () => {
  async function pullWithoutPages(clinic, change = (reply) => reply) {
    clinic.faults.set('/master', async ({ url }) => {
      const spec = url.replace(/&?(limit|cursor)=[^&]*/g, '');
      const headers = { authorization: `Bearer ${(await clinic.app.sessions.credentials()).token}` };
      return json(200, change((await clinic.server.app.inject({ url: spec, headers })).json()));
    });
    expect(await clinic.app.masterSync.pull('changes')).toBe(true);
  }

  test('changes come by `since`, and the regions once our server takes its place', async () => {
    const clinic = await openClinic();
    await pullWithoutPages(clinic);
    await clinic.server.importMaster('list,code,label,region\nvillage,V41,Rampur,South');
    clinic.requests.length = 0;
    await pullWithoutPages(clinic);
    expect(clinic.sent('/master')).toMatchObject([{ url: expect.stringContaining('since=') }]);
    expect([await item(clinic, 'V1'), await item(clinic, 'V41')]).toMatchObject([{ active: true }, { region: '' }]);
    clinic.faults.clear();
    await clinic.app.masterSync.pull('changes');
    expect(await item(clinic, 'V41')).toMatchObject({ region: 'South' });
  });

  test('a lower version is pulled whole', async () => {
    const clinic = await openClinic();
    await clinic.server.importMaster(village('V41', 'Lost'));
    await pullWithoutPages(clinic);
    await pullWithoutPages(clinic, (reply) => ({
      ...reply,
      version: 1,
      items: reply.items.filter(({ code }) => code !== 'V41'),
    }));
    expect([await item(clinic, 'V1'), await item(clinic, 'V41')]).toMatchObject([{ active: true }, { active: false }]);
  });
});
