import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatAge, formatMoment } from '@/constants/strings/dates';
import { list } from '@/constants/strings/patients';
import { useMasterItem } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { ageOn } from '@/lib/domain/age';
import { fullName } from '@/lib/domain/names';
import { shortId, type PatientSummary } from '@/lib/domain/patient';

/** Who a record is about, wherever one is shown. */
export function PatientLines({ patient }: { patient: PatientSummary }): ReactNode {
  const today = useToday();
  const sex = useMasterItem('sex', patient.sexCode);
  const age = ageOn(patient.birth, today);
  return (
    <>
      <Txt variant="name">{fullName(patient) || common.noName}</Txt>
      <Row spread>
        <Txt>{[sex?.label, age && formatAge(age)].filter(Boolean).join(' · ')}</Txt>
        <Badge status={patient.status} />
      </Row>
      <Txt variant="hint">{`${formatMoment(patient.createdAt, today)} · ${list.id(shortId(patient.localId))}`}</Txt>
    </>
  );
}
