import { useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { problemMessage } from '@/constants/strings/problems';
import { useServices } from '@/contexts/ServicesContext';
import { localDate } from '@/lib/domain/calendar';
import type { FormText } from '@/lib/domain/formText';
import type { Problem } from '@/lib/domain/problems';
import { PROBLEM_PLACES, readForm, type FormProblems, type ProblemPlace } from '@/lib/domain/readForm';
import type { Clock } from '@/lib/domain/time';

interface ProblemDisplay {
  /** From now on these places show their problem, and lose it as soon as it is put right. */
  reveal(places: readonly ProblemPlace[]): void;
  /** Reveals every place, with the retired codes that only a save can find. */
  revealAll(found: FormProblems): void;
  refresh(): void;
}

// Not a resolver: that re-renders every field to check one, or leaves a stale error on a related field.
function createProblemDisplay(
  form: UseFormReturn<FormText>,
  now: Clock,
  onChange: (faulty: ProblemPlace[]) => void,
): ProblemDisplay {
  const revealed = new Set<ProblemPlace>();
  const shown = new Map<ProblemPlace, string>();
  let retiredIn: { text: FormText; found: FormProblems } | undefined;

  function retired(place: ProblemPlace, text: FormText): Problem | undefined {
    const problem = retiredIn?.found[place];
    const unchanged = place !== 'vitals' && retiredIn?.text[place] === text[place];
    return problem?.code === 'retired' && unchanged ? problem : undefined;
  }

  function refresh(): void {
    const text = form.getValues();
    const { problems } = readForm(text, localDate(now()));
    let changed = false;
    for (const place of revealed) {
      const problem = problems[place] ?? retired(place, text);
      const message = problem && problemMessage(place, problem);
      if (message === shown.get(place)) continue;
      changed = true;
      if (message) shown.set(place, message);
      else shown.delete(place);
      if (place === 'vitals') continue;
      if (message) form.setError(place, { message });
      else form.clearErrors(place);
    }
    if (changed) onChange(PROBLEM_PLACES.filter((place) => shown.has(place)));
  }

  function reveal(places: readonly ProblemPlace[]): void {
    places.forEach((place) => revealed.add(place));
    refresh();
  }

  return {
    refresh,
    reveal,
    revealAll(found) {
      retiredIn = { text: { ...form.getValues() }, found };
      reveal(PROBLEM_PLACES);
    },
  };
}

/** Decides when a problem is shown: on leaving a field or a step, on Submit, and then on each change. */
export function useShownProblems(form: UseFormReturn<FormText>): [display: ProblemDisplay, faulty: ProblemPlace[]] {
  const { now } = useServices();
  const [faulty, setFaulty] = useState<ProblemPlace[]>([]);
  const [display] = useState(() => createProblemDisplay(form, now, setFaulty));
  useEffect(() => form.subscribe({ formState: { values: true }, callback: display.refresh }), [form, display]);
  return [display, faulty];
}
