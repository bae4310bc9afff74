import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { statusNames } from '@/constants/strings/common';
import { list } from '@/constants/strings/patients';
import { space } from '@/constants/tokens';
import { STATUSES, type Status } from '@/lib/domain/uploadState';

interface StatusChipsProps {
  chosen: Status | null;
  onChoose(status: Status | null): void;
}

/** Wrapped, not scrolled sideways: Failed must not be out of sight. */
export function StatusChips({ chosen, onChoose }: StatusChipsProps): ReactNode {
  // Three to a row, or fewer when the text is large.
  const flexBasis = `${30 * useWindowDimensions().fontScale}%` as const;
  return (
    <View role="radiogroup" aria-label={list.filters} style={styles.chips}>
      {[null, ...STATUSES].map((status) => (
        <Choice
          key={status ?? 'all'}
          variant="chip"
          label={status ? statusNames[status] : list.all}
          chosen={status === chosen}
          onChoose={() => onChoose(status)}
          style={[styles.chip, { flexBasis }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { flexGrow: 1, paddingHorizontal: space.xs / 2 },
});
