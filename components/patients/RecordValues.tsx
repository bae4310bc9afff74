import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { formatDate } from '@/constants/words/dates';
import { withUnit } from '@/constants/words/fields';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { readBirthDate } from '@/lib/domain/form/birthDate';
import { isCodedField, LIST_OF_FIELD, type CodedField, type Field, type FieldName } from '@/lib/domain/form/fields';
import { BIRTH_FIELDS, inputsOf, isTyped, type FormText } from '@/lib/domain/form/formText';

function CodedValue({ field, code }: { field: CodedField; code: string }): ReactNode {
  const t = useWords();
  const item = useMasterItem(LIST_OF_FIELD[field], code);
  const label = dotted(item?.label ?? code, item?.region);
  return (
    <LabelledValue
      label={t(`fields.${field}`)}
      value={item?.active === false ? t('form.retired', { choice: label }) : label}
    />
  );
}

function Value({ name, text }: { name: FieldName; text: FormText }): ReactNode {
  const t = useWords();
  const today = useToday();
  if (isCodedField(name)) return <CodedValue field={name} code={text[name]} />;
  if (name !== 'dateOfBirth')
    return <LabelledValue label={t(`fields.${name}`)} value={withUnit(t, name, text[name].trim())} />;
  const { date } = readBirthDate(text, today);
  return (
    <LabelledValue
      label={t('fields.dateOfBirth')}
      value={date ? formatDate(t, date) : BIRTH_FIELDS.map((part) => text[part] || '?').join(' / ')}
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
