import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnfinishedReports } from '@/components/mistakes/UnfinishedReports';
import { DamageNotice } from '@/components/patients/DamageNotice';
import { PatientRows } from '@/components/patients/PatientRows';
import { SavedBar } from '@/components/patients/SavedBar';
import { StatusChips } from '@/components/patients/StatusChips';
import { TallySheet, tallyViewOf, type TallyView } from '@/components/patients/TallySheet';
import { TodayButton } from '@/components/patients/TodayButton';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Screen, ScreenFooter } from '@/components/ui/Screen';
import { SearchBox } from '@/components/ui/SearchBox';
import { Txt } from '@/components/ui/Txt';
import { SMALL_LINE, space, TOUCH_TARGET } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite } from '@/hooks/accountQueries';
import { useCompact } from '@/hooks/useCompact';
import type { NewPatient } from '@/lib/registration/forms';
import { EVERYONE } from '@/lib/registration/patientList';
import type { ListFilter } from '@/lib/registration/records';

import type { TabProps } from '../routes';
import { useFormOpener } from '../useFormOpener';

function SiteAndUser({ site, email }: { site: string | undefined; email: string }): ReactNode {
  return (
    <View style={styles.who}>
      <Txt variant="label" numberOfLines={3} style={styles.site}>
        {site}
      </Txt>
      <Txt variant="small" testID="may-be-shortened" numberOfLines={1}>
        {email}
      </Txt>
    </View>
  );
}

export function PatientsScreen({ route, navigation }: TabProps<'Patients'>): ReactNode {
  const t = useWords();
  const saved = route.params?.saved;
  const { email } = useSession();
  const site = useCurrentSite();
  const compact = useCompact();
  const [filter, setFilter] = useState(EVERYONE);
  const [shownSaved, setShownSaved] = useState(saved);
  const [searchFocused, setSearchFocused] = useState(false);
  const [tally, setTally] = useState<TallyView | null>(null);
  const inFront = useIsFocused();
  const { open, offers } = useFormOpener((request) => navigation.navigate('Form', { request }));
  const needsAllRoom = compact && (searchFocused || filter.search !== '');

  // A search left standing would hide a new patient. An edit keeps the search that led to it.
  if (saved !== shownSaved) {
    setShownSaved(saved);
    if (saved?.subject === 'new') setFilter(EVERYONE);
    // The sheet would cover the bar that confirms the save.
    if (saved) setTally(null);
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
  const chips = <StatusChips filter={filter} onChoose={(status) => narrow({ status })} />;
  // A low window has no room for the chips, a row and the saved bar, so there the chips scroll with the rows.
  const chipsScroll = compact && saved !== undefined;

  return (
    <Screen
      inTab={!needsAllRoom}
      title={compact ? null : t('tabs.Patients')}
      aside={<SiteAndUser site={site?.name} email={email} />}
    >
      <View style={styles.work}>
        <SyncBanner onSignIn={() => navigation.navigate('SwitchUser', { email })} />
        <Row style={styles.tools}>
          <View style={styles.search}>
            <SearchBox
              label={t('list.search')}
              placeholder={t('list.searchPlaceholder')}
              value={filter.search}
              onChange={(search) => narrow({ search })}
              onFocus={() => setSearchFocused(true)}
              onBlur={() => setSearchFocused(false)}
            />
          </View>
          <TodayButton onPress={(today) => setTally(tallyViewOf(today))} />
          {register && (compact || saved) ? (
            <Button icon="add" iconOnly label={t('list.register')} onPress={register} style={styles.plus} />
          ) : null}
        </Row>
        {chipsScroll ? null : chips}
        <PatientRows
          filter={filter}
          saved={saved}
          header={
            <>
              {chipsScroll ? chips : null}
              <DamageNotice />
              {offers}
              <UnfinishedReports />
            </>
          }
          onOpen={openDetail}
          onRegister={register}
        />
      </View>
      {register && saved ? (
        <SavedBar saved={saved} onEdit={() => open({ kind: 'edit', localId: saved.localId })} onRegister={register} />
      ) : null}
      {register && !saved && !compact ? (
        <ScreenFooter>
          <Button icon="add" label={t('list.register')} onPress={register} />
        </ScreenFooter>
      ) : null}
      {site === undefined || register ? null : (
        <ScreenFooter>
          <Notice tone="warning" message={t('sitePicker.noOpenSite')} />
        </ScreenFooter>
      )}
      {/* A sheet is drawn over every screen, so it waits out of sight while a patient of its own is open. */}
      {tally && inFront ? (
        <TallySheet view={tally} onChange={setTally} onOpen={openDetail} onClose={() => setTally(null)} />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It takes only the room that the title leaves.
  who: { flexGrow: 99, flexBasis: 0, alignItems: 'flex-end', paddingVertical: space.xs / 2 },
  site: { textAlign: 'right' },
  // If anything must give way, it is this, down to the banner and the search box, and never the buttons under it.
  work: { flex: 1, minHeight: 2 * SMALL_LINE + TOUCH_TARGET + space.sm, overflow: 'hidden' },
  tools: { columnGap: space.xs, paddingHorizontal: space.sm, paddingVertical: space.xs },
  search: { flex: 1 },
  plus: { boxShadow: 'none' },
});
