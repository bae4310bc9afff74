import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { ScrollArea } from '@/components/ui/ScrollArea';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatDate } from '@/constants/strings/dates';
import { fieldLabels } from '@/constants/strings/form';
import { tally } from '@/constants/strings/patients';
import { colors, space } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useMasterItem } from '@/hooks/listQueries';
import { useTally } from '@/hooks/recordQueries';
import { useToday } from '@/hooks/useToday';
import { ownerShownTo } from '@/lib/domain/accounts/session';
import { LIST_OF_FIELD, type CodedField } from '@/lib/domain/form/fields';
import { localDate, localMidnight, type CalendarDate } from '@/lib/domain/time/calendar';

import { PatientRow } from './PatientRow';

function CountLine({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <Row style={styles.count}>
      <Txt style={styles.label}>{label}</Txt>
      <Txt variant="strong">{count}</Txt>
    </Row>
  );
}

function CodeLine({ field, code, count }: { field: CodedField; code: string | null; count: number }): ReactNode {
  const item = useMasterItem(LIST_OF_FIELD[field], code ?? '');
  return <CountLine label={item?.label ?? code ?? common.notGiven} count={count} />;
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={title} style={styles.inset}>
      <Txt variant="caps">{title}</Txt>
      {children}
    </View>
  );
}

function Tally({ day, onOpen }: { day: CalendarDate; onOpen(localId: string): void }): ReactNode {
  const counted = useTally(day);
  const everyones = ownerShownTo(useSession()) === null;
  if (!counted) return null;
  const { submitted, drafts, ageBand, flagged } = counted;
  const byCode = (field: 'sexCode' | 'visitTypeCode' | 'programCode'): ReactNode => (
    <Group title={fieldLabels[field]}>
      {counted[field].map(([code, count]) => (
        <CodeLine key={code} field={field} code={code} count={count} />
      ))}
    </Group>
  );
  return (
    <>
      <View style={styles.inset}>
        <Txt variant="name">{tally.total(submitted, everyones)}</Txt>
        {drafts > 0 ? <Txt variant="hint">{tally.drafts(drafts)}</Txt> : null}
      </View>
      {submitted > 0 ? (
        <>
          {byCode('sexCode')}
          <Group title={tally.ageBand}>
            {ageBand.map(([label, count]) => (
              <CountLine key={label} label={label ?? common.notGiven} count={count} />
            ))}
          </Group>
          {byCode('visitTypeCode')}
          {byCode('programCode')}
        </>
      ) : null}
      {submitted + drafts > 0 ? (
        <View>
          <Group title={tally.flagged}>{flagged.length === 0 ? <Txt>{tally.nobodyFlagged}</Txt> : null}</Group>
          {flagged.map((patient) => (
            <PatientRow key={patient.localId} patient={patient} onOpen={onOpen} />
          ))}
        </View>
      ) : null}
    </>
  );
}

/** A day's count, in place of a paper tally. */
export function TallySheet({ onOpen, onClose }: { onOpen(localId: string): void; onClose(): void }): ReactNode {
  const today = useToday();
  const [day, setDay] = useState(today);
  const step = (days: number): void => setDay(localDate(localMidnight(day, days)));
  return (
    <Sheet title={day === today ? tally.today : tally.earlier} tall onClose={onClose}>
      <Row style={styles.days}>
        <Button variant="plain" icon="chevron-left" iconOnly label={tally.earlier} onPress={() => step(-1)} />
        <Txt variant="strong" style={styles.day}>
          {formatDate(day)}
        </Txt>
        <Button
          variant="plain"
          icon="chevron-right"
          iconOnly
          label={tally.later}
          disabled={day >= today}
          onPress={() => step(1)}
        />
      </Row>
      <ScrollArea style={styles.body}>
        <Tally day={day} onOpen={onOpen} />
      </ScrollArea>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: space.sm },
  day: { flex: 1, textAlign: 'center' },
  body: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  inset: { paddingHorizontal: space.md },
  count: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.divider },
  label: { flex: 1 },
});
