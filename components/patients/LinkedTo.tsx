import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Announced } from '@/components/ui/Announced';
import { Txt } from '@/components/ui/Txt';
import { common } from '@/constants/strings/common';
import { formatMoment } from '@/constants/strings/dates';
import { questions, returnVisit } from '@/constants/strings/form';
import { useSite } from '@/hooks/listQueries';
import { useToday } from '@/hooks/useToday';
import { fullName } from '@/lib/domain/form/names';
import type { LinkedPerson } from '@/lib/registration/people';
import type { Sighting } from '@/lib/storage/repository/links';

export function SeenLine({ seen: { createdAt, siteId } }: { seen: Sighting }): ReactNode {
  const site = useSite(siteId);
  return <Txt variant="small">{questions.seen(formatMoment(createdAt, useToday()), site?.name ?? '')}</Txt>;
}

function nameOf({ visit, seen }: LinkedPerson): string {
  if (visit) return fullName(visit.details) || common.noName;
  return seen ? returnVisit.colleagues : returnVisit.deleted;
}

/** Whom a record is linked to. `brief` leaves out when and where they were seen. */
export function LinkedTo({ person, brief }: { person: LinkedPerson; brief?: boolean }): ReactNode {
  const message = returnVisit.of(nameOf(person));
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
