import { SEES_ALL } from '@/lib/domain/accounts/session';
import { parseStoredForm } from '@/lib/domain/form/formText';
import { readForm } from '@/lib/domain/form/readForm';
import { birthFrom } from '@/lib/domain/people/age';
import type { Links } from '@/lib/domain/people/links';
import { parseOrigins, storedOrigins } from '@/lib/domain/people/origins';
import { textOf, withoutErased } from '@/lib/domain/people/returnVisit';
import { localDate } from '@/lib/domain/time/calendar';
import type { Repository } from '@/lib/storage/repository';

async function clearDrafts({ overview, patients }: Repository, erasedId: string, joined: Links): Promise<void> {
  const linkedToIt = [...joined.keys()].filter((localId) => joined.get(localId) === erasedId);
  for (const record of await overview.among(SEES_ALL, linkedToIt)) {
    if (record.upload.status !== 'draft' || record.personId !== erasedId) continue;
    const { text, origins } = withoutErased({ ...record, text: textOf(record) }, erasedId);
    const { details } = readForm(text, localDate(record.updatedAt));
    const birth = birthFrom(details, record.ageEnteredOn);
    await patients.save({ ...record, draftText: text, origins, details, birth });
  }
}

async function clearRecoveredForms({ unsaved, patients }: Repository, erasedId: string): Promise<void> {
  for (const row of await unsaved.linkedTo(erasedId)) {
    const typed = parseStoredForm(row.json);
    const record = await patients.get(SEES_ALL, row.localId);
    if (!typed || (record && record.upload.status !== 'draft')) continue;
    const { text, origins } = withoutErased({ ...row, text: typed, origins: parseOrigins(row.origins) }, erasedId);
    await unsaved.put({ ...row, json: JSON.stringify(text), origins: storedOrigins(origins) });
  }
}

/**
 * Removes a record that the office has erased, and what it lent to drafts and unfinished forms. A visit that has been
 * submitted is a record in its own right, and stays whole until the office erases it too. `joined` holds the links
 * around the record.
 */
export async function removeErased(
  repository: Repository,
  localId: string,
  seal: string,
  joined: Links,
): Promise<void> {
  const { patients, unsaved, links, office } = repository;
  const personId = (await patients.get(SEES_ALL, localId))?.personId;
  await clearDrafts(repository, localId, joined);
  await clearRecoveredForms(repository, localId);
  await patients.remove(localId);
  await unsaved.remove(localId, null);
  if (personId) await links.keepIfNeeded(localId, personId);
  await office.keepErasure(localId, seal);
}
