// The queries behind the list and its search. Each gives records' `seq`.
import { and, or, sql, type SQL } from 'drizzle-orm';

import { respell, variantsSought, type Respelling } from '@/lib/domain/nearSearch';
import { parseSearch, type SearchTerm } from '@/lib/domain/search';
import type { Status } from '@/lib/domain/uploadState';

import type { NearQuery, PageQuery } from '../repository/patients';
import type { Database } from './connection';
import { each } from './each';
import { gramsOfTerms, ownerGram, recordsWithGrams, wordGram } from './searchIndex';

const MOST_GRAMS_TRIED = 10;
const GRAMS_PER_RESPELLING = 4;
const NO_END = Number.MAX_SAFE_INTEGER;

function matches({ needles, word, idPrefix }: SearchTerm): SQL | undefined {
  return or(
    ...needles.map((needle) => sql`instr(search_text, ${needle})`),
    word ? sql`instr(joined_names, ${` ${word}`})` : undefined,
    idPrefix ? sql`substr(local_id, 1, ${idPrefix.length}) = ${idPrefix}` : undefined,
  );
}

function allOf(owner: string | null, status: Status | null, conditions: (SQL | undefined)[]): SQL {
  const ofOwner = owner === null ? undefined : sql`created_by = ${owner}`;
  return and(ofOwner, status ? sql`status = ${status}` : undefined, ...conditions) ?? sql`true`;
}

const listedBy = (status: Status | null): string =>
  `patients INDEXED BY ${status ? 'patients_listed_by_status' : 'patients_listed'}`;

/** A page found without the search index, by reading the list's own index from the newest record down. */
export function scannedPage(owner: string | null, { terms, status, before, limit, localIds }: PageQuery): SQL {
  const chosen = localIds && sql`seq IN (SELECT seq FROM ${each(localIds)} CROSS JOIN patients ON local_id = value)`;
  return sql`
    SELECT seq FROM ${sql.raw(listedBy(status))}
    WHERE seq < ${before ?? NO_END} AND ${allOf(owner, status, [chosen, ...terms.map(matches)])}
    ORDER BY seq DESC LIMIT ${limit}`;
}

export function exactPage(owner: string | null, query: PageQuery): SQL {
  const { terms, status, before, limit, localIds } = query;
  const grams = [...(owner === null ? [] : [ownerGram(owner)]), ...gramsOfTerms(terms)].slice(0, MOST_GRAMS_TRIED);
  if (grams.length === 0 || localIds) return scannedPage(owner, query);
  const condition = allOf(owner, status, terms.map(matches));
  const bound = grams.map((gram) => sql`${gram}`);
  return sql`${recordsWithGrams(bound, listedBy(status), condition, before ?? NO_END)} LIMIT ${limit}`;
}

/** Best first. */
export async function nearRecords(
  db: Database,
  owner: string | null,
  { search, status, limit }: NearQuery,
): Promise<number[]> {
  const terms = parseSearch(search);
  const variants = variantsSought(terms);
  if (variants.length === 0) return [];
  const known = await db.values<[string]>(
    sql`SELECT DISTINCT word FROM ${each(variants)} CROSS JOIN name_variants ON variant = value`,
  );
  const respellings = respell(terms, known.flat());
  if (respellings.length === 0) return [];

  // One query serves every respelling, as a row of its grams and a bit for each term that stays as typed.
  const width = Math.max(GRAMS_PER_RESPELLING, terms.length);
  const rowOf = (words: Respelling): unknown[] => {
    const grams = [
      ...words.flatMap((word) => (word === null ? [] : wordGram(word))),
      ...gramsOfTerms(terms.filter((_, at) => words[at] === null)),
      ...(owner === null ? [] : [ownerGram(owner)]),
    ];
    const kept = words.reduce((bits, word, at) => (word === null ? bits | (1 << at) : bits), 0);
    return [kept, ...Array.from({ length: width }, (_, at) => grams[at % grams.length])];
  };
  const columns = ['kept', ...Array.from({ length: width }, (_, at) => `gram${at}`)];
  const condition = allOf(owner, status, [
    ...terms.map((term, at) => or(sql.raw(`NOT kept & ${1 << at}`), matches(term))),
    sql`NOT (${and(...terms.map(matches))})`,
  ]);
  const found = recordsWithGrams(columns.slice(1).map(sql.raw), listedBy(status), condition, NO_END);
  const rows = await db.values<[number]>(sql`
    WITH respelling AS MATERIALIZED (
      SELECT key AS rank, ${sql.raw(columns.map((name, at) => `value ->> ${at} AS ${name}`).join(', '))}
      FROM ${each(respellings.map(rowOf))})
    SELECT rank, hit.seq FROM respelling CROSS JOIN patients hit WHERE hit.seq IN (${found} LIMIT ${limit})
    ORDER BY rank, hit.seq DESC`);
  return [...new Set(rows.map((row) => row.at(-1) ?? 0))].slice(0, limit);
}
