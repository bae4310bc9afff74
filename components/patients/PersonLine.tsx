import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { formatAge } from '@/constants/words/ages';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { ageOn } from '@/lib/domain/people/age';
import type { PatientSummary } from '@/lib/domain/people/patient';

/** Sex, age and village. `instead` takes the village's place. */
export function PersonLine({
  patient,
  instead,
  ...text
}: { patient: PatientSummary; instead?: string | null } & Pick<TextProps, 'numberOfLines' | 'style'>): ReactNode {
  const t = useWords();
  const age = ageOn(patient.birth, useToday());
  const sex = useMasterItem('sex', patient.sexCode);
  const village = useMasterItem('village', patient.villageCode ?? '');
  return (
    <Txt variant="small" {...text}>
      {dotted(sex?.label, age && formatAge(t, age), instead ?? village?.label)}
    </Txt>
  );
}
