import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportMistake } from '@/components/mistakes/ReportMistake';
import { UnfinishedReports } from '@/components/mistakes/UnfinishedReports';
import { WaitingReports } from '@/components/mistakes/WaitingReports';
import { History, Provenance } from '@/components/patients/History';
import { LinkedTo } from '@/components/patients/LinkedTo';
import { PatientRow } from '@/components/patients/PatientRow';
import { PersonLine } from '@/components/patients/PersonLine';
import { RecordNotices } from '@/components/patients/RecordNotices';
import { RecordValues } from '@/components/patients/RecordValues';
import { VitalTiles } from '@/components/patients/VitalTiles';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenFooter, screenStyles } from '@/components/ui/Screen';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Txt } from '@/components/ui/Txt';
import { fontSize, space } from '@/constants/tokens';
import { shownName } from '@/constants/words/names';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite } from '@/hooks/accountQueries';
import { useRecord } from '@/hooks/recordQueries';
import { useAction } from '@/hooks/useAction';
import { useLinkedPerson } from '@/hooks/useLinkedPerson';
import { DETAIL_FIELDS } from '@/lib/domain/form/fields';
import { summaryOf } from '@/lib/domain/people/patient';
import { textOf } from '@/lib/domain/people/returnVisit';
import { isEditable } from '@/lib/domain/queue/uploadState';
import type { OpenedRecord } from '@/lib/registration/records';

import type { StackProps } from './routes';
import { useFormOpener } from './useFormOpener';

/** The header and the line below it show the rest. */
const LISTED_FIELDS = DETAIL_FIELDS.filter(({ kind, name }) => kind !== 'name' && name !== 'sexCode');

function RecordBody({
  patient,
  history,
  otherVisits,
  linkedId,
  onOpen,
}: OpenedRecord & { onOpen(localId: string): void }): ReactNode {
  const t = useWords();
  const text = textOf(patient);
  const { status } = patient.upload;
  const linkedTo = useLinkedPerson(patient.localId, linkedId);
  return (
    <>
      <WaitingReports localId={patient.localId} />
      <PersonLine patient={summaryOf(patient)} instead="" style={styles.person} />
      {linkedTo ? <LinkedTo person={linkedTo} /> : null}
      <VitalTiles patient={patient} />
      <RecordNotices patient={patient} />
      <RecordValues fields={LISTED_FIELDS} text={text} />
      <Provenance patient={patient} history={history} />
      <Notice
        tone="info"
        message={status === 'uploading' || status === 'uploaded' ? t(`detail.locked.${status}`) : null}
      />
      {otherVisits.length > 0 ? (
        <>
          <Txt variant="heading">{t('detail.otherVisits')}</Txt>
          <View style={styles.fullWidth}>
            {otherVisits.map((visit) => (
              <PatientRow key={visit.localId} patient={visit} onOpen={onOpen} />
            ))}
          </View>
        </>
      ) : null}
      <History localId={patient.localId} events={history} />
    </>
  );
}

export function DetailScreen({ route, navigation }: StackProps<'Detail'>): ReactNode {
  const t = useWords();
  const { localId } = route.params;
  const { records } = useServices();
  const viewer = useSession();
  const site = useCurrentSite();
  const record = useRecord(localId);
  const { open, offers } = useFormOpener((request) => navigation.navigate('Form', { request }), localId);
  const [deleting, setDeleting] = useState<'asking' | 'agreed' | 'refused' | null>(null);
  const [reporting, setReporting] = useState(false);
  // Each closing of the box starts the body from its top, where it says what became of the words.
  const [closings, setClosings] = useState(0);
  const { run, error } = useAction();
  const patient = record?.patient;
  const name = patient && shownName(t, patient.details);
  const editable = patient !== undefined && isEditable(patient.upload.status);
  const deciding = deleting === 'asking' || deleting === 'agreed';

  useEffect(() => (deciding ? records.hold(localId) : undefined), [deciding, records, localId]);

  async function remove(): Promise<void> {
    setDeleting('agreed');
    const removed = await records.remove(viewer, localId).finally(() => setDeleting(null));
    if (removed) navigation.goBack();
    else setDeleting('refused');
  }

  function endReporting(): void {
    setReporting(false);
    setClosings(closings + 1);
  }

  return (
    <Screen
      title={
        <Txt variant="name" role="heading">
          {name}
        </Txt>
      }
      aside={patient ? <Badge status={patient.upload.status} /> : null}
      onBack={() => navigation.goBack()}
    >
      <ScrollArea key={`${localId} ${closings}`} style={styles.body}>
        <View style={styles.fullWidth}>{offers}</View>
        <Notice tone="info" message={record === null ? t('detail.gone') : null} />
        {/* Words that are being typed are not left unfinished, and would push the wrong value out of sight. */}
        {record && !reporting ? <UnfinishedReports localId={localId} /> : null}
        {record ? <RecordBody {...record} onOpen={(other) => navigation.push('Detail', { localId: other })} /> : null}
      </ScrollArea>
      <ScreenFooter>
        <Notice tone="error" message={error ?? (deleting === 'refused' ? t('detail.deleteRefused') : null)} />
        <Row wrap>
          {editable && !deciding ? (
            <Button variant="danger" label={t('detail.delete')} onPress={() => setDeleting('asking')} />
          ) : null}
          {patient?.upload.status === 'uploaded' ? (
            <ReportMistake localId={localId} onOpened={() => setReporting(true)} onClosed={endReporting} />
          ) : null}
          {patient && !patient.draftText && site?.active ? (
            <Button
              variant={editable ? 'outline' : 'primary'}
              label={t('detail.newVisit')}
              onPress={() => open({ kind: 'return_visit', siteId: site.id, of: localId })}
              style={screenStyles.grow}
            />
          ) : null}
          {editable ? (
            <Button
              label={t('detail.edit')}
              onPress={() => open({ kind: 'edit', localId })}
              style={screenStyles.grow}
            />
          ) : null}
        </Row>
      </ScreenFooter>
      {deleting === 'asking' && name ? (
        <Prompt
          title={t('detail.deleteTitle')}
          body={t('detail.deleteBody', { name })}
          onDismiss={() => setDeleting(null)}
          actions={[
            { label: t('detail.keep'), onPress: () => setDeleting(null) },
            { label: t('detail.delete'), onPress: () => run(remove), variant: 'danger' },
          ]}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  person: { fontSize: fontSize.md },
  fullWidth: { marginHorizontal: -space.md },
});
