import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SiteList } from '@/components/SiteList';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useSite } from '@/hooks/listQueries';

import { useFormValue, useFormWiring } from './FormContext';
import { FormLine } from './FormLine';

/** The site of this one record. The user's own site stays as it is. */
export function SiteField(): ReactNode {
  const t = useWords();
  const { editor } = useFormWiring();
  const siteId = useFormValue((view) => view.siteId);
  const site = useSite(siteId);
  const [open, setOpen] = useState(false);

  function choose(chosen: string): void {
    editor.set({ siteId: chosen });
    setOpen(false);
  }

  return (
    <FormLine places={['siteId']}>
      <Row>
        <View style={styles.words}>
          <Txt variant="label">{t('fields.siteId')}</Txt>
          <Txt>{site?.name}</Txt>
        </View>
        <Button
          variant="plain"
          label={t('form.changeSite')}
          accessibleName={t('settings.changeSite')}
          onPress={() => setOpen(true)}
        />
      </Row>
      {open ? (
        <Sheet title={t('fields.siteId')} tall onClose={() => setOpen(false)}>
          <SiteList chosen={siteId} onChoose={choose} />
        </Sheet>
      ) : null}
    </FormLine>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
