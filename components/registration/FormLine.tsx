import type { ReactNode } from 'react';

import { Field, FieldError } from '@/components/ui/Field';
import { problemMessage } from '@/constants/words/problems';
import { useWords } from '@/contexts/LanguageContext';
import type { ProblemPlace } from '@/lib/domain/form/readForm';

import { useFormValue, useFormWiring } from './FormContext';

function PlaceError({ place }: { place: ProblemPlace }): ReactNode {
  const t = useWords();
  const message = useFormValue(({ shown }) => shown[place] && problemMessage(t, place, shown[place]));
  return <FieldError message={message} />;
}

interface FormLineProps {
  places: readonly ProblemPlace[];
  label?: string;
  children?: ReactNode;
  /** Shown below the errors. */
  after?: ReactNode;
}

/** One line of the form, with the errors of all its places below it at full width. */
export function FormLine({ places, label, children, after }: FormLineProps): ReactNode {
  const { sentTo } = useFormWiring();
  return (
    <Field label={label} showNow={places.some((place) => place === sentTo.place) ? sentTo : undefined}>
      {children}
      {places.map((place) => (
        <PlaceError key={place} place={place} />
      ))}
      {after}
    </Field>
  );
}
