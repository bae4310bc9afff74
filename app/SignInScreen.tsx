import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Input } from '@/components/ui/Input';
import { Notice } from '@/components/ui/Notice';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { Txt } from '@/components/ui/Txt';
import { signIn } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { failureMessage } from '@/constants/strings/sync';
import { TOUCH_TARGET } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import type { Failure } from '@/lib/domain/uploadState';

interface SignInScreenProps {
  reason: 'first' | 'again' | 'expired';
  /** Goes on as the user who is already signed in. */
  onSkip?(): void;
}

function refusalMessage(failure: Failure, first: boolean): string {
  const noConnection = first ? signIn.firstNeedsInternet : signIn.needsInternet;
  const known: Partial<Record<Failure['code'], string>> = {
    unauthorized: signIn.wrongCredentials,
    bad_request: signIn.wrongCredentials,
    forbidden: signIn.disabled,
    rate_limited: signIn.tooManyTries,
    no_connection: noConnection,
    timeout: noConnection,
    // What a Wi-Fi login page gives.
    unreadable: noConnection,
  };
  return known[failure.code] ?? failureMessage(failure);
}

export function SignInScreen({ reason, onSkip }: SignInScreenProps): ReactNode {
  const { sessions } = useServices();
  const [email, setEmail] = useState('');
  const [password, setPassword] = useState('');
  const [passwordShown, setPasswordShown] = useState(false);
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const passwordInput = useRef<TextInput>(null);
  const { run, busy, error } = useAction();

  async function submit(): Promise<void> {
    setTried(true);
    setRefusal(null);
    if (!email.trim() || !password) return;
    const failure = await sessions.signIn(email, password);
    if (failure) setRefusal(refusalMessage(failure, reason === 'first'));
  }

  return (
    <Screen title={common.appName} onBack={reason === 'again' ? onSkip : undefined}>
      <KeyboardAwareScrollView
        bottomOffset={2 * TOUCH_TARGET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.body}
      >
        <Txt>{{ first: signIn.tagline, again: signIn.again, expired: signIn.expired }[reason]}</Txt>
        <Card>
          <Field label={signIn.email} error={tried && !email.trim() ? signIn.enterEmail : undefined}>
            <Input
              aria-label={signIn.email}
              value={email}
              onChangeText={setEmail}
              keyboardType="email-address"
              autoCapitalize="none"
              enterKeyHint="next"
              onSubmitEditing={() => passwordInput.current?.focus()}
            />
          </Field>
          <Field label={signIn.password} error={tried && !password ? signIn.enterPassword : undefined}>
            <Input
              ref={passwordInput}
              aria-label={signIn.password}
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
          <Notice tone="error" message={refusal ?? error} />
          <Button label={signIn.title} disabled={busy} onPress={() => run(submit)} />
        </Card>
        {reason === 'expired' && onSkip ? (
          <Button variant="outline" label={signIn.continueOffline} onPress={onSkip} />
        ) : null}
      </KeyboardAwareScrollView>
    </Screen>
  );
}
