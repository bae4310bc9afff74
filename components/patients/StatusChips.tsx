import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { statusNames } from '@/constants/strings/common';
import { list } from '@/constants/strings/patients';
import { space } from '@/constants/tokens';
import { STATUSES, type Status } from '@/lib/domain/uploadState';

export function StatusChips({
  chosen,
  onChoose,
}: {
  chosen: Status | null;
  onChoose(status: Status | null): void;
}): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={list.filters}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {[null, ...STATUSES].map((status) => (
        <Choice
          key={status ?? 'all'}
          variant="chip"
          label={status ? statusNames[status] : list.all}
          chosen={status === chosen}
          onChoose={() => onChoose(status)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
