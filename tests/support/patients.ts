import type { FormText } from '@/lib/domain/form/formText';
import { readForm } from '@/lib/domain/form/readForm';
import { birthFrom } from '@/lib/domain/people/age';
import { ALL_TYPED } from '@/lib/domain/people/origins';
import type { Patient } from '@/lib/domain/people/patient';
import { asPending, DRAFT_STATE } from '@/lib/domain/queue/uploadState';
import { bmiOf } from '@/lib/domain/vitals/bmi';

import { formText } from './device';
import { nextTestId } from './random';

export const TODAY = '2027-01-06';
export const AT = '2027-01-06T12:00:00.000Z';

/** A Pending record, for tests that go straight to a repository or an API. */
export function storedPatient(text: Partial<FormText> = {}, changes: Partial<Patient> = {}): Patient {
  const { details, measured } = readForm(formText(text), TODAY);
  return {
    localId: nextTestId(),
    siteId: 'site-1',
    personId: null,
    origins: ALL_TYPED,
    details,
    vitals: { id: nextTestId(), ...measured, bmi: bmiOf(measured), takenAt: AT },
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
