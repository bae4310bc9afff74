import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useMistakesOffered } from '@/hooks/mistakeQueries';
import { useAction } from '@/hooks/useAction';
import type { NamedMistake } from '@/lib/registration/mistakes';

import { MistakeSheet } from './MistakeSheet';

interface ReportMistakeProps {
  localId: string;
  onOpened(): void;
  onClosed(): void;
}

/** An uploaded record's button, if the server takes reports. */
export function ReportMistake({ localId, onOpened, onClosed }: ReportMistakeProps): ReactNode {
  const t = useWords();
  const { mistakes } = useServices();
  const viewer = useSession();
  const offered = useMistakesOffered();
  const [opened, setOpened] = useState<NamedMistake | null>(null);
  const { run, error } = useAction();

  async function open(): Promise<void> {
    const begun = await mistakes.begin(viewer, localId);
    setOpened(begun);
    if (begun) onOpened();
  }

  function close(): void {
    setOpened(null);
    onClosed();
  }

  return (
    <>
      <Notice tone="error" message={error} />
      {offered ? (
        <Button variant="outline" label={t('mistakes.report')} onPress={() => run(open)} style={screenStyles.grow} />
      ) : null}
      {opened ? <MistakeSheet {...opened} onClose={close} /> : null}
    </>
  );
}
