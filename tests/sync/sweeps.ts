import { expect } from 'vitest';

import { openClinic, type Clinic } from '../support/clinic';

// Each of these tries one fault at many points. The quick tests take long strides, and the slow ones every point.

/** Opens an editor at a statement of a pass. The edit must reach the server, or not be allowed. */
export async function editDuringPass(stride: number) {
  const allowed = new Set<boolean>();
  for (let editAt = 0, statements = 1; editAt < statements; editAt += stride) {
    const clinic = await openClinic();
    const localId = await clinic.register({ pulseBpm: '72' });
    let count = 0;
    let opening: ReturnType<Clinic['openEdit']> | undefined;
    clinic.beforeStatement = () => void (count++ === editAt && (opening = clinic.openEdit(localId)));
    await clinic.sync();
    statements = count;
    const editor = await opening;
    editor?.type({ ...editor.opening, pulseBpm: '92' });
    expect((await editor?.save('submit'))?.kind).toBe(editor ? 'saved' : undefined);
    await clinic.sync();
    expect(await clinic.server.exportPatients()).toMatchObject([{ vitals: { pulseBpm: editor ? 92 : 72 } }]);
    allowed.add(Boolean(editor));
  }
  expect(allowed.size).toBe(2);
}

export const LIST_CHANGES =
  'list,code,label,active\nvillage,V12,Cedar Crossing,no\nvillage,V41,Willow Ford,yes\nsite,S9,New Site,yes';

export async function listsOn({ app }: Clinic) {
  const { version, lastPulledAt } = await app.masterSync.state();
  return {
    version,
    lastPulledAt,
    sites: (await app.lists.siteOptions('')).items,
    villages: (await app.lists.options('village', '')).items,
  };
}

/** Cuts a pull's reply off at a byte. The old lists must stay, and registration go on. */
export async function cutOffPull(stride: number) {
  const clinic = await openClinic();
  const before = await listsOn(clinic);
  await clinic.server.importMaster(LIST_CHANGES);
  let length = Infinity;
  for (let cut = 0; cut < length; cut += stride) {
    clinic.faults.set('/master', async ({ deliver }) => {
      const reply = await deliver();
      length = reply.body.length;
      return { ...reply, body: reply.body.slice(0, cut) };
    });
    expect(await clinic.app.masterSync.pull('changes')).toBe(false);
  }
  expect(await listsOn(clinic)).toEqual(before);
  expect(await clinic.app.masterSync.state()).toMatchObject({ status: 'failed', lastError: { code: 'unreadable' } });
  expect((await clinic.trySave({ villageCode: 'V12' })).kind).toBe('saved');
}
