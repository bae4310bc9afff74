import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLAG_ICONS, FlagPill } from '@/components/patients/FlagPill';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { formatAge } from '@/constants/words/ages';
import { formatDate } from '@/constants/words/dates';
import { isolated } from '@/constants/words/direction';
import { dotted } from '@/constants/words/lines';
import type { Words } from '@/constants/words/translator';
import { formatReading } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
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
  const t = useWords();
  const level = useFormValue(({ flags }) => flags[name]?.level);
  const value = useFormValue(({ measured }) => measured[name]);
  return level ? <FlagPill icon={FLAG_ICONS[level]} text={formatReading(t, name, value)} /> : null;
}

function unflaggedVitals(t: Words, { measured, flags }: FormView): string {
  const bmi = bmiOf(measured);
  const taken = VITAL_NAMES.filter((name) => measured[name] !== null);
  if (taken.length === 0) return t('form.noVitals');
  const readings = taken.filter((name) => !flags[name]).map((name) => formatReading(t, name, measured[name]));
  return dotted(...readings, bmi !== null && `${t('form.bmi')}\u00A0${bmi.toFixed(1)}`);
}

/** What the first two steps will save, shown beside Submit. */
export function Summary(): ReactNode {
  const t = useWords();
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
    return dotted(given && formatAge(t, given), details.dateOfBirth && formatDate(t, details.dateOfBirth));
  });
  const unlistedVillage = useFormValue(({ text }) => unlistedVillageIn(text.notes));
  const phone = useFormValue(({ details }) => details.phone);
  const idNumber = useFormValue(({ details }) => details.idDocNumber);
  const vitals = useFormValue((view) => unflaggedVitals(t, view));
  const lines = [
    dotted(sex?.label, age, village?.label ?? unlistedVillage),
    dotted(phone, [idType && isolated(idType.label), idNumber].filter(Boolean).join(' ')),
    vitals,
  ];

  return (
    <View role="group" aria-label={t('form.summary')}>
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
