import { useEffect, useRef, useState, type RefObject } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard, type ScrollView, type View } from 'react-native';

import { space } from '@/constants/tokens';
import { STEPS, type Step } from '@/data/fields';
import { isCodedField } from '@/lib/domain/fields';
import { FIELDS_OF_STEP, type FormField, type FormText } from '@/lib/domain/formText';
import { placesOfStep, type FormProblems, type ProblemPlace } from '@/lib/domain/readForm';

import type { FormWiring } from './FormContext';

interface FormSteps extends Pick<FormWiring, 'anchor' | 'focusAfter'> {
  step: Step;
  /** Whether the user has left the first step yet. */
  moved: boolean;
  goTo(step: Step): void;
  /** Shows the first problem of this step if it has one, and otherwise the first of all. */
  goToProblem(problems: FormProblems): void;
}

interface Views {
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  content: RefObject<View | null>;
}

function takesTyping(place: ProblemPlace): place is FormField {
  return place !== 'vitals' && !isCodedField(place);
}

export function stepsWith(places: ProblemPlace[]): Step[] {
  return STEPS.filter((step) => placesOfStep(step).some((place) => places.includes(place)));
}

/** Moves between the form's steps and fields. */
export function useFormSteps(
  form: UseFormReturn<FormText>,
  reveal: FormWiring['reveal'],
  { scroller, content }: Views,
): FormSteps {
  const [position, setPosition] = useState<{ step: Step; place?: ProblemPlace } | null>(null);
  const anchors = useRef(new Map<ProblemPlace, View | null>());
  const step = position?.step ?? STEPS[0];

  useEffect(() => {
    const place = position?.place;
    const view = place && anchors.current.get(place);
    if (!view || !content.current) return scroller.current?.scrollTo({ y: 0, animated: false });
    view.measureLayout(content.current, (_x, y) => scroller.current?.scrollTo({ y: y - space.lg, animated: false }));
    if (takesTyping(place)) form.setFocus(place);
    else Keyboard.dismiss();
  }, [position, form, scroller, content]);

  function goTo(next: Step, place?: ProblemPlace): void {
    // Going back to check something is no reason to be told off for the step not yet done.
    if (STEPS.indexOf(next) > STEPS.indexOf(step)) reveal(placesOfStep(step));
    setPosition({ step: next, place });
  }

  return {
    step,
    moved: position !== null,
    goTo,
    anchor: (place, view) => void anchors.current.set(place, view),

    goToProblem(problems) {
      const faulty = stepsWith(Object.keys(problems) as ProblemPlace[]);
      const target = faulty.includes(step) ? step : (faulty[0] ?? step);
      setPosition({ step: target, place: placesOfStep(target).find((place) => problems[place]) });
    },

    focusAfter(field) {
      const fields: readonly FormField[] = FIELDS_OF_STEP[step];
      const next = fields.slice(fields.indexOf(field) + 1).find(takesTyping);
      const nextStep = STEPS[STEPS.indexOf(step) + 1];
      if (next) form.setFocus(next);
      else if (nextStep) goTo(nextStep, FIELDS_OF_STEP[nextStep][0]);
    },
  };
}
