import { useState, type ReactNode } from 'react';

import { UploadNowButton } from '@/components/sync/UploadNowButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Prompt } from '@/components/ui/Prompt';
import { useWords } from '@/contexts/LanguageContext';
import { useServices } from '@/contexts/ServicesContext';
import { useSession } from '@/contexts/SessionContext';
import { useOfflineEmails } from '@/hooks/accountQueries';
import { useSyncStatus } from '@/hooks/syncQueries';
import { useAction } from '@/hooks/useAction';

interface SignOutProps {
  onSwitchUser(): void;
}

function SignOutQuestion({ onSwitchUser, onClose }: SignOutProps & { onClose(): void }): ReactNode {
  const t = useWords();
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
    ? { title: t('settings.notUploaded', { count: notUploaded }), body: t('settings.blockedBody') }
    : {
        title: t('settings.signOutTitle'),
        body: offlineEmails.includes(email) ? t('settings.canReturnOffline') : t('settings.needsInternetToReturn'),
      };

  return (
    <Prompt
      {...question}
      onDismiss={onClose}
      actions={[
        { label: blocked ? t('common.close') : t('common.cancel'), onPress: onClose },
        blocked
          ? { label: t('settings.switchUser'), onPress: switchUser }
          : { label: t('settings.signOut'), onPress: () => run(sessions.signOut), variant: 'danger' },
      ]}
    >
      <Notice tone="error" message={error} />
      <Notice tone="info" message={status.mistakes > 0 ? t('mistakes.waiting', { count: status.mistakes }) : null} />
      <Notice tone="warning" message={held > 0 ? t('notes.held', { count: held }) : null} />
      <Notice
        tone="info"
        message={!blocked && counts.draft > 0 ? t('settings.draftsStay', { count: counts.draft }) : null}
      />
      <Notice
        tone="warning"
        message={!blocked && withdrawals > 0 ? t('settings.deletionsWait', { count: withdrawals }) : null}
      />
      {blocked || withdrawals > 0 ? <UploadNowButton online={online} /> : null}
    </Prompt>
  );
}

export function SignOutButton({ onSwitchUser }: SignOutProps): ReactNode {
  const t = useWords();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="danger" label={t('settings.signOut')} onPress={() => setAsking(true)} />
      {asking ? <SignOutQuestion onSwitchUser={onSwitchUser} onClose={() => setAsking(false)} /> : null}
    </>
  );
}
