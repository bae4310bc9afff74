import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Choice } from '@/components/ui/Choice';
import { SearchBox } from '@/components/ui/SearchBox';
import { Sheet } from '@/components/ui/Sheet';
import { Txt } from '@/components/ui/Txt';
import { form } from '@/constants/strings/form';
import { space } from '@/constants/tokens';
import type { ListType } from '@/data/fields';
import { useOptions } from '@/hooks/listQueries';

interface OptionSheetProps {
  title: string;
  listType: ListType;
  searchable: boolean;
  chosen: string;
  allowNone: boolean;
  onChoose(code: string): void;
  onClose(): void;
}

interface Option {
  code: string;
  label: string;
  note?: string;
}

export function OptionSheet({
  title,
  listType,
  searchable,
  chosen,
  allowNone,
  onChoose,
  onClose,
}: OptionSheetProps): ReactNode {
  const [search, setSearch] = useState('');
  const options = useOptions(listType, search);
  const insets = useSafeAreaInsets();

  const found = (options?.items ?? []).map(({ code, label }, _, all): Option => {
    // Two villages can share a name, and then only the code tells them apart.
    const ambiguous = all.some((other) => other.label === label && other.code !== code);
    return { code, label, note: [ambiguous && code].filter(Boolean).join(' · ') };
  });
  const clearing = allowNone && chosen && !search ? [{ code: '', label: form.none }] : [];

  return (
    <Sheet title={title} tall={searchable} onClose={onClose}>
      {searchable ? (
        <View style={styles.search}>
          <SearchBox label={form.searchList} value={search} onChange={setSearch} />
        </View>
      ) : null}
      <BottomSheetFlatList<Option>
        role="radiogroup"
        aria-label={title}
        data={[...clearing, ...found]}
        keyExtractor={({ code }: Option) => code}
        renderItem={({ item }: { item: Option }) => (
          <Choice
            label={item.label}
            note={item.note}
            chosen={item.code === chosen}
            onChoose={() => onChoose(item.code)}
          />
        )}
        ListEmptyComponent={options ? <Txt>{search ? form.noOption : form.emptyList}</Txt> : null}
        ListFooterComponent={options?.more ? <Txt variant="hint">{form.moreOptions}</Txt> : null}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + space.md }]}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingBottom: space.sm },
  list: { gap: space.sm, paddingHorizontal: space.md },
});
