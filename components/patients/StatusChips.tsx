import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { screenStyles } from '@/components/ui/Screen';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useOwnCounts } from '@/hooks/recordQueries';
import { STATUSES, type Status } from '@/lib/domain/queue/uploadState';
import { isSearching } from '@/lib/registration/patientList';
import type { ListFilter } from '@/lib/registration/records';

interface StatusChipsProps {
  filter: ListFilter;
  onChoose(status: Status | null): void;
}

/** Each count stands under its word, so that Failed is never out of sight on a 360 dp screen. */
export function StatusChips({ filter, onChoose }: StatusChipsProps): ReactNode {
  const t = useWords();
  const counts = useOwnCounts();
  const countOf = (status: Status | null): string =>
    counts ? String(status ? counts[status] : STATUSES.reduce((sum, each) => sum + counts[each], 0)) : ' ';
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('list.filters')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[null, ...STATUSES].map((status) => (
        <Choice
          key={status ?? 'all'}
          variant="filter"
          label={status ? t(`statuses.${status}`) : t('list.all')}
          // The counts are of all records, and over a search's rows they would mislead.
          note={isSearching(filter) ? undefined : countOf(status)}
          chosen={status === filter.status}
          onChoose={() => onChoose(status)}
          style={screenStyles.grow}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { flexGrow: 1, paddingHorizontal: space.sm, paddingBottom: space.xs },
});
