import { randomUUID } from 'node:crypto';

import type { FormText } from '@/lib/domain/form/formText';
import { readForm } from '@/lib/domain/form/readForm';
import { birthFrom } from '@/lib/domain/people/age';
import type { Patient } from '@/lib/domain/people/patient';
import { asPending, DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import { formText } from './device';

export const TODAY = '2027-01-06';
export const AT = '2027-01-06T12:00:00.000Z';

/** A Pending record, for tests that go straight to a repository or an API. */
export function storedPatient(text: Partial<FormText> = {}, changes: Partial<Patient> = {}): Patient {
  const { details, measured } = readForm(formText(text), TODAY);
  return {
    localId: randomUUID(),
    siteId: 'site-1',
    personId: null,
    details,
    vitals: { id: randomUUID(), ...measured, bmi: bmiOf(measured), takenAt: AT },
    birth: birthFrom(details, TODAY),
    ageEnteredOn: TODAY,
    draftText: null,
    masterVersion: 1,
    createdBy: 'user-a',
    createdAt: AT,
    updatedAt: AT,
    upload: asPending(DRAFT_STATE),
    ...changes,
  };
}
