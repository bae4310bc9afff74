import { describe, expect, onTestFinished, test } from 'vitest';

import { statusDetail } from '@/components/sync/statusWords';
import { english } from '@/constants/words/english';
import { DAY, SECOND } from '@/lib/domain/time/moments';

import { openClinic } from '../support/clinic';
import { formText } from '../support/device';
import { fakeTimers } from '../support/fakeTimers';

describe('the grace period', () => {
  async function running() {
    const clinic = await openClinic();
    const advance = fakeTimers();
    onTestFinished(clinic.app.startAutoSync());
    async function wait(seconds) {
      for (let left = seconds; left > 0; left -= 1) {
        clinic.device.time += SECOND;
        clinic.device.uptime += SECOND;
        await advance(SECOND);
      }
    }
    // Off the beat of the 20 s timer.
    await wait(3);
    const localId = await clinic.register();
    return { clinic, localId, wait, sent: async () => (await clinic.upload(localId)).everClaimed };
  }

  test('is said in the banner, and ends with the upload', async () => {
    const { clinic, wait, sent } = await running();
    await wait(29);
    expect(await sent()).toBe(false);
    expect(statusDetail(english, await clinic.app.syncStatus())).toBe('Uploads soon');
    await wait(1);
    expect(await sent()).toBe(true);
  });

  test('starts again after an edit', async () => {
    const { clinic, localId, wait, sent } = await running();
    await wait(25);
    await clinic.edit(localId, { weightKg: '64' });
    await wait(29);
    expect(await sent()).toBe(false);
    await wait(1);
    expect(await sent()).toBe(true);
  });

  test.each([10 * SECOND, 25 * SECOND, DAY])('is not stretched by a clock set back %i ms', async (jump) => {
    const { clinic, wait, sent } = await running();
    await wait(28);
    expect(await sent()).toBe(false);
    clinic.device.time -= jump;
    await wait(2);
    expect(await sent()).toBe(true);
  });

  test('holds for a record that is saved at any point of a pass', async () => {
    const clinic = await openClinic();
    for (let point = 1; point <= 12; point += 1) {
      await clinic.register();
      clinic.device.time += 30 * SECOND;
      const editor = await clinic.openNew();
      editor.type(formText());
      let [statements, saving] = [0, undefined];
      clinic.beforeStatement = () => {
        clinic.device.time += 1;
        if ((statements += 1) === point) saving = editor.save('submit_confirmed');
      };
      await clinic.app.uploader.run('automatic');
      const { patient } = await saving;
      await clinic.app.uploader.run('automatic');
      expect((await clinic.upload(patient.localId)).everClaimed, `statement ${point}`).toBe(false);
    }
  });

  test('is cut short by "Upload now"', async () => {
    const { clinic } = await running();
    expect((await clinic.uploadNow()).uploaded).toBe(1);
  });

  test('is cut short by the app leaving the front', async () => {
    const { clinic, wait, sent } = await running();
    clinic.device.leftFront.emit();
    await wait(1);
    expect(await sent()).toBe(true);
  });

  test('outlasts a restart', async () => {
    const clinic = await openClinic();
    await clinic.register();
    await clinic.relaunch();
    expect((await clinic.app.uploader.run('automatic')).end).toBe('nothing_due');
    clinic.device.time += 30 * SECOND;
    expect((await clinic.app.uploader.run('automatic')).uploaded).toBe(1);
  });
});
