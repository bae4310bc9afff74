import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { navigationTheme } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { SessionContext, useSession } from '@/contexts/SessionContext';
import { useCurrentSite, useNoOpenSite, useStoredSession } from '@/hooks/accountQueries';
import { hasExpired, pauseOf, type StaffSession } from '@/lib/domain/accounts/session';

import { DetailScreen } from './DetailScreen';
import { FormScreen } from './FormScreen';
import type { StackProps, StackRoutes } from './routes';
import { SignInScreen } from './SignInScreen';
import { SitePickerScreen } from './SitePickerScreen';
import { Tabs } from './tabs/Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** The site is asked for here, under any open form, so that a site closing mid-entry loses nothing. */
function Home({ navigation }: StackProps<'Home'>): ReactNode {
  const site = useCurrentSite();
  const noOpenSite = useNoOpenSite();
  if (site === undefined || noOpenSite === undefined) return null;
  return site?.active || noOpenSite ? (
    <Tabs />
  ) : (
    <SitePickerScreen onSignIn={() => navigation.navigate('SwitchUser')} />
  );
}

function ChangeSite({ navigation }: StackProps<'ChangeSite'>): ReactNode {
  return <SitePickerScreen onDone={() => navigation.goBack()} onSignIn={() => navigation.navigate('SwitchUser')} />;
}

function SwitchUser({ navigation }: StackProps<'SwitchUser'>): ReactNode {
  const session = useSession();
  const { now } = useServices();
  // With uploads paused, it is most likely the same user signing in again.
  const email = pauseOf(session, now()) ? session.email : '';
  return <SignInScreen email={email} onBack={() => navigation.goBack()} />;
}

function SignedIn({ session }: { session: StaffSession }): ReactNode {
  const { now } = useServices();
  // Asked at launch only: a session that runs out mid-shift must not take the screen away.
  const [askToSignIn, setAskToSignIn] = useState(() => hasExpired(session, now()));
  if (askToSignIn) return <SignInScreen email={session.email} onContinueOffline={() => setAskToSignIn(false)} />;

  return (
    <SessionContext value={session}>
      {/* Dialogs and sheets are drawn here, where the providers reach them. */}
      <OverlayHost>
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={Home} />
            <Stack.Screen name="Form" component={FormScreen} />
            <Stack.Screen name="Detail" component={DetailScreen} />
            <Stack.Screen name="ChangeSite" component={ChangeSite} />
            <Stack.Screen name="SwitchUser" component={SwitchUser} />
          </Stack.Navigator>
        </NavigationContainer>
      </OverlayHost>
    </SessionContext>
  );
}

export function Navigator(): ReactNode {
  const session = useStoredSession();
  if (session === undefined) return null;
  // The key drops every screen of the sign-in before.
  return session ? <SignedIn key={session.signInId} session={session} /> : <SignInScreen />;
}
