// The link in force for a record is the office's, or else its withdrawal's, or else the one that it was sent with.
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import { personOf, type Links } from '@/lib/domain/people/links';
import type { Timestamp } from '@/lib/domain/time/moments';

import { noteAgain } from '../changes/log';
import type { Database, Tables } from '../database/tables';
import type { PatientTables } from '../database/tables/patients';

export type WithdrawnLink = PatientTables['withdrawnLinks'];

export interface Person {
  /** What `personOf` gives for each of the records. */
  id: string;
  /** Also those that were deleted or erased, or have not arrived. */
  localIds: string[];
}

function officeLinksInForce(db: Database): SelectQueryBuilder<Tables, 'officeLinks', object> {
  return db
    .selectFrom('officeLinks')
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('officeLinks as later')
            .select('later.decision')
            .whereRef('later.localId', '=', 'officeLinks.localId')
            .whereRef('later.decision', '>', 'officeLinks.decision'),
        ),
      ),
    );
}

/** For each of these records whose link the office has set, that link. Null says that it joins nobody earlier. */
export async function officeLinksOf(db: Database, localIds: string[]): Promise<Map<string, string | null>> {
  if (localIds.length === 0) return new Map();
  const rows = await officeLinksInForce(db).select(['localId', 'personId']).where('localId', 'in', localIds).execute();
  return new Map(rows.map(({ localId, personId }) => [localId, personId]));
}

/** Not a join, for which PostgreSQL reads the whole table at each step. */
function linkIn(table: string, choice = sql``): RawBuilder<string | null> {
  return sql`(select person_id from ${sql.table(table)} where local_id = followed.person_id ${choice})`;
}

/**
 * Every link in force on the way from these records to their first visits, through deleted and erased records too.
 * For more than a few thousand records, ask in pages or use `allLinks`.
 */
export async function linksFrom(db: Database, localIds: string[]): Promise<Links> {
  if (localIds.length === 0) return new Map();
  const { rows } = await sql<{ localId: string; personId: string }>`
    with recursive followed (local_id, person_id) as (
      select cast(null as text), column1 from (values ${sql.join(localIds.map((id) => sql`(${id})`))}) as starts
      union
      select person_id, case
        when exists ${linkIn('office_links')} then ${linkIn('office_links', sql`order by decision desc limit 1`)}
        when exists ${linkIn('withdrawn_links')} then ${linkIn('withdrawn_links')}
        else coalesce(${linkIn('patients')}, ${linkIn('erasures')}) end
      from followed where person_id is not null
    )
    select local_id, person_id from followed where local_id is not null and person_id is not null`.execute(db);
  return new Map(rows.map(({ localId, personId }) => [localId, personId]));
}

/** Every link in force. Call it in a snapshot, since it reads several tables. */
export async function allLinks(db: Database): Promise<Links> {
  const columns = ['localId', 'personId'] as const;
  const weakestFirst = [
    db.selectFrom('patients').select(columns).where('personId', 'is not', null),
    db.selectFrom('erasures').select(columns),
    db.selectFrom('withdrawnLinks').select(columns),
    officeLinksInForce(db).select(columns),
  ];
  const links = new Map<string, string>();
  for (const query of weakestFirst) {
    for (const { localId, personId } of await query.execute()) {
      if (personId === null) links.delete(localId);
      else links.set(localId, personId);
    }
  }
  return links;
}

/** At least every record whose links lead to one of these. It also follows a link that a withdrawal took back. */
export async function idsLeadingTo(db: Database, localIds: string[]): Promise<string[]> {
  const sentWith = (table: string, ends: string[]): RawBuilder<{ localId: string }> => sql`
    select local_id from ${sql.table(table)} as sent
    where person_id in (${sql.join(ends)}) and not exists (select 1 from office_links where local_id = sent.local_id)`;
  const found = new Set<string>();
  for (let ends = localIds; ends.length > 0;) {
    const rows = await officeLinksInForce(db)
      .select('localId')
      .where('personId', 'in', ends)
      .union(['patients', 'erasures', 'withdrawn_links'].map((table) => sentWith(table, ends)))
      .execute();
    ends = rows.map(({ localId }) => localId).filter((id) => !found.has(id));
    for (const id of ends) found.add(id);
  }
  return [...found];
}

export async function personWith(db: Database, localId: string): Promise<Person> {
  const id = personOf(localId, await linksFrom(db, [localId]));
  const candidates = [...new Set([id, ...(await idsLeadingTo(db, [id]))])];
  const links = await linksFrom(db, candidates);
  return { id, localIds: candidates.filter((candidate) => personOf(candidate, links) === id) };
}

/** A new link gives the later visits another first visit, so `--since` must bring them again. */
export async function restampVisitsAfter(trx: Database, relinked: string[], storedAt: Timestamp): Promise<void> {
  const later = await idsLeadingTo(trx, relinked);
  if (later.length > 0) await trx.updateTable('patients').set({ storedAt }).where('localId', 'in', later).execute();
  await noteAgain(trx, later);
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
