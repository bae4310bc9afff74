import { useState, type ReactNode } from 'react';

import { History, LastError } from '@/components/patients/History';
import { PatientLines } from '@/components/patients/PatientLines';
import { RecordValues } from '@/components/patients/RecordValues';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenBody, ScreenFooter, screenStyles } from '@/components/ui/Screen';
import { stepNames } from '@/constants/strings/form';
import { detail } from '@/constants/strings/patients';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { STEPS } from '@/data/fields';
import { useSites } from '@/hooks/listQueries';
import { useRecord } from '@/hooks/recordQueries';
import { useAction } from '@/hooks/useAction';
import { formTextOf } from '@/lib/domain/formText';
import { summaryOf } from '@/lib/domain/patient';
import { isEditable } from '@/lib/domain/uploadState';
import type { OpenedRecord } from '@/lib/registration/records';

import type { StackProps } from './routes';
import { useFormOpener } from './useFormOpener';

function RecordCards({ patient, history }: OpenedRecord): ReactNode {
  const site = useSites()?.find(({ id }) => id === patient.siteId);
  const text = patient.draftText ?? formTextOf(patient.details, patient.vitals);
  const { status } = patient.upload;
  return (
    <>
      <Card>
        <PatientLines patient={summaryOf(patient)} />
      </Card>
      <LastError upload={patient.upload} />
      <Notice tone="info" message={status === 'uploading' || status === 'uploaded' ? detail.locked[status] : null} />
      {STEPS.map((step) => (
        <Card key={step} title={stepNames[step]}>
          <RecordValues step={step} text={text} saved={patient} />
          {step === 'administrative' ? <LabelledValue label={detail.site} value={site?.name ?? ''} /> : null}
        </Card>
      ))}
      <History events={history} />
    </>
  );
}

export function DetailScreen({ route, navigation }: StackProps<'Detail'>): ReactNode {
  const { localId } = route.params;
  const { records } = useServices();
  const viewer = useSession();
  const record = useRecord(localId);
  const { open, offers } = useFormOpener((request) => navigation.navigate('Form', { request }), localId);
  const [deleting, setDeleting] = useState<'asking' | 'refused' | null>(null);
  const { run, error } = useAction();

  async function remove(): Promise<void> {
    setDeleting(null);
    if (await records.remove(viewer, localId)) navigation.goBack();
    else setDeleting('refused');
  }

  return (
    <Screen title={detail.title} onBack={() => navigation.goBack()}>
      <ScreenBody>
        {offers}
        <Notice tone="info" message={record === null ? detail.gone : null} />
        {record ? <RecordCards {...record} /> : null}
      </ScreenBody>
      {error || deleting === 'refused' ? (
        <ScreenFooter>
          <Notice tone="error" message={error ?? detail.deleteRefused} />
        </ScreenFooter>
      ) : null}
      {record && isEditable(record.patient.upload.status) && deleting !== 'asking' ? (
        <ScreenFooter>
          <Row>
            <Button
              variant="danger"
              label={detail.delete}
              onPress={() => setDeleting('asking')}
              style={screenStyles.grow}
            />
            <Button label={detail.edit} onPress={() => open({ kind: 'edit', localId })} style={screenStyles.grow} />
          </Row>
        </ScreenFooter>
      ) : null}
      {deleting === 'asking' ? (
        <Prompt
          title={detail.deleteTitle}
          body={detail.deleteBody}
          onDismiss={() => setDeleting(null)}
          actions={[
            { label: detail.keep, onPress: () => setDeleting(null) },
            { label: detail.delete, onPress: () => run(remove), variant: 'danger' },
          ]}
        />
      ) : null}
    </Screen>
  );
}
