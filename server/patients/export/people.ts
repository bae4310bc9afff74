import { LruMap } from 'toad-cache';

import { personOf } from '@/lib/domain/people/links';

import type { Database } from '../../database/tables';
import type { PatientRow } from '../../database/tables/patients';
import { linksFrom, officeLinksOf } from '../links';

/** Someone who comes daily makes a long chain. Knowing the person of their last visit saves following it each time. */
const VISITS_REMEMBERED = 10_000;

/** Gives each page's rows with `personId` as the export means it: the first visit's ID, and null on that visit. */
export function firstVisitReader(db: Database): (page: PatientRow[]) => Promise<PatientRow[]> {
  const personOfVisit = new LruMap<string>(VISITS_REMEMBERED);

  return async (sent) => {
    const decided = await officeLinksOf(
      db,
      sent.map(({ localId }) => localId),
    );
    const page = sent.map((row) => {
      const personId = decided.get(row.localId);
      return personId === undefined ? row : { ...row, personId };
    });
    const linkedTo = page.flatMap(({ personId }) => personId ?? []);
    const known = new Map(linkedTo.map((id) => [id, personOfVisit.get(id)]));
    const links = await linksFrom(
      db,
      linkedTo.filter((id) => !known.get(id)),
    );
    return page.map((row) => {
      if (row.personId === null) return row;
      const person = known.get(row.personId) ?? personOf(row.personId, links);
      personOfVisit.set(row.localId, person);
      return { ...row, personId: person === row.localId ? null : person };
    });
  };
}
