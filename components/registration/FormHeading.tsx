import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Txt } from '@/components/ui/Txt';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import type { Step } from '@/data/fields';
import { useSite } from '@/hooks/listQueries';
import { fullName } from '@/lib/domain/form/names';

import { useFormValue, useFormWiring } from './FormContext';

/** Whose form this is, and where. With the steps' tabs out of sight it names the step too. */
export function FormHeading({ step }: { step: Step | null }): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const name = useFormValue(({ details }) => fullName(details));
  const site = useSite(useFormValue(({ siteId }) => siteId));
  return (
    <View>
      <Txt variant="name" role="heading" numberOfLines={1} testID="may-be-shortened">
        {name || t(`form.titles.${editor.subject}`)}
      </Txt>
      <Txt variant="hint" numberOfLines={3}>
        {dotted(name && editor.subject === 'submitted' && t('form.editing'), step && t(`steps.${step}`), site?.name)}
      </Txt>
    </View>
  );
}
