import { sql } from 'kysely';
import { describe, expect, test, vi } from 'vitest';

import { exportText } from '../support/server';
import { demoRegistry, ENGINES } from './harness';

// The second field to be added is asked for before the first, and both before most others.
vi.mock('@/data/fields', async (original) => {
  const fields = await original<typeof import('@/data/fields')>();
  const second = { name: 'secondAdded', step: 'identity', kind: 'line', max: 9 };
  const first = { name: 'firstAddedCode', step: 'identity', kind: 'code', list: 'village' };
  return { ...fields, FIELDS: [second, first, ...fields.FIELDS] };
});

describe.each(ENGINES)('fields added later, on %s', (engine) => {
  test('are exported last, in the order in which they were added', async () => {
    const { db } = await demoRegistry(engine);
    await sql`alter table patients add column first_added_code text`.execute(db);
    await sql`alter table patients add column second_added text`.execute(db);
    const header = await exportText(db, { format: 'csv' });
    expect(header).toMatch(
      /^\uFEFFlocalId,serverId,siteId,givenName,.*,firstAddedCode,firstAddedLabel,secondAdded\r\n$/,
    );
  });
});
