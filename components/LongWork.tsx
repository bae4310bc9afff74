// Nothing answers during an upgrade or a repair, and it starts over if someone takes it for a hang and closes the app.
import { useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Progress } from '@/components/ui/Progress';
import { Prompt } from '@/components/ui/Prompt';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { longWork } from '@/lib/deviceServices';
import type { LongWork } from '@/lib/storage/longWork';

export function useLongWork(): LongWork | null {
  return useSyncExternalStore(longWork.changed.subscribe, longWork.current);
}

function HowFar({ kind, share }: LongWork): ReactNode {
  const t = useWords();
  return (
    <>
      <Progress label={t(`longWork.${kind}`)} share={share} />
      <Txt>{t('longWork.done', { percent: Math.floor(share * 100) })}</Txt>
      <Txt>{t('longWork.keepOpen')}</Txt>
    </>
  );
}

/** At launch. */
export function LongWorkScreen(work: LongWork): ReactNode {
  const title = useWords()(`longWork.${work.kind}`);
  return (
    <View style={styles.screen}>
      <Announced message={title} role={undefined}>
        <Txt variant="heading">{title}</Txt>
      </Announced>
      <HowFar {...work} />
    </View>
  );
}

/** Later, over whatever is open, so that a form keeps its typing. */
export function LongWorkPrompt(): ReactNode {
  const t = useWords();
  const work = useLongWork();
  if (!work) return null;
  return (
    <Prompt title={t(`longWork.${work.kind}`)} actions={[]} onDismiss={() => undefined}>
      <HowFar {...work} />
    </Prompt>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', gap: space.sm, padding: space.md },
});
