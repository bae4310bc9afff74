import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { eventName } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useUploadLog } from '@/hooks/syncQueries';
import { useToday } from '@/hooks/useToday';
import { MINUTE } from '@/lib/domain/time/moments';
import type { UploadLogEntry } from '@/lib/storage/repository/uploadLog';

const SHOWN_AT_FIRST = 10;
/** A failure can come to one record twice, so failures are not added up. */
const DONE_ONCE: UploadLogEntry['code'][] = ['uploaded', 'sent_again', 'withdrawn'];

type Run = Omit<UploadLogEntry, 'shortIds'> & { count: number };

/** Batches that followed each other with one outcome read as one line, at the time of the last. */
function runsIn(newestFirst: UploadLogEntry[]): Run[] {
  const runs: Run[] = [];
  for (const { at, code, shortIds } of newestFirst) {
    const later = runs.at(-1);
    const sameRun = later?.code === code && Math.abs(Date.parse(later.at) - Date.parse(at)) < MINUTE;
    if (sameRun && DONE_ONCE.includes(code)) later.count += shortIds.length;
    else runs.push({ at, code, count: shortIds.length });
  }
  return runs;
}

export function UploadLogCard(): ReactNode {
  const t = useWords();
  const log = runsIn(useUploadLog() ?? []);
  const today = useToday();
  const [all, setAll] = useState(false);
  const shown = all ? log : log.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t('syncCenter.log')}>
      {log.length === 0 ? <Txt>{t('syncCenter.emptyLog')}</Txt> : null}
      {shown.map(({ at, code, count }, index) => (
        <LabelledValue key={index} label={formatMoment(t, at, today)} value={eventName(t, code)}>
          {count > 0 ? <Txt variant="small">{t('syncCenter.logCount', { count })}</Txt> : null}
        </LabelledValue>
      ))}
      {shown.length < log.length ? (
        <Button variant="outline" label={t('syncCenter.showAll')} onPress={() => setAll(true)} />
      ) : null}
    </Card>
  );
}
