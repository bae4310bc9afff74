import type { Viewer } from '@/lib/domain/accounts/session';
import { VITAL_NAMES } from '@/lib/domain/form/fields';
import { personOf, recordsOfPerson } from '@/lib/domain/people/links';
import type { Patient, VitalSigns } from '@/lib/domain/people/patient';
import type { Repository } from '@/lib/storage/repository';
import type { Sighting } from '@/lib/storage/repository/links';

/** A record's form, as far as it matters to whose records it may see and which of them are other people's. */
export interface FormOf {
  viewer: Viewer;
  localId: string;
}

/** Someone who is on the device, as the user of a form may see them. */
export interface KnownPerson {
  localIds: string[];
  /** Oldest first. Empty if all are colleagues' or deleted. */
  visits: Patient[];
  /** Of the newest record, whoever made it. */
  lastSeen: Sighting | null;
}

/** Whom a form is linked to. */
export interface LinkedPerson {
  /** The record that it is linked to or, if that can't be seen, the person's newest that can. */
  visit: Patient | null;
  seen: Sighting | null;
  /** Of the person's other visits, oldest first. */
  readings: VitalSigns[];
}

/** `apartFrom` is a record whose stored link doesn't count, since its open form may have changed that. */
export async function recordsJoinedTo(repository: Repository, localId: string, apartFrom?: string): Promise<string[]> {
  const links = new Map(await repository.links.around([localId]));
  if (apartFrom) links.delete(apartFrom);
  return recordsOfPerson(personOf(localId, links), links).filter((id) => id !== apartFrom);
}

export async function knownPerson(repository: Repository, form: FormOf, localId: string): Promise<KnownPerson> {
  const localIds = await recordsJoinedTo(repository, localId, form.localId);
  return {
    localIds,
    visits: await repository.overview.among(form.viewer, localIds),
    lastSeen: await repository.links.lastSighting(localIds),
  };
}

export async function linkedPerson(repository: Repository, form: FormOf, personId: string): Promise<LinkedPerson> {
  const { visits, lastSeen } = await knownPerson(repository, form, personId);
  const visit = visits.find(({ localId }) => localId === personId) ?? visits.at(-1) ?? null;
  const readings = visits
    .map(({ vitals }) => vitals)
    .filter((vitals) => VITAL_NAMES.some((name) => vitals[name] !== null))
    .sort((a, b) => Date.parse(a.takenAt) - Date.parse(b.takenAt));
  return { visit, seen: visit ?? lastSeen, readings };
}
