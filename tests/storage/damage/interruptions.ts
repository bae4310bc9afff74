import { expect } from 'vitest';

import { busyClinic, diskFull, expectNothingLost, leavesOf, spoiling } from './support';

const INTERRUPTIONS = { 'a kill': (stopped) => new Promise(stopped), 'a full disk': diskFull };

/** Each launch gets `stride` statements further than the last, on the files that the last left behind. */
export async function interruptRepairs(kind, first, stride) {
  const clinic = await busyClinic();
  clinic.damage('main', spoiling(leavesOf(clinic.device, 'patients').slice(6, 7)));
  let interrupted = 0;
  for (let stopAt = first, reached = true; reached; stopAt += stride) {
    let statements = 0;
    await new Promise((stopped) => {
      clinic.beforeStatement = () => ((statements += 1) === stopAt ? INTERRUPTIONS[kind](stopped) : undefined);
      const readAll = () =>
        clinic.app.store.read(({ queue }) => queue.entries(clinic.unsent.map(([localId]) => localId)));
      clinic.relaunch().then(readAll).then(stopped, stopped);
    });
    reached = statements >= stopAt;
    if (reached && statements > 100) interrupted += 1;
    clinic.kill();
  }
  clinic.beforeStatement = undefined;
  expect(clinic.device.reported.splice(0).filter(({ code }) => code !== 'disk_full')).toEqual([]);
  await clinic.relaunch();
  expect([interrupted > 0, clinic.isReplaced()]).toEqual([true, true]);
  await expectNothingLost(clinic);
  expect(await clinic.losses()).toBeNull();
}
