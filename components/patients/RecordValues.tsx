import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { dotted } from '@/constants/strings/common';
import { formatDate } from '@/constants/strings/dates';
import { fieldLabels, fieldUnits, form } from '@/constants/strings/form';
import { detail } from '@/constants/strings/patients';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { readBirthDate } from '@/lib/domain/form/birthDate';
import { isCodedField, LIST_OF_FIELD, type CodedField, type Field, type FieldName } from '@/lib/domain/form/fields';
import { AGE_FIELDS, BIRTH_FIELDS, FORM_FIELDS, inputsOf, isTyped, type FormText } from '@/lib/domain/form/formText';

function CodedValue({ field, code }: { field: CodedField; code: string }): ReactNode {
  const item = useMasterItem(LIST_OF_FIELD[field], code);
  const label = dotted(item?.label ?? code, item?.region);
  return (
    <LabelledValue label={fieldLabels[field]} value={item?.active === false ? `${label} ${form.retiredMark}` : label} />
  );
}

function Value({ name, text }: { name: FieldName; text: FormText }): ReactNode {
  const today = useToday();
  if (isCodedField(name)) return <CodedValue field={name} code={text[name]} />;
  if (name !== 'dateOfBirth')
    return <LabelledValue label={fieldLabels[name]} value={`${text[name]} ${fieldUnits[name] ?? ''}`.trim()} />;
  const { date } = readBirthDate(text, today);
  return (
    <LabelledValue
      label={form.dateOfBirth}
      value={date ? formatDate(date) : BIRTH_FIELDS.map((part) => text[part] || '?').join(' / ')}
    />
  );
}

function isGiven(name: FieldName, text: FormText): boolean {
  return inputsOf(name).some((input) => isTyped(text[input]));
}

/** Those of `fields` that were given, read-only. */
export function RecordValues({ fields, text }: { fields: readonly Field[]; text: FormText }): ReactNode {
  return fields.map(({ name }) => (isGiven(name, text) ? <Value key={name} name={name} text={text} /> : null));
}

/** The blanks, in one line. An age is given one way or the other, so neither way counts as one. */
export function NotGiven({ text }: { text: FormText }): ReactNode {
  const blank = FORM_FIELDS.filter((input) => !AGE_FIELDS.includes(input) && !isTyped(text[input]));
  return blank.length > 0 ? (
    <Txt variant="hint">{detail.notGiven(blank.map((input) => fieldLabels[input]))}</Txt>
  ) : null;
}
