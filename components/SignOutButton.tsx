import { useState, type ReactNode } from 'react';

import { UploadNowButton } from '@/components/sync/UploadNowButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { settings as words } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { banner } from '@/constants/strings/sync';
import { useServices } from '@/contexts/ServicesContext';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';

export function SignOutButton({ onSignInAgain }: { onSignInAgain(): void }): ReactNode {
  const { sessions } = useServices();
  const status = useSyncStatus();
  const [asking, setAsking] = useState(false);
  const { run, error } = useAction();
  if (!status) return null;
  const { queued, held, online } = status;
  const close = (): void => setAsking(false);

  function signOut(): void {
    run(async () => setAsking((await sessions.signOut()) > 0));
  }

  function signInAgain(): void {
    close();
    onSignInAgain();
  }

  const blocked = (
    <Prompt
      title={words.notUploaded(queued)}
      body={words.blockedBody}
      onDismiss={close}
      actions={[
        { label: words.signInAgain, onPress: signInAgain },
        { label: common.close, onPress: close },
      ]}
    >
      <Notice tone="warning" message={held > 0 ? banner.held(held) : null} />
      <UploadNowButton online={online} />
    </Prompt>
  );

  const confirmation = (
    <Prompt
      title={online ? words.allSentTitle : words.offlineTitle}
      body={online ? undefined : words.offlineBody}
      onDismiss={close}
      actions={[
        { label: common.cancel, onPress: close },
        { label: words.signOut, onPress: signOut, variant: 'danger' },
      ]}
    />
  );

  return (
    <>
      <Button variant="danger" label={words.signOut} onPress={online ? signOut : () => setAsking(true)} />
      <Notice tone="error" message={error} />
      {asking ? (queued > 0 ? blocked : confirmation) : null}
    </>
  );
}
