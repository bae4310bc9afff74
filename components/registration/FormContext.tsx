import { createContext, use } from 'react';
import type { Control } from 'react-hook-form';
import type { View } from 'react-native';

import type { CalendarDate } from '@/lib/domain/calendar';
import type { FormField, FormText } from '@/lib/domain/formText';
import type { ProblemPlace } from '@/lib/domain/readForm';

/** What a field needs of its form. None of it changes as one types, so it re-renders nothing. */
export interface FormWiring {
  control: Control<FormText>;
  reveal(places: readonly ProblemPlace[]): void;
  /** Moves to the next field that takes typing, or else to the next step. */
  focusAfter(field: FormField): void;
  /** Tells the form where a place is drawn, so that Submit can scroll to it. */
  anchor(place: ProblemPlace, view: View | null): void;
  /** The day of measurement, if the record has vitals already. */
  measuredOn: CalendarDate | null;
}

export const FormContext = createContext<FormWiring | null>(null);

export function useFormWiring(): FormWiring {
  const wiring = use(FormContext);
  if (!wiring) throw new Error('useFormWiring needs a registration form');
  return wiring;
}
