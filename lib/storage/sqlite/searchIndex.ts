import { and, or, sql, type SQL } from 'drizzle-orm';

import type { SearchTerm } from '@/lib/domain/search';

import type { Database } from './schema';

const GRAM_LENGTH = 3;
const LAST_CHARACTER = '\u{10FFFF}';
/** With this many records to check, reading newest first fills a page sooner than the index would. */
const TOO_COMMON = 1500;
const PROBES_PER_TERM = 4;

/** The run of up to three characters that starts at each place, so any shorter text is a prefix of one. */
function gramsOf(text: string): string[] {
  const characters = Array.from(text);
  return characters.map((_, at) => characters.slice(at, at + GRAM_LENGTH).join(''));
}

function storedGrams(searchText: string): string {
  return JSON.stringify([...new Set(searchText.split(/[ -]/).flatMap(gramsOf))]);
}

export async function addToSearchIndex(db: Database, seq: number, searchText: string): Promise<void> {
  await db.run(sql`INSERT INTO search_grams SELECT value, ${seq} FROM json_each(${storedGrams(searchText)})`);
}

export async function removeFromSearchIndex(db: Database, seq: number, searchText: string): Promise<void> {
  await db.run(
    sql`DELETE FROM search_grams WHERE seq = ${seq} AND gram IN (SELECT value FROM json_each(${storedGrams(searchText)}))`,
  );
}

function withIdPrefix(prefix: string): SQL {
  return sql`SELECT seq FROM patients WHERE local_id BETWEEN ${prefix} AND ${prefix + LAST_CHARACTER}`;
}

/** Queries that each list every record that could match the term, and some that don't. */
function probesFor({ core, idPrefix }: SearchTerm): SQL[] {
  const grams = gramsOf(core);
  const longest = grams.slice(0, Math.max(1, grams.length - GRAM_LENGTH + 1));
  const stride = Math.ceil(longest.length / PROBES_PER_TERM);
  return longest
    .filter((_, at) => at % stride === 0)
    .map((gram) => sql`SELECT seq FROM search_grams WHERE gram BETWEEN ${gram} AND ${gram + LAST_CHARACTER}`)
    .map((probe) => (idPrefix ? sql`${probe} UNION ALL ${withIdPrefix(idPrefix)}` : probe));
}

async function rarestProbe(db: Database, terms: SearchTerm[]): Promise<SQL | undefined> {
  const probes = terms.flatMap(probesFor);
  const counts = probes.map((probe) => sql`(SELECT count(*) FROM (${probe} LIMIT ${TOO_COMMON}))`);
  const [sizes = []] = await db.values<number[]>(sql`SELECT ${sql.join(counts, sql`, `)}`);
  const smallest = Math.min(...sizes);
  return smallest < TOO_COMMON ? probes[sizes.indexOf(smallest)] : undefined;
}

/** The condition on `patients` that finds the terms, led by the rarest run of characters among them. */
export async function searchCondition(db: Database, terms: SearchTerm[]): Promise<SQL | undefined> {
  if (terms.length === 0) return undefined;
  const probe = await rarestProbe(db, terms);
  const matches = terms.map(({ needles, idPrefix }) =>
    or(
      ...needles.map((needle) => sql`instr(search_text, ${needle})`),
      idPrefix ? sql`seq IN (${withIdPrefix(idPrefix)})` : undefined,
    ),
  );
  return and(probe && sql`seq IN (${probe})`, ...matches);
}
