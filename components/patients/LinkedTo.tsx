import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Txt } from '@/components/ui/Txt';
import { formatMoment } from '@/constants/words/dates';
import { shownName } from '@/constants/words/names';
import type { Words } from '@/constants/words/translator';
import { useWords } from '@/contexts/LanguageContext';
import { useSite } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import type { LinkedPerson } from '@/lib/registration/people';
import type { Sighting } from '@/lib/storage/repository/links';

export function SeenLine({ seen: { createdAt, siteId } }: { seen: Sighting }): ReactNode {
  const t = useWords();
  const site = useSite(siteId);
  const when = formatMoment(t, createdAt, useToday());
  return <Txt variant="small">{t('questions.seen', { site: site?.name ?? '', when })}</Txt>;
}

function describeLink(t: Words, { visit, seen }: LinkedPerson): string {
  if (visit) return t('returnVisit.linkedTo', { name: shownName(t, visit.details) });
  return seen ? t('returnVisit.linkedToColleagues') : t('returnVisit.linkedToDeleted');
}

/** Whom a record is linked to. `brief` leaves out when and where they were seen. */
export function LinkedTo({ person, brief }: { person: LinkedPerson; brief?: boolean }): ReactNode {
  const t = useWords();
  const message = describeLink(t, person);
  return (
    <Announced message={message}>
      <Txt variant="small" style={styles.name}>
        {message}
      </Txt>
      {person.seen && !brief ? <SeenLine seen={person.seen} /> : null}
    </Announced>
  );
}

const styles = StyleSheet.create({
  name: { fontWeight: '700' },
});
