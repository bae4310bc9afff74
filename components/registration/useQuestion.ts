import { useRef, useState } from 'react';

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
  return { question, setQuestion, isAsking: () => asking.current };
}
