import { useState, type ReactNode } from 'react';

import { UploadNowButton } from '@/components/sync/UploadNowButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { settings as words } from '@/constants/strings/account';
import { common } from '@/constants/strings/common';
import { banner } from '@/constants/strings/sync';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useOfflineEmails } from '@/hooks/accountQueries';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';

interface SignOutProps {
  onSwitchUser(): void;
}

function SignOutQuestion({ onSwitchUser, onClose }: SignOutProps & { onClose(): void }): ReactNode {
  const { sessions } = useServices();
  const { email } = useSession();
  const status = useSyncStatus();
  const offlineEmails = useOfflineEmails();
  const { run, error } = useAction();
  if (!status || !offlineEmails) return null;
  const { notUploaded, held, online, counts, withdrawals } = status;

  function switchUser(): void {
    onClose();
    onSwitchUser();
  }

  const blocked = notUploaded > 0;
  const question = blocked
    ? { title: words.notUploaded(notUploaded), body: words.blockedBody }
    : {
        title: words.signOutTitle,
        body: offlineEmails.includes(email) ? words.canReturnOffline : words.needsInternetToReturn,
      };

  return (
    <Prompt
      {...question}
      onDismiss={onClose}
      actions={[
        { label: blocked ? common.close : common.cancel, onPress: onClose },
        blocked
          ? { label: words.switchUser, onPress: switchUser }
          : { label: words.signOut, onPress: () => run(sessions.signOut), variant: 'danger' },
      ]}
    >
      <Notice tone="error" message={error} />
      <Notice tone="warning" message={held > 0 ? banner.held(held) : null} />
      <Notice tone="info" message={!blocked && counts.draft > 0 ? words.draftsStay(counts.draft) : null} />
      <Notice tone="warning" message={!blocked && withdrawals > 0 ? words.deletionsWait(withdrawals) : null} />
      {blocked || withdrawals > 0 ? <UploadNowButton online={online} /> : null}
    </Prompt>
  );
}

export function SignOutButton({ onSwitchUser }: SignOutProps): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" label={words.signOut} onPress={() => setAsking(true)} />
      {asking ? <SignOutQuestion onSwitchUser={onSwitchUser} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
