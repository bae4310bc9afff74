// The queries behind the list and its search. Each gives records' `seq`.
import { and, or, sql, type SQL } from 'drizzle-orm';

import { ownerShownTo, type Viewer } from '@/lib/domain/accounts/session';
import type { Status } from '@/lib/domain/queue/uploadState';
import { respell, variantsSought } from '@/lib/domain/search/nearSearch';
import { parseSearch, type SearchTerm } from '@/lib/domain/search/search';

import type { NearQuery, PageQuery } from '../repository/patients';
import type { Database } from './connection';
import { each } from './each';
import { shownTo } from './ownerFilter';
import { gramsOfTerms, ownerGram, recentBlocksWith, recordsWithGrams, wordGram } from './searchIndex';

/** Each gram costs a look-up in every block, and after the first few it rules out little. */
const MOST_GRAMS_TRIED = 5;
const NO_END = Number.MAX_SAFE_INTEGER;

/** SQLite plans a statement again when a bare LIMIT is bound, which would take a tenth of a search's time. */
const limitTo = (limit: number): SQL => sql`LIMIT +${limit}`;

function matches({ needles, word, idPrefix }: SearchTerm): SQL | undefined {
  return or(
    ...needles.map((needle) => sql`instr(search_text, ${needle})`),
    word ? sql`instr(joined_names, ${` ${word}`})` : undefined,
    idPrefix
      ? sql`+seq IN (SELECT seq FROM patients WHERE local_id BETWEEN ${idPrefix} AND ${`${idPrefix}~`})`
      : undefined,
  );
}

function allOf(viewer: Viewer, status: Status | null, conditions: (SQL | undefined)[]): SQL {
  return and(shownTo(viewer), status ? sql`status = ${status}` : undefined, ...conditions) ?? sql`true`;
}

function gramsOfOwner(viewer: Viewer): string[] {
  const owner = ownerShownTo(viewer);
  return owner === null ? [] : [ownerGram(owner)];
}

const listedBy = (status: Status | null): string =>
  `patients INDEXED BY ${status ? 'patients_listed_by_status' : 'patients_listed'}`;

/** A page found without the search index, by reading the list's own index from the newest record down. */
export function scannedPage(viewer: Viewer, { terms, status, before, limit, localIds }: PageQuery): SQL {
  const chosen = localIds && sql`seq IN (SELECT seq FROM ${each(localIds)} CROSS JOIN patients ON local_id = value)`;
  return sql`
    SELECT seq FROM ${sql.raw(listedBy(status))}
    WHERE seq < ${before ?? NO_END} AND ${allOf(viewer, status, [chosen, ...terms.map(matches)])}
    ORDER BY seq DESC ${limitTo(limit)}`;
}

export function exactPage(viewer: Viewer, query: PageQuery): SQL {
  const { terms, status, before, limit, localIds } = query;
  const grams = [...gramsOfOwner(viewer), ...gramsOfTerms(terms)].slice(0, MOST_GRAMS_TRIED);
  // Only uploaded records pile up. Under the other chips there are so few that reading them all is quicker.
  const few = localIds !== undefined || (status !== null && status !== 'uploaded');
  if (grams.length === 0 || few) return scannedPage(viewer, query);
  const condition = allOf(viewer, status, terms.map(matches));
  const bound = grams.map((gram) => sql`${gram}`);
  return sql`${recordsWithGrams(bound, listedBy(status), condition, before ?? NO_END)} ${limitTo(limit)}`;
}

type Spread = [gram: string, word: string | null, blocks: number];

/** In how many recent blocks each of the terms' grams occurs, and each name on the phone that may be near one of them. */
async function spreadsFor(db: Database, terms: SearchTerm[]): Promise<Spread[]> {
  const variants = variantsSought(terms);
  if (variants.length === 0) return [];
  return db.values<Spread>(sql`
    SELECT sought, word, ${recentBlocksWith(sql`sought`)} FROM (
      SELECT ${wordGram('')} || word AS sought, word FROM ${each(variants)} CROSS JOIN name_variants ON variant = value
      UNION SELECT value, NULL FROM ${each(gramsOfTerms(terms))})`);
}

/** Best first. */
export async function nearRecords(
  db: Database,
  viewer: Viewer,
  { search, status, limit }: NearQuery,
): Promise<number[]> {
  const terms = parseSearch(search);
  const spreads = await spreadsFor(db, terms);
  const respellings = respell(
    terms,
    spreads.flatMap(([, word]) => word ?? []),
  );
  if (respellings.length === 0) return [];

  const blocks = new Map(spreads.map(([gram, , count]) => [gram, count]));
  const rarestFirst = (grams: string[]): string[] => grams.sort((a, b) => (blocks.get(a) ?? 0) - (blocks.get(b) ?? 0));
  const termGrams = terms.map((term) => gramsOfTerms([term]));
  // One query serves every respelling, as a row: a bit for each term that stays as typed, then the grams to try.
  const tries = respellings.map((words) => {
    const swapped = words.flatMap((word) => (word === null ? [] : wordGram(word)));
    // One gram for each swapped word, and the rarest of the rest of the query.
    const asTyped = rarestFirst(termGrams.flatMap((grams, at) => (words[at] === null ? grams : [])));
    return {
      kept: words.reduce((bits, word, at) => (word === null ? bits | (1 << at) : bits), 0),
      grams: [...rarestFirst([...swapped, ...asTyped.slice(0, 1)]), ...gramsOfOwner(viewer)],
    };
  });
  const gramColumns = Array.from(
    { length: Math.max(...tries.map(({ grams }) => grams.length)) },
    (_, at) => `gram${at}`,
  );
  const table = tries.map(({ kept, grams }) => [kept, ...gramColumns.map((_, at) => grams[at % grams.length])]);
  const columns = ['kept', ...gramColumns].map((name, at) => `value ->> ${at} AS ${name}`);
  const condition = allOf(viewer, status, [
    ...terms.map((term, at) => or(sql.raw(`NOT kept & ${1 << at}`), matches(term))),
    sql`NOT (${and(...terms.map(matches))})`,
  ]);
  const found = recordsWithGrams(gramColumns.map(sql.raw), listedBy(status), condition, NO_END);
  // CROSS JOIN takes the respellings in their order, and stops at the limit. ORDER BY would have it try them all.
  const rows = await db.values<[number]>(sql`
    WITH respelling AS MATERIALIZED (SELECT ${sql.raw(columns.join(', '))} FROM ${each(table)})
    SELECT DISTINCT value FROM respelling
    CROSS JOIN json_each((SELECT json_group_array(seq) FROM (${found} ${limitTo(limit)}))) ${limitTo(limit)}`);
  return rows.flat();
}
