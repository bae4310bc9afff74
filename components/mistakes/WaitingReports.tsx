import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Txt } from '@/components/ui/Txt';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useReportedMistakes } from '@/hooks/mistakeQueries';
import { useAction } from '@/hooks/useAction';

/** A record's reports that have yet to go. Their author can take them back. */
export function WaitingReports({ localId }: { localId: string }): ReactNode {
  const t = useWords();
  const { mistakes } = useServices();
  const { userId } = useSession();
  const waiting = useReportedMistakes(localId).filter(({ status }) => status === 'pending');
  const { run, error } = useAction();
  return (
    <>
      <Notice tone="error" message={error} />
      {waiting.map((mistake) => (
        <Notice key={mistake.localId} tone="success" message={t('mistakes.saved')}>
          <Txt numberOfLines={3}>{mistake.text}</Txt>
          {mistake.createdBy === userId ? (
            <Button
              variant="outline"
              label={t('mistakes.takeBack')}
              onPress={() => run(() => mistakes.takeBack(mistake))}
            />
          ) : null}
        </Notice>
      ))}
    </>
  );
}
