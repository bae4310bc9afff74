import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, radius, space } from '@/constants/tokens';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import { unlistedVillageIn, withUnlistedVillage } from '@/lib/domain/form/unlistedVillage';

import { useFormValue, useFormWiring } from './FormContext';

/** Shows, where the village is asked for, one that is kept in the notes. */
export function UnlistedVillage(): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const village = useFormValue(({ text }) => unlistedVillageIn(text.notes));
  const remove = (): void => editor.type({ notes: withUnlistedVillage(editor.view().text.notes, '') });
  return village ? (
    <Row style={styles.line}>
      <Announced message={dotted(village, t('pickList.inNotes'))} style={styles.words}>
        <Txt variant="strong">{village}</Txt>
        <Txt variant="small">{t('pickList.inNotes')}</Txt>
      </Announced>
      <Button variant="plain" icon="close" iconOnly label={t('pickList.removeVillage')} onPress={remove} />
    </Row>
  ) : null;
}

const styles = StyleSheet.create({
  line: { marginTop: space.xs, paddingLeft: space.sm, backgroundColor: colors.blueTint, borderRadius: radius.control },
  words: { flex: 1 },
});
