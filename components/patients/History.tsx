import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { statusNames } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { form } from '@/constants/strings/form';
import { detail } from '@/constants/strings/patients';
import { eventNames } from '@/constants/strings/sync';
import { useSite } from '@/hooks/listQueries';
import { useStaffName } from '@/hooks/useStaffName';
import { useToday } from '@/hooks/useToday';
import { hasTypedVital } from '@/lib/domain/form/formText';
import { shortId, type StatusEvent } from '@/lib/domain/people/patient';
import { textOf } from '@/lib/domain/people/returnVisit';
import type { OpenedRecord } from '@/lib/registration/records';

function HistoryLine({ event: { at, toStatus, message, userId } }: { event: StatusEvent }): ReactNode {
  const who = useStaffName(userId);
  return (
    <LabelledValue
      label={formatMoment(at, useToday())}
      value={statusNames[toStatus] + (message ? ` – ${eventNames[message]}` : '')}
    >
      {userId ? <Txt variant="hint">{who}</Txt> : null}
    </LabelledValue>
  );
}

/** Where, when and by whom a record was made and last changed. */
export function Provenance({ patient, history }: Pick<OpenedRecord, 'patient' | 'history'>): ReactNode {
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
      <LabelledValue label={form.site} value={site?.name ?? ''} />
      <LabelledValue label={detail.registered} value={formatMoment(patient.createdAt, today)} />
      {hasTypedVital(textOf(patient)) ? (
        <LabelledValue label={detail.measured} value={formatMoment(patient.vitals.takenAt, today)} />
      ) : null}
      {wasHandedOver ? <LabelledValue label={form.begunBy} value={beginner} /> : null}
      <LabelledValue label={detail.by} value={creator} />
      {lastEditor ? <LabelledValue label={detail.editedBy} value={editor} /> : null}
      <LabelledValue label={detail.localId} value={shortId(patient.localId)} />
    </>
  );
}

export function History({ events }: { events: StatusEvent[] }): ReactNode {
  return (
    <>
      <Txt variant="heading">{detail.history}</Txt>
      {events.map((event) => (
        <HistoryLine key={event.id} event={event} />
      ))}
    </>
  );
}
