import type { Step } from '@/data/fields';
import { ALL_FIELDS, type VitalName } from '@/lib/domain/form/fields';
import { fieldOfInput, type FormField } from '@/lib/domain/form/formText';
import type { Flag } from '@/lib/domain/vitals/flags';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';

import { firstFew } from './common';
import { formatAge } from './dates';

export const fieldLabels: Record<FormField, string> = {
  givenName: 'Given name',
  familyName: 'Family name',
  sexCode: 'Sex',
  birthDay: 'Day',
  birthMonth: 'Month',
  birthYear: 'Year',
  estimatedAgeYears: 'Estimated age',
  estimatedAgeMonths: 'Plus months',
  phone: 'Phone',
  villageCode: 'Village',
  idDocTypeCode: 'ID type',
  idDocNumber: 'ID number',
  weightKg: 'Weight',
  heightCm: 'Height',
  temperatureC: 'Temperature',
  systolic: 'Systolic',
  diastolic: 'Diastolic',
  pulseBpm: 'Pulse',
  spo2Pct: 'SpO₂',
  respRate: 'Respiratory rate',
  visitTypeCode: 'Visit type',
  programCode: 'Program',
  payerCode: 'Payer',
  notes: 'Notes',
};

export const fieldUnits: Partial<Record<FormField, string>> = Object.fromEntries(
  ALL_FIELDS.flatMap((field) => (field.kind === 'number' ? [[field.name, field.unit]] : [])),
);

export const stepNames: Record<Step, string> = {
  identity: 'Identity',
  vitals: 'Vitals',
  administrative: 'Administrative',
};

export const form = {
  titles: { new: 'New patient', draft: 'Draft', submitted: 'Edit patient' },
  editing: 'Editing',
  next: 'Next',
  submit: 'Submit',
  saveDraft: 'Save draft',
  stepHasErrors: 'has errors',
  toFix: (labels: string[]): string => `Not saved yet. Check: ${firstFew(labels, 3)}`,
  oneNameHint: 'Only one name? Type -',
  dateOfBirth: 'Date of birth',
  useEstimate: (age: string): string => `Use ${age}`,
  shortUnits: { years: 'y' } as Partial<Record<string, string>>,
  bmi: 'BMI',
  site: 'Site',
  begunBy: 'Begun by',
  changeSite: 'Change',
  retiredMark: '(no longer in use)',
  flag: ({ level, forAge }: Flag): string =>
    `${level === 'high' ? 'High' : 'Low'}${forAge ? ' for age' : ''} – recheck`,
  summary: 'What will be saved',
  noVitals: 'No vitals yet',

  notSaved: (cause: string): string => `Not saved. ${cause} What you typed is still here.`,
  recoveryFailing: 'The phone can’t keep a copy of this form. Its storage may be full. Don’t close the app.',
  refused: 'Not saved. This record was uploaded, changed or deleted after you opened it. What you typed is still here.',
  cannotOpen: 'This record can’t be edited now. It may have been uploaded.',
};

/** One of the ages and one of the vitals is needed, so none of those is called optional. */
export function labelWithOptional(input: FormField): string {
  const { required, step, kind } = fieldOfInput(input);
  const oneOfSeveral = step === 'vitals' || kind === 'birthDate' || input === 'estimatedAgeYears';
  return required || oneOfSeveral ? fieldLabels[input] : `${fieldLabels[input]} (optional)`;
}

/** As "Pulse 72 /min", on one line. */
export function formatReading(name: VitalName, value: number | null): string {
  return `${fieldLabels[name]} ${value} ${fieldUnits[name]}`.replaceAll(' ', '\u00A0');
}

export const pickList = {
  choose: 'Choose…',
  none: 'None',
  search: 'Search this list',
  noMatch: 'Nothing matches. Try fewer letters.',
  noMatchAtAll: 'Nothing matches.',
  empty: 'This list is empty. Ask the office to add to it.',
  more: 'There are more. Type to narrow the list.',
  villageNotListed: 'Not listed? Leave the village blank, and put its name in Notes.',
  putInNotes: 'Put it in Notes',
  inNotes: 'Not in the list. Kept in Notes.',
  removeVillage: 'Remove village from Notes',
};

export const questions = {
  keepEditing: 'Keep editing',
  leaving: {
    new: {
      title: 'Keep as a draft?',
      body: 'A draft stays on this phone until you submit it.',
      keep: 'Keep draft',
      discard: 'Discard',
    },
    draft: {
      title: 'Keep your changes?',
      body: 'If you discard the changes, the draft stays as it was.',
      keep: 'Keep changes',
      discard: 'Discard changes',
    },
    submitted: {
      title: 'Discard your changes?',
      body: 'The record stays as it was. To keep the changes, go on editing and press Submit.',
      keep: null,
      discard: 'Discard changes',
    },
  },

  duplicate: 'Possible duplicate',
  colleagues: 'A colleague’s patient',
  seen: (when: string, site: string): string => `Seen at ${site} · ${when}`,
  samePerson: 'Same person',
  openRecord: 'Open that record',
  openRecordNote: 'If you open it, this form won’t be saved.',
  someoneElse: 'No, continue',

  size: 'Is this right?',
  sizeBody: ({ weightKg, heightCm, bmi, age }: UnlikelySize): string => {
    const sizes = [weightKg && `${weightKg} kg`, heightCm && `${heightCm} cm`].filter(Boolean).join(' and ');
    return `${sizes}${bmi ? ` (BMI ${bmi.toFixed(1)})` : ''} is very unusual for someone aged ${formatAge(age)}.`;
  },
  sizeWrong: 'Correct it',
  sizeRight: 'Yes, save',
};

export const returnVisit = {
  of: (name: string): string => `Linked to ${name}`,
  colleagues: 'a colleague’s patient',
  deleted: 'a deleted record',
  notSame: 'Not the same',
  saidNo: 'You said that this is a different person.',
  checkAgain: 'Check again',
  noMatchNow: 'Nobody on this phone matches now.',
  otherValue: { earlier: 'Earlier visit', typed: 'You typed' },
  use: 'Use',
  useValue: (value: string): string => `Use ${value}`,
  lastReadings: (when: string): string => `Last readings, ${when}`,
};

export const recovery = {
  resumable: 'Unfinished form',
  notSent: 'These changes were not sent',
  notSentBody: 'Someone else used this phone before you submitted them. Tell the office if they matter.',
  unreadable: 'An unfinished form could not be read back. Saved records are not affected.',
  finishFirst: 'Resume it, or discard it to go on.',
  resume: 'Resume',
  discard: 'Discard',
  view: 'View',
};
