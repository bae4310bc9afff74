import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { list } from '@/constants/strings/patients';
import { colors, space } from '@/constants/tokens';
import { usePatientList } from '@/hooks/usePatientList';
import { nameIn } from '@/lib/domain/form/names';
import type { NewPatient } from '@/lib/registration/forms';
import type { ListFilter, ListRow } from '@/lib/registration/records';

import { PatientRow, useRowHeight } from './PatientRow';
import type { SavedForm } from './SavedBar';

const SCREENS_AHEAD = 2;

interface PatientRowsProps {
  filter: ListFilter;
  saved: SavedForm | undefined;
  header: ReactNode;
  onOpen(localId: string): void;
  onRegister?(patient: NewPatient): void;
}

function NoRows({
  filter: { search, status },
  onRegister,
}: Pick<PatientRowsProps, 'filter' | 'onRegister'>): ReactNode {
  if (!search.trim()) return <Txt style={styles.message}>{status ? list.noneWithStatus : list.empty}</Txt>;
  // Under a chip the patient may well be there, and registering would make a duplicate.
  const name = status ? null : nameIn(search);
  return (
    <View style={styles.noMatch}>
      <Txt style={styles.centred}>{status ? list.noMatchWithStatus : list.noMatch}</Txt>
      {name && onRegister ? (
        <Button variant="outline" label={list.registerNamed} onPress={() => onRegister({ filled: name })} />
      ) : null}
    </View>
  );
}

/** Under another screen the list is measured as 0 high and scrolled to its top. Believing that would leave it blank. */
function scrollerThatIgnoresHiding({
  onScroll,
  onLayout,
  onContentSizeChange,
  ...props
}: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <ScrollView
      {...props}
      onScroll={(event) => event.nativeEvent.layoutMeasurement.height > 0 && onScroll?.(event)}
      onLayout={(event) => event.nativeEvent.layout.height > 0 && onLayout?.(event)}
      onContentSizeChange={(width, height) => height > 0 && onContentSizeChange?.(width, height)}
    />
  );
}

/** The rows that pass the filter, then any near spellings. */
export function PatientRows({ filter, saved, header, onOpen, onRegister }: PatientRowsProps): ReactNode {
  const { state, loadMore } = usePatientList(filter, saved && saved.subject !== 'new' ? saved.localId : undefined);
  const rowHeight = useRowHeight();
  const scroller = useRef<FlatList<ListRow>>(null);
  const scroll = useRef({ offset: 0, height: 0, headerHeight: 0 });
  const savedAt = state?.rows.findIndex(({ localId }) => localId === saved?.localId) ?? -1;

  /** Moves as little as brings the row that was just saved into view. */
  function showSavedRow(): void {
    const { offset, height, headerHeight } = scroll.current;
    if (savedAt === -1 || height === 0) return;
    const top = headerHeight + savedAt * rowHeight;
    const wanted = Math.min(top, Math.max(savedAt === 0 ? 0 : offset, top + rowHeight - height));
    if (wanted !== offset) scroller.current?.scrollToOffset({ offset: wanted, animated: false });
  }

  /** Not by `onEndReached`, which a fling that outruns the drawing of the last row can miss. */
  function loadMoreNearEnd(): void {
    const { offset, height, headerHeight } = scroll.current;
    if (state && offset + (1 + SCREENS_AHEAD) * height >= headerHeight + state.rows.length * rowHeight) loadMore();
  }

  const showSaved = useEffectEvent(showSavedRow);
  useEffect(() => scroller.current?.scrollToOffset({ offset: 0, animated: false }), [state?.filter]);
  useEffect(() => showSaved(), [saved, savedAt]);

  return (
    <FlatList
      ref={scroller}
      testID="patient-list"
      data={state?.rows}
      keyExtractor={({ localId }) => localId}
      renderItem={({ item }) => <PatientRow patient={item} onOpen={onOpen} />}
      getItemLayout={(_rows, index) => ({
        index,
        length: rowHeight,
        offset: scroll.current.headerHeight + index * rowHeight,
      })}
      renderScrollComponent={scrollerThatIgnoresHiding}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scroll.current.offset = nativeEvent.contentOffset.y;
        loadMoreNearEnd();
      }}
      onLayout={({ nativeEvent }) => {
        scroll.current.height = nativeEvent.layout.height;
        showSavedRow();
      }}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => void (scroll.current.headerHeight = nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={
        state ? (
          <>
            {state.rows.length + state.near.length === 0 ? (
              <NoRows filter={state.filter} onRegister={onRegister} />
            ) : null}
            {state.near.length > 0 ? (
              <Txt variant="caps" role="heading" style={styles.near}>
                {list.near}
              </Txt>
            ) : null}
            {state.near.map((patient) => (
              <PatientRow key={patient.localId} patient={patient} onOpen={onOpen} />
            ))}
            {state.rows.length === 0 && state.near.length > 0 ? (
              <NoRows filter={state.filter} onRegister={onRegister} />
            ) : null}
          </>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  message: { padding: space.lg, textAlign: 'center' },
  noMatch: { gap: space.sm, padding: space.md },
  centred: { textAlign: 'center' },
  near: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: colors.surface },
});
