import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { UnlikelySize } from '@/lib/domain/vitals/unlikelySize';
import type { ShownMatch } from '@/lib/registration/shownMatches';

export type Question =
  | { kind: 'leaving' | 'no_match' }
  /** `thenSubmit` is set if Submit raised it. */
  | { kind: 'possible_duplicate'; matches: ShownMatch[]; thenSubmit: boolean }
  | { kind: 'unlikely_size'; size: UnlikelySize };

interface OpenQuestion {
  question: Question | null;
  setQuestion(question: Question | null): void;
  /** Unlike `question`, this doesn't wait for the next render. */
  isAsking(): boolean;
}

export function useQuestion(): OpenQuestion {
  const [question, show] = useState<Question | null>(null);
  const asking = useRef(false);
  function setQuestion(next: Question | null): void {
    asking.current = next !== null;
    show(next);
  }

  const { changes } = useServices();
  useEffect(() => {
    if (question?.kind !== 'possible_duplicate') return;
    // It must not go on showing someone whom the office has erased. Submit asks about any other match.
    return changes.subscribe((change) => {
      if (change.topic !== 'erasedByOffice' || !question.matches.some(({ localId }) => localId === change.localId))
        return;
      setQuestion(null);
    });
  }, [changes, question]);

  return { question, setQuestion, isAsking: () => asking.current };
}
