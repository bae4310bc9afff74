import { InputError } from '../inputError';
import type { Database } from './tables';
import type { Purpose } from './tables/master';
import { inWriteTurn } from './transactions';

const REFUSALS: Record<Purpose, string> = {
  live: "This is a demo's data, and its passwords are public. Set DATA_DIR or DATABASE_URL to a new place for real data.",
  demo: 'This is a real registry, so the demo will not add its accounts. Set DATA_DIR to another folder, and unset DATABASE_URL.',
};

/** Whether it has any account or list. */
export async function isSetUp(db: Database): Promise<boolean> {
  const { masterVersion } = await db.selectFrom('registry').select('masterVersion').executeTakeFirstOrThrow();
  return masterVersion > 0 || (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** Marks the database as a demo's or a real programme's, and refuses if it is already the other. */
export function claimDatabaseFor(db: Database, wanted: Purpose): Promise<void> {
  return inWriteTurn(db, 'accounts', async (trx) => {
    const { purpose } = await trx.selectFrom('registry').select('purpose').executeTakeFirstOrThrow();
    const actual = purpose ?? ((await isSetUp(trx)) ? 'live' : wanted);
    if (actual !== wanted) throw new InputError(REFUSALS[wanted]);
    await trx.updateTable('registry').set({ purpose: wanted }).execute();
  });
}
