import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { form } from '@/constants/strings/form';
import { colors, radius, space } from '@/constants/tokens';
import type { Step } from '@/data/fields';
import { useClockWrong } from '@/hooks/syncQueries';
import { useCompact } from '@/hooks/useCompact';
import { isCodedField, isVitalName, type VitalName } from '@/lib/domain/form/fields';
import { AGE_FIELDS, FIELDS_OF_STEP, type FormField } from '@/lib/domain/form/formText';

import { AgeFields } from './AgeFields';
import { ChipsField } from './ChipsField';
import { useFormValue, useFormWiring } from './FormContext';
import { FormLine } from './FormLine';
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

function ReturnVisitNotice(): ReactNode {
  const { editor } = useFormWiring();
  const linked = useFormValue(({ personId }) => personId !== null);
  return linked ? (
    <Row style={styles.visit}>
      <Announced message={form.newVisit} style={styles.visitWords}>
        <Txt variant="small">{form.newVisit}</Txt>
      </Announced>
      <Button variant="plain" label={form.notSamePerson} onPress={() => editor.set({ personId: null })} />
    </Row>
  ) : null;
}

function NoVitalsError(): ReactNode {
  return useFormValue(({ shown }) => shown.vitals !== undefined) ? <FormLine places={['vitals']} /> : null;
}

export function StepBody({ step, notice }: { step: Step; notice: string | null }): ReactNode {
  const compact = useCompact();
  const clockWrong = useClockWrong();
  const isLast = step === 'administrative';
  return (
    <ScrollArea style={[styles.body, compact && styles.compact]}>
      <Notice tone="warning" message={clockWrong ? common.clockWrong : null} />
      <Notice tone="info" message={notice} />
      {step === 'identity' ? <ReturnVisitNotice /> : null}
      {step === 'vitals' ? <NoVitalsError /> : null}
      {isLast && !compact ? <Summary /> : null}
      {FIELDS_OF_STEP[step].map((name) => (
        <LineFrom key={name} field={name} />
      ))}
      {isLast ? <SiteField /> : null}
      {isLast && compact ? <Summary /> : null}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
  compact: { gap: space.xs, paddingVertical: space.xs },
  visit: { flexWrap: 'wrap', paddingLeft: space.sm, backgroundColor: colors.blueTint, borderRadius: radius.control },
  visitWords: { flexGrow: 1, flexBasis: '40%', paddingVertical: space.xs },
});
