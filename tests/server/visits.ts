import { readReport } from '@/server/report';

import { aPatient } from './harness';

/** A record that was made, by its device's clock, at `time`. Its one reading is normal at any age. */
export function visitAt(time: string, fields = {}, vitals = {}) {
  const at = new Date(time).toISOString();
  const patient = aPatient({ createdAt: at, updatedAt: at, ...fields });
  return { ...patient, vitals: { id: patient.vitals.id, takenAt: at, temperatureC: 36.8, ...vitals } };
}

export const reportOf = (db, from, to = from, request = {}) =>
  readReport(db, { from, to, timeZone: 'UTC', ...request });
