import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { formatDate } from '@/constants/strings/dates';
import { fieldLabels, fieldUnits, form } from '@/constants/strings/form';
import type { Step } from '@/data/fields';
import { useMasterItem } from '@/hooks/listQueries';
import { ageOn } from '@/lib/domain/age';
import { localDate } from '@/lib/domain/calendar';
import { isCodedField, LIST_OF_FIELD, VITAL_NAMES, type CodedField, type VitalName } from '@/lib/domain/fields';
import { flagFor } from '@/lib/domain/flags';
import { BIRTH_FIELDS, FIELDS_OF_STEP, type FormField, type FormText } from '@/lib/domain/formText';
import type { Patient } from '@/lib/domain/patient';

import { AmberFlag } from './AmberFlag';

interface ValuesProps {
  text: FormText;
  /** The saved record that `text` shows, if there is one. It adds the BMI, the flags and the date in words. */
  saved?: Patient;
}

function CodedValue({ field, code }: { field: CodedField; code: string }): ReactNode {
  const item = useMasterItem(LIST_OF_FIELD[field], code);
  const label = item?.active === false ? `${item.label} ${form.retiredMark}` : (item?.label ?? code);
  return <LabelledValue label={fieldLabels[field]} value={label} />;
}

function BirthDateValue({ text, saved }: ValuesProps): ReactNode {
  const date = saved?.details.dateOfBirth;
  const typed = BIRTH_FIELDS.map((part) => text[part]);
  const asTyped = typed.some(Boolean) ? typed.map((part) => part || '?').join(' / ') : '';
  return <LabelledValue label={form.dateOfBirth} value={date ? `${formatDate(date)} (${date})` : asTyped} />;
}

function VitalFlag({ name, saved: { vitals, birth } }: { name: VitalName; saved: Patient }): ReactNode {
  return <AmberFlag flag={flagFor(name, vitals[name], ageOn(birth, localDate(vitals.takenAt)))} />;
}

function Value({ field, text, saved }: ValuesProps & { field: FormField }): ReactNode {
  if (isCodedField(field)) return <CodedValue field={field} code={text[field]} />;
  if (field === 'birthDay') return <BirthDateValue text={text} saved={saved} />;
  if (field === 'birthMonth' || field === 'birthYear') return null;
  const vital = VITAL_NAMES.find((name) => name === field);
  const unit = fieldUnits[field];
  return (
    <>
      <LabelledValue label={fieldLabels[field]} value={text[field] && unit ? `${text[field]} ${unit}` : text[field]}>
        {vital && saved ? <VitalFlag name={vital} saved={saved} /> : null}
      </LabelledValue>
      {field === 'heightCm' && saved ? (
        <LabelledValue label={form.bmi} value={saved.vitals.bmi?.toFixed(1) ?? ''} />
      ) : null}
    </>
  );
}

/** Every field of one step, read-only. */
export function RecordValues({ step, ...values }: ValuesProps & { step: Step }): ReactNode {
  return FIELDS_OF_STEP[step].map((field) => <Value key={field} field={field} {...values} />);
}
