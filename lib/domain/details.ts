import { isRealDate, type CalendarDate } from './calendar';
import { LIMITS } from './limits';
import { familyNameProblem, givenNameProblem } from './names';
import { rangeProblem } from './numbers';
import { phoneProblem } from './phone';
import { presentProblems, type Problem, type Problems } from './problems';
import { characterCount, firstControlCharacter } from './text';

/** What staff enter about a patient, vitals aside. */
export interface PatientDetails {
  givenName: string;
  familyName: string;
  sexCode: string;
  dateOfBirth: CalendarDate | null;
  estimatedAgeYears: number | null;
  phone: string | null;
  villageCode: string | null;
  idDocTypeCode: string | null;
  idDocNumber: string | null;
  visitTypeCode: string;
  programCode: string | null;
  payerCode: string | null;
  notes: string | null;
}

function freeTextProblem(text: string | null, max: number): Problem | undefined {
  if (text === null) return undefined;
  if (characterCount(text) > max) return { code: 'too_long', max };
  const character = firstControlCharacter(text);
  return character === undefined ? undefined : { code: 'bad_character', character };
}

function estimateProblem({ dateOfBirth, estimatedAgeYears }: PatientDetails): Problem | undefined {
  if (estimatedAgeYears === null) return dateOfBirth === null ? { code: 'no_age' } : undefined;
  if (dateOfBirth !== null) return { code: 'both_ages' };
  return rangeProblem(estimatedAgeYears, { min: 0, max: LIMITS.ageYears, whole: true });
}

/** The rules that hold on any day and with any master lists, so the server applies them too. */
export function detailsProblems(details: PatientDetails): Problems<keyof PatientDetails> {
  const { dateOfBirth, phone } = details;
  return presentProblems<keyof PatientDetails>({
    givenName: givenNameProblem(details.givenName),
    familyName: familyNameProblem(details.familyName),
    sexCode: details.sexCode ? undefined : { code: 'required' },
    dateOfBirth: dateOfBirth === null || isRealDate(dateOfBirth) ? undefined : { code: 'no_such_date' },
    estimatedAgeYears: estimateProblem(details),
    phone: phone === null ? undefined : phoneProblem(phone),
    idDocNumber: freeTextProblem(details.idDocNumber, LIMITS.idNumberLength),
    visitTypeCode: details.visitTypeCode ? undefined : { code: 'required' },
    notes: freeTextProblem(details.notes, LIMITS.notesLength),
  });
}
