import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { form } from '@/constants/strings/form';
import { colors, space, stroke } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { STEPS, type Step } from '@/data/fields';
import { useAction } from '@/hooks/useAction';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useCompact } from '@/hooks/useCompact';
import type { ProblemPlace } from '@/lib/domain/form/readForm';
import type { Patient } from '@/lib/domain/people/patient';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import { reportError } from '@/lib/platform/crashReports';
import type { Editor } from '@/lib/registration/editor';
import type { ShownMatch } from '@/lib/registration/findDuplicates';
import type { Answered } from '@/lib/registration/questions';
import type { SaveIntent } from '@/lib/registration/savePatient';

import { DuplicatePrompt } from './DuplicatePrompt';
import { FormContext } from './FormContext';
import { FormFooter } from './FormFooter';
import { FormHeading } from './FormHeading';
import { LeavePrompt, SizePrompt } from './prompts';
import { StepBody } from './StepBody';
import { StepTabs } from './StepTabs';
import { useFormSteps } from './useFormSteps';

interface RegistrationFormProps {
  editor: Editor;
  /** "Same person" has moved the typed text into the match's own form. */
  onMovedTo(editor: Editor): void;
  /** Whether this is the form that the text was moved into. */
  joined: boolean;
  onSaved(patient: Patient): void;
  onLeft(): void;
}

type Question =
  | { kind: 'leaving' }
  /** `thenSubmit` is set if Submit raised it, and not leaving Identity. */
  | { kind: 'possible_duplicate'; matches: ShownMatch[]; thenSubmit: boolean }
  | { kind: 'unlikely_size'; size: UnlikelySize };

export function RegistrationForm({ editor, onMovedTo, joined, onSaved, onLeft }: RegistrationFormProps): ReactNode {
  const { forms } = useServices();
  const [question, setQuestion] = useState<Question | null>(null);
  const [unsaved, setUnsaved] = useState<'invalid' | 'refused' | null>(null);
  const { position, goTo, goOn, goToProblem, attach, focusAfter } = useFormSteps(editor, askAboutMatches);
  const action = useAction();
  const compact = useCompact();
  const recoveryFailing = useSyncExternalStore(editor.recovery.failingChanged.subscribe, editor.recovery.failing);
  const { step } = position;
  const [firstStep] = useState(step);
  const previous = STEPS[STEPS.indexOf(step) - 1];

  const exit = useBackInterception((leave) => {
    if (previous) goTo(previous);
    else if (editor.hasChanges()) setQuestion({ kind: 'leaving' });
    else leave();
  });

  // The step changes without waiting for this, so that quick typing lands in the right field. Submit checks again.
  function askAboutMatches(): void {
    editor.findMatches().then((matches) => {
      if (matches.length > 0) setQuestion((open) => open ?? { kind: 'possible_duplicate', matches, thenSubmit: false });
    }, reportError);
  }

  function act(job: () => Promise<void>): void {
    action.run(() => {
      setQuestion(null);
      setUnsaved(null);
      return job();
    });
  }

  function save(intent: SaveIntent): void {
    act(async () => {
      const result = await editor.save(intent);
      if (result.kind === 'saved') exit.leave(() => onSaved(result.patient));
      else if (result.kind === 'nothing_typed') exit.leave(onLeft);
      else if (result.kind === 'possible_duplicate') setQuestion({ ...result, thenSubmit: true });
      else if (result.kind === 'unlikely_size') setQuestion(result);
      else setUnsaved(result.kind);
      if (result.kind === 'invalid') goToProblem(result.problems);
    });
  }

  function discard(): void {
    act(async () => {
      await editor.discard();
      exit.leave(onLeft);
    });
  }

  function samePerson(match: Patient): void {
    act(async () => {
      const next = await forms.samePerson(editor, match);
      if (next === editor) goTo('identity');
      else onMovedTo(next);
    });
  }

  function confirm(what: keyof Answered, thenSubmit: boolean): void {
    editor.confirm(what);
    if (thenSubmit) save('submit');
    else backTo(step, position.place);
  }

  function backTo(target: Step, place?: ProblemPlace): void {
    setQuestion(null);
    goTo(target, place);
  }

  const saveFailure = action.error ? form.notSaved(action.error) : unsaved === 'refused' ? form.refused : null;

  return (
    <FormContext value={{ editor, sentTo: position, attach, focusAfter }}>
      <Screen
        title={<FormHeading step={compact ? step : null} />}
        aside={
          editor.subject === 'submitted' ? null : (
            <Button variant="plain" label={form.saveDraft} onPress={() => save('draft')} style={styles.saveDraft} />
          )
        }
      >
        {compact ? <View style={styles.rule} /> : <StepTabs current={step} onChoose={goTo} />}
        <StepBody key={step} step={step} notice={joined && step === firstStep ? form.joined : null} />
        <FormFooter
          onBack={exit.back}
          onNext={step === 'administrative' ? undefined : goOn}
          onSubmit={() => save('submit')}
          listsProblems={unsaved === 'invalid' && !compact}
        >
          <Notice tone="error" message={saveFailure ?? (recoveryFailing ? form.recoveryFailing : null)} />
        </FormFooter>
      </Screen>
      {question?.kind === 'possible_duplicate' ? (
        <DuplicatePrompt
          matches={question.matches}
          onSame={samePerson}
          onSomeoneElse={() => confirm('identity', question.thenSubmit)}
          onDismiss={() => backTo('identity')}
        />
      ) : null}
      {question?.kind === 'unlikely_size' ? (
        <SizePrompt
          size={question.size}
          onRight={() => confirm('size', true)}
          onWrong={() => backTo('vitals', question.size.weightKg === null ? 'heightCm' : 'weightKg')}
        />
      ) : null}
      {question?.kind === 'leaving' ? (
        <LeavePrompt
          subject={editor.subject}
          onKeepDraft={() => save('draft')}
          onDiscard={discard}
          onDismiss={() => setQuestion(null)}
        />
      ) : null}
    </FormContext>
  );
}

const styles = StyleSheet.create({
  saveDraft: { maxWidth: '45%', marginRight: -space.sm },
  rule: { height: stroke.thin, backgroundColor: colors.primary },
});
