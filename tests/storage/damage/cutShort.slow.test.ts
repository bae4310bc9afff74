import { describe, test } from 'vitest';

import { expectToOutlive, flipping } from './support';

const SHARES = [0.0001, 0.02, 0.2, 0.5, 0.77, 0.999];
const cutTo = (share) => (content) => content.subarray(0, Math.floor(content.length * share));

describe.each(['main', 'copy'])('nothing unsent is lost when the %s file', (file) => {
  test.each(SHARES)('is cut to %f of its length', async (share) => {
    await expectToOutlive(file, cutTo(share));
  });

  test.each([0, ...SHARES])('has its -wal file cut to %f of its length', async (share) => {
    await expectToOutlive(file, cutTo(share), '-wal');
  });

  test.each([0, ...SHARES])('has two bytes changed %f of the way through its -wal file', async (share) => {
    await expectToOutlive(file, flipping(share), '-wal');
  });

  test('loses its -wal file', async () => {
    await expectToOutlive(file, () => null, '-wal');
  });
});
