import type { ReactNode } from 'react';

import { form } from '@/constants/strings/form';

import { BirthDateFields } from './BirthDateFields';
import { PickField } from './PickField';
import { SexField } from './SexField';
import { TypedField } from './TypedField';

export function IdentityStep({ autoFocus }: { autoFocus: boolean }): ReactNode {
  return (
    <>
      <TypedField name="givenName" autoCapitalize="words" autoFocus={autoFocus} />
      <TypedField name="familyName" autoCapitalize="words" hint={form.oneNameHint} />
      <SexField />
      <BirthDateFields />
      <TypedField name="estimatedAgeYears" inputMode="numeric" hint={form.estimateHint} />
      <TypedField name="estimatedAgeMonths" inputMode="numeric" optional />
      <TypedField name="phone" inputMode="tel" optional />
      <PickField name="villageCode" optional />
      <PickField name="idDocTypeCode" optional />
      <TypedField name="idDocNumber" autoCapitalize="characters" optional />
    </>
  );
}

export function AdministrativeStep(): ReactNode {
  return (
    <>
      <PickField name="visitTypeCode" />
      <PickField name="programCode" optional />
      <PickField name="payerCode" optional />
      <TypedField name="notes" autoCapitalize="sentences" multiline optional />
    </>
  );
}
