import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HandedOverCard } from '@/components/signIn/handover';
import { SignOutButton } from '@/components/SignOutButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Choice } from '@/components/ui/Choice';
import { LabelledValue } from '@/components/ui/LabelledValue';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { settings as words } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useCurrentSite, useWifiOnly } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import { shortId } from '@/lib/domain/people/patient';

import type { TabProps } from '../routes';

export function SettingsScreen({ navigation }: TabProps<'Settings'>): ReactNode {
  const { settings } = useServices();
  const { email, role, deviceId } = useSession();
  const site = useCurrentSite();
  const wifiOnly = useWifiOnly();
  // Leaving the tab drops the card's message, which would be out of date on return.
  const focused = useIsFocused();
  const { run, error } = useAction();
  const switchUser = (): void => navigation.navigate('SwitchUser');

  return (
    <Screen inTab title={common.tabs.Settings}>
      <ScreenBody>
        <Card title={words.account}>
          <LabelledValue label={words.roles[role]} value={email} />
          <LabelledValue label={words.device} value={shortId(deviceId)} />
          <Button variant="outline" label={words.switchUser} onPress={switchUser} />
          <SignOutButton onSwitchUser={switchUser} />
        </Card>
        {focused ? <HandedOverCard /> : null}
        <Card title={words.site}>
          <Txt variant="strong">{site?.active ? site.name : words.noSite}</Txt>
          <Button variant="outline" label={words.changeSite} onPress={() => navigation.navigate('ChangeSite')} />
        </Card>
        <Card title={words.autoUpload}>
          <View role="radiogroup" aria-label={words.autoUpload} style={styles.choices}>
            <Choice
              label={words.anyConnection}
              chosen={wifiOnly === false}
              onChoose={() => run(() => settings.setWifiOnly(false))}
            />
            <Choice
              label={words.wifiOnly}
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
