import { describe, expect, test } from 'vitest';

import { compiledOnce } from '@/server/database/compiledOnce';

import { demoRegistry, ENGINES } from './harness';

describe.each(ENGINES)('a query that is compiled once, on %s', (engine) => {
  test('takes each call’s own values, and is built again only for a list of another length', async () => {
    const { db } = await demoRegistry(engine);
    let builds = 0;
    const insert = compiledOnce((trx, rows: { localId: string; personId: string | null }[]) => {
      builds += 1;
      return trx.insertInto('withdrawnLinks').values(rows).returningAll();
    });
    const calls = [
      [{ localId: 'a', personId: null }],
      [{ personId: 'a', localId: 'b' }],
      [
        { localId: 'c', personId: 'b' },
        { localId: 'd', personId: null },
      ],
    ];
    for (const rows of calls) expect(await insert(db, rows)).toEqual(rows);
    expect(builds).toBe(2);
  });
});
