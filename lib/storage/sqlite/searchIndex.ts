// The search index notes which records hold each gram: a run of one to three characters. Records are grouped in
// blocks of 64, so one integer says which of a block's records hold a gram, with a bit for each. A search ANDs the
// integers of a few of its grams, block by block, and reads only the records whose bits are still set.
import { sql, type SQL } from 'drizzle-orm';

import { spellingsIn } from '@/lib/domain/matching/identity';
import { shortId } from '@/lib/domain/people/patient';
import type { SearchKeys, SearchTerm } from '@/lib/domain/search/search';
import { unheard } from '@/utils/progress';

import type { Database } from './connection';
import { each } from './each';
import { createGrams, type Grams } from './grams';

const LONGEST_GRAM = 3;
const BLOCK_SIZE = 64;
const SAMPLED_BLOCKS = 64;
const BITS_WRITTEN_AT_ONCE = 2 ** 15;

export interface Indexed extends SearchKeys {
  seq: number;
  localId: string;
  createdBy: string;
  nameKey: string;
}

function runsOf(text: string, length: number): string[] {
  const characters = Array.from(text);
  return characters.slice(length - 1).map((_, at) => characters.slice(at, at + length).join(''));
}

/** The owner is indexed too, so that a registrar's search skips colleagues' records unread. */
export const ownerGram = (userId: string): string => `owner:${userId}`;
/** And so is each whole word of the name, for near spellings. */
export const wordGram = (word: string): string => `word:${word}`;

export function gatherGrams(grams: Grams, record: Indexed): Grams {
  const { seq, localId, createdBy, nameKey, searchText, joinedNames } = record;
  grams.startRecord(seq);
  for (const word of searchText.toLowerCase().split(/[ -]/)) grams.addRuns(word, 1, LONGEST_GRAM);
  for (const text of [...spellingsIn(joinedNames), shortId(localId)]) grams.addRuns(text, LONGEST_GRAM, LONGEST_GRAM);
  for (const word of spellingsIn(nameKey)) grams.add(wordGram(word));
  grams.add(ownerGram(createdBy));
  return grams;
}

/** In SQL, because JavaScript's bit operators stop at 32. */
const bitOf = (seq: string): string => `(1 << (${seq} % ${BLOCK_SIZE}))`;

/** Signed, as SQLite's integers are. */
const BITS = Array.from({ length: BLOCK_SIZE }, (_, at) => BigInt.asIntN(BLOCK_SIZE, 1n << BigInt(at)));

/** The records' bits, as JSON by block. */
function bitsByBlock(seqs: Int32Array): string {
  const blocks: string[] = [];
  for (let at = 0, bits = 0n; at < seqs.length; at += 1) {
    const seq = seqs[at] ?? 0;
    const block = Math.floor(seq / BLOCK_SIZE);
    bits |= BITS[seq % BLOCK_SIZE] ?? 0n;
    if (at + 1 < seqs.length && block === Math.floor((seqs[at + 1] ?? 0) / BLOCK_SIZE)) continue;
    blocks.push(`"${block}":${bits}`);
    bits = 0n;
  }
  return `{${blocks.join()}}`;
}

/** In the index's own order, in which SQLite takes rows several times as fast. */
export async function addToSearchIndex(db: Database, grams: Grams, progress = unheard): Promise<void> {
  const inOrder = grams.sorted();
  const total = inOrder.reduce((sum, { seqs }) => sum + seqs.length, 0);
  let [pairs, gathered, written] = [[] as string[], 0, 0];
  for (const { text, seqs } of inOrder) {
    pairs.push(`${JSON.stringify(text)}:${bitsByBlock(seqs)}`);
    gathered += seqs.length;
    if (gathered < Math.min(total, written + BITS_WRITTEN_AT_ONCE)) continue;
    await db.run(sql`
      INSERT INTO search_grams SELECT gram.key, word.key, word.value
      FROM json_each(${`{${pairs.join()}}`}) gram, json_each(gram.value) word WHERE true
      ON CONFLICT (gram, block) DO UPDATE SET bits = bits | excluded.bits`);
    [pairs, written] = [[], gathered];
    progress(written / total);
  }
}

