import { detailsIn } from '../form/fields';
import { fieldValuesOf, type WirePatient } from '../wire/patient';
import { birthFrom, isSameEstimate } from './age';
import { toWire, type Patient } from './patient';
import { visitDay } from './visitDay';

function correctableIn(record: WirePatient): string {
  return JSON.stringify([record.siteId, record.vitals.takenAt, fieldValuesOf(record)]);
}

/** The record with the office's values, or null if it has them already. */
export function asCorrected(patient: Patient, office: WirePatient): Patient | null {
  if (correctableIn(toWire(patient)) === correctableIn(office)) return null;
  const details = detailsIn(office);
  const day = visitDay(office.vitals);
  const sameAge = details.dateOfBirth === patient.details.dateOfBirth && isSameEstimate(details, patient.details);
  // The office takes an estimate as the age on the visit's day.
  const age = sameAge && day === visitDay(patient.vitals) ? {} : { birth: birthFrom(details, day), ageEnteredOn: day };
  return {
    ...patient,
    ...age,
    details,
    siteId: office.siteId,
    vitals: { ...office.vitals, id: patient.vitals.id },
    // What it had borrowed may have been somebody else's.
    origins: { ...patient.origins, borrowed: {} },
  };
}
