import { setImmediate as idle } from 'node:timers/promises';

import { describe, expect, test, vi } from 'vitest';

import { BATCH, openClinic } from '../support/clinic';

describe('a background pass at its deadline', () => {
  async function stalledAt(path, start) {
    const clinic = await openClinic();
    const localId = await clinic.register();
    const stalled = clinic.stall(path);
    const deadline = new AbortController();
    void start?.(clinic);
    const pass = clinic.app.uploader.run('background', { signal: deadline.signal });
    await stalled;
    deadline.abort();
    const result = await pass;
    clinic.beforeStatement = vi.fn();
    // The store's work is all promises here, so any that is left runs before the event loop turns.
    await idle();
    expect(clinic.beforeStatement, 'No database work outlives the pass').not.toHaveBeenCalled();
    expect(clinic.device.database.inTransaction).toBe(false);
    return { clinic, localId, result };
  }

  test.each(['/health', BATCH])('abandons %s, and uses no attempt', async (path) => {
    const { clinic, localId, result } = await stalledAt(path);
    expect(result).toEqual({ end: 'interrupted', uploaded: 0, failed: 0 });
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0, lastError: null });
    expect(await clinic.queueState()).toBe('waiting');
    expect((await clinic.sync()).uploaded).toBe(1);
  });

  test('ends the pass that it waits behind', async () => {
    const { clinic, localId } = await stalledAt(BATCH, (clinic) => clinic.uploadNow());
    expect(await clinic.upload(localId)).toMatchObject({ status: 'pending', attemptCount: 0 });
  });
});
