import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, ScrollView, StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useCompact } from '@/hooks/useCompact';
import { usePatientList } from '@/hooks/usePatientList';
import { nameIn } from '@/lib/domain/form/names';
import type { NewPatient } from '@/lib/registration/forms';
import { isSearching, type ListState } from '@/lib/registration/patientList';
import type { ListFilter, ListRow } from '@/lib/registration/records';

import { PatientRow, useRowHeight } from './PatientRow';
import type { SavedForm } from './SavedBar';

const SCREENS_AHEAD = 2;
const NEAR_HEADING_HEIGHT = 24;

interface PatientRowsProps {
  filter: ListFilter;
  saved: SavedForm | undefined;
  header: ReactNode;
  onOpen(localId: string): void;
  onRegister?(patient: NewPatient): void;
}

/** Follows the last row, unless the list has exact matches. */
function NotFound({
  state: { filter, near },
  onRegister,
}: Pick<PatientRowsProps, 'onRegister'> & { state: ListState }): ReactNode {
  const t = useWords();
  const { search, status } = filter;
  if (!isSearching(filter))
    return <Txt style={styles.message}>{status ? t('list.noneWithStatus') : t('list.empty')}</Txt>;
  const [underAll, underChip] =
    near.length > 0
      ? [t('list.noneOfThese'), t('list.noneOfTheseWithStatus')]
      : [t('list.noMatch'), t('list.noMatchWithStatus')];
  // Under a chip the patient may well be there, and registering would make a duplicate.
  const name = status ? null : nameIn(search);
  return (
    <View style={styles.noMatch}>
      <Txt style={styles.centred}>{status ? underChip : underAll}</Txt>
      {name && onRegister ? (
        <Button variant="outline" label={t('list.registerNamed')} onPress={() => onRegister({ filled: name })} />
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
  const t = useWords();
  const { state, loadMore } = usePatientList(filter);
  const rowHeight = useRowHeight();
  const headingHeight = Math.round(NEAR_HEADING_HEIGHT * useWindowDimensions().fontScale);
  const compact = useCompact();
  const scroller = useRef<FlatList<ListRow>>(null);
  const scroll = useRef({ offset: 0, height: 0, headerHeight: 0 });
  const rows = state ? [...state.rows, ...state.near] : [];
  const firstNear = state?.near.length ? state.rows.length : Infinity;
  const savedAt = rows.findIndex(({ localId }) => localId === saved?.localId);

  /** The first near spelling carries the heading of them all. */
  function topOf(index: number): number {
    return scroll.current.headerHeight + index * rowHeight + (index > firstNear ? headingHeight : 0);
  }

  /** Moves as little as brings the row that was just saved into view. A low window has room for no header beside a new row. */
  function showSavedRow(): void {
    const { offset, height } = scroll.current;
    if (savedAt === -1 || height === 0) return;
    const nearest = Math.max(savedAt === 0 ? 0 : offset, topOf(savedAt + 1) - height);
    const wanted = compact && savedAt === 0 ? topOf(0) : Math.min(topOf(savedAt), nearest);
    if (wanted !== offset) scroller.current?.scrollToOffset({ offset: wanted, animated: false });
  }

  /** Not by `onEndReached`, which a fling that outruns the drawing of the last row can miss. */
  function loadMoreWithin(screensAhead: number): void {
    const { offset, height } = scroll.current;
    if (state?.hasMore && offset + (1 + screensAhead) * height >= topOf(rows.length) - rowHeight) loadMore();
  }

  const showSaved = useEffectEvent(showSavedRow);
  const fillView = useEffectEvent(() => loadMoreWithin(0));
  useEffect(() => {
    // Even a scroll that moves nothing has the rows laid out on the spot.
    if (scroll.current.offset !== 0) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [state?.filter]);
  useEffect(() => showSaved(), [saved, savedAt]);
  // Rows that end in view leave nothing to scroll.
  useEffect(() => fillView(), [state]);

  return (
    <FlatList
      ref={scroller}
      testID="patient-list"
      data={rows}
      keyExtractor={({ localId }) => localId}
      renderItem={({ item, index }) => (
        <>
          {index === firstNear ? (
            <View style={[styles.near, { height: headingHeight }]}>
              <Txt variant="caps" role="heading">
                {t('list.near')}
              </Txt>
            </View>
          ) : null}
          <PatientRow patient={item} onOpen={onOpen} />
        </>
      )}
      getItemLayout={(_rows, index) => ({
        index,
        length: topOf(index + 1) - topOf(index),
        offset: topOf(index),
      })}
      renderScrollComponent={scrollerThatIgnoresHiding}
      initialNumToRender={8}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        scroll.current.offset = nativeEvent.contentOffset.y;
        loadMoreWithin(SCREENS_AHEAD);
      }}
      onLayout={({ nativeEvent }) => {
        scroll.current.height = nativeEvent.layout.height;
        showSavedRow();
        loadMoreWithin(0);
      }}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => void (scroll.current.headerHeight = nativeEvent.layout.height)}>
          {header}
        </View>
      }
      ListFooterComponent={
        state?.rows.length === 0 && !state.hasMore ? <NotFound state={state} onRegister={onRegister} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  message: { padding: space.lg, textAlign: 'center' },
  noMatch: { gap: space.sm, padding: space.md },
  centred: { textAlign: 'center' },
  near: { justifyContent: 'center', paddingHorizontal: space.md, backgroundColor: colors.surface },
});
