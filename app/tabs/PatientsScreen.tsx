import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DamageNotice } from '@/components/patients/DamageNotice';
import { PatientRows } from '@/components/patients/PatientRows';
import { SavedBar } from '@/components/patients/SavedBar';
import { StatusChips } from '@/components/patients/StatusChips';
import { TodayButton } from '@/components/patients/TodayButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { list } from '@/constants/strings/patients';
import { sitePicker } from '@/constants/strings/sites';
import { fontSize, space } from '@/constants/tokens';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite } from '@/hooks/accountQueries';
import { useCompact } from '@/hooks/useCompact';
import type { NewPatient } from '@/lib/registration/forms';
import { EVERYONE } from '@/lib/registration/patientList';
import type { ListFilter } from '@/lib/registration/records';

import type { TabProps } from '../routes';
import { useFormOpener } from '../useFormOpener';

function SiteAndUser({ site }: { site: string | undefined }): ReactNode {
  return (
    <View style={styles.who}>
      <Txt variant="label" numberOfLines={1}>
        {site}
      </Txt>
      <Txt numberOfLines={1} style={styles.email}>
        {useSession().email}
      </Txt>
    </View>
  );
}

export function PatientsScreen({ route, navigation }: TabProps<'Patients'>): ReactNode {
  const saved = route.params?.saved;
  const site = useCurrentSite();
  const compact = useCompact();
  const [filter, setFilter] = useState(EVERYONE);
  const [shownSaved, setShownSaved] = useState(saved);
  const [searchFocused, setSearchFocused] = useState(false);
  const { open, offers } = useFormOpener((request) => navigation.navigate('Form', { request }));
  const needsAllRoom = compact && (searchFocused || filter.search !== '');

  // A search left standing would hide a new patient. An edit keeps the search that led to it.
  if (saved !== shownSaved) {
    setShownSaved(saved);
    if (saved?.subject === 'new') setFilter(EVERYONE);
  }

  useEffect(() => navigation.addListener('blur', () => navigation.setParams({ saved: undefined })), [navigation]);
  useEffect(() => navigation.setParams({ hidesTabs: needsAllRoom }), [navigation, needsAllRoom]);

  function narrow(change: Partial<ListFilter>): void {
    setFilter({ ...filter, ...change });
    if (saved) navigation.setParams({ saved: undefined });
  }

  const openDetail = (localId: string): void => navigation.navigate('Detail', { localId });
  const register = site?.active
    ? (patient?: NewPatient): void => open({ kind: 'new', siteId: site.id, ...patient })
    : undefined;

  return (
    <Screen
      inTab={!needsAllRoom}
      title={compact ? null : common.tabs.Patients}
      aside={<SiteAndUser site={site?.name} />}
    >
      <SyncBanner onSignIn={() => navigation.navigate('SwitchUser')} />
      <Row style={styles.tools}>
        <View style={styles.search}>
          <SearchBox
            label={list.search}
            placeholder={list.searchPlaceholder}
            value={filter.search}
            onChange={(search) => narrow({ search })}
            onFocus={() => setSearchFocused(true)}
            onBlur={() => setSearchFocused(false)}
          />
        </View>
        <TodayButton onOpen={openDetail} />
        {register && (compact || saved) ? (
          <Button icon="add" iconOnly label={list.register} onPress={register} style={styles.plus} />
        ) : null}
      </Row>
      <StatusChips chosen={filter.status} onChoose={(status) => narrow({ status })} />
      <PatientRows
        filter={filter}
        saved={saved}
        header={
          <>
            <DamageNotice onOpen={openDetail} />
            {offers}
          </>
        }
        onOpen={openDetail}
        onRegister={register}
      />
      {register && saved ? (
        <SavedBar saved={saved} onEdit={() => open({ kind: 'edit', localId: saved.localId })} onRegister={register} />
      ) : null}
      {register && !saved && !compact ? (
        <ScreenFooter>
          <Button icon="add" label={list.register} onPress={register} />
        </ScreenFooter>
      ) : null}
      {site === undefined || register ? null : (
        <ScreenFooter>
          <Notice tone="warning" message={sitePicker.noOpenSite} />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  who: { flexShrink: 99, alignItems: 'flex-end' },
  email: { fontSize: fontSize.xs },
  tools: { columnGap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xs },
  search: { flex: 1 },
  plus: { boxShadow: 'none' },
});
