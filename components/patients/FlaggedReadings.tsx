import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Row';
import { flagged } from '@/constants/strings/patients';
import { space } from '@/constants/tokens';
import type { FlaggedReading } from '@/lib/domain/people/patient';

import { FLAG_ICONS, FlagPill } from './FlagPill';

export function FlaggedReadings({ readings }: { readings: FlaggedReading[] }): ReactNode {
  if (readings.length === 0) return null;
  return (
    <Row wrap style={styles.pills}>
      {readings.map((reading) => (
        <FlagPill
          key={reading.name}
          icon={FLAG_ICONS[reading.level]}
          text={flagged.reading(reading)}
          label={flagged.spoken(reading)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  pills: { columnGap: space.xs, rowGap: space.xs, paddingBottom: space.xs },
});
