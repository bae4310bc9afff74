import { sql, type RawBuilder } from 'kysely';

import type { Links } from '@/lib/domain/people/links';
import type { Timestamp } from '@/lib/domain/time/moments';

import type { Database } from '../database/tables';
import type { PatientTables } from '../database/tables/patients';

export type WithdrawnLink = PatientTables['withdrawnLinks'];

/** Not a join, for which PostgreSQL reads the whole table at each step. */
function linkIn(table: string): RawBuilder<string | null> {
  return sql`(select person_id from ${sql.table(table)} where local_id = followed.person_id)`;
}

/** Every link on the way from these records to their first visits, through deleted and erased records too. */
export async function linksFrom(db: Database, localIds: string[]): Promise<Links> {
  if (localIds.length === 0) return new Map();
  const { rows } = await sql<{ localId: string; personId: string }>`
    with recursive followed (local_id, person_id) as (
      select cast(null as text), column1 from (values ${sql.join(localIds.map((id) => sql`(${id})`))}) as starts
      union
      select person_id, case when exists ${linkIn('withdrawn_links')} then ${linkIn('withdrawn_links')}
        else coalesce(${linkIn('patients')}, ${linkIn('erasures')}) end
      from followed where person_id is not null
    )
    select local_id, person_id from followed where local_id is not null and person_id is not null`.execute(db);
  return new Map(rows.map(({ localId, personId }) => [localId, personId]));
}

/** At least every record whose links lead to one of these. It also follows a link that a withdrawal took back. */
export async function idsLeadingTo(db: Database, localIds: string[]): Promise<string[]> {
  const found = new Set<string>();
  for (let ends = localIds; ends.length > 0;) {
    const rows = await db
      .selectFrom('patients')
      .select('localId')
      .where('personId', 'in', ends)
      .union(db.selectFrom('erasures').select('localId').where('personId', 'in', ends))
      .union(db.selectFrom('withdrawnLinks').select('localId').where('personId', 'in', ends))
      .execute();
    ends = rows.map(({ localId }) => localId).filter((id) => !found.has(id));
    for (const id of ends) found.add(id);
  }
  return [...found];
}

/** A new link gives the later visits another first visit, so `--since` must bring them again. */
export async function restampVisitsAfter(trx: Database, relinked: string[], storedAt: Timestamp): Promise<void> {
  const later = await idsLeadingTo(trx, relinked);
  if (later.length > 0) await trx.updateTable('patients').set({ storedAt }).where('localId', 'in', later).execute();
}

/**
 * Keeps a device's last word on the links of records that it has deleted, which the server may never have had, or had
 * only before staff changed them. Null says that a record joins nobody.
 */
export async function storeWithdrawnLinks(
  trx: Database,
  links: WithdrawnLink[],
  withdrawnAt: Timestamp,
): Promise<void> {
  if (links.length === 0) return;
  const before = await linksFrom(
    trx,
    links.map(({ localId }) => localId),
  );
  await trx
    .insertInto('withdrawnLinks')
    .values(links)
    .onConflict((conflict) =>
      conflict.column('localId').doUpdateSet((eb) => ({ personId: eb.ref('excluded.personId') })),
    )
    .execute();
  const relinked = links.filter(({ localId, personId }) => personId !== (before.get(localId) ?? null));
  await restampVisitsAfter(
    trx,
    relinked.map(({ localId }) => localId),
    withdrawnAt,
  );
}
