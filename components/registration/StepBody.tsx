import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import type { Step } from '@/data/fields';
import { useClockWrong } from '@/hooks/syncQueries';
import { useCompact } from '@/hooks/useCompact';
import { isCodedField, isVitalName, type VitalName } from '@/lib/domain/form/fields';
import { AGE_FIELDS, FIELDS_OF_STEP, type FormField } from '@/lib/domain/form/formText';
import { IDENTITY_PARTS } from '@/lib/domain/people/returnVisit';

import { AgeFields } from './AgeFields';
import { ChipsField } from './ChipsField';
import { useFormValue } from './FormContext';
import { FormLine } from './FormLine';
import { LastReadings, LinkBar } from './LinkBar';
import { OtherValue } from './OtherValue';
import { SiteField } from './SiteField';
import { Summary } from './Summary';
import { TypedField } from './TypedField';
import { VitalFields } from './VitalFields';

/** Fields that share a line. Any other field gets a line of its own, in the table's order. */
const VITAL_PAIRS: VitalName[][] = [
  ['weightKg', 'heightCm'],
  ['systolic', 'diastolic'],
  ['pulseBpm', 'spo2Pct'],
];

function LineFrom({ field }: { field: FormField }): ReactNode {
  if (isCodedField(field)) return <ChipsField name={field} />;
  if (isVitalName(field)) {
    const names = VITAL_PAIRS.find((pair) => pair.includes(field)) ?? [field];
    return names[0] === field ? <VitalFields names={names} /> : null;
  }
  if (AGE_FIELDS.includes(field)) return field === AGE_FIELDS[0] ? <AgeFields /> : null;
  return (
    <FormLine places={[field]}>
      <TypedField name={field} />
    </FormLine>
  );
}

function OtherValueAfter({ field }: { field: FormField }): ReactNode {
  const part = IDENTITY_PARTS.find((inputs) => inputs.findLast((input) => input !== 'unlistedVillage') === field);
  return part ? <OtherValue part={part} /> : null;
}

function NoVitalsError(): ReactNode {
  return useFormValue(({ shown }) => shown.vitals !== undefined) ? <FormLine places={['vitals']} /> : null;
}

export function StepBody({ step }: { step: Step }): ReactNode {
  const t = useWords();
  const compact = useCompact();
  const clockWrong = useClockWrong();
  const isLast = step === 'administrative';
  return (
    <ScrollArea style={[styles.body, compact && styles.compact]}>
      <Notice tone="warning" message={clockWrong ? t('common.clockWrong') : null} />
      {isLast ? null : <LinkBar step={step} />}
      {step === 'vitals' ? <NoVitalsError /> : null}
      {isLast && !compact ? <Summary /> : null}
      {FIELDS_OF_STEP[step].map((name) => (
        <Fragment key={name}>
          <LineFrom field={name} />
          <OtherValueAfter field={name} />
        </Fragment>
      ))}
      {isLast ? <SiteField /> : null}
      {/* Above the keyboard the inputs come first. */}
      {isLast && compact ? <Summary /> : null}
      {step === 'vitals' && compact ? <LastReadings /> : null}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  compact: { gap: space.xs, paddingVertical: space.xs },
});
