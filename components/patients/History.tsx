import type { ReactNode } from 'react';

import { LabelledValue } from '@/components/ui/LabelledValue';
import { Txt } from '@/components/ui/Txt';
import { statusNames } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { form } from '@/constants/strings/form';
import { detail } from '@/constants/strings/patients';
import { eventNames } from '@/constants/strings/sync';
import { useStaffEmail } from '@/hooks/accountQueries';
import { useSite } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { hasTypedVital } from '@/lib/domain/form/formText';
import { shortId, type StatusEvent } from '@/lib/domain/people/patient';
import { textOf } from '@/lib/domain/people/returnVisit';
import type { OpenedRecord } from '@/lib/registration/records';

function useStaffName(userId: string | null): string {
  const email = useStaffEmail(userId ?? '');
  return email === undefined ? '' : (email ?? detail.unknownStaff);
}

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
  const lastEditor =
    history
      .slice(1)
      .filter(({ userId }) => userId)
      .at(-1)?.userId ?? null;
  const creator = useStaffName(patient.createdBy);
  const editor = useStaffName(lastEditor);
  return (
    <>
      <LabelledValue label={form.site} value={site?.name ?? ''} />
      <LabelledValue label={detail.registered} value={formatMoment(patient.createdAt, today)} />
      {hasTypedVital(textOf(patient)) ? (
        <LabelledValue label={detail.measured} value={formatMoment(patient.vitals.takenAt, today)} />
      ) : null}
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
