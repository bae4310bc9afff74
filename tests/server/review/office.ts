import { text } from 'node:stream/consumers';

import type { FormText } from '@/lib/domain/form/formText';
import { toWire } from '@/lib/domain/people/patient';
import type { WirePatient } from '@/lib/domain/wire/patient';
import { reviewPages, type Entry } from '@/server/review/entries';
import { reviewText, type ReviewFormat } from '@/server/review/text';

import { AT, storedPatient } from '../../support/patients';
import { nextTestId } from '../../support/random';
import { demoRegistry, setServerTime, store, type Engine } from '../harness';

export const HALIMA = {
  givenName: 'Halima',
  familyName: 'Testabdi',
  birthYear: '1988',
  birthMonth: '3',
  birthDay: '5',
};

export function visit(typed: Partial<FormText>, changes: Partial<WirePatient> = {}, takenAt = AT): WirePatient {
  const patient = toWire(storedPatient(typed));
  return { ...patient, siteId: 'S1', ...changes, vitals: { ...patient.vitals, takenAt } };
}

export const pair = (...records: WirePatient[]) => records.map(({ localId }) => localId).sort();

/** A registry whose date is that of the test patients. */
export async function officeWith(engine: Engine, ...records: WirePatient[]) {
  setServerTime(AT);
  const registry = await demoRegistry(engine);
  const { db } = registry;
  await store(db, ...records);
  const printed = (format: ReviewFormat) => text(reviewText(reviewPages(db, { timeZone: 'UTC' }), format));
  const review = async (): Promise<Entry[]> => JSON.parse(await printed('json'));
  return {
    ...registry,
    printed,
    review,
    kinds: async () => (await review()).map(({ kind }) => kind),
    pairs: async () => (await review()).map(({ localIds }) => localIds.sort()),
    report: ({ localId }: WirePatient, words: string) =>
      db
        .insertInto('mistakes')
        .values({ id: nextTestId(), localId, text: words, reportedBy: 'user', reportedAt: AT, receivedAt: AT })
        .execute(),
  };
}
