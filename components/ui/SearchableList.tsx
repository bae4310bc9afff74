import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '@/constants/tokens';
import { dotted } from '@/constants/words/lines';
import { useWords } from '@/contexts/LanguageContext';

import { Choice } from './Choice';
import { SearchBox } from './SearchBox';
import { Txt } from './Txt';

export interface ListEntry {
  key: string;
  label: string;
  region?: string;
}

interface SearchableListProps {
  label: string;
  search: string;
  onSearch(search: string): void;
  /** Undefined while they are read. `more` says that typing would find others. */
  found: { entries: ListEntry[]; more: boolean } | undefined;
  chosen: string | undefined;
  onChoose(key: string): void;
  /** Set where the list is known to be long, so that the search box is there for the first keystroke. */
  long?: boolean;
  /** Shown after the results of a search, in place of the usual advice. */
  notListed?: ReactNode;
}

/** A list this short is quicker to read than to search. */
const SHORT_LIST = 8;

/** Two places can share a name and a region, and then only the code tells them apart. */
function noteFor({ key, label, region }: ListEntry, all: ListEntry[]): string {
  const hasTwin = all.some((other) => other.key !== key && other.label === label && other.region === region);
  return dotted(region, hasTwin && key);
}

export function SearchableList({
  label,
  search,
  onSearch,
  found,
  chosen,
  onChoose,
  long = false,
  notListed,
}: SearchableListProps): ReactNode {
  const t = useWords();
  const { bottom } = useSafeAreaInsets();
  const [searchable, setSearchable] = useState(long);
  const { entries = [], more = false } = found ?? {};
  // Once there, the box stays, however few entries a search leaves.
  if (!searchable && entries.length > SHORT_LIST) setSearchable(true);
  const noEntries = search ? t('pickList.noMatch') : t('pickList.empty');

  return (
    <>
      {searchable ? (
        <View style={styles.search}>
          <SearchBox label={t('pickList.search')} value={search} onChange={onSearch} autoFocus />
        </View>
      ) : null}
      <FlatList
        // A new search starts from its best match.
        key={search}
        role="radiogroup"
        aria-label={label}
        data={entries}
        renderItem={({ item }) => (
          <Choice
            label={item.label}
            note={noteFor(item, entries)}
            chosen={item.key === chosen}
            onChoose={() => onChoose(item.key)}
          />
        )}
        ListFooterComponent={
          <View style={styles.footer}>
            {found && entries.length === 0 ? (
              <Txt>{search && notListed ? t('pickList.noMatchAtAll') : noEntries}</Txt>
            ) : null}
            {more ? <Txt variant="hint">{t('pickList.more')}</Txt> : null}
            {search.trim() ? notListed : null}
          </View>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: bottom + space.sm }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.md, paddingTop: space.xs / 2, paddingBottom: space.sm },
  list: { gap: space.sm, paddingHorizontal: space.md },
  footer: { gap: space.sm },
});
