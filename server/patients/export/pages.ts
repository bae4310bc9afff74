import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Timestamp } from '@/lib/domain/time/moments';

import type { Database, Tables } from '../../database/tables';
import type { MasterRow } from '../../database/tables/master';
import type { PatientRow, StoredPlace } from '../../database/tables/patients';
import { InputError } from '../../inputError';
import { entryId } from '../../master/lists';
import { quoted } from '../../terminal';
import type { Withdrawn } from './records';

export interface Selection {
  /** Only what was stored, corrected or withdrawn at or after this. */
  since?: Timestamp;
  site?: string;
}

const PAGE_ROWS = 100;

/** Before every record. */
export const FIRST_PLACE: StoredPlace = { storedAt: '', placeInBatch: -1, localId: '' };

export async function* pages<Row>(pageAfter: (last: Row | undefined) => Promise<Row[]>): AsyncGenerator<Row[]> {
  for (let page = await pageAfter(undefined); page.length > 0; page = await pageAfter(page.at(-1))) yield page;
}

export function isNotWithdrawn(table: 'patients' | 'searchKeys' | 'matchKeys'): RawBuilder<boolean> {
  return sql`not exists (select 1 from withdrawals where withdrawals.local_id = ${sql.ref(`${table}.localId`)})`;
}

export function selected(db: Database, { site }: Selection): SelectQueryBuilder<Tables, 'patients', object> {
  const notWithdrawn = db.selectFrom('patients').where(isNotWithdrawn('patients'));
  return site === undefined ? notWithdrawn : notWithdrawn.where('siteId', '=', site);
}

export function siteWithCode(db: Database, code: string): Promise<MasterRow> {
  return db
    .selectFrom('masterEntries')
    .selectAll()
    .where('id', '=', entryId('site', code))
    .executeTakeFirstOrThrow(
      () => new InputError(`No site has the code ${quoted(code)}. "master export" shows them all.`),
    );
}

export async function countPatients(db: Database, selection: Selection): Promise<number> {
  const { count } = await selected(db, selection)
    .where('storedAt', '>=', selection.since ?? '')
    .select((eb) => eb.fn.countAll().as('count'))
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** In the order in which they were stored. */
export function storedAfter(
  db: Database,
  { storedAt, placeInBatch, localId }: StoredPlace,
  selection: Selection = {},
): SelectQueryBuilder<Tables, 'patients', object> {
  return selected(db, selection)
    .where(({ eb, refTuple, tuple }) =>
      eb(refTuple('storedAt', 'placeInBatch', 'localId'), '>', tuple(storedAt, placeInBatch, localId)),
    )
    .orderBy('storedAt')
    .orderBy('placeInBatch')
    .orderBy('localId');
}

export function patientPages(db: Database, selection: Selection): AsyncGenerator<PatientRow[]> {
  const start = { ...FIRST_PLACE, storedAt: selection.since ?? '' };
  return pages<PatientRow>((last) =>
    storedAfter(db, last ?? start, selection)
      .selectAll()
      .limit(PAGE_ROWS)
      .execute(),
  );
}

/** The site of a record that was erased, or never arrived, is unknown, so every site hears of it. */
export function withdrawnPages(db: Database, since: Timestamp, site?: string): AsyncGenerator<Withdrawn[]> {
  const withdrawn = db
    .selectFrom('withdrawals')
    .leftJoin('patients', 'patients.localId', 'withdrawals.localId')
    .leftJoin('erasures', 'erasures.localId', 'withdrawals.localId')
    .select((eb) => [
      'withdrawals.localId',
      eb.fn.coalesce('patients.serverId', 'erasures.serverId').as('serverId'),
      'withdrawnAt',
    ])
    .where('withdrawnAt', '>=', since);
  const wanted =
    site === undefined ? withdrawn : withdrawn.where((eb) => eb('siteId', 'is', null).or('siteId', '=', site));
  return pages<Withdrawn>((last) =>
    wanted
      .where('withdrawals.localId', '>', last?.localId ?? '')
      .orderBy('withdrawals.localId')
      .limit(PAGE_ROWS)
      .execute(),
  );
}
