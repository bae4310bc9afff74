import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LanguageButton } from '@/components/LanguageButton';
import { HandedOverCard } from '@/components/signIn/handover';
import { SignOutButton } from '@/components/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { space } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite, useWifiOnly } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import { languageChoices } from '@/lib/deviceServices';
import { shortId } from '@/lib/domain/people/patient';

import type { TabProps } from '../routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const t = useWords();
  const { settings } = useServices();
  const { email, role, deviceId } = useSession();
  const site = useCurrentSite();
  const wifiOnly = useWifiOnly();
  // Leaving the tab drops the card's message, which would be out of date on return.
  const focused = useIsFocused();
  const { run, error } = useAction();
  const switchUser = (): void => navigation.navigate('SwitchUser');

  return (
    <Screen inTab title={t('tabs.Settings')} aside={<LanguageButton onChoose={languageChoices.choose} />}>
      <ScreenBody>
        <Card title={t('settings.account')}>
          <View>
            <Txt variant="strong">{email}</Txt>
            <Txt variant="hint">{t(`settings.roles.${role}`)}</Txt>
          </View>
          <LabelledValue label={t('settings.device')} value={shortId(deviceId)} />
          <Button variant="outline" label={t('settings.switchUser')} onPress={switchUser} />
          <SignOutButton onSwitchUser={switchUser} />
        </Card>
        {focused ? <HandedOverCard /> : null}
        <Card title={t('settings.site')}>
          <Txt variant="strong">{site?.active ? site.name : t('settings.noSite')}</Txt>
          <Button
            variant="outline"
            label={t('settings.changeSite')}
            onPress={() => navigation.navigate('ChangeSite')}
          />
        </Card>
        <Card title={t('settings.autoUpload')}>
          <View role="radiogroup" aria-label={t('settings.autoUpload')} style={styles.choices}>
            <Choice
              label={t('settings.anyConnection')}
              chosen={wifiOnly === false}
              onChoose={() => run(() => settings.setWifiOnly(false))}
            />
            <Choice
              label={t('settings.wifiOnly')}
              chosen={wifiOnly === true}
              onChoose={() => run(() => settings.setWifiOnly(true))}
            />
          </View>
          <Notice tone="error" message={error} />
        </Card>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.sm },
});
