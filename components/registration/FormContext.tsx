import { createContext, use, useSyncExternalStore } from 'react';
import type { TextInput } from 'react-native';

import { useLinkedPerson } from '@/hooks/useLinkedPerson';
import type { FormField } from '@/lib/domain/form/formText';
import type { ProblemPlace } from '@/lib/domain/form/readForm';
import type { Editor } from '@/lib/registration/editor';
import type { FormView } from '@/lib/registration/formState';
import type { LinkedPerson } from '@/lib/registration/people';

/** What a field needs of its form. None of it changes as one types, so it re-renders nothing. */
export interface FormWiring {
  editor: Editor;
  /** A new object each time that the form sends the user to a place. */
  sentTo: { place?: ProblemPlace };
  /** Lets the form focus a field's input, for as long as that is drawn. */
  attach(field: FormField, input: TextInput | null): void;
  /** Moves to the next field that takes typing, or else to the next step. */
  focusAfter(field: FormField): void;
  /** True from the moment that a question is raised, which is before it is drawn. */
  isAsking(): boolean;
  unlink(): void;
  /** Shows the matches again, to take back a "no". */
  checkAgain(): void;
}

export const FormContext = createContext<FormWiring | null>(null);

export function useFormWiring(): FormWiring {
  const wiring = use(FormContext);
  if (!wiring) throw new Error('useFormWiring needs a registration form');
  return wiring;
}

/** Renders again only when the selected value changes, so select text or a number, and no new object. */
export function useFormValue<Value>(select: (view: FormView) => Value): Value {
  const { editor } = useFormWiring();
  return useSyncExternalStore(editor.changed.subscribe, () => select(editor.view()));
}

export function useLinkedTo(): LinkedPerson | null | undefined {
  const { editor } = useFormWiring();
  return useLinkedPerson(
    editor.target.localId,
    useFormValue(({ personId }) => personId),
  );
}
