import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscardFormPrompt, UnsavedNotice, UnsavedPrompt } from '@/components/patients/UnsavedForms';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/tokens';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useUnsavedForms } from '@/hooks/recordQueries';
import { useAction } from '@/hooks/useAction';
import type { FormRequest, UnsavedForm } from '@/lib/registration/forms';

interface FormOpener {
  /** Opens the form, unless recovered text has to be resumed or discarded first. */
  open(request: FormRequest): void;
  /** The offers to resume, and any question that is open. */
  offers: ReactNode;
}

/** Recovered text that staff are asked about, and the form that waits for their answer. */
interface Question {
  unsaved: UnsavedForm;
  then?: FormRequest;
}

/** `localId` narrows the recovered text to that of one record. */
export function useFormOpener(show: (request: FormRequest) => void, localId?: string): FormOpener {
  const { forms } = useServices();
  const viewer = useSession();
  const concerns = (unsaved: UnsavedForm): boolean => !localId || unsaved.localId === localId;
  const recovered = useUnsavedForms()?.filter(concerns) ?? [];
  const [asking, setAsking] = useState<Question | null>(null);
  const [discarding, setDiscarding] = useState<Question | null>(null);
  const { run, error } = useAction();

  function resume(unsaved: UnsavedForm): void {
    setAsking(null);
    show({ kind: 'resume', localId: unsaved.localId });
  }

  function discard({ unsaved, then }: Question): void {
    setAsking(null);
    setDiscarding(null);
    run(async () => {
      await forms.discardUnsaved(viewer, unsaved.localId);
      if (then) show(then);
    });
  }

  function open(request: FormRequest): void {
    run(async () => {
      // Read afresh, since a tap can come before the list above has loaded.
      const waiting = await forms.unsaved(viewer);
      // An edit waits only for its own record's text, and a new form for any that can be resumed.
      const unsaved = waiting.find((form) =>
        'localId' in request ? form.localId === request.localId : form.state === 'resumable',
      );
      if (unsaved) setAsking({ unsaved, then: request });
      else show(request);
    });
  }

  const notices = asking || discarding ? [] : recovered;
  const offers = (
    <View style={error || notices.length > 0 ? styles.offers : styles.none}>
      <Notice tone="error" message={error} />
      {notices.map((unsaved) => (
        <UnsavedNotice
          key={unsaved.localId}
          unsaved={unsaved}
          onResume={() => resume(unsaved)}
          onView={() => setAsking({ unsaved })}
          onDiscard={() => setDiscarding({ unsaved })}
        />
      ))}
      {discarding ? (
        <DiscardFormPrompt
          unsaved={discarding.unsaved}
          onKeep={() => setDiscarding(null)}
          onDiscard={() => discard(discarding)}
        />
      ) : null}
      {asking && !discarding ? (
        <UnsavedPrompt
          unsaved={asking.unsaved}
          onResume={() => resume(asking.unsaved)}
          onDiscard={() => setDiscarding(asking)}
          onDismiss={() => setAsking(null)}
        />
      ) : null}
    </View>
  );

  return { open, offers };
}

const styles = StyleSheet.create({
  offers: { gap: space.sm, padding: space.sm },
  none: { display: 'none' },
});
