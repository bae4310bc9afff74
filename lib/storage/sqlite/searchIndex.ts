// For each run of one to three characters, and each block of 64 records, the index keeps one bit a
// record. A search ANDs a few of those words for each block, and reads only the records left.
import { and, or, sql, type SQL } from 'drizzle-orm';

import { shortId } from '@/lib/domain/patient';
import type { SearchTerm } from '@/lib/domain/search';

import type { Database } from './connection';

const LONGEST_GRAM = 3;
const BLOCK_SIZE = 64;
const MOST_GRAMS_TRIED = 10;

export interface Indexed {
  seq: number;
  localId: string;
  createdBy: string;
  searchText: string;
}

function runsOf(text: string, length: number): string[] {
  const characters = Array.from(text);
  return characters.slice(length - 1).map((_, at) => characters.slice(at, at + length).join(''));
}

/** The owner is indexed too, so that a registrar's search skips colleagues' records unread. */
function ownerGram(userId: string): string {
  return `owner:${userId}`;
}

function gramsOf({ localId, createdBy, searchText }: Indexed): string {
  const ofText = searchText
    .split(/[ -]/)
    .flatMap((word) => [1, 2, LONGEST_GRAM].flatMap((length) => runsOf(word, length)));
  return JSON.stringify([...new Set([...ofText, ...runsOf(shortId(localId), LONGEST_GRAM), ownerGram(createdBy)])]);
}

const blockOf = (seq: number): number => Math.floor(seq / BLOCK_SIZE);
// In SQL, because JavaScript's bit operators stop at 32.
const bitOf = (seq: number): SQL => sql`(1 << ${seq % BLOCK_SIZE})`;

export async function addToSearchIndex(db: Database, record: Indexed): Promise<void> {
  await db.run(sql`
    INSERT INTO search_grams SELECT value, ${blockOf(record.seq)}, ${bitOf(record.seq)} FROM json_each(${gramsOf(record)}) WHERE true
    ON CONFLICT (gram, block) DO UPDATE SET bits = bits | excluded.bits`);
}

export async function removeFromSearchIndex(db: Database, record: Indexed): Promise<void> {
  const its = sql`block = ${blockOf(record.seq)} AND gram IN (SELECT value FROM json_each(${gramsOf(record)}))`;
  await db.run(sql`UPDATE search_grams SET bits = bits & ~${bitOf(record.seq)} WHERE ${its}`);
  await db.run(sql`DELETE FROM search_grams WHERE bits = 0 AND ${its}`);
}

/** Grams that every match has. The terms take turns, since two words rule out more than one word's halves. */
function gramsToTry(terms: SearchTerm[], owner: string | null): string[] {
  const runs = terms.map(({ core }) => runsOf(core, Math.min(LONGEST_GRAM, Array.from(core).length)));
  const spread = [0, 1, 0.5, 0.75, 0.25].flatMap((along) =>
    runs.flatMap((ofTerm) => ofTerm[Math.floor(along * (ofTerm.length - 1))] ?? []),
  );
  return [...new Set([...(owner === null ? [] : [ownerGram(owner)]), ...spread])].slice(0, MOST_GRAMS_TRIED);
}

function matching({ needles, idPrefix }: SearchTerm): SQL | undefined {
  return or(
    ...needles.map((needle) => sql`instr(search_text, ${needle})`),
    idPrefix ? sql`substr(local_id, 1, ${idPrefix.length}) = ${idPrefix}` : undefined,
  );
}

interface Search {
  terms: SearchTerm[];
  owner: string | null;
  before: number;
  /** `patients`, with the index to read it by. */
  source: SQL;
  filter: SQL | undefined;
}

/** A query for the `seq` of each record that matches, newest first. */
export function matchingRecords({ terms, owner, before, source, filter }: Search): SQL {
  const grams = gramsToTry(terms, owner);
  if (grams.length === 0)
    return sql`SELECT seq FROM ${source} WHERE ${and(sql`seq < ${before}`, filter)} ORDER BY seq DESC`;

  const bitsUpTo = (last: number): string =>
    grams
      .slice(0, last + 1)
      .map((_, at) => `g${at}.bits`)
      .join(' & ');
  const conditions = and(
    sql`g0.block <= ${blockOf(before)}`,
    ...grams.map((gram, at) => sql`${sql.raw(`g${at}.gram`)} = ${gram} AND ${sql.raw(bitsUpTo(at))}`),
    ...grams.slice(1).map((_, at) => sql.raw(`g${at + 1}.block = g0.block`)),
    sql.raw(`seq >= g0.block * ${BLOCK_SIZE} AND seq < (g0.block + 1) * ${BLOCK_SIZE}`),
    sql.raw(`${bitsUpTo(grams.length - 1)} & (1 << (seq % ${BLOCK_SIZE}))`),
    // The + keeps SQLite to the block's own bounds.
    sql`+seq < ${before}`,
    filter,
    ...terms.map(matching),
  );
  // CROSS JOIN fixes the order of the loops.
  const words = sql.raw(grams.map((_, at) => `search_grams g${at}`).join(' CROSS JOIN '));
  return sql`SELECT seq FROM ${words} CROSS JOIN ${source} WHERE ${conditions} ORDER BY g0.block DESC, seq DESC`;
}