export async function removeFromSearchIndex(db: Database, record: Indexed): Promise<void> {
  const grams = gatherGrams(createGrams(), record)
    .sorted()
    .map(({ text }) => text);
  const its = sql`block = ${Math.floor(record.seq / BLOCK_SIZE)} AND gram IN (SELECT value FROM ${each(grams)})`;
  await db.run(sql`UPDATE search_grams SET bits = bits & ~${sql.raw(bitOf(String(record.seq)))} WHERE ${its}`);
  await db.run(sql`DELETE FROM search_grams WHERE bits = 0 AND ${its}`);
}

export async function changeOwnerInSearchIndex(db: Database, from: string, to: string): Promise<void> {
  await db.run(sql`
    INSERT INTO search_grams SELECT ${ownerGram(to)}, block, bits FROM search_grams WHERE gram = ${ownerGram(from)}
    ON CONFLICT (gram, block) DO UPDATE SET bits = bits | excluded.bits`);
  await db.run(sql`DELETE FROM search_grams WHERE gram = ${ownerGram(from)}`);
}

/** Grams that every match has. The terms take turns, since two words rule out more than one word's halves. */
export function gramsOfTerms(terms: SearchTerm[]): string[] {
  const runs = terms.map(({ core }) => runsOf(core, Math.min(LONGEST_GRAM, Array.from(core).length)));
  const spread = [0, 1, 0.5, 0.75, 0.25].flatMap((along) =>
    runs.flatMap((ofTerm) => ofTerm[Math.floor(along * (ofTerm.length - 1))] ?? []),
  );
  return [...new Set(spread)];
}

/** How common a gram is, judged by a sample so that the cost doesn't grow. */
export function recentBlocksWith(gram: SQL): SQL {
  const first = sql.raw(`(SELECT max(seq) FROM patients) / ${BLOCK_SIZE} - ${SAMPLED_BLOCKS}`);
  return sql`(SELECT count(*) FROM search_grams WHERE gram = ${gram} AND block > ${first})`;
}

/** A query for the `seq` of each record in `source` that has all the grams and meets the condition, newest first. */
export function recordsWithGrams(grams: SQL[], source: string, condition: SQL, before: number): SQL {
  const bitsUpTo = (last: number): string =>
    grams
      .slice(0, last + 1)
      .map((_, at) => `g${at}.bits`)
      .join(' & ');
  const words = grams.map(
    (gram, at) => sql`${sql.raw(`g${at}.block = g0.block AND ${bitsUpTo(at)} AND g${at}.gram`)} = ${gram}`,
  );
  // CROSS JOIN fixes the order of the loops, and the + keeps SQLite to the block's own bounds.
  const tables = [...grams.map((_, at) => `search_grams g${at}`), source].join(' CROSS JOIN ');
  const bits = `(${bitsUpTo(grams.length - 1)})`;
  // Most blocks that are left hold one record, so the empty quarters at each end are skipped.
  const skipped = (shift: string): string =>
    `16 * (${[16, 32, 48].map((by) => `(${bits} ${shift} ${by} = 0)`).join(' + ')})`;
  const inBlock = `seq >= g0.block * ${BLOCK_SIZE} + ${skipped('<<')} AND seq < (g0.block + 1) * ${BLOCK_SIZE} - ${skipped('>>')}`;
  return sql`
    SELECT seq FROM ${sql.raw(tables)}
    WHERE g0.block <= ${Math.floor(before / BLOCK_SIZE)} AND ${sql.join(words, sql` AND `)}
    AND ${sql.raw(`${inBlock} AND ${bits} & ${bitOf('seq')}`)} AND +seq < ${before} AND ${condition}
    ORDER BY g0.block DESC, seq DESC`;
}
