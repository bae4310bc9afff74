import { expect } from 'vitest';

import type { LongWork } from '@/lib/storage/longWork';

import type { Device } from './device';

/** All that the device shows of its long work from now on. */
export function watchLongWork({ longWork }: Device) {
  const shown: (LongWork | null)[] = [];
  longWork.changed.subscribe(() => shown.push(longWork.current()));
  return shown;
}

/** From nothing to nearly all, never back and with no long leap, and then gone. */
export function expectSteadyProgress(shown: (LongWork | null)[], kind: LongWork['kind']) {
  expect(shown.map((work) => work?.kind)).toEqual([...shown.slice(1).map(() => kind), undefined]);
  const shares = shown.flatMap((work) => work?.share ?? []);
  const steps = shares.slice(1).map((share, at) => share - shares[at]!);
  expect([shares[0], shares.at(-1)]).toEqual([0, expect.closeTo(0.95)]);
  expect(steps.filter((step) => step < -1e-9 || step > 0.4)).toEqual([]);
}
