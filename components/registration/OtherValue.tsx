import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space } from '@/constants/tokens';
import { formatAge } from '@/constants/words/ages';
import { formatDate } from '@/constants/words/dates';
import type { Words } from '@/constants/words/translator';
import { isolated } from '@/constants/words/direction';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { isCodedField, LIST_OF_FIELD } from '@/lib/domain/form/fields';
import { AGE_FIELDS, type FormText } from '@/lib/domain/form/formText';
import { readForm } from '@/lib/domain/form/readForm';
import { ageAtMeasurement } from '@/lib/domain/people/age';
import { borrow, giveBack, lentBy, otherValue, valueIn, type IdentityPart } from '@/lib/domain/people/returnVisit';
import type { CalendarDate } from '@/lib/domain/time/calendar';

import { useFormValue, useFormWiring, useLinkedTo } from './FormContext';

function ageInWords(t: Words, text: FormText, today: CalendarDate): string | null {
  const { details } = readForm(text, today);
  const age = ageAtMeasurement(details, today);
  return details.dateOfBirth ? formatDate(t, details.dateOfBirth) : age && formatAge(t, age);
}

function useInWords(part: IdentityPart, text: FormText | undefined): string {
  const t = useWords();
  const today = useToday();
  const coded = part.find(isCodedField);
  const item = useMasterItem(LIST_OF_FIELD[coded ?? 'sexCode'], (coded && text?.[coded]) ?? '');
  if (!text) return '';
  const values = part.map((input) => (input === coded && item ? isolated(item.label) : valueIn(text, input)));
  return (part === AGE_FIELDS && ageInWords(t, text, today)) || values.filter(Boolean).join(' ');
}

function Offer({ part, earlier }: { part: IdentityPart; earlier: FormText }): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const today = useToday();
  const form = useFormValue((view) => view);
  const other = otherValue(form, earlier, part, today);
  const value = useInWords(part, other?.text);
  if (!other) return null;
  return (
    <Row style={styles.offer}>
      <Txt variant="small" style={styles.words}>
        {t(`returnVisit.otherValue.${other.from}`)} <Txt variant="strong">{value}</Txt>
      </Txt>
      <Button
        variant="plain"
        label={t('returnVisit.use')}
        accessibleName={t('returnVisit.useValue', { value })}
        onPress={() => editor.set(other.from === 'earlier' ? borrow(form, earlier, part) : giveBack(form, part))}
      />
    </Row>
  );
}

/** On a linked form, the earlier visit's value beside a typed one that differs. A tap swaps them, either way. */
export function OtherValue({ part }: { part: IdentityPart }): ReactNode {
  const today = useToday();
  const visit = useLinkedTo()?.visit;
  return visit ? <Offer part={part} earlier={lentBy(visit, today)} /> : null;
}

const styles = StyleSheet.create({
  offer: {
    marginTop: -space.xs,
    marginBottom: space.xs,
    paddingLeft: space.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.control,
  },
  words: { flex: 1 },
});
