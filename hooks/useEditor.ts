import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { reportError } from '@/lib/platform/crashReports';
import type { Editor } from '@/lib/registration/editor';
import type { FormRequest } from '@/lib/registration/forms';

/** Keeps an editor open while the screen is. Undefined while it opens, and null if it can't. */
export function useEditor(request: FormRequest): Editor | null | undefined {
  const { forms } = useServices();
  const { userId, role } = useSession();
  const [editor, setEditor] = useState<Editor | null>();

  useEffect(() => {
    const opening = forms.open({ userId, role }, request).catch((error: unknown) => {
      reportError(error);
      return null;
    });
    void opening.then(setEditor);
    // Timers stop in the background, where the system may end the app at any time.
    const leaving = AppState.addEventListener('change', () => void opening.then((opened) => opened?.flush()));
    return () => {
      leaving.remove();
      void opening.then((opened) => opened?.close());
    };
  }, [forms, userId, role, request]);

  return editor;
}
