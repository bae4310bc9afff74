import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_ICONS, FlagPill } from '@/components/patients/FlagPill';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { dotted } from '@/constants/strings/common';
import { formatAge, formatDate } from '@/constants/strings/dates';
import { fieldLabels, fieldUnits, form, formatReading } from '@/constants/strings/form';
import { space } from '@/constants/tokens';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { VITAL_NAMES, type VitalName } from '@/lib/domain/form/fields';
import { unlistedVillageIn } from '@/lib/domain/form/unlistedVillage';
import { ageAtMeasurement } from '@/lib/domain/people/age';
import { bmiOf } from '@/lib/domain/vitals/bmi';
import type { FormView } from '@/lib/registration/formState';

import { useFormValue } from './FormContext';
import { LinkBar } from './LinkBar';

function FlagOf({ name }: { name: VitalName }): ReactNode {
  const level = useFormValue(({ flags }) => flags[name]?.level);
  const value = useFormValue(({ measured }) => measured[name]);
  return level ? (
    <FlagPill icon={FLAG_ICONS[level]} text={`${fieldLabels[name]} ${value} ${fieldUnits[name]}`} />
  ) : null;
}

function unflaggedVitals({ measured, flags }: FormView): string {
  const bmi = bmiOf(measured);
  const taken = VITAL_NAMES.filter((name) => measured[name] !== null);
  if (taken.length === 0) return form.noVitals;
  const readings = taken.filter((name) => !flags[name]).map((name) => formatReading(name, measured[name]));
  return dotted(...readings, bmi !== null && `${form.bmi}\u00A0${bmi.toFixed(1)}`);
}

/** What the first two steps will save, shown beside Submit. */
export function Summary(): ReactNode {
  const today = useToday();
  const sex = useMasterItem(
    'sex',
    useFormValue(({ text }) => text.sexCode),
  );
  const village = useMasterItem(
    'village',
    useFormValue(({ text }) => text.villageCode),
  );
  const idType = useMasterItem(
    'id_doc_type',
    useFormValue(({ text }) => text.idDocTypeCode),
  );
  const age = useFormValue(({ details }) => {
    const given = ageAtMeasurement(details, today);
    return dotted(given && formatAge(given), details.dateOfBirth && formatDate(details.dateOfBirth));
  });
  const unlistedVillage = useFormValue(({ text }) => unlistedVillageIn(text.notes));
  const phone = useFormValue(({ details }) => details.phone);
  const idNumber = useFormValue(({ details }) => details.idDocNumber);
  const vitals = useFormValue(unflaggedVitals);
  const lines = [
    dotted(sex?.label, age, village?.label ?? unlistedVillage),
    dotted(phone, [idType?.label, idNumber].filter(Boolean).join(' ')),
    vitals,
  ];

  return (
    <View role="group" aria-label={form.summary}>
      <Card dense>
        <LinkBar step="administrative" />
        {lines.map((line, at) =>
          line ? (
            <Txt key={at} variant="small">
              {line}
            </Txt>
          ) : null,
        )}
        <Row wrap style={styles.flags}>
          {VITAL_NAMES.map((name) => (
            <FlagOf key={name} name={name} />
          ))}
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { columnGap: space.xs, rowGap: space.xs },
});
