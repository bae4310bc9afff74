import { NavigationContainer, type NavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { navigationTheme } from '@/constants/theme';
import { SessionContext, useSession } from '@/contexts/SessionContext';
import { useCurrentSite, useLockState, useNoOpenSite, useStoredSession } from '@/hooks/accountQueries';
import { languageChoices } from '@/lib/deviceServices';
import type { StaffSession } from '@/lib/domain/accounts/session';
import { reportError } from '@/lib/platform/crashReports';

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

function SwitchUser({ route, navigation }: StackProps<'SwitchUser'>): ReactNode {
  const switching = { fromEmail: useSession().email, onBack: () => navigation.goBack() };
  // If nobody signs in here, the user who stays gets their own language back.
  useEffect(() => () => void languageChoices.chooseAtSignIn(null).catch(reportError), []);
  return <SignInScreen email={route.params?.email} switching={switching} />;
}

/** The key of the form's route, if a form is the screen on top. */
function formOnTop(state: NavigationState | undefined): string | undefined {
  const top = state?.routes[state.index];
  return top?.name === 'Form' ? top.key : undefined;
}

function SignedIn({ session }: { session: StaffSession }): ReactNode {
  const lock = useLockState(session.signInId);
  const [openForm, setOpenForm] = useState<string>();
  // The lock waits for the form that was open when the time ran out, and for no later one.
  const [sparedForm, setSparedForm] = useState<string>();
  if (lock === 'open' && sparedForm !== openForm) setSparedForm(openForm);

  if (lock === undefined) return null;
  if (lock !== 'open' && !(openForm && openForm === sparedForm)) {
    return <SignInScreen email={session.email} lock={lock} />;
  }

  return (
    <SessionContext value={session}>
      {/* Dialogs and sheets are drawn here, where the providers reach them. */}
      <OverlayHost>
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
          onStateChange={(state) => setOpenForm(formOnTop(state))}
        >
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
  const { email, signInId } = session ?? {};
  // Before anything is drawn in the last user's language.
  useLayoutEffect(() => {
    if (email && signInId) languageChoices.noteSignIn({ email, signInId }).catch(reportError);
  }, [email, signInId]);

  if (session === undefined) return null;
  // The key drops every screen of the sign-in before.
  return session ? <SignedIn key={session.signInId} session={session} /> : <SignInScreen />;
}
