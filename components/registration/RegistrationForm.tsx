import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { colors, space, stroke } from '@/constants/tokens';
import { useWords } from '@/contexts/LanguageContext';
import { STEPS, type Step } from '@/data/fields';
import { useAction } from '@/hooks/useAction';
import { useBackInterception } from '@/hooks/useBackInterception';
import { useCompact } from '@/hooks/useCompact';
import { useToday } from '@/hooks/useToday';
import type { ProblemPlace } from '@/lib/domain/form/readForm';
import type { Patient } from '@/lib/domain/people/patient';
import { hasDifferences, lentBy } from '@/lib/domain/people/returnVisit';
import { reportError } from '@/lib/platform/crashReports';
import type { Editor } from '@/lib/registration/editor';
import type { Answered } from '@/lib/registration/questions';
import type { SaveIntent } from '@/lib/registration/savePatient';
import type { ShownMatch } from '@/lib/registration/shownMatches';

import { DuplicatePrompt } from './DuplicatePrompt';
import { FormContext } from './FormContext';
import { FormFooter } from './FormFooter';
import { FormHeading } from './FormHeading';
import { LeavePrompt, NoMatchPrompt, SizePrompt } from './prompts';
import { StepBody } from './StepBody';
import { StepTabs } from './StepTabs';
import { useFormSteps } from './useFormSteps';
import { useQuestion } from './useQuestion';

/** A longer label takes two lines, and leaves the room to the patient's name and the site. */
const SAVE_DRAFT_WIDTH = 112;

interface RegistrationFormProps {
  editor: Editor;
  onOpenMatch(localId: string, opens: ShownMatch['opens']): void;
  onSaved(patient: Patient): void;
  onLeft(): void;
}

export function RegistrationForm({ editor, onOpenMatch, onSaved, onLeft }: RegistrationFormProps): ReactNode {
  const t = useWords();
  const today = useToday();
  const { question, setQuestion, isAsking } = useQuestion();
  const [unsaved, setUnsaved] = useState<'invalid' | 'refused' | null>(null);
  const { position, goTo, goOn, goToProblem, attach, focusAfter } = useFormSteps(editor, askAboutMatches);
  const action = useAction();
  const compact = useCompact();
  const { width, fontScale } = useWindowDimensions();
  const recoveryFailing = useSyncExternalStore(editor.recovery.failingChanged.subscribe, editor.recovery.failing);
  const { step } = position;
  const previous = STEPS[STEPS.indexOf(step) - 1];

  const exit = useBackInterception(
    (leave) => {
      if (previous) goTo(previous);
      else if (editor.hasChanges()) setQuestion({ kind: 'leaving' });
      else leave();
    },
    // Staff chose "Open that record", and have saved their work there.
    () => editor.discard().catch(reportError),
  );

  // The step changes without waiting for this, so that quick typing lands in the right field. Typing that has begun
  // is not cut short: the next step, or Submit, asks instead.
  function askAboutMatches(): void {
    const { text } = editor.view();
    editor.findMatches().then((matches) => {
      if (matches.length === 0 || isAsking() || editor.view().text !== text) return;
      setQuestion({ kind: 'possible_duplicate', matches, thenSubmit: false });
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

  function link(match: ShownMatch): void {
    editor.link(match);
    if (match.patient && hasDifferences(editor.view(), lentBy(match.patient, today), today)) backTo('identity');
    else backTo(step, position.place);
  }

  function unlink(): void {
    editor.unlink();
    goTo('identity');
  }

  function checkAgain(): void {
    act(async () => {
      const matches = await editor.findMatchesAgain();
      setQuestion(
        matches.length > 0 ? { kind: 'possible_duplicate', matches, thenSubmit: false } : { kind: 'no_match' },
      );
    });
  }

  function openMatch({ patient, opens }: ShownMatch): void {
    backTo('identity');
    if (patient) onOpenMatch(patient.localId, opens);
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

  const saveFailure = action.error
    ? t('form.notSaved', { cause: action.error })
    : unsaved === 'refused'
      ? t('form.refused')
      : null;

  return (
    <FormContext value={{ editor, sentTo: position, attach, focusAfter, isAsking, unlink, checkAgain }}>
      <Screen
        title={<FormHeading step={compact ? step : null} />}
        aside={
          editor.subject === 'submitted' ? null : (
            <Button
              variant="plain"
              label={t('form.saveDraft')}
              onPress={() => save('draft')}
              style={[styles.saveDraft, { maxWidth: Math.min(SAVE_DRAFT_WIDTH * fontScale, width / 2) }]}
            />
          )
        }
      >
        {compact ? <View style={styles.rule} /> : <StepTabs current={step} onChoose={goTo} />}
        <StepBody key={step} step={step} />
        <FormFooter
          onBack={exit.back}
          onNext={step === 'administrative' ? undefined : goOn}
          onSubmit={() => save('submit')}
          listsProblems={unsaved === 'invalid' && !compact}
        >
          <Notice tone="error" message={saveFailure ?? (recoveryFailing ? t('form.recoveryFailing') : null)} />
        </FormFooter>
      </Screen>
      {question?.kind === 'possible_duplicate' ? (
        <DuplicatePrompt
          matches={question.matches}
          onSame={link}
          onOpen={openMatch}
          onSomeoneElse={() => confirm('identity', question.thenSubmit)}
          onDismiss={() => backTo('identity')}
        />
      ) : null}
      {question?.kind === 'no_match' ? <NoMatchPrompt onDismiss={() => setQuestion(null)} /> : null}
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
  saveDraft: { marginRight: -space.sm },
  rule: { height: stroke.thin, backgroundColor: colors.primary },
});
