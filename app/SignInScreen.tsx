import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { LanguageButton } from '@/components/LanguageButton';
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
import { space } from '@/constants/tokens';
import type { Words } from '@/constants/words/translator';
import { failureMessage } from '@/constants/words/uploads';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSignOutReason } from '@/hooks/accountQueries';
import { useAction } from '@/hooks/useAction';
import { useCompact } from '@/hooks/useCompact';
import { languageChoices } from '@/lib/deviceServices';
import { OFFLINE_DAYS, type SignOutReason } from '@/lib/domain/accounts/session';
import { MINUTE, SECOND } from '@/lib/domain/time/moments';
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

function whySignedOut(t: Words, reason: SignOutReason): SignInMessage {
  return reason === 'account_disabled'
    ? { message: t('signIn.disabled'), help: t('signIn.disabledHelp') }
    : { message: t('signIn.wrongCredentials'), help: t('signIn.oldPasswordHelp') };
}

function whyLocked(t: Words, lock: SignInScreenProps['lock']): string {
  return lock === 'needs_password'
    ? t('signIn.needsPassword')
    : t('signIn.mayContinueOffline', { count: OFFLINE_DAYS });
}

function tooManyTries(t: Words, wait: number | undefined): string {
  if (!wait) return t('signIn.tooManyTries');
  return wait > MINUTE
    ? t('signIn.waitMinutes', { count: Math.ceil(wait / MINUTE) })
    : t('signIn.waitSeconds', { count: Math.ceil(wait / SECOND) });
}

// These bring the outcome into view, as each refusal brings itself.
const UNDER_WAY = {};
const SIGNED_OUT = {};

function messageFor(t: Words, failure: SignInFailure): SignInMessage {
  switch (failure.code) {
    case 'unauthorized':
    case 'bad_request':
      return {
        message: t('signIn.wrongCredentials'),
        help: failure.checkedOffline ? t('signIn.newPasswordHelp') : t('signIn.wrongCredentialsHelp'),
      };
    case 'forbidden':
      return { message: t('signIn.disabled') };
    case 'rate_limited':
      return { message: tooManyTries(t, failure.wait) };
    // The last two are what a Wi-Fi login page gives.
    case 'no_connection':
    case 'timeout':
    case 'unreadable':
    case 'unexpected_status':
      return { message: t('signIn.firstNeedsInternet'), help: t('signIn.offlineRule') };
    default:
      return { message: failureMessage(t, failure) };
  }
}

export function SignInScreen({ email: firstEmail = '', switching, lock }: SignInScreenProps): ReactNode {
  const t = useWords();
  const { sessions } = useServices();
  const compact = useCompact();
  const signOutReason = useSignOutReason();
  const [email, setEmail] = useState(firstEmail);
  const [password, setPassword] = useState('');
  const [passwordShown, setPasswordShown] = useState(false);
  const [handOver, setHandOver] = useState(false);
  const [tried, setTried] = useState(false);
  const [failure, setFailure] = useState<SignInFailure | null>(null);
  const passwordInput = useRef<TextInput>(null);
  const attempt = useRef<AbortController>(null);
  const { run, busy, error } = useAction();

  const isOwnSignIn = switching !== undefined && tidyEmail(email) === tidyEmail(switching.fromEmail);

  // Leaving the screen abandons the sign-in, so that a late answer switches nobody.
  useEffect(() => () => attempt.current?.abort(), []);

  async function submit(): Promise<void> {
    setTried(true);
    setFailure(null);
    if (!email.trim() || !password) return;
    attempt.current = new AbortController();
    setFailure(await sessions.signIn(email, password, { abandoned: attempt.current.signal, handOver }));
  }

  // This makes no new sign-in to take the language.
  async function continueOffline(): Promise<void> {
    const language = languageChoices.current();
    await sessions.continueOffline();
    if (language) await languageChoices.choose(language);
  }

  function chooseUser(chosen: string): void {
    setEmail(chosen);
    setPassword('');
    setTried(false);
    setFailure(null);
    passwordInput.current?.focus();
  }

  const signedOut = tried ? null : signOutReason;
  const shown = signedOut ? whySignedOut(t, signedOut) : failure && messageFor(t, failure);
  const title = isOwnSignIn ? t('signIn.title') : t('settings.switchUser');
  const noEmail = tried && !email.trim();
  const noPassword = tried && !password;

  return (
    <Screen title={switching ? title : compact && t('common.appName')} onBack={switching?.onBack}>
      <ScreenBody>
        <View style={compact || switching ? styles.tight : styles.top}>
          <LanguageButton onChoose={languageChoices.chooseAtSignIn} />
          {compact || switching ? null : <Brand />}
        </View>
        <Notice tone="info" message={lock && whyLocked(t, lock)} />
        {switching && !isOwnSignIn ? <DraftsLeft handOver={handOver} disabled={busy} onChange={setHandOver} /> : null}
        {compact ? null : <KnownUsers typed={email} onChoose={chooseUser} />}
        <Field error={noEmail ? t('signIn.enterEmail') : undefined}>
          <Input
            label={t('signIn.email')}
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
        <Field error={noPassword ? t('signIn.enterPassword') : undefined}>
          <Input
            ref={passwordInput}
            label={t('signIn.password')}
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
                label={passwordShown ? t('signIn.hidePassword') : t('signIn.showPassword')}
                onPress={() => setPasswordShown(!passwordShown)}
              />
            }
          />
        </Field>
        <Field showNow={busy ? UNDER_WAY : signedOut ? SIGNED_OUT : (failure ?? undefined)}>
          <View style={styles.outcome}>
            <Notice tone="error" message={error ?? shown?.message}>
              {shown?.help ? <Txt variant="small">{shown.help}</Txt> : null}
            </Notice>
            <Button label={t('signIn.title')} disabled={busy} onPress={() => run(submit)} />
            {busy ? (
              <Announced message={t('signIn.busy')} style={styles.progress}>
                <ActivityIndicator aria-label={t('signIn.busy')} />
                <Txt variant="strong">{t('signIn.busy')}</Txt>
              </Announced>
            ) : null}
          </View>
        </Field>
        {lock === 'may_continue_offline' ? (
          <Button variant="outline" label={t('signIn.continueOffline')} onPress={() => run(continueOffline)} />
        ) : null}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -space.sm },
  tight: { marginTop: -space.sm, marginBottom: -space.md },
  outcome: { gap: space.sm + space.xs, paddingBottom: space.xs },
  progress: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
