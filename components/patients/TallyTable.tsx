import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '@/components/ui/Row';
import { Txt } from '@/components/ui/Txt';
import { colors, space, stroke } from '@/constants/tokens';
import { ageBandName } from '@/constants/words/ages';
import { formatCount } from '@/constants/words/tally';
import { useWords } from '@/contexts/LanguageContext';
import { useMasterItem } from '@/hooks/listQueries';
import { LIST_OF_FIELD } from '@/lib/domain/form/fields';
import type { Count, Line, Tally } from '@/lib/domain/people/tally';

type CountedField = 'sexCode' | 'visitTypeCode' | 'programCode';

/** As wide as the longest heading in any language, so that each figure stands under its own. */
const COLUMN_WIDTH = 76;

function Cell({ variant, children }: { variant: 'label' | 'strong' | 'body'; children: ReactNode }): ReactNode {
  const minWidth = COLUMN_WIDTH * useWindowDimensions().fontScale;
  return (
    <Txt variant={variant} style={[styles.cell, { minWidth }]}>
      {children}
    </Txt>
  );
}

function CountLine({ label, count }: { label: string | null; count: Count }): ReactNode {
  const t = useWords();
  const name = label ?? t('common.notGiven');
  return (
    <Row accessible role="listitem" aria-label={`${name}: ${formatCount(t, count)}`} style={styles.line}>
      <Txt style={styles.label}>{name}</Txt>
      <Cell variant="strong">{count.people}</Cell>
      <Cell variant="body">{count.visits}</Cell>
    </Row>
  );
}

function CodeLine({ field, line }: { field: CountedField; line: Line }): ReactNode {
  const item = useMasterItem(LIST_OF_FIELD[field], line.key ?? '');
  return <CountLine label={item === undefined ? '' : (item?.label ?? line.key)} count={line} />;
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useWords();
  return (
    <View role="group" aria-label={title}>
      <Row style={styles.head}>
        <Txt variant="caps" role="heading" style={styles.label}>
          {title}
        </Txt>
        <Cell variant="label">{t('tally.people')}</Cell>
        <Cell variant="label">{t('tally.visits')}</Cell>
      </Row>
      <View role="list">{children}</View>
    </View>
  );
}

/** People and visits by sex, age, visit type and program. */
export function TallyTable({ tally }: { tally: Tally }): ReactNode {
  const t = useWords();
  const byCode = (field: CountedField): ReactNode => (
    <Group title={t(`fields.${field}`)}>
      {tally[field].map((line) => (
        <CodeLine key={line.key} field={field} line={line} />
      ))}
    </Group>
  );
  return (
    <>
      {byCode('sexCode')}
      <Group title={t('tally.ageBand')}>
        {tally.ageBand.map((line) => (
          <CountLine key={line.key} label={line.key && ageBandName(t, line.key)} count={line} />
        ))}
      </Group>
      {byCode('visitTypeCode')}
      {byCode('programCode')}
    </>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: space.xs / 2, borderBottomWidth: stroke.thin, borderColor: colors.text },
  line: { paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colors.divider },
  label: { flex: 1 },
  cell: { flexShrink: 0, textAlign: 'right' },
});
