import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ResumedScroll } from '@/components/ui/ResumedScroll';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { colors, fontSize, radius, space } from '@/constants/tokens';
import { formatDate } from '@/constants/words/dates';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';
import { useSession } from '@/contexts/SessionContext';
import { useSite } from '@/hooks/listQueries';
import { useDaysWork } from '@/hooks/recordQueries';
import { useToday } from '@/hooks/useToday';
import { ownerShownTo } from '@/lib/domain/accounts/session';
import { localDate, localMidnight, type CalendarDate } from '@/lib/domain/time/calendar';
import type { DayFilter, DaysWork } from '@/lib/registration/daysWork';

import { FlaggedRow } from './PatientRow';
import { TallySites } from './TallySites';
import { TallyTable } from './TallyTable';

/** All that the sheet needs to come back as it was left. */
export interface TallyView extends DayFilter {
  scrolledTo: number;
}

export function tallyViewOf(day: CalendarDate): TallyView {
  return { day, siteId: null, scrolledTo: 0 };
}

interface TallySheetProps {
  view: TallyView;
  onChange(view: TallyView): void;
  onOpen(localId: string): void;
  onClose(): void;
}

function Total({ count, noun, flagged }: { count: number; noun: string; flagged?: boolean }): ReactNode {
  return (
    <View style={[styles.total, flagged && styles.flagged]}>
      <Txt variant="strong" style={styles.centred}>
        <Txt style={styles.figure}>{count}</Txt>
        {`\n${noun}`}
      </Txt>
    </View>
  );
}

function Totals({ tally, drafts, flagged }: DaysWork): ReactNode {
  const t = useWords();
  const everyones = ownerShownTo(useSession()) === null;
  const [first, second] = tally.siteId;
  const onlySite = useSite(first && !second ? (first.key ?? '') : '');
  return (
    <View style={styles.totals}>
      <Row style={styles.tiles}>
        <Total count={tally.people} noun={t('tally.peopleTile', { count: tally.people })} />
        <Total count={tally.visits} noun={t('tally.visitsTile', { count: tally.visits })} />
        <Total
          count={flagged.length}
          noun={t('tally.flaggedTile', { count: flagged.length })}
          flagged={flagged.length > 0}
        />
      </Row>
      <Txt variant="hint">
        {dotted(
          everyones ? t('tally.everyones') : t('tally.yours'),
          onlySite?.name,
          drafts > 0 && t('tally.drafts', { count: drafts }),
        )}
      </Txt>
    </View>
  );
}

function Day({ view, onChange, onOpen }: Omit<TallySheetProps, 'onClose'>): ReactNode {
  const t = useWords();
  const work = useDaysWork(view);
  const scrolledTo = useRef(view.scrolledTo);
  if (!work) return null;
  const { tally, allSites, flagged } = work;

  function open(localId: string): void {
    onChange({ ...view, scrolledTo: scrolledTo.current });
    onOpen(localId);
  }

  return (
    <ResumedScroll
      startAt={view.scrolledTo}
      onMoved={(offset) => void (scrolledTo.current = offset)}
      contentContainerStyle={styles.body}
    >
      <View style={styles.counts}>
        <Totals {...work} />
        <TallySites allSites={allSites} chosen={view.siteId} onChoose={(siteId) => onChange({ ...view, siteId })} />
        {tally.visits > 0 ? <TallyTable tally={tally} /> : <Txt style={styles.centred}>{t('tally.none')}</Txt>}
      </View>
      {flagged.length > 0 ? (
        <View role="group" aria-label={t('tally.flagged')}>
          <Txt variant="caps" role="heading" style={styles.flaggedTitle}>
            {t('tally.flagged')}
          </Txt>
          {flagged.map((patient) => (
            <FlaggedRow key={patient.localId} patient={patient} onOpen={open} />
          ))}
        </View>
      ) : null}
    </ResumedScroll>
  );
}

/** A day's count, in place of a paper tally. */
export function TallySheet({ onClose, ...props }: TallySheetProps): ReactNode {
  const t = useWords();
  const today = useToday();
  const { day } = props.view;
  const step = (days: number): void => props.onChange(tallyViewOf(localDate(localMidnight(day, days))));
  return (
    <Sheet title={day === today ? t('tally.today') : t('tally.earlier')} tall onClose={onClose}>
      <Row style={styles.days}>
        <Button variant="plain" icon="chevron-left" iconOnly label={t('tally.earlier')} onPress={() => step(-1)} />
        <Txt variant="strong" style={[styles.day, styles.centred]}>
          {formatDate(t, day)}
        </Txt>
        <Button
          variant="plain"
          icon="chevron-right"
          iconOnly
          label={t('tally.later')}
          disabled={day >= today}
          style={day >= today && styles.spent}
          onPress={() => step(1)}
        />
      </Row>
      <Day key={day} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  days: { paddingHorizontal: space.sm, borderBottomWidth: 1, borderColor: colors.divider },
  spent: { backgroundColor: colors.ground, opacity: 0.4 },
  day: { flex: 1 },
  centred: { textAlign: 'center' },
  body: { gap: space.md, paddingTop: space.sm, paddingBottom: space.xl + space.sm },
  counts: { gap: space.md, paddingHorizontal: space.md },
  totals: { gap: space.xs },
  tiles: { alignItems: 'stretch', columnGap: space.xs },
  total: { flex: 1, padding: space.xs, backgroundColor: colors.surface, borderRadius: radius.control },
  flagged: { backgroundColor: colors.flag },
  figure: { fontSize: fontSize.xl, fontWeight: '900' },
  flaggedTitle: { paddingHorizontal: space.md, paddingBottom: space.xs },
});
