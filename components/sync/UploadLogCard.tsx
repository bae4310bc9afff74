import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { counted } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { eventNames, syncCenter } from '@/constants/strings/sync';
import { useUploadLog } from '@/hooks/syncQueries';
import { useToday } from '@/hooks/useToday';

const SHOWN_AT_FIRST = 10;

export function UploadLogCard(): ReactNode {
  const log = useUploadLog() ?? [];
  const today = useToday();
  const [all, setAll] = useState(false);
  const shown = all ? log : log.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={syncCenter.log}>
      {log.length === 0 ? <Txt>{syncCenter.emptyLog}</Txt> : null}
      {shown.map(({ at, code, shortIds }, index) => (
        <LabelledValue key={index} label={formatMoment(at, today)} value={eventNames[code]}>
          {shortIds.length > 0 ? (
            <Txt variant="small">{`${counted(shortIds.length, 'record')}: ${shortIds.join(', ')}`}</Txt>
          ) : null}
        </LabelledValue>
      ))}
      {shown.length < log.length ? (
        <Button variant="outline" label={syncCenter.showAll} onPress={() => setAll(true)} />
      ) : null}
    </Card>
  );
}
