import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, space, stroke } from '@/constants/tokens';
import { formatAge } from '@/constants/words/ages';
import { formatDate } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import { useToday } from '@/hooks/useToday';
import { spreadDate } from '@/lib/domain/form/dateTyping';
import { takesMonths } from '@/lib/domain/form/fieldRules';
import { BIRTH_FIELDS, type FormField } from '@/lib/domain/form/formText';
import { ageAtMeasurement } from '@/lib/domain/people/age';

import { useFormValue, useFormWiring } from './FormContext';
import { FormLine } from './FormLine';
import { TypedField } from './TypedField';

const BOXES = [...BIRTH_FIELDS, 'estimatedAgeYears'] as const;

/** The inputs' shares of a line at the usual size of text. */
const WIDTHS = { birthDay: 48, birthMonth: 52, birthYear: 62, estimatedAgeYears: 106 };

/** The month in words shows at once if day and month were swapped. */
function Echo(): ReactNode {
  const t = useWords();
  const today = useToday();
  const echo = useFormValue(({ details }) => {
    const age = ageAtMeasurement(details, today);
    if (!age || (age.estimated && !age.inMonths)) return '';
    return dotted(details.dateOfBirth && formatDate(t, details.dateOfBirth), formatAge(t, age));
  });
  return echo ? (
    <Announced message={echo}>
      <Txt variant="small" style={styles.echo}>
        {echo}
      </Txt>
    </Announced>
  ) : null;
}

function OfferOfEstimate(): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const today = useToday();
  const years = useFormValue(({ shown }) => (shown.birthYear?.code === 'year_only' ? shown.birthYear.years : null));
  const months = useFormValue(({ shown }) => (shown.birthYear?.code === 'year_only' ? shown.birthYear.months : null));
  const age = ageAtMeasurement({ dateOfBirth: null, estimatedAgeYears: years, estimatedAgeMonths: months }, today);
  if (!age) return null;
  const estimate = {
    birthMonth: '',
    birthYear: '',
    estimatedAgeYears: String(years),
    estimatedAgeMonths: String(months ?? ''),
  };
  return (
    <Button
      variant="outline"
      label={t('form.useEstimate', { age: formatAge(t, age) })}
      onPress={() => editor.type(estimate)}
    />
  );
}

/** The date of birth and the estimate that stands in for it. Day and Month move on by themselves. */
export function AgeFields(): ReactNode {
  const t = useWords();
  const { editor, focusAfter } = useFormWiring();
  const { fontScale } = useWindowDimensions();
  const asksMonths = useFormValue(
    ({ details, text }) => takesMonths(details.estimatedAgeYears) || text.estimatedAgeMonths !== '',
  );
  const movedOnFrom = useRef<FormField | null>(null);

  function spreadAndMoveOn(name: (typeof BOXES)[number], typed: string, before: string): void {
    movedOnFrom.current = null;
    if (name === 'estimatedAgeYears') return;
    const { text, finished } = spreadDate(name, typed);
    if (text[name] !== typed) editor.type(text);
    // Someone who is deleting has not finished with the box.
    if (!finished || (text[name] === typed && typed.length < before.length)) return;
    movedOnFrom.current = finished;
    focusAfter(finished);
  }

  // Someone who presses Next out of habit, after the field has moved on by itself, means the same one move.
  function next(name: FormField): void {
    const alreadyMoved = movedOnFrom.current !== null && editor.view().text[name] === '';
    movedOnFrom.current = null;
    if (!alreadyMoved) focusAfter(name);
  }

  return (
    <>
      <FormLine places={BOXES} after={<OfferOfEstimate />}>
        <Row wrap role="group" aria-label={t('fields.dateOfBirth')} style={styles.line}>
          {BOXES.map((name) => (
            <View key={name} style={{ flexGrow: WIDTHS[name], flexBasis: WIDTHS[name] * fontScale }}>
              <TypedField
                name={name}
                onTyped={(text, before) => spreadAndMoveOn(name, text, before)}
                onNextKey={() => next(name)}
              />
            </View>
          ))}
        </Row>
        <Echo />
      </FormLine>
      {asksMonths ? (
        <FormLine places={['estimatedAgeMonths']}>
          <TypedField name="estimatedAgeMonths" />
        </FormLine>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', columnGap: space.xs + stroke.thin, rowGap: space.xs },
  echo: { color: colors.primary, fontWeight: '700' },
});
