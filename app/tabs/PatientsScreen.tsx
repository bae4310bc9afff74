import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PatientRow } from '@/components/patients/PatientRow';
import { RegisterBar } from '@/components/patients/RegisterBar';
import { StatusChips } from '@/components/patients/StatusChips';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Screen } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { list } from '@/constants/strings/patients';
import { space } from '@/constants/tokens';
import { useCurrentSite } from '@/hooks/accountQueries';
import { usePatientList } from '@/hooks/usePatientList';
import type { PatientSummary } from '@/lib/domain/patient';
import type { ListFilter } from '@/lib/registration/records';

import type { TabProps } from '../routes';
import { useFormOpener } from '../useFormOpener';

const EVERYONE: ListFilter = { search: '', status: null };

// Left on, the list would hold still while a new patient arrives above the top.
const FOLLOW_NEW_ROWS = { disabled: true };

function emptyMessage({ search, status }: ListFilter): string {
  if (search.trim()) return list.noMatch;
  return status ? list.noneWithStatus : list.empty;
}

export function PatientsScreen({ route, navigation }: TabProps<'Patients'>): ReactNode {
  const saved = route.params?.saved;
  const site = useCurrentSite();
  const [filter, setFilter] = useState(EVERYONE);
  const [shownSaved, setShownSaved] = useState(saved);
  const { rows, outdated, loadMore } = usePatientList(filter);
  const { open, offers } = useFormOpener((request) => navigation.navigate('Form', { request }));
  const scroller = useRef<FlashListRef<PatientSummary>>(null);

  // A search left standing would hide the patient who was just saved.
  if (saved !== shownSaved) {
    setShownSaved(saved);
    if (saved) setFilter(EVERYONE);
  }

  useEffect(() => {
    if (saved) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [saved]);

  useEffect(() => navigation.addListener('blur', () => navigation.setParams({ saved: undefined })), [navigation]);

  function narrow(change: Partial<ListFilter>): void {
    setFilter({ ...filter, ...change });
    if (saved) navigation.setParams({ saved: undefined });
  }

  const openDetail = (localId: string): void => navigation.navigate('Detail', { localId });

  return (
    <Screen
      inTab
      title={common.tabs.Patients}
      aside={
        <Txt variant="small" style={styles.site}>
          {site?.name}
        </Txt>
      }
    >
      <FlashList
        ref={scroller}
        data={rows}
        keyExtractor={({ localId }) => localId}
        renderItem={({ item }) => <PatientRow patient={item} onOpen={openDetail} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={FOLLOW_NEW_ROWS}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner onSignIn={() => navigation.navigate('SignInAgain')} />
            {offers}
            <SearchBox
              label={list.search}
              placeholder={list.searchPlaceholder}
              value={filter.search}
              onChange={(search) => narrow({ search })}
            />
            <StatusChips chosen={filter.status} onChoose={(status) => narrow({ status })} />
          </View>
        }
        ListEmptyComponent={rows && !outdated ? <Txt style={styles.empty}>{emptyMessage(filter)}</Txt> : null}
      />
      <RegisterBar confirmation={saved} onRegister={() => site && open({ kind: 'new', siteId: site.id })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  site: { flex: 1, flexGrow: 99, textAlign: 'right', fontWeight: '700' },
  header: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.sm },
  empty: { padding: space.lg, textAlign: 'center' },
});
