import { ageBandName } from '@/constants/words/ages';
import { english } from '@/constants/words/english';
import { TALLY_AGE_BANDS } from '@/data/ageBands';
import type { Links } from '@/lib/domain/people/links';
import { tallyOf, type Count, type Line } from '@/lib/domain/people/tally';
import type { DayOf } from '@/lib/domain/people/visitDay';

import type { Database } from '../database/tables';
import type { MasterList } from '../database/tables/master';
import { linksFrom } from '../patients/links';
import { inPages } from '../review/records';
import type { ReportedVisit } from './visits';

export type LabelledLine = Line & { label: string };

export interface Figures extends Count {
  /** Visits with at least one flagged reading. */
  flagged: number;
  flaggedPeople: number;
  bySite: LabelledLine[];
  bySex: LabelledLine[];
  byAgeBand: LabelledLine[];
  byVisitType: LabelledLine[];
  byProgram: LabelledLine[];
}

function labelled({ key, people, visits }: Line, label: string): LabelledLine {
  return { key, label, people, visits };
}

/** Adds the lines that have no name, so that none is dropped. */
function withTheRest(named: LabelledLine[], lines: Line[]): LabelledLine[] {
  const keys = new Set(named.map(({ key }) => key));
  const rest = lines.filter(({ key }) => !keys.has(key));
  return [...named, ...rest.map((line) => labelled(line, line.key ?? english('common.notGiven')))];
}

/** In the list's order, as staff see it. */
async function listedLines(db: Database, list: MasterList, lines: Line[]): Promise<LabelledLine[]> {
  const lineOf = new Map(lines.map((line) => [line.key, line]));
  const entries = await db.selectFrom('masterEntries').selectAll().where('list', '=', list).orderBy('code').execute();
  const counted = entries
    .flatMap((entry) => {
      const line = lineOf.get(entry.code);
      return line ? { ...entry, line } : [];
    })
    .sort((a, b) => (list === 'site' ? 0 : a.sortOrder - b.sortOrder) || a.label.localeCompare(b.label, 'en'));
  const named = counted.map(({ line, code, label, region }) => {
    const hasNamesake = counted.some((other) => other.label === label && other.code !== code);
    return labelled(line, hasNamesake ? `${label} (${region || code})` : label);
  });
  return withTheRest(named, lines);
}

/** Every band, so that an empty one reads 0. */
function ageLines(lines: Line[]): LabelledLine[] {
  const bands = TALLY_AGE_BANDS.map(({ key }) =>
    labelled(lines.find((line) => line.key === key) ?? { key, people: 0, visits: 0 }, ageBandName(english, key)),
  );
  return withTheRest(bands, lines);
}

async function linksOf(trx: Database, visits: ReportedVisit[]): Promise<Links> {
  const links = new Map<string, string>();
  for (const page of inPages(visits.map(({ localId }) => localId))) {
    for (const [localId, personId] of await linksFrom(trx, page)) links.set(localId, personId);
  }
  return links;
}

/** Call it in the snapshot that `visits` were read in. */
export async function figuresOf(trx: Database, visits: ReportedVisit[], dayOf: DayOf): Promise<Figures> {
  const links = await linksOf(trx, visits);
  const tally = tallyOf(visits, links, dayOf);
  const flaggedVisits = visits.filter((visit) => visit.flagged);
  const flagged = tallyOf(flaggedVisits, links, dayOf);
  return {
    people: tally.people,
    visits: tally.visits,
    flagged: flagged.visits,
    flaggedPeople: flagged.people,
    bySite: await listedLines(trx, 'site', tally.siteId),
    bySex: await listedLines(trx, 'sex', tally.sexCode),
    byAgeBand: ageLines(tally.ageBand),
    byVisitType: await listedLines(trx, 'visit_type', tally.visitTypeCode),
    byProgram: await listedLines(trx, 'program', tally.programCode),
  };
}
