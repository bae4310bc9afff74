import type { Step } from '@/data/fields';
import { ALL_FIELDS } from '@/lib/domain/fields';
import type { Flag } from '@/lib/domain/flags';
import type { FormField } from '@/lib/domain/formText';

export const fieldLabels: Record<FormField, string> = {
  givenName: 'Given name',
  familyName: 'Family name',
  sexCode: 'Sex',
  birthDay: 'Day',
  birthMonth: 'Month',
  birthYear: 'Year',
  estimatedAgeYears: 'Estimated age',
  estimatedAgeMonths: 'Months',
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
  next: 'Next',
  submit: 'Submit',
  saveDraft: 'Save draft',
  optional: '(optional)',
  stepHasErrors: 'has errors',
  toFix: (labels: string[]): string =>
    `Not saved yet. Check: ${labels.slice(0, 3).join(', ')}${labels.length > 3 ? ` and ${labels.length - 3} more` : ''}`,
  oneNameHint: 'Only one name? Type “-” here.',
  dateOfBirth: 'Date of birth',
  estimateHint: 'Only if the date of birth is not known.',
  vitalsHint: 'Enter at least one.',
  bmi: 'BMI',
  bmiNeeds: 'Needs weight and height',
  carriedOver: 'As last patient:',
  choose: 'Choose…',
  none: 'None',
  recent: 'Recent',
  retiredMark: '(no longer in use)',
  searchList: 'Search this list',
  noOption: 'Nothing matches. Try fewer letters.',
  emptyList: 'This list is empty. Ask the office to add to it.',
  moreOptions: 'There are more. Type to narrow the list.',
  flag: ({ level, forAge }: Flag): string =>
    `${level === 'high' ? 'High' : 'Low'}${forAge ? ' for age' : ''} – recheck`,

  notSaved: (cause: string): string => `Not saved. ${cause} What you typed is still here.`,
  recoveryFailing: 'The phone can’t keep a copy of this form. Its storage may be full. Don’t close the app.',
  refused: 'Not saved. This record was uploaded, changed or deleted after you opened it. What you typed is still here.',
  cannotOpen: 'This record can’t be edited now. It may have been uploaded.',

  keepDraftTitle: 'Keep as a draft?',
  keepDraftBody: 'A draft stays on this phone until you submit it.',
  keepDraft: 'Keep draft',
  dropChangesTitle: 'Discard your changes?',
  dropChangesBody: 'The record stays as it was. To keep the changes, go on editing and press Submit.',
  keepEditing: 'Keep editing',
  discard: 'Discard',

  duplicateTitle: 'Possible duplicate',
  duplicateBody: 'This person may already be registered at this site.',
  colleagueMatch: 'A colleague’s record on this phone matches.',
  continue: 'Continue and save',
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
