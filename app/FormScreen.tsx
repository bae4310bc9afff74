import { useFocusEffect } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { RegistrationForm } from '@/components/registration/RegistrationForm';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenBody } from '@/components/ui/Screen';
import { useWords } from '@/contexts/LanguageContext';
import { useEditor } from '@/hooks/useEditor';
import type { Patient } from '@/lib/domain/people/patient';
import { lightBuzz } from '@/lib/platform/haptics';
import { keepScreenAwake } from '@/lib/platform/screenAwake';
import type { ShownMatch } from '@/lib/registration/shownMatches';

import type { StackProps } from './routes';

export function FormScreen({ route, navigation }: StackProps<'Form'>): ReactNode {
  const t = useWords();
  const editor = useEditor(route.params.request);
  useFocusEffect(keepScreenAwake);

  function showSaved({ localId }: Patient): void {
    lightBuzz();
    const saved = { localId, subject: editor?.subject ?? 'new' };
    navigation.popTo('Home', { screen: 'Patients', params: { saved } });
  }

  // Above this form, so that Back takes a wrong tap back.
  function openMatch(localId: string, opens: ShownMatch['opens']): void {
    if (opens === 'form') navigation.push('Form', { request: { kind: 'edit', localId } });
    else navigation.push('Detail', { localId });
  }

  if (editor === undefined) return null;
  if (editor)
    return (
      <RegistrationForm
        editor={editor}
        onOpenMatch={openMatch}
        onSaved={showSaved}
        onLeft={() => navigation.goBack()}
      />
    );
  return (
    <Screen title={t('form.titles.submitted')} onBack={() => navigation.goBack()}>
      <ScreenBody>
        <Notice tone="warning" message={t('form.cannotOpen')} />
      </ScreenBody>
    </Screen>
  );
}
