// What someone who reads `language` types and taps for a visit.
import type { Entries } from '../support/app';
import { birthOf, labelOf, type Visit } from './truth';

const withoutBlanks = (entries: Entries) => Object.fromEntries(Object.entries(entries).filter(([, text]) => text));

export function identityEntries(visit: Visit, language: string) {
  const { date, years, months } = birthOf(visit);
  const [Year, Month, Day] = date.split('-');
  return withoutBlanks({
    'Given name': visit.given,
    'Family name': visit.family,
    Sex: labelOf(visit.sex, language),
    Day,
    Month,
    Year,
    'Estimated age': years,
    'Plus months': months,
    Phone: visit.phone.replace(/(\d{3})(\d{3})$/, ' $1 $2'),
    Village: visit.village,
    'ID type': visit.nationalId && labelOf('NID', language),
    'ID number': visit.nationalId,
  });
}

export function visitEntries(visit: Visit, language: string) {
  const decimal = (number: string) => (language === 'fr' ? number.replace('.', ',') : number);
  const [Systolic, Diastolic] = visit.bp.split('/');
  return withoutBlanks({
    Weight: decimal(visit.kg),
    Height: visit.cm,
    Temperature: decimal(visit.celsius),
    Systolic,
    Diastolic,
    Pulse: visit.pulse,
    'SpO₂': visit.spo2,
    'Respiratory rate': visit.breaths,
    'Visit type': labelOf(visit.type, language),
    Program: labelOf(visit.program, language),
    Payer: labelOf(visit.payer, language),
    Notes: visit.notes,
  });
}
