import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { reportError } from '@/lib/platform/crashReports';
import type { Editor } from '@/lib/registration/editor';
import type { FormRequest } from '@/lib/registration/forms';

/** Keeps an editor open while the screen is: undefined while it opens, and null if it can't. */
export function useEditor(request: FormRequest): Editor | null | undefined {
  const { forms } = useServices();
  const viewer = useSession();
  const [editor, setEditor] = useState<Editor | null>();
  // A role that changes mid-entry must not reopen the form.
  const open = useEffectEvent(() => forms.open(viewer, request));

  useEffect(() => {
    let wanted = true;
    open().then(
      (opened) => (wanted ? setEditor(opened) : opened?.close()),
      (error: unknown) => {
        reportError(error);
        setEditor(null);
      },
    );
    return () => void (wanted = false);
  }, [request]);

  useEffect(() => {
    // Timers stop in the background, where the system may end the app at any time.
    const leaving = AppState.addEventListener('change', () => void editor?.flush());
    return () => {
      leaving.remove();
      void editor?.close();
    };
  }, [editor]);

  return editor;
}
