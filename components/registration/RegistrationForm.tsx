import { useEffect, useRef, useState, useSyncExternalStore, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { Screen, screenStyles } from '@/components/ui/Screen';
import { common } from '@/constants/strings/common';
import { form as words } from '@/constants/strings/form';
import { placeLabel } from '@/constants/strings/problems';
import { space } from '@/constants/tokens';
import { STEPS } from '@/data/fields';
import { useClockWrong } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useShownProblems } from '@/hooks/useShownProblems';
import type { FormText } from '@/lib/domain/formText';
import type { Patient } from '@/lib/domain/patient';
import type { Editor } from '@/lib/registration/editor';
import type { SaveIntent, SaveResult } from '@/lib/registration/savePatient';

import { CarriedOverNote } from './CarriedOverNote';
import { FormContext } from './FormContext';
import { FormFooter } from './FormFooter';
import { DuplicatePrompt, LeavePrompt } from './prompts';
import { AdministrativeStep, IdentityStep } from './steps';
import { StepTabs } from './StepTabs';
import { stepsWith, useFormSteps } from './useFormSteps';
import { VitalsStep } from './VitalsStep';

interface RegistrationFormProps {
  editor: Editor;
  onSaved(patient: Patient): void;
  onLeft(): void;
}

export function RegistrationForm({ editor, onSaved, onLeft }: RegistrationFormProps): ReactNode {
  const form = useForm<FormText>({ defaultValues: editor.opening });
  const [{ reveal, revealAll }, faulty] = useShownProblems(form);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const { step, moved, goTo, goToProblem, anchor, focusAfter } = useFormSteps(form, reveal, { scroller, content });
  const [result, setResult] = useState<SaveResult | null>(null);
  const [leaving, setLeaving] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const action = useAction();
  const insets = useSafeAreaInsets();
  const clockWrong = useClockWrong();
  const recoveryFailing = useSyncExternalStore(editor.recoveryChanged.subscribe, editor.recoveryFailing);
  const previous = STEPS[STEPS.indexOf(step) - 1];
  const next = STEPS[STEPS.indexOf(step) + 1];
  const canBeDraft = editor.subject !== 'submitted';

  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: ({ values }) => editor.type(values) }),
    [form, editor],
  );

  const exit = useBackInterception((leave) => {
    if (previous) goTo(previous);
    else if (editor.hasChanges()) setLeaving(true);
    else leave();
  });

  function save(intent: SaveIntent): void {
    action.run(async () => {
      setLeaving(false);
      setResult(null);
      const saved = await editor.save(intent);
      if (saved.kind === 'saved') return exit.leave(() => onSaved(saved.patient));
      setResult(saved);
      if (saved.kind !== 'invalid') return;
      revealAll(saved.problems);
      goToProblem(saved.problems);
    });
  }

  function discard(): void {
    action.run(async () => {
      setLeaving(false);
      await editor.discard();
      exit.leave(onLeft);
    });
  }

  const saveFailure = action.error ? words.notSaved(action.error) : result?.kind === 'refused' ? words.refused : null;

  return (
    <FormContext value={{ control: form.control, reveal, anchor, focusAfter, measuredOn: editor.measuredOn }}>
      <Screen
        title={words.titles[editor.subject]}
        aside={canBeDraft ? <Button variant="plain" label={words.saveDraft} onPress={() => save('draft')} /> : null}
      >
        <StepTabs current={step} faultySteps={stepsWith(faulty)} onChoose={goTo} />
        {/* The offset leaves room for the footer, and for an error under the active field. */}
        <KeyboardAwareScrollView
          ref={scroller}
          bottomOffset={footerHeight + space.xl}
          keyboardShouldPersistTaps="handled"
        >
          <View ref={content} collapsable={false} style={screenStyles.body}>
            <Notice tone="warning" message={clockWrong ? common.clockWrong : null} />
            {step === 'identity' ? <IdentityStep autoFocus={editor.subject === 'new' && !moved} /> : null}
            {step === 'vitals' ? <VitalsStep noneEntered={faulty.includes('vitals')} /> : null}
            {step === 'administrative' ? <AdministrativeStep /> : null}
          </View>
        </KeyboardAwareScrollView>
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <FormFooter onBack={exit.back} onNext={next && (() => goTo(next))} onSubmit={() => save('submit')}>
            <Notice tone="error" message={saveFailure ?? (recoveryFailing ? words.recoveryFailing : null)} />
            {result?.kind === 'invalid' && faulty.length > 0 ? (
              <FieldError message={words.toFix(faulty.map(placeLabel))} />
            ) : null}
            <CarriedOverNote carried={editor.carriedOver} />
          </FormFooter>
        </KeyboardStickyView>
      </Screen>
      {result?.kind === 'possible_duplicate' ? (
        <DuplicatePrompt
          matches={result.matches}
          onContinue={() => save('submit_despite_duplicate')}
          onDismiss={() => setResult(null)}
        />
      ) : null}
      {leaving ? (
        <LeavePrompt
          onKeepDraft={canBeDraft ? () => save('draft') : undefined}
          onDiscard={discard}
          onDismiss={() => setLeaving(false)}
        />
      ) : null}
    </FormContext>
  );
}
