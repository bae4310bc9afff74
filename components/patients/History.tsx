import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { eventName } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useSite } from '@/hooks/listQueries';
import { useReportedMistakes } from '@/hooks/mistakeQueries';
import { useStaffName } from '@/hooks/useStaffName';
import { useToday } from '@/hooks/useToday';
import { hasTypedVital } from '@/lib/domain/form/formText';
import { shortId, type StatusEvent } from '@/lib/domain/people/patient';
import { textOf } from '@/lib/domain/people/returnVisit';
import type { Mistake } from '@/lib/domain/queue/mistake';
import type { OpenedRecord } from '@/lib/registration/records';

function HistoryLine({ event: { at, toStatus, message, userId } }: { event: StatusEvent }): ReactNode {
  const t = useWords();
  const who = useStaffName(userId);
  return (
    <LabelledValue
      label={formatMoment(t, at, useToday())}
      value={t(`statuses.${toStatus}`) + (message ? ` – ${eventName(t, message)}` : '')}
    >
      {userId ? <Txt variant="hint">{who}</Txt> : null}
    </LabelledValue>
  );
}

function MistakeLine({ mistake: { updatedAt, text, status, createdBy } }: { mistake: Mistake }): ReactNode {
  const t = useWords();
  const value = t(status === 'uploaded' ? 'events.reported' : 'mistakes.notSentYet');
  return (
    <LabelledValue label={formatMoment(t, updatedAt, useToday())} value={value}>
      <Txt variant="strong">{text}</Txt>
      <Txt variant="hint">{useStaffName(createdBy)}</Txt>
    </LabelledValue>
  );
}

/** Where, when and by whom a record was made and last changed. */
export function Provenance({ patient, history }: Pick<OpenedRecord, 'patient' | 'history'>): ReactNode {
  const t = useWords();
  const today = useToday();
  const site = useSite(patient.siteId);
  const byStaff = history.filter(({ userId }) => userId);
  const isEdit = ({ fromStatus, message }: StatusEvent): boolean => fromStatus !== null && message !== 'handed_over';
  const lastEditor = byStaff.findLast(isEdit)?.userId ?? null;
  const wasHandedOver = history.some(({ message }) => message === 'handed_over');
  const beginner = useStaffName(byStaff.find(({ fromStatus }) => fromStatus === null)?.userId ?? null);
  const creator = useStaffName(patient.createdBy);
  const editor = useStaffName(lastEditor);
  return (
    <>
      <LabelledValue label={t('fields.siteId')} value={site?.name ?? ''} />
      <LabelledValue label={t('detail.registered')} value={formatMoment(t, patient.createdAt, today)} />
      {hasTypedVital(textOf(patient)) ? (
        <LabelledValue label={t('detail.measured')} value={formatMoment(t, patient.vitals.takenAt, today)} />
      ) : null}
      {wasHandedOver ? <LabelledValue label={t('detail.begunBy')} value={beginner} /> : null}
      <LabelledValue label={t('detail.by')} value={creator} />
      {lastEditor ? <LabelledValue label={t('detail.editedBy')} value={editor} /> : null}
      <LabelledValue label={t('detail.localId')} value={shortId(patient.localId)} />
    </>
  );
}

export function History({ localId, events }: { localId: string; events: StatusEvent[] }): ReactNode {
  const t = useWords();
  const lines: (StatusEvent | Mistake)[] = [...events];
  // Reports follow the upload whatever the clock said. After that, the time places them among the office's changes.
  for (const mistake of useReportedMistakes(localId)) {
    const later = events.find(({ fromStatus, at }) => fromStatus === 'uploaded' && at > mistake.updatedAt);
    lines.splice(later ? lines.indexOf(later) : lines.length, 0, mistake);
  }
  return (
    <>
      <Txt variant="heading">{t('detail.history')}</Txt>
      {lines.map((line) =>
        'id' in line ? <HistoryLine key={line.id} event={line} /> : <MistakeLine key={line.localId} mistake={line} />,
      )}
    </>
  );
}
