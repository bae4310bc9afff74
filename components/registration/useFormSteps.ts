import { useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { useIsCovered } from '@/components/ui/overlays';
import { STEPS, type Step } from '@/data/fields';
import { FIELDS_OF_STEP, hasTypedVital, type FormText } from '@/lib/domain/form/formText';
import { placesOfStep, placesWith, stepsWith, type FormProblems, type ProblemPlace } from '@/lib/domain/form/readForm';
import type { Editor } from '@/lib/registration/editor';

import type { FormWiring } from './FormContext';

interface Position {
  step: Step;
  place?: ProblemPlace;
}

interface FormSteps extends Pick<FormWiring, 'attach' | 'focusAfter'> {
  position: Position;
  goTo(step: Step, place?: ProblemPlace): void;
  /** Goes to the next step, with its first input ready for typing if nothing has been typed there. */
  goOn(): void;
  /** Shows the first problem of this step if it has one, and otherwise the first of all. */
  goToProblem(problems: FormProblems): void;
}

function readyForTyping(step: Step, text: FormText): ProblemPlace | undefined {
  return step === 'vitals' && !hasTypedVital(text) ? FIELDS_OF_STEP.vitals[0] : undefined;
}

/** A draft opens on the step that it lacks, and a refused record on what the office refused. */
function openingPosition({ subject, view }: Editor): Position {
  const { text, problems, shown } = view();
  if (subject === 'new')
    return { step: 'identity', place: (['givenName', 'familyName'] as const).find((name) => !text[name]) };
  const [step = 'identity'] = stepsWith(subject === 'draft' ? problems : shown);
  return { step, place: placesWith(shown)[0] ?? readyForTyping(step, text) };
}

/** Moves between the form's steps and fields, and tells of each move to another step than Identity. */
export function useFormSteps(editor: Editor, onBeyondIdentity: () => void): FormSteps {
  const [position, setPosition] = useState(() => openingPosition(editor));
  const inputs = useRef(new Map<ProblemPlace, TextInput | null>());
  const { step } = position;

  const covered = useIsCovered();
  const arrivedAt = useRef<Position>(null);

  useEffect(() => {
    // An input can't take the focus until the dialog over it has gone.
    if (covered || arrivedAt.current === position) return;
    arrivedAt.current = position;
    const input = position.place && inputs.current.get(position.place);
    if (input) input.focus();
    else Keyboard.dismiss();
  }, [position, covered]);

  function goTo(next: Step, place?: ProblemPlace): void {
    // Going back to check something is no reason to be told off for the step not yet done.
    if (STEPS.indexOf(next) > STEPS.indexOf(step)) editor.reveal(placesOfStep(step));
    if (next !== 'identity' && next !== step) onBeyondIdentity();
    setPosition({ step: next, place });
  }

  function goOn(): void {
    const next = STEPS[STEPS.indexOf(step) + 1];
    if (next) goTo(next, readyForTyping(next, editor.view().text));
  }

  return {
    position,
    goTo,
    goOn,
    attach: (field, input) => void inputs.current.set(field, input),

    goToProblem(problems) {
      const faulty = stepsWith(problems);
      const target = faulty.includes(step) ? step : (faulty[0] ?? step);
      setPosition({ step: target, place: placesOfStep(target).find((place) => problems[place]) });
    },

    focusAfter(field) {
      const fields = FIELDS_OF_STEP[step];
      const next = fields
        .slice(fields.indexOf(field) + 1)
        .map((name) => inputs.current.get(name))
        .find(Boolean);
      if (next) next.focus();
      else goOn();
    },
  };
}
