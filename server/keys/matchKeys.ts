// What the search for duplicates needs of each record, by the device's own rules.
import { hash } from 'node:crypto';

import { subjectOf, type Subject } from '@/lib/domain/matching/comparison';
import {
  decisiveKeysOf,
  identityOf,
  isOneWordKey,
  matchKeysOf,
  traitsOf,
  type Identity,
} from '@/lib/domain/matching/identity';
import { birthFrom } from '@/lib/domain/people/age';
import type { CalendarDate } from '@/lib/domain/time/calendar';
import { DAY } from '@/lib/domain/time/moments';

import { derivedKey } from '../changes/seals';
import type { Database } from '../database/tables';
import type { MatchKeyRow } from '../database/tables/keys';
import type { PatientRow } from '../database/tables/patients';
import type { OnProgress } from '../onProgress';
import { isNotWithdrawn, pages } from '../patients/export/pages';
import { countedDay } from '../patients/visitDay';
import { inPages } from '../review/records';
import { renewKeys } from './renew';

export interface Visit {
  localId: string;
  /** In days since 1970. */
  day: number;
  /** As read on that day. */
  subject: Subject;
}

/** Keys are sorted in a temporary file, which may be on any disk. A digest says nothing without the registry's secret. */
export type Digest = (text: string) => string;

export type DigestedRecord = Omit<MatchKeyRow, 'visit'>;

/** With the names of its fields, a visit would take three times the room. */
type PackedVisit = [
  day: CalendarDate,
  siteId: string,
  nameKey: string,
  sexCode: string,
  birth: [bornOn: CalendarDate, estimated: boolean] | null,
  villageCode: string | null,
  phoneKey: string | null,
  idDocTypeCode: string | null,
  idKey: string | null,
];

type Source = Pick<PatientRow, (typeof COLUMNS)[number] | 'localId'>;

// prettier-ignore
const COLUMNS = [
  'siteId', 'givenName', 'familyName', 'sexCode', 'dateOfBirth', 'estimatedAgeYears', 'estimatedAgeMonths', 'phone',
  'villageCode', 'idDocTypeCode', 'idDocNumber', 'takenAt', 'arrivedAt', 'correction',
] as const;
/** 54 bits: two of a million keys are alike in one registry of 36,000. */
const DIGEST_LENGTH = 9;
const READ_AT_ONCE = 1000;

export async function digestFor(db: Database): Promise<Digest> {
  const salt = (await derivedKey(db, 'match keys')).toString('base64');
  return (text) => hash('sha256', salt + text, 'base64url').slice(0, DIGEST_LENGTH);
}

export function digestsIn(list: string): string[] {
  return list === '' ? [] : list.split(' ');
}

function packed(day: CalendarDate, siteId: string, identity: Identity): PackedVisit {
  const { nameKey, sexCode, birth, villageCode, phoneKey, idDocTypeCode, idKey } = identity;
  return [
    day,
    siteId,
    nameKey,
    sexCode,
    birth && [birth.bornOn, birth.estimated],
    villageCode,
    phoneKey,
    idDocTypeCode,
    idKey,
  ];
}

function unpacked(localId: string, visit: PackedVisit): Visit {
  const [day, siteId, nameKey, sexCode, born, villageCode, phoneKey, idDocTypeCode, idKey] = visit;
  const birth = born && { bornOn: born[0], estimated: born[1] };
  const subject = subjectOf({ siteId, nameKey, sexCode, birth, villageCode, phoneKey, idDocTypeCode, idKey }, day);
  return { localId, day: Date.parse(day) / DAY, subject };
}

function keysOf(row: Source, digest: Digest): MatchKeyRow {
  // In UTC, so that every command finds the same pairs.
  const day = countedDay(row, (moment) => moment.slice(0, 10));
  const identity = identityOf({ details: row, birth: birthFrom(row, day) });
  const decisive = decisiveKeysOf(identity);
  const rest = matchKeysOf(identity).filter((key) => !decisive.includes(key));
  const listOf = (texts: string[]): string => texts.map(digest).join(' ');
  return {
    localId: row.localId,
    decisiveKeys: listOf(decisive),
    oneWordKeys: listOf(rest.filter(isOneWordKey)),
    otherKeys: listOf(rest.filter((key) => !isOneWordKey(key))),
    traits: listOf(traitsOf(identity)),
    likeness: digest(JSON.stringify([identity, row.siteId])),
    bornOn: identity.birth?.bornOn ?? '',
    visit: JSON.stringify(packed(day, row.siteId, identity)),
  };
}

export async function removeMatchKeys(trx: Database, localIds: string[]): Promise<void> {
  await trx.deleteFrom('matchKeys').where('localId', 'in', localIds).execute();
}

async function store(trx: Database, rows: MatchKeyRow[]): Promise<void> {
  await removeMatchKeys(
    trx,
    rows.map(({ localId }) => localId),
  );
  await trx.insertInto('matchKeys').values(rows).execute();
}

export function renewMatchKeys(db: Database, digest: Digest, onProgress?: OnProgress): Promise<void> {
  return renewKeys(db, { kind: 'match', columns: COLUMNS, keysOf: (row) => keysOf(row, digest), store }, onProgress);
}

/** Of every record that isn't withdrawn, or only of `localIds`. As in `recordPages`, each comes once with no snapshot. */
export async function* digestPages(db: Database, localIds?: Iterable<string>): AsyncGenerator<DigestedRecord[]> {
  const records = db
    .selectFrom('matchKeys')
    .select(['localId', 'decisiveKeys', 'oneWordKeys', 'otherKeys', 'traits', 'likeness', 'bornOn'])
    .where(isNotWithdrawn('matchKeys'));
  if (localIds) {
    for (const page of inPages(localIds)) yield records.where('localId', 'in', page).execute();
    return;
  }
  yield* pages<DigestedRecord>((last) =>
    records
      .where('localId', '>', last?.localId ?? '')
      .orderBy('localId')
      .limit(READ_AT_ONCE)
      .execute(),
  );
}

/** A record that has been erased since is left out. */
export async function visitsWithIds(db: Database, localIds: string[]): Promise<Visit[]> {
  const rows = await db.selectFrom('matchKeys').select(['localId', 'visit']).where('localId', 'in', localIds).execute();
  return rows.map(({ localId, visit }) => unpacked(localId, JSON.parse(visit)));
}
