import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Row } from '@/components/ui/Row';
import { screenStyles } from '@/components/ui/Screen';
import { space } from '@/constants/tokens';
import { formatCount } from '@/constants/words/tally';
import { useWords } from '@/contexts/LanguageContext';
import { useSite } from '@/hooks/listQueries';
import type { Line, Tally } from '@/lib/domain/people/tally';

interface SiteChoiceProps {
  chosen: string | null;
  onChoose(siteId: string | null): void;
}

function SiteChoice({ line, chosen, onChoose }: SiteChoiceProps & { line: Line }): ReactNode {
  const t = useWords();
  const site = useSite(line.key ?? '');
  return (
    <Choice
      variant="chip"
      label={line.key === null ? t('tally.allSites') : (site?.name ?? '')}
      note={formatCount(t, line)}
      chosen={line.key === chosen}
      onChoose={() => onChoose(line.key)}
      style={line.key === null ? styles.whole : screenStyles.grow}
    />
  );
}

/** Each site's count, on a day with more than one. Choosing a site narrows the tally to it. */
export function TallySites({ allSites, ...choice }: SiteChoiceProps & { allSites: Tally }): ReactNode {
  const t = useWords();
  const { people, visits, siteId: sites } = allSites;
  if (sites.length < 2 && choice.chosen === null) return null;
  return (
    <Row wrap role="radiogroup" aria-label={t('fields.siteId')} style={styles.sites}>
      {[{ key: null, people, visits }, ...sites].map((line) => (
        <SiteChoice key={line.key} line={line} {...choice} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  sites: { alignItems: 'stretch', columnGap: space.xs, rowGap: space.xs },
  whole: { width: '100%' },
});
