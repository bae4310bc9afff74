import type { ReactNode } from 'react';

import { Choice } from '@/components/ui/Choice';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { useWords } from '@/contexts/LanguageContext';
import { useOfflineEmails } from '@/hooks/accountQueries';
import { tidyEmail } from '@/lib/domain/wire/accounts';

const shortened = (email: string): string => email.replace(/@.*/, '@…');

/** One tap fills in the e-mail of anyone who can sign in with no connection. */
export function KnownUsers({ typed, onChoose }: { typed: string; onChoose(email: string): void }): ReactNode {
  const t = useWords();
  const emails = useOfflineEmails() ?? [];
  if (emails.length === 0) return null;
  const shortIsClear = new Set(emails.map(shortened)).size === emails.length;
  return (
    <Field label={t('signIn.knownHere')}>
      <Row wrap role="radiogroup" aria-label={t('signIn.knownHere')}>
        {emails.map((email) => (
          <Choice
            key={email}
            variant="chip"
            label={shortIsClear ? shortened(email) : email}
            chosen={tidyEmail(email) === tidyEmail(typed)}
            onChoose={() => onChoose(email)}
            style={screenStyles.grow}
          />
        ))}
      </Row>
    </Field>
  );
}
