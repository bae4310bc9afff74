import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { Brand } from '@/components/signIn/Brand';
import { DraftsLeft } from '@/components/signIn/handover';
import { KnownUsers } from '@/components/signIn/KnownUsers';
import { Announced } from '@/components/ui/Announced';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { settings, signIn } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { failureMessage } from '@/constants/strings/sync';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSignOutReason } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import { useCompact } from '@/hooks/useCompact';
import type { SignOutReason } from '@/lib/domain/accounts/session';
import { tidyEmail } from '@/lib/domain/wire/accounts';
import type { LockState } from '@/lib/session/lock';
import type { SignInFailure } from '@/lib/session/signIn';

interface SignInScreenProps {
  email?: string;
  /** Given when someone is signed in, and the app is open. */
  switching?: { fromEmail: string; onBack(): void };
  /** Given when the user's time has run out. */
  lock?: Exclude<LockState, 'open'>;
}

interface SignInMessage {
  message: string;
  help?: string;
}

const SIGNED_OUT: Record<SignOutReason, SignInMessage> = {
  account_disabled: { message: signIn.disabled, help: signIn.disabledHelp },
  wrong_password: { message: signIn.wrongCredentials, help: signIn.oldPasswordHelp },
};

const WHY_LOCKED = { needs_password: signIn.needsPassword, may_continue_offline: signIn.mayContinueOffline };

/** Brings the progress into view, as each refusal brings itself. */
const UNDER_WAY = {};

function messageFor(failure: SignInFailure): SignInMessage {
  switch (failure.code) {
    case 'unauthorized':
    case 'bad_request':
      return { message: signIn.wrongCredentials, help: failure.checkedOffline && signIn.newPasswordHelp };
    case 'forbidden':
      return { message: signIn.disabled };
    case 'rate_limited':
      return { message: signIn.tooManyTries(failure.wait) };
    // The last two are what a Wi-Fi login page gives.
    case 'no_connection':
    case 'timeout':
    case 'unreadable':
    case 'unexpected_status':
      return { message: signIn.firstNeedsInternet, help: signIn.offlineRule };
    default:
      return { message: failureMessage(failure) };
  }
}

export function SignInScreen({ email: firstEmail = '', switching, lock }: SignInScreenProps): ReactNode {
  const { sessions } = useServices();
  const compact = useCompact();
  const signOutReason = useSignOutReason();
  const [email, setEmail] = useState(firstEmail);
  const [password, setPassword] = useState('');
  const [passwordShown, setPasswordShown] = useState(false);
  const [handOver, setHandOver] = useState(false);
  const [tried, setTried] = useState(false);
  const [message, setMessage] = useState<SignInMessage>();
  const passwordInput = useRef<TextInput>(null);
  const attempt = useRef<AbortController>(null);
  const { run, busy, error } = useAction();

  const isOwnSignIn = switching !== undefined && tidyEmail(email) === tidyEmail(switching.fromEmail);

  // Leaving the screen abandons the sign-in, so that a late answer switches nobody.
  useEffect(() => () => attempt.current?.abort(), []);

  async function submit(): Promise<void> {
    setTried(true);
    setMessage(undefined);
    if (!email.trim() || !password) return;
    attempt.current = new AbortController();
    const failure = await sessions.signIn(email, password, { abandoned: attempt.current.signal, handOver });
    if (failure) setMessage(messageFor(failure));
  }

  function chooseUser(chosen: string): void {
    setEmail(chosen);
    setPassword('');
    setTried(false);
    setMessage(undefined);
    passwordInput.current?.focus();
  }

  const shown = !tried && signOutReason ? SIGNED_OUT[signOutReason] : message;
  const title = isOwnSignIn ? signIn.title : settings.switchUser;
  const noEmail = tried && !email.trim();
  const noPassword = tried && !password;

  return (
    <Screen title={switching ? title : compact && common.appName} onBack={switching?.onBack}>
      <ScreenBody>
        {compact || switching ? null : (
          <View style={styles.belowTop}>
            <Brand />
          </View>
        )}
        <Notice tone="info" message={lock && WHY_LOCKED[lock]} />
        {switching && !isOwnSignIn ? <DraftsLeft handOver={handOver} disabled={busy} onChange={setHandOver} /> : null}
        {compact ? null : <KnownUsers typed={email} onChoose={chooseUser} />}
        <Field error={noEmail ? signIn.enterEmail : undefined}>
          <Input
            label={signIn.email}
            invalid={noEmail}
            value={email}
            onChangeText={setEmail}
            keyboardType="email-address"
            autoCapitalize="none"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
        </Field>
        <Field error={noPassword ? signIn.enterPassword : undefined}>
          <Input
            ref={passwordInput}
            label={signIn.password}
            invalid={noPassword}
            value={password}
            onChangeText={setPassword}
            secureTextEntry={!passwordShown}
            autoCapitalize="none"
            enterKeyHint="go"
            onSubmitEditing={() => run(submit)}
            trailing={
              <Button
                variant="plain"
                label={passwordShown ? signIn.hidePassword : signIn.showPassword}
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
        </Field>
        <Field showNow={busy ? UNDER_WAY : shown}>
          <View style={styles.outcome}>
            <Notice tone="error" message={error ?? shown?.message}>
              {shown?.help ? <Txt variant="small">{shown.help}</Txt> : null}
            </Notice>
            <Button label={signIn.title} disabled={busy} onPress={() => run(submit)} />
            {busy ? (
              <Announced message={signIn.busy} style={styles.progress}>
                <ActivityIndicator aria-label={signIn.busy} />
                <Txt variant="strong">{signIn.busy}</Txt>
              </Announced>
            ) : null}
          </View>
        </Field>
        {lock === 'may_continue_offline' ? (
          <Button variant="outline" label={signIn.continueOffline} onPress={() => run(sessions.continueOffline)} />
        ) : null}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  belowTop: { paddingTop: space.lg, paddingBottom: space.sm },
  outcome: { gap: space.sm + space.xs, paddingBottom: space.xs },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
