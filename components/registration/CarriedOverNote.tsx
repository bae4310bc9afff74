import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { Txt } from '@/components/ui/Txt';
import { form } from '@/constants/strings/form';
import { useMasterItem } from '@/hooks/listQueries';
import { CARRIED_FIELDS, type CarriedOver } from '@/lib/registration/habits';

import { useFormWiring } from './FormContext';

/** Names, beside Submit, the values that the user did not choose for this patient. */
export function CarriedOverNote({ carried }: { carried: CarriedOver }): ReactNode {
  const { control } = useFormWiring();
  const [visitType, program] = useWatch({ control, name: CARRIED_FIELDS });
  const labels = [
    useMasterItem('visit_type', visitType === carried.visitTypeCode ? visitType : '')?.label,
    useMasterItem('program', program === carried.programCode ? program : '')?.label,
  ].filter(Boolean);
  return labels.length > 0 ? <Txt variant="small">{`${form.carriedOver} ${labels.join(' · ')}`}</Txt> : null;
}
