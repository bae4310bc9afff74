import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { space } from '@/constants/tokens';
import { formatReading, spokenReading } from '@/constants/words/vitals';
import { useWords } from '@/contexts/LanguageContext';
import type { FlaggedReading } from '@/lib/domain/people/patient';

import { FLAG_ICONS, FlagPill } from './FlagPill';

export function FlaggedReadings({ readings }: { readings: FlaggedReading[] }): ReactNode {
  const t = useWords();
  if (readings.length === 0) return null;
  return (
    <Row wrap style={styles.pills}>
      {readings.map((reading) => (
        <FlagPill
          key={reading.name}
          icon={FLAG_ICONS[reading.level]}
          text={formatReading(t, reading.name, reading.value)}
          label={spokenReading(t, reading)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: space.xs, rowGap: space.xs, paddingBottom: space.xs },
});
