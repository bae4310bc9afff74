import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TRANSLATIONS } from '@/constants/languages';
import { space } from '@/constants/tokens';
import { useLanguage, useWords } from '@/contexts/LanguageContext';
import { LANGUAGES, type Language } from '@/data/languages';
import { useAction } from '@/hooks/useAction';

interface LanguageProps {
  onChoose(language: Language): Promise<void>;
}

function LanguageSheet({ onChoose, onClose }: LanguageProps & { onClose(): void }): ReactNode {
  const t = useWords();
  const current = useLanguage();
  const { bottom } = useSafeAreaInsets();
  const { run, error } = useAction();
  return (
    <Sheet title={t('common.language')} tall={false} onClose={onClose}>
      <ScrollView contentContainerStyle={[styles.list, styles.body, { paddingBottom: bottom + space.sm }]}>
        <Notice tone="error" message={error} />
        <View role="radiogroup" aria-label={t('common.language')} style={styles.list}>
          {LANGUAGES.map((language) => (
            <Choice
              key={language}
              label={TRANSLATIONS[language].name}
              chosen={language === current}
              onChoose={() => run(() => onChoose(language).then(onClose))}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

/** Always a globe at the top right, so that someone who chose a language that they can't read finds it again. */
export function LanguageButton({ onChoose }: LanguageProps): ReactNode {
  const t = useWords();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="language"
        label={t('common.language')}
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {open ? <LanguageSheet onChoose={onChoose} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 'auto', marginRight: -space.sm },
  body: { paddingHorizontal: space.md },
  list: { gap: space.sm },
});
